import type { MotionStep } from '../../input/MotionAverager';
import { afterTurn, toLevel, toPhone, type Attitude } from '../../math/attitude';
import { Covariance, weighted, type Weights } from '../../math/Covariance';
import {
  across,
  dot,
  levelLength,
  minus,
  plus,
  plusScaled,
  scaled,
  ZERO,
  type Vector,
} from '../../math/vector';
import { GRAVITY_MPS2 } from '../../units';
import type { MotionWindow } from '../MotionWindow';
import { NAVIGATOR } from '../tuning';
import {
  ACCEL_BIAS,
  ACCEL_SCALE,
  GYRO_BIAS,
  POSITION,
  STATE_COUNT,
  TILT,
  TURN_ERROR,
  VELOCITY,
} from './states';
import { TiltGauge } from './TiltGauge';
import { VelocityHistory } from './VelocityHistory';

export interface NavigatorStart {
  timeS: number;
  attitude: Attitude;
  velocityMps: Vector;
  gyroBiasRadS: Vector;
  accelBiasMps2: Vector;
  sigmas: { speedMps: number; tiltRad: number; yawRad: number; gyroBiasRadS: number };
}

/** How far a measurement lay from the prediction, and how much of that was its own noise. */
export interface Surprise {
  sigmas: number;
  noiseShare: number;
}

const NOTHING_OWED = {
  spanS: 0,
  gainMps: ZERO,
  yawRad: 0,
  speedVariance: 0,
  climbVariance: 0,
  tiltVariance: 0,
  yawVariance: 0,
  trustedS: 0,
};

/**
 * Integrates the motion readings in a level frame, with an error-state Kalman filter beside it.
 * It knows nothing of the mount, so any holder, lean or slide is the same to it.
 */
export class Navigator {
  timeS: number;
  attitude: Attitude;
  velocityMps: Vector;
  positionM = ZERO;
  gyroBiasRadS: Vector;
  /** The latest readings in the level frame, without gravity or bias. */
  accelMps2 = ZERO;
  turnRateRadS = ZERO;
  /** What a second of integration adds to the speed's variance. */
  speedVariancePerS = 0;
  readonly covariance = new Covariance(STATE_COUNT);
  readonly history: VelocityHistory;
  /** The sum of all corrections so far, from which the lags and the mount read their own. */
  readonly corrections = new Float64Array(STATE_COUNT);
  private readonly errors = new Float64Array(STATE_COUNT);
  private readonly tiltGauge = new TiltGauge();
  private accelBiasMps2: Vector;
  /** What the covariance has yet to catch up with. */
  private owed = { ...NOTHING_OWED };

  constructor(start: NavigatorStart) {
    this.timeS = start.timeS;
    this.attitude = start.attitude;
    this.velocityMps = start.velocityMps;
    this.gyroBiasRadS = start.gyroBiasRadS;
    this.accelBiasMps2 = start.accelBiasMps2;
    this.history = new VelocityHistory(start.timeS, start.velocityMps);
    const { covariance } = this;
    const { speedMps, tiltRad, yawRad, gyroBiasRadS } = start.sigmas;
    for (let axis = 0; axis < 3; axis++) {
      covariance.addVariance(VELOCITY + axis, speedMps ** 2);
      covariance.addVariance(TILT + axis, (axis < 2 ? tiltRad : yawRad) ** 2);
      covariance.addVariance(GYRO_BIAS + axis, gyroBiasRadS ** 2);
      covariance.addVariance(ACCEL_BIAS + axis, NAVIGATOR.accelBiasMps2 ** 2);
      covariance.addVariance(TURN_ERROR + axis, NAVIGATOR.turnError ** 2);
    }
    covariance.addVariance(ACCEL_SCALE, NAVIGATOR.accelScale ** 2);
    // "Down" was read with the biased accelerometer, so the two errors cancel until the phone turns.
    covariance.accumulate(TILT, inPhoneAxes(ACCEL_BIAS, start.attitude[1], -1 / GRAVITY_MPS2));
    covariance.accumulate(TILT + 1, inPhoneAxes(ACCEL_BIAS, start.attitude[0], 1 / GRAVITY_MPS2));
    this.takeSnapshot();
  }

