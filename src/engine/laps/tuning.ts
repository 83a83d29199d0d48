import { RAD_PER_DEG } from '../units';

/** Which fixes are believed. */
export const FIXES = {
  /** Beyond this stated accuracy a crossing is out by half a second or more. */
  goodAccuracyM: 10,
  /** What a phone states under an open sky. Position noise grows in step beyond it. */
  usualAccuracyM: 5,
  /** More than any tyre gives, so a fix that implies it is wild. */
  maxAccelMps2: 25,
  /** What most driving stays within. A wild fix's velocity is believed only that far. */
  usualAccelMps2: 10,
  /** Slack on that test, for noise and for time stamps that jitter. */
  wildMarginM: 10,
  /** Slack on the same test of a reported speed or heading. */
  velocityMarginMps: 2,
  /** Fixes that disagree with the path for this long are right, and the path starts again. */
  maxRefusalS: 3.5,
  /** Positions that jump and stay there for this long are believed. */
  maxJumpWaitS: 2.5,
  /** A receiver's heading means nothing below this, and a repeated value is a real one. */
  movingMps: 1.5,
  /** A flat plane's scale is 0.5% out at this range, so the search starts again on a new one. */
  planeRangeM: 30_000,
} as const;

/** Dead reckoning from the receiver's speed and heading. */
export const ODOMETRY = {
  /** Covers the latest batch of fixes that a phone delivers. */
  historyS: 90,
  /** Short enough for Simpson's rule to follow a hairpin. */
  stepS: 0.25,
  /** Interpolation error as a share of how sharply the samples round it bend. */
  bendShare: 0.08,
  /** Motion readings are used only while they leave at most this share of GPS's bends. */
  motionTrustShare: 0.6,
  /** The bends that motion readings leave are noise in the reports, of this many times their size. */
  noisePerBend: 0.8,
  /** That share is averaged over about this long: a few corners. */
  motionTrustS: 8,
  /** Motion readings older than this have stopped. */
  motionStaleS: 0.3,
  /**
   * For speed (m/s) and course (rad): the receiver's noise, and the change per second that can go
   * unseen without motion readings and with them.
   */
  speed: { noise: 0.08, unseenRate: 5, unseenRateWithMotion: 0.5 },
  course: { noise: 0.004, unseenRate: 0.4, unseenRateWithMotion: 0.04 },
  /** The noise of a speed or course that is worked out from two positions a second apart. */
  chordSpeedNoiseMps: 1.5,
  chordCourseNoiseRad: 0.05,
  /** Positions that move this fast show a reported speed of zero to be no reading. */
  underWayMps: 4,
  /** Positions nearer in time than this give a speed that is mostly noise. */
  chordS: 0.8,
} as const;

/** Learning the receiver's lag and noise. */
export const RECEIVER = {
  /** The lags tried. Phones trail by 0.1 to 1.7 s, and loggers by about nothing. */
  minLagS: -0.3,
  maxLagS: 2.1,
  lagStepS: 0.1,
  /** The evidence, in m², that it takes to half believe that the receiver smooths its reports. */
  smoothingDoubt: 10,
  /** Less smoothing is no different from a delay, and fitting it only follows the errors of hairpins. */
  leastSmoothingS: 0.15,
  /** A mismatch beyond this is a fault and says no more about the lag. */
  maxMismatchM: 6,
  /** Below this the direction between two fixes is mostly noise. */
  minChordM: 5,
  /** Seconds of driving after which the lag is good to about 0.05 s. */
  settledCount: 12,
  /** Seconds of driving that the noise is judged on. */
  noiseWindow: 150,
  /** A mismatch counts for no more than this many times the scatter. */
  outlierSigmas: 3,
  /** Scatter along the road this many times that across it comes from the time stamps. */
  jitterRatio: 2.5,
  /** A phone's scatter, assumed until measured. */
  phoneScatterM: 0.35,
  /** The least scatter assumed, which keeps the filter well conditioned. */
  minScatterM: 0.03,
  /** Below the first, a receiver is a logger whose positions stand. Above the second, a phone. */
  loggerScatterM: 0.14,
  phoneLikeScatterM: 0.22,
  /** Only phones trail by this much, even those that smooth their scatter away. */
  phoneLikeLagS: 0.5,
  /** The scatter's variance is itself unsure by about this share. */
  scatterDoubt: 0.5,
  /** Mismatch per second that drift and corners explain. The rest is the odometry's own noise. */
  explainedMismatchM: 0.5,
} as const;

/** The filter and smoother that tell GPS drift from travel. */
export const PATH = {
  /** Faster fixes add work and no accuracy, since their drift is shared. */
  minStepS: 0.45,
  /** Across a longer gap the path is unknown. */
  blindGapS: 4.5,
  /** A phone's drift on each axis, and how long it takes to change. */
  driftM: 1.5,
  driftS: 100,
  /** How far a driver's line strays from the outline, and over what distance it changes. */
  strayM: 0.9,
  strayLengthM: 80,
  /** The outline's own roughness. */
  outlineNoiseM: 0.4,
  /** Farther from the outline is another line altogether, such as a pass or the pit lane. */
  outlineReachM: 7,
  /** A stray beyond this many standard deviations counts for less. */
  straySigmas: 2,
  /** A fix is wild when it is both this many standard deviations and this far from the path. */
  wildSigmas: 5,
  wildM: 4,
  /** A velocity this far from what the fixes on both sides show is wild. Braking explains less. */
  wildMps: 4,
  /** Later fixes say next to nothing about the drift this long before. */
  smoothingS: 50,
  /** A fix barely moves knots older than this, so they are smoothed only this often. */
  smoothEveryS: 4,
  /** What is kept on both sides of a best lap when the path around it is forgotten. */
  keptMarginS: 20,
} as const;

