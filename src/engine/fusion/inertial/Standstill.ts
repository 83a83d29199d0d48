import { cheapest, steps } from '../../math/series';
import { dot, length, levelLength, levelUnit, minus, unit, type Vector } from '../../math/vector';
import { GRAVITY_MPS2 } from '../../units';
import type { MotionWindow } from '../MotionWindow';
import { CALIBRATION, NAVIGATOR, STANDSTILL, STILL_SPEED_MPS } from '../tuning';
import { inPhoneAxes, type Navigator } from './Navigator';
import { ACCEL_BIAS, GYRO_BIAS, TILT, VELOCITY } from './states';

const AXES: Vector[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

interface GpsReport {
  speedMps: number;
  /** How long it has said, since moving off, that the vehicle stands. Else negative. */
  stillForS: number;
}

/** Notices when the vehicle stands, and uses that as a measurement of speed and gyro bias. */
export class Standstill {
  movedOffS: number;
  /** At rest, the phone showed a tilt or a speed that the filter cannot explain. */
  isContradicted = false;

  constructor(
    private readonly navigator: Navigator,
    /** Null while moving. */
    public sinceS: number | null,
  ) {
    this.movedOffS = navigator.timeS;
  }

  update(motion: MotionWindow, tookSnapshot: boolean, report: GpsReport): void {
    const { navigator } = this;
    const speedMps = levelLength(navigator.velocityMps);
    if (this.sinceS === null) {
      this.lookForStop(motion, speedMps, report);
      return;
    }
    if (
      levelLength(navigator.accelMps2) <
      STANDSTILL.movedOffMps2 + 2 * motion.levelVariance ** 0.5
    ) {
      this.movedOffS = navigator.timeS;
    }
    const driftMps = Math.sqrt(navigator.speedVariancePerS * 2 * NAVIGATOR.snapshotEveryS);
    if (speedMps > STANDSTILL.leaveMps + 4 * driftMps) this.sinceS = null;
    // The snapshot before this one, which a launch that is only beginning has not touched.
    else if (tookSnapshot && navigator.history.snapshotS(1) >= this.sinceS) this.hold(motion);
  }

  private lookForStop(motion: MotionWindow, speedMps: number, report: GpsReport): void {
    const { navigator } = this;
    if (report.stillForS > STANDSTILL.contradictedS) {
      const steady = motion.steadyOver(STANDSTILL.contradictedSteadyS);
      const pushMps2 = steady ? levelLength(navigator.accelerationOf(steady.forceMps2)) : 0;
      this.isContradicted =
        steady !== null &&
        (pushMps2 > CALIBRATION.tiltErrorMps2 || speedMps > STANDSTILL.fastestMps);
    }
    if (speedMps > STANDSTILL.fastestMps) return;
    const steady = motion.steadyOver(STANDSTILL.steadyS);
    if (!steady) return;
    const { covariance, attitude } = navigator;
    const speedSigmaMps = Math.sqrt(
      navigator.varianceOf(inPhoneAxes(VELOCITY, levelUnit(navigator.velocityMps), 1)),
    );
    const pushSigmaMps2 = Math.sqrt(
      navigator.varianceOf([
        [TILT + 1, GRAVITY_MPS2],
        ...inPhoneAxes(ACCEL_BIAS, attitude[0], -1),
      ]) +
        navigator.varianceOf([[TILT, -GRAVITY_MPS2], ...inPhoneAxes(ACCEL_BIAS, attitude[1], -1)]) +
        motion.levelVariance / 5,
    );
    const allowedMps =
      STILL_SPEED_MPS + (this.mayHaveStopped(report) ? STANDSTILL.speedSigmas * speedSigmaMps : 0);
    const turnRateRadS = length(minus(steady.turnRateRadS, navigator.gyroBiasRadS));
    if (
      speedMps > allowedMps ||
      levelLength(navigator.accelerationOf(steady.forceMps2)) >
        STANDSTILL.pushMps2 + 2.5 * pushSigmaMps2 ||
      turnRateRadS > STANDSTILL.turnRateRadS + motion.turnRateVariance ** 0.5
    ) {
      return;
    }
    this.sinceS = navigator.timeS;
    for (let axis = 0; axis < 3; axis++) {
      const residual = -navigator.velocityMps[axis];
      // A speed left over after a stop is the filter's error, however sure it was.
      covariance.addVariance(VELOCITY + axis, residual ** 2 / 4);
      navigator.observe([[VELOCITY + axis, 1]], residual, STANDSTILL.speedSigmaMps ** 2, Infinity);
    }
    navigator.settle();
  }

  /** A steady creep feels like a standstill, so the vehicle must have slowed, or GPS must insist. */
  private mayHaveStopped(report: GpsReport): boolean {
    if (report.stillForS >= STANDSTILL.slowingS) return true;
    const { history, timeS } = this.navigator;
    const earlier = steps(timeS - STANDSTILL.slowingS, timeS, STANDSTILL.steadyS).map((pastS) =>
      history.at(pastS),
    );
    const fastest = cheapest(earlier, (velocity) => -levelLength(velocity));
    const lostMps = dot(minus(fastest, history.at(timeS)), unit(fastest));
    return lostMps > Math.max(STANDSTILL.leastLostMps, STANDSTILL.lostShare * report.speedMps);
  }

  private hold(motion: MotionWindow): void {
    const { navigator } = this;
    const timeS = navigator.history.snapshotS(1);
    const velocity = navigator.history.at(timeS);
    const variance = STANDSTILL.speedSigmaMps ** 2;
    for (const [x, y] of AXES.slice(0, 2)) {
      const residual = -dot(velocity, [x, y, 0]);
      navigator.observe(navigator.history.weightsAt(timeS, x, y), residual, variance, 3);
    }
    navigator.observe([[VELOCITY + 2, 1]], -navigator.velocityMps[2], 10 * variance, 3);
    // Tilt shows the other two axes' bias, but nothing else shows a slow turn on the spot.
    const steady = motion.steadyOver(NAVIGATOR.snapshotEveryS);
    if (steady) {
      const up = navigator.attitude[2];
      const residual = dot(minus(steady.turnRateRadS, navigator.gyroBiasRadS), up);
      const noise = motion.turnRateVariance / 10 + 1e-7;
      navigator.observe(inPhoneAxes(GYRO_BIAS, up, 1), residual, noise, 2);
    }
    navigator.settle();
  }
}
