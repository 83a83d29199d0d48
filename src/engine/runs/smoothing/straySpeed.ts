import { clamp } from '../../math/scalar';
import {
  cheapest,
  integral,
  periodOf,
  steps,
  sumOfProducts,
  valueAt,
  type Series,
} from '../../math/series';
import { tracePath } from './path';
import { LAG, STRAY } from './tuning';
import { speedOf, type RunWindow, type Waypoint } from './window';

/** A negative log likelihood, given that one speed is this much too high. */
type Cost = (excessMps: number) => number;

/**
 * The window with the one speed mended that its neighbours and the positions speak against. With
 * slow fixes and no motion readings, the fit would take that speed for the vehicle's own.
 */
export function withStraySpeedMended(window: RunWindow): RunWindow {
  const periodS = periodOf(window.waypoints);
  const near = window.waypoints.filter(({ timeS }) => timeS > -STRAY.beforeS - LAG.longestS);
  if (window.repeatsSpeeds || periodS < STRAY.shortestPeriodS || near.length < STRAY.fewestFixes)
    return window;
  const speed = { timesS: near.map(({ timeS }) => timeS), values: near.map(speedOf) };
  const receivers = likelyReceivers(window, speed, periodS);
  if (receivers.length === 0) return window;

  const suspects = near.slice(1, -1).map((_, i) => {
    const index = i + 1;
    const misfits = receivers.map((receiver) => receiver(speed.timesS[index]));
    const costOf: Cost = (excessMps) =>
      Math.min(...misfits.map((misfit) => misfit(excessMps))) + roughness(speed, index, excessMps);
    const mostMps = Math.min(STRAY.mostMps, speed.values[index] + STRAY.stepMps / 2);
    const excessMps = cheapest(steps(-STRAY.mostMps, mostMps, STRAY.stepMps), costOf);
    return { index, excessMps, evidence: costOf(0) - costOf(excessMps) };
  });
  const { index, excessMps, evidence } = cheapest(suspects, (suspect) => -suspect.evidence);
  if (!(evidence > STRAY.leastEvidence)) return window;

  const mendedMps = Math.max(0, speed.values[index] - excessMps);
  const mended = (point: Waypoint): Waypoint => {
    if (point === near[index]) return { ...point, speedMps: mendedMps, roughSpeedMps: mendedMps };
    // The stray speed also pulled its neighbours' medians.
    const isBeside = point === near[index - 1] || point === near[index + 1];
    return isBeside ? { ...point, roughSpeedMps: speedOf(point) } : point;
  };
  return { ...window, waypoints: window.waypoints.map(mended) };
}

/** For each delay that the receiver may have, the positions' verdict on the speed of any time. */
function likelyReceivers(
  { waypoints, direction }: RunWindow,
  speed: Series,
  periodS: number,
): ((suspectS: number) => Cost)[] {
  const { marks } = tracePath(waypoints, -STRAY.beforeS);
  const lastS = speed.timesS[speed.timesS.length - 1];
  const fineS = steps(speed.timesS[0], lastS, STRAY.travelStepS);
  const travelM = integral({ timesS: fineS, values: fineS.map((atS) => valueAt(speed, atS)) });

  return steps(-LAG.longestS / 2, LAG.longestS, STRAY.lagStepS).flatMap((lagS) => {
    const seen = marks
      .map((mark) => ({ ...mark, timeS: mark.timeS + direction * lagS }))
      .filter(({ timeS }) => timeS <= lastS);
    const misses = surprises(seen.map((mark) => valueAt(travelM, mark.timeS) - mark.distanceM));
    // Smoothing leaves the summed speeds short by its time constant × the speed.
    const paces = surprises(seen.map(({ timeS }) => valueAt(speed, timeS)));
    const paced = sumOfProducts(paces, paces);
    const missedPace = sumOfProducts(misses, paces);
    const smoothS = -missedPace / paced;
    const isLikely = direction * smoothS > LAG.shortestS && direction * smoothS < LAG.longestS;
    if (!isLikely) return [];
    const own = sumOfProducts(misses, misses) + smoothS * missedPace;

    return (suspectS: number): Cost => {
      // What 1 m/s too much at that time adds to the summed speeds.
      const added = surprises(
        seen.map(({ timeS }) => {
          const past = clamp((timeS - suspectS) / periodS, -1, 1);
          const share = 1 - Math.abs(past);
          return (periodS * (1 + past + past * share)) / 2 + smoothS * share;
        }),
      );
      const addedPace = sumOfProducts(added, paces);
      const shared = sumOfProducts(misses, added) + smoothS * addedPace;
      const caused = sumOfProducts(added, added) - addedPace ** 2 / paced;
      // The logarithm leaves the noise level open, so a noisy receiver's positions say less.
      return (excessMps) =>
        0.5 *
        (marks.length + STRAY.noiseWorth) *
        Math.log(STRAY.noiseWorth + own - 2 * excessMps * shared + excessMps ** 2 * caused);
    };
  });
}

/** What is new in each distance, in standard deviations, for errors that scatter and also add up. */
function surprises(distancesM: number[]): number[] {
  let [levelM, variance] = [distancesM[0], STRAY.scatterM ** 2];
  return distancesM.slice(1).map((distanceM) => {
    variance += STRAY.walkM ** 2;
    const total = variance + STRAY.scatterM ** 2;
    const surpriseM = distanceM - levelM;
    levelM += (variance / total) * surpriseM;
    variance *= 1 - variance / total;
    return surpriseM / Math.sqrt(total);
  });
}

/** The changes of acceleration around one speed. A corner costs the same when shaved; a spike less. */
function roughness({ timesS, values }: Series, index: number, excessMps: number): number {
  const speedAt = (i: number): number => values[i] - (i === index ? excessMps : 0);
  const accelAt = (i: number): number =>
    (speedAt(i + 1) - speedAt(i)) / (timesS[i + 1] - timesS[i]);
  const changeAt = (i: number): number => Math.abs(accelAt(i) - accelAt(i - 1)) || 0;
  return (changeAt(index - 1) + changeAt(index) + changeAt(index + 1)) / STRAY.usualChangeMps2;
}
