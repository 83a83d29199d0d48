import { curveCatmullRomClosed, line } from 'd3-shape';

import { GRIP_DIRECTIONS } from '@/engine/frames';
import { clamp } from '@/engine/math/scalar';
import type { Sample } from '@/engine/results';
import { captionSize, lineHeightOf } from '@/features/gauges/textFit';
import { polar, type Box, type Point, type Size } from '@/helpers/geometry';
import { GAUGE } from '@/theme/cockpitSizes';

export interface MeterGeometry {
  centre: Point;
  radius: number;
  pxPerG: number;
  labelSize: number;
  /** Whether the peaks on the rim have room for their names. */
  hasWords: boolean;
  dotSize: number;
  /** The boxes for the three numbers. Null where the meter is too small for them, or has none. */
  corners: { longG: Box; latG: Box; totalG: Box } | null;
}

/** The largest meter that leaves room for the peaks on its rim and the numbers in its corners. */
export function meterGeometry(
  { width, height }: Size,
  maxG: number,
  fontScale: number,
  withNumbers: boolean,
): MeterGeometry {
  const { dot, wordsFromSide, cornersFromSide } = GAUGE.meter;
  const side = Math.min(width, height);
  const labelSize = captionSize(side * 0.9, fontScale);
  const centre = { x: width / 2, y: height / 2 };
  let radius = Math.min(centre.x - labelSize * 1.6, centre.y - lineHeightOf(labelSize) * 0.6);

  let corners: MeterGeometry['corners'] = null;
  if (withNumbers && side >= cornersFromSide) {
    const valueSize = Math.max(labelSize * 1.2, side * 0.07);
    const size = { width: valueSize * 3.1, height: valueSize + lineHeightOf(labelSize) };
    const reachX = Math.min(centre.x, radius + size.width * 0.9);
    const reachY = Math.min(centre.y, radius + size.height / 2);
    radius = Math.min(radius, Math.hypot(reachX - size.width, reachY - size.height));
    const [left, right] = [centre.x - reachX, centre.x + reachX - size.width];
    const [top, bottom] = [centre.y - reachY, centre.y + reachY - size.height];
    corners = {
      totalG: { ...size, left, top },
      longG: { ...size, left, top: bottom },
      latG: { ...size, left: right, top: bottom },
    };
  }
  return {
    centre,
    radius,
    pxPerG: radius / maxG,
    labelSize,
    hasWords: side >= wordsFromSide,
    dotSize: Math.round(clamp(radius * dot.ofRadius, dot.min, dot.max)),
    corners,
  };
}

/** Where an acceleration points: up for a launch, right for a right turn. It stops at the rim. */
export function plotG(meter: MeterGeometry, longG: number, latG: number): Point {
  const { centre, radius, pxPerG } = meter;
  const scale = Math.min(pxPerG, radius / Math.hypot(longG, latG));
  return { x: centre.x + latG * scale, y: centre.y - longG * scale };
}

/** The outline of the most grip used in each direction. */
export function gripPath(
  { centre, radius, pxPerG }: MeterGeometry,
  gripG: readonly number[],
): string {
  const points = gripG.map((g, direction) =>
    polar(centre, Math.min(g * pxPerG, radius), (360 * direction) / GRIP_DIRECTIONS),
  );
  const outline = line<Point>(
    ({ x }) => x,
    ({ y }) => y,
  );
  return outline.curve(curveCatmullRomClosed)(points) ?? '';
}

/** One dot for each cell of a grid that a sample fell in, so a long drive costs no more to draw. */
export function cloudPath(
  meter: MeterGeometry,
  samples: readonly Pick<Sample, 'longG' | 'latG'>[],
): string {
  const cellSize = GAUGE.meter.cloudDot;
  const columns = Math.ceil((2 * meter.centre.x) / cellSize);
  const dots = new Map<number, string>();
  for (const { longG, latG } of samples) {
    if (longG === null || latG === null) continue;
    const { x, y } = plotG(meter, longG, latG);
    const cell = Math.floor(y / cellSize) * columns + Math.floor(x / cellSize);
    if (!dots.has(cell)) dots.set(cell, `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`);
  }
  return [...dots.values()].join('');
}
