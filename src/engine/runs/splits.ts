import { steps } from '../math/series';
import { MPS_PER_KMH, MPS_PER_MPH } from '../units';

interface SplitRange {
  label: string;
  fromMps: number;
  toMps: number;
}

const range = (from: number, to: number, unit: string, mpsPerUnit: number): SplitRange => ({
  label: `${from}–${to} ${unit}`,
  fromMps: from * mpsPerUnit,
  toMps: to * mpsPerUnit,
});

/** Every split that a run may have, in the order in which they are reached. */
export const SPLIT_RANGES: readonly SplitRange[] = [
  ...steps(10, 250, 10).map((mph) => range(0, mph, 'mph', MPS_PER_MPH)),
  ...[50, ...steps(20, 400, 20)].map((kmh) => range(0, kmh, 'km/h', MPS_PER_KMH)),
  range(100, 200, 'km/h', MPS_PER_KMH),
].sort((a, b) => a.toMps - b.toMps);
