import type { ReadingLog } from '../input/ReadingLog';
import { slopeAt, timeOfReaching, valueAt, type Series } from '../math/series';
import type { Measurement, Split } from '../results';
import { DISTANCE_MARKS, ROLLOUT_M, SPEED_MARKS } from './marks';
import { measurement } from './measurement';
import { runFindings, type RunFindings } from './runFindings';
import { fitRun, type RunFit } from './smoothing/RunFit';
import { cutWindow, type StandstillHint } from './smoothing/window';
import { SPLIT_RANGES } from './splits';
import { BAND_SIGMAS, DRAG } from './tuning';

/** A time in the fit's window, with its standard deviation. */
interface Moment {
  timeS: number;
  sigmaS: number;
}

interface DragSetup {
  movedOff: StandstillHint;
  rollout: boolean;
  greenLightS: number | null;
}

/** The smoothed result of the last launch in the log. Null when it reached no mark. */
export function measureDrag(log: ReadingLog, setup: DragSetup): RunFindings | null {
  const window = cutWindow(log.clean(), {
    direction: 1,
    reachesMps: 0.8 * DRAG.slowestRunMps,
    standstill: setup.movedOff,
    longestS: DRAG.longestS,
  });
  const fit = window && fitRun(window);
  if (!fit) return null;
  const liftS = timeOfLifting(fit.speedMps);
  const reached = (series: Series, level: number): number | null => {
    const timeS = timeOfReaching(series, level);
    return timeS !== null && timeS <= liftS ? timeS : null;
  };
  const atSpeed = (speedMps: number): Moment | null => {
    const timeS = reached(fit.speedMps, speedMps);
    // A speed that the vehicle only grazed may never have been reached.
    if (timeS === null || reached(fit.speedMps, speedMps + fit.errorAt(timeS, 1, 0)) === null)
      return null;
    return { timeS, sigmaS: speedMarkSigmaS(fit, timeS, speedMps) };
  };
  const atDistance = (distanceM: number): Moment | null => {
    const timeS = reached(fit.distanceM, distanceM);
    if (timeS === null) return null;
    return { timeS, sigmaS: fit.errorAt(timeS, 0, 1) / valueAt(fit.speedMps, timeS) };
  };
  const startM = setup.rollout ? ROLLOUT_M : 0;
  const rolledOut = setup.rollout ? atDistance(startM) : null;
  const start = rolledOut ? { ...rolledOut, sigmaS: fit.onset.sigmaS } : fit.onset;
  const timed = (to: Moment, from: Moment = start): { ms: number; bandMs: number } => ({
    ms: Math.round(1000 * (to.timeS - from.timeS)),
    bandMs: Math.ceil(1000 * BAND_SIGMAS * Math.hypot(to.sigmaS, from.sigmaS)),
  });

  const marks: { at: Moment; values: Partial<Measurement> & Pick<Measurement, 'kind'> }[] = [];
  const splitsUpTo = (speedMps: number): Split[] =>
    SPLIT_RANGES.flatMap(({ label, fromMps, toMps }) => {
      const to = toMps <= speedMps + 1e-6 ? atSpeed(toMps) : null;
      const from = to && fromMps > 0 ? atSpeed(fromMps) : start;
      return to && from && to.timeS > from.timeS ? [{ label, ...timed(to, from) }] : [];
    });
  for (const [i, { kind, speedMps }] of SPEED_MARKS.entries()) {
    const at = atSpeed(speedMps);
    const isHighest = !atSpeed(SPEED_MARKS[i + 1]?.speedMps ?? Infinity);
    if (at)
      marks.push({ at, values: { kind, splits: splitsUpTo(isHighest ? Infinity : speedMps) } });
  }
  for (const { kind, distanceM, trapM } of DISTANCE_MARKS) {
    const at = atDistance(startM + distanceM);
    if (!at) continue;
    const trapStart = trapM === null ? null : atDistance(startM + distanceM - trapM);
    const trapSpeedMps =
      trapM && trapStart ? trapM / (at.timeS - trapStart.timeS) : valueAt(fit.speedMps, at.timeS);
    const splits = marks.length === 0 ? splitsUpTo(Infinity) : [];
    marks.push({ at, values: { kind, distanceM, trapSpeedMps, splits } });
  }
  if (marks.length === 0 || reached(fit.speedMps, DRAG.slowestRunMps) === null) return null;

  const findings = runFindings(fit, log, Math.max(...marks.map(({ at }) => at.timeS)), liftS);
  const valid = findings.invalidReason === null;
  const measurements = marks.map(({ at, values }) => {
    const { ms, bandMs } = timed(at);
    return measurement(values.kind, valid, { ...values, timeMs: ms, timeBandMs: bandMs });
  });
  const reactionS = findings.startS - (setup.greenLightS ?? Infinity);
  if (Math.abs(reactionS) < DRAG.longestReactionS) {
    const onset = { timeS: reactionS, sigmaS: fit.onset.sigmaS };
    const { ms, bandMs } = timed(onset, { timeS: 0, sigmaS: fit.clockSigmaS });
    measurements.push(measurement('reaction', valid, { timeMs: ms, timeBandMs: bandMs }));
  }
  return { ...findings, measurements };
}

/** When the speed has fallen further than a gear change lets it, or else the fit's end. */
function timeOfLifting({ timesS, values }: Series): number {
  let peakMps = 0;
  const lifted = values.findIndex((speedMps) => {
    peakMps = Math.max(peakMps, speedMps);
    const isRun = peakMps >= DRAG.slowestRunMps;
    return isRun && peakMps - speedMps > DRAG.liftLossMps + DRAG.liftLossShare * peakMps;
  });
  return timesS[lifted < 0 ? timesS.length - 1 : lifted];
}

/** A mark at a gear change could as well fall before it as after, and the band shows that. */
function speedMarkSigmaS(fit: RunFit, timeS: number, speedMps: number): number {
  const bandMps = BAND_SIGMAS * fit.errorAt(timeS, 1, 0);
  const [earlyS, lateS] = [-bandMps, bandMps].map(
    (offsetMps) =>
      timeOfReaching(fit.speedMps, speedMps + DRAG.shiftReachBands * offsetMps) ?? timeS,
  );
  const smoothS = bandMps / Math.max(0.1, slopeAt(fit.speedMps, timeS, 0.15));
  const widestS = Math.max(timeS - earlyS, lateS - timeS) / DRAG.shiftReachBands;
  return (widestS > 1.5 * smoothS ? widestS : smoothS) / BAND_SIGMAS;
}
