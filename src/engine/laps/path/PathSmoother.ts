import type { VehicleState } from '../../frames';
import type { Fix } from '../../readings';
import type { TimedPosition } from '../geometry';
import { FIXES, PATH } from '../tuning';
import { DriftFilter, type Road } from './DriftFilter';
import { FixScreen } from './FixScreen';
import { knotAt } from './Knot';
import { Odometry } from './Odometry';
import { Path } from './Path';
import { Receiver } from './Receiver';

/** Builds the path from fixes and motion readings. */
export class PathSmoother {
  readonly path = new Path();
  private readonly screen = new FixScreen();
  private readonly odometry = new Odometry();
  private readonly receiver = new Receiver(this.odometry);
  private readonly filter = new DriftFilter(this.odometry, this.receiver);
  private lastPosition: TimedPosition | null = null;
  /** Knots up to this time have had all the velocity reports that bear on them. */
  private settledS = -Infinity;

  addState(state: VehicleState): void {
    this.odometry.addState(state);
  }

  /** Returns whether the path grew. */
  addFix(fix: Fix, position: TimedPosition): boolean {
    const { path, odometry, filter } = this;
    const verdict = this.screen.judge(position, fix.speedMps);
    odometry.addVelocity(fix, verdict === 'refused' ? FIXES.usualAccelMps2 : FIXES.maxAccelMps2);
    if (verdict === 'refused') return false;
    if (verdict === 'replaces_last' && this.lastPosition) this.removePosition(this.lastPosition);
    this.lastPosition = position;
    odometry.addPosition(position);
    this.receiver.addPosition(position);
    const stepS = fix.timeS - path.endS;
    if (stepS < PATH.minStepS) return false;

    const knot = knotAt(position);
    path.add(knot);
    filter.add(position, fix.hAccM ?? 0, knot);
    filter.reviseAfter(this.settledS);
    path.checkVelocitiesAfter(this.settledS);
    // A curve through the reports is final once two more have followed.
    const delayS = Math.max(0, odometry.speed.lag.delayS, odometry.course.lag.delayS);
    this.settledS = fix.timeS - delayS - 2 * Math.min(stepS, 1);
    return true;
  }

  /** Measures drift against `road`, at the knots that are still open too. */
  follow(road: Road): void {
    this.filter.road = road;
    this.filter.reviseAfter(-Infinity);
    this.path.checkVelocitiesAfter(this.path.endS - PATH.smoothingS);
  }

  private removePosition(position: TimedPosition): void {
    this.odometry.removePosition(position);
    this.receiver.removePosition(position);
    if (position.timeS !== this.path.endS) return;
    this.filter.removeLast();
    this.path.removeLast();
  }
}
