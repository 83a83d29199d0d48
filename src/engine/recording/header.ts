import Papa from 'papaparse';

import { ACCELEROMETER_COLUMNS, COLUMNS, GYROSCOPE_COLUMNS, type Column } from './columns';
import { RecordingError } from './RecordingError';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_COLUMNS: Column[] = ['time_s', 'lat', 'lon', 'speed_mps'];
/** A title may happen to hold one of the names. */
const FEWEST_KNOWN_NAMES = 2;

export interface Header {
  delimiter: string;
  cellCount: number;
  /** −1 for a column that the file lacks. */
  indexOf: Record<Column, number>;
}

export const columnName = (cell: string): string =>
  cell
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');

function checkColumns(names: string[], line: number): void {
  const has = (column: Column): boolean => names.includes(column);
  const repeated = COLUMNS.find((column) => names.indexOf(column) !== names.lastIndexOf(column));
  if (repeated) throw new RecordingError(`there are two ${repeated} columns.`, line);

  const needed = [
    ...REQUIRED_COLUMNS,
    ...([...ACCELEROMETER_COLUMNS, ...GYROSCOPE_COLUMNS].some(has) ? ACCELEROMETER_COLUMNS : []),
    ...(GYROSCOPE_COLUMNS.some(has) ? GYROSCOPE_COLUMNS : []),
  ];
  const missing = needed.filter((column) => !has(column));
  if (missing.length > 0) {
    const noun = missing.length === 1 ? 'column' : 'columns';
    throw new RecordingError(`the header lacks the ${noun} ${missing.join(', ')}.`, line);
  }
}

/** Null when the line is not the row of column names. */
export function parseHeader(text: string, line: number): Header | null {
  const { data, meta } = Papa.parse<string[]>(text, { delimitersToGuess: DELIMITERS });
  const names = (data[0] ?? []).map(columnName);
  if (COLUMNS.filter((column) => names.includes(column)).length < FEWEST_KNOWN_NAMES) return null;
  checkColumns(names, line);
  const indexes = COLUMNS.map((column) => [column, names.indexOf(column)]);
  return {
    delimiter: meta.delimiter,
    cellCount: names.length,
    indexOf: Object.fromEntries(indexes),
  };
}
