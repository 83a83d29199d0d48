import { plus, plusScaled, scaled, ZERO, type Vector } from '../math/vector';
import type { GyroMotion } from './ReadingGate';

/** The motion readings of about one frame, in the phone's axes. */
export interface MotionStep {
  timeS: number;
  durationS: number;
  /** The means over the step's time, for integrating. */
  forceMps2: Vector;
  turnRateRadS: Vector;
  /** The means of the step's own readings, which are fresher and share no noise with the last. */
  readForceMps2: Vector;
  readTurnRateRadS: Vector;
}

export const forceOf = (motion: GyroMotion): Vector => [motion.ax, motion.ay, motion.az];
export const turnRateOf = (motion: GyroMotion): Vector => [motion.gx, motion.gy, motion.gz];

/** Averages motion readings of any rate by their timestamps, so that vibration does not alias. */
export class MotionAverager {
  private last: GyroMotion | null = null;
  private durationS = 0;
  private count = 0;
  private impulse = ZERO;
  private turn = ZERO;
  private forces = ZERO;
  private turnRates = ZERO;

  add(motion: GyroMotion): void {
    const previous = this.last ?? { ...motion, timeS: motion.timeS - 0.01 };
    const halfS = (motion.timeS - previous.timeS) / 2;
    const force = forceOf(motion);
    const turnRate = turnRateOf(motion);
    this.impulse = plusScaled(this.impulse, plus(force, forceOf(previous)), halfS);
    this.turn = plusScaled(this.turn, plus(turnRate, turnRateOf(previous)), halfS);
    this.forces = plus(this.forces, force);
    this.turnRates = plus(this.turnRates, turnRate);
    this.durationS += 2 * halfS;
    this.count += 1;
    this.last = motion;
  }

  /** The readings added since the last call. */
  take(): MotionStep | null {
    if (!this.last || !(this.durationS > 0)) return null;
    const step = {
      timeS: this.last.timeS,
      durationS: this.durationS,
      forceMps2: scaled(this.impulse, 1 / this.durationS),
      turnRateRadS: scaled(this.turn, 1 / this.durationS),
      readForceMps2: scaled(this.forces, 1 / this.count),
      readTurnRateRadS: scaled(this.turnRates, 1 / this.count),
    };
    this.durationS = this.count = 0;
    this.impulse = this.turn = this.forces = this.turnRates = ZERO;
    return step;
  }
}
