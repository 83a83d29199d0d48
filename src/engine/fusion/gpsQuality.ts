import type { GpsQuality } from '../frames';
import type { Fix } from '../readings';
import { GPS_QUALITY } from './tuning';

/** Phones give no satellite count, so accuracy and age stand in for it. */
export function gpsQualityAt(timeS: number, fix: Fix | null): GpsQuality {
  if (!fix || timeS - fix.timeS > GPS_QUALITY.lostS) return 'none';
  const hAccM = fix.hAccM ?? GPS_QUALITY.fairAccuracyM;
  if (hAccM > GPS_QUALITY.fairAccuracyM || timeS - fix.timeS > GPS_QUALITY.freshS) return 'poor';
  return hAccM > GPS_QUALITY.goodAccuracyM ? 'fair' : 'good';
}
