import type { ReadingLog } from '../input/ReadingLog';
import { slopeAt, timeOfReaching, valueAt } from '../math/series';
import { measurement } from './measurement';
import { runFindings, type RunFindings } from './runFindings';
import { fitRun } from './smoothing/RunFit';
import { FIT } from './smoothing/tuning';
import { cutWindow, type StandstillHint } from './smoothing/window';
import { BAND_SIGMAS, BRAKE, VALIDITY } from './tuning';

/** The smoothed result of the last stop in the log. Null when it began under the entry speed. */
export function measureBrake(
  log: ReadingLog,
  entrySpeedMps: number,
  standstill: StandstillHint,
): RunFindings | null {
  const window = cutWindow(log.clean(), {
    direction: -1,
    reachesMps: BRAKE.reportedEntryShare * entrySpeedMps,
    standstill,
    longestS: BRAKE.runUpS,
  });
  const fit = window && fitRun(window);
  if (!fit) return null;
  // The fit runs backward from the stop, so the entry is the first time at that speed.
  const entryS = timeOfReaching(fit.speedMps, entrySpeedMps);
  if (entryS === null) return null;
  const stopS = fit.onset.timeS;
  const decelMps2 = Math.max(FIT.gentlestAccelMps2, slopeAt(fit.speedMps, entryS, 0.15));
  const endS = Math.min(entryS + BRAKE.shownBeforeEntryS, fit.speedMps.timesS.at(-1) ?? entryS);
  const findings = runFindings(fit, log, entryS, endS);
  const entrySigmaMps = fit.errorAt(entryS, 1, 0);
  const entrySigmaS = entrySigmaMps / decelMps2;
  const earliestS = timeOfReaching(fit.speedMps, entrySpeedMps - BAND_SIGMAS * entrySigmaMps);
  if (entryS - (earliestS ?? entryS) > VALIDITY.widestEntryS)
    findings.invalidReason ??= 'unclear_stop';
  const brake = measurement('brake', findings.invalidReason === null, {
    entrySpeedMps,
    distanceM: valueAt(fit.distanceM, entryS) - valueAt(fit.distanceM, stopS),
    // Too high a speed moves the entry closer to the stop, against the distance that it adds.
    distanceBandM: BAND_SIGMAS * fit.errorAt(entryS, -entrySpeedMps / decelMps2, 1),
    timeMs: Math.round(1000 * (entryS - stopS)),
    timeBandMs: Math.ceil(1000 * BAND_SIGMAS * Math.hypot(entrySigmaS, fit.onset.sigmaS)),
  });
  return { ...findings, measurements: [brake] };
}
