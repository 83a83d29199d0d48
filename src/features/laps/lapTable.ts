import { min, sum, transpose } from 'd3-array';

import type { Lap } from '@/engine/laps/types';

export interface LapEntry {
  lap: Lap;
  /** Null when no lap is valid. */
  gapMs: number | null;
  /** Whether each sector is the fastest of the valid laps. */
  bestSectors: boolean[];
}

interface LapTable {
  entries: LapEntry[];
  /** The best sectors added up. Null with fewer than two valid laps. */
  idealMs: number | null;
}

export function lapTable(laps: Lap[]): LapTable {
  const valid = laps.filter((lap) => lap.valid);
  const bestMs = laps.find((lap) => lap.isBest)?.timeMs;
  const bestSectorMs = transpose<number>(valid.map((lap) => lap.sectorMs)).map((all) => min(all));
  return {
    entries: laps.map((lap) => ({
      lap,
      gapMs: bestMs === undefined ? null : lap.timeMs - bestMs,
      bestSectors: lap.sectorMs.map((ms, sector) => lap.valid && ms === bestSectorMs[sector]),
    })),
    idealMs: valid.length > 1 && bestSectorMs.length > 0 ? sum(bestSectorMs) : null,
  };
}
