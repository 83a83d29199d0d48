import { integral, steps, valueAt, type Series } from '../../math/series';
import { RIPPLE } from './tuning';

/**
 * Vibration, once integrated, leaves a ripple on the speed that the vehicle never had. Between
 * gear changes and pedal moves the true speed is smooth, so there the ripple is whatever a parabola
 * doesn't follow. `variance` is the running variance that the vibration has built up.
 */
export function rippleOn(speed: Series, variance: Series): Series {
  const endS = Math.min(speed.timesS.at(-1) ?? 0, variance.timesS.at(-1) ?? 0);
  const timesS = steps(speed.timesS[0], endS, RIPPLE.stepS);
  const speedsMps = timesS.map((timeS) => valueAt(speed, timeS));
  const variances = timesS.map((timeS) => valueAt(variance, timeS));
  const reaches = smoothReaches(speedsMps, variances);
  const missesMps = reaches.map((reach, i) => speedsMps[i] - parabolaAt(speedsMps, i, reach));
  const squares = integral({ timesS, values: missesMps.map((missMps) => missMps ** 2) }).values;
  // Misses beyond what vibration explains are the driver's doing, and stay.
  const values = reaches.map((reach, i) => {
    if (reach === 0) return 0;
    const [from, to] = [i - reach, i + reach];
    const explained = RIPPLE.varianceShare * (variances[to] - variances[from]);
    const found = (squares[to] - squares[from]) / (timesS[to] - timesS[from]);
    return missesMps[i] * Math.min(1, Math.min(explained, RIPPLE.largestMps ** 2) / found || 0);
  });
  return { timesS, values };
}

/** For each point, how many steps each way are free of any sudden change in acceleration. */
function smoothReaches(speedsMps: number[], variances: number[]): number[] {
  const { bendReach, stepS, smoothJerkMps3, bendSigmas, longestReach } = RIPPLE;
  const isSmooth = (i: number): boolean => {
    const [from, to] = [i - bendReach, i + bendReach];
    if (from < 0 || to >= speedsMps.length) return false;
    const bendMps = Math.abs(speedsMps[from] - 2 * speedsMps[i] + speedsMps[to]);
    const noiseMps = Math.sqrt(variances[to] - variances[from]);
    return bendMps < smoothJerkMps3 * (bendReach * stepS) ** 2 + bendSigmas * noiseMps;
  };
  const reaches: number[] = [];
  speedsMps.forEach((_, i) =>
    reaches.push(isSmooth(i) ? Math.min(reaches[i - 1] + 1, longestReach) : 0),
  );
  for (let i = reaches.length - 2; i > 0; i--)
    reaches[i] = Math.min(reaches[i], reaches[i + 1] + 1);
  return reaches;
}

/** The least-squares parabola through the values within `reach` of `centre`, at the centre. */
function parabolaAt(values: number[], centre: number, reach: number): number {
  const peak = 3 * reach * (reach + 1) - 1;
  let [sum, total] = [0, 0];
  for (let offset = -reach; offset <= reach; offset++) {
    const weight = peak - 5 * offset * offset;
    sum += weight * values[centre + offset];
    total += weight;
  }
  return sum / total;
}
