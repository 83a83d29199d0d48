import { DriveReport } from './drives/DriveReport';
import { NO_PROGRESS, type DriveTracker } from './drives/DriveTracker';
import { OpenDrive } from './drives/OpenDrive';
import type { EngineListener } from './events';
import type { Phase } from './frames';
import { Fusion } from './fusion/Fusion';
import { gpsQualityAt } from './fusion/gpsQuality';
import { NO_PEAKS } from './fusion/PeakTracker';
import { FrameClock } from './input/FrameClock';
import { MotionAverager } from './input/MotionAverager';
import { ReadingGate, type GyroMotion } from './input/ReadingGate';
import { ReadingLog } from './input/ReadingLog';
import { FRAME_CLOCK, LEAD_IN_S } from './input/tuning';
import type { EngineOptions } from './options';
import type { Fix, Reading } from './readings';
import { Arming } from './runs/Arming';
import { BrakeRun } from './runs/BrakeRun';
import { DragRun } from './runs/DragRun';

/** Readings in, frames and results out. It has no clock of its own. */
export class Engine {
  private readonly log = new ReadingLog();
  private readonly gate = new ReadingGate((timeS) => this.log.addClockJump(timeS));
  private readonly frameClock = new FrameClock();
  private readonly averager = new MotionAverager();
  private readonly arming = new Arming();
  private readonly fusion: Fusion;
  private readonly report: DriveReport;
  private tracker: DriveTracker;
  private lastFix: Fix | null = null;
  private lastMotionS = -Infinity;
  private lastFrameS = -Infinity;

  constructor(
    options: EngineOptions,
    private readonly listener: EngineListener,
  ) {
    this.fusion = new Fusion(options.mode);
    this.report = new DriveReport(this.log, listener);
    this.tracker = this.trackerFor(options);
  }

  /** Takes readings in the order of their arrival. */
  push(raw: Reading): void {
    const reading = this.gate.admit(raw);
    this.log.add(raw, reading, this.gate.nowS);
    if (reading?.kind === 'motion') this.addMotion(reading);
    else if (reading && reading.timeS > (this.lastFix?.timeS ?? -Infinity)) this.addFix(reading);
    const isInRun = this.report.startS !== null && !(this.tracker instanceof OpenDrive);
    this.gate.expectsNoPause = isInRun;
    if (!isInRun) this.log.trim(this.gate.nowS, LEAD_IN_S / 10);
  }

  /** Lets a live source's timer keep the frames coming while no reading does. */
  advanceTo(timeS: number): void {
    this.fillFramesBefore(this.gate.clockS(timeS));
  }

  /** Starts a lap, bike, drift or free drive without waiting for the vehicle to move off. */
  startDrive(): void {
    if (this.tracker instanceof OpenDrive && this.lastFrameS > -Infinity) {
      this.tracker.start(this.lastFrameS, true);
    }
  }

  /** Ends the drive in progress. */
  finish(): void {
    this.tracker.finish();
  }

  /** Forgets the mount, and finds it again at the next standstill. */
  calibrate(): void {
    this.fusion.calibrate();
  }

  /** Ends the drive in progress, and keeps the calibration. */
  configure(options: EngineOptions): void {
    this.finish();
    this.fusion.mode = options.mode;
    this.tracker = this.trackerFor(options);
  }

  /** Gives the next drag run a reaction time. */
  setGreenLight(timeS: number | null): void {
    if (this.tracker instanceof DragRun) {
      this.tracker.greenLightS = timeS === null ? null : this.gate.clockS(timeS);
    }
  }

  private trackerFor(options: EngineOptions): DriveTracker {
    if (options.mode === 'drag') return new DragRun(options, this.report);
    if (options.mode === 'brake') return new BrakeRun(options, this.report);
    return new OpenDrive(options, this.report);
  }

  private addMotion(motion: GyroMotion): void {
    this.lastMotionS = motion.timeS;
    this.fillFrames(motion.timeS - FRAME_CLOCK.lateS);
    this.averager.add(motion);
    const hasFrame = this.frameClock.claim(motion.timeS);
    // A reading that the timer has overtaken still has to reach the fusion.
    const step = hasFrame || motion.timeS <= this.lastFrameS ? this.averager.take() : null;
    if (step) this.fusion.addMotion(step);
    if (hasFrame) this.publishFrame(motion.timeS);
  }

  private addFix(fix: Fix): void {
    this.fillFramesBefore(fix.timeS);
    this.lastFix = fix;
    this.fusion.addFix(fix);
    this.tracker.addFix(fix);
  }

  private fillFramesBefore(timeS: number): void {
    const expectsMotion = timeS - this.lastMotionS < 1;
    this.fillFrames(expectsMotion ? timeS - FRAME_CLOCK.timerGraceS : timeS);
  }

  private fillFrames(untilS: number): void {
    for (let timeS; (timeS = this.frameClock.nextBefore(untilS)) !== null;)
      this.publishFrame(timeS);
  }

  private publishFrame(timeS: number): void {
    this.lastFrameS = timeS;
    const estimate = this.fusion.estimate(timeS);
    const gpsQuality = gpsQualityAt(timeS, this.lastFix);
    const hAccM = this.lastFix?.hAccM ?? null;
    // Fixes may only be late, and the motion readings know a standstill without them.
    const isKnown = gpsQuality !== 'none' || estimate?.usesMotion;
    const armed = this.arming.update(timeS, isKnown ? estimate : null);
    const progress = estimate ? this.tracker.step(estimate, armed) : NO_PROGRESS;
    if (estimate) this.report.addSample(estimate, hAccM);

    let phase: Phase = armed && (estimate?.speedMps ?? 0) < 1 ? 'armed' : 'idle';
    if (gpsQuality === 'none') phase = 'waiting_for_gps';
    if (this.report.startS !== null) phase = 'recording';
    const { peaks, distanceM, topSpeedMps } = this.report.summary;
    const frame = {
      timeS,
      phase,
      speedMps: estimate?.speedMps ?? null,
      longG: estimate?.longG ?? null,
      latG: estimate?.latG ?? null,
      leanDeg: estimate?.leanDeg ?? null,
      peaks: peaks ?? NO_PEAKS,
      totals: { distanceM, topSpeedMps },
      hAccM,
      gpsQuality,
      calibration: this.fusion.calibrationAt(timeS),
      calibrationProgress: this.fusion.calibrationProgress,
      ...progress,
    };
    this.listener({ type: 'frame', frame });
  }
}
