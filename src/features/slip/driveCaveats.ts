import {
  formatSlopeWarning,
  INVALID_REASON_TEXTS,
  MISSING_MOTION_TEXTS,
} from '@/helpers/formatWords';
import type { Drive } from '@/lib/model';
import type { Status } from '@/theme';

type Conditions = Pick<Drive, 'invalidReason' | 'slopeWarning' | 'slopePct' | 'motionUse'> &
  Partial<Pick<Drive, 'recovered' | 'cutOffLine'>>;

interface Caveat {
  status: Status;
  message: string;
}

/** What a reader should know before trusting a drive's numbers, the gravest first. */
export function driveCaveats(drive: Conditions): Caveat[] {
  const { invalidReason, slopeWarning, slopePct, motionUse, recovered, cutOffLine } = drive;
  const caveats: Caveat[] = [];
  if (invalidReason) {
    caveats.push({ status: 'bad', message: `Inaccurate: ${INVALID_REASON_TEXTS[invalidReason]}` });
  }
  if (slopeWarning && slopePct !== null) {
    caveats.push({ status: 'caution', message: formatSlopeWarning(slopePct) });
  }
  if (cutOffLine) {
    const message = `The file ends in the middle of line ${cutOffLine}. Everything before it was timed.`;
    caveats.push({ status: 'caution', message });
  }
  if (motionUse !== 'full') {
    caveats.push({ status: 'neutral', message: MISSING_MOTION_TEXTS[motionUse] });
  }
  if (recovered) {
    const message = 'The app was closed during this drive, which ends where it was last saved.';
    caveats.push({ status: 'neutral', message });
  }
  return caveats;
}
