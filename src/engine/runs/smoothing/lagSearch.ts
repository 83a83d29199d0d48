import { cheapest, mean, steps, valueAt, type Series } from '../../math/series';
import { LAG, REST } from './tuning';
import type { RunWindow } from './window';

/**
 * The lag at which GPS best matches a speed trace around the standstill's edge, and the misfit in
 * m/s. Lags are in window time, so a stop's are negative.
 */
export function searchLag(window: RunWindow, speed: Series): { lagS: number; misfitMps: number } {
  const near = window.waypoints.filter(({ timeS }) => Math.abs(timeS) <= REST.compareS);
  const stride = Math.ceil(near.length / 15);
  const compared = near.filter((_, i) => i % stride === 0);
  // A missing, wild or repeated speed still hints at where the run is, so it keeps a small say.
  const says = compared.map(({ speedMps }) => (speedMps === null ? 0.1 : 1));
  const misfitOf = (lagS: number): number =>
    mean(
      compared.map(
        ({ timeS, roughSpeedMps }, i) =>
          says[i] * Math.abs(valueAt(speed, timeS - lagS) - roughSpeedMps),
      ),
    ) / mean(says);
  const lags = steps(LAG.shortestS, LAG.longestS, 0.05).map((lagS) => window.direction * lagS);
  const lagS = cheapest(lags, misfitOf);
  return { lagS, misfitMps: misfitOf(lagS) };
}
