import { lerp } from '@/engine/math/scalar';
import { GRAVITY_MPS2, RAD_PER_DEG } from '@/engine/units';

import { Spring, TICK_S } from './curves';
import type { Chassis, Step } from './driving/Chassis';
import { intoTurnedAxes, transform, type Vector } from './rotation';

/** The path at one instant. Speed and distance are level, as GPS measures them. */
export interface PathPoint {
  eastM: number;
  northM: number;
  altM: number;
  odometerM: number;
  /** Negative in reverse. */
  speedMps: number;
  headingRad: number;
  longMps2: number;
  latMps2: number;
  rollRad: number;
  launches: number;
}

/** A path point with what a perfect sensor would feel there: x forward, y right, z down. */
export interface Tick extends PathPoint {
  forceMps2: Vector;
  rateRadPerS: Vector;
}

interface BodyPose extends Tick {
  yawRad: number;
  pitchRad: number;
  swayForwardM: number;
  swayRightM: number;
}

const SUSPENSION_DAMPING = 0.45;
const SLIDE_HZ = 0.7;
const UNMEASURED: Vector = [0, 0, 0];

export const lerpPath = (from: PathPoint, to: PathPoint, share: number): PathPoint => ({
  eastM: lerp(from.eastM, to.eastM, share),
  northM: lerp(from.northM, to.northM, share),
  altM: lerp(from.altM, to.altM, share),
  odometerM: lerp(from.odometerM, to.odometerM, share),
  speedMps: lerp(from.speedMps, to.speedMps, share),
  headingRad: lerp(from.headingRad, to.headingRad, share),
  longMps2: lerp(from.longMps2, to.longMps2, share),
  latMps2: lerp(from.latMps2, to.latMps2, share),
  rollRad: lerp(from.rollRad, to.rollRad, share),
  launches: from.launches,
});

/** Clockwise from north, 0 up to 360, and turned round in reverse. */
export function courseDeg({
  headingRad,
  speedMps,
}: Pick<PathPoint, 'headingRad' | 'speedMps'>): number {
  const degrees = headingRad / RAD_PER_DEG + (speedMps < 0 ? 180 : 0);
  return degrees - 360 * Math.floor(degrees / 360);
}

class SprungBody {
  private readonly pitch: Spring;
  private readonly roll: Spring;
  private readonly slip = new Spring(SLIDE_HZ, 0.9);

  constructor(private readonly chassis: Chassis) {
    this.pitch = new Spring(chassis.vehicle.springHz, SUSPENSION_DAMPING);
    this.roll = new Spring(chassis.vehicle.springHz * 1.2, SUSPENSION_DAMPING);
  }

  nextPose(): BodyPose {
    const { chassis } = this;
    const { vehicle, ground, headingRad, speedMps } = chassis;
    const latMps2 = chassis.curvaturePerM * speedMps * speedMps;
    const longG = chassis.accelMps2 / GRAVITY_MPS2;
    const latG = latMps2 / GRAVITY_MPS2;
    const slipRad = this.slip.tick(latG * vehicle.slipDegPerG * RAD_PER_DEG);
    const yawRad = headingRad + slipRad + chassis.extraYawRad;
    const sinYaw = Math.sin(yawRad);
    const cosYaw = Math.cos(yawRad);
    const riseAhead = ground.eastGrade * sinYaw + ground.northGrade * cosYaw;
    const riseRight = ground.eastGrade * cosYaw - ground.northGrade * sinYaw;
    const rollRad = vehicle.leans
      ? Math.atan(latG)
      : this.roll.tick(-latG * vehicle.rollDegPerG * RAD_PER_DEG) - Math.atan(riseRight);
    return {
      eastM: chassis.eastM,
      northM: chassis.northM,
      altM: ground.altM,
      odometerM: chassis.odometerM,
      speedMps,
      headingRad,
      longMps2: chassis.accelMps2,
      latMps2,
      rollRad: rollRad + chassis.extraRollRad,
      launches: chassis.launches,
      yawRad,
      pitchRad: Math.atan(riseAhead) + this.pitch.tick(longG * vehicle.pitchDegPerG * RAD_PER_DEG),
      swayForwardM: chassis.swayForwardM,
      swayRightM: chassis.swayRightM,
      forceMps2: UNMEASURED,
      rateRadPerS: UNMEASURED,
    };
  }
}

const rateOf = (before: number, after: number): number => (after - before) / (2 * TICK_S);
const accelOf = (before: number, now: number, after: number): number =>
  (after - 2 * now + before) / (TICK_S * TICK_S);

/** Differences are centred, so the sensors neither lead nor trail the path. */
function measure(before: BodyPose, now: BodyPose, after: BodyPose): Tick {
  const { pitchRad, rollRad } = now;
  now.forceMps2 = transform(intoTurnedAxes(now.yawRad - now.headingRad, pitchRad, rollRad), [
    now.longMps2 + accelOf(before.swayForwardM, now.swayForwardM, after.swayForwardM),
    now.latMps2 + accelOf(before.swayRightM, now.swayRightM, after.swayRightM),
    -GRAVITY_MPS2 - accelOf(before.altM, now.altM, after.altM),
  ]);
  const yawRate = rateOf(before.yawRad, after.yawRad);
  const pitchRate = rateOf(before.pitchRad, after.pitchRad);
  const levelYawRate = yawRate * Math.cos(pitchRad);
  now.rateRadPerS = [
    rateOf(before.rollRad, after.rollRad) - yawRate * Math.sin(pitchRad),
    pitchRate * Math.cos(rollRad) + levelYawRate * Math.sin(rollRad),
    levelYawRate * Math.cos(rollRad) - pitchRate * Math.sin(rollRad),
  ];
  return now;
}

/** Runs a script. The ticks are `TICK_S` apart, and the first is at time 0. */
export function* ticksOf(chassis: Chassis, script: Step): Generator<Tick, void> {
  const body = new SprungBody(chassis);
  let before: BodyPose | undefined;
  let now: BodyPose | undefined;
  const ticks = script(chassis);
  while (!ticks.next().done) {
    const after = body.nextPose();
    if (before && now) yield measure(before, now, after);
    before = now;
    now = after;
  }
}
