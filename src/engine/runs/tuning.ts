import type { Sensitivity } from '../options';
import { MPS_PER_KMH, MPS_PER_MPH } from '../units';

export const START = {
  armAfterS: 1,
  /** The filter can lose a new standstill for this long, while it corrects its tilt. */
  stillLapseS: 0.6,
  triggerG: 0.15,
  triggerSpeedMps: 1.5 * MPS_PER_KMH,
  scaleBySensitivity: { low: 1.5, normal: 1, high: 0.6 } satisfies Record<Sensitivity, number>,
  /** A shut door is over before this. */
  pushFrames: 3,
  /** GPS alone may take this long to show a launch. Any longer is no standing start. */
  disarmAfterS: 4,
  /** Likewise, when its speed is stale as well as late. */
  latestReportS: 6,
};

/** Three fixes at 1 Hz. */
export const REPORTED_SPEED_SPAN_S = 2.5;

export const DRAG = {
  /** Creeping, reversing and paddock speeds are no run. */
  slowestRunMps: 15 * MPS_PER_MPH,
  /** A gear change loses less speed than this, plus the share of the peak. */
  liftLossMps: 1,
  liftLossShare: 0.02,
  /** GPS speed scatters, so it must fall further to end the recording. */
  reportedLossMps: 2.5,
  /** A gear change within this many bands of a speed mark widens its band. */
  shiftReachBands: 1.6,
  /** Fixes are kept coming after the last mark, to pin it from both sides. */
  overrunS: 0.5,
  /** Past the quarter mile, a vehicle that gains less than this in that time is flat out. */
  stallGainMps: 0.5,
  stallS: 5,
  longestS: 90,
  /** A light older than this belongs to no run. */
  longestReactionS: 8,
};

export const BRAKE = {
  /** The entry speed must be passed by this much, or noise would start and drop runs. */
  entryMarginMps: 0.3,
  /** A live speed this close under the entry speed may really have been over it. */
  grazeMps: 0.6,
  /** Phones show some speed for a while after stopping. */
  stoppedReportMps: 0.9,
  /** The body needs this long to settle, and the fixes to catch up. */
  settleS: 2.5,
  /** Speeding up again by this much means that it was no stop. */
  abandonGainMps: 3,
  /** Stale GPS speeds can skip the top of a short run-up, but they show this much of it. */
  reportedEntryShare: 0.4,
  hoverS: 5,
  longestS: 25,
  /** The run-up that is smoothed with the stop, which shows the GPS lag. */
  runUpS: 22,
  shownBeforeEntryS: 2,
};

export const VALIDITY = {
  worstAccuracyM: 5,
  /** One second, with room for the jitter of a 1 Hz receiver. */
  longestLapseS: 1.15,
  /** Live, a fix may simply be on its way. */
  liveGapS: 2.6,
  /** A run ends when GPS has been gone for this long. */
  gpsGoneS: 12,
  /** A clock that jumps this shortly before a run spoils its standstill. */
  clockMarginS: 3,
  /** A smaller step is jitter. Two sensors' steps this close in size are one. */
  leastClockStepS: 0.07,
  sameClockStepS: 0.02,
  /** Beyond these bands a result says too little to be called valid. */
  widestStartBandS: 0.8,
  /** A launch passes each of these speeds within its time. */
  creepMps: 3.5,
  longestCreepS: 4,
  crawlMps: 0.5,
  longestCrawlS: 1,
  /** A stop's entry must be known this well, which it is not after cruising right at that speed. */
  widestEntryS: 1,
  /** The live filter and the fit must agree on the standstill to within this. */
  standstillAgreesS: 1.5,
  slopeLimitPct: 2,
  /** Phone altitude wanders by this much a second, and scatters by this much a fix. */
  altitudeDriftM: 0.3,
  altitudeScatterM: 0.3,
};

/** The fit's errors are a little cautious, so ± this many of them hold about 95%. */
export const BAND_SIGMAS = 1.65;
