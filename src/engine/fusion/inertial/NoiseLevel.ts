import { clamp } from '../../math/scalar';
import type { Surprise } from './Navigator';

const SLOWEST_GAIN = 0.05;
const FASTEST_GAIN = 0.25;
/** One wild reading can raise the level by only so much. */
const LARGEST_SQUARE = 9;

/** A variance that is learned from how surprising the measurements turn out to be. */
export class NoiseLevel {
  variance: number;
  private count = 0;
  private readonly first: number;
  private readonly lowest: number;
  private readonly highest: number;

  constructor([sigma, lowestSigma, highestSigma]: readonly number[]) {
    this.variance = this.first = sigma ** 2;
    this.lowest = lowestSigma ** 2;
    this.highest = highestSigma ** 2;
  }

  forget(): void {
    this.variance = this.first;
    this.count = 0;
  }

  learn({ sigmas, noiseShare }: Surprise): void {
    this.nudge((Math.min(sigmas ** 2, LARGEST_SQUARE) - 1) * noiseShare);
  }

  /** `evidence` averages zero when the level is right, and is positive when it is too low. */
  nudge(evidence: number): void {
    this.count += 1;
    const gain = clamp(2 / this.count, SLOWEST_GAIN, FASTEST_GAIN);
    this.variance = clamp(this.variance * Math.exp(gain * evidence), this.lowest, this.highest);
  }
}
