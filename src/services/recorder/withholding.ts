// Everything that leaves the recorder or the library passes through here, so this is the only
// place that knows what a free user is not shown: real laps, and all that tells a withheld 0-60.

import type { LiveFrame } from '@/engine/frames';
import type { Measurement } from '@/engine/results';
import { MPS_PER_MPH } from '@/engine/units';
import { UserFacingError } from '@/lib/errors';
import type {
  DriveDetail,
  DriveListItem,
  DriveMeasurement,
  DriveSample,
  DriveTrace,
  MeasurementBest,
  RoutePoint,
  VehicleBests,
} from '@/lib/model';
import type { BestCandidates } from '@/services/database/bests';

const SIXTY_MPS = 60 * MPS_PER_MPH;
/** A mark passed this close to 60 mph has nearly the same time. */
const TELLING_MARGIN_MPS = 12 * MPS_PER_MPH;
/** Enough to colour a run on the map, and too coarse to work a time out from. */
const ROUTE_STEPS = 8;
const ROUTE_SPEED_STEP_MPS = 5;

/** What a drive's frames may show, decided as it starts. */
export interface LiveAccess {
  dragRun: boolean;
  laps: boolean;
}

/** Any running clock beside the live speed is a 0-60 time, so the whole run goes. */
export function shownFrame(frame: LiveFrame, access: LiveAccess): LiveFrame {
  const run = access.dragRun || frame.run?.kind !== 'drag' ? frame.run : null;
  const lap = access.laps ? frame.lap : null;
  return run === frame.run && lap === frame.lap ? frame : { ...frame, run, lap };
}

const tellsZeroToSixty = (mark: Pick<Measurement, 'kind' | 'trapSpeedMps'>): boolean =>
  mark.kind === '0_60' ||
  (mark.trapSpeedMps !== null && Math.abs(mark.trapSpeedMps - SIXTY_MPS) < TELLING_MARGIN_MPS);

function concealed(measurement: DriveMeasurement): DriveMeasurement {
  if (!tellsZeroToSixty(measurement)) {
    return measurement.kind === '0_30' ? measurement : { ...measurement, splits: [] };
  }
  return {
    kind: measurement.kind,
    valid: measurement.valid,
    withheld: true,
    timeMs: null,
    timeBandMs: null,
    distanceM: null,
    distanceBandM: null,
    trapSpeedMps: null,
    entrySpeedMps: null,
    splits: [],
  };
}

/** The duration goes too, since a run that lifts at 60 mph lasts about its 0-60. */
export function shownDrive(drive: DriveDetail, isPro: boolean): DriveDetail {
  if (isPro) return { ...drive, withheld: false };
  if (drive.origin === 'demo') return drive;
  if (!drive.withheld) return { ...drive, laps: [] };
  return { ...drive, durationMs: null, measurements: drive.measurements.map(concealed) };
}

export function shownListItem(item: DriveListItem, isPro: boolean): DriveListItem {
  if (isPro) return item.withheld ? { ...item, withheld: false } : item;
  if (item.origin === 'demo') return item;
  if (!item.withheld) return item.lapCount > 0 ? { ...item, lapCount: 0, bestLapMs: null } : item;
  return {
    ...item,
    durationMs: null,
    zeroTo100KmhMs: null,
    headline: { kind: '0_60', timeMs: null, distanceM: null, entrySpeedMps: null },
  };
}

/** Evenly spaced by distance, so that neither their number nor their gaps tell time. */
function timelessRoute(samples: DriveSample[]): RoutePoint[] {
  if (samples.length === 0) return [];
  let total = 0;
  const travelled = samples.map((sample) => (total += sample.speedMps));
  return Array.from({ length: ROUTE_STEPS + 1 }, (_, step) => {
    const index = travelled.findIndex((sum) => sum >= total * (step / ROUTE_STEPS));
    const { lat, lon, speedMps } = samples[index];
    const coarseMps = Math.round(speedMps / ROUTE_SPEED_STEP_MPS) * ROUTE_SPEED_STEP_MPS;
    return { lat, lon, speedMps: coarseMps };
  });
}

export function shownTrace(samples: DriveSample[], withheld: boolean, isPro: boolean): DriveTrace {
  return withheld && !isPro
    ? { samples: [], route: timelessRoute(samples) }
    : { samples, route: samples };
}

export function checkMayExport(withheld: boolean, isPro: boolean): void {
  if (withheld && !isPro) {
    throw new UserFacingError('This run’s recording holds its hidden 0-60 time, so it needs Pro.');
  }
}

function leastOfEach<Best>(
  candidates: (Best & { withheld: boolean })[],
  groupOf: (best: Best) => string,
  scoreOf: (best: Best) => number,
): Best[] {
  const least = new Map<string, Best>();
  for (const { withheld: _withheld, ...fields } of candidates) {
    const candidate = fields as Best;
    const rival = least.get(groupOf(candidate));
    if (!rival || scoreOf(candidate) < scoreOf(rival)) least.set(groupOf(candidate), candidate);
  }
  return [...least.values()];
}

export function shownBests(candidates: BestCandidates, isPro: boolean): VehicleBests {
  return {
    measurements: leastOfEach<MeasurementBest>(
      candidates.measurements.filter((best) => isPro || !best.withheld || !tellsZeroToSixty(best)),
      (best) => `${best.kind} ${best.rollout} ${best.entrySpeedMps?.toFixed(2)}`,
      (best) => (best.kind === 'brake' ? best.distanceM : best.timeMs) ?? Infinity,
    ),
    splits: leastOfEach<VehicleBests['splits'][number]>(
      candidates.splits.filter((best) => isPro || !best.withheld),
      (best) => `${best.label} ${best.rollout}`,
      (best) => best.timeMs,
    ),
    laps: isPro ? candidates.laps : [],
  };
}
