import { LocalPlane } from '@/engine/math/LocalPlane';
import type { Fix, Motion, Reading } from '@/engine/readings';

export const fixesOf = (readings: Reading[]) =>
  readings.filter((reading): reading is Fix => reading.kind === 'fix');

export const motionOf = (readings: Reading[]) =>
  readings.filter((reading): reading is Motion => reading.kind === 'motion');

export const mean = (values: number[]) => values.reduce((a, b) => a + b, 0) / values.length;

export const rms = (values: number[]) => Math.sqrt(mean(values.map((value) => value * value)));

export function metresBetween(a: { lat: number; lon: number }, b: { lat: number; lon: number }) {
  const plane = new LocalPlane(a.lat, a.lon);
  return Math.hypot(plane.eastM(b.lon), plane.northM(b.lat));
}

export const timesFrom = (fromS: number, toS: number, stepS: number) =>
  Array.from({ length: Math.floor((toS - fromS) / stepS) }, (_, i) => fromS + i * stepS);
