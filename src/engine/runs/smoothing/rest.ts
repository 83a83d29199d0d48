import { CALIBRATION, STILL_SPEED_MPS } from '../../fusion/tuning';
import { median, valueAt, type Series } from '../../math/series';
import {
  across,
  length,
  meanVector,
  minus,
  plus,
  plusScaled,
  scaled,
  turned,
  unit,
  ZERO,
  type Vector,
} from '../../math/vector';
import { GRAVITY_MPS2 } from '../../units';
import { searchLag } from './lagSearch';
import { LAG, REST, WINDOW } from './tuning';
import { periodOf, type Jolt, type RunWindow } from './window';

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
 * Steady readings may as well be steady acceleration or a creep. So the standstill is the stretch
 * that the live filter felt as one, or else the one that GPS bears out. Null when none fits.
 */
export function findRest(window: RunWindow): Rest | null {
  const { sensedEdgeS } = window;
  const fromS = Math.min(-REST.searchS, (sensedEdgeS ?? 0) - 2 * REST.longestS);
  const latestS = Math.max(LAG.longestS, (sensedEdgeS ?? 0) + REST.feltWithinS);
  const jolts = between(window.jolts, fromS, latestS + REST.compareS);
  const trials = steadyStretches(jolts)
    .filter(([, toS]) => toS < latestS)
    .flatMap((stretch) => tryRest(window, jolts, stretch) ?? []);
  const felt = trials.filter(
    ({ rest }) =>
      sensedEdgeS !== null && rest.fromS < sensedEdgeS && rest.toS > sensedEdgeS - REST.feltWithinS,
  );
  if (felt.length > 0) return felt[felt.length - 1].rest;

  const bestMps = Math.min(...trials.map((trial) => trial.misfitMps));
  const limitMps = Math.min(1.5 * bestMps + 0.5, REST.worstMisfitMps);
  const fitting = trials.filter((trial) => trial.misfitMps < limitMps);
  let chosen = fitting.at(0);
  for (const trial of fitting.slice(1)) {
    if (chosen && !isRolling(window, trial, chosen.speed)) chosen = trial;
  }
  return chosen?.rest ?? null;
}

interface Trial {
  rest: Rest;
  speed: Series;
  lagS: number;
  misfitMps: number;
}

/** At a creep, both GPS and the readings since an earlier standstill must say so, as each errs. */
function isRolling(window: RunWindow, { rest, lagS }: Trial, earlier: Series): boolean {
  const during = window.waypoints.filter(
    ({ timeS }) => timeS - lagS < rest.toS && timeS - lagS > Math.max(rest.fromS, rest.toS - 2),
  );
  const sensedMps = valueAt(earlier, rest.toS);
  const isReported = during.every((waypoint) => waypoint.roughSpeedMps > STILL_SPEED_MPS);
  return sensedMps > (isReported ? 2 * STILL_SPEED_MPS : WINDOW.movingReportMps);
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
  return { rest, speed, ...searchLag(window, speed) };
}

/** The spans of time in which the mean force holds still. */
function steadyStretches(jolts: Jolt[]): number[][] {
  if (jolts.length < 4) return [];
  const sums = [ZERO];
  jolts.forEach((jolt, i) => sums.push(plus(sums[i], jolt.forceMps2)));
  const meanOf = (from: number, to: number): Vector =>
    scaled(minus(sums[to], sums[from]), 1 / (to - from));
  const changes = jolts
    .slice(1)
    .map((jolt, i) => length(minus(jolt.forceMps2, jolts[i].forceMps2)));
  const periodS = periodOf(jolts);
  const block = Math.max(1, Math.round(REST.blockS / periodS));

  const stretches: number[][] = [];
  let first = 0;
  for (let i = block; i + block <= jolts.length; i++) {
    const from = Math.max(first, i - 8 * block);
    if (i - first < block) continue;
    const isEnd = i + block >= jolts.length;
    // The median change between readings is 2.2 times one axis' noise.
    const noiseMps2 = median(changes.slice(Math.max(0, i - 4 * block), i - 1)) / 2.2 || 0;
    const limitMps2 = REST.steadyMps2 + 3.5 * noiseMps2 * Math.sqrt(1 / block + 1 / (i - from));
    const isGap = jolts[i].timeS - jolts[i - 1].timeS > 2 * REST.blockS;
    if (!isEnd && !isGap && length(minus(meanOf(i, i + block), meanOf(from, i))) < limitMps2)
      continue;
    // The change lies somewhere in the block ahead.
    let last = i - 1;
    const reference = meanOf(from, i);
    const singleLimitMps2 = REST.steadyMps2 + 3 * noiseMps2;
    while (
      !isGap &&
      last + 1 < Math.min(i + block, jolts.length) &&
      length(minus(jolts[last + 1].forceMps2, reference)) < singleLimitMps2
    ) {
      last += 1;
    }
    if (jolts[last].timeS - jolts[first].timeS >= REST.shortestS) {
      stretches.push([jolts[first].timeS, jolts[last].timeS]);
    }
    first = last + 2;
  }
  return stretches;
}
