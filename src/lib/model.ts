import type { Course, Lap } from '@/engine/laps/types';
import type { DriveMode, EngineOptions } from '@/engine/options';
import type {
  DriveSummary,
  InvalidReason,
  Measurement,
  MeasurementKind,
  MotionUse,
  Sample,
} from '@/engine/results';

// Every field that ends in `At` is epoch milliseconds.

export const GARAGE_TYPES = ['car', 'motorcycle', 'kart'] as const;
export type VehicleType = (typeof GARAGE_TYPES)[number];

export interface VehicleInput {
  name: string;
  type: VehicleType;
  weightKg: number | null;
}

export interface Vehicle extends VehicleInput {
  id: string;
  createdAt: number;
  /** Made by the first demo drive. It holds every demo drive and never a real one. */
  isDemo: boolean;
}

export type DriveOrigin = 'phone' | 'demo' | 'file';

/** The settings that a drive was timed with. */
export type DriveOptions = Omit<EngineOptions, 'knownCourses'>;

export interface Drive extends DriveOptions, Omit<DriveSummary, 'durationMs'> {
  id: string;
  origin: DriveOrigin;
  vehicleId: string | null;
  vehicleName: string | null;
  trackId: string | null;
  trackName: string | null;
  startedAt: number;
  /** On the readings' clock, as is `Lap.startS`. A sample's `tMs` counts from here. */
  startS: number;
  /** Null while withheld. */
  durationMs: number | null;
  slopePct: number | null;
  slopeWarning: boolean;
  invalidReason: InvalidReason | null;
  motionUse: MotionUse;
  /** The app was closed during the drive, which ends where the last save did. */
  recovered: boolean;
  /** Its file ended in the middle of this line, and all before that was timed. */
  cutOffLine: number | null;
  /** Its 0-60 came past the free allowance and the user is not Pro. */
  withheld: boolean;
}

export interface DriveMeasurement extends Measurement {
  /** Its values are null because they would give a withheld 0-60 away. */
  withheld: boolean;
}

export interface DriveDetail extends Drive {
  measurements: DriveMeasurement[];
  laps: Lap[];
  course: Course | null;
}

export interface DriveListItem extends Pick<
  Drive,
  | 'id'
  | 'mode'
  | 'origin'
  | 'vehicleId'
  | 'vehicleName'
  | 'trackName'
  | 'startedAt'
  | 'durationMs'
  | 'distanceM'
  | 'topSpeedMps'
  | 'invalidReason'
  | 'withheld'
> {
  /** The braking distance, the 0-60, or else the furthest mark reached. */
  headline: Pick<Measurement, 'kind' | 'timeMs' | 'distanceM' | 'entrySpeedMps'> | null;
  zeroTo100KmhMs: number | null;
  lapCount: number;
  bestLapMs: number | null;
}

/** What an OBD2 adapter adds to a sample. */
export interface EngineValues {
  rpm: number | null;
  boostKpa: number | null;
  coolantC: number | null;
  throttlePct: number | null;
}

export type DriveSample = Sample & EngineValues;

export type RoutePoint = Pick<Sample, 'lat' | 'lon' | 'speedMps'>;

export interface DriveTrace {
  /** 20 a second. Empty while the drive's 0-60 is withheld. */
  samples: DriveSample[];
  /** The samples, or while withheld a few evenly spaced points that carry no time. */
  route: RoutePoint[];
}

export interface Track {
  id: string;
  name: string;
  createdAt: number;
  isDemo: boolean;
  course: Course;
  driveCount: number;
}

/** The best valid result among runs that can be compared. */
export interface MeasurementBest {
  kind: MeasurementKind;
  driveId: string;
  startedAt: number;
  /** Always false for `brake` and `reaction`, which rollout does not change. */
  rollout: boolean;
  /** `brake` only. */
  entrySpeedMps: number | null;
  timeMs: number | null;
  distanceM: number | null;
  trapSpeedMps: number | null;
}

export const KMH_HEADLINE = '0–100 km/h';
/** The splits that are marks in their own right to those who read km/h, and so have bests. */
export const KMH_MARKS = ['0–50 km/h', KMH_HEADLINE, '100–200 km/h', '0–200 km/h'];

export interface SplitBest {
  label: string;
  driveId: string;
  startedAt: number;
  rollout: boolean;
  timeMs: number;
}

export interface LapBest {
  trackId: string;
  trackName: string;
  driveId: string;
  startedAt: number;
  timeMs: number;
}

export interface VehicleBests {
  measurements: MeasurementBest[];
  splits: SplitBest[];
  laps: LapBest[];
}

export interface FaultCode {
  code: string;
  readAt: number;
  vehicleId: string | null;
}

export const timesLaps = (mode: DriveMode): boolean => mode === 'lap' || mode === 'bike';
