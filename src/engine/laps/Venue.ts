import type { VehicleState } from '../frames';
import { LocalPlane } from '../math/LocalPlane';
import type { Fix } from '../readings';
import { CourseSearch } from './course/CourseSearch';
import type { Layout } from './course/Layout';
import { courseFrom, positionOf } from './course/storedCourse';
import type { TimedPosition } from './geometry';
import { Overlay } from './live/Overlay';
import { PathSmoother } from './path/PathSmoother';
import { FIXES } from './tuning';
import type { Course, LapResults, LiveLap } from './types';

/** The path's newest knot waits for the next to confirm it, and velocities start at its second. */
const MIN_KNOTS = 3;

/** Lap timing within one flat plane around its first fix. */
export class Venue {
  /** A new object whenever something in it changes. Null until a course is found. */
  results: LapResults | null = null;
  private readonly plane: LocalPlane;
  private readonly smoother = new PathSmoother();
  private readonly search: CourseSearch;
  private layout: Layout | null = null;
  private overlay: Overlay | null = null;

  constructor(origin: Fix, knownCourses: readonly Course[]) {
    this.plane = new LocalPlane(origin.lat, origin.lon);
    this.search = new CourseSearch(this.smoother.path, this.plane, knownCourses);
  }

  covers({ lat, lon }: Fix): boolean {
    return Math.hypot(this.plane.eastM(lon), this.plane.northM(lat)) < FIXES.planeRangeM;
  }

  addFix(fix: Fix): void {
    const { knots } = this.smoother.path;
    const hasGrown = this.smoother.addFix(fix, this.placed(fix));
    if (hasGrown && knots.length >= MIN_KNOTS) this.advance(knots[knots.length - 2].timeS, false);
  }

  addState(state: VehicleState): void {
    this.smoother.addState(state);
    this.overlay?.addPosition(this.placed(state));
  }

  live(timeS: number): LiveLap | null {
    return this.overlay?.at(timeS) ?? null;
  }

  finish(): void {
    const { path } = this.smoother;
    if (path.knots.length >= MIN_KNOTS) this.advance(path.endS, true);
  }

  private placed({ timeS, lat, lon }: Fix | VehicleState): TimedPosition {
    return { timeS, ...positionOf(lat, lon, this.plane) };
  }

  private advance(untilS: number, isFinal: boolean): void {
    this.search.advance(untilS, isFinal);
    const { leader } = this.search;
    if (!leader) return;
    const { counter, known, sheet } = leader;
    if (counter.layout !== this.layout) {
      this.layout = counter.layout;
      this.results = { course: known ?? courseFrom(this.layout, this.plane), laps: sheet.laps };
      this.smoother.follow(this.layout.outline);
    } else if (this.results && sheet.laps !== this.results.laps) {
      this.results = { ...this.results, laps: sheet.laps };
    }
    if (leader !== this.overlay?.candidate) this.overlay = new Overlay(leader, this.smoother.path);
    this.overlay.update();
  }
}
