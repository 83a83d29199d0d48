import type { EngineListener } from '../events';
import type { Estimate } from '../fusion/estimate';
import type { ReadingLog } from '../input/ReadingLog';
import type { DriveMode } from '../options';
import type { DriveResult, DriveSummary, MotionUse } from '../results';
import { SampleSummary } from './SampleSummary';

export const motionUseOf = (share: number): MotionUse =>
  share > 0.9 ? 'full' : share > 0.02 ? 'partial' : 'none';

/** Tells the listener of a drive's start, samples and end, and keeps its running totals. */
export class DriveReport {
  /** Null between drives. */
  startS: number | null = null;
  private totals = new SampleSummary();
  private frames = 0;
  private motionFrames = 0;

  constructor(
    readonly log: ReadingLog,
    readonly listener: EngineListener,
  ) {}

  /** Of the drive in progress, or else the last. */
  get summary(): DriveSummary {
    return this.totals.summary;
  }

  start(startS: number): void {
    this.startS = startS;
    this.totals = new SampleSummary();
    this.frames = this.motionFrames = 0;
    this.log.trim(startS, 0);
    this.listener({ type: 'driveStarted', startS, leadIn: this.log.raw() });
  }

  addSample(estimate: Estimate, hAccM: number | null): void {
    if (this.startS === null) return;
    const { timeS, lat, lon, speedMps, longG, latG, leanDeg } = estimate;
    const tMs = Math.round((timeS - this.startS) * 1000);
    const sample = { tMs, lat, lon, speedMps, hAccM, longG, latG, leanDeg };
    this.totals.add(sample);
    this.frames += 1;
    if (estimate.usesMotion) this.motionFrames += 1;
    this.listener({ type: 'sample', sample });
  }

  /** `findings` go over what the live samples say. */
  end(mode: DriveMode, findings: Partial<DriveResult>): void {
    if (this.startS === null) return;
    const result: DriveResult = {
      ...this.summary,
      mode,
      startS: this.startS,
      slopePct: null,
      slopeWarning: false,
      invalidReason: null,
      motionUse: motionUseOf(this.motionFrames / this.frames),
      measurements: [],
      course: null,
      laps: [],
      smoothedSamples: null,
      ...findings,
    };
    this.startS = null;
    this.listener({ type: 'driveEnded', result });
  }

  drop(): void {
    this.startS = null;
    this.listener({ type: 'driveDropped' });
  }
}
