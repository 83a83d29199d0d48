/**
 * The indices of the lowest and highest value in each of `columns` equal runs, in order, with both
 * ends. A line through them looks like the full one and keeps every peak.
 */
export function thinCurve(values: readonly number[], columns: number): number[] {
  if (values.length === 0) return [];
  const step = Math.ceil(values.length / columns);
  const kept = new Set([0]);
  for (let start = 0; start < values.length; start += step) {
    const end = Math.min(start + step, values.length);
    let lowest = start;
    let highest = start;
    for (let i = start + 1; i < end; i++) {
      if (values[i] < values[lowest]) lowest = i;
      else if (values[i] > values[highest]) highest = i;
    }
    kept.add(Math.min(lowest, highest)).add(Math.max(lowest, highest));
  }
  return [...kept.add(values.length - 1)];
}
