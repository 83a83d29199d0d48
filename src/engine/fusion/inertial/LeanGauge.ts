import { toLevel, toPhone, type Attitude } from '../../math/attitude';
import { clamp } from '../../math/scalar';
import { across, cross, unit, UP, type Vector, turned } from '../../math/vector';
import { GRAVITY_MPS2 } from '../../units';
import { LEAN, PEAKS } from '../tuning';

/**
 * Lean is the gyroscope's roll, with "upright" learned from the balance formula,
 * atan(lateral acceleration / g), while riding. So a side stand leaves no offset.
 */
export class LeanGauge {
  private weight = LEAN.restWeight;
  private meanErrorRad = 0;

  /** `upright` is the bike's own up axis in the phone, as first guessed. */
  constructor(private upright: Vector) {}

  /** Positive to the right. `ahead` is the bike's long axis in the level frame. */
  update(attitude: Attitude, ahead: Vector, speedMps: number, rightMps2: number): number {
    const up = unit(across(toLevel(attitude, this.upright), ahead));
    const left = unit(cross(UP, ahead));
    const leanRad = Math.asin(clamp(-(up[0] * left[0] + up[1] * left[1]), -1, 1));
    if (speedMps < PEAKS.slowestLeanMps) return leanRad;
    const balancedRad = Math.atan(rightMps2 / GRAVITY_MPS2);
    const errorRad = balancedRad - leanRad;
    this.meanErrorRad += (errorRad - this.meanErrorRad) / 30;
    if (Math.abs(this.meanErrorRad) > LEAN.slippedRad)
      this.weight = Math.min(this.weight, 10 * LEAN.restWeight);
    const trust = 1 / (1 + (balancedRad / LEAN.uprightRad) ** 2);
    this.weight = Math.min(this.weight + trust, LEAN.fullWeight);
    const turnRad = (errorRad * trust) / this.weight;
    this.upright = toPhone(
      attitude,
      turned(up, [ahead[0] * turnRad, ahead[1] * turnRad, ahead[2] * turnRad]),
    );
    return leanRad + turnRad;
  }
}
