import { GRAVITY_MPS2 } from '../../units';
import { sensedCarrier } from './carrier';
import { searchLag } from './lagSearch';
import { STATE } from './model';
import { narrowedPrior } from './narrowedPrior';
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
  if (
    !sensed ||
    waypoints[waypoints.length - 1].timeS < startS ||
    sensed.untilS < rest.underWayS + 0.5
  )
    return null;

  const problem = {
    window,
    carrier,
    path: tracePath(
      waypoints.filter(({ timeS }) => timeS > rest.fromS - 1),
      startS,
    ),
    epochsS: epochsOf(carrier),
  };
  const priors: Priors = {
    speedMps: [0, PRIOR.restSpeedMps ** 2],
    accelMps2: [0, GRAVITY_MPS2 ** 2 * sensed.restTiltVariance],
    accelDriftMps3: [
      0,
      GRAVITY_MPS2 ** 2 * (sensed.restGyroBiasVariance + PRIOR.gyroBiasRadS ** 2),
    ],
    accelScale: [0, PRIOR.accelScale ** 2],
    speedLagS: [direction * LAG.typicalS, LAG.sigmaS ** 2],
    positionLagS: [0, LAG.sigmaS ** 2],
    smoothingShare: [0, 1],
    pathOffsetM: [0, PRIOR.pathOffsetM ** 2],
    pitchShare: [PRIOR.pitchShare, PRIOR.pitchShareSigma ** 2],
  };
  const { lagS } = searchLag(window, carrier.speedMps);
  const sketch = { ...problem, epochsS: epochsOf(carrier, FIT.openCoarseness) };
  let pass = refine(sketch, firstGuess(window, carrier, lagS), priors);
  for (let i = 1; i < FIT.openPasses; i++) pass = refine(sketch, pass.guess, priors);
  priors.smoothingShare = narrowedPrior(pass, priors, 'smoothingShare', LAG.smoothing);
  pass = refine(sketch, pass.guess, priors);
  priors.positionLagS = narrowedPrior(pass, priors, 'positionLagS', LAG.position);
  for (let i = 0; i < FIT.closingPasses; i++) pass = refine(problem, pass.guess, priors);
  return { pass, onset };
}

/** Whether the motion readings could be reconciled with GPS at all. */
export function isCoherent({ guess: { variances }, smoothed }: Pass): boolean {
  return (
    variances.accelerometer < FIT.worstNoiseScale &&
    variances.gyroscope < FIT.worstNoiseScale &&
    variances.bodyPitch < FIT.worstNoiseScale ** 2 * NOISE.bodyPitch.sigma ** 2 &&
    variances.position < FIT.worstPositionScatterM ** 2 &&
    variances.speed < FIT.worstSpeedScatterMps ** 2 &&
    Math.abs(smoothed.states[0][STATE.accelScale]) < 5 * PRIOR.accelScale
  );
}
