import Papa from 'papaparse';

import type { Reading } from '../readings';
import { COLUMNS } from './columns';
import { parseHeader } from './header';
import { RecordingError } from './RecordingError';
import { RowDecoder } from './RowDecoder';
import { parseSettingLine, type RecordingSettings } from './settings';
import { TimeCheck } from './TimeCheck';

/** These two refuse a file of another kind without reading it all. */
const MOST_LINES_BEFORE_HEADER = 100;
const LONGEST_LINE = 10_000;

const STARTS_WITH_NUMBER = /^[\s"]*\d/;

const NO_HEADER = `This is not a recording: no line names the columns (${COLUMNS.join(', ')}).`;
const NOT_TEXT = 'This is not a CSV file. Unzip it if it is an archive, or save it as "CSV UTF-8".';

/** Takes a recording's text in pieces of any size, and holds back only the unfinished line. */
export class RecordingParser {
  /** Complete once the first reading has been returned. */
  readonly settings: RecordingSettings = {};
  /** The last line's number, if the file ended in the middle of it. */
  cutOffLine: number | null = null;

  private readonly times = new TimeCheck();
  private rows: RowDecoder | null = null;
  private unfinished = '';
  private line = 0;
  private hasShortRows = false;

  push(piece: string): Reading[] {
    const joined = this.unfinished + piece;
    // A CR at the very end may be half of a CRLF.
    const heldBack = joined.endsWith('\r') ? '\r' : '';
    const text = joined.slice(0, joined.length - heldBack.length).replace(/\r\n?/g, '\n');
    const lastBreak = text.lastIndexOf('\n');
    const readings = lastBreak < 0 ? [] : this.parseLines(text.slice(0, lastBreak));
    this.unfinished = text.slice(lastBreak + 1) + heldBack;
    if (this.unfinished.length > LONGEST_LINE) this.checkLine(this.unfinished, this.line + 1);
    return this.checked(readings);
  }

  end(): Reading[] {
    const readings = this.unfinished.endsWith('\r') ? this.push('\n') : this.parseLastLine();
    if (this.rows === null) throw new RecordingError(NO_HEADER);
    this.times.conclude();
    return readings;
  }

  /** A line with no line break may have been cut off. It was if it is faulty or the first short one. */
  private parseLastLine(): Reading[] {
    const { rows, unfinished, hasShortRows } = this;
    if (unfinished === '' && this.line === 0) throw new RecordingError('The file is empty.');
    if (rows === null || unfinished.trim() === '') return this.parseLines(unfinished);
    const lastLine = this.line + 1;
    try {
      const readings = this.parseLines(unfinished);
      // A line that is cut in or just after its time holds no reading.
      const isWhole =
        readings.length > 0
          ? hasShortRows || !this.hasShortRows
          : !STARTS_WITH_NUMBER.test(unfinished);
      if (isWhole) return this.checked(readings);
    } catch (error) {
      if (!(error instanceof RecordingError)) throw error;
    }
    this.cutOffLine = lastLine;
    return [];
  }

  private checked(readings: Reading[]): Reading[] {
    for (const reading of readings) this.times.add(reading);
    return readings;
  }

  private parseLines(text: string): Reading[] {
    let start = 0;
    while (this.rows === null && start <= text.length) {
      const lineBreak = text.indexOf('\n', start);
      const end = lineBreak < 0 ? text.length : lineBreak;
      this.parsePreambleLine(text.slice(start, end));
      start = end + 1;
    }
    if (this.rows === null || start > text.length) return [];
    return this.parseRows(this.rows, text.slice(start));
  }

  private parsePreambleLine(text: string): void {
    this.line += 1;
    this.checkLine(text, this.line);
    if (this.line > MOST_LINES_BEFORE_HEADER) throw new RecordingError(NO_HEADER);
    Object.assign(this.settings, parseSettingLine(text, this.line));
    const header = parseHeader(text, this.line);
    if (header) this.rows = new RowDecoder(header);
  }

  private parseRows(rows: RowDecoder, text: string): Reading[] {
    const { delimiter, cellCount } = rows.header;
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
    const readings: Reading[] = [];
    const hasQuotes = text.includes('"');
    // The parser sees no row in one empty line.
    if (data.length === 0) this.line += 1;
    data.forEach((cells, row) => {
      this.line += 1;
      if (hasQuotes && (row === errors[0]?.row || cells.some((cell) => cell.includes('\n')))) {
        throw new RecordingError('a quoted cell is not closed on this line.', this.line);
      }
      const countBefore = readings.length;
      rows.decode(cells, this.line, readings);
      this.hasShortRows ||= cells.length < cellCount && readings.length > countBefore;
    });
    return readings;
  }

  private checkLine(text: string, line: number): void {
    if (text.includes('\0')) throw new RecordingError(NOT_TEXT);
    if (text.length > LONGEST_LINE) {
      throw new RecordingError(`it is over ${LONGEST_LINE} characters long, so not a row.`, line);
    }
  }
}
