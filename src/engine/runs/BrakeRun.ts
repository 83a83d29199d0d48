import type { DriveReport } from '../drives/DriveReport';
import { NO_PROGRESS, type DriveTracker, type LiveProgress } from '../drives/DriveTracker';
import type { Estimate } from '../fusion/estimate';
import type { EngineOptions } from '../options';
import type { Fix } from '../readings';
import { measureBrake } from './measureBrake';
import { measurement } from './measurement';
import { BRAKE, VALIDITY } from './tuning';
import { LiveValidity } from './validity';

interface Stop {
  startS: number;
  distanceM: number;
  /** The lowest reported speed, and how many fixes in a row have been well above it. */
  slowestMps: number;
  gains: number;
  hasStood: boolean;
  /** When the fixes began to report a standstill. */
  reportedStopS: number | null;
}

/** Starts when the speed falls through the entry speed, and ends once the vehicle has stood. */
export class BrakeRun implements DriveTracker {
  private stop: Stop | null = null;
  private isAboveEntry = false;
  private reportedMps = 0;
  private latest: Estimate | null = null;
  private readonly validity = new LiveValidity();

  constructor(
    private readonly options: EngineOptions,
    private readonly report: DriveReport,
  ) {}

  addFix(fix: Fix): void {
    this.validity.addFix(fix);
    const { stop, reportedMps: previousMps } = this;
    const speedMps = fix.speedMps ?? this.latest?.speedMps ?? 0;
    this.reportedMps = speedMps;
    if (!stop) return;
    if (speedMps < BRAKE.stoppedReportMps) stop.reportedStopS ??= fix.timeS;
    else if (!stop.hasStood) stop.reportedStopS = null;
    const reportedStopS = fix.timeS - (stop.reportedStopS ?? Infinity);
    stop.hasStood ||= reportedStopS >= BRAKE.settleS;
    // The slowest is taken over two fixes, so that one wild speed neither sets nor passes it.
    stop.slowestMps = Math.min(stop.slowestMps, Math.max(speedMps, previousMps));
    stop.gains = speedMps > stop.slowestMps + BRAKE.abandonGainMps ? stop.gains + 1 : 0;
    if (reportedStopS >= BRAKE.settleS || stop.gains >= 2) this.finish();
  }

  step(estimate: Estimate): LiveProgress {
    const { timeS, speedMps } = estimate;
    const { entrySpeedMps } = this.options;
    const spanS = timeS - (this.latest?.timeS ?? timeS);
    this.latest = estimate;
    if (speedMps > entrySpeedMps + BRAKE.entryMarginMps) this.isAboveEntry = true;
    if (!this.stop && this.isAboveEntry && speedMps < entrySpeedMps) this.start(estimate);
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
    if (!stop.hasStood) return report.drop();
    const { entrySpeedMps } = this.options;
    const findings = measureBrake(report.log, entrySpeedMps);
    const liveFault = this.validity.faultSince(stop.startS, latest.timeS);
    if (findings) {
      report.end('brake', findings);
    } else if (liveFault) {
      // GPS missed the stop, so all that is left is what the cockpit showed.
      const values = { distanceM: stop.distanceM, entrySpeedMps };
      report.end('brake', {
        measurements: [measurement('brake', false, values)],
        invalidReason: liveFault,
      });
    } else {
      return report.drop();
    }
    report.log.forgetBefore(latest.timeS - BRAKE.settleS);
  }

  private start({ timeS }: Estimate): void {
    this.isAboveEntry = false;
    this.stop = {
      startS: timeS,
      distanceM: 0,
      slowestMps: Infinity,
      gains: 0,
      hasStood: false,
      reportedStopS: null,
    };
    this.validity.reset();
    this.report.start(timeS);
  }

  private follow(stop: Stop, { timeS, speedMps, still }: Estimate, spanS: number): void {
    if (!stop.hasStood) stop.distanceM += speedMps * spanS;
    stop.hasStood ||= still;
    if (
      this.isAboveEntry ||
      timeS - stop.startS > BRAKE.longestS ||
      this.validity.silenceS(timeS) > VALIDITY.gpsGoneS
    ) {
      this.finish();
    }
  }
}
