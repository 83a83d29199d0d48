import { clamp } from '../../math/scalar';
import { alignment, speedBetween } from '../geometry';
import { FIXES, LAPS } from '../tuning';
import { poseOf, speedOf, type Knot } from './Knot';
import type { Path } from './Path';

/** A jump as long as a second's travel may be the clock's, which spoils the lap wherever it is. */
function isLongJump(knot: Knot): boolean {
  const { jump } = knot;
  const longM = Math.max(FIXES.wildMarginM, LAPS.clockJumpS * speedOf(knot));
  return jump !== null && Math.hypot(jump.eastM, jump.northM) > longM;
}

/**
 * A clock that is set forward looks like a dropout in which the vehicle went no further than
 * between any two fixes. One that is set back looks like a dropout at an impossible pace.
 */
function hidesClockJump([before, from, to, after]: Knot[]): boolean {
  if (to.timeS - from.timeS < LAPS.dropoutSteps * (after.timeS - to.timeS)) return false;
  const rates = [speedBetween(before, from), speedBetween(to, after)];
  // A turn shortens the chord, to this share on a steady arc.
  const halfTurnRad = Math.acos(clamp(alignment(poseOf(before), poseOf(after)), -1, 1)) / 2;
  const chordShare = halfTurnRad > 0 ? Math.sin(halfTurnRad) / halfTurnRad : 1;
  const rate = speedBetween(from, to);
  return (
    Math.min(...rates) > LAPS.stopChordMps &&
    (rate < LAPS.clockJumpShare * chordShare * Math.min(...rates) ||
      rate * LAPS.clockJumpShare > Math.max(...rates))
  );
}

export function hasClockJump(path: Path, startS: number, endS: number): boolean {
  const knots = path.knotsAround(startS, endS, 2);
  return knots.some(
    (knot, i) => isLongJump(knot) || (i >= 3 && hidesClockJump(knots.slice(i - 3, i + 1))),
  );
}
