import { CALIBRATION, STILL_SPEED_MPS } from '../../fusion/tuning';
import { mean, median } from '../../math/series';
import {
  across,
  dot,
  length,
  meanVector,
  minus,
  plusScaled,
  scaled,
  turned,
  unit,
  ZERO,
  type Vector,
} from '../../math/vector';
import { GRAVITY_MPS2 } from '../../units';
import type { Jolt } from './jolts';
import { searchLag } from './lagSearch';
import { steadyStretches } from './steadyStretches';
import { LAG, REST, WINDOW } from './tuning';
import type { RunWindow } from './window';

/** The standstill that a run leaves from, which says where "down" is. */
export interface Rest {
  fromS: number;
  toS: number;
  count: number;
  forceMps2: Vector;
  turnRateRadS: Vector;
  /** When the vehicle is clearly under way, and the level direction in which it left. */
  underWayS: number;
  heading: Vector;
}

const between = (jolts: Jolt[], fromS: number, toS: number): Jolt[] =>
  jolts.filter(({ timeS }) => timeS >= fromS && timeS <= toS);

/**
 * Steady readings may as well be steady acceleration or a creep. The standstill is the last steady
 * stretch that GPS bears out as one. Null when none fits.
 */
export function findRest(window: RunWindow): Rest | null {
  const { sensedEdgeS } = window;
  const fromS = Math.min(-REST.searchS, (sensedEdgeS ?? 0) - 2 * REST.longestS);
  const latestS = Math.max(LAG.longestS, (sensedEdgeS ?? 0) + REST.feltWithinS);
  const jolts = between(window.jolts, fromS, latestS + REST.compareS);
  const trials = steadyStretches(jolts)
    .filter(([, toS]) => toS < latestS)
    .flatMap((stretch) => tryRest(window, jolts, stretch) ?? []);
  const bestMps = Math.min(...trials.map((trial) => trial.misfitMps));
  const limitMps = Math.min(REST.misfitRatio * bestMps + REST.misfitSlackMps, REST.worstMisfitMps);
  const fitting = trials.filter((trial) => trial.wasFelt || trial.misfitMps < limitMps);
  let chosen: Trial | null = null;
  for (const [i, trial] of fitting.entries()) {
    const verdict = gpsVerdict(window, trial);
    const followsOn = chosen === fitting[i - 1];
    const earlier = trials.filter(({ rest }) => rest.toS < trial.rest.toS);
    if (verdict ?? (!chosen || isSensedStanding(window, trial, earlier, followsOn))) chosen = trial;
  }
  return chosen?.rest ?? null;
}

interface Trial {
  rest: Rest;
  lagS: number;
  misfitMps: number;
  /** The live filter took it for a standstill. */
  wasFelt: boolean;
  /** How much speed was lost just before it, in the direction that the vehicle then left in. */
  slowedMps: number;
}

/** Whether GPS says that the vehicle stood. Just after a stop it often can't tell. */
function gpsVerdict({ waypoints, direction }: RunWindow, { rest, lagS }: Trial): boolean | null {
  const reportsMps = waypoints.flatMap(({ timeS, speedMps }) =>
    timeS - lagS > rest.fromS && timeS - lagS < rest.toS ? (speedMps ?? []) : [],
  );
  if (reportsMps.length < 2) return null;
  if (median(reportsMps) < STILL_SPEED_MPS) return true;
  if (Math.min(...reportsMps) < WINDOW.stillReportMps) return null;
  // A receiver that smooths its speed takes seconds to run down.
  const fallMps = direction * (reportsMps[0] - reportsMps[reportsMps.length - 1]);
  return fallMps > REST.runDownMps ? null : false;
}

/** Whether the motion readings say so. It `followsOn` if the stretch before it was a standstill. */
function isSensedStanding(
  window: RunWindow,
  trial: Trial,
  earlier: Trial[],
  followsOn: boolean,
): boolean {
  const { rest, wasFelt, slowedMps } = trial;
  // Backing up to the line feels like creeping off, but nobody backs away the moment they stop.
  if (slowedMps < -STILL_SPEED_MPS) return wasFelt && window.direction > 0;
  const isLevel = earlier.some(
    (other) => length(minus(rest.forceMps2, other.rest.forceMps2)) < CALIBRATION.tiltErrorMps2,
  );
  return wasFelt || (isLevel && (followsOn || slowedMps > STILL_SPEED_MPS));
}

function tryRest(window: RunWindow, jolts: Jolt[], [fromS, toS]: number[]): Trial | null {
  const resting = between(jolts, Math.max(fromS, toS - REST.longestS), toS - REST.marginS);
  if (resting.length < 2) return null;
  const forceMps2 = meanVector(resting.map((jolt) => jolt.forceMps2));
  if (Math.abs(length(forceMps2) - GRAVITY_MPS2) > CALIBRATION.gravityErrorMps2) return null;
  const turnRateRadS = meanVector(resting.map((jolt) => jolt.turnRateRadS));
  let up = unit(forceMps2);
  const following = jolts.filter(({ timeS }) => timeS >= toS - REST.marginS);
  const velocities = [ZERO];
  following.slice(1).forEach((jolt, i) => {
    const spanS = jolt.timeS - following[i].timeS;
    up = turned(up, scaled(minus(jolt.turnRateRadS, turnRateRadS), -spanS));
    velocities.push(plusScaled(velocities[i], across(jolt.forceMps2, up), spanS));
  });
  const speed = { timesS: following.map((jolt) => jolt.timeS), values: velocities.map(length) };
  const underWay = speed.values.findIndex((speedMps) => speedMps > REST.underWayMps);
  if (underWay < 0) return null;
  const later = following.findLastIndex(({ timeS }) => timeS < following[underWay].timeS + 0.5);
  const rest = {
    fromS: resting[0].timeS,
    toS: resting[resting.length - 1].timeS,
    count: resting.length,
    forceMps2,
    turnRateRadS,
    underWayS: following[underWay].timeS,
    heading: unit(velocities[later]),
  };
  const { sensedEdgeS } = window;
  const wasFelt =
    sensedEdgeS !== null &&
    rest.fromS < sensedEdgeS - REST.blockS &&
    rest.toS > sensedEdgeS - REST.feltWithinS;
  const slowing = between(jolts, fromS - REST.slowingS, fromS);
  const slowingMps2 = mean(
    slowing.map((jolt) => dot(minus(forceMps2, jolt.forceMps2), rest.heading)),
  );
  const slowedMps = slowingMps2 * REST.slowingS || 0;
  return { rest, wasFelt, slowedMps, ...searchLag(window, speed) };
}
