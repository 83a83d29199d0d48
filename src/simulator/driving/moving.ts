import { clamp } from '@/engine/math/scalar';
import { GRAVITY_MPS2, RAD_PER_DEG } from '@/engine/units';

import { TICK_S, approach, ease, ticksIn } from '../curves';
import { gearAt, thrustMps2 } from '../vehicles';
import type { Chassis, Step } from './Chassis';

const RAMPS = {
  linear: (share: number): number => Math.min(1, share),
  /** Bites at once, then builds. */
  sharp: (share: number): number => 1 - Math.exp(-3 * share),
  /** Starts so gently that first movement is hard to tell. */
  soft: ease,
};

export interface LaunchOptions {
  /** Full throttle is held until all of those given are passed. Default: past the quarter mile. */
  toMps?: number;
  forM?: number;
  forS?: number;
  /** How long the drive takes to build up. Default 0.15 to 0.45 s. */
  rampS?: number;
  /** Default: linear or sharp. */
  ramp?: keyof typeof RAMPS;
  /** 0 to 1. */
  throttle?: number;
}

const PAST_QUARTER_MILE_M = 430;
const CLUTCH_LAG_S = 0.04;
/** A speed that isn't reached by then never will be. */
const LONGEST_PULL_S = 120;
const ENGINE_BRAKING_MPS2 = 0.6;
const SPEED_GAIN_PER_S = 1.5;
/** How fast the tyres let go of the braking force as the wheels stop. */
const STOPPING_JERK_MPS3 = 250;
const WALKING_PACE_MPS = 1.5;

/** The acceleration that brings the vehicle to a speed, within `limitG` and its engine's means. */
function accelToward(chassis: Chassis, speedMps: number, limitG: number): number {
  const limitMps2 = limitG * GRAVITY_MPS2;
  const engineMps2 = thrustMps2(chassis.vehicle, chassis.speedMps) - chassis.resistanceMps2;
  const wantedMps2 = (speedMps - chassis.speedMps) * SPEED_GAIN_PER_S;
  return clamp(wantedMps2, -limitMps2, Math.min(limitMps2, engineMps2));
}

/** Flat out through the gears. */
export const launch = (options: LaunchOptions = {}): Step =>
  function* (chassis) {
    const { vehicle, random } = chassis;
    const { toMps = 0, forS = 0, throttle = 1, rampS = random.between(0.15, 0.45) } = options;
    const forM = options.forM ?? (toMps === 0 && forS === 0 ? PAST_QUARTER_MILE_M : 0);
    const ramp = RAMPS[options.ramp ?? random.pick(['linear', 'sharp'] as const)];
    const endM = chassis.odometerM + forM;
    const accelBeforeMps2 = chassis.accelMps2;
    let gear = gearAt(vehicle, chassis.speedMps);
    let shiftEndS = 0;
    let clutch = 1;
    chassis.launches += 1;
    for (let timeS = TICK_S; timeS < Math.max(forS, LONGEST_PULL_S); timeS += TICK_S) {
      if (chassis.speedMps >= toMps && chassis.odometerM >= endM && timeS > forS) return;
      if (gearAt(vehicle, chassis.speedMps) > gear) {
        gear += 1;
        shiftEndS = timeS + vehicle.shiftS;
      }
      clutch = approach(clutch, timeS < shiftEndS ? 0 : 1, CLUTCH_LAG_S);
      const thrust = thrustMps2(vehicle, chassis.speedMps) * throttle * clutch;
      const built = ramp(timeS / rampS);
      chassis.tick(built * (thrust - chassis.resistanceMps2) + (1 - built) * accelBeforeMps2);
      yield;
    }
  };

/** Off the throttle, in gear. Ends early at walking pace. */
export const lift = (forS: number): Step =>
  function* (chassis) {
    for (let left = ticksIn(forS); left > 0 && chassis.speedMps > WALKING_PACE_MPS; left--) {
      chassis.drive(-chassis.resistanceMps2 - ENGINE_BRAKING_MPS2);
      yield;
    }
  };

