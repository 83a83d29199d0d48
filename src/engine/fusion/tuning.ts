import { MPS_PER_KMH } from '../units';

export const STILL_SPEED_MPS = 1 * MPS_PER_KMH;

export const GPS_QUALITY = {
  /** The limit of a valid run. */
  goodAccuracyM: 5,
  fairAccuracyM: 10,
  /** A 1 Hz fix that took half a second to arrive is still on time. */
  freshS: 1.7,
  lostS: 6,
};

export const GPS_TRACKER = {
  typicalLagS: 0.5,
  longestLagS: 2.2,
  /** In (m/s²)²: one second of brisk acceleration outweighs the guess. */
  lagPriorWeight: 10,
  lagMemory: 0.998,
  /** Rates are measured over at least this long, so that fast GPS does not make them noisy. */
  rateSpanS: 0.45,
  /** Less than this between fixes is position noise. */
  shortestChordM: 1.5,
  /** Phones repeat a speed for a fix or two. Any longer and it is a steady speed. */
  longestRepeatS: 2.5,
  /** How long an acceleration or a turn is expected to last. */
  trendS: 1.5,
  longestCoastS: 3,
  hardestAccelMps2: 18,
  /** A receiver is rough while more than this share of its recent speeds are repeats. */
  roughStaleShare: 0.05,
  staleGain: 0.1,
  /** Between two rates: how far a rough receiver's scatter moves them, and how far driving does. */
  roughScatterMps2: 3,
  usualChangeMps2: 1,
};

export const PEAKS = {
  /** A value must hold for half of these frames, which a pothole does not. */
  medianFrames: 7,
  /** Smaller gains are not worth a redraw. */
  stepG: 0.005,
  stepDeg: 0.1,
  /** Slower than this, a bike is on its stand or being wheeled about. */
  slowestLeanMps: 3,
};

export const MOTION = {
  /** After a longer silence GPS stands in. */
  longestGapS: 0.7,
  /** After a longer one still, the gyroscope has lost track of the tilt. */
  longestBridgeS: 2,
  /** Enough steps to find the attitude from while driving. */
  keptS: 9,
  /** Share of a new step in the running noise levels. */
  noiseGain: 0.04,
  quietestMps2: 0.02,
  quietestRadS: 0.0005,
  /** Steady: each block's mean is within this of the whole's, plus its noise. */
  blockS: 0.25,
  steadyMps2: 0.1,
  steadyRadS: 0.015,
};

export const CALIBRATION = {
  durationS: 2,
  /** Phones show some speed for a while after stopping. */
  stillReportMps: 0.9,
  /** Beyond these the phone is not at rest, or its sensors are broken. */
  gravityErrorMps2: 0.6,
  gyroBiasRadS: 0.12,
  /** At rest, a tilt this far from the filter's means that the phone moved unseen. */
  tiltErrorMps2: 0.8,
};

export const ALIGNMENT = {
  windowS: 5.5,
  fewestFixes: 4,
  longestLagS: 2,
  lagStepS: 0.125,
  /** The changes in acceleration that reveal "forward", as a root sum of squares. */
  leastVarietyMps2: 1.2,
  worstMisfitShare: 0.3,
  retryS: 0.9,
  /** Sensors that keep failing are tried less and less often, up to this. */
  longestBackOffS: 60,
  /** A filter that lasted this long was right, and the phone has merely moved. */
  provenS: 20,
  tiltSigmaRad: 0.05,
  yawSigmaRad: 0.12,
  gyroBiasSigmaRadS: 0.01,
};

/** The live filter's starting uncertainty and random change, as standard deviations. */
export const NAVIGATOR = {
  accelBiasMps2: 0.08,
  accelScale: 0.01,
  turnError: 0.01,
  accelBiasWalk: 0.002, // m/s²/√s
  gyroBiasWalk: 0.00008, // rad/s/√s
  /** Scale and axis errors, which grow with the signal. */
  accelErrorShare: 0.006, // √s
  turnErrorShare: 0.002, // √s
  lagWalk: 0.002, // s/√s
  /** What may go on unseen in a silence of the motion sensors, past its first moment. */
  seenS: 0.3,
  unseenMps2: 1.5,
  unseenTiltRadS: 0.03,
  unseenYawRadS: 0.15,
  /** Past velocities kept as states, so that a late speed corrects the time it was true at. */
  snapshots: 5,
  snapshotEveryS: 0.6,
  historyS: 8,
  /** The covariance moves on at least this rarely; it changes slowly and costs the most. */
  covarianceEveryS: 0.18,
};

/** How fast a vehicle's tilt really wanders, to set against the gyroscope's noise. */
export const TILTING = {
  restRadPerRootS: 0.003,
  roadRadPerRootM: 0.006,
  /** Turning on a slope tilts the vehicle by up to this share of the turn. */
  turnShare: 0.15,
  /** A rate whose mean over this long stands out by this many noise levels is real. */
  memoryS: 0.5,
  realSigmas: 3,
};

