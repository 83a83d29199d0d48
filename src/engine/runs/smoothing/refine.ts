import { clamp } from '../../math/scalar';
import { shifted, steps, type Series } from '../../math/series';
import type { Carrier } from './carrier';
import { buildEpochs, STATE, type Guess, type NoiseKind, type Problem } from './model';
import { smooth, type Smoothed } from './smoother';
import { FIT, LAG, NOISE } from './tuning';
import type { RunWindow } from './window';

export type Priors = Partial<Record<keyof typeof STATE, [mean: number, variance: number]>>;

export interface Pass {
  problem: Problem;
  smoothed: Smoothed<NoiseKind>;
  guess: Guess;
}

const NOISE_KINDS = Object.keys(NOISE) as NoiseKind[];

function expectedVariance(window: RunWindow, kind: NoiseKind): number {
  const isRepeating = kind === 'speed' && window.repeatsSpeeds;
  return (isRepeating ? FIT.repeatingSpeedSigmaMps : NOISE[kind].sigma) ** 2;
}

export function firstGuess(window: RunWindow, carrier: Carrier, speedLagS: number): Guess {
  const variances = NOISE_KINDS.map((kind) => [kind, expectedVariance(window, kind)]);
  return {
    speedMps: carrier.speedMps,
    distanceM: carrier.distanceM,
    pathOffsetM: null,
    speedLagS,
    positionLagS: 0,
    smoothingShare: 0,
    variances: Object.fromEntries(variances) as Guess['variances'],
  };
}

export function epochsOf({ speedMps: { timesS } }: Carrier, coarseness = 1): number[] {
  const [fromS, toS] = [timesS[0], timesS[timesS.length - 1]];
  const spanS = coarseness * Math.max(FIT.shortestEpochS, (toS - fromS) / FIT.epochs);
  return steps(fromS, toS + spanS, spanS);
}

/** One smoothing pass, which improves the guess: the run, the lags and the noise levels. */
export function refine(problem: Problem, guess: Guess, priors: Priors): Pass {
  const offsets: Partial<Record<string, number>> = {
    speedLagS: guess.speedLagS,
    positionLagS: guess.positionLagS,
    smoothingShare: guess.smoothingShare,
  };
  const known: Priors = { ...priors, speedErrorMps: [0, guess.variances.speedDrift] };
  const start = Object.keys(STATE).map((name) => {
    const [mean, variance] = known[name as keyof typeof STATE] ?? [0, 0];
    return [mean - (offsets[name] ?? 0), variance] as const;
  });
  const smoothed = smooth(start, buildEpochs(problem, guess));
  const { carrier, epochsS, window } = problem;
  const trace = (state: number): Series => ({
    timesS: epochsS,
    values: smoothed.states.map((values) => values[state]),
  });
  const lag = (name: 'speedLagS' | 'positionLagS'): number =>
    clamp(guess[name] + smoothed.states[0][STATE[name]], -LAG.longestS, LAG.longestS);

  const variances = { ...guess.variances };
  // The first pass has not yet set outliers aside, so it says nothing fair about the noise.
  if (guess.pathOffsetM) {
    smoothed.noise.forEach(({ found, foretold }, kind) => {
      const { worth } = NOISE[kind];
      variances[kind] =
        (variances[kind] * found + worth * expectedVariance(window, kind)) / (foretold + worth);
    });
  }
  return {
    problem,
    smoothed,
    guess: {
      speedMps: shifted(carrier.speedMps, trace(STATE.speedMps)),
      distanceM: shifted(carrier.distanceM, trace(STATE.distanceM)),
      pathOffsetM: trace(STATE.pathOffsetM),
      speedLagS: lag('speedLagS'),
      positionLagS: lag('positionLagS'),
      smoothingShare: clamp(
        guess.smoothingShare + smoothed.states[0][STATE.smoothingShare],
        -0.2,
        1.2,
      ),
      variances,
    },
  };
}
