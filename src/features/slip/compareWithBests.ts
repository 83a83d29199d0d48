import type { Measurement } from '@/engine/results';
import { formatRunTime } from '@/helpers/formatTime';
import { formatDistance, type DistanceUnit } from '@/helpers/formatUnits';
import type { Drive, VehicleBests } from '@/lib/model';

import type { Comparison } from './ResultLine';

/** Closer than this, two entry speeds are the same setting. */
const SAME_ENTRY_SPEED_MPS = 0.01;

function compare(value: number, best: number, format: (size: number) => string): Comparison {
  const size = format(Math.abs(value - best));
  if (size === format(0)) return { text: 'Equals the best', isBest: true };
  return value < best
    ? { text: `Best by ${size}`, isBest: true }
    : { text: `${size} off the best`, isBest: false };
}

export const compareTime = (timeMs: number, bestMs?: number | null): Comparison | undefined =>
  bestMs == null ? undefined : compare(timeMs, bestMs, formatRunTime);

/** Only like with like: the same rollout setting, or the same entry speed. */
export function compareMeasurement(
  { kind, valid, timeMs, distanceM, entrySpeedMps }: Measurement,
  drive: Drive,
  bests: VehicleBests,
  unit: DistanceUnit,
): Comparison | undefined {
  if (!valid) return undefined;
  const rivals = bests.measurements.filter((best) => best.kind === kind);
  if (kind === 'brake') {
    const bestM = rivals.find(
      (best) => Math.abs((best.entrySpeedMps ?? 0) - (entrySpeedMps ?? 0)) < SAME_ENTRY_SPEED_MPS,
    )?.distanceM;
    if (distanceM === null || bestM == null) return undefined;
    return compare(distanceM, bestM, (size) => formatDistance(size, unit));
  }
  if (timeMs === null || timeMs < 0) return undefined;
  const best = rivals.find(({ rollout }) => kind === 'reaction' || rollout === drive.rollout);
  return compareTime(timeMs, best?.timeMs);
}
