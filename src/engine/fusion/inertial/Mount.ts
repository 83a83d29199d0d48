import { toLevel, toPhone } from '../../math/attitude';
import { weighted, type Weights } from '../../math/Covariance';
import {
  across,
  cross,
  dot,
  length,
  levelLength,
  minus,
  plusScaled,
  unit,
  ZERO,
  type Vector,
} from '../../math/vector';
import { MOUNT } from '../tuning';
import { inPhoneAxes, type Navigator } from './Navigator';
import { NoiseLevel } from './NoiseLevel';
import { LEVER, MOUNT_PITCH, MOUNT_YAW, PITCH_GAIN, SLIP_GAIN, TILT, VELOCITY } from './states';

/** Learns which way the vehicle points in the phone, and holds its travel to that axis. */
export class Mount {
  /** In the phone's axes. Null until the vehicle has moved. */
  private forward: Vector | null = null;
  private checkedS = -Infinity;
  private slippedSinceS: number | null = null;

  /** Smoothed, as the body follows it and as its noise would bias the gains. */
  private accelMps2 = ZERO;
  private readonly slip = new NoiseLevel(MOUNT.slipRad);
  private readonly pitch = new NoiseLevel(MOUNT.pitchRad);

  constructor(private readonly navigator: Navigator) {
    navigator.covariance.addVariance(SLIP_GAIN, MOUNT.slipRadPerMps2 ** 2);
    navigator.covariance.addVariance(PITCH_GAIN, MOUNT.pitchRadPerMps2 ** 2);
    navigator.covariance.addVariance(LEVER, MOUNT.leverM ** 2);
  }

  /** The vehicle's long axis in the level frame. */
  get ahead(): Vector | null {
    return this.forward && toLevel(this.navigator.attitude, this.forward);
  }

  /** In a slide the vehicle does not travel where it points. */
  update(maySlide: boolean): void {
    const { navigator } = this;
    const { velocityMps, timeS } = navigator;
    this.accelMps2 = plusScaled(this.accelMps2, minus(navigator.accelMps2, this.accelMps2), 0.3);
    const speedMps = levelLength(velocityMps);
    if (speedMps < MOUNT.sureAboveMps) this.slippedSinceS = null;
    if (speedMps < MOUNT.learnAboveMps) return;
    if (timeS - this.checkedS < MOUNT.everyS) return;
    this.checkedS = timeS;
    const { ahead } = this;
    if (!ahead) return this.learnFromTravel();
    const alongMps = dot(velocityMps, ahead);
    const strayRad = Math.atan2(length(across(velocityMps, ahead)), Math.abs(alongMps));
    const isCalm = !maySlide || Math.abs(navigator.turnRateRadS[2]) * speedMps < 1;
    const hasSlipped = strayRad > MOUNT.slippedRad && speedMps > MOUNT.sureAboveMps;
    const isBackward =
      alongMps < -MOUNT.fastestReverseMps ||
      (alongMps < -MOUNT.sureAboveMps && dot(this.accelMps2, ahead) < -MOUNT.hardestReverseMps2);
    this.slippedSinceS = hasSlipped && isCalm ? (this.slippedSinceS ?? timeS) : null;
    if (timeS - (this.slippedSinceS ?? timeS) > MOUNT.slippedS || isBackward) {
      return this.learnFromTravel();
    }
    navigator.observe([[VELOCITY + 2, 1]], -velocityMps[2], (MOUNT.slope * speedMps) ** 2, 3);
    if (hasSlipped) navigator.settle();
    else this.holdToAxis(ahead, isCalm);
  }

  private learnFromTravel(): void {
    const { navigator } = this;
    this.forward = toPhone(navigator.attitude, unit(navigator.velocityMps));
    this.slippedSinceS = null;
    navigator.corrections[MOUNT_YAW] = navigator.corrections[MOUNT_PITCH] = 0;
    const variance =
      MOUNT.sigmaRad ** 2 +
      navigator.covariance.variance(VELOCITY) / levelLength(navigator.velocityMps) ** 2;
    navigator.covariance.reset(MOUNT_YAW, variance);
    navigator.covariance.reset(MOUNT_PITCH, variance);
  }

  private holdToAxis(ahead: Vector, isGripping: boolean): void {
    const { navigator } = this;
    const { velocityMps, turnRateRadS, corrections } = navigator;
    const { accelMps2 } = this;
    const left = unit([-ahead[1], ahead[0], 0]);
    const above = cross(ahead, left);
    const alongMps = dot(velocityMps, ahead);
    const hold = (
      axis: Vector,
      state: number,
      gain: number,
      pushMps2: number,
      stray: NoiseLevel,
    ): void => {
      // The body points where it is pushed, by the gain, so its travel trails to the other side.
      const learned: Weights = [[gain, alongMps * pushMps2]];
      if (axis === left) learned.push([LEVER, -turnRateRadS[2]]);
      const weights: Weights = [
        ...inPhoneAxes(VELOCITY, axis, 1),
        ...inPhoneAxes(TILT, cross(axis, velocityMps), 1),
        [state, -alongMps],
        ...learned,
      ];
      navigator.covariance.addVariance(state, MOUNT.walk ** 2 * MOUNT.everyS);
      const reachMps = Math.abs(alongMps) * (1 + levelLength(accelMps2) / MOUNT.strayingMps2);
      const variance = stray.variance * reachMps ** 2 + 0.05 ** 2;
      const residual = -dot(velocityMps, axis) - weighted(learned, corrections);
      stray.learn(navigator.observe(weights, residual, variance, 2));
    };
    if (isGripping) hold(left, MOUNT_YAW, SLIP_GAIN, dot(accelMps2, left), this.slip);
    hold(above, MOUNT_PITCH, PITCH_GAIN, dot(accelMps2, ahead), this.pitch);
    const { attitude } = navigator;
    navigator.settle();
    const turned = plusScaled(
      plusScaled(ahead, left, corrections[MOUNT_YAW]),
      above,
      corrections[MOUNT_PITCH],
    );
    corrections[MOUNT_YAW] = corrections[MOUNT_PITCH] = 0;
    this.forward = toPhone(attitude, unit(turned));
  }
}
