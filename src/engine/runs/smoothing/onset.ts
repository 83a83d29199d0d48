import { mean, steps } from '../../math/series';
import { dot, minus } from '../../math/vector';
import type { Jolt } from './jolts';
import type { Rest } from './rest';
import { ONSET } from './tuning';

export interface Onset {
  timeS: number;
  sigmaS: number;
}

/** The ways that a drive line takes up the load, each from 0 to 1 over `x` rise times. */
const RISES = [
  { share: 0.6, at: (x: number): number => 1 - Math.exp(-x) },
  { share: 0.2, at: (x: number): number => Math.min(x / 2, 1) },
  { share: 0.2, at: (x: number): number => (x < 2 ? (x * x * (3 - x)) / 4 : 1) },
];

/**
 * First movement, between readings: every start time, rise time and shape is weighed by how well
 * it explains the first readings of the launch.
 */
export function findOnset(jolts: readonly Jolt[], rest: Rest): Onset {
  const pushOf = (jolt: Jolt): number => dot(minus(jolt.forceMps2, rest.forceMps2), rest.heading);
  const resting = jolts.filter(({ timeS }) => timeS >= rest.fromS && timeS <= rest.toS);
  const noiseMps2 = Math.max(0.02, Math.sqrt(mean(resting.map((jolt) => pushOf(jolt) ** 2))));

  // The push that got the vehicle under way begins after the last reading that shows none.
  let first = jolts.findIndex(({ timeS }) => timeS >= rest.underWayS);
  while (
    first > 1 &&
    jolts[first - 1].timeS > rest.toS &&
    pushOf(jolts[first - 1]) > 2 * noiseMps2
  ) {
    first -= 1;
  }
  const edgeS = jolts[first].timeS;
  const periodS = edgeS - jolts[first - 1].timeS;
  const [fromS, toS] = [edgeS - periodS - ONSET.beforeS, edgeS + ONSET.afterS];
  const near = jolts.filter(({ timeS }) => timeS >= fromS && timeS <= toS);
  const pushes = near.map(pushOf);
  const weights = pushes.map((push) => 1 / (noiseMps2 ** 2 + (ONSET.misfitShare * push) ** 2));
  const totalSquares = pushes.reduce((sum, push, i) => sum + weights[i] * push * push, 0);

  // A gentle launch hides in the noise for longer, so its start is sought further back.
  const slopeMps3 = Math.max(...pushes) / ONSET.afterS;
  const reachS = Math.min(ONSET.beforeS, 0.05 + (6 * noiseMps2) / slopeMps3);
  const stepS = Math.max(ONSET.stepS, (periodS + 2 * reachS) / 45);
  const fits: { startS: number; share: number; misfit: number }[] = [];
  for (const startS of steps(edgeS - periodS - reachS, edgeS + reachS, stepS)) {
    const firstAfter = near.findIndex(({ timeS }) => timeS > startS);
    for (const { share, at } of RISES) {
      for (const riseS of ONSET.riseS) {
        let [agreement, size] = [0, 1e-9];
        for (let i = firstAfter; i >= 0 && i < near.length; i++) {
          const shape = at((near[i].timeS - startS) / riseS);
          agreement += weights[i] * shape * pushes[i];
          size += weights[i] * shape * shape;
        }
        fits.push({ startS, share, misfit: totalSquares - agreement ** 2 / size });
      }
    }
  }

  const bestMisfit = fits.reduce((least, fit) => Math.min(least, fit.misfit), Infinity);
  // When even the best shape fits badly, the readings say less than their noise suggests.
  const temper = Math.max(1, bestMisfit / near.length);
  let [total, sumS, sumS2] = [0, 0, 0];
  for (const { startS, share, misfit } of fits) {
    const weight = share * Math.exp((bestMisfit - misfit) / (2 * temper));
    total += weight;
    sumS += weight * (startS - edgeS);
    sumS2 += weight * (startS - edgeS) ** 2;
  }
  const variance = Math.max(0, sumS2 / total - (sumS / total) ** 2);
  return { timeS: edgeS + sumS / total, sigmaS: Math.sqrt(variance + ONSET.floorS ** 2) };
}
