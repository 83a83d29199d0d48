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
export const MOUNT_YAW = 17;
export const MOUNT_PITCH = 18;
export const SNAPSHOTS = 19; // x and y of each past velocity
export const STATE_COUNT = SNAPSHOTS + 2 * NAVIGATOR.snapshots;
