import type { MotionStep } from '../../input/MotionAverager';
import { afterTurn, levelledOn, toLevel, toPhone, type Attitude } from '../../math/attitude';
import { LocalPlane } from '../../math/LocalPlane';
import { cheapest, steps, stretchAt } from '../../math/series';
import {
  cross,
  length,
  meanVector,
  minus,
  plus,
  plusScaled,
  scaled,
  turned,
  unit,
  ZERO,
  type Vector,
} from '../../math/vector';
import type { Fix } from '../../readings';
import { GRAVITY_MPS2, RAD_PER_DEG } from '../../units';
import type { MotionWindow, SteadyMotion } from '../MotionWindow';
import { ALIGNMENT, CALIBRATION } from '../tuning';
import { Compass } from './Compass';
import type { NavigatorStart } from './Navigator';

/** The start that a standstill gives, or null if the readings are not those of a phone at rest. */
export function alignAtRest(
  timeS: number,
  rest: SteadyMotion,
  motion: MotionWindow,
): NavigatorStart | null {
  const excessMps2 = length(rest.forceMps2) - GRAVITY_MPS2;
  if (Math.abs(excessMps2) > CALIBRATION.gravityErrorMps2) return null;
  if (length(rest.turnRateRadS) > CALIBRATION.gyroBiasRadS) return null;
  const up = unit(rest.forceMps2);
  const count = CALIBRATION.durationS / (motion.latest?.durationS ?? 1);
  return {
    timeS,
    attitude: levelledOn(up),
    velocityMps: ZERO,
    gyroBiasRadS: rest.turnRateRadS,
    accelBiasMps2: scaled(up, excessMps2),
    sigmas: {
      speedMps: 0.02,
      tiltRad: 0.001 + Math.sqrt(motion.levelVariance / count) / GRAVITY_MPS2,
      yawRad: 0,
      gyroBiasRadS: 0.0002 + Math.sqrt(motion.turnRateVariance / count),
    },
  };
}

interface MovingStart {
  start: NavigatorStart;
  compass: Compass;
  lagS: number;
}

const IDENTITY: Attitude = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/**
 * The start that driving gives: the attitude under which the accelerometer's velocity changes are
 * those of GPS. Null until the vehicle has turned or changed its pace enough to show it.
 */
export function alignOnTheMove(
  motion: readonly MotionStep[],
  fixes: readonly Fix[],
): MovingStart | null {
  const earliestS = motion[0].timeS + ALIGNMENT.longestLagS;
  const usable = spacedVelocities(fixes).filter(({ timeS }) => timeS >= earliestS);
  if (usable.length < ALIGNMENT.fewestFixes) return null;

  // Everything is summed in the axes that the phone had at the first step.
  const timesS = motion.map((step) => step.timeS);
  const attitudes = [IDENTITY];
  const impulses = [ZERO];
  for (let i = 1; i < motion.length; i++) {
    const { forceMps2, turnRateRadS, durationS } = motion[i];
    attitudes.push(afterTurn(attitudes[i - 1], scaled(turnRateRadS, durationS)));
    const twice = plus(toLevel(attitudes[i - 1], forceMps2), toLevel(attitudes[i], forceMps2));
    impulses.push(plusScaled(impulses[i - 1], twice, durationS / 2));
  }
  const impulseAt = (timeS: number): Vector => {
    const i = stretchAt(timesS, timeS);
    const share = (timeS - timesS[i]) / (timesS[i + 1] - timesS[i]);
    return plusScaled(impulses[i], minus(impulses[i + 1], impulses[i]), share);
  };

  const spansS = usable.slice(1).map((to, i) => to.timeS - usable[i].timeS);
  const onMap = spansS.map((spanS, i) =>
    plusScaled([0, 0, GRAVITY_MPS2], minus(usable[i + 1].velocity, usable[i].velocity), 1 / spanS),
  );
  const trials = steps(0, ALIGNMENT.longestLagS, ALIGNMENT.lagStepS).map((lagS) => {
    const sensed = spansS.map((spanS, i) =>
      scaled(
        minus(impulseAt(usable[i + 1].timeS - lagS), impulseAt(usable[i].timeS - lagS)),
        1 / spanS,
      ),
    );
    return { lagS, ...matchFrames(sensed, onMap) };
  });
  const { lagS, mapAxes, misfit, variety } = cheapest(trials, (trial) => trial.misfit);
  if (variety < ALIGNMENT.leastVarietyMps2 || misfit > ALIGNMENT.worstMisfitShare * variety)
    return null;

  const first = stretchAt(timesS, usable[0].timeS - lagS);
  const inPhone = (axis: Vector): Vector => toPhone(attitudes[first], axis);
  return {
    lagS,
    compass: new Compass(new LocalPlane(fixes[0].lat, fixes[0].lon), 0),
    start: {
      timeS: timesS[first],
      attitude: [inPhone(mapAxes[0]), inPhone(mapAxes[1]), inPhone(mapAxes[2])],
      velocityMps: usable[0].velocity,
      gyroBiasRadS: ZERO,
      accelBiasMps2: ZERO,
      sigmas: {
        speedMps: 1,
        tiltRad: ALIGNMENT.tiltSigmaRad,
        yawRad: ALIGNMENT.yawSigmaRad,
        gyroBiasRadS: ALIGNMENT.gyroBiasSigmaRadS,
      },
    },
  };
}

/** The fresh velocities among the fixes, about a second apart. */
function spacedVelocities(fixes: readonly Fix[]): { timeS: number; velocity: Vector }[] {
  const kept: { timeS: number; velocity: Vector }[] = [];
  fixes.forEach(({ timeS, speedMps, headingDeg }, i) => {
    if (speedMps === null || headingDeg === null || speedMps === fixes[i - 1]?.speedMps) return;
    if (timeS - (kept.at(-1)?.timeS ?? -Infinity) < ALIGNMENT.retryS) return;
    const headingRad = headingDeg * RAD_PER_DEG;
    kept.push({
      timeS,
      velocity: [speedMps * Math.sin(headingRad), speedMps * Math.cos(headingRad), 0],
    });
  });
  return kept;
}

/** The map's axes in the sensed frame: the means are matched, then the turn about them is fitted. */
function matchFrames(
  sensed: Vector[],
  onMap: Vector[],
): { mapAxes: Attitude; misfit: number; variety: number } {
  const mapFrame = levelledOn(unit(meanVector(onMap)));
  const axis = unit(meanVector(sensed));
  const roughFrame = levelledOn(axis);
  let [cos, sin, variety] = [0, 0, 0];
  sensed.forEach((vector, i) => {
    const [x, y] = toLevel(mapFrame, onMap[i]);
    const [roughX, roughY] = toLevel(roughFrame, vector);
    cos += x * roughX + y * roughY;
    sin += x * roughY - y * roughX;
    variety += x * x + y * y;
  });
  const x = turned(roughFrame[0], scaled(axis, Math.atan2(sin, cos)));
  const sensedFrame: Attitude = [x, cross(axis, x), axis];
  const toSensed = (vector: Vector): Vector => toPhone(sensedFrame, toLevel(mapFrame, vector));
  const squares = sensed.reduce(
    (sum, vector, i) => sum + length(minus(vector, toSensed(onMap[i]))) ** 2,
    0,
  );
  return {
    mapAxes: [toSensed(IDENTITY[0]), toSensed(IDENTITY[1]), toSensed(IDENTITY[2])],
    misfit: Math.sqrt(squares),
    variety: Math.sqrt(variety),
  };
}