  /** True when it took a snapshot of the velocity. */
  advance(step: MotionStep, noise: MotionWindow, mayLean: boolean): boolean {
    const spanS = step.timeS - this.timeS;
    const up = this.attitude[2];
    const readRadS = minus(step.turnRateRadS, this.gyroBiasRadS);
    const yawRateRadS = dot(readRadS, up);
    const yawRad = yawRateRadS * spanS;
    const tiltRateRadS = across(readRadS, up);
    const trust = mayLean
      ? 1
      : this.tiltGauge.trust(
          tiltRateRadS,
          yawRateRadS,
          levelLength(this.velocityMps),
          noise.turnRateVariance,
          spanS,
        );
    const rateRadS = plusScaled(readRadS, tiltRateRadS, trust - 1);
    const turnRad = plusScaled(
      scaled(rateRadS, spanS),
      threeFrom(this.corrections, TURN_ERROR),
      -yawRad,
    );
    const before = this.accelerationOf(step.forceMps2);
    this.attitude = afterTurn(this.attitude, turnRad);
    const gainMps = scaled(plus(before, this.accelerationOf(step.forceMps2)), spanS / 2);
    this.positionM = plusScaled(this.positionM, plusScaled(this.velocityMps, gainMps, 0.5), spanS);
    this.velocityMps = plus(this.velocityMps, gainMps);
    this.timeS = step.timeS;
    this.history.extend(step.timeS, gainMps[0], gainMps[1]);
    const accelMps2 = this.accelerationOf(step.readForceMps2);
    const jump = minus(accelMps2, this.accelMps2);
    this.accelMps2 = accelMps2;
    this.turnRateRadS = toLevel(this.attitude, minus(step.readTurnRateRadS, this.gyroBiasRadS));

    // A step between two readings could have come at any time between them.
    const stepVariance = Math.max(0, jump[0] ** 2 + jump[1] ** 2 - 16 * noise.levelVariance) / 12;
    const scaleVariance = (NAVIGATOR.accelErrorShare ** 2 * dot(gainMps, gainMps)) / spanS;
    const { owed } = this;
    this.speedVariancePerS = noise.levelVariance * spanS;
    owed.spanS += spanS;
    owed.yawRad += yawRad;
    owed.gainMps = plus(owed.gainMps, gainMps);
    owed.speedVariance += (noise.levelVariance + stepVariance) * spanS ** 2 + scaleVariance;
    owed.climbVariance += noise.verticalVariance * spanS ** 2 + scaleVariance;
    const turnVariance = (NAVIGATOR.turnErrorShare ** 2 * dot(turnRad, turnRad)) / spanS;
    owed.trustedS += trust * spanS;
    owed.tiltVariance += trust * noise.turnRateVariance * spanS ** 2 + turnVariance;
    owed.yawVariance += noise.turnRateVariance * spanS ** 2 + turnVariance;
    const unseenS = Math.max(0, spanS - NAVIGATOR.seenS);
    owed.speedVariance += (NAVIGATOR.unseenMps2 * unseenS) ** 2;
    owed.tiltVariance += (NAVIGATOR.unseenTiltRadS * unseenS) ** 2;
    owed.yawVariance += (NAVIGATOR.unseenYawRadS * unseenS) ** 2;
    if (owed.spanS >= NAVIGATOR.covarianceEveryS) this.catchUp();
    if (this.timeS - this.history.snapshotS() < NAVIGATOR.snapshotEveryS - 0.02) return false;
    this.takeSnapshot();
    return true;
  }

  varianceOf(weights: Weights): number {
    this.catchUp();
    return weighted(weights, this.covariance.times(weights));
  }

  /** Takes in a measurement, which shows after `settle`. An outlier counts as noisier. */
  observe(weights: Weights, residual: number, variance: number, outlierSigmas: number): Surprise {
    this.catchUp();
    const spread = this.covariance.times(weights);
    const foretold = weighted(weights, spread) + variance;
    const innovation = residual - weighted(weights, this.errors);
    const sigmas = innovation / Math.sqrt(foretold);
    const total = foretold * Math.max(1, (sigmas / outlierSigmas) ** 2);
    for (let i = 0; i < STATE_COUNT; i++) this.errors[i] += (spread[i] * innovation) / total;
    this.covariance.addOuter(spread, -1 / total);
    return { sigmas, noiseShare: variance / foretold };
  }

