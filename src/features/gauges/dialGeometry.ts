import { boxAround, type Box, type Point, type Size } from '@/helpers/geometry';
import { GAUGE } from '@/theme/cockpitSizes';

export type DialLook = 'needle' | 'arc' | 'sweep' | 'lean';

interface DialShape {
  sweepDeg: number;
  /** In radii: the face's half width, and how far it reaches below the centre. */
  halfWidth: number;
  below: number;
  /** In radii: the readout's size, and how far its middle lies below the centre. */
  readout: { width: number; height: number; below: number };
}

const SHAPES: Record<DialLook, DialShape> = {
  needle: {
    sweepDeg: 250,
    halfWidth: 1,
    below: 1,
    readout: { width: 0.9, height: 0.66, below: 0.6 },
  },
  arc: {
    sweepDeg: 270,
    halfWidth: 1,
    below: 0.8,
    readout: { width: 1.3, height: 1, below: 0.1 },
  },
  sweep: {
    sweepDeg: 180,
    halfWidth: 1,
    below: 0.16,
    readout: { width: 1.1, height: 0.74, below: -0.21 },
  },
  // The pointer stands at the true angle of lean.
  lean: {
    sweepDeg: 120,
    halfWidth: 0.88,
    below: 0,
    readout: { width: 1.3, height: 0.66, below: -0.33 },
  },
};

export interface DialGeometry {
  centre: Point;
  radius: number;
  bandWidth: number;
  sweepDeg: number;
  readout: Box;
}

/** The largest dial of this look that fits. */
export function dialGeometry({ width, height }: Size, look: DialLook): DialGeometry {
  const { sweepDeg, halfWidth, below, readout } = SHAPES[look];
  const radius = Math.floor(Math.min(width / (2 * halfWidth), height / (1 + below)));
  const centre = { x: width / 2, y: (height + radius * (1 - below)) / 2 };
  return {
    centre,
    radius,
    bandWidth: Math.round(radius * GAUGE.dial.bandOfRadius),
    sweepDeg,
    readout: boxAround(
      { x: centre.x, y: centre.y + radius * readout.below },
      radius * readout.width,
      radius * readout.height,
    ),
  };
}

export function angleAt(share: number, sweepDeg: number): number {
  'worklet';
  return (share - 0.5) * sweepDeg;
}
