export type DecimalMark = '.' | ',';

const UNKNOWN = /^(|-|nan|null|none|na|#?n\/a)$/i;
const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
/** Thousands are marked, and so are the decimals or else spaces do the grouping. */
const GROUPED =
  /^([+-]?\d{1,3}(?:(?:,\d{3})+(?=\.)|(?:\.\d{3})+(?=,)|(?:[\s'’]\d{3})+))([.,]\d*)?$/;
/** 1.234 and 1,234 are each a fraction in one country and a whole number in another. */
const FRACTION_OR_THOUSANDS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/** The mark that a row's numbers use, if any of them shows it beyond doubt. */
export function decimalMarkOf(cells: readonly string[]): DecimalMark | null {
  const telling = cells
    .map((cell) => cell.trim())
    .find((cell) => /[.,]/.test(cell) && PLAIN.test(cell) && !FRACTION_OR_THOUSANDS.test(cell));
  if (telling === undefined) return null;
  return telling.includes(',') ? ',' : '.';
}

/** A number as a spreadsheet may spell it. Null is a cell that says "unknown". */
export function parseNumber(
  cell: string,
  mark: DecimalMark | null,
): number | null | 'ambiguous' | 'not_a_number' {
  const text = cell.trim().replace('−', '-');
  if (UNKNOWN.test(text)) return null;
  if (mark !== null && !text.includes(mark) && FRACTION_OR_THOUSANDS.test(text)) return 'ambiguous';
  const grouped = GROUPED.exec(text);
  const ungrouped = grouped ? grouped[1].replace(/[^\d-]/g, '') + (grouped[2] ?? '') : text;
  const value = PLAIN.test(ungrouped) ? Number(ungrouped.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : 'not_a_number';
}
