import { distanceBetween } from '../geometry';
import { FIXES } from '../tuning';
import type { TimedPosition } from './Odometry';

/** How far `next` is from carrying straight on from the other two. */
function missM(previous: TimedPosition, latest: TimedPosition, next: TimedPosition): number {
  const steps = (next.timeS - latest.timeS) / (latest.timeS - previous.timeS);
  const straightOn = {
    eastM: latest.eastM + steps * (latest.eastM - previous.eastM),
    northM: latest.northM + steps * (latest.northM - previous.northM),
  };
  return distanceBetween(straightOn, next);
}

function isReachable(previous: TimedPosition, latest: TimedPosition, next: TimedPosition): boolean {
  const reachM =
    (FIXES.maxAccelMps2 * (next.timeS - latest.timeS) * (next.timeS - previous.timeS)) / 2;
  return missM(previous, latest, next) < FIXES.wildMarginM + reachM;
}

/** Refuses positions that no vehicle could have reached, and copies of the last one. */
export class FixScreen {
  /** The last three admitted, newest first. */
  private recent: TimedPosition[] = [];
  private lastSeen: TimedPosition | null = null;

  admits(position: TimedPosition, speedMps: number | null): boolean {
    const isCopy = this.lastSeen !== null && distanceBetween(this.lastSeen, position) === 0;
    this.lastSeen = position;
    if (isCopy && (speedMps ?? this.recentSpeedMps) > FIXES.movingMps) return false;

    const [latest, previous, earlier] = this.recent;
    if (!previous || isReachable(previous, latest, position)) {
      this.recent = [position, ...this.recent.slice(0, 2)];
      return true;
    }
    // Either this one is wild, or the last one was and slipped through.
    if (earlier && missM(earlier, previous, position) < 2 * missM(earlier, previous, latest)) {
      this.recent = [position, previous, earlier];
      return true;
    }
    if (position.timeS - latest.timeS < FIXES.maxRefusalS) return false;
    this.recent = [position];
    return true;
  }

  private get recentSpeedMps(): number {
    const [latest, previous] = this.recent;
    return previous ? distanceBetween(previous, latest) / (latest.timeS - previous.timeS) : 0;
  }
}
