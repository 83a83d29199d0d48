import type { LocalPlane } from '../../math/LocalPlane';
import { distanceBetween } from '../geometry';
import type { Path } from '../path/Path';
import { COURSE, LAPS } from '../tuning';
import type { Course } from '../types';
import { LapCounter } from './LapCounter';
import { beginsInPits, layoutAlong, layoutFrom, positionOf, type Layout } from './Layout';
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

const firstCrossingOf = ({ counter }: Candidate): number => counter.laps[0].crossings[0].trailIndex;

/** Whether `loop` is another version of an unconfirmed course. It then keeps that line and its laps. */
function isDraftOf(candidate: Candidate, { first, last }: Loop, lengthM: number): boolean {
  const { known, counter } = candidate;
  if (known || counter.cleanLaps > 0) return false;
  const isAlike = Math.abs(lengthM / counter.layout.outline.lengthM - 1) < COURSE.sameLengthShare;
  return isAlike && firstCrossingOf(candidate) > first && firstCrossingOf(candidate) < last;
}

/** Where two laps differ only a third can say which is right, unless the first left by a pit exit. */
function worthOfRevision(draft: Candidate, { first, last }: Loop): number {
  const differsEarly = last - firstCrossingOf(draft) < COURSE.pitExitShare * (last - first);
  return differsEarly && beginsInPits(draft.counter.layout.outline.points)
    ? COURSE.doubtfulShare
    : 0;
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
    const draft = this.candidates.find((candidate) => isDraftOf(candidate, loop, lengthM));
    const start = draft ? firstCrossingOf(draft) : loop.last;

    const counter = new LapCounter(this.layoutOf(loop, start), this.trail, true);
    counter.startAt(start);
    counter.follower.followedSinceM = from.distanceM;
    for (let i = start + 1; i < points.length; i++) counter.advance(i);

    const pace = Math.min(1, lengthM / (to.timeS - from.timeS) / COURSE.racingMps);
    const findingLaps = Math.min(
      this.worthOf(loop, counter),
      draft ? worthOfRevision(draft, loop) : 1,
    );
    this.makeRoom();
    this.candidates.push({ counter, known: null, lapWeight: lengthM * pace, findingLaps });
  }

  private worthOf({ first, last }: Loop, { layout }: LapCounter): number {
    const { points } = this.trail;
    const isFromPits =
      beginsInPits(layout.outline.points) &&
      points[first].speedMps < COURSE.pitPaceShare * points[last].speedMps;
    const pitExit = isFromPits ? COURSE.pitExitShare * (last - first) : 0;
    const inside = points.slice(first + 1);
    // A loop with a stop in it may be a drag strip and its return road. A clean lap will tell.
    if (inside.some((point, i) => point.followsStop && i >= pitExit)) return 0;
    return inside.some((point) => point.isBlind) ? COURSE.doubtfulShare : 1;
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
