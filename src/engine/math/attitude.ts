import { across, anyAcross, cross, dot, turned, unit, type Vector } from './vector';

/** The level frame's x, y and up axes, each as the phone sees it. */
export type Attitude = readonly [x: Vector, y: Vector, up: Vector];

/** The attitude with this "up" and an arbitrary heading. */
export function levelledOn(up: Vector): Attitude {
  const x = anyAcross(up);
  return [x, cross(up, x), up];
}

export const toLevel = (attitude: Attitude, inPhone: Vector): Vector => [
  dot(attitude[0], inPhone),
  dot(attitude[1], inPhone),
  dot(attitude[2], inPhone),
];

export const toPhone = ([x, y, up]: Attitude, inLevel: Vector): Vector => [
  x[0] * inLevel[0] + y[0] * inLevel[1] + up[0] * inLevel[2],
  x[1] * inLevel[0] + y[1] * inLevel[1] + up[1] * inLevel[2],
  x[2] * inLevel[0] + y[2] * inLevel[1] + up[2] * inLevel[2],
];

/** The attitude after the phone has turned by `turnRad`, given in its own axes. */
export function afterTurn(attitude: Attitude, turnRad: Vector): Attitude {
  const back: Vector = [-turnRad[0], -turnRad[1], -turnRad[2]];
  const up = unit(turned(attitude[2], back));
  const x = unit(across(turned(attitude[0], back), up));
  return [x, cross(up, x), up];
}
