import type { LiveLap } from './laps/types';
import type { InvalidReason, MeasurementKind, Split } from './results';

/** `idle` is moving, or not yet still for long enough, with no drive being recorded. */
export type Phase = 'waiting_for_gps' | 'idle' | 'armed' | 'recording';

export type GpsQuality = 'none' | 'poor' | 'fair' | 'good';

export type CalibrationState =
  /** No motion readings arrive, or they disagree with GPS. */
  | 'unavailable'
  /** Waiting for 2 s at a standstill, or finding the mount again after a slip. */
  | 'uncalibrated'
  | 'calibrating'
  /** "Down" is known, and "forward" comes with the first move. */
  | 'levelled'
  | 'calibrated';

/** The vehicle's state at one instant, as the fusion knows it. */
export interface VehicleState {
  timeS: number;
  lat: number;
  lon: number;
  /** Never negative. */
  speedMps: number;
  /** Direction of travel, clockwise from north. Null until the vehicle has moved. */
  courseRad: number | null;
  /** Positive when speeding up. */
  longG: number | null;
  /** Positive in a right turn, as is `leanDeg`. */
  latG: number | null;
  /** Bike mode only. */
  leanDeg: number | null;
  /** Whether motion readings shaped this state. False when it comes from GPS alone. */
  usesMotion: boolean;
  /** How far the GPS speed and heading trail the GPS position. */
  speedLagS: number;
}

/** The most of each since the drive began. All are zero or more, and a pothole is not a peak. */
export interface Peaks {
  launchG: number;
  brakeG: number;
  leftG: number;
  rightG: number;
  leanLeftDeg: number;
  leanRightDeg: number;
  /** The most G in each of `GRIP_DIRECTIONS` directions, clockwise from speeding up. */
  gripG: readonly number[];
}

export const GRIP_DIRECTIONS = 24;

/** Provisional values of the run in progress. The smoothed result replaces them. */
export type LiveRun =
  | {
      kind: 'drag';
      elapsedMs: number;
      distanceM: number;
      marksMs: Partial<Record<MeasurementKind, number>>;
      splits: Split[];
    }
  | { kind: 'brake'; stage: 'below_entry' | 'above_entry' | 'braking'; distanceM: number };

/** What the cockpit shows, 20 times a second, made only from readings that had arrived. */
export interface LiveFrame {
  timeS: number;
  phase: Phase;
  /** Null until the first fix. */
  speedMps: number | null;
  longG: number | null;
  latG: number | null;
  leanDeg: number | null;
  /** The same object until a peak changes. */
  peaks: Peaks;
  /** Of the drive in progress, or else the last. */
  totals: { distanceM: number; topSpeedMps: number };
  hAccM: number | null;
  gpsQuality: GpsQuality;
  calibration: CalibrationState;
  /** 0 to 1 while calibrating. */
  calibrationProgress: number;
  /** Why the run in progress will be labelled inaccurate. */
  invalidReason: InvalidReason | null;
  run: LiveRun | null;
  lap: LiveLap | null;
}
