import { cheapest, integral, mean, periodOf, steps, valueAt } from '../../math/series';
import { tracePath } from './path';
import { LAG, UNSMOOTH } from './tuning';
import type { RunWindow } from './window';

/** The window with the receiver's smoothing taken out of its speeds, if the positions show any. */
export function unsmoothed(window: RunWindow): RunWindow {
  const { direction, waypoints } = window;
  const fresh = waypoints.filter(({ speedMps }) => speedMps !== null);
  if (window.repeatsSpeeds || fresh.length < UNSMOOTH.fewestSpeeds) return window;
  const speed = {
    timesS: fresh.map(({ timeS }) => timeS),
    values: fresh.map(({ speedMps }) => speedMps ?? 0),
  };
  const travelM = integral(speed);
  const lastS = speed.timesS[fresh.length - 1];
  const all = tracePath(waypoints, -UNSMOOTH.beforeS).marks;
  const stride = Math.ceil(all.length / UNSMOOTH.searchedFixes);
  const marks = all.filter(
    ({ timeS }, i) => i % stride === 0 && timeS > speed.timesS[0] && timeS < lastS - LAG.longestS,
  );
  // A low-pass filter leaves the summed speeds short by its time constant × the speed.
  const misfitOf = (smoothS: number): number =>
    Math.min(
      ...steps(-LAG.longestS / 2, LAG.longestS, LAG.searchStepS).map((lagS) => {
        const missesM = marks.map(({ timeS, distanceM }) => {
          const atS = timeS + direction * lagS;
          return distanceM - valueAt(travelM, atS) - direction * smoothS * valueAt(speed, atS);
        });
        const offsetM = mean(missesM);
        return Math.sqrt(mean(missesM.map((missM) => (missM - offsetM) ** 2)));
      }),
    );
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
      roughSpeedMps: sharpened(point.timeS, point.speedMps ?? point.roughSpeedMps),
    })),
  };
}
