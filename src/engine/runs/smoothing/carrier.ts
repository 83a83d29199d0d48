import { integral, mean, median, steps, valueAt, type Series } from '../../math/series';
import {
  across,
  cross,
  dot,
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
import type { Jolt } from './jolts';
import type { Rest } from './rest';
import { FIT, WINDOW } from './tuning';

/** What motion readings add to a carrier. Variances are running sums over time. */
export interface Sensed {
  untilS: number;
  pitchRad: Series;
  /** To the left of the direction that the run accelerates in. */
  sidewaysMps2: Series;
  speedVariance: Series;
  tiltVariance: Series;
  /** What the noise at rest leaves unknown. */
  restTiltVariance: number;
  restGyroBiasVariance: number;
}

/** A first guess at the run that has its fine detail. The smoother finds its slow errors. */
export interface Carrier {
  accelMps2: Series;
  speedMps: Series;
  distanceM: Series;
  sensed: Sensed | null;
}

function carrierOf(accelMps2: Series, sensed: Sensed | null): Carrier {
  const speedMps = integral(accelMps2);
  return { accelMps2, speedMps, distanceM: integral(speedMps), sensed };
}

const BLIND_STEP_S = 0.05;

/** Without motion readings: an acceleration that builds up and holds. */
export function steadyCarrier(startS: number, endS: number, accel: number, riseS: number): Carrier {
  const timesS = steps(startS, Math.max(endS, startS + 1), BLIND_STEP_S);
  const values = timesS.map((timeS) => accel * (1 - Math.exp((startS - timeS) / riseS)));
  return carrierOf({ timesS, values }, null);
}

/** The level acceleration along the vehicle, with gravity followed by the gyroscope from rest. */
export function sensedCarrier(jolts: Jolt[], rest: Rest, startS: number, endS: number): Carrier {
  const after = jolts.filter(({ timeS }) => timeS >= rest.toS);
  const gap = after.findIndex(
    (jolt, i) => i > 0 && jolt.timeS - after[i - 1].timeS > WINDOW.longestMotionGapS,
  );
  const unbroken = gap < 0 ? after : after.slice(0, gap);
  const turnRates = unbroken.map((jolt) => minus(jolt.turnRateRadS, rest.turnRateRadS));
  const ups = [unit(rest.forceMps2)];
  for (let i = 1; i < unbroken.length; i++) {
    const halfS = (unbroken[i].timeS - unbroken[i - 1].timeS) / 2;
    ups.push(unit(turned(ups[i - 1], scaled(plus(turnRates[i], turnRates[i - 1]), -halfS))));
  }
  const forward = forwardAxis(unbroken, ups, turnRates, rest);

  const timesS = [startS];
  const [along, sideways, pitches, pitchRates, yawRates] = [[0], [0], [0], [0], [0]];
  unbroken.forEach(({ timeS, forceMps2 }, i) => {
    if (timeS <= startS) return;
    const ahead = unit(across(forward, ups[i]));
    const left = cross(ups[i], ahead);
    timesS.push(timeS);
    along.push(dot(forceMps2, ahead));
    sideways.push(dot(forceMps2, left));
    pitches.push(Math.asin(dot(forward, ups[i])));
    pitchRates.push(dot(turnRates[i], left));
    yawRates.push(dot(turnRates[i], ups[i]));
  });
  const sensedS = [...timesS];
  const over = (values: number[]): Series => ({ timesS: sensedS, values });
  const untilS = timesS[timesS.length - 1];
  const resting = jolts.filter(({ timeS }) => timeS >= rest.fromS && timeS <= rest.toS);
  const restVariance = (part: (jolt: Jolt) => Vector, centre: Vector, axis: Vector): number =>
    mean(resting.map((jolt) => dot(minus(part(jolt), centre), axis) ** 2)) / rest.count;
  const restGyroBiasVariance = restVariance(
    (jolt) => jolt.turnRateRadS,
    rest.turnRateRadS,
    cross(ups[0], forward),
  );
  const sensed = {
    untilS,
    pitchRad: over(pitches),
    sidewaysMps2: over(sideways),
    speedVariance: integrationVariance(over([...along]), over(sideways)),
    tiltVariance: integrationVariance(over(pitchRates), over(yawRates)),
    restTiltVariance:
      restVariance((jolt) => jolt.forceMps2, rest.forceMps2, forward) / GRAVITY_MPS2 ** 2 +
      (restGyroBiasVariance * (rest.toS - rest.fromS) ** 2) / 3,
    restGyroBiasVariance,
  };

  const lastAccelMps2 = mean(along.slice(-5));
  for (const timeS of steps(untilS + BLIND_STEP_S, endS, BLIND_STEP_S)) {
    timesS.push(timeS);
    along.push(lastAccelMps2);
  }
  return carrierOf({ timesS, values: along }, sensed);
}

/**
 * The vehicle's long axis in the phone. Over the first seconds the level force is the acceleration
 * along it plus speed × turn rate across it, so a launch into a turn still finds it.
 */
function forwardAxis(jolts: Jolt[], ups: Vector[], turnRates: Vector[], rest: Rest): Vector {
  let speedMps = 0;
  let sum = ZERO;
  for (let i = 1; i < jolts.length && jolts[i].timeS < rest.underWayS + 3; i++) {
    const spanS = jolts[i].timeS - jolts[i - 1].timeS;
    const level = across(jolts[i].forceMps2, ups[i]);
    const alongMps2 = dot(level, rest.heading);
    speedMps += alongMps2 * spanS;
    const leftMps2 = speedMps * dot(turnRates[i], ups[i]);
    sum = plusScaled(plusScaled(sum, level, alongMps2), cross(ups[i], level), -leftMps2);
  }
  return unit(across(plusScaled(sum, rest.heading, 1e-6), ups[0]));
}

const NOISE_BLOCK_S = 1.5;

/** The running variance that integrating `signal` builds up, judged by its own scatter. */
function integrationVariance({ timesS, values }: Series, turning: Series): Series {
  const bends = values.map(
    (value, i) => ((values[i - 1] ?? value) - 2 * value + (values[i + 1] ?? value)) ** 2 / 6,
  );
  const blocks: { timesS: number[]; values: number[] } = { timesS: [], values: [] };
  for (let from = 0, to = 0; from < values.length; from = to) {
    while (to < values.length && timesS[to] < timesS[from] + NOISE_BLOCK_S) to += 1;
    const block = bends.slice(Math.max(0, Math.min(from, to - 8)), to);
    // Capped well above the noise, so that a gear change is not taken for vibration.
    const cap = 16 * median(block);
    blocks.timesS.push((timesS[from] + timesS[to - 1]) / 2);
    blocks.values.push(mean(block.map((bend) => Math.min(bend, cap))));
  }
  const sums = [0];
  for (let i = 1; i < values.length; i++) {
    const spanS = timesS[i] - timesS[i - 1];
    const noise = valueAt(blocks, timesS[i]);
    // A step between two readings could have come at any time between them.
    const step = Math.max(0, bends[i] - 6 * noise) / 6;
    const leak = (FIT.turnLeakRad * turning.values[i]) ** 2;
    sums.push(sums[i - 1] + (noise + step) * spanS ** 2 + leak * spanS);
  }
  return { timesS, values: sums };
}
