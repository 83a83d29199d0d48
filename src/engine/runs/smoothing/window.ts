import { chordSpeedMps } from '../../input/chord';
import type { CleanReading } from '../../input/ReadingGate';
import { LocalPlane } from '../../math/LocalPlane';
import { median, periodOf } from '../../math/series';
import type { Fix } from '../../readings';
import { cleaned, joltsOf, type Jolt } from './jolts';
import { LAG, WINDOW } from './tuning';

export interface Waypoint {
  timeS: number;
  eastM: number;
  northM: number;
  altM: number | null;
  /** Null when missing, wild or a repeat of the last. */
  speedMps: number | null;
  /** The reported speed or else the positions', good enough to find the run by. */
  roughSpeedMps: number;
}

/**
 * A run's readings, timed from its first clear movement away from the standstill. A stop is a
 * launch with time running backward, so one fit serves both.
 */
export interface RunWindow {
  /** +1 for a launch and −1 for a stop. */
  direction: 1 | -1;
  /** The engine's time at the window's zero. */
  originS: number;
  plane: LocalPlane;
  waypoints: Waypoint[];
  jolts: Jolt[];
  /** The receiver repeats old speeds, as only a rough one does. */
  repeatsSpeeds: boolean;
  /** Where the live filter felt the standstill's edge, if it was running. */
  sensedEdgeS: number | null;
}

/** When the live speed left or reached zero, and whether motion readings or only GPS said so. */
export interface StandstillHint {
  timeS: number;
  isSensed: boolean;
}

interface WindowRequest {
  direction: 1 | -1;
  /** The run is the last to reach this speed on its side of the standstill. */
  reachesMps: number;
  standstill: StandstillHint;
  longestS: number;
}

/** The reported speed, or else the rough one. */
export const speedOf = ({ speedMps, roughSpeedMps }: Waypoint): number => speedMps ?? roughSpeedMps;

export const fixesOf = (readings: readonly CleanReading[]): Fix[] =>
  readings.filter((reading) => reading.kind === 'fix').sort((a, b) => a.timeS - b.timeS);

/** Null when GPS shows no such run. */
export function cutWindow(readings: CleanReading[], request: WindowRequest): RunWindow | null {
  const { direction, standstill } = request;
  const fixes = withoutStaleFixes(fixesOf(readings));
  const roughMps = roughSpeeds(fixes);
  let edge = roughMps.findLastIndex(
    (speedMps, i) =>
      speedMps >= request.reachesMps && direction * (fixes[i].timeS - standstill.timeS) > 0,
  );
  if (edge < 0) return null;

  const isFasterThan = (limitMps: number, i: number): boolean =>
    roughMps[i] >= limitMps && direction * (fixes[i].timeS - standstill.timeS) > -LAG.longestS;
  let end = edge;
  while (isFasterThan(WINDOW.movingReportMps, edge - direction)) edge -= direction;
  while (isFasterThan(WINDOW.stillReportMps, end + direction)) end += direction;

  const originS = fixes[edge].timeS;
  const plane = new LocalPlane(fixes[edge].lat, fixes[edge].lon);
  const lastS = Math.min(request.longestS, direction * (fixes[end].timeS - originS) + 3);
  const isRepeat = (i: number): boolean =>
    fixes[i].speedMps !== null && fixes[i].speedMps === fixes[i - 1]?.speedMps;
  const waypoints = fixes.map(({ timeS, lat, lon, altM, speedMps }, i) => ({
    timeS: direction * (timeS - originS),
    eastM: plane.eastM(lon),
    northM: plane.northM(lat),
    altM,
    speedMps: isRepeat(i) || isWild(fixes, i, roughMps[i]) ? null : speedMps,
    roughSpeedMps: roughMps[i],
  }));
  // At a steady pace any receiver may say the same twice, so only repeats amid a change count.
  const repeatsSpeeds = fixes.some(
    (_, i) =>
      isRepeat(i) &&
      roughMps[i] > WINDOW.movingReportMps &&
      Math.abs(roughMps[i + 1] - roughMps[i - 2]) > WINDOW.staleChangeMps,
  );
  const inOrder = <Item extends { timeS: number }>(items: Item[]): Item[] =>
    items.filter((item) => item.timeS <= lastS).sort((a, b) => a.timeS - b.timeS);
  return {
    direction,
    originS,
    plane,
    waypoints: inOrder(waypoints),
    jolts: cleaned(inOrder(joltsOf(readings, originS, direction))),
    sensedEdgeS: standstill.isSensed ? direction * (standstill.timeS - originS) : null,
    repeatsSpeeds,
  };
}

/** A moving vehicle's fix in the very same place is an old fix with a new time. */
const withoutStaleFixes = (fixes: Fix[]): Fix[] =>
  fixes.filter(
    (fix, i) =>
      (fix.speedMps ?? 0) < WINDOW.movingReportMps ||
      fix.lat !== fixes[i - 1]?.lat ||
      fix.lon !== fixes[i - 1]?.lon,
  );

function isWild(fixes: Fix[], i: number, roughMps: number): boolean {
  if (Math.abs((fixes[i].speedMps ?? roughMps) - roughMps) > WINDOW.wildSpeedMps) return true;
  const [before, here, after] = [i - 1, i, i + 1].map((j) => fixes[j]?.speedMps ?? null);
  if (before === null || here === null || after === null) return false;
  const isBetween = median([before, here, after]) === here;
  return !isBetween && Math.abs(here - (before + after) / 2) > WINDOW.wildSpeedMps;
}

function roughSpeeds(fixes: Fix[]): number[] {
  const speeds = fixes.map((fix, i) => {
    if (fix.speedMps !== null) return fix.speedMps;
    let [from, to] = [i, i];
    while (from > 0 && fix.timeS - fixes[from].timeS < 0.9) from -= 1;
    while (to < fixes.length - 1 && fixes[to].timeS - fix.timeS < 0.9) to += 1;
    return chordSpeedMps(fixes[from], fixes[to]);
  });
  // Even on both sides, so that a steady rise comes through unchanged.
  const reach = Math.max(1, Math.round(WINDOW.medianReachS / periodOf(fixes)) || 1);
  return speeds.map((_, i) => {
    const side = Math.min(reach, i, speeds.length - 1 - i);
    return median(speeds.slice(i - side, i + side + 1));
  });
}
