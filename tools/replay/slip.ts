import type { Lap } from '@/engine/laps/types';
import type { EngineOptions } from '@/engine/options';
import type { DriveResult } from '@/engine/results';
import { lapTable } from '@/features/laps/lapTable';
import { describeSlip } from '@/features/slip/describeSlip';
import { driveCaveats } from '@/features/slip/driveCaveats';
import type { ResultSection } from '@/features/slip/ResultLine';
import { formatGap, formatLapTime } from '@/helpers/formatTime';
import { NO_VALUE, type Units } from '@/helpers/formatUnits';
import { ESTIMATE_NOTE, LAP_FLAW_NAMES, MODE_NAMES } from '@/helpers/formatWords';
import type { DriveDetail } from '@/lib/model';

import { alignColumns } from './alignColumns';
import type { Replayed } from './replayFile';

const indented = (line: string): string => `  ${line}`;

/** As the app would hold it, so that both print the same slip. */
const asSaved = (drive: DriveResult, options: EngineOptions): DriveDetail => ({
  ...options,
  ...drive,
  id: '',
  origin: 'file',
  vehicleId: null,
  vehicleName: null,
  trackId: null,
  trackName: null,
  startedAt: 0,
  recovered: false,
  cutOffLine: null,
  withheld: false,
  measurements: drive.measurements.map((measurement) => ({ ...measurement, withheld: false })),
});

function sectionLines(sections: ResultSection[]): string[] {
  const rows = sections
    .filter(({ lines }) => lines.length > 0)
    .flatMap(({ title, lines }) => [
      [title],
      ...lines.map(({ label, value, band = '', detail = '' }) => [
        indented(label),
        value ?? NO_VALUE,
        band,
        detail,
      ]),
    ]);
  return alignColumns(rows, [0, 2, 3]);
}

function lapLines(laps: Lap[]): string[] {
  if (laps.length === 0) return [];
  const { entries, idealMs } = lapTable(laps);
  const rows = entries.map(({ lap, gapMs }) => [
    indented(`Lap ${lap.index}`),
    formatLapTime(lap.timeMs),
    lap.isBest ? 'Best' : gapMs === null ? '' : formatGap(gapMs),
    ...lap.sectorMs.map((ms) => formatLapTime(ms)),
    lap.flaw ? LAP_FLAW_NAMES[lap.flaw] : '',
  ]);
  if (idealMs !== null) rows.push([indented('Ideal'), formatLapTime(idealMs)]);
  return alignColumns([['Laps', 'Time', 'Gap', 'S1', 'S2', 'S3'], ...rows], [0, 6]);
}

function driveLines(drive: DriveDetail, units: Units): string[] {
  const { headline, sections, splits, overview } = describeSlip(drive, { units });
  const isLapless = drive.mode === 'lap' && drive.laps.length === 0;
  return [
    ...driveCaveats(drive).map(({ message }) => `! ${message}`),
    ...(isLapless ? ['! No lap was completed.'] : []),
    [`${headline.label}:`, headline.value, headline.band, headline.detail && `(${headline.detail})`]
      .filter(Boolean)
      .join(' '),
    '',
    ...lapLines(drive.laps),
    ...sectionLines([
      ...sections,
      { title: 'Splits', lines: splits },
      { title: 'Overview', lines: overview },
    ]),
  ];
}

export function fileSlips(path: string, { drives, options }: Replayed, units: Units): string {
  const mode = MODE_NAMES[options.mode];
  if (drives.length === 0) return `${path}: nothing to time in ${mode} mode.\n`;
  const rollout = options.mode === 'drag' && options.rollout ? ', 1 ft rollout' : '';
  const slips = drives.flatMap((drive, i) => [
    `${path}: ${mode} ${i + 1} of ${drives.length}, from ${drive.startS.toFixed(1)} s${rollout}`,
    ...driveLines(asSaved(drive, options), units),
    '',
  ]);
  return [...slips, ESTIMATE_NOTE, ''].join('\n');
}
