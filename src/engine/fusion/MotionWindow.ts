import type { MotionStep } from '../input/MotionAverager';
import { across, dot, length, meanVector, minus, plus, plusScaled, unit } from '../math/vector';
import type { Vector } from '../math/vector';
import { MOTION } from './tuning';

export interface SteadyMotion {
  forceMps2: Vector;
  turnRateRadS: Vector;
}

/** The last seconds of motion, and how noisy this phone is in this vehicle just now. */
export class MotionWindow {
  readonly steps: MotionStep[] = [];
  /** Of one step's reading, on one axis. */
  levelVariance = 0.01;
  verticalVariance = 0.01;
  turnRateVariance = 1e-5;

  get latest(): MotionStep | undefined {
    return this.steps[this.steps.length - 1];
  }

  add(step: MotionStep): void {
    const { steps } = this;
    if (step.durationS > MOTION.longestGapS) steps.length = 0;
    steps.push(step);
    if (steps[0].timeS < step.timeS - MOTION.keptS) steps.shift();
    if (steps.length < 3) return;
    // Second differences see the noise and hardly any of the driving.
    const [a, b] = [steps[steps.length - 3], steps[steps.length - 2]];
    const force = plusScaled(plus(a.readForceMps2, step.readForceMps2), b.readForceMps2, -2);
    const turn = plusScaled(
      plus(a.readTurnRateRadS, step.readTurnRateRadS),
      b.readTurnRateRadS,
      -2,
    );
    const up = unit(b.forceMps2);
    const level = across(force, up);
    const gain = Math.max(MOTION.noiseGain, 1 / (steps.length - 1));
    const learned = (old: number, seen: number, floor: number): number =>
      Math.max(floor ** 2, old + gain * (Math.min(seen, 7 * old) - old));
    this.levelVariance = learned(this.levelVariance, dot(level, level) / 12, MOTION.quietestMps2);
    this.verticalVariance = learned(
      this.verticalVariance,
      dot(force, up) ** 2 / 6,
      MOTION.quietestMps2,
    );
    this.turnRateVariance = learned(
      this.turnRateVariance,
      dot(turn, turn) / 18,
      MOTION.quietestRadS,
    );
  }

  /** The means over the last `spanS`, or null if the phone moved in that time. Idling is no move. */
  steadyOver(spanS: number): SteadyMotion | null {
    const { steps, latest } = this;
    if (!latest || steps[0].timeS > latest.timeS - spanS + latest.durationS) return null;
    const recent = steps.filter(({ timeS }) => timeS > latest.timeS - spanS);
    const size = Math.max(1, Math.round((recent.length * MOTION.blockS) / spanS));
    const steadyMean = (vectors: Vector[], limit: number, variance: number): Vector | null => {
      const whole = meanVector(vectors);
      const allowed = limit + 3.5 * Math.sqrt(variance / size);
      for (let end = vectors.length; end >= size; end -= size) {
        if (length(minus(meanVector(vectors.slice(end - size, end)), whole)) > allowed) return null;
      }
      return whole;
    };
    const forceVariance = Math.max(this.levelVariance, this.verticalVariance);
    const forces = recent.map((step) => step.readForceMps2);
    const turnRates = recent.map((step) => step.readTurnRateRadS);
    const forceMps2 = steadyMean(forces, MOTION.steadyMps2, forceVariance);
    const turnRateRadS =
      forceMps2 && steadyMean(turnRates, MOTION.steadyRadS, this.turnRateVariance);
    return forceMps2 && turnRateRadS && { forceMps2, turnRateRadS };
  }
}
