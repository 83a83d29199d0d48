import { median } from '../math/series';
import { REPORTED_SPEED_SPAN_S } from './tuning';

/**
 * The median of the last GPS speeds, which sets a second of wild ones aside. Runs end by it rather
 * than by the fusion, so that an exported run ends on the same fix when it is opened again.
 */
export class ReportedSpeed {
  private recent: { timeS: number; speedMps: number }[] = [];

  /** No wild zero can pull this down. */
  get highestMps(): number {
    return Math.max(...this.recent.map((report) => report.speedMps));
  }

  /** When the latest median was the vehicle's speed. */
  trueAtS(lagS: number): number {
    return this.recent[this.recent.length - 1].timeS - REPORTED_SPEED_SPAN_S / 2 - lagS;
  }

  add(timeS: number, speedMps: number): number {
    const kept = this.recent.filter((old) => old.timeS > timeS - REPORTED_SPEED_SPAN_S);
    this.recent = [...kept, { timeS, speedMps }];
    return median(this.recent.map((report) => report.speedMps));
  }
}
