import type { VehicleState } from '../frames';
import { LocalPlane } from '../math/LocalPlane';
import { lerp } from '../math/scalar';
import type { Fix } from '../readings';
import { CourseSearch } from './course/CourseSearch';
import { courseFrom, positionOf, type Layout } from './course/Layout';
import { GapTracker } from './GapTracker';
import { crossingShare } from './geometry';
import { LapSheet } from './LapSheet';
import type { TimedPosition } from './path/Odometry';
import { PathSmoother } from './path/PathSmoother';
import { COURSE, FIXES, GAP } from './tuning';
import type { Course, LapResults, LiveLap } from './types';

/** The path's newest knot waits for the next to confirm it, and velocities start at its second. */
const MIN_KNOTS = 3;

/** Lap timing within one flat plane around its first fix. */
export class Venue {
  /** A new object whenever something in it changes. */
  results: LapResults = { course: null, laps: [] };
  private readonly plane: LocalPlane;
  private readonly smoother = new PathSmoother();
  private readonly search: CourseSearch;
  private readonly gap = new GapTracker(this.smoother.path);
  private sheet: LapSheet | null = null;
  private layout: Layout | null = null;
  private best: { position: number; timeMs: number } | null = null;
  private lastState: TimedPosition | null = null;
  /** When the live position crossed the start line, until the fixes catch up. */
  private earlyStartS: number | null = null;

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
    const line = this.sheet?.candidate.counter.lineAhead;
    const from = this.lastState;
    const to = (this.lastState = line ? this.placed(state) : null);
    if (this.earlyStartS !== null && state.timeS - this.earlyStartS > GAP.unconfirmedS) {
      this.earlyStartS = null;
    }
    if (!line || !from || !to || this.earlyStartS !== null) return;
    const share = crossingShare(line, from, to, COURSE.lineWidthM / 2);
    if (share !== null) this.earlyStartS = lerp(from.timeS, to.timeS, share);
  }

  live(timeS: number): LiveLap | null {
    const { sheet, best, earlyStartS } = this;
    if (!sheet) return null;
    const gapS = !best ? null : earlyStartS === null ? this.gap.at(timeS) : 0;
    const gapMs = gapS === null ? null : Math.round(gapS * 1000);
    return {
      index: sheet.currentIndex + (earlyStartS === null ? 0 : 1),
      elapsedMs: Math.max(0, Math.round((timeS - (earlyStartS ?? sheet.currentStartS)) * 1000)),
      gapMs,
      predictedMs: best && gapMs !== null ? best.timeMs + gapMs : null,
      lastSectorMs: sheet.lastSectorMs,
    };
  }

  finish(): void {
    const { path } = this.smoother;
    if (path.knots.length >= MIN_KNOTS) this.advance(path.endS, true);
  }

  private placed({ timeS, lat, lon }: Fix | VehicleState): TimedPosition {
    const { eastM, northM } = positionOf(lat, lon, this.plane);
    return { timeS, eastM, northM };
  }

  private advance(untilS: number, isFinal: boolean): void {
    this.search.advance(untilS);
    const { leader } = this.search;
    if (!leader) return;
    const isNewCourse = leader !== this.sheet?.candidate;
    const sheet =
      this.sheet && !isNewCourse ? this.sheet : new LapSheet(leader, this.smoother.path);
    this.sheet = sheet;

    let { course } = this.results;
    if (leader.counter.layout !== this.layout) {
      this.layout = leader.counter.layout;
      course = leader.known ?? courseFrom(this.layout, this.plane);
      this.smoother.follow(this.layout.outline);
    }
    const lapsBefore = sheet.laps.length;
    const isRelisted = sheet.update(isFinal);
    if (isRelisted || course !== this.results.course) {
      this.results = { course, laps: sheet.laps };
      const position = sheet.laps.findIndex((lap) => lap.isBest);
      this.best = position < 0 ? null : { position, timeMs: sheet.laps[position].timeMs };
    }
    if (isNewCourse || sheet.laps.length > lapsBefore) {
      this.earlyStartS = null;
      this.gap.restart(sheet.currentStartS);
    }
    if (!this.best) return;
    const { position } = this.best;
    this.gap.update(sheet.currentStartS, {
      startS: sheet.startOf(position),
      endS: sheet.startOf(position + 1),
    });
  }
}
