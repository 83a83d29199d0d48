import { clamp, wrapAngle } from '@/engine/math/scalar';
import { RAD_PER_DEG } from '@/engine/units';

import { ticksIn } from '../curves';
import type { Step } from './Chassis';
import { brake, cruise, launch, lift, turn, type LaunchOptions } from './moving';
import { rockBack, wait } from './parked';

export const sequence = (...steps: Step[]): Step =>
  function* (chassis) {
    for (const step of steps) yield* step(chassis);
  };

export const repeat = (times: number, ...steps: Step[]): Step =>
  sequence(...Array<Step>(times).fill(sequence(...steps)));

/** Long enough to calibrate and arm, and at no set phase to the fixes. */
const settle: Step = (chassis) => wait(chassis.random.between(5, 8))(chassis);

/** Waits, launches, lifts, stops and waits. */
export const dragRun = (options?: LaunchOptions): Step =>
  sequence(settle, launch(options), lift(1), brake({ g: 0.5 }), wait(3));

/** Waits, goes well past the entry speed, stops as hard as it can and waits. */
export const brakeRun = (entrySpeedMps: number): Step =>
  sequence(settle, launch({ toMps: entrySpeedMps + 4 }), lift(0.8), brake(), rockBack(), wait(3));

/** Keeps the road near one latitude, where flat east and north metres stay true. */
const ROAD_BAND_M = 3000;

/** A winding road that leads ever eastwards, so it never meets itself. Ends still moving. */
export const openRoad = (forS: number): Step =>
  function* (chassis) {
    const { random, vehicle } = chassis;
    let left = ticksIn(forS);
    for (;;) {
      const speedMps = random.between(0.2, 0.5) * Math.min(vehicle.topSpeedMps, 70);
      const homewardDeg = clamp(chassis.northM / ROAD_BAND_M, -1, 1) * 30;
      const headingRad = (90 + homewardDeg + random.within(50)) * RAD_PER_DEG;
      const angleDeg = wrapAngle(headingRad - chassis.headingRad) / RAD_PER_DEG;
      const radiusM = speedMps ** 2 / random.between(1.5, 4);
      const stretch = sequence(
        cruise(speedMps, random.between(1, 10)),
        turn(angleDeg, radiusM, speedMps),
      );
      const ticks = stretch(chassis);
      while (!ticks.next().done) {
        yield;
        if (--left <= 0) return;
      }
    }
  };
