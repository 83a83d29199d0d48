import type { DriveReport } from '../drives/DriveReport';
import { NO_PROGRESS, type DriveTracker, type LiveProgress } from '../drives/DriveTracker';
import type { Estimate } from '../fusion/estimate';
import type { EngineOptions } from '../options';
import type { Fix } from '../readings';
import type { MeasurementKind } from '../results';
import { DragFinish } from './DragFinish';
import { endRun } from './endRun';
import { measureDrag } from './measureDrag';
import { measurement } from './measurement';
import { LiveMarks } from './LiveMarks';
import { ReportedSpeed } from './ReportedSpeed';
import type { StandstillHint } from './smoothing/window';
import { DRAG, START, VALIDITY } from './tuning';
import { LiveValidity } from './validity';

/** Starts a drag run on a launch from a standstill, and ends it by itself. */
export class DragRun implements DriveTracker {
  /** When the next run's green light shows. */
  greenLightS: number | null = null;
  private run: { marks: LiveMarks; finish: DragFinish; movedOff: StandstillHint } | null = null;
  /** A finished run's vehicle is still moving, however recently it stood. */
  private mustStopFirst = false;
  private readonly reported = new ReportedSpeed();
  private readonly validity = new LiveValidity();
  private latest: Estimate | null = null;
  private pushFrames = 0;
  private lastMovingS = 0;

  constructor(
    private readonly options: EngineOptions,
    private readonly report: DriveReport,
  ) {}

  addFix(fix: Fix): void {
    this.validity.addFix(fix);
    const { latest, reported } = this;
    const speedMps = reported.add(fix.timeS, fix.speedMps ?? latest?.speedMps ?? 0);
    // Late speeds from before the launch belong to whatever the vehicle did then.
    const trueAtS = reported.trueAtS(latest?.speedLagS ?? 0);
    if (!this.run || trueAtS < this.run.movedOff.timeS) return;
    this.run.finish.addReport(fix.timeS, speedMps, reported.highestMps);
    if (this.run.finish.isOver) this.finish();
  }

  step(estimate: Estimate, armed: boolean): LiveProgress {
    const { timeS } = estimate;
    this.latest = estimate;
    if (estimate.still) this.mustStopFirst = false;
    if (!this.run && this.isLaunch(estimate) && armed && !this.mustStopFirst) this.start(estimate);
    if (!this.run) return NO_PROGRESS;
    const { marks } = this.run;
    const startS = this.run.movedOff.timeS;
    // If motion readings stop just after a launch, GPS may not yet have noticed it.
    const isGpsBehind =
      this.run.movedOff.isSensed && !estimate.usesMotion && timeS - startS < START.latestReportS;
    if (!estimate.still || isGpsBehind) this.lastMovingS = timeS;
    if (
      timeS - this.lastMovingS > START.armAfterS / 2 ||
      timeS - startS > DRAG.longestS ||
      this.validity.silenceS(timeS) > VALIDITY.gpsGoneS
    ) {
      this.finish();
      return NO_PROGRESS;
    }
    const run = marks.advance(timeS, estimate.speedMps);
    return { run, lap: null, invalidReason: this.validity.faultSince(startS, timeS) };
  }

  finish(): void {
    const { run, report, latest } = this;
    if (!run || !latest) return;
    this.run = null;
    if (report.summary.topSpeedMps < DRAG.slowestRunMps) return report.drop();
    const findings = measureDrag(report.log, {
      movedOff: run.movedOff,
      rollout: this.options.rollout,
      greenLightS: this.greenLightS,
    });
    const liveMarks = Object.entries(run.marks.marksMs) as [MeasurementKind, number][];
    const isKept = endRun(report, 'drag', findings, {
      measurements: liveMarks.map(([kind, timeMs]) => measurement(kind, false, { timeMs })),
      invalidReason: this.validity.faultSince(run.movedOff.timeS, latest.timeS),
    });
    if (!isKept) return;
    this.greenLightS = null;
    this.mustStopFirst = true;
    report.log.forgetBefore(latest.timeS - START.armAfterS);
  }

  private isLaunch({ longG, latG, speedMps }: Estimate): boolean {
    const scale = START.scaleBySensitivity[this.options.sensitivity];
    const isPushed = Math.hypot(longG ?? 0, latG ?? 0) > START.triggerG * scale;
    this.pushFrames = isPushed ? this.pushFrames + 1 : 0;
    return this.pushFrames >= START.pushFrames || speedMps > START.triggerSpeedMps * scale;
  }

  private start({ timeS, movedOffS, usesMotion }: Estimate): void {
    const startS = Math.min(movedOffS, timeS);
    const marks = new LiveMarks(startS, this.options.rollout);
    this.run = {
      marks,
      finish: new DragFinish(),
      movedOff: { timeS: startS, isSensed: usesMotion },
    };
    this.lastMovingS = timeS;
    this.validity.reset();
    this.report.start(startS);
  }
}
