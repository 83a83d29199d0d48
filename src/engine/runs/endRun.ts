import type { DriveReport } from '../drives/DriveReport';
import type { InvalidReason, Measurement } from '../results';
import type { RunFindings } from './runFindings';

/** What the cockpit showed of a run. */
interface LiveResult {
  measurements: Measurement[];
  invalidReason: InvalidReason | null;
}

/**
 * Reports a run's smoothed result. If GPS missed the run, all that is left is what the cockpit
 * showed. False when there was no run after all.
 */
export function endRun(
  report: DriveReport,
  mode: 'drag' | 'brake',
  findings: RunFindings | null,
  live: LiveResult,
): boolean {
  const wasMissed = live.invalidReason !== null && live.measurements.length > 0;
  const result = findings ?? (wasMissed ? live : null);
  if (result) report.end(mode, result);
  else report.drop();
  return result !== null;
}
