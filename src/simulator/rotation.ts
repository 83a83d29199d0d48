export type Vector = [x: number, y: number, z: number];
export type Matrix = readonly [Vector, Vector, Vector];

export function transform([a, b, c]: Matrix, vector: Vector): Vector {
  const x = vector[0];
  const y = vector[1];
  const z = vector[2];
  return [
    a[0] * x + a[1] * y + a[2] * z,
    b[0] * x + b[1] * y + b[2] * z,
    c[0] * x + c[1] * y + c[2] * z,
  ];
}

/** Expresses a vector in axes that were turned by yaw about z, pitch about y, then roll about x. */
export function intoTurnedAxes(yawRad: number, pitchRad: number, rollRad: number): Matrix {
  const cy = Math.cos(yawRad);
  const sy = Math.sin(yawRad);
  const cp = Math.cos(pitchRad);
  const sp = Math.sin(pitchRad);
  const cr = Math.cos(rollRad);
  const sr = Math.sin(rollRad);
  return [
    [cp * cy, cp * sy, -sp],
    [sr * sp * cy - cr * sy, sr * sp * sy + cr * cy, sr * cp],
    [cr * sp * cy + sr * sy, cr * sp * sy - sr * cy, cr * cp],
  ];
}

/** Turns a vector right-handedly about a unit axis. */
export function turnAbout([x, y, z]: Vector, angleRad: number): Matrix {
  const c = Math.cos(angleRad);
  const s = Math.sin(angleRad);
  const t = 1 - c;
  return [
    [t * x * x + c, t * x * y - s * z, t * x * z + s * y],
    [t * x * y + s * z, t * y * y + c, t * y * z - s * x],
    [t * x * z - s * y, t * y * z + s * x, t * z * z + c],
  ];
}
