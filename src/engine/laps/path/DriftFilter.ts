import type { Pose, Position, TimedPosition } from '../geometry';
import { FIXES, PATH } from '../tuning';
import {
  DRIFT_EAST,
  DRIFT_NORTH,
  DriftEstimate,
  EAST,
  NORTH,
  STATE_SIZE,
  type Observation,
} from './DriftEstimate';
import { jumpAt } from './jumpAt';
import { poseOf, speedOf, type Knot } from './Knot';
import type { Odometry } from './Odometry';
import type { Receiver } from './Receiver';

/** A road that earlier laps have shown. */
export interface Road {
  /** The road's middle beside `pose`, if `pose` is on it. */
  beside(pose: Pose): Pose | null;
}

/** What is done at one step so that the fixes after it agree with the path. */
type Remedy = 'doubt_odometry' | 'refuse' | 'restart';

interface Step {
  fix: TimedPosition;
  accuracyM: number;
  knot: Knot;
  estimate: DriftEstimate;
  travel: Position;
  isRefused: boolean;
  remedy: Remedy | null;
}

/**
 * Places the recent knots. Positions drift, and odometry and the known road do not drift with them,
 * so a smoother over all three takes much of the drift out.
 */
export class DriftFilter {
  road: Road | null = null;
  /** The steps that are still being revised. */
  private readonly steps: Step[] = [];
  private smoothedWholeS = -Infinity;

  constructor(
    private readonly odometry: Odometry,
    private readonly receiver: Receiver,
  ) {}

  add(fix: TimedPosition, accuracyM: number, knot: Knot): void {
    const { steps } = this;
    while (steps.length > 2 && steps[1].fix.timeS < fix.timeS - PATH.smoothingS) steps.shift();
    const estimate = DriftEstimate.around(fix);
    const travel = { eastM: 0, northM: 0 };
    steps.push({ fix, accuracyM, knot, estimate, travel, isRefused: false, remedy: null });
  }

  removeLast(): void {
    this.steps.pop();
  }

  /** Filters the steps after `timeS` again, and smooths. */
  reviseAfter(timeS: number): void {
    const { steps } = this;
    let i = steps.length;
    while (i > 1 && steps[i - 1].fix.timeS > timeS) i--;
    for (; i < steps.length; i++) {
      steps[i].remedy = null;
      this.filter(i);
      if (i >= 3 && steps[i].isRefused && steps[i - 1].isRefused) this.reconsider(i);
    }
    const { timeS: endS } = steps[steps.length - 1].fix;
    const isWhole = timeS === -Infinity || endS - this.smoothedWholeS > PATH.smoothEveryS;
    if (isWhole) this.smoothedWholeS = endS;
    this.smoothAfter(isWhole ? -Infinity : timeS - PATH.smoothEveryS);
  }

  /** Fixes are refused in a row up to `last`, so the fault may lie with the path and not with them. */
  private reconsider(last: number): void {
    const { steps } = this;
    let first = last;
    while (first > 2 && steps[first - 1].isRefused) first--;
    const fixes = steps.slice(first - 2, first + 2).map(({ fix }) => fix);
    const jump = jumpAt(fixes, steps[first].travel);
    if (!jump && this.isCuredBy('doubt_odometry', first, last)) return;
    if (this.isCuredBy('refuse', first - 1, last)) return;
    if (steps[last].fix.timeS - steps[first].fix.timeS < FIXES.maxJumpWaitS) return;
    this.apply('restart', first, last);
    steps[first].knot.jump = jump;
  }

  /** Tries a remedy, and takes it back unless the fixes after it then agree. */
  private isCuredBy(remedy: Remedy, index: number, last: number): boolean {
    const before = this.steps[index].remedy;
    this.apply(remedy, index, last);
    if (!this.steps.slice(index + 1, last + 1).some((step) => step.isRefused)) return true;
    this.apply(before, index, last);
    return false;
  }

  private apply(remedy: Remedy | null, index: number, last: number): void {
    this.steps[index].remedy = remedy;
    for (let i = index; i <= last; i++) this.filter(i);
  }

  private filter(index: number): void {
    const previous = this.steps[index - 1];
    const step = this.steps[index];
    const { fix, knot, remedy } = step;
    const spanS = fix.timeS - previous.fix.timeS;
    const travel = this.odometry.travel(fix.timeS - Math.min(spanS, PATH.blindGapS), fix.timeS);
    step.travel = travel;
    knot.eastMps = travel.eastMps;
    knot.northMps = travel.northMps;
    knot.velocityErrorMps = travel.velocityErrorMps;
    if (remedy !== 'restart') knot.jump = null;

    const observations = this.observationsOf(step);
    knot.stepErrorM = 1 / Math.hypot(1 / observations[0].noiseM, 1 / travel.alongErrorM);
    const extraErrorM = remedy === 'doubt_odometry' ? FIXES.wildMarginM : this.receiver.extraErrorM;
    const estimate =
      remedy === 'restart' || spanS > PATH.blindGapS
        ? DriftEstimate.around(fix)
        : previous.estimate.after(travel, spanS, extraErrorM);
    step.estimate = estimate;
    step.isRefused = remedy === 'refuse' || observations.some((seen) => estimate.isWild(seen));
    if (!step.isRefused) for (const seen of observations) estimate.observeFix(seen);
    knot.isSound = !step.isRefused && step.accuracyM <= FIXES.goodAccuracyM;

    knot.eastM = estimate.state[EAST];
    knot.northM = estimate.state[NORTH];
    const isMoving = speedOf(knot) > FIXES.movingMps;
    const road = this.receiver.driftShare > 0 && isMoving ? this.road?.beside(poseOf(knot)) : null;
    if (road) estimate.observeRoad(road);
  }

  private observationsOf({ fix, knot, accuracyM }: Step): Observation[] {
    const { towardEast, towardNorth } = poseOf(knot);
    const poorM = Math.max(0, accuracyM - FIXES.usualAccuracyM) / 2;
    const seenAlong = (east: number, north: number, scatterM: number): Observation => ({
      towardEast: east,
      towardNorth: north,
      valueM: east * fix.eastM + north * fix.northM,
      noiseM: scatterM + poorM,
    });
    return [
      seenAlong(towardEast, towardNorth, this.receiver.alongScatterM),
      seenAlong(towardNorth, -towardEast, this.receiver.acrossScatterM),
    ];
  }

  private smoothAfter(timeS: number): void {
    const keptShare = 1 - this.receiver.driftShare;
    const adjoint = new Array<number>(STATE_SIZE).fill(0);
    for (let i = this.steps.length - 1; i > 0 && this.steps[i].fix.timeS > timeS; i--) {
      const { knot, estimate } = this.steps[i];
      knot.eastM = estimate.smoothed(EAST, adjoint);
      knot.northM = estimate.smoothed(NORTH, adjoint);
      if (keptShare > 0) {
        knot.eastM += keptShare * estimate.smoothed(DRIFT_EAST, adjoint);
        knot.northM += keptShare * estimate.smoothed(DRIFT_NORTH, adjoint);
      }
      estimate.carryBack(adjoint);
    }
  }
}
