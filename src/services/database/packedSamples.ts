import type { Sample } from '@/engine/results';
import type { DriveSample, EngineValues } from '@/lib/model';

import { roundCells, unpackRows, type Cell, type RowLayout, type RowPacker } from './packing';

// These layouts are part of the stored format. A change needs a new tag.
const PLAIN: RowLayout = { tag: '%', scales: [1, 1e7, 1e7, 1000, 10, 1000, 1000, 10] };
const WITH_ENGINE: RowLayout = { tag: '&', scales: [...PLAIN.scales, 1, 10, 10, 10] };

export function packSample(packer: RowPacker, sample: Sample, engine: EngineValues | null): void {
  const { tMs, lat, lon, speedMps, hAccM, longG, latG, leanDeg } = sample;
  const cells: Cell[] = [tMs, lat, lon, speedMps, hAccM, longG, latG, leanDeg];
  if (engine) cells.push(engine.rpm, engine.boostKpa, engine.coolantC, engine.throttlePct);
  const layout = engine ? WITH_ENGINE : PLAIN;
  packer.add(layout, roundCells(layout, cells));
}

export function unpackSamples(packed: string): DriveSample[] {
  const samples: DriveSample[] = [];
  unpackRows(packed, [PLAIN, WITH_ENGINE], (cells, layout) => {
    const numbers = cells as readonly number[];
    const hasEngine = layout === WITH_ENGINE;
    samples.push({
      tMs: numbers[0],
      lat: numbers[1],
      lon: numbers[2],
      speedMps: numbers[3],
      hAccM: cells[4],
      longG: cells[5],
      latG: cells[6],
      leanDeg: cells[7],
      rpm: hasEngine ? cells[8] : null,
      boostKpa: hasEngine ? cells[9] : null,
      coolantC: hasEngine ? cells[10] : null,
      throttlePct: hasEngine ? cells[11] : null,
    });
  });
  return samples;
}
