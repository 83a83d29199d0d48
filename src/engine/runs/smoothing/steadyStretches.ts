import { median, periodOf } from '../../math/series';
import { length, minus, plus, scaled, ZERO, type Vector } from '../../math/vector';
import type { Jolt } from './jolts';
import { REST } from './tuning';

/** The spans of time in which the mean force holds still. */
export function steadyStretches(jolts: Jolt[]): number[][] {
  if (jolts.length < 4) return [];
  const sums = [ZERO];
  jolts.forEach((jolt, i) => sums.push(plus(sums[i], jolt.forceMps2)));
  const meanOf = (from: number, to: number): Vector =>
    scaled(minus(sums[to], sums[from]), 1 / (to - from));
  const changes = jolts
    .slice(1)
    .map((jolt, i) => length(minus(jolt.forceMps2, jolts[i].forceMps2)));
  const periodS = periodOf(jolts);
  const block = Math.max(1, Math.round(REST.blockS / periodS));

  const stretches: number[][] = [];
  let first = 0;
  for (let i = block; i + block <= jolts.length; i++) {
    const from = Math.max(first, i - 8 * block);
    if (i - first < block) continue;
    const isEnd = i + block >= jolts.length;
    // The median change between readings is 2.2 times one axis' noise.
    const noiseMps2 = median(changes.slice(Math.max(0, i - 4 * block), i - 1)) / 2.2 || 0;
    const limitMps2 = REST.steadyMps2 + 3.5 * noiseMps2 * Math.sqrt(1 / block + 1 / (i - from));
    const isGap = jolts[i].timeS - jolts[i - 1].timeS > 2 * REST.blockS;
    if (!isEnd && !isGap && length(minus(meanOf(i, i + block), meanOf(from, i))) < limitMps2)
      continue;
    // The change lies somewhere in the block ahead.
    let last = i - 1;
    const reference = meanOf(from, i);
    const singleLimitMps2 = REST.steadyMps2 + 3 * noiseMps2;
    while (
      !isGap &&
      last + 1 < Math.min(i + block, jolts.length) &&
      length(minus(jolts[last + 1].forceMps2, reference)) < singleLimitMps2
    ) {
      last += 1;
    }
    if (jolts[last].timeS - jolts[first].timeS >= REST.shortestS) {
      stretches.push([jolts[first].timeS, jolts[last].timeS]);
    }
    first = last + 2;
  }
  return stretches;
}
