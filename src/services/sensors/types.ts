import type { LocationObject } from 'expo-location';

import type { Reading } from '@/engine/readings';

export interface ReadingSink {
  /** Readings that arrived together, in their order. */
  receive(readings: readonly Reading[]): void;
  /** Time has passed on the readings' clock, whether or not anything arrived. */
  advanceTo(timeS: number): void;
  /** False during a drive and on the move, when a step in the clock would bend a result. */
  mayAdjustClock(): boolean;
}

/** The phone, a demo drive or a file. */
export interface ReadingSource {
  /** Feeds the sink, and settles when there is no more to give or the signal aborts. */
  run(sink: ReadingSink, signal: AbortSignal): Promise<void>;
  /** The present on the readings' clock. */
  nowS(): number;
}

export interface PhoneOptions {
  motion: boolean;
  /** Says why fixes are not coming, and null when that is over. */
  onProblem(message: string | null): void;
}

/** The watcher stops with the screen. The task goes on, and on Android is late. */
export type LocationChannel = 'watcher' | 'task';

export type LocationListener = (
  locations: readonly LocationObject[],
  channel: LocationChannel,
) => void;

/** What expo-sensors reports. `timestamp` is seconds since boot. */
export interface AxisReading {
  x: number;
  y: number;
  z: number;
  timestamp: number;
}

export type AxisListener = (reading: AxisReading) => void;

export interface Foreground {
  isActive(): boolean;
  subscribe(listener: () => void): () => void;
}

/** A recording that the user chose. It can be read more than once. */
export interface ChosenFile {
  sizeBytes: number;
  readChunks(): AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

export const untilAborted = (signal: AbortSignal): Promise<void> =>
  new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
