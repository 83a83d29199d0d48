import { sum } from 'd3-array';

import type { DriveMode } from '@/engine/options';
import type { Box, Size } from '@/helpers/geometry';
import { GAUGE, LEAST_GAUGE_SIZES } from '@/theme/cockpitSizes';

import {
  column,
  modeGauge,
  row,
  speed,
  tiles,
  type Cell,
  type Design,
  type Group,
  type Instrument,
  type Weighted,
} from './cells';

export interface PlacedInstrument {
  instrument: Instrument;
  box: Box;
}

const MODE_GAUGES: Partial<Record<DriveMode, Instrument>> = {
  bike: { kind: 'dial', source: 'lean', look: 'lean' },
  drift: { kind: 'bar', source: 'latG', look: 'headed' },
};

/** The room's shape decides, not the phone's: a small upright phone can leave a wide one. */
const WIDE_FROM_RATIO = 1.3;

const isGroup = (cell: Cell): cell is Group => cell.kind === 'row' || cell.kind === 'column';

/** The group's cells in this mode, with the mode's gauge put in or left out. */
function cellsOf({ cells }: Group, mode: DriveMode): Exclude<Cell, { kind: 'modeGauge' }>[] {
  const gauge = MODE_GAUGES[mode];
  return cells.flatMap((cell) => {
    if (cell.kind !== 'modeGauge') return [cell];
    return gauge ? [{ ...gauge, weight: cell.weight }] : [];
  });
}

/** The least room in which all of the cell's text is whole. */
function leastSize(cell: Instrument | Group, mode: DriveMode): Size {
  if (!isGroup(cell)) {
    const [width, height] = LEAST_GAUGE_SIZES['look' in cell ? cell.look : cell.kind];
    return { width, height };
  }
  const sizes = cellsOf(cell, mode).map((child) => leastSize(child, mode));
  const along = (side: keyof Size): number =>
    sum(sizes, (size) => size[side] + GAUGE.gap) - GAUGE.gap;
  const across = (side: keyof Size): number => Math.max(...sizes.map((size) => size[side]));
  return cell.kind === 'row'
    ? { width: along('width'), height: across('height') }
    : { width: across('width'), height: along('height') };
}

/** Shares a length by weight, but gives nobody less than their least. */
function shareOut(length: number, claims: { weight: number; least: number }[]): number[] {
  let perWeight = length / sum(claims, ({ weight }) => weight);
  // Each round can only hold more claims at their least, so this many settle it.
  for (let round = 0; round < claims.length; round++) {
    const rate = perWeight;
    const held = claims.filter(({ weight, least }) => weight * rate < least);
    const freeWeight = sum(claims, (claim) => (held.includes(claim) ? 0 : claim.weight));
    if (freeWeight > 0) perWeight = (length - sum(held, ({ least }) => least)) / freeWeight;
  }
  return claims.map(({ weight, least }) => Math.max(weight * perWeight, least));
}

function place(cell: Instrument | Group, box: Box, mode: DriveMode): PlacedInstrument[] {
  if (!isGroup(cell)) return [{ instrument: cell, box }];
  const cells = cellsOf(cell, mode);
  const [start, side] =
    cell.kind === 'row' ? (['left', 'width'] as const) : (['top', 'height'] as const);
  const shares = shareOut(
    box[side] - GAUGE.gap * (cells.length - 1),
    cells.map((child) => ({ weight: child.weight ?? 1, least: leastSize(child, mode)[side] })),
  );
  let next = box[start];
  return cells.flatMap((child, index) => {
    const childBox = { ...box, [start]: Math.floor(next), [side]: Math.floor(shares[index]) };
    next += shares[index] + GAUGE.gap;
    return place(child, childBox, mode);
  });
}

const leavesOf = (cell: Cell): Cell[] => (isGroup(cell) ? cell.cells.flatMap(leavesOf) : [cell]);

/** For a room too small for a design: fewer and fewer of its instruments over the mode's tiles. */
function reductionsOf(design: Design): Group[] {
  const leaves = leavesOf(design.tall);
  const ownSpeed = leaves.filter((leaf) => 'source' in leaf && leaf.source === 'speed');
  const meters = leaves.filter(({ kind }) => kind === 'meter');
  return [[...ownSpeed, ...meters], ownSpeed, [speed]].map((kept) =>
    column([3, row(...kept.map((cell): Weighted => [1, cell]), modeGauge)], tiles),
  );
}

export function layOut(design: Design, size: Size, mode: DriveMode): PlacedInstrument[] {
  const { tall, wide } = design;
  const isWide = size.width >= size.height * WIDE_FROM_RATIO;
  const choices = [...(isWide ? [wide, tall] : [tall, wide]), ...reductionsOf(design)];
  const fitting = choices.find((choice) => {
    const least = leastSize(choice, mode);
    return least.width <= size.width && least.height <= size.height;
  });
  const room = { left: 0, top: 0, width: size.width, height: size.height };
  return place(fitting ?? choices[choices.length - 1], room, mode);
}
