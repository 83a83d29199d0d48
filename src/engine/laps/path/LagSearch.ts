import { clamp, lerp } from '../../math/scalar';
import { RECEIVER } from '../tuning';

/** How a receiver's reports trail the truth. */
export interface Lag {
  /** A plain delay. */
  delayS: number;
  /** The receiver's own smoothing, undone by adding this many times the last second's change. */
  smoothingS: number;
}

const { minLagS, maxLagS, lagStepS } = RECEIVER;
const DELAY_COUNT = Math.round((maxLagS - minLagS) / lagStepS) + 1;
const STEPS_PER_S = Math.round(1 / lagStepS);

/** Finds the lag at which one reported quantity best matches the positions. */
export class LagSearch {
  lag: Lag = { delayS: 0, smoothingS: 0 };
  /** For each delay, the sums that a least-squares fit of the smoothing needs. */
  private readonly sums = Array.from({ length: DELAY_COUNT }, () => ({
    mismatchSquared: 0,
    product: 0,
    changeSquared: RECEIVER.smoothingDoubt as number,
  }));

  /** Takes one stretch's mismatch at any delay, and returns what the lag now found leaves of it. */
  add(mismatchM: (delayS: number) => number): number {
    const leftM = ({ delayS, smoothingS }: Lag): number =>
      lerp(mismatchM(delayS), mismatchM(delayS - 1), -smoothingS);
    const weight = Math.min(1, (RECEIVER.maxMismatchM / leftM(this.lag)) ** 2);
    const mismatchesM: number[] = [];
    for (let i = -STEPS_PER_S; i < DELAY_COUNT; i++) {
      mismatchesM.push(mismatchM(minLagS + i * lagStepS));
    }
    this.sums.forEach((sum, i) => {
      const hereM = mismatchesM[i + STEPS_PER_S];
      const changeM = mismatchesM[i] - hereM;
      sum.mismatchSquared += weight * hereM * hereM;
      sum.product += weight * hereM * changeM;
      sum.changeSquared += weight * changeM * changeM;
    });
    const smoothed = this.bestLag(maxLagS);
    this.lag = smoothed.smoothingS > RECEIVER.leastSmoothingS ? smoothed : this.bestLag(0);
    return leftM(this.lag);
  }

  private bestLag(mostSmoothingS: number): Lag {
    const smoothingsS = this.sums.map((sum) =>
      clamp(sum.product / sum.changeSquared, 0, mostSmoothingS),
    );
    const costs = this.sums.map(
      (sum, i) =>
        sum.mismatchSquared -
        smoothingsS[i] * (2 * sum.product - smoothingsS[i] * sum.changeSquared),
    );
    const i = clamp(costs.indexOf(Math.min(...costs)), 1, DELAY_COUNT - 2);
    const curvature = costs[i - 1] - 2 * costs[i] + costs[i + 1];
    const between =
      curvature > 0 ? clamp((costs[i - 1] - costs[i + 1]) / (2 * curvature), -1, 1) : 0;
    return {
      delayS: minLagS + (i + between) * lagStepS,
      smoothingS: lerp(smoothingsS[i], smoothingsS[i + Math.sign(between)], Math.abs(between)),
    };
  }
}
