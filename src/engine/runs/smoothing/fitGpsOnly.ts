import { STILL_SPEED_MPS } from '../../fusion/tuning';
import { clamp } from '../../math/scalar';
import { steadyCarrier } from './carrier';
import { searchPositionLag } from './lagSearch';
import { STATE, type Guess } from './model';
import type { Onset } from './onset';
import { tracePath } from './path';
import { epochsOf, firstGuess, refine, type Pass, type Priors } from './refine';
import { FIT, LAG, ONSET, PRIOR, WINDOW } from './tuning';
import type { RunWindow } from './window';

/**
 * The run from GPS alone, on the clock of the reported speeds: a lag delays the start and the
 * marks alike. The start is moved until the fitted speed is zero there.
 */
export function fitGpsOnly(window: RunWindow): { pass: Pass; onset: Onset } | null {
  const { direction, waypoints } = window;
  const moving = waypoints.findIndex(
    ({ timeS, roughSpeedMps }) => timeS >= 0 && roughSpeedMps >= WINDOW.movingReportMps,
  );
  let first = moving;
  while (first > 0 && waypoints[first - 1].roughSpeedMps >= WINDOW.stillReportMps) first -= 1;
  if (first < 1) return null;
  const still = waypoints[first - 1];
  const second =
    waypoints.find(({ timeS }) => timeS > waypoints[moving].timeS + 0.9) ?? waypoints[moving];
  const { timeS: firstS, roughSpeedMps: firstMps } = waypoints[first];
  const seenMps2 = (second.roughSpeedMps - firstMps) / (second.timeS - firstS || 1);
  const leftMps2 = (firstMps - still.roughSpeedMps) / (firstS - still.timeS);
  // A leap from zero that the next second doesn't match may well follow a stale zero.
  const leaps =
    direction > 0 && leftMps2 > FIT.leapRatio * seenMps2 && firstMps > WINDOW.movingReportMps;
  let accelMps2 = Math.max(seenMps2, leaps ? leftMps2 / 2 : leftMps2, FIT.gentlestAccelMps2);

  // The start lies before the first speed, and not long before the last fix that showed none.
  const riseS = direction > 0 ? ONSET.typicalRiseS : ONSET.stopRiseS;
  const unseenMps = Math.max(still.roughSpeedMps, STILL_SPEED_MPS) + STILL_SPEED_MPS;
  const mayBeStale = leaps || (direction > 0 && window.repeatsSpeeds);
  const staleS = mayBeStale ? FIT.longestStaleS : 0;
  const earliestS = still.timeS - riseS - unseenMps / accelMps2 - staleS;
  const [middleS, spreadS] = [(earliestS + firstS) / 2, (firstS - earliestS) / 3];
  let startS = clamp(firstS - firstMps / accelMps2 - riseS, earliestS, firstS);

  const path = tracePath(waypoints, earliestS - (direction > 0 ? LAG.longestS : 0));
  const endS = waypoints[waypoints.length - 1].timeS + (direction > 0 ? LAG.longestS : 0);
  const hasSpeeds = waypoints.some(({ speedMps }) => (speedMps ?? 0) > WINDOW.movingReportMps);
  // Stale speeds are too few to pull the fit round from a wrong lag.
  const positionLagS = window.repeatsSpeeds || leaps ? searchPositionLag(window, path) : 0;
  const fitFrom = (guess?: Guess): Pass => {
    const carrier = steadyCarrier(startS, endS, accelMps2, riseS);
    const priors: Priors = {
      speedMps: [accelMps2 * (startS - middleS), (accelMps2 * spreadS) ** 2],
      accelMps2: [0, PRIOR.unknownAccelMps2 ** 2],
      positionLagS: hasSpeeds ? [-direction * LAG.typicalS, LAG.sigmaS ** 2] : [0, 0],
      pathOffsetM: [0, PRIOR.pathOffsetM ** 2],
    };
    const problem = { window, path, carrier, epochsS: epochsOf(carrier) };
    return refine(problem, guess ?? { ...firstGuess(window, carrier, 0), positionLagS }, priors);
  };
  let pass = fitFrom();
  for (let i = 1; i < FIT.gpsOnlyPasses; i++) {
    const errors = pass.smoothed.states[0];
    accelMps2 = Math.max(FIT.gentlestAccelMps2, accelMps2 + errors[STATE.accelMps2]);
    startS = clamp(startS - errors[STATE.speedMps] / accelMps2, earliestS, firstS);
    pass = fitFrom(pass.guess);
  }
  const sigmaMps = Math.sqrt(pass.smoothed.covariance(0, STATE.speedMps, STATE.speedMps));
  const sigmaS = Math.hypot(sigmaMps / accelMps2, riseS / 2, mayBeStale ? FIT.staleStartSigmaS : 0);
  return { pass, onset: { timeS: startS, sigmaS } };
}
