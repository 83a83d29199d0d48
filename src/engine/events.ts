import type { LiveFrame } from './frames';
import type { LapResults } from './laps/types';
import type { Reading } from './readings';
import type { DriveResult, Sample } from './results';

/** What the engine says. Each drive that starts is later ended or dropped. */
export type EngineEvent =
  | { type: 'frame'; frame: LiveFrame }
  /**
   * `leadIn` is the readings from before the trigger, the one being pushed included. They and all
   * readings pushed until the drive ends give the same result in a fresh engine.
   */
  | { type: 'driveStarted'; startS: number; leadIn: Reading[] }
  | { type: 'sample'; sample: Sample }
  /** The whole list each time, since a later lap can correct an earlier one or the line. */
  | { type: 'lapsChanged'; results: LapResults }
  | { type: 'driveEnded'; result: DriveResult }
  /** The trigger led to nothing worth keeping. */
  | { type: 'driveDropped' };

export type EngineListener = (event: EngineEvent) => void;
