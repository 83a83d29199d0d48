import type { Fix } from '../readings';
import { chordSpeedMps } from './chord';
import { STUCK_SPEED } from './tuning';

/** A zero straight after a high speed, while the positions go on at speed. No lag explains that. */
function isFalseZero(before: Fix, fix: Fix): boolean {
  const beforeMps = before.speedMps ?? 0;
  if (fix.speedMps !== 0 || beforeMps < STUCK_SPEED.falseZeroMps) return false;
  const seenMps = chordSpeedMps(before, fix);
  return seenMps > STUCK_SPEED.falseZeroMps && seenMps < beforeMps + STUCK_SPEED.mostGainedMps;
}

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
      this.isStuck = base !== null && isFalseZero(base, fix);
      this.base = fix;
      this.agreedS = fix.timeS;
    } else if (fix.timeS - base.timeS >= STUCK_SPEED.chordS) {
      const missMps = Math.abs(chordSpeedMps(base, fix) - fix.speedMps);
      if (missMps < STUCK_SPEED.missMps) this.agreedS = fix.timeS;
      this.isStuck ||= fix.timeS - this.agreedS > STUCK_SPEED.longestMissS;
      this.base = fix;
    }
    return this.isStuck ? { ...fix, speedMps: null, headingDeg: null } : fix;
  }
}
