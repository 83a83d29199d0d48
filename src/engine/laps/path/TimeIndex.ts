import { stretchAt } from '../../math/series';

/** Looks up ascending times. Most lookups land where the one before did, which saves the search. */
export class TimeIndex {
  private latest = 0;

  constructor(private readonly times: readonly number[]) {}

  /** The index of the last time that is not after `timeS`, or 0. */
  at(timeS: number): number {
    const { times, latest } = this;
    const last = times.length - 1;
    if (timeS >= times[last]) return last;
    if (timeS >= times[latest]) {
      if (timeS < times[latest + 1]) return latest;
      if (timeS < times[latest + 2]) return ++this.latest;
    }
    return (this.latest = stretchAt(times, timeS));
  }
}
