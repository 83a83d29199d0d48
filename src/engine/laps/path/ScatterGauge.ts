import { RECEIVER } from '../tuning';

/** The mean of a normal variable's size, in standard deviations. */
const MEAN_SIGMAS = Math.sqrt(2 / Math.PI);

/** Measures noise from the mismatches between positions and odometry in one direction. */
export class ScatterGauge {
  private count = 0;
  private weight = 0;
  private sizeSumM = 0;
  private changeSumM = 0;
  private lastM = 0;
  private lastErrorM = Infinity;

  /** `errorM` is the odometry's own doubt. Steady stretches, where it is small, count the most. */
  add(mismatchM: number, errorM: number): void {
    const weight = 1 / (RECEIVER.loggerScatterM ** 2 + errorM ** 2 + this.lastErrorM ** 2) ** 2;
    const kept = 1 - 1 / RECEIVER.noiseWindow;
    const limitM = RECEIVER.outlierSigmas * Math.max(RECEIVER.phoneScatterM, this.scatterM);
    const changeM = Math.abs(mismatchM - this.lastM) / Math.sqrt(6);
    this.weight = kept * this.weight + weight;
    this.sizeSumM = kept * this.sizeSumM + weight * Math.min(Math.abs(mismatchM), 2 * limitM);
    this.changeSumM = kept * this.changeSumM + weight * Math.min(changeM, limitM);
    this.lastM = mismatchM;
    this.lastErrorM = errorM;
    this.count++;
  }

  get isSettled(): boolean {
    return this.count >= RECEIVER.settledCount;
  }

  /** White position noise, which enters a change of mismatch with weights 1, −2 and 1. */
  get scatterM(): number {
    return this.weight > 0 ? this.changeSumM / this.weight / MEAN_SIGMAS : 0;
  }

  /** The mismatch per second that is clearly more than white position noise accounts for. */
  get wanderM(): number {
    const spreadM = this.weight > 0 ? this.sizeSumM / this.weight / MEAN_SIGMAS : 0;
    return Math.sqrt(Math.max(0, spreadM ** 2 - (2 + RECEIVER.scatterDoubt) * this.scatterM ** 2));
  }
}
