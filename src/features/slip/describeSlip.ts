import type { MeasurementKind, Split } from '@/engine/results';
import { formatLapTime, formatRunTime, formatTimeBand } from '@/helpers/formatTime';
import { formatG, formatLean, SPEED_UNIT_NAMES, type Units } from '@/helpers/formatUnits';
import { formatCount } from '@/helpers/formatWords';
import { KMH_HEADLINE, KMH_MARKS, type DriveDetail, type VehicleBests } from '@/lib/model';

import { compareMeasurement, compareTime } from './compareWithBests';
import { leanLines, overviewLines, peakGLines, topSpeedLine } from './driveFigures';
import { measurementLine } from './measurementLine';
import type { ResultLine, ResultSection } from './ResultLine';

export interface Slip {
  headline: ResultLine;
  /** None is empty. */
  sections: ResultSection[];
  splits: ResultLine[];
  overview: ResultLine[];
}

interface Reader {
  units: Units;
  /** The vehicle's bests without this drive. */
  bests?: VehicleBests;
}

const SPEED_KINDS: MeasurementKind[] = ['0_30', '0_60', '0_100'];
const DISTANCE_KINDS: MeasurementKind[] = ['60ft', 'eighth', 'quarter'];
/** A run's headline is the first of these that it has. */
const HEADLINE_KINDS: MeasurementKind[] = ['brake', '0_60', 'quarter', 'eighth', '0_30', '60ft'];

function kindLines(drive: DriveDetail, kinds: MeasurementKind[], reader: Reader): ResultLine[] {
  const { units, bests } = reader;
  return kinds
    .flatMap((kind) => drive.measurements.filter((measurement) => measurement.kind === kind))
    .map((measurement) => ({
      ...measurementLine(measurement, units),
      comparison: bests && compareMeasurement(measurement, drive, bests, units.distance),
    }));
}

/** The speeds in a label such as "100–200 km/h". */
const speedsOf = ({ label }: Split): number[] => label.split('–').map((part) => parseInt(part, 10));

function splitsOf(drive: DriveDetail, units: Units): Split[] {
  const inUnit = drive.measurements
    .flatMap((measurement) => measurement.splits)
    .filter(({ label }) => label.endsWith(SPEED_UNIT_NAMES[units.speed]));
  return [...new Map(inUnit.map((split) => [split.label, split])).values()].sort(
    (a, b) => speedsOf(a)[0] - speedsOf(b)[0] || speedsOf(a)[1] - speedsOf(b)[1],
  );
}

function kmhMarkLines(drive: DriveDetail, splits: Split[], { bests }: Reader): ResultLine[] {
  const rivals = drive.invalidReason ? [] : (bests?.splits ?? []);
  return KMH_MARKS.flatMap((mark) => splits.filter(({ label }) => label === mark)).map(
    ({ label, ms, bandMs }) => ({
      label,
      value: formatRunTime(ms),
      band: bandMs === undefined ? undefined : formatTimeBand(bandMs),
      comparison: compareTime(
        ms,
        rivals.find((best) => best.label === label && best.rollout === drive.rollout)?.timeMs,
      ),
    }),
  );
}

function bestLapLine({ laps, trackId, trackName }: DriveDetail, reader: Reader): ResultLine | null {
  const best = laps.find((lap) => lap.isBest);
  if (!best) return null;
  const rival = reader.bests?.laps.find((lap) => lap.trackId === trackId);
  return {
    label: 'Best lap',
    value: formatLapTime(best.timeMs),
    detail: [trackName, formatCount(laps.length, 'lap')].filter(Boolean).join(' · '),
    comparison: compareTime(best.timeMs, rival?.timeMs),
  };
}

function peakLine({ mode, peaks }: DriveDetail): ResultLine | null {
  if (!peaks || (mode !== 'bike' && mode !== 'drift')) return null;
  return mode === 'bike'
    ? { label: 'Max lean', value: formatLean(Math.max(peaks.leanLeftDeg, peaks.leanRightDeg)) }
    : { label: 'Max lateral G', value: formatG(Math.max(peaks.leftG, peaks.rightG)) };
}

function stopLines({ measurements }: DriveDetail): ResultLine[] {
  return measurements.flatMap(({ kind, timeMs, timeBandMs }) =>
    kind === 'brake' && timeMs !== null
      ? {
          label: 'Time to stop',
          value: formatRunTime(timeMs),
          band: timeBandMs === null ? undefined : formatTimeBand(timeBandMs),
        }
      : [],
  );
}

export function describeSlip(drive: DriveDetail, reader: Reader): Slip {
  const { units } = reader;
  const splits = splitsOf(drive, units);
  const kmhMarks = kmhMarkLines(drive, splits, reader);
  const isRun = drive.mode === 'drag' || drive.mode === 'brake';

  const headline =
    kmhMarks.find(({ label }) => label === KMH_HEADLINE) ??
    kindLines(drive, HEADLINE_KINDS, reader).at(0) ??
    bestLapLine(drive, reader) ??
    peakLine(drive) ??
    topSpeedLine(drive, units);

  const sections: ResultSection[] = [
    { title: 'Speed', lines: [...kmhMarks, ...kindLines(drive, SPEED_KINDS, reader)] },
    { title: 'Distance', lines: kindLines(drive, DISTANCE_KINDS, reader) },
    { title: 'Start', lines: kindLines(drive, ['reaction'], reader) },
    { title: 'Stop', lines: stopLines(drive) },
    { title: 'Peaks', lines: isRun ? [] : [...leanLines(drive), ...peakGLines(drive)] },
  ];

  return {
    headline,
    sections: sections.filter(({ lines }) => lines.length > 0),
    splits: splits.map(({ label, ms }) => ({ label, value: formatRunTime(ms) })),
    overview: overviewLines(drive, units),
  };
}
