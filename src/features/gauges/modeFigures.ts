import type { LiveFrame } from '@/engine/frames';
import type { MeasurementKind } from '@/engine/results';
import { formatDuration, formatGap, formatLapTime, formatSeconds } from '@/helpers/formatTime';
import {
  distanceIn,
  formatLean,
  formatLength,
  NO_VALUE,
  SPEED_UNIT_NAMES,
  speedIn,
  type SpeedUnit,
} from '@/helpers/formatUnits';
import { MEASUREMENT_NAMES } from '@/helpers/formatWords';
import { KMH_HEADLINE } from '@/lib/model';
import type { Tone } from '@/theme/cockpitSchemes';

import type { Figure, FigureSource } from './channels';
import type { DriveSetup } from './GaugeContext';

/** The three numbers that a mode puts in every design, the most important first. */
export const MODE_SLOTS = ['first', 'second', 'third'] as const;
export type ModeSlot = (typeof MODE_SLOTS)[number];

/** Shared, so that neighbouring tiles have digits of one size. */
const WIDEST = '88.88 s';

type Mark = MeasurementKind | { split: string };

const SPEED_MARKS: Record<SpeedUnit, { main: Mark; others: Mark[] }> = {
  mph: { main: '0_60', others: ['0_100', '0_30'] },
  kmh: { main: { split: KMH_HEADLINE }, others: [{ split: '0–200 km/h' }, { split: '0–50 km/h' }] },
};

function figure(label: string, value: string | null, unit = '', tone: Tone = 'text'): Figure {
  return value === null
    ? { label, value: NO_VALUE, unit: '', tone: 'secondary', widest: WIDEST }
    : { label, value, unit, tone, widest: WIDEST };
}

/** In the run in progress, or else the last. */
function markMs({ run }: LiveFrame, { lastMeasurements }: DriveSetup, mark: Mark): number | null {
  const live = run?.kind === 'drag' ? run : null;
  if (typeof mark !== 'string') {
    const splits = live?.splits ?? lastMeasurements.flatMap((measurement) => measurement.splits);
    return splits.find(({ label }) => label === mark.split)?.ms ?? null;
  }
  if (live) return live.marksMs[mark] ?? null;
  return lastMeasurements.find(({ kind }) => kind === mark)?.timeMs ?? null;
}

/** The furthest of these marks that the run has reached, or else the furthest of all. */
function latestMark(frame: LiveFrame, setup: DriveSetup, furthestFirst: Mark[]): Figure {
  const mark = furthestFirst.find((one) => markMs(frame, setup, one) !== null) ?? furthestFirst[0];
  const label = typeof mark === 'string' ? MEASUREMENT_NAMES[mark] : mark.split;
  if (setup.timesHidden) return figure(label, 'Hidden', '', 'secondary');
  const ms = markMs(frame, setup, mark);
  return figure(label, ms === null ? null : formatSeconds(ms), 's');
}

/** Its clock runs until the mark is reached. */
const mainSpeedMark: FigureSource = (frame, setup) => {
  const mark = latestMark(frame, setup, [SPEED_MARKS[setup.units.speed].main]);
  return mark.value === NO_VALUE && frame.run?.kind === 'drag'
    ? figure(mark.label, formatSeconds(frame.run.elapsedMs, 1), 's', 'secondary')
    : mark;
};

const otherSpeedMark: FigureSource = (frame, setup) =>
  latestMark(frame, setup, SPEED_MARKS[setup.units.speed].others);

const distanceMark: FigureSource = (frame, setup) =>
  latestMark(frame, setup, ['quarter', 'eighth', '60ft']);

const brakingDistance: FigureSource = ({ run }, { lastMeasurements, units }) => {
  const distanceM =
    run?.kind === 'brake' && run.stage === 'braking'
      ? run.distanceM
      : (lastMeasurements.find(({ kind }) => kind === 'brake')?.distanceM ?? null);
  const distance = distanceM === null ? null : distanceIn(distanceM, units.distance).toFixed(1);
  return figure('Distance', distance, units.distance);
};

const speedFigure = (label: string, speedMps: number | null, unit: SpeedUnit): Figure =>
  figure(label, speedMps ? speedIn(speedMps, unit).toFixed(0) : null, SPEED_UNIT_NAMES[unit]);

const entrySpeed: FigureSource = (_, { entrySpeedMps, units }) =>
  speedFigure('Entry speed', entrySpeedMps, units.speed);

const topSpeed: FigureSource = ({ totals }, { units }) =>
  speedFigure('Top speed', totals.topSpeedMps, units.speed);

const driveLength: FigureSource = ({ totals }, { units }) => {
  const [length, unit] = formatLength(totals.distanceM, units.distance).split(' ');
  return figure('Distance', totals.distanceM > 0 ? length : null, unit);
};

const peakG =
  (label: string, peak: 'brakeG' | 'leftG' | 'rightG'): FigureSource =>
  ({ peaks }) =>
    figure(label, peaks[peak] > 0 ? peaks[peak].toFixed(2) : null, 'g');

const peakLean =
  (label: string, peak: 'leanLeftDeg' | 'leanRightDeg'): FigureSource =>
  ({ peaks }) =>
    figure(label, peaks[peak] > 0 ? formatLean(peaks[peak]) : null);

const driveTime: FigureSource = ({ timeS }, { driveStartS }) =>
  figure(
    'Time',
    driveStartS === null
      ? null
      : formatDuration(Math.floor(Math.max(0, timeS - driveStartS)) * 1000),
  );

const lapTime: FigureSource = ({ lap }) =>
  lap === null
    ? figure('Lap time', null)
    : figure(`Lap ${lap.index}`, formatLapTime(lap.elapsedMs, 1));

export const gapToBest: FigureSource = ({ lap }) => {
  const gap = lap?.gapMs == null ? null : formatGap(lap.gapMs);
  const tone = gap?.startsWith('+') ? 'bad' : gap?.startsWith('−') ? 'good' : 'text';
  return figure('Gap', gap, '', tone);
};

export const predictedLap: FigureSource = ({ lap }) =>
  figure('Predicted', lap?.predictedMs == null ? null : formatLapTime(lap.predictedMs));

export const LAST_SECTORS: readonly FigureSource[] = [0, 1, 2].map((sector) => ({ lap }) => {
  const ms = lap?.lastSectorMs[sector] ?? null;
  return figure(`S${sector + 1}`, ms === null ? null : formatLapTime(ms));
});

export const MODE_FIGURES: Record<DriveSetup['mode'], Record<ModeSlot, FigureSource>> = {
  drag: { first: mainSpeedMark, second: otherSpeedMark, third: distanceMark },
  brake: { first: brakingDistance, second: entrySpeed, third: peakG('Peak brake', 'brakeG') },
  lap: { first: lapTime, second: gapToBest, third: predictedLap },
  bike: {
    first: peakLean('Max left', 'leanLeftDeg'),
    second: peakLean('Max right', 'leanRightDeg'),
    third: (frame, setup) => (frame.lap === null ? driveTime : lapTime)(frame, setup),
  },
  drift: {
    first: peakG('Peak left', 'leftG'),
    second: peakG('Peak right', 'rightG'),
    third: driveTime,
  },
  free: { first: driveTime, second: driveLength, third: topSpeed },
};
