import type { Pose, Position } from '../geometry';
import { poseOf, type Knot } from './Knot';
import type { Path } from './Path';
import { LAPS, PATH } from '../tuning';

const along = (pose: Pose, { eastM, northM }: Position): number =>
  eastM * pose.towardEast + northM * pose.towardNorth;

function isUnsureAt(path: Path, crossingS: number): boolean {
  if (path.longestGapS(crossingS, crossingS) > LAPS.maxLineGapS) return true;
  const point = path.at(crossingS);
  return path
    .jumpsBetween(crossingS - LAPS.jumpReachS, crossingS + LAPS.jumpReachS)
    .some(({ jump }) => Math.abs(along(point, jump!)) > LAPS.maxJumpS * point.speedMps);
}

/** A clock that is set right looks like a jump along the road, and spoils the lap wherever it is. */
function isClockJump(knot: Knot): boolean {
  const jump = knot.jump!;
  const alongM = Math.abs(along(poseOf(knot), jump));
  return (
    alongM > LAPS.clockJumpS * Math.hypot(knot.eastMps, knot.northMps) &&
    alongM > Math.cos(LAPS.clockJumpRad) * Math.hypot(jump.eastM, jump.northM)
  );
}

/** Whether GPS leaves the time between two crossings of the line in doubt. */
export const hasBadGps = (path: Path, startS: number, endS: number): boolean =>
  isUnsureAt(path, startS) ||
  isUnsureAt(path, endS) ||
  path.longestGapS(startS, endS) > PATH.blindGapS ||
  path.jumpsBetween(startS, endS).some(isClockJump);
