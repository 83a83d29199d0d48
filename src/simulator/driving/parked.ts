import { lerp } from '@/engine/math/scalar';
import { RAD_PER_DEG } from '@/engine/units';

import { TICK_S, ease, ticksIn } from '../curves';
import type { Chassis, Step } from './Chassis';
import { brake } from './moving';

const STAND_MOVE_S = 1.2;

/** Stops first if it has to, then lets `move` work on the body. */
const standing = (forS: number, move?: (chassis: Chassis, timeS: number) => void): Step =>
  function* (chassis) {
    if (chassis.speedMps !== 0) yield* brake({ g: 0.3 })(chassis);
    for (let tick = 1; tick <= ticksIn(forS); tick++) {
      move?.(chassis, tick * TICK_S);
      chassis.hold();
      yield;
    }
  };

/** A swing that starts from rest and has died away by `forS`. */
function wobble(timeS: number, frequencyHz: number, forS: number): number {
  const envelope = ease(2 * frequencyHz * timeS) * (1 - ease(timeS / forS)) ** 2;
  return envelope * Math.sin(2 * Math.PI * frequencyHz * timeS);
}

export const wait = (forS: number): Step => standing(forS);

/** A jolt of about 0.3 g along and across the vehicle, which goes nowhere. */
export const doorShut = (): Step =>
  standing(1, (chassis, timeS) => {
    const swing = wobble(timeS, 3, 1);
    chassis.swayForwardM = 0.006 * swing;
    chassis.swayRightM = 0.007 * swing;
    chassis.extraRollRad = 0.4 * RAD_PER_DEG * swing;
  });

/** The body swinging back on its tyres and bushes after a hard stop. */
export const rockBack = (): Step =>
  standing(1.5, (chassis, timeS) => {
    chassis.swayForwardM = -0.025 * wobble(timeS, 1.4, 1.5);
  });

/** Rests on the side stand, then is lifted upright. As a drive's first step it starts there. */
export const sideStand = (forS: number, leanDeg = -12): Step =>
  function* (chassis) {
    const fromRad = chassis.odometerM === 0 ? leanDeg * RAD_PER_DEG : 0;
    yield* standing(forS + STAND_MOVE_S, (_chassis, timeS) => {
      const restingRad = lerp(fromRad, leanDeg * RAD_PER_DEG, ease(timeS / STAND_MOVE_S));
      chassis.extraRollRad = restingRad * (1 - ease((timeS - forS) / STAND_MOVE_S));
    })(chassis);
  };
