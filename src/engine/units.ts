export const GRAVITY_MPS2 = 9.80665;
export const MPS_PER_MPH = 0.44704;
export const MPS_PER_KMH = 1 / 3.6;
export const METRES_PER_FOOT = 0.3048;
export const RAD_PER_DEG = Math.PI / 180;

export const FRAME_RATE_HZ = 20;
export const FRAME_PERIOD_S = 1 / FRAME_RATE_HZ;
