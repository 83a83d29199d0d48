import { ODOMETRY } from '../tuning';
import { TimeIndex } from './TimeIndex';

/** Recent samples of one quantity, with a smooth curve through them and that curve's error. */
export class Series {
  private readonly times: number[] = [];
  private readonly index = new TimeIndex(this.times);
  private readonly values: number[] = [];
  /** Half the second derivative at each sample. The newest copies its neighbour's. */
  private readonly bends: number[] = [];

  /** `unseenRate` is how fast the quantity can change per second where there are no samples. */
  constructor(
    public noise: number,
    private readonly unseenRate: number,
  ) {}

  get lastTimeS(): number {
    return this.times[this.times.length - 1] ?? -Infinity;
  }

  get lastValue(): number {
    return this.values[this.values.length - 1] ?? 0;
  }

  /** How far the last sample but one lies off the straight line between its neighbours. */
  get lastBend(): number {
    const { times, bends } = this;
    const i = times.length - 2;
    return i < 1 ? 0 : Math.abs(bends[i]) * (times[i + 1] - times[i]) * (times[i] - times[i - 1]);
  }

  add(timeS: number, value: number): void {
    const { times, values, bends } = this;
    if (timeS <= this.lastTimeS) return;
    const last = times.push(timeS) - 1;
    values.push(value);
    bends.push(0);
    if (last >= 2) {
      const bend =
        (this.slopeAfter(last - 1) - this.slopeAfter(last - 2)) / (timeS - times[last - 2]);
      bends[last - 1] = bends[last] = bend;
    }
    if (timeS - times[0] > 2 * ODOMETRY.historyS) {
      const stale = this.index.at(timeS - ODOMETRY.historyS);
      for (const column of [times, values, bends]) column.splice(0, stale);
    }
  }

  removeLast(): void {
    for (const column of [this.times, this.values, this.bends]) column.pop();
  }

  /** Cubic between samples. Past the last one, its slope carries on and fades within a second. */
  valueAt(timeS: number): number {
    const { times, values, bends } = this;
    const i = this.index.at(timeS);
    if (times.length < 2 || timeS <= times[0]) return values[0] ?? 0;
    const sinceS = timeS - times[i];
    if (i === times.length - 1) return values[i] + (this.slopeAfter(i - 1) * sinceS) / (1 + sinceS);
    const spanS = times[i + 1] - times[i];
    const share = (1 + sinceS / spanS) / 3;
    const bend = bends[i] * (1 - share) + bends[i + 1] * share;
    return values[i] + sinceS * ((values[i + 1] - values[i]) / spanS - (spanS - sinceS) * bend);
  }

  /** The typical error of the curve's mean over a span. */
  errorOver(fromS: number, toS: number): number {
    const beyondS = Math.max(0, toS - Math.max(fromS, this.lastTimeS));
    const error = this.errorAt((fromS + toS) / 2);
    return beyondS > 0 ? Math.max(error, (this.errorAt(toS) * beyondS) / (toS - fromS) / 2) : error;
  }

  /** The typical error of the curve around `timeS`. */
  errorAt(timeS: number): number {
    const { times, bends, noise, unseenRate } = this;
    if (times.length === 0) return Infinity;
    const i = this.index.at(timeS);
    if (i === times.length - 1 || timeS < times[0]) {
      return noise + unseenRate * Math.abs(timeS - times[i]);
    }
    const spanS = times[i + 1] - times[i];
    const bent = ODOMETRY.bendShare * (Math.abs(bends[i]) + Math.abs(bends[i + 1])) * spanS * spanS;
    const unseen = (unseenRate * Math.max(0, spanS - 1)) / 8;
    return Math.sqrt(noise * noise * Math.min(1, spanS) + bent * bent + unseen * unseen);
  }

  private slopeAfter(i: number): number {
    return (this.values[i + 1] - this.values[i]) / (this.times[i + 1] - this.times[i]);
  }
}
