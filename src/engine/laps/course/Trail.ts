import { distanceBetween } from '../geometry';
import type { Path, PathPoint } from '../path/Path';
import { COURSE, LAPS } from '../tuning';

export interface TrailPoint extends PathPoint {
  /** Since the drive began. */
  distanceM: number;
  /** Whether the vehicle stopped since the point before. */
  followsStop: boolean;
}

/** The longest step along the path, so that no stop falls between two. */
const MAX_STEP_S = 0.5;

/** Takes the place of points too far back to be part of any lap, so that indexes stay valid. */
const FORGOTTEN: TrailPoint = {
  timeS: 0,
  eastM: 1e9,
  northM: 1e9,
  towardEast: 0,
  towardNorth: 1,
  speedMps: 0,
  isBlind: true,
  distanceM: -Infinity,
  followsStop: false,
};

/** The path as evenly spaced points, which is the form that finding and following a course need. */
export class Trail {
  readonly points: TrailPoint[] = [];
  private cursorS: number | null = null;
  private hasStopped = false;
  private forgottenCount = 0;

  constructor(private readonly path: Path) {}

  /** Adds and returns the next point, if the path reaches one by `untilS`. */
  next(untilS: number): TrailPoint | null {
    this.cursorS ??= this.path.knots[1].timeS;
    const last = this.points[this.points.length - 1];
    while (this.cursorS <= untilS) {
      const point = this.path.at(this.cursorS);
      const stepM = last ? distanceBetween(last, point) : 0;
      const isStopped = point.speedMps < LAPS.stopMps;
      const isDue = !isStopped && (!last || stepM > 0.8 * COURSE.spacingM);
      const remainingM = isDue || isStopped ? COURSE.spacingM : COURSE.spacingM - stepM;
      this.cursorS += Math.min(MAX_STEP_S, remainingM / point.speedMps);
      this.hasStopped ||= isStopped;
      if (!isDue) continue;
      const added = point as TrailPoint;
      added.distanceM = (last?.distanceM ?? 0) + stepM;
      added.followsStop = this.hasStopped;
      this.hasStopped = false;
      this.points.push(added);
      while (added.distanceM - this.points[this.forgottenCount].distanceM > COURSE.maxLengthM) {
        this.points[this.forgottenCount++] = FORGOTTEN;
      }
      return added;
    }
    return null;
  }

  /** The points from `first` to `last`, moved to where the path has since been revised to. */
  revised(first: number, last: number): PathPoint[] {
    return this.points.slice(first, last + 1).map(({ timeS }) => this.path.at(timeS));
  }
}
