import { STATE } from './model';
import type { Pass, Priors } from './refine';

/** One kind of receiver: how common it is, and the value that it gives a state. */
interface Hypothesis {
  share: number;
  mean: number;
  sigma: number;
}

/**
 * After a pass with a wide prior around zero, the single prior that has the effect of all the
 * hypotheses, each weighed by the evidence. The fit is as sharp as the likeliest allows, and the
 * band stays wide while the run cannot tell them apart.
 */
export function narrowedPrior(
  { guess, smoothed }: Pass,
  priors: Priors,
  state: 'positionLagS' | 'smoothingShare',
  hypotheses: readonly Hypothesis[],
): [mean: number, variance: number] {
  const wide = priors[state] ?? [0, 1];
  const fitted = smoothed.covariance(0, STATE[state], STATE[state]);
  // What the readings say by themselves, with the wide prior divided out.
  const seenVariance = 1 / Math.max(1 / fitted - 1 / wide[1], 1e-3);
  const seen = (guess[state] * seenVariance) / fitted;
  let [total, sum, squares] = [1e-300, 0, 0];
  for (const { share, mean, sigma } of hypotheses) {
    const spread = seenVariance + sigma ** 2;
    const weight = (share * Math.exp(-((seen - mean) ** 2) / (2 * spread))) / Math.sqrt(spread);
    const blended = mean + ((seen - mean) * sigma ** 2) / spread;
    total += weight;
    sum += weight * blended;
    squares += weight * (blended ** 2 + (seenVariance * sigma ** 2) / spread);
  }
  const mean = sum / total;
  const variance = squares / total - mean ** 2;
  if (!(variance > 0 && variance < 0.9 * fitted)) return wide;
  const priorVariance = 1 / (1 / variance - 1 / seenVariance);
  return [priorVariance * (mean / variance - seen / seenVariance), priorVariance];
}
