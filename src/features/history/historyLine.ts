import { DRIVE_TITLES } from '@/features/slip/driveWords';
import { measurementLine } from '@/features/slip/measurementLine';
import type { ResultLine } from '@/features/slip/ResultLine';
import { formatLapTime, formatRunTime } from '@/helpers/formatTime';
import { formatSpeed, type Units } from '@/helpers/formatUnits';
import { formatCount } from '@/helpers/formatWords';
import { KMH_HEADLINE, type DriveListItem } from '@/lib/model';

/** The one result that stands for a drive in the list. */
export function historyLine(drive: DriveListItem, units: Units): ResultLine {
  const { headline, zeroTo100KmhMs, bestLapMs, lapCount, trackName, mode } = drive;
  if (units.speed === 'kmh' && zeroTo100KmhMs !== null) {
    return { label: KMH_HEADLINE, value: formatRunTime(zeroTo100KmhMs) };
  }
  if (headline) {
    const { label, value } = measurementLine(headline, units);
    const { kind, entrySpeedMps } = headline;
    const isStop = kind === 'brake' && entrySpeedMps !== null;
    return {
      label: isStop ? `Stop from ${formatSpeed(entrySpeedMps, units.speed)}` : label,
      value,
    };
  }
  if (bestLapMs !== null) {
    return {
      label: `${formatCount(lapCount, 'lap')}${trackName === null ? '' : ` · ${trackName}`}`,
      value: formatLapTime(bestLapMs),
    };
  }
  return { label: DRIVE_TITLES[mode], value: `Top ${formatSpeed(drive.topSpeedMps, units.speed)}` };
}
