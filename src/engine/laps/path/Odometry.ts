import type { VehicleState } from '../../frames';
import { wrapAngle } from '../../math/scalar';
import type { Fix } from '../../readings';
import { GRAVITY_MPS2, RAD_PER_DEG } from '../../units';
import { distanceBetween, type Position, type TimedPosition } from '../geometry';
import { FIXES, ODOMETRY } from '../tuning';
import type { Series } from './Series';
import { Signal } from './Signal';

/** The travel between two instants, and the velocity at the second. */
export interface Travel extends Position {
  alongErrorM: number;
  acrossErrorM: number;
  eastMps: number;
  northMps: number;
  velocityErrorMps: number;
}

const unwrapped = (angleRad: number, nearRad: number): number =>
  nearRad + wrapAngle(angleRad - nearRad);

/** Dead reckoning, which owes nothing to the positions while the receiver reports its velocity. */
export class Odometry {
  readonly speed = new Signal(ODOMETRY.speed, ODOMETRY.chordSpeedNoiseMps);
  readonly course = new Signal(ODOMETRY.course, ODOMETRY.chordCourseNoiseRad);
  private lastFix: Fix | null = null;
  private chordStart: TimedPosition | null = null;
  private lastChordStart: TimedPosition | null = null;

  /** Takes a fix's speed and heading, unless they are stale copies or impossible. */
  addVelocity(fix: Fix, maxAccelMps2: number): void {
    const { timeS } = fix;
    // Some phones say zero for what they don't know.
    const isUnderWay = this.speed.fromPositions.lastValue > ODOMETRY.underWayMps;
    const speedMps = fix.speedMps === 0 && isUnderWay ? null : fix.speedMps;
    const headingDeg = fix.headingDeg === 0 ? null : fix.headingDeg;
    const [speeds, courses] = [this.speed.raw, this.course.raw];
    const isInReach = (series: Series, value: number, mpsPerUnit: number): boolean =>
      Math.abs(value - series.lastValue) * mpsPerUnit <
      FIXES.velocityMarginMps + maxAccelMps2 * (timeS - series.lastTimeS);
    const isMoving = speedMps === null || speedMps > FIXES.movingMps;
    if (speedMps !== null && !(isMoving && speedMps === this.lastFix?.speedMps)) {
      if (isInReach(speeds, speedMps, 1)) this.speed.report(timeS, speedMps);
    }
    if (headingDeg !== null && isMoving && headingDeg !== this.lastFix?.headingDeg) {
      const courseRad = unwrapped(headingDeg * RAD_PER_DEG, courses.lastValue);
      if (isInReach(courses, courseRad, speeds.lastValue)) this.course.report(timeS, courseRad);
    }
    this.lastFix = fix;
  }

  addPosition(position: TimedPosition): void {
    const start = (this.chordStart ??= position);
    const spanS = position.timeS - start.timeS;
    if (spanS < ODOMETRY.chordS) return;
    const middleS = start.timeS + spanS / 2;
    const courses = this.course.fromPositions;
    const courseRad = Math.atan2(position.eastM - start.eastM, position.northM - start.northM);
    this.speed.fromPositions.add(middleS, distanceBetween(start, position) / spanS);
    courses.add(middleS, unwrapped(courseRad, courses.lastValue));
    [this.lastChordStart, this.chordStart] = [start, position];
  }

  /** Takes back the latest position. */
  removePosition(position: TimedPosition): void {
    if (position !== this.chordStart) return;
    this.chordStart = this.lastChordStart;
    this.speed.fromPositions.removeLast();
    this.course.fromPositions.removeLast();
  }

  addState({ timeS, speedMps, longG, latG, usesMotion }: VehicleState): void {
    if (!usesMotion || longG === null || latG === null) return;
    this.speed.addRate(timeS, longG * GRAVITY_MPS2);
    this.course.addRate(timeS, (latG * GRAVITY_MPS2) / Math.max(FIXES.movingMps, speedMps));
  }

  travel(fromS: number, toS: number): Travel {
    const speed = this.speed.bestBetween(fromS, toS);
    const course = this.course.bestBetween(fromS, toS);
    const spanS = toS - fromS;
    const steps = 2 * Math.max(1, Math.round(spanS / ODOMETRY.stepS / 2));
    let [eastM, northM, eastMps, northMps, speedMps, lengthM] = [0, 0, 0, 0, 0, 0];
    for (let i = 0; i <= steps; i++) {
      const timeS = fromS + (spanS * i) / steps;
      const simpsonS = ((i === 0 || i === steps ? 1 : i % 2 ? 4 : 2) * spanS) / steps / 3;
      const courseRad = course.valueAt(timeS);
      speedMps = Math.max(0, speed.valueAt(timeS));
      eastMps = speedMps * Math.sin(courseRad);
      northMps = speedMps * Math.cos(courseRad);
      eastM += simpsonS * eastMps;
      northM += simpsonS * northMps;
      lengthM += simpsonS * speedMps;
    }

    const speedErrorM = spanS * Math.min(FIXES.maxAccelMps2, speed.errorOver(fromS, toS));
    const courseErrorRad = Math.min(Math.PI / 2, course.errorOver(fromS, toS));
    return {
      eastM,
      northM,
      alongErrorM: speedErrorM + (lengthM * courseErrorRad ** 2) / 2,
      acrossErrorM: (lengthM + speedErrorM) * courseErrorRad,
      eastMps,
      northMps,
      velocityErrorMps: speed.errorOver(toS, toS),
    };
  }
}
