import type { Weights } from '../../math/Covariance';
import { clamp, lerp } from '../../math/scalar';
import { median, slopeAt, valueAt, type Series } from '../../math/series';
import { GRAVITY_MPS2 } from '../../units';
import type { Carrier } from './carrier';
import type { Path } from './path';
import type { Epoch, Observation } from './smoother';
import { FIT, NOISE, PRIOR, WINDOW } from './tuning';
import type { RunWindow } from './window';

/** The carrier's errors, and what else stands between the run and the fixes. */
export const STATE = {
  distanceM: 0,
  speedMps: 1,
  /** Mostly gravity that a wrong tilt lets in. */
  accelMps2: 2,
  accelDriftMps3: 3,
  accelScale: 4,
  speedLagS: 5,
  positionLagS: 6,
  pathOffsetM: 7,
  /** The road's slope since the start, times gravity. */
  slopeMps2: 8,
  pitchShare: 9,
  /** 0 for a receiver that delays its speed, and 1 for one whose lag is all a low-pass filter. */
  smoothingShare: 10,
  /** The part of the GPS speed's error that lasts from fix to fix. */
  speedErrorMps: 11,
} as const;

export type NoiseKind = keyof typeof NOISE;

/** What the last pass believed. The next is linearised around it. */
export interface Guess {
  speedMps: Series;
  distanceM: Series;
  pathOffsetM: Series | null;
  speedLagS: number;
  positionLagS: number;
  smoothingShare: number;
  variances: Record<NoiseKind, number>;
}

export interface Problem {
  window: RunWindow;
  path: Path;
  carrier: Carrier;
  epochsS: number[];
}

export function buildEpochs(problem: Problem, guess: Guess): Epoch<NoiseKind>[] {
  const epochs = problem.epochsS.map((_, k) => dynamicsAt(problem, guess, k));
  for (const sightings of [speedSightings(problem, guess), positionSightings(problem, guess)]) {
    addToEpochs(epochs, problem.epochsS, sightings, guess);
  }
  return epochs;
}

function dynamicsAt({ carrier, epochsS }: Problem, guess: Guess, k: number): Epoch<NoiseKind> {
  const epoch: Epoch<NoiseKind> = { flows: [], wander: [], observations: [] };
  if (k === 0) return epoch;
  const [fromS, toS] = [epochsS[k - 1], epochsS[k]];
  const spanS = toS - fromS;
  const gained = (series: Series): number => valueAt(series, toS) - valueAt(series, fromS);
  const wander = (state: number, kind: NoiseKind, amount: number): void => {
    epoch.wander.push({ state, kind, variance: guess.variances[kind] * amount });
  };
  const { sensed } = carrier;
  const isSensed = sensed !== null && toS <= sensed.untilS + spanS;
  const gainMps = isSensed ? gained(carrier.speedMps) : 0;
  epoch.flows.push(
    [
      STATE.distanceM,
      [
        [STATE.speedMps, spanS],
        [STATE.accelMps2, spanS ** 2 / 2],
        [STATE.accelScale, (gainMps * spanS) / 2],
      ],
    ],
    [
      STATE.speedMps,
      [
        [STATE.accelMps2, spanS],
        [STATE.accelScale, gainMps],
      ],
    ],
    [STATE.accelMps2, [[STATE.accelDriftMps3, spanS]]],
  );
  const kept = Math.exp(-spanS / FIT.speedErrorS);
  epoch.flows.push([STATE.speedErrorMps, [[STATE.speedErrorMps, kept - 1]]]);
  wander(STATE.speedErrorMps, 'speedDrift', 1 - kept ** 2);
  const travelM = Math.abs(gained(guess.distanceM));
  wander(STATE.pathOffsetM, 'positionDrift', spanS);
  if (!isSensed) {
    wander(STATE.speedMps, 'gearChange', spanS);
    wander(STATE.accelMps2, 'jerk', spanS);
    return epoch;
  }
  wander(STATE.speedMps, 'accelerometer', gained(sensed.speedVariance));
  wander(STATE.accelMps2, 'gyroscope', GRAVITY_MPS2 ** 2 * gained(sensed.tiltVariance));
  wander(STATE.slopeMps2, 'roadSlope', GRAVITY_MPS2 ** 2 * travelM);

  // The body's pitch is the road's slope plus a share of the acceleration, which bounds gyro drift.
  if (k % Math.ceil(FIT.pitchEveryS / spanS) === 0) {
    const accelAt = (timeS: number): number => slopeAt(carrier.speedMps, timeS, 0.25);
    const swingMps2 =
      Math.abs(accelAt(toS + 0.3) - accelAt(toS)) + Math.abs(accelAt(toS) - accelAt(toS - 0.5));
    epoch.observations.push({
      kind: 'bodyPitch',
      weights: [
        [STATE.accelMps2, 1],
        [STATE.slopeMps2, 1],
        [STATE.pitchShare, accelAt(toS)],
      ],
      value: GRAVITY_MPS2 * valueAt(sensed.pitchRad, toS),
      variance: GRAVITY_MPS2 ** 2 * guess.variances.bodyPitch + (PRIOR.pitchShare * swingMps2) ** 2,
    });
  }
  return epoch;
}

