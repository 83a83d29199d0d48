import type { DriveReport } from '../drives/DriveReport';
import { NO_PROGRESS, type DriveTracker, type LiveProgress } from '../drives/DriveTracker';
import type { Estimate } from '../fusion/estimate';
import type { EngineOptions } from '../options';
import type { Fix } from '../readings';
import { endRun } from './endRun';
import { measureBrake } from './measureBrake';
import { measurement } from './measurement';
import { ReportedSpeed } from './ReportedSpeed';
import type { StandstillHint } from './smoothing/window';
import { BRAKE, VALIDITY } from './tuning';
import { LiveValidity } from './validity';

interface Stop {
  startS: number;
  distanceM: number;
  slowestReportMps: number;
  /** When the live speed reached zero. */
  stood: StandstillHint | null;
  /** When the fixes began to report a standstill. */
  reportedStopS: number | null;
  /** How far it was to where the motion readings first put the speed near zero. */
  dipDistanceM: number | null;
  /** The entry speed may not have been reached. */
  onlyGrazed: boolean;
}

/** Starts when the speed falls through the entry speed, and ends once the vehicle has stood. */
export class BrakeRun implements DriveTracker {
  private stop: Stop | null = null;
  private isAboveEntry = false;
  private isReportedAboveEntry = false;
  private grazedS: number | null = null;
  private latest: Estimate | null = null;
  private readonly reported = new ReportedSpeed();
  private readonly validity = new LiveValidity();

  constructor(
    private readonly options: EngineOptions,
    private readonly report: DriveReport,
  ) {}

  addFix(fix: Fix): void {
    this.validity.addFix(fix);
    const { latest } = this;
    if (!latest) return;
    const speedMps = fix.speedMps ?? latest.speedMps;
    const steadyMps = this.reported.add(fix.timeS, speedMps);
    const { entrySpeedMps } = this.options;
    // GPS can start a stop too, in case the motion sensors have misled the live speed.
    if (
      !this.stop &&
      this.isReportedAboveEntry &&
      steadyMps < entrySpeedMps - BRAKE.abandonGainMps
    ) {
      this.start(latest.timeS);
    }
    this.isReportedAboveEntry ||= steadyMps > entrySpeedMps + BRAKE.entryMarginMps;

    const { stop } = this;
    if (!stop) return;
    if (steadyMps < entrySpeedMps) this.isReportedAboveEntry = false;
    // Late speeds from before the entry belong to the run-up.
    if (this.reported.trueAtS(latest.speedLagS) < stop.startS) return;
    if (speedMps < BRAKE.stoppedReportMps) stop.reportedStopS ??= fix.timeS;
    else if (steadyMps > BRAKE.abandonGainMps && !stop.stood) stop.reportedStopS = null;
    stop.slowestReportMps = Math.min(stop.slowestReportMps, steadyMps);
    const hasSettled = fix.timeS - (stop.reportedStopS ?? Infinity) >= BRAKE.settleS;
    if (hasSettled || steadyMps > stop.slowestReportMps + BRAKE.abandonGainMps) this.finish();
  }

  step(estimate: Estimate): LiveProgress {
    const { timeS, speedMps } = estimate;
    const { entrySpeedMps } = this.options;
    const spanS = timeS - (this.latest?.timeS ?? timeS);
    this.latest = estimate;
    if (speedMps > entrySpeedMps + BRAKE.entryMarginMps) this.isAboveEntry = true;
    if (!this.stop && this.isAboveEntry && speedMps < entrySpeedMps) this.start(timeS);
    if (!this.stop) this.startIfGrazed(estimate);
    if (this.stop) this.follow(this.stop, estimate, spanS);
    if (!this.stop) {
      const stage = this.isAboveEntry ? 'above_entry' : 'below_entry';
      return { ...NO_PROGRESS, run: { kind: 'brake', stage, distanceM: 0 } };
    }
    return {
      run: { kind: 'brake', stage: 'braking', distanceM: this.stop.distanceM },
      lap: null,
      invalidReason: this.validity.faultSince(this.stop.startS, timeS),
    };
  }

  finish(): void {
    const { stop, report, latest } = this;
    if (!stop || !latest) return;
    this.stop = null;
    const { stood, reportedStopS, dipDistanceM } = stop;
    const hint =
      stood ?? (reportedStopS === null ? null : { timeS: reportedStopS, isSensed: false });
    if (!hint && dipDistanceM === null) return report.drop();
    const { entrySpeedMps } = this.options;
    // Without a fit, the vehicle drove on or the readings ended before the standstill showed.
    const isBrief = dipDistanceM !== null && !stop.onlyGrazed;
    const distanceM = dipDistanceM ?? stop.distanceM;
    const isKept = endRun(report, 'brake', hint && measureBrake(report.log, entrySpeedMps, hint), {
      measurements: [measurement('brake', false, { distanceM, entrySpeedMps })],
      invalidReason:
        this.validity.faultSince(stop.startS, latest.timeS) ?? (isBrief ? 'unclear_stop' : null),
    });
    if (!isKept) return;
    this.isAboveEntry = this.isReportedAboveEntry = false;
    report.log.forgetBefore(latest.timeS - BRAKE.settleS);
  }

  /** The live speed may just miss an entry speed that was reached, so the fit gets to decide. */
  private startIfGrazed({ timeS, speedMps }: Estimate): void {
    const shortMps = this.options.entrySpeedMps - speedMps;
    if (shortMps < BRAKE.grazeMps) this.grazedS = timeS;
    else if (this.grazedS !== null && shortMps > 2 * BRAKE.grazeMps) {
      this.start(timeS, speedMps * (timeS - this.grazedS));
    }
  }

  private start(startS: number, sinceGrazeM = 0): void {
    this.grazedS = null;
    this.isAboveEntry = this.isReportedAboveEntry = false;
    this.stop = {
      startS,
      distanceM: sinceGrazeM,
      slowestReportMps: Infinity,
      stood: null,
      reportedStopS: null,
      dipDistanceM: null,
      onlyGrazed: sinceGrazeM > 0,
    };
    this.validity.reset();
    this.report.start(startS);
  }

  private follow(
    stop: Stop,
    { timeS, speedMps, still, usesMotion }: Estimate,
    spanS: number,
  ): void {
    if (!stop.stood) stop.distanceM += speedMps * spanS;
    if (usesMotion && speedMps < BRAKE.stoppedReportMps) stop.dipDistanceM ??= stop.distanceM;
    if (still) stop.stood ??= { timeS, isSensed: usesMotion };
    const elapsedS = timeS - stop.startS;
    // Cruising right at the entry speed starts afresh, so that no stop runs out of time.
    const isHovering = speedMps > this.options.entrySpeedMps - BRAKE.entryMarginMps;
    this.isAboveEntry ||= isHovering && elapsedS > BRAKE.hoverS;
    if (
      // If motion readings end with the stop, a late GPS speed is no second run-up.
      (this.isAboveEntry && stop.dipDistanceM === null) ||
      elapsedS > BRAKE.longestS ||
      this.validity.silenceS(timeS) > VALIDITY.gpsGoneS
    ) {
      this.finish();
    }
  }
}
