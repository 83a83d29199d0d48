import type { Slip } from '@/features/slip/describeSlip';
import type { ResultLine } from '@/features/slip/ResultLine';
import { formatLapTime } from '@/helpers/formatTime';
import type { Lap } from '@/engine/laps/types';

const FASTEST_LAPS = 5;

function fastestLapLines(laps: Lap[]): ResultLine[] {
  return laps
    .filter((lap) => lap.valid && !lap.isBest)
    .sort((a, b) => a.timeMs - b.timeMs)
    .slice(0, FASTEST_LAPS - 1)
    .map((lap) => ({ label: `Lap ${lap.index}`, value: formatLapTime(lap.timeMs) }));
}

/** Every result that an image may show, each once. A hidden one is left out. */
export function sharedLines({ headline, sections, overview }: Slip, laps: Lap[]): ResultLine[] {
  const lines = sections.flatMap((section) => section.lines);
  const [topSpeed] = overview;
  const listed = (line: ResultLine): boolean => lines.some(({ label }) => label === line.label);
  if (!listed(headline)) lines.unshift(headline, ...fastestLapLines(laps));
  if (!listed(topSpeed)) lines.push(topSpeed);
  return lines.filter(({ value }) => value !== null);
}
