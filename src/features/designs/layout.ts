import type { DriveMode } from '@/engine/options';
import type { BarLook } from '@/features/gauges/Bar';
import type { ChannelName } from '@/features/gauges/channels';
import type { DialLook } from '@/features/gauges/dialGeometry';
import type { Box, Size } from '@/features/gauges/geometry';
import type { ModeSlot } from '@/features/gauges/modeFigures';
import type { ReadoutLook } from '@/features/gauges/readoutFit';
import type { MeterLook } from '@/features/gmeter/MeterFace';
import { GAUGE } from '@/theme/cockpitSizes';

export type Instrument =
  | { kind: 'number'; source: ChannelName; look: ReadoutLook }
  | { kind: 'slot'; slot: ModeSlot; look: ReadoutLook }
  | { kind: 'dial'; source: ChannelName; look: DialLook }
  | { kind: 'bar'; source: ChannelName; look: BarLook }
  | { kind: 'tape' | 'trace'; source: ChannelName }
  | { kind: 'meter'; look: MeterLook; withNumbers: boolean };

/** Siblings share their parent's width or height by weight, which is 1 unless given. */
export type Cell = { weight?: number } & (
  | Instrument
  | { kind: 'row' | 'column'; cells: Cell[] }
  /** The lean gauge in Bike and the large lateral G in Drift. It takes no room in other modes. */
  | { kind: 'modeGauge' }
);

export interface Design {
  id: string;
  name: string;
  /** Read in the windscreen, with the phone flat on the dashboard. */
  mirrored?: boolean;
  tall: Cell;
  wide: Cell;
}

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

function place(cell: Cell, box: Box, mode: DriveMode): PlacedInstrument[] {
  if (cell.kind === 'modeGauge') {
    const instrument = MODE_GAUGES[mode];
    return instrument ? [{ instrument, box }] : [];
  }
  if (!('cells' in cell)) return [{ instrument: cell, box }];

  const cells = cell.cells.filter(({ kind }) => kind !== 'modeGauge' || mode in MODE_GAUGES);
  const [start, length] =
    cell.kind === 'row' ? (['left', 'width'] as const) : (['top', 'height'] as const);
  const totalWeight = cells.reduce((sum, { weight = 1 }) => sum + weight, 0);
  const perWeight = (box[length] - GAUGE.gap * (cells.length - 1)) / totalWeight;
  let next = box[start];
  return cells.flatMap((child) => {
    const share = perWeight * (child.weight ?? 1);
    const childBox = { ...box, [start]: Math.round(next), [length]: Math.floor(share) };
    next += share + GAUGE.gap;
    return place(child, childBox, mode);
  });
}

export function layOut(design: Design, size: Size, mode: DriveMode): PlacedInstrument[] {
  const root = size.width >= size.height * WIDE_FROM_RATIO ? design.wide : design.tall;
  return place(root, { left: 0, top: 0, width: size.width, height: size.height }, mode);
}
