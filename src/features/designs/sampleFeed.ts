import { range } from 'd3-array';

import { GRIP_DIRECTIONS, type LiveFrame, type Peaks } from '@/engine/frames';
import type { DriveMode } from '@/engine/options';
import { FRAME_PERIOD_S } from '@/engine/units';
import { FrameFeed, HISTORY_S, NO_SIGNAL_FRAME } from '@/features/gauges/FrameFeed';

const PEAKS: Peaks = {
  launchG: 0.58,
  brakeG: 1.02,
  leftG: 0.94,
  rightG: 0.97,
  leanLeftDeg: 44,
  leanRightDeg: 41,
  gripG: range(GRIP_DIRECTIONS).map((direction) => {
    const forward = Math.cos((2 * Math.PI * direction) / GRIP_DIRECTIONS);
    return forward > 0 ? 0.95 - 0.37 * forward : 0.95 - 0.07 * forward;
  }),
};

const RUNS: Partial<Record<DriveMode, LiveFrame['run']>> = {
  drag: {
    kind: 'drag',
    elapsedMs: 8400,
    distanceM: 205,
    marksMs: { '0_30': 2140, '0_60': 5420, eighth: 8310 },
    splits: [
      { label: '0–50 km/h', ms: 2230 },
      { label: '0–100 km/h', ms: 5710 },
    ],
  },
  brake: { kind: 'brake', stage: 'braking', distanceM: 21.4 },
};

/** A stretch of bends that ends mid-corner, so that every instrument of a preview shows a value. */
export function sampleFeed(mode: DriveMode): FrameFeed {
  const feed = new FrameFeed();
  for (const timeS of range(0, HISTORY_S, FRAME_PERIOD_S)) {
    const bend = (timeS - HISTORY_S) * 0.8 + 3.7;
    const latG = 0.85 * Math.sin(bend / 2) ** 3;
    feed.push({
      ...NO_SIGNAL_FRAME,
      timeS,
      calibration: 'calibrated',
      speedMps: 32 + 0.35 * timeS + 8 * Math.cos(bend),
      longG: -0.65 * Math.sin(bend),
      latG,
      leanDeg: latG * 46,
      peaks: PEAKS,
      totals: { distanceM: 690, topSpeedMps: 46 },
      run: RUNS[mode] ?? null,
      lap: { index: 4, elapsedMs: 48_300, gapMs: -240, predictedMs: 71_860, lastSectorMs: [] },
    });
  }
  return feed;
}
