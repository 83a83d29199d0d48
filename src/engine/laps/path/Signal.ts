import { ODOMETRY } from '../tuning';
import type { Lag } from './LagSearch';
import { Series } from './Series';

interface Curve {
  valueAt(timeS: number): number;
  errorOver(fromS: number, toS: number): number;
}

interface SignalTuning {
  noise: number;
  unseenRate: number;
  unseenRateWithMotion: number;
}

/**
 * Speed or course over true time, from whichever source is best at that moment: the receiver's
 * reports, those reports with motion readings filling in between, or the positions alone.
 */
export class Signal {
  /** The reports as they came, on the fixes' time stamps. */
  readonly raw: Series;
  readonly fromPositions: Series;
  lag: Lag = { delayS: 0, smoothingS: 0 };

  /** The reports with the receiver's smoothing undone. */
  private readonly reported: Series;
  private readonly motionSum = new Series(0, 0);
  /** What the reports add to `motionSum`. Good motion readings leave it nearly straight. */
  private readonly unexplained: Series;
  private motionSinceS = Infinity;
  private lastRate = 0;
  private reportedBend = 0;
  private unexplainedBend = 0;

  private readonly plain: Curve = {
    valueAt: (timeS) => this.reported.valueAt(timeS + this.lag.delayS),
    errorOver: (fromS, toS) =>
      this.reported.errorOver(fromS + this.lag.delayS, toS + this.lag.delayS),
  };

  private readonly aided: Curve = {
    valueAt: (timeS) =>
      this.unexplained.valueAt(timeS + this.lag.delayS) + this.motionSum.valueAt(timeS),
    errorOver: (fromS, toS) =>
      this.unexplained.errorOver(fromS + this.lag.delayS, toS + this.lag.delayS),
  };

  constructor(
    private readonly tuning: SignalTuning,
    positionNoise: number,
  ) {
    this.raw = new Series(tuning.noise, tuning.unseenRate);
    this.reported = new Series(tuning.noise, tuning.unseenRate);
    this.unexplained = new Series(tuning.noise, tuning.unseenRateWithMotion);
    this.fromPositions = new Series(positionNoise, tuning.unseenRate);
  }

  report(timeS: number, rawValue: number): void {
    this.raw.add(timeS, rawValue);
    const value = rawValue + this.lag.smoothingS * (rawValue - this.raw.valueAt(timeS - 1));
    const weight = Math.min(1, (timeS - this.reported.lastTimeS) / ODOMETRY.motionTrustS);
    this.reported.add(timeS, value);
    this.unexplained.add(timeS, value - this.motionSum.valueAt(timeS - this.lag.delayS));
    this.reportedBend += weight * (this.reported.lastBend - this.reportedBend);
    this.unexplainedBend += weight * (this.unexplained.lastBend - this.unexplainedBend);
    this.unexplained.noise = Math.max(
      this.tuning.noise,
      ODOMETRY.noisePerBend * this.unexplainedBend,
    );
  }

  /** The rate of change that the motion readings show. */
  addRate(timeS: number, rate: number): void {
    const stepS = timeS - this.motionSum.lastTimeS;
    const isUnbroken = stepS <= ODOMETRY.motionStaleS;
    if (!isUnbroken) this.motionSinceS = timeS;
    const change = isUnbroken ? (stepS * (rate + this.lastRate)) / 2 : 0;
    this.motionSum.add(timeS, this.motionSum.lastValue + change);
    this.lastRate = rate;
  }

  bestBetween(fromS: number, toS: number): Curve {
    const curve = this.motionHelps(fromS, toS) ? this.aided : this.plain;
    return this.fromPositions.errorOver(fromS, toS) < curve.errorOver(fromS, toS)
      ? this.fromPositions
      : curve;
  }

  private motionHelps(fromS: number, toS: number): boolean {
    return (
      this.unexplainedBend < ODOMETRY.motionTrustShare * this.reportedBend &&
      this.motionSinceS < fromS - ODOMETRY.motionTrustS &&
      this.motionSum.lastTimeS > toS - ODOMETRY.motionStaleS
    );
  }
}
