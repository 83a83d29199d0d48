import { distanceBetween } from '../geometry';
import { FIXES } from '../tuning';
import type { TimedPosition } from './Odometry';

/** Refuses positions that no vehicle could have reached, and copies of the last one. */
export class FixScreen {
  private previous: TimedPosition | null = null;
  private latest: TimedPosition | null = null;
  private lastSeen: TimedPosition | null = null;

  admits(position: TimedPosition, speedMps: number | null): boolean {
    const { previous, latest, lastSeen } = this;
    this.lastSeen = position;
    if (lastSeen && distanceBetween(lastSeen, position) === 0 && this.isMoving(speedMps))
      return false;
    if (previous && latest && !this.isReachable(previous, latest, position)) {
      if (position.timeS - latest.timeS < FIXES.maxRefusalS) return false;
      this.latest = null;
    }
    this.previous = this.latest;
    this.latest = position;
    return true;
  }

  private isMoving(speedMps: number | null): boolean {
    const { previous, latest } = this;
    if (speedMps !== null || !previous || !latest) return (speedMps ?? 0) > FIXES.movingMps;
    return distanceBetween(previous, latest) > FIXES.movingMps * (latest.timeS - previous.timeS);
  }

  private isReachable(
    previous: TimedPosition,
    latest: TimedPosition,
    next: TimedPosition,
  ): boolean {
    const stepS = next.timeS - latest.timeS;
    const steps = stepS / (latest.timeS - previous.timeS);
    const straightOn = {
      eastM: latest.eastM + steps * (latest.eastM - previous.eastM),
      northM: latest.northM + steps * (latest.northM - previous.northM),
    };
    const reachM = (FIXES.maxAccelMps2 * stepS * (next.timeS - previous.timeS)) / 2;
    return distanceBetween(straightOn, next) < FIXES.wildMarginM + reachM;
  }
}
