import { GRAVITY_MPS2 } from '@/engine/units';

import { Spring, TICK_S, approach } from '../curves';
import type { Random } from '../Random';
import type { Ground, Terrain } from '../Terrain';
import { dragMps2, type Vehicle } from '../vehicles';

export interface Pose {
  eastM: number;
  northM: number;
  /** Clockwise from north. */
  headingRad: number;
}

/** One thing that the driver does. It moves the chassis by a tick before each `yield`. */
export type Step = (chassis: Chassis) => Generator<void, void>;

const PEDAL_LAG_S = 0.1;
const STEERING_HZ = 1.6;
/** A bike has to lean before it can turn. */
const LEANING_STEERING_HZ = 0.65;

/** The point whose path is the truth. Everything else is derived from how it moves. */
export class Chassis implements Pose {
  eastM: number;
  northM: number;
  /** The way that the wheels roll forwards. It is never wrapped. */
  headingRad: number;
  /** Negative in reverse. */
  speedMps: number;
  accelMps2 = 0;
  /** Positive to the right. */
  curvaturePerM = 0;
  odometerM = 0;
  ground: Ground;
  /** How many times the driver has launched. */
  launches = 0;

  /** The body moving on its springs, stand or tyres, away from the path. */
  swayForwardM = 0;
  swayRightM = 0;
  extraRollRad = 0;
  extraYawRad = 0;

  /** How long after a command the turn comes. */
  readonly steeringLagS: number;
  private readonly steering: Spring;

  constructor(
    readonly vehicle: Vehicle,
    readonly random: Random,
    private readonly terrain: Terrain,
    start: Pose,
    speedMps: number,
  ) {
    this.eastM = start.eastM;
    this.northM = start.northM;
    this.headingRad = start.headingRad;
    this.speedMps = speedMps;
    this.ground = terrain.at(start.eastM, start.northM);
    const steeringHz = vehicle.leans ? LEANING_STEERING_HZ : STEERING_HZ;
    this.steering = new Spring(steeringHz, 1);
    this.steeringLagS = 1 / (Math.PI * steeringHz);
  }

  /** Rise per metre, straight ahead. */
  get grade(): number {
    const { eastGrade, northGrade } = this.ground;
    return eastGrade * Math.sin(this.headingRad) + northGrade * Math.cos(this.headingRad);
  }

  /** Drag, rolling loss and the hill. */
  get resistanceMps2(): number {
    return dragMps2(this.vehicle, this.speedMps) + GRAVITY_MPS2 * this.grade;
  }

  /** One tick, with the acceleration reached through the lag of a foot and an engine. */
  drive(accelMps2: number, curvaturePerM = 0): void {
    this.tick(approach(this.accelMps2, accelMps2, PEDAL_LAG_S), curvaturePerM);
  }

  /** One tick, ending at exactly this acceleration. */
  tick(accelMps2: number, curvaturePerM = 0): void {
    const speedMps = this.speedMps + ((this.accelMps2 + accelMps2) / 2) * TICK_S;
    const curvature = this.steering.tick(curvaturePerM);
    const travelM = (this.speedMps + (this.accelMps2 / 3 + accelMps2 / 6) * TICK_S) * TICK_S;
    const turnRad = ((this.curvaturePerM + curvature) / 2) * travelM;
    this.eastM += travelM * Math.sin(this.headingRad + turnRad / 2);
    this.northM += travelM * Math.cos(this.headingRad + turnRad / 2);
    this.headingRad += turnRad;
    this.odometerM += Math.abs(travelM);
    this.speedMps = speedMps;
    this.accelMps2 = accelMps2;
    this.curvaturePerM = curvature;
    this.ground = this.terrain.at(this.eastM, this.northM);
  }

  /** One tick that ends at a standstill. For use in the last few centimetres a second. */
  hold(): void {
    this.tick(0);
    this.speedMps = 0;
  }
}
