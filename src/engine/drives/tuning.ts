/** Lap, bike, drift and free drives. */
export const OPEN_DRIVE = {
  /** Above a walk, and above what GPS shows while parked. */
  startSpeedMps: 2,
  endAfterStillS: 60,
  /** A drive that covers less was a GPS blip or a shunt in the paddock. */
  shortestM: 30,
  dropAfterStillS: 3,
};
