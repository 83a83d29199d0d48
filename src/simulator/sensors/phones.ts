import type { Random } from '../Random';

/** Noise is one standard deviation. */
export interface MotionModel {
  /** 0 for a phone that gives no motion readings. */
  motionHz: number;
  motionJitterS: number;
  hasGyro: boolean;
  accelBiasMps2: number;
  /** The most that an axis is off, as a share of the reading. */
  accelScaleError: number;
  gyroBiasRadPerS: number;
  idleVibrationMps2: number;
  /** Added at 30 m/s, and in proportion at other speeds. */
  roadVibrationMps2: number;
  /** At 30 m/s. A third of it is there at a standstill. */
  gyroNoiseRadPerS: number;
  /** How far the holder swings at its own frequency, once moving. */
  holderShakeDeg: number;
  potholesPerKm: number;
}

export interface GpsModel {
  gpsHz: number;
  /** From a fix's timestamp to its arrival. */
  gpsLatencyS: number;
  /** How far speed and heading trail the truth. */
  speedLagS: number;
  /** `filter` smooths with `speedLagS` as its time constant, instead of delaying. */
  lagKind: 'delay' | 'filter';
  positionLagS: number;
  positionNoiseM: number;
  positionDriftM: number;
  altNoiseM: number;
  altDriftM: number;
  speedNoiseMps: number;
  /** A further error in the speed that lasts some seconds. */
  speedDriftMps: number;
  /** The chance that a fix repeats the last one's speed and heading. */
  speedRepeatChance: number;
  /** The most speed that lingers after a stop. */
  residualSpeedMps: number;
  hAccM: number;
}

export type PhoneModel = MotionModel & GpsModel;

/** `fast` has a 10 Hz receiver, `rough` a poor one in a shaky holder, and `perfect` no error. */
export type PhoneName = 'typical' | 'fast' | 'rough' | 'perfect';

const PERFECT: PhoneModel = {
  motionHz: 20,
  motionJitterS: 0,
  hasGyro: true,
  accelBiasMps2: 0,
  accelScaleError: 0,
  gyroBiasRadPerS: 0,
  idleVibrationMps2: 0,
  roadVibrationMps2: 0,
  gyroNoiseRadPerS: 0,
  holderShakeDeg: 0,
  potholesPerKm: 0,
  gpsHz: 1,
  gpsLatencyS: 0,
  speedLagS: 0,
  lagKind: 'delay',
  positionLagS: 0,
  positionNoiseM: 0,
  positionDriftM: 0,
  altNoiseM: 0,
  altDriftM: 0,
  speedNoiseMps: 0,
  speedDriftMps: 0,
  speedRepeatChance: 0,
  residualSpeedMps: 0,
  hAccM: 3,
};

export function phoneOf(name: PhoneName, random: Random): PhoneModel {
  if (name === 'perfect') return PERFECT;
  const typical: PhoneModel = {
    ...PERFECT,
    motionJitterS: 0.002,
    accelBiasMps2: 0.08,
    accelScaleError: 0.012,
    gyroBiasRadPerS: 0.004,
    idleVibrationMps2: random.between(0.04, 0.1),
    roadVibrationMps2: random.between(0.1, 0.25),
    gyroNoiseRadPerS: random.between(0.006, 0.012),
    gpsLatencyS: random.between(0.03, 0.15),
    speedLagS: random.between(0.1, 1.7),
    positionNoiseM: 0.35,
    positionDriftM: random.between(1, 2),
    altNoiseM: 0.6,
    altDriftM: random.between(1.5, 3),
    speedNoiseMps: 0.08,
    speedDriftMps: 0.04,
    hAccM: random.between(3, 4.2),
  };
  if (name === 'fast') {
    return { ...typical, gpsHz: 10, gpsLatencyS: 0.04, speedLagS: random.between(0.05, 0.3) };
  }
  if (name === 'typical') return typical;
  return {
    ...typical,
    idleVibrationMps2: 0.12,
    roadVibrationMps2: 0.35,
    gyroNoiseRadPerS: 0.05,
    holderShakeDeg: 0.04,
    speedLagS: random.between(1, 1.7),
    positionNoiseM: 0.7,
    positionDriftM: 2.5,
    speedNoiseMps: 0.6,
    speedRepeatChance: 0.25,
    residualSpeedMps: 0.7,
  };
}
