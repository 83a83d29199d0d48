import { clamp, wrapAngle } from '../../math/scalar';
import { distanceBetween, type TimedPosition } from '../geometry';
import { ODOMETRY, RECEIVER } from '../tuning';
import { LagSearch } from './LagSearch';
import type { Odometry } from './Odometry';
import { ScatterGauge } from './ScatterGauge';
import type { Series } from './Series';

/** Two-point Gauss quadrature samples this share of a span either side of its middle. */
const GAUSS_OFFSET = 0.5 / Math.sqrt(3);

/** Learns how late and how noisy this receiver is, by comparing its positions with its velocity. */
export class Receiver {
  /** White noise in a position, along the direction of travel and across it. */
  alongScatterM: number = RECEIVER.phoneScatterM;
  acrossScatterM: number = RECEIVER.phoneScatterM;
  /** 1 for a phone, whose drift is taken out, down to 0 for a logger, whose positions stand. */
  driftShare = 1;
  /** Odometry error per second beyond what its own samples suggest. */
  extraErrorM: number = RECEIVER.maxMismatchM;

  private readonly speedLag = new LagSearch();
  private readonly courseLag = new LagSearch();
  private readonly along = new ScatterGauge();
  private readonly across = new ScatterGauge();
  /** Positions about a second apart, waiting for the velocity reports that cover every lag. */
  private readonly waiting: TimedPosition[] = [];
  private chordCount = 0;

  constructor(private readonly odometry: Odometry) {}

  addPosition(position: TimedPosition): void {
    const { waiting } = this;
    const last = waiting[waiting.length - 1];
    if (last && position.timeS - last.timeS < ODOMETRY.chordS) return;
    waiting.push(position);
    while (waiting.length > 1 && position.timeS - waiting[1].timeS > RECEIVER.maxLagS) {
      this.learnFrom(waiting[0], waiting[1]);
      waiting.shift();
    }
  }

  /** Takes back the latest position. */
  removePosition(position: TimedPosition): void {
    if (position === this.waiting[this.waiting.length - 1]) this.waiting.pop();
  }

  private learnFrom(from: TimedPosition, to: TimedPosition): void {
    const { speed, course } = this.odometry;
    const spanS = to.timeS - from.timeS;
    const chordM = distanceBetween(from, to);
    if (chordM < RECEIVER.minChordM || spanS > 2 * ODOMETRY.chordS) return;
    const middleS = from.timeS + spanS / 2;
    const earlyS = middleS - GAUSS_OFFSET * spanS;
    const lateS = middleS + GAUSS_OFFSET * spanS;
    const meanOf = (series: Series, delayS: number): number =>
      (series.valueAt(earlyS + delayS) + series.valueAt(lateS + delayS)) / 2;
    const isReported = (series: Series): boolean =>
      series.lastTimeS > to.timeS && series.errorAt(middleS) < RECEIVER.maxMismatchM;

    const turning = course.bestBetween(from.timeS, to.timeS);
    const halfTurnRad = (turning.valueAt(lateS) - turning.valueAt(earlyS)) / 2;
    const chordShare = Math.cos(halfTurnRad);
    const alongM = (delayS: number): number =>
      chordM - spanS * chordShare * meanOf(speed.raw, delayS);
    // The faster half of a turn covers more ground, and so pulls the chord its way.
    const speeding = speed.bestBetween(from.timeS, to.timeS);
    const pullRad =
      (halfTurnRad * (speeding.valueAt(lateS) - speeding.valueAt(earlyS)) * spanS) / (2 * chordM);
    const chordRad = Math.atan2(to.eastM - from.eastM, to.northM - from.northM) - pullRad;
    const acrossM = (delayS: number): number =>
      chordM * wrapAngle(chordRad - meanOf(course.raw, delayS));

    if (isReported(speed.raw)) {
      const leftM = this.speedLag.add(alongM);
      speed.lag = this.speedLag.lag;
      const errorM = spanS * speed.raw.errorAt(middleS + speed.lag.delayS);
      this.along.add(leftM, errorM + (chordM * (1 - chordShare)) / 4);
    }
    if (isReported(course.raw)) {
      const leftM = this.courseLag.add(acrossM);
      course.lag = this.courseLag.lag;
      this.across.add(leftM, chordM * course.raw.errorAt(middleS + course.lag.delayS));
    }
    if (++this.chordCount >= RECEIVER.settledCount) this.judgeNoise();
  }

  private judgeNoise(): void {
    const { along, across } = this;
    const { minScatterM, phoneScatterM, loggerScatterM, phoneLikeScatterM } = RECEIVER;
    const gauges = [along, across].filter((gauge) => gauge.isSettled);
    const wanderM = Math.max(0, ...gauges.map((gauge) => gauge.wanderM));
    this.extraErrorM = Math.sqrt(Math.max(0, wanderM ** 2 - RECEIVER.explainedMismatchM ** 2));
    if (gauges.length === 0) {
      // Positions alone can't be told from their drift.
      this.driftShare = 0;
      return;
    }
    const leastM = Math.max(minScatterM, Math.min(...gauges.map((gauge) => gauge.scatterM)));
    this.acrossScatterM = across.isSettled ? leastM : Math.min(leastM, phoneScatterM);
    // Time stamps that jitter scatter the positions along the road only.
    const hasJitter =
      along.isSettled && along.scatterM > RECEIVER.jitterRatio * this.acrossScatterM;
    this.alongScatterM = hasJitter ? along.scatterM : leastM;

    // Only scatter across the road is sure to be noise in the positions themselves.
    const scatterShare = across.isSettled
      ? (leastM - loggerScatterM) / (phoneLikeScatterM - loggerScatterM)
      : 0;
    const { delayS, smoothingS } = this.odometry.speed.lag;
    this.driftShare = delayS + smoothingS > RECEIVER.phoneLikeLagS ? 1 : clamp(scatterShare, 0, 1);
  }
}
