import { cheapest } from '../../math/series';
import { GRAVITY_MPS2 } from '../../units';
import { sensedCarrier } from './carrier';
import { searchLag } from './lagSearch';
import { STATE } from './model';
import { findOnset, type Onset } from './onset';
import { tracePath } from './path';
import { epochsOf, firstGuess, refine, type Pass, type Priors } from './refine';
import { findRest } from './rest';
import { FIT, LAG, NOISE, PRIOR } from './tuning';
import type { RunWindow } from './window';

/** Null when the motion readings hold no standstill, or too little of what followed it. */
export function fitWithMotion(window: RunWindow): { pass: Pass; onset: Onset } | null {
  const rest = findRest(window);
  if (!rest) return null;
  const { direction, jolts, waypoints } = window;
  const onset = findOnset(jolts, rest);
  // After a stop the body rocks, which is real motion and not the start of a ramp.
  const startS = direction > 0 ? onset.timeS : rest.toS;
  const endS = waypoints[waypoints.length - 1].timeS + (direction > 0 ? 0 : LAG.longestS);
  const carrier = sensedCarrier(jolts, rest, startS, endS);
  const { sensed } = carrier;
  if (!sensed || sensed.untilS < rest.underWayS + 0.5) return null;

  const problem = {
    window,
    carrier,
    path: tracePath(waypoints, startS),
    epochsS: epochsOf(carrier),
  };
  const priors: Priors = {
    speedMps: [0, 0.01 ** 2],
    accelMps2: [0, GRAVITY_MPS2 ** 2 * sensed.restTiltVariance],
    accelDriftMps3: [
      0,
      GRAVITY_MPS2 ** 2 * (sensed.restGyroBiasVariance + PRIOR.gyroBiasRadS ** 2),
    ],
    accelScale: [0, PRIOR.accelScale ** 2],
    speedLagS: [direction * LAG.typicalS, LAG.sigmaS ** 2],
    positionLagS: [0, LAG.sigmaS ** 2],
    pathOffsetM: [0, 10 ** 2],
    pitchShare: [PRIOR.pitchShare, PRIOR.pitchShareSigma ** 2],
  };
  const { lagS } = searchLag(window, carrier.speedMps);
  let pass = refine(problem, firstGuess(window, carrier, lagS), priors);
  pass = refine(problem, pass.guess, priors);
  const { guess } = pass;
  const filters = LAG.smoothingS.filter(
    (smoothingS) => smoothingS <= Math.max(0, direction * guess.speedLagS),
  );
  pass = cheapest(
    filters.map((smoothingS) => refine(problem, { ...guess, smoothingS }, priors)),
    (trial) => trial.smoothed.misfit + (trial.guess.smoothingS > 0 ? 2 : 0),
  );
  for (let i = 3; i < FIT.openPasses; i++) pass = refine(problem, pass.guess, priors);
  priors.positionLagS = weighPositionLag(pass);
  for (let i = 0; i < FIT.closingPasses; i++) pass = refine(problem, pass.guess, priors);
  return { pass, onset };
}

/** Whether the motion readings could be reconciled with GPS at all. */
export function isCoherent({ guess: { variances }, smoothed }: Pass): boolean {
  return (
    variances.accelerometer < FIT.worstNoiseScale &&
    variances.gyroscope < FIT.worstNoiseScale &&
    variances.bodyPitch < FIT.worstNoiseScale ** 2 * NOISE.bodyPitch.sigma ** 2 &&
    variances.speed < FIT.worstSpeedScatterMps ** 2 &&
    Math.abs(smoothed.states[0][STATE.accelScale]) < 5 * PRIOR.accelScale
  );
}

/** The single prior that has the same effect as the three kinds of position lag together. */
function weighPositionLag({ guess, smoothed }: Pass): [mean: number, variance: number] {
  const fitted = smoothed.covariance(0, STATE.positionLagS, STATE.positionLagS);
  const evidence = 1 / Math.max(1 / fitted - 1 / LAG.sigmaS ** 2, 1e-3);
  const seenS = (guess.positionLagS * evidence) / fitted;
  let [total, sumS, sumS2] = [1e-300, 0, 0];
  for (const { share, sigmaS } of LAG.position) {
    const spread = evidence + sigmaS ** 2;
    const weight = (share * Math.exp(-(seenS ** 2) / (2 * spread))) / Math.sqrt(spread);
    const meanS = (seenS * sigmaS ** 2) / spread;
    total += weight;
    sumS += weight * meanS;
    sumS2 += weight * (meanS ** 2 + (evidence * sigmaS ** 2) / spread);
  }
  const meanS = sumS / total;
  const variance = sumS2 / total - meanS ** 2;
  if (!(variance > 0 && variance < 0.9 * fitted)) return [0, LAG.sigmaS ** 2];
  const priorVariance = 1 / (1 / variance - 1 / evidence);
  return [priorVariance * (meanS / variance - seenS / evidence), priorVariance];
}
