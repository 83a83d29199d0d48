import type { LocalPlane } from '../../math/LocalPlane';
import { cheapest } from '../../math/series';
import { distanceBetween } from '../geometry';
import type { Path } from '../path/Path';
import { COURSE } from '../tuning';
import type { Course } from '../types';
import { Candidate } from './Candidate';
import { LapCounter } from './LapCounter';
import { beginsInPits, layoutAlong, type Layout } from './Layout';
import { LoopFinder, type Loop } from './LoopFinder';
import { layoutFrom, positionOf } from './storedCourse';
import { Trail, type TrailPoint } from './Trail';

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
    private readonly path: Path,
    private readonly plane: LocalPlane,
    knownCourses: readonly Course[],
  ) {
    this.trail = new Trail(path);
    this.finder = new LoopFinder(this.trail);
    this.unvisited = knownCourses;
  }

  /** Follows the path up to `untilS`. */
  advance(untilS: number, isFinal: boolean): void {
    const { trail } = this;
    for (let point = trail.next(untilS); point; point = trail.next(untilS)) {
      if (point.distanceM >= this.nextLookM) this.wakeKnownCourses(point);
      for (const { counter } of this.candidates) counter.advance(trail.lastIndex);
      const loop = this.finder.advance();
      if (loop && !this.isExplained(loop) && this.finder.isSingleLap(loop)) this.addFound(loop);
    }
    for (const candidate of this.candidates) {
      candidate.sheet.update(isFinal);
      if (candidate.beats(this.leader)) this.leader = candidate;
    }
    if (!trail.forget()) return;
    this.finder.forget();
    const bestLaps = this.candidates.flatMap(({ sheet }) => sheet.quickestSpans);
    this.path.forgetBefore(trail.at(trail.firstIndex).timeS, bestLaps);
  }

  private wakeKnownCourses(point: TrailPoint): void {
    this.nextLookM = point.distanceM + COURSE.minLengthM;
    this.unvisited = this.unvisited.filter((known) => {
      const line = positionOf(known.sfLine.lat1, known.sfLine.lon1, this.plane);
      if (distanceBetween(line, point) > known.lengthM / 2 + COURSE.minLengthM) return true;
      const counter = new LapCounter(layoutFrom(known, this.plane), this.trail, false);
      this.candidates.push(new Candidate(counter, this.path, known));
      return false;
    });
  }

  private isExplained({ first }: Loop): boolean {
    const sinceM = this.trail.at(first).distanceM + COURSE.overlapM;
    return this.candidates.some(({ counter }) => counter.follower.followedSinceM <= sinceM);
  }

  private addFound(loop: Loop): void {
    const { trail } = this;
    const [from, to] = [trail.at(loop.first), trail.at(loop.last)];
    const lengthM = to.distanceM - from.distanceM;
    const draft = this.candidates.find((candidate) => isDraftOf(candidate, loop, lengthM));
    const start = draft ? firstCrossingOf(draft) : loop.last;

    const counter = new LapCounter(this.layoutOf(loop, start), this.trail, true);
    counter.startAt(start);
    counter.follower.followedSinceM = from.distanceM;
    for (let i = start + 1; i <= trail.lastIndex; i++) counter.advance(i);

    const laps = Math.min(this.worthOf(loop, counter), draft ? worthOfRevision(draft, loop) : 1);
    this.makeRoom();
    this.candidates.push(
      new Candidate(counter, this.path, null, { laps, timeS: to.timeS - from.timeS }),
    );
  }

  private worthOf({ first, last }: Loop, { layout }: LapCounter): number {
    const { trail } = this;
    const isFromPits =
      beginsInPits(layout.outline.points) &&
      trail.at(first).speedMps < COURSE.pitPaceShare * trail.at(last).speedMps;
    const pitExit = isFromPits ? COURSE.pitExitShare * (last - first) : 0;
    const inside = trail.between(first + 1, trail.lastIndex);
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
    const weakest = cheapest(rivals, ({ evidence }) => evidence);
    this.candidates = this.candidates.filter((candidate) => candidate !== weakest);
  }
}
