import { NAVIGATOR } from '../tuning';

/** Where each error begins in the live filter's state. True = estimated + error. */
export const POSITION = 0; // x, y
export const VELOCITY = 2; // x, y, up
export const TILT = 5; // about x, y and up
export const GYRO_BIAS = 8; // in the phone's axes
export const ACCEL_BIAS = 11; // likewise
export const ACCEL_SCALE = 14;
export const SPEED_LAG = 15;
export const POSITION_LAG = 16;
export const TURN_ERROR = 17; // gyro error in the phone's axes, for each rad/s of turning
export const MOUNT_YAW = 20;
export const MOUNT_PITCH = 21;
export const SLIP_GAIN = 22; // rad for each m/s² sideways
export const PITCH_GAIN = 23; // rad for each m/s² along
export const LEVER = 24; // how far the phone sits ahead of the point that the vehicle turns about
export const SMOOTHING = 25; // the share of the GPS speed's lag that is a low-pass filter
export const SNAPSHOTS = 26; // x and y of each past velocity
export const STATE_COUNT = SNAPSHOTS + 2 * NAVIGATOR.snapshots;
