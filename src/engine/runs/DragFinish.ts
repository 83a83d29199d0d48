import { median } from '../math/series';
import type { Fix } from '../readings';
import { LAST_SPEED_MARK_MPS, QUARTER_MILE_M, ROLLOUT_M } from './marks';
import { DRAG } from './tuning';

/**
 * Says when a drag run has nothing more to give. It reads the fixes' own speeds, so that an
 * exported run ends on the same fix when it is opened again.
 */
export class DragFinish {
  isOver = false;
  private readonly recentMps = [0, 0, 0];
  private lastS: number | null = null;
  private distanceM = 0;
  private peakMps = 0;
  private gain = { speedMps: 0, timeS: 0 };
  private allMarksS: number | null = null;

  /** `standInMps` serves for a fix without a speed. */
  addFix({ timeS, speedMps: reportedMps }: Fix, standInMps: number): void {
    this.recentMps.shift();
    this.recentMps.push(reportedMps ?? standInMps);
    // The median sets one wild speed aside.
    const speedMps = median(this.recentMps);
    this.distanceM += speedMps * (timeS - (this.lastS ?? timeS));
    this.lastS = timeS;
    this.peakMps = Math.max(this.peakMps, speedMps);
    if (speedMps > this.gain.speedMps + DRAG.stallGainMps) this.gain = { speedMps, timeS };

    const pastQuarter = this.distanceM > QUARTER_MILE_M + ROLLOUT_M;
    if (pastQuarter && speedMps > LAST_SPEED_MARK_MPS + DRAG.stallGainMps) this.allMarksS ??= timeS;
    const lossMps = this.peakMps - speedMps;
    this.isOver ||=
      lossMps > DRAG.reportedLossMps + DRAG.liftLossShare * this.peakMps ||
      (this.allMarksS !== null && timeS - this.allMarksS > DRAG.overrunS - 1.5) ||
      (pastQuarter && timeS - this.gain.timeS > DRAG.stallS);
  }
}
