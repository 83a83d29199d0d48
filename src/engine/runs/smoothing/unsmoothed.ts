import {
  atMost,
  cheapest,
  integral,
  mean,
  periodOf,
  steps,
  sumOfProducts,
  valueAt,
} from '../../math/series';
import { tracePath } from './path';
import { LAG, UNSMOOTH } from './tuning';
import { speedOf, type RunWindow } from './window';

/** The window with the receiver's smoothing taken out of its speeds, if the positions show any. */
export function unsmoothed(window: RunWindow): RunWindow {
  const { direction, waypoints } = window;
  const fresh = waypoints.filter(({ speedMps }) => speedMps !== null);
  if (window.repeatsSpeeds || fresh.length < UNSMOOTH.fewestSpeeds) return window;
  const speed = {
    timesS: fresh.map(({ timeS }) => timeS),
    values: fresh.map(speedOf),
  };
  const travelM = integral(speed);
  const lastS = speed.timesS[fresh.length - 1];
  const marks = atMost(
    UNSMOOTH.searchedFixes,
    tracePath(waypoints, -UNSMOOTH.beforeS).marks,
  ).filter(({ timeS }) => timeS > speed.timesS[0] && timeS < lastS - LAG.longestS);
  // A low-pass filter leaves the summed speeds short by its time constant × the speed.
  const trials = steps(-LAG.longestS / 2, LAG.longestS, LAG.searchStepS).map((lagS) => {
    const timesS = marks.map(({ timeS }) => timeS + direction * lagS);
    return scatterLeft(
      timesS.map((atS, i) => marks[i].distanceM - valueAt(travelM, atS)),
      timesS.map((atS) => direction * valueAt(speed, atS)),
    );
  });
  const misfitOf = (smoothS: number): number => Math.min(...trials.map((left) => left(smoothS)));
  const foundS = cheapest(steps(0, LAG.longestS, UNSMOOTH.stepS), misfitOf);
  // Straight lines between fixes smooth too, by a third of the period squared.
  const smoothS = Math.sqrt(foundS ** 2 - periodOf(waypoints) ** 2 / 3);
  const isClear = misfitOf(foundS) < UNSMOOTH.misfitShare * misfitOf(0);
  if (!(isClear && smoothS >= UNSMOOTH.leastS)) return window;

  const spanS = Math.max(periodOf(waypoints), UNSMOOTH.shortestSpanS);
  const kept = Math.exp(-spanS / smoothS);
  const sharpened = (timeS: number, speedMps: number): number =>
    Math.max(0, (speedMps - kept * valueAt(speed, timeS - direction * spanS)) / (1 - kept));
  return {
    ...window,
    waypoints: waypoints.map((point) => ({
      ...point,
      speedMps: point.speedMps === null ? null : sharpened(point.timeS, point.speedMps),
      roughSpeedMps: sharpened(point.timeS, speedOf(point)),
    })),
  };
}

/** The standard deviation of `values` less any multiple of `cause`, without summing them again. */
function scatterLeft(values: number[], cause: number[]): (multiple: number) => number {
  const covariance = (a: number[], b: number[]): number =>
    sumOfProducts(a, b) / a.length - mean(a) * mean(b);
  const own = covariance(values, values);
  const shared = covariance(values, cause);
  const caused = covariance(cause, cause);
  return (multiple) => Math.sqrt(Math.max(0, own - 2 * multiple * shared + multiple ** 2 * caused));
}
