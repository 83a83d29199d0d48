export type Vector = readonly [x: number, y: number, z: number];

export const ZERO: Vector = [0, 0, 0];
export const UP: Vector = [0, 0, 1];

export const plus = (a: Vector, b: Vector): Vector => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];

export const minus = (a: Vector, b: Vector): Vector => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];

export const scaled = (a: Vector, by: number): Vector => [a[0] * by, a[1] * by, a[2] * by];

export const plusScaled = (a: Vector, b: Vector, by: number): Vector => [
  a[0] + b[0] * by,
  a[1] + b[1] * by,
  a[2] + b[2] * by,
];

export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const length = (a: Vector): number => Math.sqrt(dot(a, a));

export const levelLength = (a: Vector): number => Math.sqrt(a[0] * a[0] + a[1] * a[1]);

export const unit = (a: Vector): Vector => scaled(a, 1 / (length(a) || 1));

/** The direction of `a` in the level plane. */
export const levelUnit = (a: Vector): Vector => unit([a[0], a[1], 0]);

/** The part of `a` at right angles to the unit vector `axis`. */
export const across = (a: Vector, axis: Vector): Vector => plusScaled(a, axis, -dot(a, axis));

export const meanVector = (vectors: readonly Vector[]): Vector =>
  scaled(vectors.reduce(plus, ZERO), 1 / vectors.length);

/** `a` turned about `rotation` by its length in radians. */
export function turned(a: Vector, rotation: Vector): Vector {
  const angleRad = length(rotation);
  if (angleRad < 1e-12) return a;
  const axis = scaled(rotation, 1 / angleRad);
  const sideways = cross(axis, a);
  const inward = cross(axis, sideways);
  return plusScaled(plusScaled(a, sideways, Math.sin(angleRad)), inward, 1 - Math.cos(angleRad));
}

/** Some unit vector at right angles to the unit vector `a`. */
export const anyAcross = (a: Vector): Vector =>
  unit(across(Math.abs(a[0]) < 0.7 ? [1, 0, 0] : [0, 1, 0], a));
