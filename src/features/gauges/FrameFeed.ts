import type { LiveFrame } from '@/engine/frames';
import { NO_PEAKS } from '@/engine/fusion/PeakTracker';

/** How far back the longest trace reaches. */
export const HISTORY_S = 20;

export const NO_SIGNAL_FRAME: LiveFrame = {
  timeS: 0,
  phase: 'waiting_for_gps',
  speedMps: null,
  longG: null,
  latG: null,
  leanDeg: null,
  peaks: NO_PEAKS,
  totals: { distanceM: 0, topSpeedMps: 0 },
  hAccM: null,
  gpsQuality: 'none',
  calibration: 'unavailable',
  calibrationProgress: 0,
  invalidReason: null,
  run: null,
  lap: null,
};

/** The latest frames, held outside React so that each gauge subscribes to only what it shows. */
export class FrameFeed {
  private frames: LiveFrame[] = [];
  private isOnShow = true;
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Null means that the source has stopped. */
  readonly push = (frame: LiveFrame | null): void => {
    if (frame === null || frame.timeS < this.latest().timeS) this.frames = [];
    if (frame !== null) {
      this.frames.push(frame);
      while (this.frames[0].timeS < frame.timeS - HISTORY_S) this.frames.shift();
    }
    if (this.isOnShow) this.listeners.forEach((listener) => listener());
  };

  /** Hidden gauges are told of no frames, and catch up when they are shown again. */
  setOnShow(isOnShow: boolean): void {
    this.isOnShow = isOnShow;
    if (isOnShow) this.listeners.forEach((listener) => listener());
  }

  latest(): LiveFrame {
    return this.frames[this.frames.length - 1] ?? NO_SIGNAL_FRAME;
  }

  /** Oldest first. */
  history(): readonly LiveFrame[] {
    return this.frames;
  }
}
