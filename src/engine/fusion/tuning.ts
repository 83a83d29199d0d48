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
