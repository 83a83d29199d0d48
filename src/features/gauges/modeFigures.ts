import type { LiveFrame } from '@/engine/frames';
import type { MeasurementKind } from '@/engine/results';
import { formatDuration, formatGap, formatLapTime, formatSeconds } from '@/helpers/formatTime';
import { distanceIn, formatLean, NO_VALUE, SPEED_UNIT_NAMES, speedIn } from '@/helpers/formatUnits';
import { MEASUREMENT_NAMES } from '@/helpers/formatWords';
import type { Tone } from '@/theme/cockpitSchemes';

import type { Figure, FigureSource } from './channels';
import type { DriveSetup } from './GaugeContext';

/** The three numbers that a mode puts in every design, the most important first. */
export const MODE_SLOTS = ['first', 'second', 'third'] as const;
export type ModeSlot = (typeof MODE_SLOTS)[number];

/** Shared, so that neighbouring tiles have digits of one size. */
const WIDEST = '88.88 s';

function figure(label: string, value: string | null, unit = '', tone: Tone = 'text'): Figure {
  return value === null
    ? { label, value: NO_VALUE, unit: '', tone: 'secondary', widest: WIDEST }
    : { label, value, unit, tone, widest: WIDEST };
}

function markMs({ run }: LiveFrame, setup: DriveSetup, kind: MeasurementKind): number | null {
  if (run?.kind === 'drag') return run.marksMs[kind] ?? null;
  return setup.lastMeasurements.find((measurement) => measurement.kind === kind)?.timeMs ?? null;
}

/** The furthest of these marks that the run has reached, or else the furthest of all. */
const latestMark =
  (...furthestFirst: MeasurementKind[]): FigureSource =>
  (frame, setup) => {
    const kind =
      furthestFirst.find((mark) => markMs(frame, setup, mark) !== null) ?? furthestFirst[0];
    if (setup.timesHidden) return figure(MEASUREMENT_NAMES[kind], 'Hidden', '', 'secondary');
    const ms = markMs(frame, setup, kind);
    return figure(MEASUREMENT_NAMES[kind], ms === null ? null : formatSeconds(ms), 's');
  };

/** Its clock runs until the mark is reached. */
const zeroToSixty: FigureSource = (frame, setup) => {
  const mark = latestMark('0_60')(frame, setup);
  return mark.value === NO_VALUE && frame.run?.kind === 'drag'
    ? figure(mark.label, formatSeconds(frame.run.elapsedMs, 1), 's', 'secondary')
    : mark;
};

const brakingDistance: FigureSource = ({ run }, { lastMeasurements, units }) => {
  const distanceM =
    run?.kind === 'brake' && run.stage === 'braking'
      ? run.distanceM
      : (lastMeasurements.find(({ kind }) => kind === 'brake')?.distanceM ?? null);
  const distance = distanceM === null ? null : distanceIn(distanceM, units.distance).toFixed(1);
  return { ...figure('Distance', distance, units.distance), widest: '888.8 ft' };
};

const entrySpeed: FigureSource = (_, { entrySpeedMps, units }) =>
  figure(
    'Entry speed',
    speedIn(entrySpeedMps, units.speed).toFixed(0),
    SPEED_UNIT_NAMES[units.speed],
  );

const peakG =
  (label: string, peak: 'launchG' | 'brakeG' | 'leftG' | 'rightG'): FigureSource =>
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
  drag: {
    first: zeroToSixty,
    second: latestMark('0_100', '0_30'),
    third: latestMark('quarter', 'eighth', '60ft'),
  },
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
  free: {
    first: driveTime,
    second: peakG('Peak launch', 'launchG'),
    third: peakG('Peak brake', 'brakeG'),
  },
};
