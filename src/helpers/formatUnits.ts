import { METRES_PER_FOOT, MPS_PER_KMH, MPS_PER_MPH } from '@/engine/units';

export const SPEED_UNITS = ['mph', 'kmh'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

export const DISTANCE_UNITS = ['ft', 'm'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export interface Units {
  speed: SpeedUnit;
  distance: DistanceUnit;
}

/** Weights follow the distance unit: pounds with feet, and kilograms with metres. */
export interface WeightUnit {
  name: string;
  kg: number;
}

export const SPEED_UNIT_NAMES: Record<SpeedUnit, string> = { mph: 'mph', kmh: 'km/h' };
export const MPS_PER_SPEED_UNIT: Record<SpeedUnit, number> = { mph: MPS_PER_MPH, kmh: MPS_PER_KMH };

const METRES_PER_DISTANCE_UNIT: Record<DistanceUnit, number> = { ft: METRES_PER_FOOT, m: 1 };
const LONG_UNITS: Record<DistanceUnit, { name: string; metres: number; fromM: number }> = {
  ft: { name: 'mi', metres: 5280 * METRES_PER_FOOT, fromM: 2000 * METRES_PER_FOOT },
  m: { name: 'km', metres: 1000, fromM: 1000 },
};

export const WEIGHT_UNITS: Record<DistanceUnit, WeightUnit> = {
  ft: { name: 'lb', kg: 0.45359237 },
  m: { name: 'kg', kg: 1 },
};

/** Stands in for a value that is not known. */
export const NO_VALUE = '–';

export const speedIn = (speedMps: number, unit: SpeedUnit): number =>
  speedMps / MPS_PER_SPEED_UNIT[unit];

export const distanceIn = (distanceM: number, unit: DistanceUnit): number =>
  distanceM / METRES_PER_DISTANCE_UNIT[unit];

/** To a tenth, which undoes the conversion of what was typed. */
export const weightIn = (weightKg: number, unit: WeightUnit): number =>
  Number((weightKg / unit.kg).toFixed(1));

/** With a true minus sign, and never "−0.0". */
export function formatSigned(value: number, decimals: number): string {
  const size = Math.abs(value).toFixed(decimals);
  return value < 0 && Number(size) > 0 ? `−${size}` : size;
}

/** "97 km/h" */
export const formatSpeed = (speedMps: number, unit: SpeedUnit, decimals = 0): string =>
  `${speedIn(speedMps, unit).toFixed(decimals)} ${SPEED_UNIT_NAMES[unit]}`;

/** A braking distance: "124.3 ft". */
export const formatDistance = (distanceM: number, unit: DistanceUnit, decimals = 1): string =>
  `${distanceIn(distanceM, unit).toFixed(decimals)} ${unit}`;

/** "±1.2 ft", rounded up so that the band never looks tighter than it is. */
export const formatDistanceBand = (bandM: number, unit: DistanceUnit): string =>
  `±${(Math.ceil(distanceIn(bandM, unit) * 10) / 10).toFixed(1)} ${unit}`;

/** The length of a drive or a track: "850 m", "12.40 km", "1.25 mi". */
export function formatLength(distanceM: number, unit: DistanceUnit): string {
  const long = LONG_UNITS[unit];
  return distanceM < long.fromM
    ? formatDistance(distanceM, unit, 0)
    : `${(distanceM / long.metres).toFixed(2)} ${long.name}`;
}

/** The size alone, as a word beside it gives the direction: "0.84 g". */
export const formatG = (g: number): string => `${Math.abs(g).toFixed(2)} g`;

/** The size alone, as a word beside it gives the side: "41°". */
export const formatLean = (leanDeg: number): string => `${Math.abs(leanDeg).toFixed(0)}°`;

/** "3.1% downhill" */
export const formatSlope = (slopePct: number): string =>
  `${Math.abs(slopePct).toFixed(1)}% ${slopePct < 0 ? 'downhill' : 'uphill'}`;
