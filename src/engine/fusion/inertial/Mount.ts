import { toLevel, toPhone } from '../../math/attitude';
import type { Weights } from '../../math/Covariance';
import {
  across,
  cross,
  dot,
  length,
  levelLength,
  plusScaled,
  unit,
  type Vector,
} from '../../math/vector';
import { MOUNT } from '../tuning';
import { inPhoneAxes, type Navigator } from './Navigator';
import { MOUNT_PITCH, MOUNT_YAW, TILT, VELOCITY } from './states';

/** Learns which way the vehicle points in the phone, and holds its travel to that axis. */
export class Mount {
  /** In the phone's axes. Null until the vehicle has moved. */
  private forward: Vector | null = null;
  private checkedS = -Infinity;
  private slippedSinceS: number | null = null;

  constructor(private readonly navigator: Navigator) {}

  /** The vehicle's long axis in the level frame. */
  get ahead(): Vector | null {
    return this.forward && toLevel(this.navigator.attitude, this.forward);
  }

  /** In a slide the vehicle does not travel where it points. */
  update(maySlide: boolean): void {
    const { navigator } = this;
    const { velocityMps, timeS } = navigator;
    const speedMps = levelLength(velocityMps);
    if (speedMps < MOUNT.learnAboveMps) this.slippedSinceS = null;
    if (speedMps < (this.forward ? 1 : MOUNT.learnAboveMps)) return;
    if (timeS - this.checkedS < MOUNT.everyS) return;
    this.checkedS = timeS;
    const { ahead } = this;
    if (!ahead) return this.learnFromTravel();
    const alongMps = dot(velocityMps, ahead);
    const strayRad = Math.atan2(length(across(velocityMps, ahead)), Math.abs(alongMps));
    const isCalm = !maySlide || Math.abs(navigator.turnRateRadS[2]) * speedMps < 1;
    const hasSlipped = strayRad > MOUNT.slippedRad && speedMps > MOUNT.learnAboveMps;
    this.slippedSinceS = hasSlipped && isCalm ? (this.slippedSinceS ?? timeS) : null;
    if (
      timeS - (this.slippedSinceS ?? timeS) > MOUNT.slippedS ||
      alongMps < -MOUNT.fastestReverseMps
    ) {
      return this.learnFromTravel();
    }
    navigator.observe(
      [[VELOCITY + 2, 1]],
      -velocityMps[2],
      (MOUNT.steepestSlope * speedMps) ** 2 * 10,
      3,
    );
    if (hasSlipped) navigator.settle();
    else this.holdToAxis(ahead, isCalm);
  }

  private learnFromTravel(): void {
    const { navigator } = this;
    this.forward = toPhone(navigator.attitude, unit(navigator.velocityMps));
    this.slippedSinceS = null;
    navigator.corrections[MOUNT_YAW] = navigator.corrections[MOUNT_PITCH] = 0;
    navigator.covariance.reset(MOUNT_YAW, MOUNT.sigmaRad ** 2);
    navigator.covariance.reset(MOUNT_PITCH, MOUNT.sigmaRad ** 2);
  }

  private holdToAxis(ahead: Vector, isGripping: boolean): void {
    const { navigator } = this;
    const { velocityMps, accelMps2, turnRateRadS, corrections } = navigator;
    const left = unit([-ahead[1], ahead[0], 0]);
    const above = cross(ahead, left);
    const alongMps = dot(velocityMps, ahead);
    const leverMps = MOUNT.leverM * length(turnRateRadS);
    const hold = (axis: Vector, state: number, [alwaysRad, perMps2]: number[]): void => {
      const strayMps = Math.abs(alongMps) * (alwaysRad + perMps2 * levelLength(accelMps2));
      const weights: Weights = [
        ...inPhoneAxes(VELOCITY, axis, 1),
        ...inPhoneAxes(TILT, cross(axis, velocityMps), 1),
        [state, -alongMps],
      ];
      navigator.covariance.addVariance(state, MOUNT.walk ** 2 * MOUNT.everyS);
      const variance = strayMps ** 2 + (leverMps * (axis === left ? 1 : 0.3)) ** 2 + 0.01;
      navigator.observe(weights, -dot(velocityMps, axis), variance, 2);
    };
    if (isGripping) hold(left, MOUNT_YAW, MOUNT.slipRad);
    hold(above, MOUNT_PITCH, MOUNT.pitchRad);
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
