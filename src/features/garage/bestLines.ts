import { MEASUREMENT_KINDS } from '@/engine/results';
import { rolloutLabel } from '@/features/slip/driveWords';
import { measurementLine } from '@/features/slip/measurementLine';
import type { ResultLine } from '@/features/slip/ResultLine';
import { formatLapTime, formatRunTime } from '@/helpers/formatTime';
import type { Units } from '@/helpers/formatUnits';
import { KMH_MARKS, type VehicleBests } from '@/lib/model';

const withRollout = (line: ResultLine, rollout: boolean): ResultLine =>
  rollout
    ? { ...line, detail: [rolloutLabel(true), line.detail].filter(Boolean).join(' · ') }
    : line;

export function bestLines(bests: VehicleBests, units: Units): ResultLine[] {
  const kmhMarks = (units.speed === 'kmh' ? KMH_MARKS : [])
    .flatMap((mark) => bests.splits.filter(({ label }) => label === mark))
    .map(({ label, timeMs, rollout }) =>
      withRollout({ label, value: formatRunTime(timeMs) }, rollout),
    );
  const measurements = MEASUREMENT_KINDS.flatMap((kind) =>
    bests.measurements.filter((best) => best.kind === kind),
  ).map((best) => withRollout(measurementLine(best, units), best.rollout));
  const laps = bests.laps.map(({ trackName, timeMs }) => ({
    label: 'Best lap',
    detail: trackName,
    value: formatLapTime(timeMs),
  }));
  return [...kmhMarks, ...measurements, ...laps];
}
