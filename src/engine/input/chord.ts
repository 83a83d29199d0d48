import { LocalPlane } from '../math/LocalPlane';
import type { Fix } from '../readings';

/** The speed that two fixes' positions show, or 0 for one and the same fix. */
export function chordSpeedMps(from: Fix, to: Fix): number {
  const plane = new LocalPlane(from.lat, from.lon);
  return Math.hypot(plane.eastM(to.lon), plane.northM(to.lat)) / (to.timeS - from.timeS || 1);
}