export const GPS_AIDING = {
  /** Fixes closer together than this are averaged: for speed, and for heading and position. */
  speedPoolS: 0.18,
  placePoolS: 0.55,
  speedLagS: 0.6,
  speedLagSigmaS: 0.5,
  /** A lag known this well is handed to the next filter, which doubts it this much. */
  knownLagSigmaS: 0.1,
  foundLagSigmaS: 0.2,
  positionLagSigmaS: 0.2,
  shortestLagS: -0.3,
  longestLagS: 2.5,
  /** Each noise level's first guess, floor and ceiling. */
  speedMps: [0.18, 0.03, 2],
  sidewaysMps: [0.25, 0.08, 4],
  positionM: [0.6, 0.1, 15],
  driftMPerRootS: [0.25, 0.1, 4],
  smoothingSigma: 0.2,
  /** A speed that repeats while the true one changes by this much is stale. */
  staleChangeMps: 0.8,
  /** What to expect, or further allow for, once a receiver has shown itself rough. */
  roughSpeedMps: 0.45,
  roughDoublesMps2: 4,
  roughLagSigmaS: 0.3,
  roughHeadingLagS: 0.1,
  roughPositionLagSigmaS: 0.5,
  roughSmoothingSigma: 0.5,
  /** A fix further out than this has less and less say. */
  outlierSigmas: 3,
  /** Under this a receiver reports zero, or what is left of its last speed. */
  slowestSpeedMps: 0.9,
  creepSigmaMps: 0.35,
  slowestHeadingMps: 3,
  /** Without headings, north is found from this much travel. */
  headingBaselineM: 12,
  northSigmaRad: 0.15,
  /** The flat-Earth plane moves along before its error shows. */
  planeReachM: 2000,
  /** Disagreeing with GPS by this much, for this long, ends the filter. */
  lostMps: 3,
  roughLostMps: 4.5,
  lostS: 1.9,
  lostFixes: 3,
  lostWhileStillMps: 1.1,
  lostWhileStillS: 3.5,
  /** The first time, the filter takes GPS's speed instead, and doubts it this much. */
  rejoinSigmaMps: 1.5,
  /** A velocity within this many of its errors of zero has no sure direction. */
  unsureSigmas: 3,
  /** Without a fix, the integrated speed is not worth showing for longer. */
  longestBlindS: 25,
};

export const STANDSTILL = {
  steadyS: 0.5,
  /** However unsure the filter is, a steady vehicle faster than this is rolling. */
  fastestMps: 2.5,
  /** Longer than GPS lags, so that any speed it still reports was lost within this time. */
  slowingS: 3.5,
  lostShare: 0.6,
  leastLostMps: 0.4,
  /** How many of its own errors the filter's speed may be from zero at a stop. */
  speedSigmas: 2,
  pushMps2: 0.15,
  turnRateRadS: 0.04,
  /** No late or stale zero lasts this long, so GPS then overrules a filter that has been steady. */
  contradictedS: 7,
  contradictedSteadyS: 4.2,
  /** Under walking pace and with less push than this, the cockpit shows a standstill. */
  idleMps2: 0.3,
  leaveMps: 0.08,
  speedSigmaMps: 0.015,
  /** The last frame with less push than this is taken as the start of movement. */
  movedOffMps2: 0.5,
};

export const MOUNT = {
  learnAboveMps: 0.5,
  /** Slower than this, the direction of travel is too unsure to tell a slip by. */
  sureAboveMps: 2.5,
  sigmaRad: 0.08,
  walk: 0.001, // rad/√s
  everyS: 0.5,
  /** How the body's attitude to its path follows acceleration, before it is learned. */
  slipRadPerMps2: 0.006,
  pitchRadPerMps2: 0.004,
  leverM: 1,
  /** How far travel strays from the long axis even so: first guess, floor and ceiling. */
  slipRad: [0.03, 0.005, 0.2],
  pitchRad: [0.015, 0.004, 0.1],
  /** At this acceleration, travel strays twice as far. */
  strayingMps2: 8,
  /** Roads are level to within this, which bounds the tilt. */
  slope: 0.07,
  /** Travel this far off the axis, for this long, means that the phone has slipped. */
  slippedRad: 0.25,
  slippedS: 2.5,
  /** Nobody reverses this fast or this hard, so "forward" was learned backward. */
  fastestReverseMps: 7,
  hardestReverseMps2: 3,
};

export const LEAN = {
  /** Near upright, the balance formula is exact whatever the tyres' width. */
  uprightRad: 0.15,
  /** The weight of the tilt at rest, which may be the side stand's, and of the longest memory. */
  restWeight: 3,
  fullWeight: 600,
  /** An error that averages more than this means that the phone has slipped. */
  slippedRad: 0.2,
};

export const G_METER = {
  /** A change within this many noise levels is smoothed; a larger one is shown at once. */
  jumpSigmas: 2.6,
  /** How much the true acceleration changes in a frame, when nothing sudden happens. */
  changeMps2: 0.2,
  /** At least this share of a change shows each frame, so half of a step shows in two. */
  lowestGain: 0.3,
  /** Slower than this, G is along the vehicle's axis rather than its path. */
  pathAboveMps: 3,
  /** Before "forward" is known, a push this hard from rest is taken for it. */
  pushedMps2: 1,
};
