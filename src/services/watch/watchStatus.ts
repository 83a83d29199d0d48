import type { LiveFrame } from '@/engine/frames';
import { MEASUREMENT_KINDS } from '@/engine/results';
import { formatLapTime, formatReaction, formatRunTime } from '@/helpers/formatTime';
import { formatDistance, formatG, type Units } from '@/helpers/formatUnits';
import { MEASUREMENT_NAMES } from '@/helpers/formatWords';
import type { DriveDetail, DriveMeasurement } from '@/lib/model';
import { glanceOf, HIDDEN_TIME, type Figure } from '@/services/glance/glance';
import type { RecorderStatus } from '@/services/recorder/types';

import type { WatchStatus } from './protocol';

function gForcesOf(frame: LiveFrame | null): string {
  if (!frame || frame.longG === null || frame.latG === null) return '';
  const { longG, latG } = frame;
  return `${longG < 0 ? '↓' : '↑'} ${formatG(longG)}  ${latG < 0 ? '←' : '→'} ${formatG(latG)}`;
}

function liveMarks(frame: LiveFrame | null): Figure[] {
  const marksMs = frame?.run?.kind === 'drag' ? frame.run.marksMs : {};
  return MEASUREMENT_KINDS.flatMap((kind) => {
    const timeMs = marksMs[kind];
    if (timeMs === undefined) return [];
    const value = kind === 'reaction' ? formatReaction(timeMs) : formatRunTime(timeMs);
    return { label: MEASUREMENT_NAMES[kind], value };
  });
}

function valueOf({ kind, timeMs, distanceM, withheld }: DriveMeasurement, units: Units): string {
  if (kind === 'brake' && distanceM !== null) return formatDistance(distanceM, units.distance);
  if (withheld || timeMs === null) return HIDDEN_TIME.value;
  return kind === 'reaction' ? formatReaction(timeMs) : formatRunTime(timeMs);
}

function results(drive: DriveDetail, units: Units): Figure[] {
  const bestLaps = drive.laps.filter((lap) => lap.isBest);
  return [
    ...drive.measurements.map((measurement) => ({
      label: MEASUREMENT_NAMES[measurement.kind],
      value: valueOf(measurement, units) + (measurement.valid ? '' : ', inaccurate'),
    })),
    ...bestLaps.map((lap) => ({ label: 'Best lap', value: formatLapTime(lap.timeMs) })),
  ];
}

export function watchStatusOf(
  frame: LiveFrame | null,
  status: RecorderStatus,
  units: Units,
): WatchStatus {
  const { state, speed, speedUnit, figure } = glanceOf(frame, status, units);
  const last = status.lastFinished;
  const figures = figure ? [figure, ...liveMarks(frame)] : last ? results(last, units) : [];
  const times = figures.map(({ label, value }) => `${label}: ${value}`);
  const showsDemoResults = !figure && last?.origin === 'demo';
  return {
    state,
    speed: `${speed} ${speedUnit}`,
    gForces: gForcesOf(frame),
    times: showsDemoResults ? ['Demo drive', ...times] : times,
    recording: status.drive !== null,
  };
}
