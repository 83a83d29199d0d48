import type { Estimate } from '../fusion/estimate';
import { LapTimer } from '../laps/LapTimer';
import { LocalPlane } from '../math/LocalPlane';
import type { EngineOptions } from '../options';
import type { Fix } from '../readings';
import type { DriveReport } from './DriveReport';
import { NO_PROGRESS, type DriveTracker, type LiveProgress } from './DriveTracker';
import { OPEN_DRIVE } from './tuning';

/** A lap, bike, drift or free drive: from moving off until a long standstill or Stop. */
export class OpenDrive implements DriveTracker {
  private lapTimer: LapTimer | null = null;
  private lastFix: Fix | null = null;
  private origin: LocalPlane | null = null;
  private hasLeftOrigin = false;
  private lastMovingS = 0;
  private byHand = false;
  /** After Stop, the next drive waits for a standstill. */
  private stoppedUnderWay = false;

  constructor(
    private readonly options: EngineOptions,
    private readonly report: DriveReport,
  ) {}

  addFix(fix: Fix): void {
    this.lastFix = fix;
    this.lapTimer?.addFix(fix);
  }

  step(estimate: Estimate): LiveProgress {
    const { timeS, still, speedMps } = estimate;
    if (still) this.stoppedUnderWay = false;
    if (this.report.startS === null) {
      if (this.stoppedUnderWay || speedMps < OPEN_DRIVE.startSpeedMps) return NO_PROGRESS;
      this.start(timeS, false);
    }
    if (!still) this.lastMovingS = timeS;
    this.origin ??= new LocalPlane(estimate.lat, estimate.lon);
    this.hasLeftOrigin ||=
      this.report.summary.distanceM > OPEN_DRIVE.shortestM &&
      Math.hypot(this.origin.eastM(estimate.lon), this.origin.northM(estimate.lat)) >
        OPEN_DRIVE.shortestM / 2;
    const isKept = this.hasLeftOrigin || this.byHand;
    const patienceS = isKept ? OPEN_DRIVE.endAfterStillS : OPEN_DRIVE.dropAfterStillS;
    if (timeS - this.lastMovingS >= patienceS) {
      this.finish();
      return NO_PROGRESS;
    }
    this.lapTimer?.addState(estimate);
    return { ...NO_PROGRESS, lap: this.lapTimer?.live(timeS) ?? null };
  }

  start(timeS: number, byHand: boolean): void {
    if (this.report.startS !== null) return;
    const { mode, knownCourses } = this.options;
    this.byHand = byHand;
    this.lastMovingS = timeS;
    this.origin = null;
    this.hasLeftOrigin = false;
    this.report.start(timeS);
    if (mode !== 'lap' && mode !== 'bike') return;
    this.lapTimer = new LapTimer(knownCourses, (results) =>
      this.report.listener({ type: 'lapsChanged', results }),
    );
    if (this.lastFix) this.lapTimer.addFix(this.lastFix);
  }

  finish(): void {
    if (this.report.startS === null) return;
    const lapResults = this.lapTimer?.finish();
    this.lapTimer = null;
    this.stoppedUnderWay = true;
    if (this.hasLeftOrigin) this.report.end(this.options.mode, lapResults ?? {});
    else this.report.drop();
  }
}
