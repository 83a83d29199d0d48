import { RAD_PER_DEG } from '@/engine/units';

import type { Random } from '../Random';
import { intoTurnedAxes, transform, type Matrix, type Vector } from '../rotation';

/** Turns from lying face up with the top edge forward, applied in this order. */
export interface Mount {
  /** To the right, seen from above. */
  yawDeg: number;
  /** Raising the top edge. 90 stands it up, facing the driver. */
  tiltDeg: number;
  /** Clockwise about the screen's own normal, as the driver sees it. */
  twistDeg: number;
}

export const MOUNTS = {
  flat: { yawDeg: 0, tiltDeg: 0, twistDeg: 0 },
  upright: { yawDeg: 0, tiltDeg: 90, twistDeg: 0 },
  sideways: { yawDeg: 0, tiltDeg: 90, twistDeg: 90 },
  tilted: { yawDeg: 0, tiltDeg: 60, twistDeg: 0 },
  towardDriver: { yawDeg: 25, tiltDeg: 75, twistDeg: 0 },
} satisfies Record<string, Mount>;

/** The phone turning in its holder during the drive. */
export interface MountSlip {
  /** Since the drive began. */
  atS: number;
  angleDeg: number;
  /** Default 0.4 s. */
  overS?: number;
  /** The vehicle's axis that it turns about. Default: pitch. */
  about?: 'roll' | 'pitch' | 'yaw';
}

/** Every attitude is as likely as any other. */
export const randomMount = (random: Random): Mount => ({
  yawDeg: random.within(180),
  tiltDeg: Math.acos(random.within(1)) / RAD_PER_DEG,
  twistDeg: random.within(180),
});

/** The phone's x is to its right, y to its top and z out of the screen. */
export function phoneFromVehicle({ yawDeg, tiltDeg, twistDeg }: Mount): Matrix {
  const holder = intoTurnedAxes(yawDeg * RAD_PER_DEG, tiltDeg * RAD_PER_DEG, 0);
  const twist = intoTurnedAxes(twistDeg * RAD_PER_DEG, 0, 0);
  const inPhone = (axis: Vector): Vector => {
    const [top, right, back] = transform(twist, transform(holder, axis));
    return [right, top, -back];
  };
  const axes = [inPhone([1, 0, 0]), inPhone([0, 1, 0]), inPhone([0, 0, 1])];
  const row = (i: number): Vector => [axes[0][i], axes[1][i], axes[2][i]];
  return [row(0), row(1), row(2)];
}
