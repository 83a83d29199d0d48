import { distanceBetween, type Position, type TimedPosition } from '../geometry';
import { PATH } from '../tuning';

const rateBetween = (from: TimedPosition, to: TimedPosition): Position => ({
  eastM: (to.eastM - from.eastM) / (to.timeS - from.timeS),
  northM: (to.northM - from.northM) / (to.timeS - from.timeS),
});

/**
 * The step between the middle two of four fixes disagrees with the `travel` that odometry gave it.
 * Returns how far the positions jumped, or null if the steps on either side bear them out.
 */
export function jumpAt(
  [before, from, to, after]: readonly TimedPosition[],
  travel: Position,
): Position | null {
  const spanS = to.timeS - from.timeS;
  const [rateIn, rateOut] = [rateBetween(before, from), rateBetween(to, after)];
  const smooth = {
    eastM: (spanS * (rateIn.eastM + rateOut.eastM)) / 2,
    northM: (spanS * (rateIn.northM + rateOut.northM)) / 2,
  };
  const step = { eastM: to.eastM - from.eastM, northM: to.northM - from.northM };
  const isJump =
    distanceBetween(step, travel) > PATH.wildM &&
    distanceBetween(step, smooth) > distanceBetween(travel, smooth);
  return isJump ? { eastM: step.eastM - travel.eastM, northM: step.northM - travel.northM } : null;
}
