import { cheapest, steps, valueAt, type Series } from '../../math/series';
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
  const misfitOf = (lagS: number): number =>
    compared.reduce(
      (sum, { timeS, speedMps, roughSpeedMps }) =>
        sum +
        (speedMps === null && roughSpeedMps > 1 && window.repeatShare > 0 ? 0.2 : 1) *
          Math.abs(valueAt(speed, timeS - lagS) - roughSpeedMps),
      0,
    ) / compared.length;
  const lags = steps(LAG.shortestS, LAG.longestS, 0.05).map((lagS) => window.direction * lagS);
  const lagS = cheapest(lags, misfitOf);
  return { lagS, misfitMps: misfitOf(lagS) };
}
