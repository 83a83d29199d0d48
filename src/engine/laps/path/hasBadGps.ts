import { LAPS, PATH } from '../tuning';
import { hasClockJump } from './hasClockJump';
import type { Path } from './Path';

function isUnsureAt(path: Path, crossingS: number): boolean {
  if (path.longestGapS(crossingS, crossingS) > LAPS.maxLineGapS) return true;
  const { towardEast, towardNorth, speedMps } = path.at(crossingS);
  return path
    .knotsAround(crossingS - LAPS.jumpReachS, crossingS + LAPS.jumpReachS, 0)
    .some(
      ({ jump }) =>
        jump &&
        Math.abs(jump.eastM * towardEast + jump.northM * towardNorth) > LAPS.maxJumpS * speedMps,
    );
}

/** Whether GPS leaves the time between two crossings of the line in doubt. */
export const hasBadGps = (path: Path, startS: number, endS: number): boolean =>
  isUnsureAt(path, startS) ||
  isUnsureAt(path, endS) ||
  path.longestGapS(startS, endS) > PATH.blindGapS ||
  hasClockJump(path, startS, endS);
