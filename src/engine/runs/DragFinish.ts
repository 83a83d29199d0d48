import { LAST_SPEED_MARK_MPS, QUARTER_MILE_M, ROLLOUT_M } from './marks';
import { DRAG, VALIDITY } from './tuning';

/** Says when a drag run has nothing more to give. */
export class DragFinish {
  isOver = false;

  private lastS: number | null = null;
  private distanceM = 0;
  private peakMps = 0;
  private gain = { speedMps: 0, timeS: 0 };
  private allMarksS: number | null = null;

  /** Takes the median and the highest of the speeds reported lately. */
  addReport(timeS: number, speedMps: number, highestMps: number): void {
    // The launch may follow a creep, which is no part of the quarter mile.
    if (speedMps < VALIDITY.creepMps) this.distanceM = 0;
    else this.distanceM += speedMps * (timeS - (this.lastS ?? timeS));
    this.lastS = timeS;
    this.peakMps = Math.max(this.peakMps, speedMps);
    if (speedMps > this.gain.speedMps + DRAG.stallGainMps) this.gain = { speedMps, timeS };

    const pastQuarter = this.distanceM > QUARTER_MILE_M + ROLLOUT_M;
    if (pastQuarter && speedMps > LAST_SPEED_MARK_MPS + DRAG.stallGainMps) this.allMarksS ??= timeS;
    const lossMps = this.peakMps - highestMps;
    this.isOver ||=
      lossMps > DRAG.reportedLossMps + DRAG.liftLossShare * this.peakMps ||
      (this.allMarksS !== null && timeS - this.allMarksS > DRAG.overrunS) ||
      (pastQuarter && timeS - this.gain.timeS > DRAG.stallS);
  }
}
