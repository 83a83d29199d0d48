import { Covariance, weighted, type Weights } from '../../math/Covariance';

export interface Observation<Kind> {
  weights: Weights;
  value: number;
  variance: number;
  kind: Kind;
}

export interface Epoch<Kind> {
  /** From the last epoch to this one: each state gains the weighted sources, in this order. */
  flows: [state: number, sources: Weights][];
  /** The random change of a state since the last epoch. */
  wander: { state: number; variance: number; kind: Kind }[];
  observations: Observation<Kind>[];
}

export interface Smoothed<Kind> {
  states: Float64Array[];
  /** The covariance of two states at an epoch. */
  covariance(epoch: number, a: number, b: number): number;
  /** For each kind of noise: how much of it was found, and how much its variances foretold. */
  noise: Map<Kind, { found: number; foretold: number }>;
}

/** A Kalman filter with the Bryson–Frazier backward pass, which needs no matrix inverse. */
export function smooth<Kind>(
  priors: readonly (readonly [mean: number, variance: number])[],
  epochs: readonly Epoch<Kind>[],
): Smoothed<Kind> {
  const size = priors.length;
  const state = Float64Array.from(priors, ([mean]) => mean);
  const covariance = new Covariance(size);
  priors.forEach(([, variance], i) => covariance.addVariance(i, variance));

  const passes = epochs.map(({ flows, wander, observations }) => {
    for (const [target, sources] of flows) {
      state[target] += weighted(sources, state);
      covariance.accumulate(target, sources);
    }
    for (const change of wander) covariance.addVariance(change.state, change.variance);
    const predicted = { state: state.slice(), cells: covariance.cells.slice() };
    const updates = observations.map(({ weights, value, variance }) => {
      const spread = covariance.times(weights);
      const total = weighted(weights, spread) + variance;
      const surprise = (value - weighted(weights, state)) / total;
      for (let i = 0; i < size; i++) state[i] += spread[i] * surprise;
      covariance.addOuter(spread, -1 / total);
      return { spread, total, surprise };
    });
    return { ...predicted, updates };
  });

  const noise: Smoothed<Kind>['noise'] = new Map();
  const tally = (kind: Kind, variance: number, score: number, information: number): void => {
    const sums = noise.get(kind) ?? { found: 0, foretold: 0 };
    sums.found += variance * score * score;
    sums.foretold += variance * information;
    noise.set(kind, sums);
  };
  const score = new Float64Array(size);
  const information = new Covariance(size);
  const informations: Float64Array[] = [];
  for (let k = epochs.length - 1; k >= 0; k--) {
    const { flows, wander, observations } = epochs[k];
    const pass = passes[k];
    for (let o = observations.length - 1; o >= 0; o--) {
      const { weights, variance, kind } = observations[o];
      const { spread, total, surprise } = pass.updates[o];
      const informed = timesDense(information.cells, spread, 0);
      const residual = surprise - inner(spread, 0, score) / total;
      const certainty = 1 / total + inner(spread, 0, informed) / total ** 2;
      tally(kind, variance, residual, certainty);
      const { cells } = information;
      for (let w = 0; w < weights.length; w++) {
        const a = weights[w][0];
        const weight = weights[w][1];
        const share = weight / total;
        score[a] += weight * residual;
        for (let i = 0; i < size; i++) {
          const change = share * informed[i];
          cells[a * size + i] -= change;
          cells[i * size + a] -= change;
        }
        for (const other of weights) cells[a * size + other[0]] += weight * other[1] * certainty;
      }
    }
    for (let i = 0; i < size; i++) pass.state[i] += inner(pass.cells, i * size, score);
    informations[k] = information.cells.slice();
    for (const change of wander) {
      tally(change.kind, change.variance, score[change.state], information.variance(change.state));
    }
    for (let f = flows.length - 1; f >= 0; f--) {
      const [target, sources] = flows[f];
      for (const [source, weight] of sources) {
        score[source] += weight * score[target];
        information.accumulate(source, [[target, weight]]);
      }
    }
  }

  return {
    states: passes.map((pass) => pass.state),
    covariance: (k, a, b): number => {
      const { cells } = passes[k];
      return (
        cells[a * size + b] - inner(cells, a * size, timesDense(informations[k], cells, b * size))
      );
    },
    noise,
  };
}

/** The inner product of `vector` with the stretch of `cells` that begins at `offset`. */
function inner(cells: Float64Array, offset: number, vector: Float64Array): number {
  let sum = 0;
  for (let i = 0, size = vector.length; i < size; i++) sum += cells[offset + i] * vector[i];
  return sum;
}

function timesDense(matrix: Float64Array, cells: Float64Array, offset: number): Float64Array {
  const size = Math.sqrt(matrix.length);
  const vector = cells.subarray(offset, offset + size);
  const product = new Float64Array(size);
  for (let i = 0; i < size; i++) product[i] = inner(matrix, i * size, vector);
  return product;
}
