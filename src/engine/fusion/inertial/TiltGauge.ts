import { dot, minus, plusScaled, ZERO, type Vector } from '../../math/vector';
import { TILTING } from '../tuning';

/**
 * A slow vehicle can hardly change its tilt, so most of what a shaking gyroscope then reads about
 * the level axes is noise, and integrating it would leak gravity into the speed.
 */
export class TiltGauge {
  private recentRadS = ZERO;

  /** The share of a tilt rate that is real, from 0 to 1. `noiseVariance` is of one reading. */
  trust(
    tiltRateRadS: Vector,
    yawRateRadS: number,
    speedMps: number,
    noiseVariance: number,
    spanS: number,
  ): number {
    const gain = Math.min(1, spanS / TILTING.memoryS);
    this.recentRadS = plusScaled(this.recentRadS, minus(tiltRateRadS, this.recentRadS), gain);
    // A rate that stands out from the noise is a kerb, a side stand or a slipping phone.
    const recentVariance = (noiseVariance * gain) / (2 - gain);
    const excess = dot(this.recentRadS, this.recentRadS) - TILTING.realSigmas ** 2 * recentVariance;
    const realVariancePerS =
      TILTING.restRadPerRootS ** 2 +
      TILTING.roadRadPerRootM ** 2 * speedMps +
      (TILTING.turnShare * yawRateRadS) ** 2 +
      Math.max(0, excess);
    return realVariancePerS / (realVariancePerS + noiseVariance * spanS);
  }
}
