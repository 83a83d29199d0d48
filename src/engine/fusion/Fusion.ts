import type { CalibrationState } from '../frames';
import type { MotionStep } from '../input/MotionAverager';
import type { DriveMode } from '../options';
import type { Fix } from '../readings';
import type { Estimate } from './estimate';
import { GpsTracker } from './GpsTracker';

/** Turns fixes and motion steps into the vehicle's state, from what has arrived so far. */
export class Fusion {
  calibrationProgress = 0;
  private readonly gps = new GpsTracker();

  constructor(public mode: DriveMode) {}

  addFix(fix: Fix): void {
    this.gps.addFix(fix);
  }

  addMotion(_step: MotionStep): void {}

  calibrate(): void {}

  calibrationAt(_timeS: number): CalibrationState {
    return 'unavailable';
  }

  estimate(timeS: number): Estimate | null {
    return this.gps.estimate(timeS);
  }
}
