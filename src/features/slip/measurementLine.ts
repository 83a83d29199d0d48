import type { Measurement } from '@/engine/results';
import { formatReaction, formatRunTime, formatTimeBand } from '@/helpers/formatTime';
import { formatDistance, formatDistanceBand, formatSpeed, type Units } from '@/helpers/formatUnits';
import { MEASUREMENT_NAMES } from '@/helpers/formatWords';

import type { ResultLine } from './ResultLine';

type Values = Pick<Measurement, 'kind' | 'timeMs' | 'distanceM' | 'entrySpeedMps'> &
  Partial<Pick<Measurement, 'trapSpeedMps' | 'timeBandMs' | 'distanceBandM'>>;

export function measurementLine(values: Values, units: Units): ResultLine {
  const { kind, timeMs, distanceM, entrySpeedMps, trapSpeedMps, timeBandMs, distanceBandM } =
    values;
  const label = MEASUREMENT_NAMES[kind];
  if (kind === 'brake') {
    return {
      label,
      value: distanceM === null ? null : formatDistance(distanceM, units.distance),
      band: distanceBandM == null ? undefined : formatDistanceBand(distanceBandM, units.distance),
      detail: entrySpeedMps == null ? undefined : `From ${formatSpeed(entrySpeedMps, units.speed)}`,
    };
  }
  if (timeMs === null) return { label, value: null };
  if (kind === 'reaction' && timeMs < 0) {
    return { label, value: formatReaction(timeMs), detail: `${formatRunTime(-timeMs)} early` };
  }
  return {
    label,
    value: formatRunTime(timeMs),
    band: timeBandMs == null ? undefined : formatTimeBand(timeBandMs),
    detail: trapSpeedMps == null ? undefined : `Trap ${formatSpeed(trapSpeedMps, units.speed, 1)}`,
  };
}
