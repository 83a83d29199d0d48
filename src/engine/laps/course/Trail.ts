import { distanceBetween } from '../geometry';
import type { Path, PathPoint } from '../path/Path';
import { COURSE, LAPS } from '../tuning';

export interface TrailPoint extends PathPoint {
  /** Since the drive began. */
  distanceM: number;
  /** Whether the vehicle stopped since the point before. */
  followsStop: boolean;
  /** The index of the pass before on the very same road, once the loop finder has seen one. */
  earlierPass: number | null;
}

/** The longest step along the path, so that no stop falls between two. */
const MAX_STEP_S = 0.5;

/** Stands for any point too far back to be part of a lap. */
const FORGOTTEN: TrailPoint = {
  timeS: 0,
  eastM: 1e9,
  northM: 1e9,
  towardEast: 0,
  towardNorth: 1,
  speedMps: 0,
  isBlind: true,
  isStopped: false,
  distanceM: -Infinity,
  followsStop: false,
  earlierPass: null,
};

/** The path as evenly spaced points, which is the form that finding and following a course need. */
export class Trail {
  /** The index of the oldest point that is not forgotten. Indexes count from the drive's start. */
  firstIndex = 0;
  private points: TrailPoint[] = [];
  private cursorS: number | null = null;
  private hasStopped = false;

  constructor(private readonly path: Path) {}

  get lastIndex(): number {
    return this.firstIndex + this.points.length - 1;
  }

  at(index: number): TrailPoint {
    return this.points[index - this.firstIndex] ?? FORGOTTEN;
  }

  /** The points from `first` to `last`, less any that are forgotten. */
  between(first: number, last: number): TrailPoint[] {
    const { firstIndex } = this;
    return this.points.slice(Math.max(0, first - firstIndex), Math.max(0, last + 1 - firstIndex));
  }

  /** Adds and returns the next point, if the path reaches one by `untilS`. */
  next(untilS: number): TrailPoint | null {
    this.cursorS ??= this.path.knots[1].timeS;
    const last = this.points[this.points.length - 1];
    while (this.cursorS <= untilS) {
      const point = this.path.at(this.cursorS);
      const stepM = last ? distanceBetween(last, point) : 0;
      const isSlow = point.speedMps < LAPS.stopMps;
      const opensDropout = point.isBlind && !point.isStopped && !last?.isBlind;
      const isDue = opensDropout || (!isSlow && (!last || stepM > 0.8 * COURSE.spacingM));
      const remainingM = isDue || isSlow ? COURSE.spacingM : COURSE.spacingM - stepM;
      this.cursorS += Math.min(MAX_STEP_S, remainingM / point.speedMps);
      this.hasStopped ||= point.isStopped;
      if (!isDue) continue;
      const added = point as TrailPoint;
      added.distanceM = (last?.distanceM ?? 0) + stepM;
      added.followsStop = this.hasStopped;
      added.earlierPass = null;
      this.hasStopped = false;
      this.points.push(added);
      return added;
    }
    return null;
  }

  /** Forgets what is too far back to be part of a lap, a stretch at a time. Returns whether it did. */
  forget(): boolean {
    const keptFromM = this.at(this.lastIndex).distanceM - COURSE.maxLengthM;
    if (!(this.points[0]?.distanceM < keptFromM - COURSE.forgetEveryM)) return false;
    const count = this.points.findIndex((point) => point.distanceM >= keptFromM);
    this.points = this.points.slice(count);
    this.firstIndex += count;
    return true;
  }

  /** The points from `first` to `last`, moved to where the path has since been revised to. */
  revised(first: number, last: number): PathPoint[] {
    return this.between(first, last).map(({ timeS }) => this.path.at(timeS));
  }
}
