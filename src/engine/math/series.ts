import { clamp, lerp } from './scalar';

/** Values at rising times, joined by straight lines and held beyond the ends. */
export interface Series {
  timesS: readonly number[];
  values: readonly number[];
}

/** The index at which the stretch that holds `timeS` begins. */
export function stretchAt(timesS: readonly number[], timeS: number): number {
  let low = 0;
  let high = timesS.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (timesS[middle] <= timeS) low = middle;
    else high = middle;
  }
  return low;
}

export function valueAt({ timesS, values }: Series, timeS: number): number {
  const i = stretchAt(timesS, timeS);
  const spanS = timesS[i + 1] - timesS[i];
  if (!(spanS > 0)) return values[i];
  return lerp(values[i], values[i + 1], clamp((timeS - timesS[i]) / spanS, 0, 1));
}

/** The mean slope within `reachS` of `timeS`. */
export function slopeAt(series: Series, timeS: number, reachS: number): number {
  const fromS = Math.max(timeS - reachS, series.timesS[0]);
  const toS = Math.min(timeS + reachS, series.timesS[series.timesS.length - 1]);
  return toS > fromS ? (valueAt(series, toS) - valueAt(series, fromS)) / (toS - fromS) : 0;
}

/** The running integral, from zero. */
export function integral({ timesS, values }: Series): Series {
  const sums = [0];
  for (let i = 1; i < timesS.length; i++) {
    sums.push(sums[i - 1] + 0.5 * (values[i] + values[i - 1]) * (timesS[i] - timesS[i - 1]));
  }
  return { timesS, values: sums };
}

/** `series` plus `weight` times `offsets`, at the times of the first. */
export const shifted = ({ timesS, values }: Series, offsets: Series, weight = 1): Series => ({
  timesS,
  values: values.map((value, i) => value + weight * valueAt(offsets, timesS[i])),
});

/** When the series first rises through `level`, or null if it never does. */
export function timeOfReaching({ timesS, values }: Series, level: number): number | null {
  const i = values.findIndex((value) => value >= level);
  if (i <= 0) return i === 0 ? timesS[0] : null;
  return lerp(timesS[i - 1], timesS[i], (level - values[i - 1]) / (values[i] - values[i - 1]));
}

export function median(values: readonly number[]): number {
  const sorted = Float64Array.from(values).sort();
  return 0.5 * (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]);
}

export const mean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

export const sumOfProducts = (a: readonly number[], b: readonly number[]): number =>
  a.reduce((sum, value, i) => sum + value * b[i], 0);

/** The item with the lowest cost. */
export function cheapest<Item>(items: readonly Item[], costOf: (item: Item) => number): Item {
  const costs = items.map(costOf);
  return items[Math.max(0, costs.indexOf(Math.min(...costs)))];
}

/** No more than `count` of the items, evenly spread. */
export function atMost<Item>(count: number, items: readonly Item[]): Item[] {
  const stride = Math.ceil(items.length / count);
  return items.filter((_, i) => i % stride === 0);
}

/** From `first` to `last`, `step` apart. */
export const steps = (first: number, last: number, step: number): number[] =>
  Array.from({ length: Math.floor((last - first) / step + 1e-6) + 1 }, (_, i) => first + i * step);

/** The usual time between readings. */
export const periodOf = (readings: readonly { timeS: number }[]): number =>
  median(readings.slice(1).map((reading, i) => reading.timeS - readings[i].timeS));
