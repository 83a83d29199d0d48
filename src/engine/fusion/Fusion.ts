import type { CalibrationState } from '../frames';
import type { MotionStep } from '../input/MotionAverager';
import { clamp } from '../math/scalar';
import type { DriveMode } from '../options';
import type { Fix } from '../readings';
import type { Estimate } from './estimate';
import { GpsTracker } from './GpsTracker';
import { alignAtRest, alignOnTheMove } from './inertial/alignment';
import { FixPool } from './inertial/FixPool';
import { InertialFilter } from './inertial/InertialFilter';
import { Receiver } from './inertial/Receiver';
import { MotionWindow } from './MotionWindow';
import { ALIGNMENT, CALIBRATION, GPS_AIDING, MOTION } from './tuning';

/**
 * The vehicle's state from what has arrived so far. The inertial filter gives it whenever it can
 * be aligned and agrees with GPS, and GPS alone stands in otherwise.
 */
export class Fusion {
  /** 0 to 1, while a standstill is being averaged. */
  calibrationProgress = 0;
  private readonly gps = new GpsTracker();
  private readonly motion = new MotionWindow();
  private readonly pool = new FixPool(GPS_AIDING.speedPoolS);
  private readonly receiver = new Receiver();
  private filter: InertialFilter | null = null;
  private recentFixes: Fix[] = [];
  private steadySinceS: number | null = null;
  private nextAlignmentS = -Infinity;
  private backOffS = 0;

  constructor(public mode: DriveMode) {}

  addFix(received: Fix): void {
    this.gps.addFix(received);
    const fix = this.pool.add(received);
    if (!fix) return;
    this.recentFixes.push(fix);
    while (this.recentFixes[0].timeS < fix.timeS - ALIGNMENT.windowS) this.recentFixes.shift();
    if (!this.hasMotionAt(fix.timeS)) return;
    if (this.filter) this.filter.addFix(fix);
    else if (fix.timeS >= this.nextAlignmentS) this.tryStartOnTheMove(fix.timeS);
    this.dropFilterIfLost(fix.timeS);
  }

  addMotion(step: MotionStep): void {
    if (step.durationS > MOTION.longestBridgeS) this.calibrate();
    this.motion.add(step);
    if (this.filter) this.filter.addMotion(step, this.mode);
    else this.tryStartAtRest(step.timeS);
    this.dropFilterIfLost(step.timeS);
  }

  /** Forgets the mount. */
  calibrate(): void {
    this.filter?.bequeathLag();
    this.filter = null;
    this.steadySinceS = null;
    this.calibrationProgress = 0;
  }

  calibrationAt(timeS: number): CalibrationState {
    if (!this.hasMotionAt(timeS)) return 'unavailable';
    if (this.filter) return this.filter.knowsForward ? 'calibrated' : 'levelled';
    return this.steadySinceS === null ? 'uncalibrated' : 'calibrating';
  }

  /** Null until the first fix. */
  estimate(timeS: number): Estimate | null {
    const fromGps = this.gps.estimate(timeS);
    if (!fromGps || !this.filter || !this.hasMotionAt(timeS)) return fromGps;
    return this.filter.estimate(timeS, fromGps, this.mode);
  }

  private hasMotionAt(timeS: number): boolean {
    return timeS - (this.motion.latest?.timeS ?? -Infinity) <= MOTION.longestGapS;
  }

  private tryStartAtRest(timeS: number): void {
    const { motion } = this;
    const steadyS = clamp(
      timeS - (this.steadySinceS ?? timeS),
      2 * MOTION.blockS,
      CALIBRATION.durationS,
    );
    const isParked = (this.gps.reportedSpeedMps ?? 0) < CALIBRATION.stillReportMps;
    const rest = isParked ? motion.steadyOver(steadyS) : null;
    const start = rest && alignAtRest(timeS, rest, motion);
    this.steadySinceS = start ? (this.steadySinceS ?? timeS) : null;
    this.calibrationProgress = Math.min(
      1,
      (timeS - (this.steadySinceS ?? timeS)) / CALIBRATION.durationS,
    );
    if (start && this.calibrationProgress === 1) {
      this.filter = new InertialFilter(start, null, this.receiver, motion);
    }
  }

  private tryStartOnTheMove(timeS: number): void {
    this.nextAlignmentS = timeS + ALIGNMENT.retryS;
    const { motion, receiver } = this;
    const found = alignOnTheMove(motion.steps, this.recentFixes);
    if (!found) return;
    receiver.expectLag(found.lagS);
    // The start lies some seconds back, so the filter first catches up with the readings since.
    const filter = new InertialFilter(found.start, found.compass, receiver, motion);
    const fixes = this.recentFixes.filter((fix) => fix.timeS > filter.startS);
    for (const step of motion.steps.filter(({ timeS: stepS }) => stepS > filter.startS)) {
      while (fixes.length > 0 && fixes[0].timeS < step.timeS) filter.addFix(fixes.splice(0, 1)[0]);
      filter.addMotion(step, this.mode);
    }
    fixes.forEach((fix) => filter.addFix(fix));
    this.filter = filter;
  }

  private dropFilterIfLost(timeS: number): void {
    if (!this.filter?.isLost) return;
    const wasProven = timeS - this.filter.startS > ALIGNMENT.provenS;
    this.backOffS = wasProven ? 0 : Math.min(2 * this.backOffS + 1, ALIGNMENT.longestBackOffS);
    this.nextAlignmentS = timeS + this.backOffS;
    this.calibrate();
    this.receiver.forgetNoise();
  }
}
