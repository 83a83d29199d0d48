import { LocalPlane } from '../math/LocalPlane';
import type { Fix } from '../readings';
import { STUCK_SPEED } from './tuning';

/**
 * Android gives an unknown speed as zero, and a receiver can freeze on its last one. Such a speed
 * counts as unknown once the positions have contradicted it for longer than any lag.
 */
export class StuckSpeedScreen {
  private base: Fix | null = null;
  private agreedS = 0;
  private isStuck = false;

  /** Takes fixes in time order. */
  screen(fix: Fix): Fix {
    const { base } = this;
    if (base?.speedMps !== fix.speedMps || fix.speedMps === null) {
      this.base = fix;
      this.agreedS = fix.timeS;
      this.isStuck = false;
    } else if (fix.timeS - base.timeS >= STUCK_SPEED.chordS) {
      const plane = new LocalPlane(base.lat, base.lon);
      const chordM = Math.hypot(plane.eastM(fix.lon), plane.northM(fix.lat));
      const missMps = Math.abs(chordM / (fix.timeS - base.timeS) - fix.speedMps);
      if (missMps < STUCK_SPEED.missMps) this.agreedS = fix.timeS;
      this.isStuck ||= fix.timeS - this.agreedS > STUCK_SPEED.longestMissS;
      this.base = fix;
    }
    return this.isStuck ? { ...fix, speedMps: null, headingDeg: null } : fix;
  }
}
