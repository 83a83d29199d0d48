export const WINDOW = {
  /** A reported speed under this may be a phone's idea of standing still. */
  stillReportMps: 1,
  /** A reported speed over this is surely movement. */
  movingReportMps: 3,
  /** A speed outside its neighbours and this far from their middle is wild. */
  wildSpeedMps: 7,
  medianReachS: 1.1,
  /** A speed that repeats while those around it differ by this much is stale. */
  staleChangeMps: 3,
  /** A position that adds this much to the path between its neighbours is wild. */
  wildDetourM: 10,
  /** A lone motion reading this far from its neighbours is a knock. */
  knockMps2: 4,
  /** With more repeats than this the sensor is merely quiet. */
  mostFrozenShare: 0.1,
  /** Long enough that position noise does not lengthen the path. */
  pathLegM: 25,
  /** Faster motion readings are averaged down to this period. */
  shortestMotionPeriodS: 0.025,
  /** After a longer silence the gyroscope has lost track of the tilt. */
  longestMotionGapS: 0.6,
  /** Positions from the standstill place the start. Older ones have drifted. */
  restPositionsS: 2.5,
};

export const LAG = {
  shortestS: -0.3,
  longestS: 2.5,
  typicalS: 0.6,
  sigmaS: 0.8,
  searchStepS: 0.05,
  searchedFixes: 15,
  /**
   * Most receivers stamp positions truly, a phone's clocks add a little, and some phones filter
   * positions as they do speeds. The fit weighs the three by the evidence.
   */
  position: [
    { share: 0.5, mean: 0, sigma: 0.008 },
    { share: 0.25, mean: 0, sigma: 0.08 },
    { share: 0.25, mean: 0, sigma: 0.8 },
  ],
  /** Likewise, a receiver may simply delay its speed, or smooth it too. */
  smoothing: [
    { share: 0.6, mean: 0, sigma: 0.01 },
    { share: 0.4, mean: 0.6, sigma: 0.4 },
  ],
};

/** The search for a receiver's smoothing, when there are no motion readings to show it. */
export const UNSMOOTH = {
  fewestSpeeds: 8,
  searchedFixes: 30,
  beforeS: 4,
  stepS: 0.1,
  /** Smoothing must explain the positions this much better than a plain delay. */
  misfitShare: 0.5,
  leastS: 0.45,
  shortestSpanS: 0.3,
};

/** The search for one wrong speed, when there are no motion readings to show it. */
export const STRAY = {
  /** A faster receiver's other speeds outvote it. */
  shortestPeriodS: 0.4,
  fewestFixes: 6,
  beforeS: 4,
  lagStepS: 0.2,
  travelStepS: 0.1,
  /** The errors to try. A larger one is wild, and already set aside. */
  mostMps: 8,
  stepMps: 0.25,
  /** The positions' noise, and what the summed speeds lose at each fix to gear changes. */
  scatterM: 0.4,
  walkM: 0.4,
  /** How many fixes that guess is worth. */
  noiseWorth: 4,
  usualChangeMps2: 1.2,
  /** As a log likelihood ratio. A good speed that is mended by mistake moves little. */
  leastEvidence: 4.5,
};

export const REST = {
  searchS: 20,
  blockS: 0.25,
  /** Blocks within this of each other, plus their noise, are steady. */
  steadyMps2: 0.1,
  shortestS: 0.5,
  longestS: 3,
  /** Left out at the end, where the launch may have begun. */
  marginS: 0.1,
  /** How far each candidate's speed is followed and held against GPS. */
  compareS: 3.5,
  feltWithinS: 1.5,
  worstMisfitMps: 2.5,
  /** A candidate fits if its misfit is within this ratio of the best, plus the slack. */
  misfitRatio: 1.5,
  misfitSlackMps: 0.5,
  /** The slowing that leads into a standstill is summed over this long. */
  slowingS: 1.5,
  /** Reported speeds that fall by this much are still catching up with a stop. */
  runDownMps: 0.7,
  /** The onset is sought before the speed passes this. */
  underWayMps: 0.4,
};

