import Papa from 'papaparse';

import type { Reading } from '../readings';
import { COLUMNS } from './columns';
import { formatSettings, type RecordingSettings } from './settings';

function cellsOf(reading: Reading): (number | null)[] {
  if (reading.kind === 'fix') {
    const { timeS, lat, lon, altM, speedMps, headingDeg, hAccM } = reading;
    return [timeS, lat, lon, altM, speedMps, headingDeg, hAccM, null, null, null, null, null, null];
  }
  const { timeS, ax, ay, az, gx, gy, gz } = reading;
  return [timeS, null, null, null, null, null, null, ax, ay, az, gx, gy, gz];
}

/** The `#` lines and the column names. */
export function formatRecordingHeader(settings: RecordingSettings = {}): string {
  return `${formatSettings(settings)}${COLUMNS.join(',')}\n`;
}

/** Whole lines, so batches can be appended to one another. Every number reads back the same. */
export function formatReadings(readings: readonly Reading[]): string {
  if (readings.length === 0) return '';
  return `${Papa.unparse(readings.map(cellsOf), { newline: '\n' })}\n`;
}

export function formatRecording(
  readings: readonly Reading[],
  settings: RecordingSettings = {},
): string {
  return formatRecordingHeader(settings) + formatReadings(readings);
}
