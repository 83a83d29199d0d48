import type { LapFlaw } from '@/engine/laps/types';
import type { DriveMode } from '@/engine/options';
import type { InvalidReason, MeasurementKind, MotionUse } from '@/engine/results';

import { formatSlope } from './formatUnits';

export const ESTIMATE_NOTE =
  'Values are estimates from a phone’s sensors, not calibrated measurements.';

export const MODE_NAMES: Record<DriveMode, string> = {
  drag: 'Drag',
  brake: 'Brake',
  lap: 'Lap',
  bike: 'Bike',
  drift: 'Drift',
  free: 'Free',
};

export const MEASUREMENT_NAMES: Record<MeasurementKind, string> = {
  '0_30': '0–30 mph',
  '0_60': '0–60 mph',
  '0_100': '0–100 mph',
  '60ft': '60 ft',
  eighth: '1/8 mile',
  quarter: '1/4 mile',
  brake: 'Braking distance',
  reaction: 'Reaction',
};

export const INVALID_REASON_TEXTS: Record<InvalidReason, string> = {
  poor_accuracy: 'GPS accuracy was worse than 5 m for over a second.',
  fix_gap: 'GPS dropped out for over a second.',
  clock_jump: 'The phone’s clock jumped during the run.',
  no_gps_speed: 'GPS reported no speed.',
  sensors_disagree: 'The motion sensors and GPS disagreed. Check that the holder is firm.',
  unclear_start: 'The moment of the start was unclear. Stand still before you launch.',
  unclear_stop:
    'The stop was unclear. Brake from well above the entry speed, then stand still for two seconds.',
};

export const LAP_FLAW_NAMES: Record<LapFlaw, string> = {
  pit_stop: 'Pit stop',
  short_cut: 'Short cut',
  bad_gps: 'Bad GPS',
};

export const MISSING_MOTION_TEXTS: Record<Exclude<MotionUse, 'full'>, string> = {
  partial: 'Motion sensors were missing for part of this drive, which was timed by GPS alone.',
  none: 'Motion sensors were missing, so this drive was timed by GPS alone.',
};

export const formatSlopeWarning = (slopePct: number): string =>
  `The surface ran ${formatSlope(slopePct)}, so results differ from level ground.`;

/** "1 lap", "12 laps". */
export const formatCount = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