/** One fix's word on the state. `weigh` is given how far its time lies from an epoch. */
interface Sighting {
  kind: 'speed' | 'position';
  timeS: number;
  /** Against the carrier, and against the last guess. */
  value: number;
  residual: number;
  /** How many times noisier than the rest it is. */
  spread: number;
  weigh(offsetS: number): Weights;
}

/** A fix whose position is wild is not asked for its speed either. */
function speedSightings({ window, path, carrier }: Problem, guess: Guess): Sighting[] {
  const filtered = lowPassed(guess.speedMps, guess.speedLagS);
  const share = guess.smoothingShare;
  return path.marks.flatMap(({ timeS: reportedS, speedMps }) => {
    const timeS = reportedS - guess.speedLagS;
    if (speedMps === null || speedMps < WINDOW.stillReportMps) return [];
    if (timeS < carrier.speedMps.timesS[0] - Math.abs(guess.speedLagS) * share - 0.5) return [];
    const guessedMps = valueAt(guess.speedMps, timeS);
    const blurMps = valueAt(filtered, reportedS) - guessedMps;
    const sharpMps = speedMps - share * blurMps;
    const accelMps2 = lerp(
      slopeAt(guess.speedMps, timeS, 0.1),
      slopeAt(filtered, reportedS, 0.1),
      share,
    );
    const carriedMps2 = carrier.sensed ? valueAt(carrier.accelMps2, timeS) : 0;
    const weigh = (offsetS: number): Weights => [
      [STATE.speedMps, 1],
      [STATE.accelMps2, offsetS],
      [STATE.accelScale, offsetS * carriedMps2],
      [STATE.speedLagS, -accelMps2],
      [STATE.smoothingShare, blurMps],
      [STATE.speedErrorMps, 1],
    ];
    const value = sharpMps - valueAt(carrier.speedMps, timeS);
    const spread = window.repeatsSpeeds ? Math.hypot(1, accelMps2 / FIT.repeatingDoublesMps2) : 1;
    return { kind: 'speed', timeS, value, residual: sharpMps - guessedMps, spread, weigh };
  });
}

function positionSightings({ path, carrier }: Problem, guess: Guess): Sighting[] {
  return path.marks.map(({ timeS: reportedS, distanceM }) => {
    const timeS = reportedS - guess.positionLagS;
    const guessedM = guess.pathOffsetM
      ? valueAt(guess.distanceM, timeS) + valueAt(guess.pathOffsetM, timeS)
      : distanceM;
    const speedMps = valueAt(guess.speedMps, timeS);
    const weigh = (offsetS: number): Weights => [
      [STATE.distanceM, 1],
      [STATE.speedMps, offsetS],
      [STATE.pathOffsetM, 1],
      [STATE.positionLagS, -speedMps],
    ];
    const value = distanceM - valueAt(carrier.distanceM, timeS);
    return { kind: 'position', timeS, value, residual: distanceM - guessedM, spread: 1, weigh };
  });
}

/** Merges the sightings of each epoch into one observation, with little say for an outlier. */
function addToEpochs(
  epochs: Epoch<NoiseKind>[],
  epochsS: number[],
  sightings: Sighting[],
  guess: Guess,
): void {
  if (sightings.length === 0) return;
  const { kind } = sightings[0];
  const variance = guess.variances[kind];
  const scatter =
    1.5 * median(sightings.map(({ residual, spread }) => Math.abs(residual) / spread));
  const slack = guess.pathOffsetM ? 1 : FIT.firstPassSlack;
  const limit = slack * FIT.outlierSigmas * Math.max(scatter, variance ** 0.5);
  const spanS = epochsS[1] - epochsS[0];
  const merged = new Map<number, Observation<NoiseKind>>();
  for (const { timeS, value, residual, spread, weigh } of sightings) {
    const k = Math.max(0, Math.round((timeS - epochsS[0]) / spanS));
    if (k >= epochsS.length) continue;
    const own = variance * spread ** 2 * Math.max(1, (residual / spread / limit) ** 6);
    const weights = weigh(clamp(timeS - epochsS[k], -spanS, spanS));
    const held = merged.get(k);
    if (!held) {
      merged.set(k, { kind, weights, value, variance: own });
      continue;
    }
    const share = held.variance / (held.variance + own);
    held.value += share * (value - held.value);
    held.weights.forEach((entry, i) => (entry[1] += share * (weights[i][1] - entry[1])));
    held.variance *= 1 - share;
  }
  merged.forEach((observation, k) => epochs[k].observations.push(observation));
}

/** The speed as a receiver's filter would give it. A stop's lag is negative, and so runs back. */
function lowPassed({ timesS, values: speeds }: Series, lagS: number): Series {
  const values = [...speeds];
  const direction = lagS < 0 ? -1 : 1;
  for (let i = direction > 0 ? 1 : values.length - 2; i >= 0 && i < values.length; i += direction) {
    const spans = (timesS[i] - timesS[i - direction]) / (lagS || 1e-6);
    const trailMps = (speeds[i] - speeds[i - direction]) / spans;
    const settledMps = speeds[i - direction] - trailMps;
    values[i] = speeds[i] - trailMps + (values[i - direction] - settledMps) * Math.exp(-spans);
  }
  return { timesS, values };
}