/** Finding the course. The first four are the product's rule for the line. */
export const COURSE = {
  closeM: 15,
  closeRad: 30 * RAD_PER_DEG,
  minLengthM: 200,
  lineWidthM: 20,
  /** The spacing of trail and outline points, fine enough for a kart hairpin. */
  spacingM: 5,
  /** Paths that merely brush part sooner. The line goes at the fastest point of this stretch. */
  overlapM: 50,
  /** Above the longest road course that is raced. */
  maxLengthM: 65_000,
  /** What lies further back than that is forgotten in stretches this long. */
  forgetEveryM: 5000,
  /** Nearer than this is the same road and not a leg beside it. */
  sameRoadM: 8,
  /** A loop that repeats more of itself than this is several laps. */
  maxRepeatShare: 0.2,
  /** Courses found on one drive that are followed at once. */
  maxFound: 4,
  /** Loops driven slower than this count for less, as a paddock's are. */
  racingMps: 12,
  /** A finding loop that is in doubt counts for this share of a lap, so one clean lap outweighs it. */
  doubtfulShare: 0.5,
  /** A pit exit, with its queue, joins the track within this share of a lap. */
  pitExitShare: 0.35,
  /** A pit lane is driven at less than this share of the speed on the track beside it. */
  pitPaceShare: 0.7,
  /** A course takes over when it leads by this share of a lap, so that ties don't flicker. */
  takeoverShare: 0.2,
  /** A saved course's head start in laps, which outweighs the loop that finds a new one. */
  knownBonusLaps: 1.5,
  /** Loops whose lengths differ by less are versions of one course, and share a line. */
  sameLengthShare: 0.25,
} as const;

/** Following a course and counting its laps. */
export const LAPS = {
  /** A wide track's full width plus drift. */
  corridorM: 18,
  corridorRad: 60 * RAD_PER_DEG,
  /** How far along the outline the next point is looked for, less than round any other leg. */
  lookBackM: 15,
  lookAheadM: 35,
  /** Travel along the outline that proves a return to it. A crossover is shorter. */
  rejoinM: 30,
  /** A dropout is driven at no more than this many times the speed at its ends. */
  blindPaceFactor: 3,
  /** More than the tightest line through a hairpin gains. */
  shortCutM: 25,
  /** More than running wide or a spin adds. */
  detourM: 80,
  /** A pass this far from a line's middle still counts, unless it is part of a pit stop. */
  lineReachM: 26,
  /** A line counts only this near its place in the lap, so that a leg beside it can't trip it. */
  lineWindowM: 45,
  /** Farther than this from the outline is beside the track, as a pit lane is. */
  besideM: 7,
  /** A first crossing sooner after a standstill is a pit exit and not a flying lap. */
  runUpM: 120,
  /** Slower than this is a stop. */
  stopMps: 1.2,
  /** The fixes around a stop are no farther apart than this makes them, whatever the speed says. */
  stopChordMps: 4,
  /** Positions that jump this soon before or after the line may still be out when it is crossed. */
  jumpReachS: 12,
  /** A jump that would move a crossing by less is let pass. */
  maxJumpS: 0.1,
  /** A jump of this many seconds' travel may be the clock's. */
  clockJumpS: 0.7,
  /** A step this many times as long as the next has lost a fix. */
  dropoutSteps: 1.5,
  /** A dropout at less than this share of the pace around it, or the inverse, is the clock's too. */
  clockJumpShare: 0.65,
  /** Two missed fixes at the line cost hundredths, and three can cost tenths. */
  maxLineGapS: 3.5,
  /** A crossing is looked for this far either side of where it was last timed. */
  retimeReachS: 2,
  /** Listed times are corrected at most this often, so that the list doesn't flicker. */
  correctionEveryS: 10,
} as const;

/** The live gap. */
export const GAP = {
  /** How long a gain or loss of pace lasts, for carrying the gap on between fixes. */
  trendS: 1.2,
  /** The least unforeseen change of the gap per second. A driver's own is learned over the next. */
  paceChange: 0.015,
  paceMemoryS: 20,
  /** A change this many standard deviations out is a real event, such as a slide. */
  realSigmas: 3,
  /** The share of the last second's gain or loss that carries on. */
  stepTrendShare: 0.5,
  /** One velocity shows the trend only this many times worse than its own error. */
  velocityDoubt: 2,
  /** With a velocity less sure than this, odometry can't vouch for the newest fix. */
  uncheckedMps: 1,
  /** No driver gains or loses this much more than foreseen in one fix, so it waits for the next. */
  maxSurpriseS: 0.25,
  /** A lap this far past the best lap's end has bypassed the line, and has no gap. */
  overrunS: 5,
  /** With no fix for this long the gap is withdrawn. */
  staleS: 10,
  /** The overlay starts the next lap ahead of the fixes, and takes it back after this long. */
  unconfirmedS: 12,
} as const;
