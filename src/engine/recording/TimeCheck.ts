import type { Reading } from '../readings';
import { RecordingError } from './RecordingError';

/** Fewer readings say too little about the clock. */
const FEWEST_READINGS = 30;
/** A 1 Hz receiver's fixes are 1 apart in seconds, and a 25 Hz one's are 40 apart in milliseconds. */
const LONGEST_FIX_STEP_S = 20;
/** One fix and one motion reading a second, each of which may be repeated. */
const MOST_READINGS_PER_WHOLE_SECOND = 4;

/** Finds a time column that is wrong as a whole, though each of its cells is a fine number. */
export class TimeCheck {
  private fixCount = 0;
  private count = 0;
  private earliestS = Infinity;
  private latestS = -Infinity;
  private hasFractions = false;
  private lastFixS = -Infinity;
  private shortestFixStepS = Infinity;

  add({ kind, timeS }: Reading): void {
    this.count++;
    this.hasFractions ||= !Number.isInteger(timeS);
    if (!this.hasFractions) {
      this.earliestS = Math.min(this.earliestS, timeS);
      this.latestS = Math.max(this.latestS, timeS);
    }
    if (kind !== 'fix') return;
    this.fixCount++;
    if (timeS === this.lastFixS) return;
    this.shortestFixStepS = Math.min(this.shortestFixStepS, Math.abs(timeS - this.lastFixS));
    this.lastFixS = timeS;
  }

  /** Throws if the readings so far can't be timed. */
  conclude(): void {
    const { count, fixCount, shortestFixStepS: stepS } = this;
    if (fixCount === 0) throw new RecordingError('The recording holds no GPS fix to time.');
    if (count < FEWEST_READINGS) return;
    if (stepS > LONGEST_FIX_STEP_S && stepS < Infinity) {
      throw new RecordingError(
        `The GPS fixes are at least ${Math.round(stepS)} apart in time_s, which is too far to time. ` +
          'If the column is in milliseconds, divide it by 1000.',
      );
    }
    const perSecond = count / (this.latestS - this.earliestS + 1);
    if (!this.hasFractions && perSecond > MOST_READINGS_PER_WHOLE_SECOND) {
      throw new RecordingError(
        'time_s has been rounded to whole seconds. Save the column with all of its decimals.',
      );
    }
  }
}
