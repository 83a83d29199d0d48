/** A sparse row: the states that a measurement sees, each with its weight. */
export type Weights = [state: number, weight: number][];

/** A symmetric matrix with the few in-place operations that the filters need. */
export class Covariance {
  readonly cells: Float64Array;
  private readonly rows: Float64Array[];

  constructor(readonly size: number) {
    this.cells = new Float64Array(size * size);
    this.rows = Array.from({ length: size }, (_, i) =>
      this.cells.subarray(i * size, (i + 1) * size),
    );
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
    const row = this.rows[state];
    this.addRows(row, sources);
    row[state] += weighted(sources, row);
    for (let i = 0, cell = state; i < size; i++, cell += size) cells[cell] = row[i];
  }

  /** The matrix times the weights. */
  times(weights: Weights): Float64Array {
    const product = new Float64Array(this.size);
    this.addRows(product, weights);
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

  /** Takes three rows at a time where it can, which nearly halves the work without a JIT. */
  private addRows(sum: Float64Array, weights: Weights): void {
    const { rows, size } = this;
    let s = 0;
    for (; s + 2 < weights.length; s += 3) {
      const a = rows[weights[s][0]];
      const b = rows[weights[s + 1][0]];
      const c = rows[weights[s + 2][0]];
      const byA = weights[s][1];
      const byB = weights[s + 1][1];
      const byC = weights[s + 2][1];
      for (let i = 0; i < size; i++) sum[i] += byA * a[i] + byB * b[i] + byC * c[i];
    }
    for (; s < weights.length; s++) {
      const row = rows[weights[s][0]];
      const by = weights[s][1];
      for (let i = 0; i < size; i++) sum[i] += by * row[i];
    }
  }
}

export function weighted(weights: Weights, values: Float64Array): number {
  let sum = 0;
  for (let s = 0; s < weights.length; s++) sum += weights[s][1] * values[weights[s][0]];
  return sum;
}
