import { summarise } from '../drives/SampleSummary';
import type { ReadingLog } from '../input/ReadingLog';
import { timeOfReaching, valueAt } from '../math/series';
import type { DriveResult, InvalidReason } from '../results';
import { hasClockStep } from './clockStep';
import { slopeOf } from './slope';
import type { RunFit } from './smoothing/RunFit';
import { fixesOf } from './smoothing/window';
import { BAND_SIGMAS, VALIDITY } from './tuning';
import { gpsFaultBetween } from './validity';

export type RunFindings = Omit<DriveResult, 'mode' | 'course' | 'laps'>;

/** What drag and brake results share. The run is judged to `lastMarkS` and kept to `endS`. */
export function runFindings(
  fit: RunFit,
  log: ReadingLog,
  lastMarkS: number,
  endS: number,
): Omit<RunFindings, 'measurements'> {
  const fixes = fixesOf(log.clean());
  const [stillS, markS] = [fit.clockS(fit.onset.timeS), fit.clockS(lastMarkS)];
  const [fromS, toS] = [Math.min(stillS, markS), Math.max(stillS, markS)];
  const direction = stillS < markS ? 1 : -1;
  const hasSpeeds = fixes.some(
    ({ timeS, speedMps }) => timeS > fromS && (speedMps ?? 0) > VALIDITY.creepMps,
  );
  const faults: [boolean, InvalidReason][] = [
    [fit.sensorsDisagree, 'sensors_disagree'],
    [!hasSpeeds && !fit.usesMotion, 'no_gps_speed'],
    [direction > 0 && isStartUnclear(fit), 'unclear_start'],
    [
      fit.standstillMissS > VALIDITY.standstillAgreesS,
      direction > 0 ? 'unclear_start' : 'sensors_disagree',
    ],
  ];
  const steadyFromS = fromS - VALIDITY.clockMarginS;
  const hasJumped =
    log.clockJumpedBetween(steadyFromS, Infinity) || hasClockStep(log.raw(), steadyFromS);
  const invalidReason = hasJumped
    ? 'clock_jump'
    : (gpsFaultBetween(fixes, fromS, toS) ?? faults.find(([applies]) => applies)?.[1] ?? null);
  const smoothedSamples = fit.samplesUntil(endS, fixes);

  return {
    ...summarise(smoothedSamples),
    ...slopeOf(fit, valueAt(fit.distanceM, lastMarkS), direction),
    startS: direction > 0 ? stillS : fit.clockS(endS),
    invalidReason,
    motionUse: fit.motionUseUntil(lastMarkS),
    smoothedSamples,
  };
}

/** After a long creep, the run may as well have begun at a stop that went unnoticed. */
function isStartUnclear({ onset, speedMps }: RunFit): boolean {
  const timeToS = (levelMps: number): number =>
    (timeOfReaching(speedMps, levelMps) ?? Infinity) - onset.timeS;
  return (
    BAND_SIGMAS * onset.sigmaS > VALIDITY.widestStartBandS ||
    timeToS(VALIDITY.creepMps) > VALIDITY.longestCreepS ||
    timeToS(VALIDITY.crawlMps) > VALIDITY.longestCrawlS
  );
}
