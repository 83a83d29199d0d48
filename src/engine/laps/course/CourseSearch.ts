import type { LocalPlane } from '../../math/LocalPlane';
import { distanceBetween } from '../geometry';
import type { Path } from '../path/Path';
import { COURSE, LAPS } from '../tuning';
import type { Course } from '../types';
import { LapCounter } from './LapCounter';
import { layoutAlong, layoutFrom, positionOf, type Layout } from './Layout';
import { LoopFinder, type Loop } from './LoopFinder';
import { Trail, type TrailPoint } from './Trail';

/** A course that the vehicle may be lapping. */
export interface Candidate {
  counter: LapCounter;
  /** The saved course that it is, if any. */
  known: Course | null;
  /** What each lap of it counts for. */
  lapWeight: number;
  /** What the loop that found it counts for, in laps. */
  findingLaps: number;
}

/** How much of the drive a candidate accounts for. Zero until it can be shown. */
function evidenceFor({ counter, known, lapWeight, findingLaps }: Candidate): number {
  const { cleanLaps, laps } = counter;
  if (!known) return lapWeight * (cleanLaps + findingLaps);
  if (cleanLaps > 0) return lapWeight * (cleanLaps + COURSE.knownBonusLaps);
  return laps.length > 0 ? Number.MIN_VALUE : 0;
}

/**
 * Times laps on every course that fits the drive so far, saved or newly found, and believes the one
 * that accounts for most of it. So a paddock loop or a wrong layout gives way to the real course.
 */
export class CourseSearch {
  leader: Candidate | null = null;
  private readonly trail: Trail;
  private readonly finder: LoopFinder;
  private candidates: Candidate[] = [];
  private unvisited: readonly Course[];
  private nextLookM = 0;

  constructor(
    path: Path,
    private readonly plane: LocalPlane,
    knownCourses: readonly Course[],
  ) {
    this.trail = new Trail(path);
    this.finder = new LoopFinder(this.trail.points);
    this.unvisited = knownCourses;
  }

  /** Follows the path up to `untilS`. */
  advance(untilS: number): void {
    const { trail } = this;
    for (let point = trail.next(untilS); point; point = trail.next(untilS)) {
      if (point.distanceM >= this.nextLookM) this.wakeKnownCourses(point);
      for (const { counter } of this.candidates) counter.advance(trail.points.length - 1);
      const loop = this.finder.advance();
      if (loop && !this.isExplained(loop) && this.finder.isSingleLap(loop)) this.addFound(loop);
    }
    this.chooseLeader();
  }

  private wakeKnownCourses(point: TrailPoint): void {
    this.nextLookM = point.distanceM + COURSE.minLengthM;
    this.unvisited = this.unvisited.filter((known) => {
      const line = positionOf(known.sfLine.lat1, known.sfLine.lon1, this.plane);
      if (distanceBetween(line, point) > known.lengthM / 2 + COURSE.minLengthM) return true;
      const counter = new LapCounter(layoutFrom(known, this.plane), this.trail, false);
      this.candidates.push({ counter, known, lapWeight: known.lengthM, findingLaps: 0 });
      return false;
    });
  }

  private isExplained({ first }: Loop): boolean {
    const sinceM = this.trail.points[first].distanceM + COURSE.overlapM;
    return this.candidates.some(({ counter }) => counter.follower.followedSinceM <= sinceM);
  }

  private addFound(loop: Loop): void {
    const { points } = this.trail;
    const [from, to] = [points[loop.first], points[loop.last]];
    const lengthM = to.distanceM - from.distanceM;
    const inside = points.slice(loop.first + 1);
    const inheritedStart = this.inheritedStart(loop, lengthM);
    const start = inheritedStart ?? loop.last;

    const counter = new LapCounter(this.layoutOf(loop, start), this.trail, true);
    counter.startAt(start);
    counter.follower.followedSinceM = from.distanceM;
    for (let i = start + 1; i < points.length; i++) counter.advance(i);

    // A loop with a stop in it may be a drag strip and its return road. A clean lap will tell.
    const isUnproven = inheritedStart !== null || inside.some((point) => point.followsStop);
    const findingLaps = isUnproven
      ? 0
      : inside.some((point) => point.isBlind)
        ? COURSE.doubtfulShare
        : 1;
    const pace = Math.min(1, lengthM / (to.timeS - from.timeS) / COURSE.racingMps);
    this.makeRoom();
    this.candidates.push({ counter, known: null, lapWeight: lengthM * pace, findingLaps });
  }

  /** A better version of a course that no lap has confirmed keeps its line, and so its laps. */
  private inheritedStart({ first, last }: Loop, lengthM: number): number | null {
    if (!this.leader || this.leader.known || this.leader.counter.cleanLaps > 0) return null;
    const { laps, layout } = this.leader.counter;
    const { trailIndex } = laps[0].crossings[0];
    const isAlike = Math.abs(lengthM / layout.outline.lengthM - 1) < COURSE.sameLengthShare;
    return isAlike && trailIndex > first && trailIndex < last ? trailIndex : null;
  }

  private layoutOf({ first, last }: Loop, start: number): Layout {
    const { trail } = this;
    const onward = start < last ? trail.revised(start, last - 1) : [];
    const points = [...onward, ...trail.revised(first, start)];
    return layoutAlong(points, points[points.length - 1]);
  }

  private makeRoom(): void {
    const rivals = this.candidates.filter(
      (candidate) => !candidate.known && candidate !== this.leader,
    );
    if (rivals.length < COURSE.maxFound - 1) return;
    const weakest = rivals.reduce((a, b) => (evidenceFor(b) < evidenceFor(a) ? b : a));
    this.candidates = this.candidates.filter((candidate) => candidate !== weakest);
  }

  private chooseLeader(): void {
    for (const candidate of this.candidates) {
      if (evidenceFor(candidate) > 0 && this.beatsLeader(candidate)) this.leader = candidate;
    }
  }

  private beatsLeader(candidate: Candidate): boolean {
    const { leader } = this;
    if (!leader) return true;
    const lead = evidenceFor(candidate) - evidenceFor(leader);
    if (!leader.known || leader.counter.cleanLaps > 0) {
      return lead > COURSE.takeoverShare * candidate.lapWeight;
    }
    // Saved layouts that share a start line: the one that has been kept to for longest.
    const longerM =
      leader.counter.follower.followedSinceM - candidate.counter.follower.followedSinceM;
    return lead > 0 || (lead === 0 && longerM > LAPS.detourM);
  }
}
