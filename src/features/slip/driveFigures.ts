import { formatSpan } from '@/helpers/formatTime';
import { formatG, formatLean, formatLength, formatSpeed, type Units } from '@/helpers/formatUnits';
import type { Drive } from '@/lib/model';

import type { ResultLine } from './ResultLine';

type Figures = Pick<Drive, 'mode' | 'topSpeedMps' | 'distanceM' | 'durationMs' | 'peaks'>;

export const topSpeedLine = (drive: Pick<Drive, 'topSpeedMps'>, units: Units): ResultLine => ({
  label: 'Top speed',
  value: formatSpeed(drive.topSpeedMps, units.speed),
});

export function overviewLines(drive: Figures, units: Units): ResultLine[] {
  const { peaks, durationMs } = drive;
  const lines: ResultLine[] = [
    topSpeedLine(drive, units),
    { label: 'Distance', value: formatLength(drive.distanceM, units.distance) },
    { label: 'Duration', value: durationMs === null ? null : formatSpan(durationMs, 1) },
  ];
  if (!peaks) return lines;
  return [
    ...lines,
    { label: 'Max longitudinal G', value: formatG(Math.max(peaks.launchG, peaks.brakeG)) },
    { label: 'Max lateral G', value: formatG(Math.max(peaks.leftG, peaks.rightG)) },
  ];
}

export function leanLines({ mode, peaks }: Figures): ResultLine[] {
  if (mode !== 'bike' || !peaks) return [];
  return [
    { label: 'Lean left', value: formatLean(peaks.leanLeftDeg) },
    { label: 'Lean right', value: formatLean(peaks.leanRightDeg) },
  ];
}

export function peakGLines({ peaks }: Figures): ResultLine[] {
  if (!peaks) return [];
  return [
    { label: 'Cornering left', value: formatG(peaks.leftG) },
    { label: 'Cornering right', value: formatG(peaks.rightG) },
    { label: 'Accelerating', value: formatG(peaks.launchG) },
    { label: 'Braking', value: formatG(peaks.brakeG) },
  ];
}
