import { clamp, lerp, wrapAngle } from '../../math/scalar';
import { mean, steps } from '../../math/series';
import {
  dot,
  type Vector,
  levelLength,
  levelUnit,
  meanVector,
  minus,
  plusScaled,
  unit,
} from '../../math/vector';
import type { Fix } from '../../readings';
import { RAD_PER_DEG } from '../../units';
import { GPS_AIDING, NAVIGATOR } from '../tuning';
import type { Compass } from './Compass';
import type { Navigator } from './Navigator';
import type { Receiver } from './Receiver';
import { SMOOTHING, SPEED_LAG, VELOCITY } from './states';

/** Slopes are taken over at least this much time each way, or they would be vibration. */
const SLOPE_REACH_S = 0.2;

/** A low-pass filter averages the past at these multiples of its time constant, in equal parts. */
const FILTER_TAPS = [0.09, 0.29, 0.54, 0.88, 1.41, 2.79];

/** Applies GPS speeds and headings at the past time when they were true, and learns that lag. */
export class SpeedAiding {
  private readonly startLagS: number;
  private last: Fix | null = null;

  constructor(
    private readonly navigator: Navigator,
    private readonly receiver: Receiver,
  ) {
    this.startLagS = receiver.speedLag.meanS;
    navigator.covariance.addVariance(SPEED_LAG, receiver.speedLag.variance);
    navigator.covariance.addVariance(SMOOTHING, GPS_AIDING.smoothingSigma ** 2);
  }

  get lagS(): number {
    const lagS = this.startLagS + this.navigator.corrections[SPEED_LAG];
    return clamp(lagS, GPS_AIDING.shortestLagS, GPS_AIDING.longestLagS);
  }

  private get smoothingShare(): number {
    return clamp(this.navigator.corrections[SMOOTHING], -0.2, 1.2);
  }

  get lagVariance(): number {
    return this.navigator.covariance.variance(SPEED_LAG);
  }

  /** Returns how far the speed was from the filter's, or null if it said nothing new. */
  addSpeed(fix: Fix, ahead: Vector | null): number | null {
    const { navigator, receiver, last } = this;
    const { timeS, speedMps } = fix;
    this.last = fix;
    if (speedMps === null || timeS - this.lagS < navigator.history.oldestS) return null;
    const spanS = timeS - (last?.timeS ?? timeS);
    navigator.covariance.addVariance(SPEED_LAG, NAVIGATOR.lagWalk ** 2 * spanS);
    const axis = this.slowAxis(navigator.history.at(timeS - this.lagS), ahead);
    const delayedAt = (lagS: number): number => {
      const velocity = navigator.history.at(timeS - lagS);
      return axis ? dot(velocity, axis) : levelLength(velocity);
    };
    const filteredAt = (lagS: number): number =>
      mean(FILTER_TAPS.map((tap) => delayedAt(tap * lagS)));
    const { smoothingShare } = this;
    const speedAt = (lagS: number): number =>
      lerp(delayedAt(lagS), filteredAt(lagS), smoothingShare);
    if (speedMps === last?.speedMps && speedMps > GPS_AIDING.slowestSpeedMps) {
      const changeMps = Math.abs(delayedAt(this.lagS) - delayedAt(this.lagS + spanS));
      if (changeMps > GPS_AIDING.staleChangeMps) receiver.expectRoughness();
      return null;
    }
    const [lagS, reachS] = this.likeliestLag(speedMps, speedAt);
    const trueAtS = timeS - lagS;
    const [delayedMps, filteredMps] = [delayedAt(lagS), filteredAt(lagS)];
    const expectedMps = lerp(delayedMps, filteredMps, smoothingShare);
    const missMps = speedMps - expectedMps;
    const [x, y] = axis ?? unit(navigator.history.at(trueAtS));
    const weights = navigator.history.weightsAt(trueAtS, x, y);
    if (speedMps < GPS_AIDING.slowestSpeedMps) {
      // Just after a launch, a zero says only that the speed is late, or stale as well.
      const isBehindLaunch = delayedAt(GPS_AIDING.longestLagS + 1) < GPS_AIDING.slowestSpeedMps;
      if (isBehindLaunch && missMps < -GPS_AIDING.slowestSpeedMps) return null;
      const sigmaMps = receiver.isRough ? GPS_AIDING.slowestSpeedMps : GPS_AIDING.creepSigmaMps;
      navigator.observe(weights, missMps, sigmaMps ** 2, GPS_AIDING.outlierSigmas);
      return missMps;
    }
    const [later, earlier] = [speedAt(lagS + reachS), speedAt(lagS - reachS)];
    const slope = (later - earlier) / (2 * reachS);
    const bendMps =
      ((later + earlier) / 2 - expectedMps) * Math.min(1, this.lagVariance / reachS ** 2);
    weights.push([SPEED_LAG, slope], [SMOOTHING, filteredMps - delayedMps]);
    // A rough receiver's lag varies from fix to fix.
    const jitter = receiver.isRough ? (slope / GPS_AIDING.roughDoublesMps2) ** 2 : 0;
    const variance =
      receiver.speed.variance * (1 + jitter) +
      bendMps ** 2 +
      navigator.speedVariancePerS * navigator.history.unheldS(trueAtS);
    const residual = missMps + slope * (lagS - this.lagS);
    receiver.speed.learn(navigator.observe(weights, residual, variance, GPS_AIDING.outlierSigmas));
    return missMps;
  }

