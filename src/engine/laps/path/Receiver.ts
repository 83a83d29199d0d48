import { clamp, wrapAngle } from '../../math/scalar';
import { distanceBetween } from '../geometry';
import { ODOMETRY, RECEIVER } from '../tuning';
import type { Odometry, TimedPosition } from './Odometry';
import { ScatterGauge } from './ScatterGauge';
import type { Series } from './Series';

const LAG_COUNT = Math.round((RECEIVER.maxLagS - RECEIVER.minLagS) / RECEIVER.lagStepS) + 1;
/** Two-point Gauss quadrature samples this share of a span either side of its middle. */
const GAUSS_OFFSET = 0.5 / Math.sqrt(3);

/** Finds the delay at which one reported quantity best matches the positions. */
class LagSearch {
  private readonly costs = new Array<number>(LAG_COUNT).fill(0);

  add(mismatchM: (lagS: number) => number): void {
    for (let i = 0; i < LAG_COUNT; i++) {
      const sizeM = Math.abs(mismatchM(RECEIVER.minLagS + i * RECEIVER.lagStepS));
      this.costs[i] += Math.min(sizeM, RECEIVER.maxMismatchM) ** 2;
    }
  }

  get lagS(): number {
    const { costs } = this;
    const i = clamp(costs.indexOf(Math.min(...costs)), 1, LAG_COUNT - 2);
    const curvature = costs[i - 1] - 2 * costs[i] + costs[i + 1];
    const between = curvature > 0 ? (costs[i - 1] - costs[i + 1]) / (2 * curvature) : 0;
    return RECEIVER.minLagS + (i + clamp(between, -1, 1)) * RECEIVER.lagStepS;
  }
}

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

  private learnFrom(from: TimedPosition, to: TimedPosition): void {
    const { speed, course } = this.odometry;
    const spanS = to.timeS - from.timeS;
    const chordM = distanceBetween(from, to);
    if (chordM < RECEIVER.minChordM || spanS > 2 * ODOMETRY.chordS) return;
    const middleS = from.timeS + spanS / 2;
    const earlyS = middleS - GAUSS_OFFSET * spanS;
    const lateS = middleS + GAUSS_OFFSET * spanS;
    const meanOf = (series: Series, lagS: number): number =>
      (series.valueAt(earlyS + lagS) + series.valueAt(lateS + lagS)) / 2;
    const isReported = (series: Series): boolean =>
      series.lastTimeS > to.timeS && series.errorAt(middleS) < RECEIVER.maxMismatchM;

    const turning = course.bestBetween(from.timeS, to.timeS);
    const halfTurnRad = (turning.valueAt(lateS) - turning.valueAt(earlyS)) / 2;
    const chordShare = Math.cos(halfTurnRad);
    const alongM = (lagS: number): number =>
      chordM - spanS * chordShare * meanOf(speed.reported, lagS);
    // The faster half of a turn covers more ground, and so pulls the chord its way.
    const speeding = speed.bestBetween(from.timeS, to.timeS);
    const pullRad =
      (halfTurnRad * (speeding.valueAt(lateS) - speeding.valueAt(earlyS)) * spanS) / (2 * chordM);
    const chordRad = Math.atan2(to.eastM - from.eastM, to.northM - from.northM) - pullRad;
    const acrossM = (lagS: number): number =>
      chordM * wrapAngle(chordRad - meanOf(course.reported, lagS));

    if (isReported(speed.reported)) {
      this.speedLag.add(alongM);
      speed.lagS = this.speedLag.lagS;
      this.along.add(
        alongM(speed.lagS),
        spanS * speed.reported.errorAt(middleS + speed.lagS) + (chordM * (1 - chordShare)) / 4,
      );
    }
    if (isReported(course.reported)) {
      this.courseLag.add(acrossM);
      course.lagS = this.courseLag.lagS;
      this.across.add(
        acrossM(course.lagS),
        chordM * course.reported.errorAt(middleS + course.lagS),
      );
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
    this.driftShare =
      this.odometry.speed.lagS > RECEIVER.phoneLikeLagS ? 1 : clamp(scatterShare, 0, 1);
  }
}
