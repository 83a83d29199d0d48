import { least, range } from 'd3-array';

import { MPS_PER_SPEED_UNIT, type SpeedUnit } from '@/helpers/formatUnits';

const ENTRY_SPEEDS: Record<SpeedUnit, number[]> = {
  mph: range(20, 101, 10),
  kmh: [30, 40, 50, 60, 80, 100, 120, 140, 160],
};

/** The speeds that a stop can be measured from, round in the given unit. */
export const entrySpeedsMps = (unit: SpeedUnit): number[] =>
  ENTRY_SPEEDS[unit].map((speed) => speed * MPS_PER_SPEED_UNIT[unit]);

export const nearestEntrySpeedMps = (speedMps: number, unit: SpeedUnit): number =>
  least(entrySpeedsMps(unit), (choice) => Math.abs(choice - speedMps)) ?? speedMps;
