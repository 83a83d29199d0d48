import type { Fix, Motion, Reading } from '../readings';
import type { Column } from './columns';
import { columnName, type Header } from './header';
import { decimalMarkOf, parseNumber, type DecimalMark } from './numbers';
import { RecordingError, quote } from './RecordingError';

/** How this app spells a number, which needs none of the spreadsheet rules. */
const CLEAN_NUMBER = /^-?\d{1,20}(\.\d+)?$/;
/** A spreadsheet's own errors, such as #DIV/0! and #####, are not comments. */
const COMMENT = /^\s*#(\s|$|[A-Z]?[a-z])/;
/** A spreadsheet saves a long number as it showed it: 1.79E+09. */
const SHORTENED_TIME = /^\s*\d([.,]\d{0,7})?e\+?(0?[6-9]|1\d)\s*$/i;
/** iOS reports this for a speed, heading or accuracy that it doesn't know. */
const UNKNOWN_ON_IOS = -1;

const isBlank = (cell: string): boolean => cell.trim() === '';

/** Turns the rows under one header into readings. */
export class RowDecoder {
  private decimalMark: DecimalMark | null = null;
  private cells: readonly string[] = [];
  private line = 0;

  constructor(readonly header: Header) {}

  /** Appends nothing for an empty row, a comment or the header said again. */
  decode(cells: readonly string[], line: number, readings: Reading[]): void {
    this.cells = cells;
    this.line = line;
    if (!CLEAN_NUMBER.test(this.text('time_s'))) {
      if (this.holdsNoReading()) return;
      if (SHORTENED_TIME.test(this.text('time_s'))) {
        throw this.badCell('time_s', 'has lost its last digits. Save the column with all of them');
      }
    }
    this.checkCellCount();
    this.decimalMark ??= decimalMarkOf(cells);

    const timeS = this.required('time_s');
    const motion = this.motion(timeS);
    const fix = this.fix(timeS);
    if (motion) readings.push(motion);
    if (fix) readings.push(fix);
  }

  private holdsNoReading(): boolean {
    return (
      this.cells.every(isBlank) ||
      COMMENT.test(this.cells[0]) ||
      columnName(this.text('time_s')) === 'time_s'
    );
  }

  private checkCellCount(): void {
    const { cellCount } = this.header;
    if (this.cells.length <= cellCount || this.cells.slice(cellCount).every(isBlank)) return;
    throw this.error(`there are ${this.cells.length} cells, but the header names ${cellCount}.`);
  }

  private fix(timeS: number): Fix | null {
    if (this.number('lat') === null && this.number('lon') === null) return null;
    return {
      kind: 'fix',
      timeS,
      lat: this.degrees('lat', 90),
      lon: this.degrees('lon', 180),
      altM: this.number('alt_m'),
      speedMps: this.reported('speed_mps'),
      headingDeg: this.reported('heading_deg'),
      hAccM: this.reported('hacc_m'),
    };
  }

  private motion(timeS: number): Motion | null {
    const ax = this.number('ax');
    const ay = this.number('ay');
    const az = this.number('az');
    const gx = this.number('gx');
    const gy = this.number('gy');
    const gz = this.number('gz');
    if ((ax ?? ay ?? az ?? gx ?? gy ?? gz) === null) return null;
    // A turn rate is of no use without all three axes.
    const hasGyro = gx !== null && gy !== null && gz !== null;
    return {
      kind: 'motion',
      timeS,
      ax: ax ?? this.required('ax'),
      ay: ay ?? this.required('ay'),
      az: az ?? this.required('az'),
      gx: hasGyro ? gx : null,
      gy: hasGyro ? gy : null,
      gz: hasGyro ? gz : null,
    };
  }

  private degrees(column: Column, limitDeg: number): number {
    const value = this.required(column);
    if (Math.abs(value) <= limitDeg) return value;
    throw this.badCell(column, `is outside −${limitDeg} to ${limitDeg} degrees`);
  }

  private reported(column: Column): number | null {
    const value = this.number(column);
    return value === UNKNOWN_ON_IOS ? null : value;
  }

  private required(column: Column): number {
    const value = this.number(column);
    if (value !== null) return value;
    if (isBlank(this.text(column))) throw this.error(`${column} is empty, but this row needs it.`);
    throw this.badCell(column, 'is not a number');
  }

  private number(column: Column): number | null {
    const text = this.text(column);
    if (text === '') return null;
    if (this.decimalMark !== ',' && CLEAN_NUMBER.test(text)) return Number(text);
    const value = parseNumber(text, this.decimalMark);
    if (value === 'not_a_number') throw this.badCell(column, 'is not a number');
    if (value === 'ambiguous') {
      throw this.badCell(
        column,
        `could mean thousands, since other cells mark decimals with "${this.decimalMark}". ` +
          'Save the file with one decimal mark and no thousands separator',
      );
    }
    return value;
  }

  private text(column: Column): string {
    const index = this.header.indexOf[column];
    return index < 0 ? '' : (this.cells[index] ?? '');
  }

  private badCell(column: Column, fault: string): RecordingError {
    return this.error(`${column} is ${quote(this.text(column))}, which ${fault}.`);
  }

  private error(cause: string): RecordingError {
    return new RecordingError(cause, this.line);
  }
}
