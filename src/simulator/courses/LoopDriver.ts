import { clamp, wrapAngle } from '@/engine/math/scalar';
import { GRAVITY_MPS2 } from '@/engine/units';

import { TICK_S } from '../curves';
import type { Chassis, Step } from '../driving/Chassis';
import { brake } from '../driving/moving';
import { gearAt, thrustMps2 } from '../vehicles';
import type { Loop } from './Loop';

/** How the driver means to take the loop, by the distance along it since the drive began. */
export interface Intent {
  rightM: (distanceM: number) => number;
  /** The share of the vehicle's grip and power to use. */
  effort: (distanceM: number) => number;
  speedLimitMps: (distanceM: number) => number;
}

/** The driver looks and decides less often than the physics ticks. */
const TICKS_PER_DECISION = 4;
const PEDAL_PREVIEW_S = 0.55;
const SPEED_GAIN_PER_S = 2.2;
const PLANNED_BRAKING_SHARE = 0.8;
const STEEPEST_APPROACH_RAD = 0.7;
const TIGHTEST_TURN_PER_M = 1 / 4;
const LINE_STEP_M = 2;
const FINAL_APPROACH_MPS = 2.5;

/** The speed from which firm braking reaches `speedMps` in this distance. */
export const slowingTo = (speedMps: number, aheadM: number): number =>
  Math.sqrt(speedMps ** 2 + 2 * 5 * Math.max(0, aheadM));

/** Steers and paces a chassis round a loop. The path is whatever results, so the truth stays exact. */
export class LoopDriver {
  private stopM = Infinity;

  constructor(
    private readonly chassis: Chassis,
    private readonly loop: Loop,
    private readonly intent: Intent,
    /** Along the centre line, growing lap after lap. */
    private distanceM: number,
  ) {}

  *driveTo(endM: number): Generator<void, void> {
    const { chassis } = this;
    const { vehicle } = chassis;
    let gear = gearAt(vehicle, chassis.speedMps);
    let shiftLeftS = 0;
    while (this.distanceM < endM) {
      const curvaturePerM = this.steering();
      const accelMps2 = this.pedals();
      const gearNow = gearAt(vehicle, chassis.speedMps);
      if (gearNow > gear) shiftLeftS = vehicle.shiftS;
      if (gearNow > gear || accelMps2 < -2) gear = gearNow;
      for (let tick = 0; tick < TICKS_PER_DECISION; tick++) {
        shiftLeftS -= TICK_S;
        const coastingMps2 = shiftLeftS > 0 ? -chassis.resistanceMps2 : Infinity;
        chassis.drive(Math.min(accelMps2, coastingMps2), curvaturePerM);
        yield;
      }
    }
  }

  *stopAt(endM: number): Generator<void, void> {
    this.stopM = endM - 3;
    yield* this.driveTo(endM - 1.2);
    this.stopM = Infinity;
    yield* brake({ g: 0.35 })(this.chassis);
  }

  /** Lets a step have the controls, and keeps track of where it leads. */
  *breakOffFor(step: Step): Generator<void, void> {
    const ticks = step(this.chassis);
    while (!ticks.next().done) {
      this.steering();
      yield;
    }
  }

  /** Leaves the road and heads straight for a place further on. */
  *cutTo(endM: number, speedMps: number): Generator<void, void> {
    const { chassis } = this;
    const target = this.loop.pointAt(endM);
    for (;;) {
      const [eastM, northM] = [target.eastM - chassis.eastM, target.northM - chassis.northM];
      if (Math.hypot(eastM, northM) < 3 / TIGHTEST_TURN_PER_M) break;
      const offRad = wrapAngle(Math.atan2(eastM, northM) - chassis.headingRad);
      const accelMps2 = clamp(speedMps - chassis.speedMps, -6, 2);
      chassis.drive(accelMps2, this.withinGrip(offRad / Math.max(6, chassis.speedMps)));
      yield;
    }
    this.distanceM = endM;
  }

