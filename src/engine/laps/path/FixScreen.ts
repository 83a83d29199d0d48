import { distanceBetween, speedBetween, type TimedPosition } from '../geometry';
import { FIXES } from '../tuning';

/** How far `next` is from carrying straight on from the other two. */
function missM(previous: TimedPosition, latest: TimedPosition, next: TimedPosition): number {
  const steps = (next.timeS - latest.timeS) / (latest.timeS - previous.timeS);
  const straightOn = {
    eastM: latest.eastM + steps * (latest.eastM - previous.eastM),
    northM: latest.northM + steps * (latest.northM - previous.northM),
  };
  return distanceBetween(straightOn, next);
}

/** How far an acceleration of 1 m/s² would take it from there. */
const reachM = (previous: TimedPosition, latest: TimedPosition, next: TimedPosition): number =>
  ((next.timeS - latest.timeS) * (next.timeS - previous.timeS)) / 2;

/** `replaces_last` admits a position, which shows the one before it to have been wild. */
type Verdict = 'admitted' | 'refused' | 'replaces_last';

/** Refuses positions that no vehicle could have reached, and copies of the last one. */
export class FixScreen {
  /** The last three admitted, newest first. */
  private recent: TimedPosition[] = [];
  private lastSeen: TimedPosition | null = null;

  judge(position: TimedPosition, speedMps: number | null): Verdict {
    const isCopy = this.lastSeen !== null && distanceBetween(this.lastSeen, position) === 0;
    this.lastSeen = position;
    if (isCopy && (speedMps ?? this.recentSpeedMps) > FIXES.movingMps) return 'refused';

    const [latest, previous, earlier] = this.recent;
    const takesMore = (accelMps2: number): boolean =>
      missM(previous, latest, position) >
      FIXES.wildMarginM + accelMps2 * reachM(previous, latest, position);
    // A real swerve goes on, and a wild fix comes back.
    const cameBack = (): boolean =>
      missM(earlier, previous, position) < 2 * missM(earlier, previous, latest);
    if (earlier && takesMore(FIXES.usualAccelMps2) && cameBack()) {
      this.recent = [position, previous, earlier];
      return 'replaces_last';
    }
    if (!previous || !takesMore(FIXES.maxAccelMps2)) {
      this.recent = [position, ...this.recent.slice(0, 2)];
    } else if (position.timeS - latest.timeS >= FIXES.maxRefusalS) {
      this.recent = [position];
    } else {
      return 'refused';
    }
    return 'admitted';
  }

  private get recentSpeedMps(): number {
    const [latest, previous] = this.recent;
    return previous ? speedBetween(previous, latest) : 0;
  }
}
