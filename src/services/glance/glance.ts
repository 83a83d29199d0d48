import type { LiveFrame, Phase } from '@/engine/frames';
import { formatDuration, formatGap, formatLapTime, formatRunTime } from '@/helpers/formatTime';
import {
  formatDistance,
  NO_VALUE,
  SPEED_UNIT_NAMES,
  speedIn,
  type Units,
} from '@/helpers/formatUnits';
import type { ActiveDrive, RecorderStatus } from '@/services/recorder/types';

export interface Figure {
  label: string;
  value: string;
}

/** The drive in a few words, for the screens outside the app: the live activity and the watch. */
export interface Glance {
  state: string;
  speed: string;
  speedUnit: string;
  /** The one figure that matters in this mode. Null with no drive. */
  figure: Figure | null;
}

export const HIDDEN_TIME: Figure = { label: 'Time', value: 'Hidden' };

const PHASE_WORDS: Record<Phase, string> = {
  waiting_for_gps: 'Waiting for GPS',
  idle: 'Stop to arm',
  armed: 'Armed',
  recording: 'Recording',
};

function figureOf({ run, lap, timeS }: LiveFrame, drive: ActiveDrive, units: Units): Figure {
  // First, since even the drive's plain clock would give the time away.
  if (drive.withheld) return HIDDEN_TIME;
  if (run?.kind === 'drag') return { label: 'Time', value: formatRunTime(run.elapsedMs) };
  if (run?.stage === 'braking') {
    return { label: 'Braking', value: formatDistance(run.distanceM, units.distance, 0) };
  }
  if (!lap) return { label: 'Time', value: formatDuration((timeS - drive.startS) * 1000) };
  return lap.gapMs === null
    ? { label: `Lap ${lap.index}`, value: formatLapTime(lap.elapsedMs, 1) }
    : { label: `Lap ${lap.index} gap`, value: formatGap(lap.gapMs) };
}

export function glanceOf(frame: LiveFrame | null, status: RecorderStatus, units: Units): Glance {
  const state = status.source ? PHASE_WORDS[frame?.phase ?? 'waiting_for_gps'] : 'GPS is off';
  const speedMps = frame?.speedMps ?? null;
  return {
    state: status.source === 'demo' ? `Demo: ${state}` : state,
    speed: speedMps === null ? NO_VALUE : speedIn(speedMps, units.speed).toFixed(0),
    speedUnit: SPEED_UNIT_NAMES[units.speed],
    figure: frame && status.drive && figureOf(frame, status.drive, units),
  };
}