export const ONSET = {
  beforeS: 0.35,
  afterS: 0.45,
  stepS: 0.004,
  /** Rise times to try, from a dumped clutch to a gentle one. */
  riseS: [0.03, 0.05, 0.07, 0.09, 0.115, 0.145, 0.18, 0.23, 0.3, 0.45, 0.7, 1.2],
  /** No launch follows a formula: the misfit allowed, as a share of the acceleration. */
  misfitShare: 0.025,
  floorS: 0.003,
  /** Without motion readings, how fast a launch is taken to build, and a stop to end. */
  typicalRiseS: 0.12,
  stopRiseS: 0.02,
};

/** Standard deviations before the run has been seen. */
export const PRIOR = {
  accelScale: 0.012,
  /** What the mean at rest leaves of the gyroscope's bias. */
  gyroBiasRadS: 0.0003,
  /** Gravity that body pitch leaks, as a share of the acceleration. */
  pitchShare: 0.035,
  pitchShareSigma: 0.035,
  unknownAccelMps2: 3,
  restSpeedMps: 0.01,
  /** Of the first position along the path. */
  pathOffsetM: 10,
};

/**
 * The noise to expect, and how many observations that guess is worth. Each run rescales them from
 * its own residuals.
 */
export const NOISE = {
  speed: { sigma: 0.08, worth: 2 }, // m/s a fix
  speedDrift: { sigma: 0.04, worth: 4 }, // m/s
  position: { sigma: 0.4, worth: 3 }, // m a fix
  positionDrift: { sigma: 0.15, worth: 2 }, // m/√s
  accelerometer: { sigma: 1, worth: 12 }, // × what the readings' own scatter says
  gyroscope: { sigma: 1, worth: 12 }, // likewise
  roadSlope: { sigma: 0.0003, worth: 1.5 }, // rad/√m
  bodyPitch: { sigma: 0.003, worth: 6 }, // rad
  jerk: { sigma: 0.7, worth: 3 }, // m/s²/√s, without motion readings
  gearChange: { sigma: 0.35, worth: 3 }, // m/s/√s, likewise
};

export const FIT = {
  /** A phone that repeats its speeds also scatters them. */
  repeatingSpeedSigmaMps: 0.5,
  /** Its lag varies too, so its scatter grows with the acceleration, on this scale. */
  repeatingDoublesMps2: 3,
  /** And its zero may last this long into a launch. */
  longestStaleS: 3,
  staleStartSigmaS: 0.15,
  /** Any receiver's zero is suspect when the speed leaves it this much harder than it goes on. */
  leapRatio: 1.25,
  /** How long the lasting part of a GPS speed's error lasts. */
  speedErrorS: 2,

  gentlestAccelMps2: 0.3,
  longestCoastS: 1,
  epochs: 120,
  shortestEpochS: 0.1,
  pitchEveryS: 0.5,
  /** Passes before and after the lags' hypotheses are weighed. */
  openPasses: 4,
  closingPasses: 1,
  /** The early passes only find lags and noise levels, so their epochs are this much longer. */
  openCoarseness: 2.5,
  gpsOnlyPasses: 6,
  outlierSigmas: 3.5,
  /** Before the first pass the guess itself is rough, so an outlier must lie further out. */
  firstPassSlack: 2,
  /** Tilt and forward axis are only so right, so turning leaks into the speed. */
  turnLeakRad: 0.02,
  /** Motion readings that need more noise than this to agree with GPS are not believed. */
  worstNoiseScale: 9,
  worstSpeedScatterMps: 1.5,
  worstPositionScatterM: 8,
};

export const RIPPLE = {
  stepS: 0.1,
  /** In steps each way: the most that one parabola spans, and the span of a sudden change. */
  longestReach: 30,
  bendReach: 3,
  /** A bend is sudden when it passes this jerk by this many noise levels. */
  smoothJerkMps3: 0.3,
  bendSigmas: 3.5,
  /** How much of a random walk's variance a parabola may leave, and the most that is ever ripple. */
  varianceShare: 0.05,
  largestMps: 0.08,
};
