import type { VehicleState } from '../frames';
import type { Fix } from '../readings';
import { FIXES } from './tuning';
import type { Course, LapResults, LiveLap } from './types';
import { Venue } from './Venue';

/** Finds the course in one drive and times its laps. */
export class LapTimer {
  private venue: Venue | null = null;
  private results: LapResults = { course: null, laps: [] };
  private inRangeS = -Infinity;

  /** `onChange` gets the whole list, since later fixes can correct a lap or replace the course. */
  constructor(
    private readonly knownCourses: readonly Course[],
    private readonly onChange: (results: LapResults) => void,
  ) {}

  addFix(fix: Fix): void {
    if (!this.venue?.covers(fix)) {
      const mayBeWild = fix.timeS - this.inRangeS < FIXES.maxRefusalS;
      if (mayBeWild || this.results.laps.length > 0) return;
      this.venue = new Venue(fix, this.knownCourses);
    }
    this.inRangeS = fix.timeS;
    this.venue.addFix(fix);
    this.publish();
  }

  addState(state: VehicleState): void {
    this.venue?.addState(state);
  }

  /** The lap in progress, or null before the first crossing of the line. */
  live(timeS: number): LiveLap | null {
    return this.venue?.live(timeS) ?? null;
  }

  finish(): LapResults {
    this.venue?.finish();
    this.publish();
    return this.results;
  }

  private publish(): void {
    const results = this.venue?.results;
    if (!results || results === this.results) return;
    this.results = results;
    this.onChange(results);
  }
}