  /** Returns how far the heading was from the filter's, as a sideways speed. */
  addHeading({ timeS, headingDeg, speedMps }: Fix, compass: Compass): number | null {
    const { navigator, receiver } = this;
    const trueAtS = timeS - this.lagS;
    if (headingDeg === null || trueAtS < navigator.history.oldestS) return null;
    const delayed = navigator.history.at(trueAtS);
    const filtered = meanVector(
      FILTER_TAPS.map((tap) => navigator.history.at(timeS - tap * this.lagS)),
    );
    const velocity = plusScaled(delayed, minus(filtered, delayed), this.smoothingShare);
    const pastMps = levelLength(velocity);
    if (Math.min(pastMps, speedMps ?? pastMps) < GPS_AIDING.slowestHeadingMps) return null;
    const rightMps = pastMps * wrapAngle(headingDeg * RAD_PER_DEG - compass.courseOf(velocity));
    const [x, y] = unit(velocity);
    const change = minus(
      navigator.history.at(trueAtS + SLOPE_REACH_S),
      navigator.history.at(trueAtS - SLOPE_REACH_S),
    );
    const rightMps2 = (change[0] * y - change[1] * x) / (2 * SLOPE_REACH_S);
    const lagVariance =
      this.lagVariance + (receiver.isRough ? GPS_AIDING.roughHeadingLagS ** 2 : 0);
    const variance = receiver.sideways.variance + lagVariance * rightMps2 ** 2;
    const weights = navigator.history.weightsAt(trueAtS, y, -x);
    receiver.sideways.learn(
      navigator.observe(weights, rightMps, variance, GPS_AIDING.outlierSigmas),
    );
    return rightMps;
  }

  /** When the velocity is too small to be sure of its direction, the vehicle is going forward. */
  private slowAxis(velocity: Vector, ahead: Vector | null): Vector | null {
    const { covariance } = this.navigator;
    const sigmaMps = Math.sqrt(covariance.variance(VELOCITY) + covariance.variance(VELOCITY + 1));
    const isUnsure = levelLength(velocity) < GPS_AIDING.unsureSigmas * sigmaMps;
    return ahead && isUnsure ? levelUnit(ahead) : null;
  }

  /**
   * While the lag is unsure, speed is far from linear in it, above all across a launch. So the
   * measurement is linearised where it and the present belief together put the lag.
   */
  private likeliestLag(speedMps: number, speedAt: (lagS: number) => number): number[] {
    const sigmaS = Math.sqrt(this.lagVariance);
    if (sigmaS < SLOPE_REACH_S / 3) return [this.lagS, SLOPE_REACH_S];
    const stepS = sigmaS / 8;
    const { navigator, receiver } = this;
    const [x, y] = unit(navigator.velocityMps);
    const variance =
      receiver.speed.variance +
      navigator.varianceOf(navigator.history.weightsAt(navigator.timeS, x, y));
    let [total, sumS, sumS2] = [0, 0, 0];
    for (const offsetS of steps(-3.5 * sigmaS, 3.5 * sigmaS, stepS)) {
      const lagS = this.lagS + offsetS;
      if (lagS < GPS_AIDING.shortestLagS || lagS > GPS_AIDING.longestLagS) continue;
      const hereMps = speedAt(lagS);
      const spread = variance + (speedAt(lagS + stepS) - hereMps) ** 2 / 4;
      // Heavy tails, so that a wild speed does not drag the lag to its limit.
      const fit = (1 + (speedMps - hereMps) ** 2 / (4 * spread)) ** -2.5 / Math.sqrt(spread);
      const weight = fit * Math.exp(-0.5 * (offsetS / sigmaS) ** 2);
      total += weight;
      sumS += weight * offsetS;
      sumS2 += weight * offsetS ** 2;
    }
    const meanS = sumS / total;
    const spreadS = Math.sqrt(Math.max(0, sumS2 / total - meanS ** 2));
    return [this.lagS + meanS, Math.max(SLOPE_REACH_S, spreadS)];
  }
}