  /** Moves the errors found into the estimate. */
  settle(): void {
    const { errors } = this;
    const three = (first: number): Vector => threeFrom(errors, first);
    this.positionM = plus(this.positionM, [errors[POSITION], errors[POSITION + 1], 0]);
    this.velocityMps = plus(this.velocityMps, three(VELOCITY));
    this.attitude = afterTurn(this.attitude, toPhone(this.attitude, three(TILT)));
    this.gyroBiasRadS = plus(this.gyroBiasRadS, three(GYRO_BIAS));
    this.accelBiasMps2 = plus(this.accelBiasMps2, three(ACCEL_BIAS));
    this.history.correct(errors);
    for (let i = 0; i < STATE_COUNT; i++) this.corrections[i] += errors[i];
    errors.fill(0);
  }

  /** Shifts the velocity, past and present, to this one, and doubts it and the tilt. */
  restartAt(velocityMps: Vector, sigmaMps: number, tiltSigmaRad: number): void {
    for (const axis of [0, 1]) {
      const shift = new Float64Array(STATE_COUNT);
      for (const state of [VELOCITY, ...this.history.snapshots.map((knot) => knot.state)]) {
        shift[state + axis] = 1;
        this.errors[state + axis] += velocityMps[axis] - this.velocityMps[axis];
      }
      this.covariance.addOuter(shift, sigmaMps ** 2);
      this.covariance.addVariance(TILT + axis, tiltSigmaRad ** 2);
    }
    this.settle();
  }

  /** A force read by the phone, as the vehicle's acceleration in the level frame. */
  accelerationOf(forceMps2: Vector): Vector {
    const [x, y, up] = toLevel(this.attitude, minus(forceMps2, this.accelBiasMps2));
    const scale = 1 + this.corrections[ACCEL_SCALE];
    return [x * scale, y * scale, up - GRAVITY_MPS2];
  }

  private takeSnapshot(): void {
    this.catchUp();
    const state = this.history.snapshot();
    for (const axis of [0, 1]) {
      this.covariance.reset(state + axis, 0);
      this.covariance.accumulate(state + axis, [[VELOCITY + axis, 1]]);
    }
  }

  private catchUp(): void {
    const { covariance, attitude } = this;
    const {
      spanS,
      trustedS,
      gainMps,
      yawRad,
      speedVariance,
      climbVariance,
      tiltVariance,
      yawVariance,
    } = this.owed;
    if (spanS === 0) return;
    this.owed = { ...NOTHING_OWED };
    const impulse = [gainMps[0], gainMps[1], gainMps[2] + GRAVITY_MPS2 * spanS];
    for (const axis of [0, 1]) covariance.accumulate(POSITION + axis, [[VELOCITY + axis, spanS]]);
    for (let axis = 0; axis < 3; axis++) {
      const [next, last] = [(axis + 1) % 3, (axis + 2) % 3];
      const sources = inPhoneAxes(ACCEL_BIAS, attitude[axis], -spanS);
      sources.push([TILT + next, impulse[last]], [TILT + last, -impulse[next]]);
      if (axis < 2) sources.push([ACCEL_SCALE, gainMps[axis]]);
      covariance.accumulate(VELOCITY + axis, sources);
      covariance.addVariance(VELOCITY + axis, axis < 2 ? speedVariance : climbVariance);
    }
    for (let axis = 0; axis < 3; axis++) {
      covariance.accumulate(TILT + axis, [
        ...inPhoneAxes(GYRO_BIAS, attitude[axis], axis < 2 ? -trustedS : -spanS),
        ...inPhoneAxes(TURN_ERROR, attitude[axis], -yawRad),
      ]);
      covariance.addVariance(TILT + axis, axis < 2 ? tiltVariance : yawVariance);
      covariance.addVariance(GYRO_BIAS + axis, NAVIGATOR.gyroBiasWalk ** 2 * spanS);
      covariance.addVariance(ACCEL_BIAS + axis, NAVIGATOR.accelBiasWalk ** 2 * spanS);
    }
  }
}

const threeFrom = (values: Float64Array, first: number): Vector => [
  values[first],
  values[first + 1],
  values[first + 2],
];

/** Weights on the three states from `first` on, along `axis`. */
export const inPhoneAxes = (first: number, axis: Vector, by: number): Weights => [
  [first, axis[0] * by],
  [first + 1, axis[1] * by],
  [first + 2, axis[2] * by],
];
