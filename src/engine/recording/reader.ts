import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import type { Reading } from '../readings';
import { RecordingError } from './RecordingError';
import { RecordingParser } from './RecordingParser';
import type { RecordingSettings } from './settings';

const BYTES_PER_MB = 1_000_000;
/** Six hours of 100 Hz motion and 10 Hz GPS, every number at full length, is about 350 MB. */
export const MAX_RECORDING_BYTES = 400 * BYTES_PER_MB;
/** Small enough that the screen can be drawn between batches. */
const BATCH_BYTES = 64 * 1024;

export interface Recording {
  settings: RecordingSettings;
  readings: Reading[];
  /** The last line's number, if the file ended in the middle of it and it was left out. */
  cutOffLine: number | null;
}

export interface RecordingBatch extends Recording {
  /** The share of the file that has been read, 0 to 1. */
  progress: number;
}

export interface RecordingFile {
  sizeBytes: number;
  /** Pieces of two bytes or more. None is asked for if the file is too large. */
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

function checkSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_RECORDING_BYTES) return;
  const limitMb = MAX_RECORDING_BYTES / BYTES_PER_MB;
  throw new RecordingError(`The file is over ${limitMb} MB, the most that a recording can be.`);
}

/**
 * Reads a file in bounded memory. The settings are complete in every batch, and the last batch
 * has a progress of 1. Throws a `RecordingError` on reaching a fault.
 */
export async function* readRecording(file: RecordingFile): AsyncGenerator<RecordingBatch> {
  checkSize(file.sizeBytes);
  const parser = new RecordingParser();
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  let readBytes = 0;
  for await (const chunk of file.chunks) {
    for (let start = 0; start < chunk.length; start += BATCH_BYTES) {
      const bytes = chunk.subarray(start, start + BATCH_BYTES);
      readBytes += bytes.length;
      // A pipe has no size to check beforehand.
      checkSize(readBytes);
      decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
      const readings = parser.push(decoder.decode(bytes, { stream: true }));
      if (readings.length === 0) continue;
      const progress = Math.min(1, readBytes / file.sizeBytes);
      yield { settings: parser.settings, readings, cutOffLine: null, progress };
    }
  }
  const readings = parser.end();
  yield { settings: parser.settings, readings, cutOffLine: parser.cutOffLine, progress: 1 };
}

/** For text that is already in memory. */
export function parseRecording(text: string): Recording {
  const parser = new RecordingParser();
  const readings = parser.push(text).concat(parser.end());
  return { settings: parser.settings, readings, cutOffLine: parser.cutOffLine };
}
