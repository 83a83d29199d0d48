import type { Course } from './laps/types';
import { MPS_PER_MPH } from './units';

export const DRIVE_MODES = ['drag', 'brake', 'lap', 'bike', 'drift', 'free'] as const;
export type DriveMode = (typeof DRIVE_MODES)[number];

export const SENSITIVITIES = ['low', 'normal', 'high'] as const;
export type Sensitivity = (typeof SENSITIVITIES)[number];

export interface EngineOptions {
  mode: DriveMode;
  /** Start the clock and the distance marks 1 ft on. */
  rollout: boolean;
  /** The speed that a braking distance is measured from. */
  entrySpeedMps: number;
  sensitivity: Sensitivity;
  /** Saved courses, so that a return visit keeps its line and sectors. */
  knownCourses: readonly Course[];
}

export const DEFAULT_ENGINE_OPTIONS: EngineOptions = {
  mode: 'drag',
  rollout: false,
  entrySpeedMps: 60 * MPS_PER_MPH,
  sensitivity: 'normal',
  knownCourses: [],
};
