import { GRIP_DIRECTIONS, type Peaks } from '../frames';
import { median } from '../math/series';
import type { Sample } from '../results';
import { PEAKS } from './tuning';

type Point = Pick<Sample, 'speedMps' | 'longG' | 'latG' | 'leanDeg'>;

export const NO_PEAKS: Peaks = {
  launchG: 0,
  brakeG: 0,
  leftG: 0,
  rightG: 0,
  leanLeftDeg: 0,
  leanRightDeg: 0,
  gripG: new Array<number>(GRIP_DIRECTIONS).fill(0),
};

/** Keeps the most G and lean that lasted longer than a jolt. */
export class PeakTracker {
  /** Null until a G value has been seen. */
  peaks: Peaks | null = null;
  private readonly longGs: number[] = [];
  private readonly latGs: number[] = [];
  private readonly leansDeg: number[] = [];

  add({ speedMps, longG, latG, leanDeg }: Point): void {
    if (longG === null || latG === null) return;
    this.peaks ??= NO_PEAKS;
    const heldLongG = held(this.longGs, longG);
    const heldLatG = held(this.latGs, latG);
    this.raise(heldLongG > 0 ? 'launchG' : 'brakeG', heldLongG, PEAKS.stepG);
    this.raise(heldLatG > 0 ? 'rightG' : 'leftG', heldLatG, PEAKS.stepG);
    if (leanDeg !== null && speedMps > PEAKS.slowestLeanMps) {
      const heldDeg = held(this.leansDeg, leanDeg);
      this.raise(heldDeg > 0 ? 'leanRightDeg' : 'leanLeftDeg', heldDeg, PEAKS.stepDeg);
    }
    const turns = Math.atan2(heldLatG, heldLongG) / (2 * Math.PI) + 1;
    const direction = Math.round(turns * GRIP_DIRECTIONS) % GRIP_DIRECTIONS;
    const totalG = Math.hypot(heldLongG, heldLatG);
    if (totalG > this.peaks.gripG[direction] + PEAKS.stepG) {
      const gripG = this.peaks.gripG.map((g, i) => (i === direction ? totalG : g));
      this.peaks = { ...this.peaks, gripG };
    }
  }

  private raise(peak: Exclude<keyof Peaks, 'gripG'>, value: number, step: number): void {
    if (this.peaks && Math.abs(value) > this.peaks[peak] + step) {
      this.peaks = { ...this.peaks, [peak]: Math.abs(value) };
    }
  }
}

function held(recent: number[], value: number): number {
  recent.push(value);
  if (recent.length > PEAKS.medianFrames) recent.shift();
  return recent.length < PEAKS.medianFrames ? 0 : median(recent);
}
