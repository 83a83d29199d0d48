import fc from 'fast-check';

import { RecordingError, formatRecording, parseRecording, readRecording, type Recording } from '..';
import { anyReadings, anySettings, anySpreadsheet, savedAgain } from './arbitraries';

const SEEDED = { seed: 20, numRuns: 300 };

async function readInPieces(bytes: Uint8Array, pieceBytes: number): Promise<Recording> {
  const chunks = [];
  for (let at = 0; at < bytes.length; at += pieceBytes)
    chunks.push(bytes.slice(at, at + pieceBytes));
  let whole: Recording = { settings: {}, readings: [], cutOffLine: null };
  for await (const { progress: _, ...batch } of readRecording({
    sizeBytes: bytes.length,
    chunks,
  })) {
    whole = { ...batch, readings: [...whole.readings, ...batch.readings] };
  }
  return whole;
}

const encode = (text: string) => new TextEncoder().encode(text);

test('what is written reads back exactly', () => {
  fc.assert(
    fc.property(anyReadings, anySettings, (readings, settings) => {
      const text = formatRecording(readings, settings);
      expect(parseRecording(text)).toEqual({ readings, settings, cutOffLine: null });
    }),
    SEEDED,
  );
});

test('a file that a spreadsheet saved again reads the same, in pieces of any size', async () => {
  const pieceBytes = fc.integer({ min: 2, max: 400 });
  await fc.assert(
    fc.asyncProperty(
      anyReadings,
      anySettings,
      anySpreadsheet,
      pieceBytes,
      async (readings, settings, habits, size) => {
        const bytes = encode(savedAgain(formatRecording(readings, settings), habits));
        expect(await readInPieces(bytes, size)).toEqual({ readings, settings, cutOffLine: null });
      },
    ),
    SEEDED,
  );
});

test('a file cut off anywhere keeps every whole row, and invents no position or force', () => {
  fc.assert(
    fc.property(anyReadings, fc.nat(), (readings, cut) => {
      const kept = formatRecording(readings.slice(0, 1)).length;
      const whole = formatRecording(readings);
      const text = whole.slice(0, kept + (cut % (whole.length - kept + 1)));
      const wholeRows = text.split('\n').length - 2;
      const read = parseRecording(text).readings;
      expect(read.slice(0, wholeRows)).toEqual(readings.slice(0, wholeRows));
      // Only the last cell can be cut short unnoticed.
      const gyroless = { gx: 0, gy: 0, gz: 0 };
      for (const last of read.slice(wholeRows)) {
        expect({ ...last, ...gyroless }).toEqual({ ...readings[wholeRows], ...gyroless });
      }
    }),
    SEEDED,
  );
});

test('a damaged file gives finite numbers or a message, the same in pieces of any size', async () => {
  const damage = fc.array(
    fc.tuple(fc.nat(), fc.constantFrom(...'",;.\n\r#e-x\0 ', '1e999', '\n\n')),
    { minLength: 1, maxLength: 3 },
  );
  const outcomeOf = (text: string, size: number) =>
    readInPieces(encode(text), size).catch((error) => {
      expect(error).toBeInstanceOf(RecordingError);
      return error.message as string;
    });
  await fc.assert(
    fc.asyncProperty(anyReadings, anySettings, damage, async (readings, settings, edits) => {
      const text = edits.reduce(
        (so, [at, piece]) => so.slice(0, at % so.length) + piece + so.slice((at % so.length) + 1),
        formatRecording(readings, settings),
      );
      const outcome = await outcomeOf(text, Infinity);
      expect(await outcomeOf(text, 7)).toEqual(outcome);
      const values = typeof outcome === 'string' ? [] : outcome.readings.flatMap(Object.values);
      expect(values.filter((value) => typeof value === 'number' && !isFinite(value))).toEqual([]);
    }),
    SEEDED,
  );
});

test('random bytes are refused with a message', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 2000, size: 'max' }), (bytes) =>
      expect(readInPieces(bytes, 500)).rejects.toThrow(RecordingError),
    ),
    SEEDED,
  );
});
