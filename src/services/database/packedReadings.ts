import type { Reading } from '@/engine/readings';

import { roundCells, unpackRows, type Cell, type RowLayout, type RowPacker } from './packing';

// These layouts are part of the stored format. A change needs a new tag.
const FIX: RowLayout = { tag: '#', scales: [1e4, 1e7, 1e7, 100, 1000, 100, 100] };
const MOTION: RowLayout = { tag: '$', scales: [1e4, 1000, 1000, 1000, 1e4, 1e4, 1e4] };

const layoutOf = (reading: Reading): RowLayout => (reading.kind === 'fix' ? FIX : MOTION);

function cellsOf(reading: Reading): Cell[] {
  if (reading.kind === 'fix') {
    const { timeS, lat, lon, altM, speedMps, headingDeg, hAccM } = reading;
    return [timeS, lat, lon, altM, speedMps, headingDeg, hAccM];
  }
  const { timeS, ax, ay, az, gx, gy, gz } = reading;
  return [timeS, ax, ay, az, gx, gy, gz];
}

function readingOf(cells: readonly Cell[], layout: RowLayout): Reading {
  const numbers = cells as readonly number[];
  if (layout === FIX) {
    return {
      kind: 'fix',
      timeS: numbers[0],
      lat: numbers[1],
      lon: numbers[2],
      altM: cells[3],
      speedMps: cells[4],
      headingDeg: cells[5],
      hAccM: cells[6],
    };
  }
  return {
    kind: 'motion',
    timeS: numbers[0],
    ax: numbers[1],
    ay: numbers[2],
    az: numbers[3],
    gx: cells[4],
    gy: cells[5],
    gz: cells[6],
  };
}

/** Drops digits far below any sensor's noise. Any reading packs exactly, but these pack small. */
export function roundReading(reading: Reading): Reading {
  const layout = layoutOf(reading);
  return readingOf(roundCells(layout, cellsOf(reading)), layout);
}

export const packReading = (packer: RowPacker, reading: Reading): void =>
  packer.add(layoutOf(reading), cellsOf(reading));

export function unpackReadings(packed: string): Reading[] {
  const readings: Reading[] = [];
  unpackRows(packed, [FIX, MOTION], (cells, layout) => readings.push(readingOf(cells, layout)));
  return readings;
}
