import type { VehicleState } from '../../frames';
import type { Fix } from '../../readings';
import type { Pose } from '../geometry';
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
import { FixScreen } from './FixScreen';
import { Odometry, type TimedPosition } from './Odometry';
import { Path, poseOf, type Knot } from './Path';
import { Receiver } from './Receiver';

/** A road that earlier laps have shown. */
export interface Road {
  /** The road's middle beside `pose`, if `pose` is on it. */
  beside(pose: Pose): Pose | null;
}

interface Step {
  fix: TimedPosition;
  accuracyM: number;
  knot: Knot;
  estimate: DriftEstimate;
  /** When a fix last agreed with the path. */
  agreedS: number;
}

/**
 * Builds the path from fixes. Positions drift, and odometry and the known road do not drift with
 * them, so a smoother over all three takes much of the drift out.
 */
export class PathSmoother {
  readonly path = new Path();
  private readonly odometry = new Odometry();
  private readonly receiver = new Receiver(this.odometry);
  private readonly screen = new FixScreen();
  /** The steps that are still being revised. */
  private readonly steps: Step[] = [];
  private road: Road | null = null;
  /** Steps up to this time have had all the velocity reports that bear on them. */
  private settledS = -Infinity;

  addState(state: VehicleState): void {
    this.odometry.addState(state);
  }

  /** Returns whether the path grew. */
  addFix(fix: Fix, position: TimedPosition): boolean {
    const { steps, path, odometry } = this;
    odometry.addVelocity(fix);
    if (!this.screen.admits(position, fix.speedMps)) return false;
    odometry.addPosition(position);
    this.receiver.addPosition(position);
    const stepS = fix.timeS - path.endS;
    if (stepS < PATH.minStepS) return false;

    const knot = {
      ...position,
      eastMps: 0,
      northMps: 0,
      velocityErrorMps: Infinity,
      stepErrorM: 0,
      isSound: true,
    };
    const estimate = DriftEstimate.around(position);
    path.add(knot);
    steps.push({ fix: position, accuracyM: fix.hAccM ?? 0, knot, estimate, agreedS: fix.timeS });
    this.filterAfter(this.settledS);
    this.smooth();
    // A curve through the reports is final once two more have followed.
    const lagS = Math.max(0, odometry.speed.lagS, odometry.course.lagS);
    this.settledS = fix.timeS - lagS - 2 * Math.min(stepS, 1);
    while (steps.length > 2 && steps[1].fix.timeS < fix.timeS - PATH.smoothingS) steps.shift();
    return true;
  }

  /** Measures drift against `road`, in the steps that are still open too. */
  follow(road: Road | null): void {
    if (road === this.road) return;
    this.road = road;
    this.filterAfter(-Infinity);
    this.smooth();
  }

  private filterAfter(timeS: number): void {
    const { steps } = this;
    for (let i = 1; i < steps.length; i++) {
      if (steps[i].fix.timeS > timeS) this.filter(steps[i - 1], steps[i]);
    }
  }

  private filter(previous: Step, step: Step): void {
    const { fix, knot, accuracyM } = step;
    const { extraErrorM, driftShare } = this.receiver;
    const spanS = fix.timeS - previous.fix.timeS;
    const travel = this.odometry.travel(fix.timeS - Math.min(spanS, PATH.blindGapS), fix.timeS);
    knot.eastMps = travel.eastMps;
    knot.northMps = travel.northMps;
    knot.velocityErrorMps = travel.velocityErrorMps;

    const observations = this.observationsOf(step);
    knot.stepErrorM = 1 / Math.hypot(1 / observations[0].noiseM, 1 / travel.alongErrorM);
    let estimate = previous.estimate.after(travel, spanS, extraErrorM);
    let isWild = observations.some((observation) => estimate.isWild(observation));
    if (spanS > PATH.blindGapS || (isWild && fix.timeS - previous.agreedS > FIXES.maxRefusalS)) {
      estimate = DriftEstimate.around(fix);
      isWild = false;
    }
    if (!isWild) for (const observation of observations) estimate.observeFix(observation);
    step.estimate = estimate;
    step.agreedS = isWild ? previous.agreedS : fix.timeS;
    knot.isSound = !isWild && accuracyM <= FIXES.goodAccuracyM;

    knot.eastM = estimate.state[EAST];
    knot.northM = estimate.state[NORTH];
    const isMoving = Math.hypot(knot.eastMps, knot.northMps) > FIXES.movingMps;
    const road = driftShare > 0 && isMoving ? this.road?.beside(poseOf(knot)) : null;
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

  private smooth(): void {
    const keptShare = 1 - this.receiver.driftShare;
    const adjoint = new Array<number>(STATE_SIZE).fill(0);
    for (let i = this.steps.length - 1; i > 0; i--) {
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
