/** Readings beyond these come from a fault, not from a vehicle. */
export const PLAUSIBLE = {
  speedMps: 160,
  altitudeM: 10_000,
  forceMps2: 200,
  turnRateRadS: 40,
  /** Keeps milliseconds exact in a double. */
  timeS: 1e11,
};

export const CLOCK = {
  /** Motion is delivered at once, so a reading this far behind the fixes is on another clock. */
  motionLateS: 3,
  /** Two sensors can swap places by a reading or two. */
  motionDisorderS: 0.25,
  /** A locked phone hands over its fixes in batches of up to this age. */
  fixLateS: 40,
  /** Longer than a run waits for GPS, so that an outage has ended it first. */
  longestPauseS: 14,
  /** At this speed, a fix in the same place this soon is the same fix. */
  restampedAboveMps: 3,
  restampedWithinS: 0.6,
  parkedPeriodS: 0.97,
  /** Enough fixes to recognise a late or repeated one by. */
  rememberedFixes: 120,
};

export const FRAME_CLOCK = {
  /** Together wider than a frame, so that jittery 20 Hz readings each keep their own frame. */
  earlyS: 0.03,
  lateS: 0.035,
  /** After a longer silence the frames skip ahead. */
  longestFillS: 12,
  /** A timer leaves a frame to the motion readings for this long. */
  timerGraceS: 0.08,
};

/** How much is kept from before a trigger: the standstill, or the run-up to a stop. */
export const LEAD_IN_S = 30;

export const STUCK_SPEED = {
  /** The positions' speed is taken over at least this long. */
  chordS: 0.9,
  missMps: 3,
  longestMissS: 2.6,
  /** No vehicle stops from this speed between two fixes while its positions go on as fast. */
  falseZeroMps: 10,
  /** Positions that lead even a stale speed by more than this are wild. */
  mostGainedMps: 30,
};
