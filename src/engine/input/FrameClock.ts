import { FRAME_PERIOD_S } from '../units';
import { FRAME_CLOCK } from './tuning';

/** Deals out 20 frame times a second, each on a motion reading when one is near. */
export class FrameClock {
  private dueS: number | null = null;
  private lastS = -Infinity;

  /** The next frame that falls before `timeS` and so must be extrapolated, or null. */
  nextBefore(timeS: number): number | null {
    if (this.dueS === null || timeS - this.dueS > FRAME_CLOCK.longestFillS) this.dueS = timeS;
    return this.dueS < timeS ? this.deal(this.dueS) : null;
  }

  /** Whether a motion reading at `timeS` gets a frame. */
  claim(timeS: number): boolean {
    if (this.dueS === null || timeS <= this.lastS || timeS < this.dueS - FRAME_CLOCK.earlyS) {
      return false;
    }
    this.deal(timeS);
    return true;
  }

  private deal(timeS: number): number {
    this.dueS = (this.dueS ?? timeS) + FRAME_PERIOD_S;
    this.lastS = timeS;
    return timeS;
  }
}