/** Changes speed gently, at up to `g`, then holds it for `forS`. Negative is reverse. */
export const cruise = (speedMps: number, forS: number, g = 0.2): Step =>
  function* (chassis) {
    for (let left = ticksIn(LONGEST_PULL_S); left > 0; left--) {
      if (Math.abs(speedMps - chassis.speedMps) < 0.05 * Math.min(Math.abs(speedMps), 4)) break;
      chassis.drive(accelToward(chassis, speedMps, g));
      yield;
    }
    for (let left = ticksIn(forS); left > 0; left--) {
      chassis.drive(accelToward(chassis, speedMps, g));
      yield;
    }
  };

/** To a standstill, or down to `toMps`. `g` defaults to the vehicle's hardest. */
export const brake = ({ g, toMps = 0 }: { g?: number; toMps?: number } = {}): Step =>
  function* (chassis) {
    const direction = Math.sign(chassis.speedMps);
    const brakesMps2 = (g ?? chassis.vehicle.brakeG) * GRAVITY_MPS2;
    for (;;) {
      const speedMps = direction * chassis.speedMps;
      const slowingMps2 = -direction * chassis.accelMps2;
      if (toMps > 0 && speedMps <= toMps) return;
      // The speed that is left if the brakes let go over the next tick.
      const spareMps = speedMps - slowingMps2 * TICK_S * 0.5;
      if (spareMps <= 1e-9) break;
      const wantedMps2 = brakesMps2 + chassis.vehicle.dragPerM * speedMps * speedMps;
      const nextMps2 = Math.min(
        approach(slowingMps2, wantedMps2, 0.08),
        Math.sqrt(2 * STOPPING_JERK_MPS3 * spareMps),
        spareMps / TICK_S,
      );
      chassis.tick(-direction * nextMps2);
      yield;
    }
    chassis.hold();
    yield;
  };

const shuffle = (distanceM: number, speedMps: number): Step =>
  function* (chassis) {
    const endM = chassis.odometerM + distanceM;
    while (chassis.odometerM < endM) {
      chassis.drive(accelToward(chassis, speedMps, 0.08));
      yield;
    }
    yield* brake({ g: 0.12 })(chassis);
  };

/** Rolls forward about this far and stops. */
export const creep = (distanceM: number, speedMps = 0.8): Step => shuffle(distanceM, speedMps);

/** Backs up about this far and stops. */
export const reverse = (distanceM: number, speedMps = 1.5): Step => shuffle(distanceM, -speedMps);

/** Steers through an angle, positive to the right, while making for `speedMps`. */
export const turn = (angleDeg: number, radiusM: number, speedMps: number): Step =>
  function* (chassis) {
    const side = Math.sign(angleDeg);
    const endRad = chassis.headingRad + angleDeg * RAD_PER_DEG;
    const turnToComeRad = (): number =>
      chassis.curvaturePerM * chassis.speedMps * chassis.steeringLagS;
    while (side * (endRad - chassis.headingRad - turnToComeRad()) > 0) {
      const gripPerM = (chassis.vehicle.cornerG * GRAVITY_MPS2) / (chassis.speedMps ** 2 + 1);
      chassis.drive(accelToward(chassis, speedMps, 0.2), side * Math.min(1 / radiusM, gripPerM));
      yield;
    }
  };

/** Holds the present speed at a lateral G, positive to the right. A bike leans by its arctangent. */
export const corner = (latG: number, forS: number): Step =>
  function* (chassis) {
    const { speedMps } = chassis;
    const curvaturePerM = (latG * GRAVITY_MPS2) / Math.max(speedMps, WALKING_PACE_MPS) ** 2;
    for (let left = ticksIn(forS); left > 0; left--) {
      chassis.drive(accelToward(chassis, speedMps, 0.2), curvaturePerM);
      yield;
    }
  };

/** A slow U-turn that ends at a standstill, facing the way back. */
export const turnRound = (): Step =>
  function* (chassis) {
    if (chassis.speedMps > 4) yield* brake({ g: 0.4, toMps: 4 })(chassis);
    yield* turn(180, 7, 3.5)(chassis);
    yield* cruise(3, 1.5)(chassis);
    yield* brake({ g: 0.2 })(chassis);
  };

/** Slides to a stop while the body turns right round. */
export const spin = (): Step =>
  function* (chassis) {
    const { speedMps, extraYawRad } = chassis;
    const ticks = brake({ g: 0.7 })(chassis);
    while (!ticks.next().done) {
      chassis.extraYawRad = extraYawRad + 2 * Math.PI * ease(1 - chassis.speedMps / speedMps);
      yield;
    }
  };
