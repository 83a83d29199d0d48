import { poseAlong, type Pose, type Position, type TimedPosition } from '../geometry';
import { PATH } from '../tuning';

/** The path at one fix. Later fixes revise it in place. */
export interface Knot extends TimedPosition {
  eastMps: number;
  northMps: number;
  velocityErrorMps: number;
  /** The error along the road in the step from the knot before, which drift has no part in. */
  stepErrorM: number;
  /** False when the fix was wild or of poor accuracy. */
  isSound: boolean;
  /** How far the positions jumped at this fix, if they did and stayed there. */
  jump: Position | null;
}

export const knotAt = ({ timeS, eastM, northM }: TimedPosition): Knot => ({
  timeS,
  eastM,
  northM,
  eastMps: 0,
  northMps: 0,
  velocityErrorMps: Infinity,
  stepErrorM: 0,
  isSound: true,
  jump: null,
});

export const speedOf = (knot: Knot): number => Math.hypot(knot.eastMps, knot.northMps);

export const poseOf = (knot: Knot): Pose => poseAlong(knot, knot.eastMps, knot.northMps);

/** Replaces a wild velocity with the one that the knots on either side show. */
export function checkVelocity(before: Knot, knot: Knot, after: Knot): void {
  const [inS, outS] = [knot.timeS - before.timeS, after.timeS - knot.timeS];
  const rateOf = (axis: keyof Position): number =>
    (((knot[axis] - before[axis]) * outS) / inS + ((after[axis] - knot[axis]) * inS) / outS) /
    (inS + outS);
  const [eastMps, northMps] = [rateOf('eastM'), rateOf('northM')];
  const missMps = Math.hypot(eastMps - knot.eastMps, northMps - knot.northMps);
  if (knot.jump || after.jump || missMps < PATH.wildMps * Math.max(1, inS * outS)) return;
  Object.assign(knot, { eastMps, northMps, velocityErrorMps: PATH.wildMps });
}
