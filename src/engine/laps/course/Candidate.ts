import type { Path } from '../path/Path';
import { COURSE, LAPS } from '../tuning';
import type { Course } from '../types';
import type { LapCounter } from './LapCounter';
import { LapSheet } from './LapSheet';

/** A course that the vehicle may be lapping, with the laps that it would give. */
export class Candidate {
  readonly sheet: LapSheet;

  constructor(
    readonly counter: LapCounter,
    path: Path,
    /** The saved course that it is, if any. */
    readonly known: Course | null,
    /** The loop that found it: what it counts for, in laps, and how long it took. */
    private readonly finding = { laps: 0, timeS: 0 },
  ) {
    // A new course's lap 1 went on finding it.
    this.sheet = new LapSheet(counter.laps, path, known ? 1 : 2);
  }

  /** How much of the drive it accounts for. Zero until it can be shown. */
  get evidence(): number {
    const { cleanLaps, laps } = this.counter;
    if (!this.known) return this.lapWeight * (cleanLaps + this.finding.laps);
    if (cleanLaps > 0) return this.lapWeight * (cleanLaps + COURSE.knownBonusLaps);
    return laps.length > 0 ? Number.MIN_VALUE : 0;
  }

  beats(leader: Candidate | null): boolean {
    if (this.evidence === 0) return false;
    if (!leader) return true;
    const lead = this.evidence - leader.evidence;
    if (!leader.known || leader.counter.cleanLaps > 0) {
      return lead > COURSE.takeoverShare * this.lapWeight;
    }
    // Saved layouts that share a start line: the one that has been kept to for longest.
    const longerM = leader.counter.follower.followedSinceM - this.counter.follower.followedSinceM;
    return lead > 0 || (lead === 0 && longerM > LAPS.detourM);
  }

  /** What each lap counts for. A slow out-lap says nothing of the pace once a quicker one is done. */
  private get lapWeight(): number {
    const { lengthM } = this.counter.layout.outline;
    const quickestS = Math.min(this.finding.timeS, (this.sheet.best?.timeMs ?? Infinity) / 1000);
    return lengthM * Math.min(1, lengthM / quickestS / COURSE.racingMps);
  }
}