  /** Also brings `distanceM` up to where the chassis now is. */
  private steering(): number {
    const { chassis, loop, intent } = this;
    const centre = loop.pointAt(this.distanceM);
    const eastM = chassis.eastM - centre.eastM;
    const northM = chassis.northM - centre.northM;
    const sin = Math.sin(centre.headingRad);
    const cos = Math.cos(centre.headingRad);
    const aheadM = eastM * sin + northM * cos;
    this.distanceM += aheadM;

    const rightAt = (offsetM: number): number => intent.rightM(this.distanceM + offsetM);
    const [behind, here, ahead] = [rightAt(-LINE_STEP_M), rightAt(0), rightAt(LINE_STEP_M)];
    const lineRad = Math.atan((ahead - behind) / (2 * LINE_STEP_M));
    const lineCurvature = ((ahead - 2 * here + behind) / LINE_STEP_M ** 2) * Math.cos(lineRad) ** 3;
    const previewM = chassis.speedMps * (chassis.steeringLagS + TICKS_PER_DECISION * TICK_S);
    const bend = loop.pieces[loop.pieceIndexAt(this.distanceM + previewM)].curvaturePerM;

    const settleM = Math.max(3, chassis.speedMps * chassis.steeringLagS * 3.5);
    const offLineM = eastM * cos - northM * sin - here;
    const approachRad = clamp(
      -offLineM / (2.5 * settleM),
      -STEEPEST_APPROACH_RAD,
      STEEPEST_APPROACH_RAD,
    );
    const roadRad = centre.headingRad + centre.curvaturePerM * aheadM;
    const offRad = wrapAngle(roadRad + lineRad + approachRad - chassis.headingRad);
    return this.withinGrip(
      bend / Math.max(0.5, 1 - bend * here) + lineCurvature + (1.5 * offRad) / settleM,
    );
  }

  private withinGrip(curvaturePerM: number): number {
    const { vehicle, speedMps } = this.chassis;
    const gripPerM = (1.15 * vehicle.cornerG * GRAVITY_MPS2) / (speedMps * speedMps);
    const limitPerM = Math.min(gripPerM, TIGHTEST_TURN_PER_M);
    return clamp(curvaturePerM, -limitPerM, limitPerM);
  }

  private pedals(): number {
    const { chassis } = this;
    const { vehicle, speedMps } = chassis;
    const effort = this.intent.effort(this.distanceM);
    const cornering = (chassis.curvaturePerM * speedMps ** 2) / (vehicle.cornerG * GRAVITY_MPS2);
    const gripLeft = Math.sqrt(Math.max(0.1, 1 - cornering ** 2));
    const mostMps2 = thrustMps2(vehicle, speedMps) * effort * gripLeft - chassis.resistanceMps2;
    const wantedMps2 = (this.safeSpeedMps(effort) - speedMps) * SPEED_GAIN_PER_S;
    const pullAwayMps2 = speedMps < 2 ? 1 : -Infinity;
    return clamp(wantedMps2, -vehicle.brakeG * GRAVITY_MPS2, Math.max(mostMps2, pullAwayMps2));
  }

  /** The most that leaves room to brake for every bend and limit ahead. */
  private safeSpeedMps(effort: number): number {
    const { loop, intent, distanceM } = this;
    const { vehicle, speedMps } = this.chassis;
    const brakingMps2 = vehicle.brakeG * GRAVITY_MPS2 * effort * PLANNED_BRAKING_SHARE;
    const gripMps2 = vehicle.cornerG * GRAVITY_MPS2 * effort;
    const previewM = speedMps * PEDAL_PREVIEW_S;
    const horizonM = previewM + (speedMps + 5) ** 2 / (2 * brakingMps2);
    const spareFor = (aheadM: number): number => 2 * brakingMps2 * Math.max(0, aheadM - previewM);

    const limitMps = Math.min(
      intent.speedLimitMps(distanceM),
      intent.speedLimitMps(distanceM + previewM),
      slowingTo(FINAL_APPROACH_MPS, this.stopM - distanceM - previewM),
    );
    let safeSquared = limitMps ** 2;
    let i = loop.pieceIndexAt(distanceM);
    for (let aheadM = loop.pieces[i].startM - loop.wrap(distanceM); aheadM < horizonM;) {
      const { curvaturePerM, lengthM } = loop.pieces[i];
      safeSquared = Math.min(safeSquared, gripMps2 / Math.abs(curvaturePerM) + spareFor(aheadM));
      aheadM += lengthM;
      i = (i + 1) % loop.pieces.length;
    }
    return Math.sqrt(safeSquared);
  }
}
