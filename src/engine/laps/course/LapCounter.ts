import { clamp, lerp } from '../../math/scalar';
import { crossingShare, type Pose } from '../geometry';
import { COURSE, LAPS } from '../tuning';
import type { LapFlaw } from '../types';
import { Follower } from './Follower';
import { redrawn, SECTOR_COUNT, type Layout } from './Layout';
import type { Trail } from './Trail';

export interface Crossing {
  line: Pose;
  timeS: number;
  /** The first trail point past the line. */
  trailIndex: number;
}

/** A lap from its start. The next one's start is its end. */
export interface CountedLap {
  /** The start line and each sector line passed so far. */
  crossings: Crossing[];
  /** What was wrong with the route. Bad GPS is judged apart. */
  flaw: LapFlaw | null;
}

/**
 * Counts laps of one course. Each line is due once a lap, at its place in the lap, so nothing that
 * the vehicle does around a line can count it twice.
 */
export class LapCounter {
  /** The last is in progress. */
  readonly laps: CountedLap[] = [];
  readonly follower: Follower;
  /** Laps that kept to the course without a stop. */
  cleanLaps = 0;
  private nextLine = 0;
  /** The follower's progress at the start of the lap that `nextLine` belongs to. */
  private lapProgressM = 0;
  private stoppedAtM = -Infinity;
  /** The latest trail point that was on the course, and its progress. */
  private seenIndex = 0;
  private seenProgressM = 0;
  /** What has gone wrong since that point. It spoils the laps on both sides of a line. */
  private flawSinceSeen: LapFlaw | null = null;

  /** A draft layout is redrawn from the first clean lap, which has no pit lane or cold tyres in it. */
  constructor(
    public layout: Layout,
    private readonly trail: Trail,
    private isDraft: boolean,
  ) {
    this.follower = new Follower(layout.outline);
  }

  /** The start line, while the lap in progress is about to end there. */
  get lineAhead(): Pose | null {
    const isLastSector = this.nextLine === 0 && this.laps.length > 0;
    return isLastSector && this.follower.isOnCourse ? this.layout.lines[0] : null;
  }

  /** Starts the first lap, given the first trail point on or past the start line. */
  startAt(trailIndex: number): void {
    const point = this.trail.points[trailIndex];
    this.follower.restart(this.layout.outline, point);
    this.seenIndex = trailIndex;
    this.pass(point.timeS, trailIndex);
  }

  advance(trailIndex: number): void {
    const { follower } = this;
    const point = this.trail.points[trailIndex];
    follower.advance(point);
    if (point.followsStop) this.stoppedAtM = point.distanceM;
    if (this.laps.length === 0) return this.awaitFlyingStart(trailIndex);

    if (point.followsStop) this.flawSinceSeen = 'pit_stop';
    else if (follower.hasCut) this.flawSinceSeen ??= 'short_cut';
    if (!follower.isOnCourse) return;
    if (follower.hasDetoured) this.flawSinceSeen ??= 'pit_stop';
    this.mark(this.flawSinceSeen);
    const { cleanLaps } = this;
    while (this.passesNextLine(trailIndex)) this.mark(this.flawSinceSeen);
    if (this.isDraft && this.cleanLaps > cleanLaps) this.redraw(trailIndex);
    this.seenIndex = trailIndex;
    this.seenProgressM = follower.progressM;
    this.flawSinceSeen = null;
  }

  private awaitFlyingStart(trailIndex: number): void {
    const { points } = this.trail;
    const point = points[trailIndex];
    if (!this.follower.isOnCourse || point.distanceM - this.stoppedAtM < LAPS.runUpM) return;
    const line = this.layout.lines[0];
    if (crossingShare(line, points[trailIndex - 1], point, COURSE.lineWidthM / 2) !== null) {
      this.startAt(trailIndex);
    }
  }

  private mark(flaw: LapFlaw | null): void {
    const lap = this.laps[this.laps.length - 1];
    if (flaw && lap.flaw !== 'pit_stop') lap.flaw = flaw;
  }

  private passesNextLine(trailIndex: number): boolean {
    const { follower, seenIndex, seenProgressM } = this;
    const { points } = this.trail;
    const dueM = this.lapProgressM + this.layout.lineProgressM[this.nextLine];
    const pastM = follower.progressM - dueM;
    if (pastM < -LAPS.lineWindowM) return false;
    for (let i = seenIndex + 1; i <= trailIndex; i++) {
      const share = crossingShare(
        this.layout.lines[this.nextLine],
        points[i - 1],
        points[i],
        LAPS.lineReachM,
      );
      if (share === null) continue;
      this.pass(lerp(points[i - 1].timeS, points[i].timeS, share), i);
      return true;
    }
    const unseen = points.slice(seenIndex + 1, trailIndex);
    if (pastM < (unseen.length > 0 ? 0 : LAPS.lineWindowM)) return false;
    if (this.nextLine === 0 && !unseen.some((point) => point.isBlind)) {
      // Nowhere near the line, so the lap runs on until the line is next crossed.
      this.mark(this.flawSinceSeen ?? 'pit_stop');
      this.lapProgressM += this.layout.outline.lengthM;
      return true;
    }
    const share = clamp((dueM - seenProgressM) / (follower.progressM - seenProgressM), 0, 1);
    this.pass(lerp(points[seenIndex].timeS, points[trailIndex].timeS, share), trailIndex);
    return true;
  }

  private pass(timeS: number, trailIndex: number): void {
    const { laps, nextLine } = this;
    const lap = laps[laps.length - 1];
    const latestS = lap?.crossings[lap.crossings.length - 1].timeS ?? timeS;
    const crossing = {
      line: this.layout.lines[nextLine],
      timeS: Math.max(timeS, latestS),
      trailIndex,
    };
    if (nextLine > 0) lap.crossings.push(crossing);
    else {
      if (lap?.flaw === null) this.cleanLaps++;
      const sinceStopM = this.trail.points[trailIndex].distanceM - this.stoppedAtM;
      laps.push({ crossings: [crossing], flaw: sinceStopM < LAPS.rejoinM ? 'pit_stop' : null });
    }
    this.nextLine = (nextLine + 1) % SECTOR_COUNT;
    if (this.nextLine === 0) this.lapProgressM += this.layout.outline.lengthM;
  }

  private redraw(trailIndex: number): void {
    const [start, end] = this.laps.slice(-2).map((lap) => lap.crossings[0].trailIndex);
    const points = this.trail.revised(start, end);
    if (end !== trailIndex || points.some(({ isBlind }) => isBlind)) return;
    this.isDraft = false;
    this.layout = redrawn(this.layout, points);
    this.follower.restart(this.layout.outline, this.trail.points[end]);
    this.lapProgressM = 0;
  }
}
