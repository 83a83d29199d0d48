import { GRAVITY_MPS2 } from '@/engine/units';

import type { Random } from './Random';

export interface Vehicle {
  powerWPerKg: number;
  /** The most that traction, or a wheelie, allows. */
  launchG: number;
  brakeG: number;
  cornerG: number;
  /** Air drag slows the vehicle by this times its speed squared. */
  dragPerM: number;
  topSpeedMps: number;
  /** Empty for a single gear. */
  shiftSpeedsMps: readonly number[];
  /** How long a gear change cuts the drive. */
  shiftS: number;
  /** Nose up when speeding up. */
  pitchDegPerG: number;
  /** Out of the turn. */
  rollDegPerG: number;
  /** How far the nose points into the turn. About 40 makes a drift car. */
  slipDegPerG: number;
  springHz: number;
  /** Balances by leaning into turns. */
  leans: boolean;
  /** How hard it shakes the phone, where a car is 1. */
  vibration: number;
}

export const VEHICLES = {
  hatch: {
    powerWPerKg: 105,
    launchG: 0.48,
    brakeG: 0.9,
    cornerG: 0.85,
    dragPerM: 3.3e-4,
    topSpeedMps: 62,
    shiftSpeedsMps: [14, 25, 37, 49],
    shiftS: 0.4,
    pitchDegPerG: 2.6,
    rollDegPerG: 4.5,
    slipDegPerG: 1.5,
    springHz: 1.3,
    leans: false,
    vibration: 1,
  },
  sports: {
    powerWPerKg: 215,
    launchG: 0.8,
    brakeG: 1.1,
    cornerG: 1.1,
    dragPerM: 2.7e-4,
    topSpeedMps: 82,
    shiftSpeedsMps: [19, 31, 44, 57, 70],
    shiftS: 0.15,
    pitchDegPerG: 1.5,
    rollDegPerG: 2.5,
    slipDegPerG: 2,
    springHz: 1.8,
    leans: false,
    vibration: 1.1,
  },
  electric: {
    powerWPerKg: 195,
    launchG: 0.95,
    brakeG: 1,
    cornerG: 0.95,
    dragPerM: 1.7e-4,
    topSpeedMps: 70,
    shiftSpeedsMps: [],
    shiftS: 0,
    pitchDegPerG: 1.9,
    rollDegPerG: 3,
    slipDegPerG: 1.5,
    springHz: 1.4,
    leans: false,
    vibration: 0.7,
  },
  superbike: {
    powerWPerKg: 440,
    launchG: 0.92,
    brakeG: 0.95,
    cornerG: 1,
    dragPerM: 7.5e-4,
    topSpeedMps: 83,
    shiftSpeedsMps: [38, 50, 61, 70],
    shiftS: 0.1,
    pitchDegPerG: 3.8,
    rollDegPerG: 0,
    slipDegPerG: 0,
    springHz: 2,
    leans: true,
    vibration: 1.8,
  },
  kart: {
    powerWPerKg: 48,
    launchG: 0.42,
    brakeG: 0.75,
    cornerG: 1.3,
    dragPerM: 2.2e-3,
    topSpeedMps: 22,
    shiftSpeedsMps: [],
    shiftS: 0,
    pitchDegPerG: 0.2,
    rollDegPerG: 0.5,
    slipDegPerG: 4,
    springHz: 4,
    leans: false,
    vibration: 2.2,
  },
} satisfies Record<string, Vehicle>;

export type VehicleName = keyof typeof VEHICLES;

const ROLLING_LOSS_MPS2 = 0.13;
/** The share of full power that is left at the bottom of a gear. */
const POWER_AFTER_SHIFT = 0.85;
const LIMITER_RANGE_MPS = 2;

/** No two of a kind are alike, so that nothing can be tuned to one. */
export function individualOf(name: VehicleName, random: Random): Vehicle {
  const kind: Vehicle = VEHICLES[name];
  const gearing = 1 + random.within(0.08);
  return {
    ...kind,
    powerWPerKg: kind.powerWPerKg * (1 + random.within(0.08)),
    launchG: kind.launchG * (1 + random.within(0.08)),
    brakeG: kind.brakeG * (1 + random.within(0.08)),
    shiftSpeedsMps: kind.shiftSpeedsMps.map((speedMps) => speedMps * gearing),
    shiftS: kind.shiftS * (1 + random.within(0.25)),
    pitchDegPerG: kind.pitchDegPerG * (1 + random.within(0.3)),
    rollDegPerG: kind.rollDegPerG * (1 + random.within(0.3)),
    springHz: kind.springHz * (1 + random.within(0.15)),
  };
}

export function gearAt({ shiftSpeedsMps }: Vehicle, speedMps: number): number {
  let gear = 0;
  while (gear < shiftSpeedsMps.length && speedMps >= shiftSpeedsMps[gear]) gear += 1;
  return gear;
}

/** What the driven wheels give at full throttle. */
export function thrustMps2(vehicle: Vehicle, speedMps: number): number {
  const gearTopMps = vehicle.shiftSpeedsMps[gearAt(vehicle, speedMps)] ?? vehicle.topSpeedMps;
  const revs = Math.max(0, 2 * (speedMps / gearTopMps) - 1);
  const powerShare = POWER_AFTER_SHIFT + (1 - POWER_AFTER_SHIFT) * Math.min(1, revs);
  const fromPower = (vehicle.powerWPerKg * powerShare) / Math.max(speedMps, 1);
  const limiter = Math.min(1, Math.max(0, vehicle.topSpeedMps - speedMps) / LIMITER_RANGE_MPS);
  return Math.min(vehicle.launchG * GRAVITY_MPS2, fromPower) * limiter;
}

export const dragMps2 = (vehicle: Vehicle, speedMps: number): number =>
  ROLLING_LOSS_MPS2 + vehicle.dragPerM * speedMps * speedMps;
