import { rightOf } from '../geometry';
import { COURSE, LAPS } from '../tuning';
import type { Outline } from './Outline';
import type { TrailPoint } from './Trail';

interface Match {
  index: number;
  /** Round the lap, from 0 to its length. */
  lapProgressM: number;
  point: TrailPoint;
}

/** Tracks how far round a course the vehicle has come, across laps and through trips off it. */
export class Follower {
  /** Grows by the outline's length each lap. */
  progressM = 0;
  isOnCourse = false;
  /** The trail distance at which the vehicle was last on the track itself, and not beside it. */
  onTrackAtM = -Infinity;
  /** The trail distance since which the vehicle has kept to the course. */
  followedSinceM = Infinity;
  /** Whether the latest point came back to the course further on than was driven. */
  hasCut = false;
  /** Whether the latest point came back from a long way round. */
  hasDetoured = false;
  private match: Match | null = null;
  /** A return to the course that has yet to last. */
  private rejoin: { index: number; sinceM: number } | null = null;
  private awayM = 0;
  private wasBlind = false;
  private lastDistanceM = 0;

  constructor(private outline: Outline) {}

  /** Goes on from `point`, which is at the start line of `outline` and counts as no progress. */
  restart(outline: Outline, point: TrailPoint): void {
    this.outline = outline;
    this.progressM = outline.progressAt(0, point);
    this.match = { index: 0, lapProgressM: this.progressM, point };
    this.lastDistanceM = point.distanceM;
    this.isOnCourse = true;
    this.followedSinceM = Math.min(this.followedSinceM, point.distanceM);
  }

  advance(point: TrailPoint): void {
    const stepM = point.distanceM - this.lastDistanceM;
    this.lastDistanceM = point.distanceM;
    this.hasCut = this.hasDetoured = false;
    const index = point.isBlind ? null : this.locate(point);
    this.isOnCourse = index !== null;
    if (index !== null) return this.moveTo(index, point);
    if (point.isBlind) this.wasBlind = true;
    else this.awayM += stepM;
    if (!this.wasBlind && this.awayM > LAPS.detourM) this.followedSinceM = Infinity;
  }

  private locate(point: TrailPoint): number | null {
    const { outline, match, rejoin } = this;
    const onward = match && outline.nearestFrom(match.index, point);
    if (onward !== null) return onward;
    const continued = rejoin && outline.nearestFrom(rejoin.index, point);
    if (rejoin && continued !== null) {
      rejoin.index = continued;
      return point.distanceM - rejoin.sinceM >= LAPS.rejoinM ? continued : null;
    }
    const index = outline.nearest(point);
    this.rejoin = index === null ? null : { index, sinceM: point.distanceM };
    return null;
  }

  private moveTo(index: number, point: TrailPoint): void {
    const { outline, match } = this;
    const lapProgressM = outline.progressAt(index, point);
    if (match) {
      const drivenM = point.distanceM - match.point.distanceM;
      const { lengthM } = outline;
      const forwardM = (lapProgressM - match.lapProgressM + 2 * lengthM) % lengthM;
      const backM = lengthM - forwardM;
      // A dropout may hide most of a lap, unless it was too short for that.
      const fastestMps = Math.max(point.speedMps, match.point.speedMps, COURSE.racingMps);
      const reachM = LAPS.blindPaceFactor * fastestMps * (point.timeS - match.point.timeS);
      const mostBackM = !this.wasBlind
        ? Math.min(forwardM, drivenM)
        : forwardM > reachM
          ? forwardM
          : 0;
      const wentBack = backM < mostBackM + LAPS.lookBackM;
      const gainM = wentBack ? -backM : forwardM;
      this.progressM += gainM;
      this.hasDetoured = !this.wasBlind && this.awayM > LAPS.detourM;
      this.hasCut = !this.wasBlind && gainM - drivenM > LAPS.shortCutM;
    } else {
      this.progressM = lapProgressM;
    }
    if (this.hasCut || this.followedSinceM === Infinity) {
      this.followedSinceM = this.rejoin?.sinceM ?? point.distanceM;
    }
    if (Math.abs(rightOf(outline.points[index], point)) < LAPS.besideM)
      this.onTrackAtM = point.distanceM;
    this.match = { index, lapProgressM, point };
    this.rejoin = null;
    this.awayM = 0;
    this.wasBlind = false;
  }
}
