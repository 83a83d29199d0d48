import type { LiveFrame } from '../frames';
import type { Estimate } from '../fusion/estimate';
import type { Fix } from '../readings';

export type LiveProgress = Pick<LiveFrame, 'run' | 'lap' | 'invalidReason'>;

export const NO_PROGRESS: LiveProgress = { run: null, lap: null, invalidReason: null };

/** Decides when one mode's drives start and end, and what they measured. */
export interface DriveTracker {
  /** Fixes come in time order. */
  addFix(fix: Fix): void;
  /** Called for each frame once there is a fix. */
  step(estimate: Estimate, armed: boolean): LiveProgress;
  /** Ends the drive in progress, if there is one. */
  finish(): void;
}
