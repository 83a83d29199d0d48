// The vocabulary that designs are written in.
import type { BarLook } from '@/features/gauges/Bar';
import type { ChannelName } from '@/features/gauges/channels';
import type { DialLook } from '@/features/gauges/dialGeometry';
import { MODE_SLOTS, type ModeSlot } from '@/features/gauges/modeFigures';
import type { ReadoutLook } from '@/features/gauges/readoutFit';
import type { MeterLook } from '@/features/gmeter/MeterFace';

export type Instrument =
  | { kind: 'number'; source: ChannelName; look: ReadoutLook }
  | { kind: 'slot'; slot: ModeSlot; look: ReadoutLook }
  | { kind: 'dial'; source: ChannelName; look: DialLook }
  | { kind: 'bar'; source: ChannelName; look: BarLook }
  | { kind: 'tape' | 'trace'; source: ChannelName }
  | { kind: 'meter'; look: MeterLook; withNumbers: boolean };

export interface Group {
  kind: 'row' | 'column';
  cells: Cell[];
}

/** The lean gauge in Bike and the large lateral G in Drift. It takes no room in other modes. */
interface ModeGauge {
  kind: 'modeGauge';
}

/** Siblings share their group's width or height by weight, which is 1 unless given. */
export type Cell = (Instrument | Group | ModeGauge) & { weight?: number };

export interface Design {
  id: string;
  name: string;
  /** Read in the windscreen, with the phone flat on the dashboard. */
  mirrored?: boolean;
  tall: Group;
  wide: Group;
}

export type Weighted = Cell | [weight: number, cell: Cell];

const weigh = (entry: Weighted): Cell =>
  Array.isArray(entry) ? { ...entry[1], weight: entry[0] } : entry;
export const row = (...cells: Weighted[]): Group => ({ kind: 'row', cells: cells.map(weigh) });
export const column = (...cells: Weighted[]): Group => ({
  kind: 'column',
  cells: cells.map(weigh),
});

export const number = (source: ChannelName, look: ReadoutLook): Cell => ({
  kind: 'number',
  source,
  look,
});
export const slot = (name: ModeSlot, look: ReadoutLook): Cell => ({
  kind: 'slot',
  slot: name,
  look,
});
export const slots = (look: ReadoutLook): Cell[] => MODE_SLOTS.map((name) => slot(name, look));
export const dial = (source: ChannelName, look: DialLook): Cell => ({ kind: 'dial', source, look });
export const bar = (source: ChannelName, look: BarLook): Cell => ({ kind: 'bar', source, look });
export const trace = (source: ChannelName): Cell => ({ kind: 'trace', source });
export const meter = (look: MeterLook, withNumbers = true): Cell => ({
  kind: 'meter',
  look,
  withNumbers,
});

export const speed = number('speed', 'plain');
export const tape: Cell = { kind: 'tape', source: 'speed' };
export const modeGauge: Cell = { kind: 'modeGauge' };
export const tiles = row(...slots('tile'));
export const stackedTiles = column(...slots('tile'));
export const bareSlots = row(...slots('plain'));
