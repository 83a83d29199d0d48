import { clamp, lerp } from '../../math/scalar';
import { crossingShare, type Pose } from '../geometry';
import { COURSE, LAPS } from '../tuning';
import { Follower } from './Follower';
import { beginsInPits, redrawn, SECTOR_COUNT, type Layout } from './Layout';
import type { Trail } from './Trail';

const HALF_WIDTH_M = COURSE.lineWidthM / 2;

/** From the least telling to the most. */
const ROUTE_FLAWS = [null, 'detour', 'short_cut', 'pit_stop'] as const;
type RouteFlaw = (typeof ROUTE_FLAWS)[number];

const worseOf = (a: RouteFlaw, b: RouteFlaw): RouteFlaw =>
  ROUTE_FLAWS.indexOf(b) > ROUTE_FLAWS.indexOf(a) ? b : a;

interface Crossing {
  line: Pose;
  timeS: number;
  /** The first trail point past the line. */
  trailIndex: number;
  /** Whether the pass was not seen, and its time only shared out between the places that were. */
  isGuessed: boolean;
}

/** A lap from its start. The next one's start is its end. */
export interface CountedLap {
  /** How many times round the course went before it. */
  number: number;
  /** The start line and each sector line passed so far. */
  crossings: Crossing[];
  /** What was wrong with the route. Bad GPS is judged apart. */
  flaw: RouteFlaw;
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
  /** Whole laps of the outline before the lap that `nextLine` belongs to. */
  private circuits = 0;
  /** How many of those the follower's progress leaves out. */
  private circuitsBeforeRestart = 0;
  /** A drive begins by moving off. */
  private stoppedAtM = 0;
  /** The latest trail point that lines have been looked for up to, and its progress. */
  private seenIndex = 0;
  private seenProgressM = 0;
  /** What has gone wrong since that point. It spoils the laps on both sides of a line. */
  private flawSinceSeen: RouteFlaw = null;
  /** Whether the vehicle has stopped since it was last on the track. */
  private isPitting = false;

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
    const point = this.trail.at(trailIndex);
    this.follower.restart(this.layout.outline, point);
    this.seenIndex = trailIndex;
    this.pass(point.timeS, trailIndex);
  }

  advance(trailIndex: number): void {
    const { follower } = this;
    const point = this.trail.at(trailIndex);
    follower.advance(point);
    if (point.followsStop) this.stoppedAtM = point.distanceM;
    if (this.laps.length === 0) {
      if (this.isFlyingStart(trailIndex)) this.startAt(trailIndex);
      return;
    }

    const isOnTrack = follower.onTrackAtM === point.distanceM;
    this.isPitting ||= point.followsStop && !isOnTrack;
    const leap = follower.hasCut ? 'short_cut' : follower.hasDetoured ? 'detour' : null;
    this.flawSinceSeen = worseOf(this.flawSinceSeen, point.followsStop ? 'pit_stop' : leap);
    if (!follower.isOnCourse || (!isOnTrack && this.isPassingBeside(trailIndex))) return;

    const { cleanLaps } = this;
    this.mark(this.flawSinceSeen);
    while (this.passesNextLine(trailIndex)) this.mark(this.flawSinceSeen);
    if (this.isDraft && this.cleanLaps > cleanLaps) this.redraw(trailIndex);
    this.seenIndex = trailIndex;
    this.seenProgressM = follower.progressM;
    this.flawSinceSeen = null;
    if (isOnTrack) this.isPitting = false;
  }

  private isFlyingStart(trailIndex: number): boolean {
    const { trail, layout } = this;
    const point = trail.at(trailIndex);
    return (
      this.follower.isOnCourse &&
      point.distanceM - this.stoppedAtM >= LAPS.runUpM &&
      crossingShare(layout.lines[0], trail.at(trailIndex - 1), point, HALF_WIDTH_M) !== null
    );
  }

  private mark(flaw: RouteFlaw): void {
    const lap = this.laps[this.laps.length - 1];
    lap.flaw = worseOf(lap.flaw, flaw);
  }

  /** How far the follower is past the place in the lap where the next line is due. */
  private get pastDueM(): number {
    const { outline, lineProgressM } = this.layout;
    const lapStartM = (this.circuits - this.circuitsBeforeRestart) * outline.lengthM;
    return this.follower.progressM - lapStartM - lineProgressM[this.nextLine];
  }

  /** A pass outside the start line's ends waits to be seen as either a pit stop or a wide line. */
  private isPassingBeside(trailIndex: number): boolean {
    const isDue = this.nextLine === 0 && this.pastDueM > -LAPS.lineWindowM;
    return isDue && !this.crossingWithin(HALF_WIDTH_M, trailIndex);
  }

  private crossingWithin(
    reachM: number,
    trailIndex: number,
  ): Pick<Crossing, 'timeS' | 'trailIndex'> | null {
    const { trail } = this;
    const line = this.layout.lines[this.nextLine];
    for (let i = Math.max(this.seenIndex, trail.firstIndex) + 1; i <= trailIndex; i++) {
      const share = crossingShare(line, trail.at(i - 1), trail.at(i), reachM);
      if (share === null) continue;
      return { timeS: lerp(trail.at(i - 1).timeS, trail.at(i).timeS, share), trailIndex: i };
    }
    return null;
  }

  private passesNextLine(trailIndex: number): boolean {
    const { follower, trail, seenIndex, seenProgressM, pastDueM } = this;
    if (pastDueM < -LAPS.lineWindowM) return false;
    const isStartLine = this.nextLine === 0;
    const unseen = trail.between(seenIndex + 1, trailIndex - 1);
    const wasBlind = unseen.some((point) => point.isBlind);
    // After a dropout, a pass beside the line may be on another leg altogether.
    const isStrict = wasBlind || (isStartLine && this.isPitting);
    const crossing = this.crossingWithin(isStrict ? HALF_WIDTH_M : LAPS.lineReachM, trailIndex);
    if (crossing) {
      this.pass(crossing.timeS, crossing.trailIndex);
      return true;
    }
    if (pastDueM < (unseen.length > 0 ? 0 : LAPS.lineWindowM)) return false;
    if (isStartLine && !wasBlind) {
      // The line was bypassed, so the lap runs on until it is next crossed.
      this.mark('detour');
      this.circuits++;
      return true;
    }
    const share = clamp(1 - pastDueM / (follower.progressM - seenProgressM), 0, 1);
    this.pass(lerp(trail.at(seenIndex).timeS, trail.at(trailIndex).timeS, share), trailIndex, true);
    return true;
  }

  private pass(timeS: number, trailIndex: number, isGuessed = false): void {
    const { laps, nextLine } = this;
    const lap = laps[laps.length - 1];
    const latestS = lap?.crossings[lap.crossings.length - 1].timeS ?? timeS;
    const crossing = {
      line: this.layout.lines[nextLine],
      timeS: Math.max(timeS, latestS),
      trailIndex,
      isGuessed,
    };
    if (nextLine > 0) lap.crossings.push(crossing);
    else {
      if (lap?.flaw === null) this.cleanLaps++;
      const sinceStopM = this.trail.at(trailIndex).distanceM - this.stoppedAtM;
      const flaw = sinceStopM < LAPS.rejoinM ? 'pit_stop' : null;
      laps.push({ number: this.circuits, crossings: [crossing], flaw });
    }
    this.nextLine = (nextLine + 1) % SECTOR_COUNT;
    if (this.nextLine === 0) this.circuits++;
  }

  private redraw(trailIndex: number): void {
    const { follower, trail } = this;
    const [start, end] = this.laps.slice(-2).map((lap) => lap.crossings[0].trailIndex);
    const points = trail.revised(start, end);

    if (beginsInPits(points) || points.some(({ isBlind }) => isBlind)) return;
    this.isDraft = false;
    this.layout = redrawn(this.layout, points);
    this.circuitsBeforeRestart = this.laps[this.laps.length - 1].number;
    follower.restart(this.layout.outline, trail.at(end));
    for (let i = end + 1; i <= trailIndex; i++) follower.advance(trail.at(i));
  }
}
