import { forceOf, turnRateOf } from '../../input/MotionAverager';
import type { CleanReading } from '../../input/ReadingGate';
import { mean, periodOf } from '../../math/series';
import { length, meanVector, minus, scaled, type Vector } from '../../math/vector';
import { WINDOW } from './tuning';

/** A motion reading in a run's own time. */
export interface Jolt {
  timeS: number;
  forceMps2: Vector;
  turnRateRadS: Vector;
}

export const joltsOf = (readings: CleanReading[], originS: number, direction: number): Jolt[] =>
  readings
    .filter((reading) => reading.kind === 'motion')
    .map((motion) => ({
      timeS: direction * (motion.timeS - originS),
      forceMps2: forceOf(motion),
      turnRateRadS: scaled(turnRateOf(motion), direction),
    }));

/** Takes jolts in time order. */
export const cleaned = (jolts: Jolt[]): Jolt[] => thinned(withoutKnocks(withoutFrozen(jolts)));

/** A sensor that is noisy elsewhere and says the very same thrice has frozen, which is a gap. */
function withoutFrozen(jolts: Jolt[]): Jolt[] {
  const repeats = (i: number): boolean =>
    i > 0 && jolts[i]?.forceMps2.every((value, axis) => value === jolts[i - 1].forceMps2[axis]);
  const live = jolts.filter((_, i) => !(repeats(i) && (repeats(i - 1) || repeats(i + 1))));
  return live.length > (1 - WINDOW.mostFrozenShare) * jolts.length ? live : jolts;
}

/** One reading far from two neighbours that agree is a knock, and no change of speed. */
const withoutKnocks = (jolts: Jolt[]): Jolt[] =>
  jolts.map((jolt, i) => {
    if (i === 0 || i === jolts.length - 1) return jolt;
    const [before, after] = [jolts[i - 1].forceMps2, jolts[i + 1].forceMps2];
    const forceMps2 = meanVector([before, after]);
    const limitMps2 = WINDOW.knockMps2 + 2 * length(minus(after, before));
    return length(minus(jolt.forceMps2, forceMps2)) > limitMps2 ? { ...jolt, forceMps2 } : jolt;
  });

function thinned(jolts: Jolt[]): Jolt[] {
  if (!(periodOf(jolts) < 0.8 * WINDOW.shortestMotionPeriodS)) return jolts;
  const binOf = (jolt: Jolt): number =>
    Math.floor(jolt.timeS / WINDOW.shortestMotionPeriodS + 0.01);
  const bins: Jolt[][] = [];
  jolts.forEach((jolt, i) => {
    if (i === 0 || binOf(jolt) !== binOf(jolts[i - 1])) bins.push([]);
    bins[bins.length - 1].push(jolt);
  });
  return bins.map((bin) => ({
    timeS: mean(bin.map((jolt) => jolt.timeS)),
    forceMps2: meanVector(bin.map((jolt) => jolt.forceMps2)),
    turnRateRadS: meanVector(bin.map((jolt) => jolt.turnRateRadS)),
  }));
}
