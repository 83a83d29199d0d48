/** A sparse row: the states that a measurement sees, each with its weight. */
export type Weights = [state: number, weight: number][];

/** A symmetric matrix with the few in-place operations that the filters need. */
export class Covariance {
  readonly cells: Float64Array;

  constructor(readonly size: number) {
    this.cells = new Float64Array(size * size);
  }

  variance(state: number): number {
    return this.cells[state * (this.size + 1)];
  }

  addVariance(state: number, variance: number): void {
    this.cells[state * (this.size + 1)] += variance;
  }

  /** Forgets all that is known of a state. */
  reset(state: number, variance: number): void {
    const { cells, size } = this;
    for (let i = 0; i < size; i++) cells[state * size + i] = cells[i * size + state] = 0;
    cells[state * (size + 1)] = variance;
  }

  /** Follows the step `state += Σ weight × source`. */
  accumulate(state: number, sources: Weights): void {
    const { cells, size } = this;
    const row = state * size;
    for (let s = 0; s < sources.length; s++) {
      const weight = sources[s][1];
      for (let i = row, j = sources[s][0] * size, end = row + size; i < end; i++, j++) {
        cells[i] += weight * cells[j];
      }
    }
    for (let s = 0; s < sources.length; s++) {
      cells[row + state] += sources[s][1] * cells[row + sources[s][0]];
    }
    for (let i = row, j = state, end = row + size; i < end; i++, j += size) cells[j] = cells[i];
  }

  /** The matrix times the weights. */
  times(weights: Weights): Float64Array {
    const { cells, size } = this;
    const product = new Float64Array(size);
    for (let s = 0; s < weights.length; s++) {
      const weight = weights[s][1];
      for (let i = 0, j = weights[s][0] * size; i < size; i++, j++) product[i] += weight * cells[j];
    }
    return product;
  }

  /** Adds `by × column × columnᵀ`. */
  addOuter(column: Float64Array, by: number): void {
    const { cells, size } = this;
    for (let i = 0; i < size; i++) {
      const factor = by * column[i];
      if (factor === 0) continue;
      for (let j = i, cell = i * (size + 1), mirror = cell; j < size; j++, cell++, mirror += size) {
        cells[mirror] = cells[cell] += factor * column[j];
      }
    }
  }
}

export function weighted(weights: Weights, values: Float64Array): number {
  let sum = 0;
  for (let s = 0; s < weights.length; s++) sum += weights[s][1] * values[weights[s][0]];
  return sum;
}
