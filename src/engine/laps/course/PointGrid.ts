import type { Position } from '../geometry';
import { LAPS } from '../tuning';

/** Any search circle then touches at most four cells. */
const CELL_M = 2 * LAPS.corridorM;
/** Several passes' worth, so that a search costs the same on lap 200 as on lap 5. */
const MAX_CELL_POINTS = 64;
const KEY_STRIDE = 16_384;

const cellOf = (metres: number): number => Math.floor(metres / CELL_M);

/** Finds the indexes of the newest points near a place. */
export class PointGrid {
  private readonly cells = new Map<number, number[]>();

  add({ eastM, northM }: Position, index: number): void {
    const key = cellOf(eastM) * KEY_STRIDE + cellOf(northM);
    const cell = this.cells.get(key);
    if (!cell) this.cells.set(key, [index]);
    else if (cell.push(index) > MAX_CELL_POINTS) cell.shift();
  }

  forgetBefore(index: number): void {
    this.cells.forEach((cell, key) => {
      if (cell[cell.length - 1] < index) this.cells.delete(key);
    });
  }

  /** The cells that hold every point within `radiusM`, each in ascending order. */
  around({ eastM, northM }: Position, radiusM: number): number[][] {
    const found: number[][] = [];
    for (let column = cellOf(eastM - radiusM); column <= cellOf(eastM + radiusM); column++) {
      for (let row = cellOf(northM - radiusM); row <= cellOf(northM + radiusM); row++) {
        const cell = this.cells.get(column * KEY_STRIDE + row);
        if (cell) found.push(cell);
      }
    }
    return found;
  }
}
