import type { Peaks } from './frames';
import type { LapResults } from './laps/types';
import type { DriveMode } from './options';

export const MEASUREMENT_KINDS = [
  '0_30',
  '0_60',
  '0_100',
  '60ft',
  'eighth',
  'quarter',
  'brake',
  'reaction',
] as const;
export type MeasurementKind = (typeof MEASUREMENT_KINDS)[number];

export type InvalidReason =
  | 'poor_accuracy'
  | 'fix_gap'
  | 'clock_jump'
  | 'no_gps_speed'
  | 'sensors_disagree'
  | 'unclear_start'
  | 'unclear_stop';

/** Labelled like "0–40 mph" or "100–200 km/h". A run carries the splits of both units. */
export interface Split {
  label: string;
  ms: number;
  /** The ± band. A provisional split has none. */
  bandMs?: number;
}

export interface Measurement {
  kind: MeasurementKind;
  /** For `reaction`, negative is a red light. */
  timeMs: number | null;
  distanceM: number | null;
  trapSpeedMps: number | null;
  entrySpeedMps: number | null;
  /** On the speed marks, the splits on the way there. The run's highest also holds those beyond. */
  splits: Split[];
  valid: boolean;
  /** The ± band, which holds the truth about 95% of the time. */
  timeBandMs: number | null;
  distanceBandM: number | null;
}

/** One stored 20 Hz point of a drive. */
export interface Sample {
  /** Since the drive's `startS`. */
  tMs: number;
  lat: number;
  lon: number;
  speedMps: number;
  hAccM: number | null;
  longG: number | null;
  latG: number | null;
  leanDeg: number | null;
}

export interface DriveSummary {
  durationMs: number;
  distanceM: number;
  topSpeedMps: number;
  /** Null when the drive had no G values. */
  peaks: Peaks | null;
}

/** Whether motion readings backed all, some or none of a drive. */
export type MotionUse = 'full' | 'partial' | 'none';

export interface DriveResult extends DriveSummary, LapResults {
  mode: DriveMode;
  /** On the readings' clock. */
  startS: number;
  slopePct: number | null;
  slopeWarning: boolean;
  invalidReason: InvalidReason | null;
  motionUse: MotionUse;
  measurements: Measurement[];
  /** A drag or brake run's smoothed samples, which replace those streamed live. Otherwise null. */
  smoothedSamples: Sample[] | null;
}
