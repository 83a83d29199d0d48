import { lerp } from '../../math/scalar';
import type { Candidate } from '../course/Candidate';
import { crossingShare, type TimedPosition } from '../geometry';
import type { Path } from '../path/Path';
import { COURSE, GAP } from '../tuning';
import type { LiveLap } from '../types';
import { GapTracker } from './GapTracker';

/** The lap in progress on one course, as the driver sees it. */
export class Overlay {
  private readonly gap: GapTracker;
  private lapCount = -1;
  private lastPosition: TimedPosition | null = null;
  /** When the live position crossed the start line, until the fixes catch up. */
  private earlyStartS: number | null = null;

  constructor(
    readonly candidate: Candidate,
    path: Path,
  ) {
    this.gap = new GapTracker(path);
  }

  /** Catches up with the path and the lap list. */
  update(): void {
    const { laps, currentStartS, best } = this.candidate.sheet;
    if (laps.length > this.lapCount) {
      this.lapCount = laps.length;
      this.earlyStartS = null;
      this.gap.restart(currentStartS);
    }
    if (best) this.gap.update(currentStartS, best);
  }

  /** Takes the fused position, which runs ahead of the fixes. */
  addPosition(position: TimedPosition): void {
    const line = this.candidate.counter.lineAhead;
    const from = this.lastPosition;
    this.lastPosition = position;
    if (this.earlyStartS !== null && position.timeS - this.earlyStartS > GAP.unconfirmedS) {
      this.earlyStartS = null;
    }
    if (!line || !from || this.earlyStartS !== null) return;
    const share = crossingShare(line, from, position, COURSE.lineWidthM / 2);
    if (share !== null) this.earlyStartS = lerp(from.timeS, position.timeS, share);
  }

  at(timeS: number): LiveLap {
    const { earlyStartS } = this;
    const { best, currentIndex, currentStartS, lastSectorMs } = this.candidate.sheet;
    const gapS = !best ? null : earlyStartS === null ? this.gap.at(timeS) : 0;
    const gapMs = gapS === null ? null : Math.round(gapS * 1000);
    return {
      index: currentIndex + (earlyStartS === null ? 0 : 1),
      elapsedMs: Math.max(0, Math.round((timeS - (earlyStartS ?? currentStartS)) * 1000)),
      gapMs,
      predictedMs: best && gapMs !== null ? best.timeMs + gapMs : null,
      lastSectorMs,
    };
  }
}
