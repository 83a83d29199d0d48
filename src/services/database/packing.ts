// Rows of numbers as ASCII text. Each number is its change since the previous row, in units of its
// column's scale, five bits to a character. Text, because on the web expo-sqlite returns a blob as
// a view of memory that SQLite has already reused.

/** Starts a block, whose first numbers count from zero. So packed texts can be joined. */
const BLOCK = '!';
const NULL = '-';
/** Around a number that its column's scale cannot hold exactly. */
const LITERAL_START = '(';
const LITERAL_END = ')';
const LAST_DIGIT_BASE = 63;
const RADIX = 32;
const MORE_DIGITS_BASE = LAST_DIGIT_BASE + RADIX;
/** Leaves room to double a difference without losing a bit. */
const MAX_UNITS = 2 ** 50;

const NULL_CODE = NULL.charCodeAt(0);

export type Cell = number | null;

export interface RowLayout {
  /** The character that starts each row of this kind. */
  tag: string;
  /** Units per 1 of each column. */
  scales: readonly number[];
}

export class RowPacker {
  private text = '';
  private previous = new Map<RowLayout, number[]>();

  add(layout: RowLayout, cells: readonly Cell[]): void {
    let previous = this.previous.get(layout);
    if (!previous) {
      previous = layout.scales.map(() => 0);
      this.previous.set(layout, previous);
    }
    const codes = [layout.tag.charCodeAt(0)];
    for (let column = 0; column < cells.length; column++) {
      const cell = cells[column];
      if (cell === null) {
        codes.push(NULL_CODE);
        continue;
      }
      const units = Math.round(cell * layout.scales[column]);
      if (units / layout.scales[column] !== cell || Math.abs(units) > MAX_UNITS) {
        for (const character of `${LITERAL_START}${cell}${LITERAL_END}`) {
          codes.push(character.charCodeAt(0));
        }
        continue;
      }
      const change = units - previous[column];
      previous[column] = units;
      let rest = change < 0 ? -2 * change - 1 : 2 * change;
      for (; rest >= RADIX; rest = Math.floor(rest / RADIX)) {
        codes.push(MORE_DIGITS_BASE + (rest % RADIX));
      }
      codes.push(LAST_DIGIT_BASE + rest);
    }
    this.text += String.fromCharCode(...codes);
  }

  /** The rows added since the last call, as one block. Empty if there were none. */
  take(): string {
    const block = this.text && BLOCK + this.text;
    this.text = '';
    this.previous.clear();
    return block;
  }
}

/** Calls back with each row. The array of cells is reused. */
export function unpackRows(
  packed: string,
  layouts: readonly RowLayout[],
  onRow: (cells: readonly Cell[], layout: RowLayout) => void,
): void {
  const tags = layouts.map((layout) => layout.tag).join('');
  const totals = layouts.map((layout) => layout.scales.map(() => 0));
  const cells: Cell[] = [];
  let at = 0;
  while (at < packed.length) {
    const tag = packed[at++];
    if (tag === BLOCK) {
      for (const total of totals) total.fill(0);
      continue;
    }
    const kind = tags.indexOf(tag);
    if (kind < 0) throw new Error(`Packed rows are damaged at character ${at}`);
    const { scales } = layouts[kind];
    const total = totals[kind];
    for (let column = 0; column < scales.length; column++) {
      let code = packed.charCodeAt(at++);
      if (code === NULL_CODE) {
        cells[column] = null;
      } else if (code < LAST_DIGIT_BASE) {
        const end = packed.indexOf(LITERAL_END, at);
        if (end < 0) throw new Error(`Packed rows are damaged at character ${at}`);
        cells[column] = Number(packed.slice(at, end));
        at = end + 1;
      } else {
        let folded = 0;
        let weight = 1;
        for (; code >= MORE_DIGITS_BASE; code = packed.charCodeAt(at++)) {
          folded += (code - MORE_DIGITS_BASE) * weight;
          weight *= RADIX;
        }
        folded += (code - LAST_DIGIT_BASE) * weight;
        total[column] += folded % 2 === 0 ? folded / 2 : -(folded + 1) / 2;
        cells[column] = total[column] / scales[column];
      }
    }
    onRow(cells, layouts[kind]);
  }
}

/** Rounds to what the layout packs most tightly. Adding 0 turns −0 into 0. */
export const roundCells = (layout: RowLayout, cells: readonly Cell[]): Cell[] =>
  cells.map((cell, column) =>
    cell === null ? null : Math.round(cell * layout.scales[column]) / layout.scales[column] + 0,
  );
