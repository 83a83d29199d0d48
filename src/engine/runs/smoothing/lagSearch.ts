import {
  atMost,
  cheapest,
  integral,
  mean,
  median,
  steps,
  valueAt,
  type Series,
} from '../../math/series';
import type { Path } from './path';
import { LAG, REST } from './tuning';
import type { RunWindow, Waypoint } from './window';

/**
 * The lag at which GPS best matches a speed trace around the standstill's edge, and the misfit in
 * m/s. Lags are in window time, so a stop's are negative.
 */
export function searchLag(window: RunWindow, speed: Series): { lagS: number; misfitMps: number } {
  const compared = nearEdge(window.waypoints);
  // A missing, wild or repeated speed still hints at where the run is, so it keeps a small say.
  const says = compared.map(({ speedMps }) => (speedMps === null ? 0.1 : 1));
  const misfitOf = (lagS: number): number =>
    mean(
      compared.map(
        ({ timeS, roughSpeedMps }, i) =>
          says[i] * Math.abs(valueAt(speed, timeS - lagS) - roughSpeedMps),
      ),
    ) / mean(says);
  const lagS = cheapest(lagsToTry(window.direction), misfitOf);
  return { lagS, misfitMps: misfitOf(lagS) };
}

/** How far the positions trail the reported speeds around the standstill's edge. Mostly they lead. */
export function searchPositionLag({ waypoints, direction }: RunWindow, path: Path): number {
  const fresh = waypoints.filter(({ speedMps }) => speedMps !== null);
  const travelM = integral({
    timesS: fresh.map(({ timeS }) => timeS),
    values: fresh.map(({ roughSpeedMps }) => roughSpeedMps),
  });
  const marks = nearEdge(path.marks);
  const misfitOf = (lagS: number): number => {
    const missesM = marks.map(({ timeS, distanceM }) => distanceM - valueAt(travelM, timeS - lagS));
    const offsetM = median(missesM);
    return mean(missesM.map((missM) => Math.abs(missM - offsetM)));
  };
  return cheapest(lagsToTry(-direction), misfitOf);
}

const lagsToTry = (direction: number): number[] =>
  steps(LAG.shortestS, LAG.longestS, LAG.searchStepS).map((lagS) => direction * lagS);

/** A fast receiver's are thinned, as a search needs only a few. */
function nearEdge<Item extends Waypoint>(waypoints: Item[]): Item[] {
  const near = waypoints.filter(({ timeS }) => Math.abs(timeS) <= REST.compareS);
  return atMost(LAG.searchedFixes, near);
}
