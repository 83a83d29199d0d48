import type { Weights } from '../../math/Covariance';
import { LocalPlane } from '../../math/LocalPlane';
import { clamp } from '../../math/scalar';
import { levelLength, minus, plusScaled, ZERO, type Vector } from '../../math/vector';
import type { Fix } from '../../readings';
import { RAD_PER_DEG } from '../../units';
import { GPS_AIDING, GPS_QUALITY } from '../tuning';
import { Compass } from './Compass';
import type { Navigator } from './Navigator';
import type { Receiver } from './Receiver';
import { POSITION, POSITION_LAG, STATE_COUNT, TILT, VELOCITY } from './states';

const UNKNOWN_POSITION_M = 300;
/** After this many outliers in a row it is the filter's position that is wrong. */
const MOST_OUTLIERS = 3;

/** Finds north for the navigator, and then applies GPS positions at their own times. */
export class PositionAiding {
  compass: Compass | null = null;
  /** Where the map and the navigator each had the vehicle when it last stood. */
  private departure: { plane: LocalPlane; positionM: Vector } | null = null;
  private last: Fix | null = null;
  private lastSigmas = [0, 0];
  private outliers = MOST_OUTLIERS;

  constructor(
    private readonly navigator: Navigator,
    private readonly receiver: Receiver,
  ) {
    navigator.covariance.addVariance(POSITION_LAG, GPS_AIDING.positionLagSigmaS ** 2);
  }

  get lagS(): number {
    return clamp(
      this.navigator.corrections[POSITION_LAG],
      GPS_AIDING.shortestLagS,
      GPS_AIDING.longestLagS,
    );
  }

  /** Until north is known, matches the direction of travel with the fix's heading or its track. */
  findNorth(fix: Fix, speedLagS: number, still: boolean): void {
    const { navigator } = this;
    const plane = new LocalPlane(fix.lat, fix.lon);
    const positionM = this.positionAt(fix.timeS);
    if (still || !this.departure) this.departure = { plane, positionM };
    const velocity = navigator.history.at(fix.timeS - speedLagS);
    const speedMps = Math.min(levelLength(velocity), fix.speedMps ?? 0);
    const travel = minus(positionM, this.departure.positionM);
    const [eastM, northM] = [
      this.departure.plane.eastM(fix.lon),
      this.departure.plane.northM(fix.lat),
    ];
    const travelM = Math.min(levelLength(travel), Math.hypot(eastM, northM));
    if (fix.headingDeg !== null && speedMps > GPS_AIDING.slowestHeadingMps) {
      this.compass = Compass.fromCourse(plane, velocity, fix.headingDeg * RAD_PER_DEG);
    } else if (travelM > GPS_AIDING.headingBaselineM) {
      this.compass = Compass.fromCourse(plane, travel, Math.atan2(eastM, northM));
    } else {
      return;
    }
    // North is only roughly right, and any error turns attitude and velocities together.
    const turn = new Float64Array(STATE_COUNT);
    turn[TILT + 2] = 1;
    turn.set([-navigator.velocityMps[1], navigator.velocityMps[0]], VELOCITY);
    for (const { state, timeS } of navigator.history.snapshots) {
      const [x, y] = navigator.history.at(timeS);
      turn.set([-y, x], state);
    }
    navigator.covariance.addOuter(turn, GPS_AIDING.northSigmaRad ** 2);
  }

  addPosition(fix: Fix): void {
    const { navigator, receiver, last } = this;
    const trueAtS = fix.timeS - this.lagS;
    const isRepeat = fix.lat === last?.lat && fix.lon === last.lon;
    if (!this.compass || isRepeat || trueAtS < navigator.history.oldestS) return;
    this.last = fix;
    if (this.outliers >= MOST_OUTLIERS) this.startAt(fix, this.compass, trueAtS);
    else if (levelLength(navigator.positionM) > GPS_AIDING.planeReachM) {
      this.compass = this.compass.movedTo(navigator.positionM);
      navigator.positionM = ZERO;
    }

    // The state follows GPS as it drifts, and drifts faster when GPS itself admits to being poor.
    const doubt = Math.max(1, (fix.hAccM ?? 0) / GPS_QUALITY.goodAccuracyM) ** 2;
    const driftVariance = doubt * receiver.drift.variance * (fix.timeS - (last ?? fix).timeS);
    const miss = minus(this.compass.toLevel(fix.lat, fix.lon), this.positionAt(trueAtS));
    const velocity = navigator.history.at(trueAtS);
    const ageS = navigator.timeS - trueAtS;
    const surprises = [0, 1].map((axis) => {
      navigator.covariance.addVariance(POSITION + axis, driftVariance);
      const weights: Weights = navigator.history.weightsAt(
        trueAtS + ageS / 2,
        axis === 0 ? -ageS : 0,
        axis === 1 ? -ageS : 0,
      );
      weights.push([POSITION + axis, 1], [POSITION_LAG, -velocity[axis]]);
      const variance = doubt * receiver.position.variance;
      return navigator.observe(weights, miss[axis], variance, GPS_AIDING.outlierSigmas);
    });
    const isOutlier = surprises.some(
      ({ sigmas }) => Math.abs(sigmas) > 3 * GPS_AIDING.outlierSigmas,
    );
    this.outliers = isOutlier ? this.outliers + 1 : 0;
    if (isOutlier) return;
    surprises.forEach((surprise, axis) => {
      receiver.position.learn(surprise);
      // Misses that keep their sign are drift, and misses that alternate are scatter.
      receiver.drift.nudge(clamp(surprise.sigmas * this.lastSigmas[axis], -4, 4));
      this.lastSigmas[axis] = surprise.sigmas;
    });
  }

  private startAt(fix: Fix, compass: Compass, trueAtS: number): void {
    const { navigator } = this;
    this.compass = new Compass(new LocalPlane(fix.lat, fix.lon), compass.yawRad);
    navigator.positionM = minus(navigator.positionM, this.positionAt(trueAtS));
    for (const axis of [0, 1]) navigator.covariance.reset(POSITION + axis, UNKNOWN_POSITION_M ** 2);
  }

  private positionAt(timeS: number): Vector {
    const { navigator } = this;
    const ageS = navigator.timeS - timeS;
    const slices = Math.ceil(Math.abs(ageS) / 0.15);
    let positionM = navigator.positionM;
    for (let i = 0; i < slices; i++) {
      const velocity = navigator.history.at(timeS + ((i + 0.5) * ageS) / slices);
      positionM = plusScaled(positionM, velocity, -ageS / slices);
    }
    return positionM;
  }
}
