import type { Foreground } from '@/services/sensors/types';

/** Time enough to lock the phone, put gloves on and reach the line. */
const STANDBY_MS = 5 * 60_000;

/** Decides how long GPS stays on in the background with no drive to record. */
export class StandbyRule {
  private lastNeededAt = Date.now();
  private wasActive = true;
  private hasUserStopped = false;

  constructor(private readonly foreground: Foreground) {}

  /** After Stop, GPS goes off with the screen, so that the drive home is not recorded. */
  noteStop(): void {
    this.hasUserStopped = true;
  }

  allowsGps(isTiming: boolean): boolean {
    const isActive = this.foreground.isActive();
    if (isTiming || (isActive && !this.wasActive)) this.hasUserStopped = false;
    if (isTiming || isActive || this.wasActive) this.lastNeededAt = Date.now();
    this.wasActive = isActive;
    if (isTiming || isActive) return true;
    return !this.hasUserStopped && Date.now() - this.lastNeededAt < STANDBY_MS;
  }
}
