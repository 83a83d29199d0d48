import { gzipSync } from 'node:zlib';

import {
  MAX_RECORDING_BYTES,
  formatReadings,
  formatRecording,
  parseRecording,
  readRecording,
  type RecordingFile,
} from '..';
import type { Fix, Motion } from '../../readings';

const HEADER = 'time_s,lat,lon,alt_m,speed_mps,heading_deg,hacc_m,ax,ay,az,gx,gy,gz';
const FIX_ROW = '1.5,48.25,-3.125,90.5,12.5,270,4,,,,,,';
const MOTION_ROW = '1.55,,,,,,,0.5,-0.25,9.75,0.01,0,-0.02';
const FIX: Fix = {
  kind: 'fix',
  timeS: 1.5,
  lat: 48.25,
  lon: -3.125,
  altM: 90.5,
  speedMps: 12.5,
  headingDeg: 270,
  hAccM: 4,
};
const MOTION: Motion = {
  kind: 'motion',
  timeS: 1.55,
  ax: 0.5,
  ay: -0.25,
  az: 9.75,
  gx: 0.01,
  gy: 0,
  gz: -0.02,
};

const lines = (...rows: string[]) => `${rows.join('\n')}\n`;
const afterFix = (row: string) => lines(HEADER, FIX_ROW, '', row, MOTION_ROW);
const fileOf = (bytes: Uint8Array): RecordingFile => ({ sizeBytes: bytes.length, chunks: [bytes] });
const fixesAt = (timeOf: (i: number) => number) =>
  Buffer.from(
    formatRecording(Array.from({ length: 50 }, (_, i) => ({ ...FIX, timeS: timeOf(i) }))),
  );

async function batchesOf(file: RecordingFile) {
  const batches = [];
  for await (const batch of readRecording(file)) batches.push(batch);
  return batches;
}

test('the written form stays as released', () => {
  const settings = {
    mode: 'brake',
    rollout: false,
    entrySpeedMps: 26.8224,
    sensitivity: 'high',
    greenLightS: 0,
  } as const;
  const text = lines(
    '# mode: brake',
    '# rollout: false',
    '# entry_speed_mps: 26.8224',
    '# sensitivity: high',
    '# green_light_s: 0',
    HEADER,
    FIX_ROW,
    MOTION_ROW,
  );
  expect(formatRecording([FIX, MOTION], settings)).toBe(text);
  expect(parseRecording(text)).toEqual({ settings, readings: [FIX, MOTION], cutOffLine: null });
});

describe('a recording may have', () => {
  const bare = { ...FIX, altM: null, headingDeg: null, hAccM: null };
  test.each([
    [
      'only the needed columns',
      lines('Time S, Lat, Lon, Speed-MPS', '1.5, 48.25, -3.125, 12.5'),
      [bare],
    ],
    ['words and −1 for unknown', lines(HEADER, '1.5,48.25,−3.125,NaN,12.5,-1,N/A,,,,,,'), [bare]],
    [
      'no empty cells at the end',
      `${HEADER}\n1.5,48.25,-3.125,,12.5\n1.5,48.25,-3.125,,12.5`,
      [bare, bare],
    ],
    ['a sep= line and unknown settings', lines('sep=,', '# tyres: soft', HEADER, FIX_ROW), [FIX]],
    ['a comment', afterFix('# second try, dry'), [FIX, MOTION]],
    ['its header again', afterFix(HEADER), [FIX, MOTION]],
    ['a row with no position', afterFix('1.52,,,,,,99,,,,,,'), [FIX, MOTION]],
    [
      'a fix and motion in one row',
      lines(HEADER, '1.5,48.25,-3.125,90.5,12.5,270,4,0.5,-0.25,9.75,0.01,0,-0.02'),
      [{ ...MOTION, timeS: 1.5 }, FIX],
    ],
    [
      'thousands separators',
      lines('time_s;lat;lon;speed_mps;alt_m', '1.234,5;48,25;-3,125;12,5;2 100'),
      [{ ...bare, timeS: 1234.5, altM: 2100 }],
    ],
  ])('%s', (_name, text, readings) => {
    expect(parseRecording(text).readings).toEqual(readings);
  });

  test('whole seconds, if it has a fix a second', async () => {
    const batches = await batchesOf(fileOf(fixesAt((i) => i)));
    expect(batches.flatMap((batch) => batch.readings)).toHaveLength(50);
  });

  test.each(['little', 'big'])('UTF-16 text, %s-endian', async (order) => {
    const text = lines('\uFEFF# mode: lap', HEADER, FIX_ROW).replaceAll(',', '\t');
    const bytes = Buffer.from(text, 'utf16le');
    if (order === 'big') bytes.swap16();
    const chunks = [bytes.subarray(0, 3), bytes.subarray(3)];
    const [batch] = await batchesOf({ sizeBytes: bytes.length, chunks });
    expect(batch).toMatchObject({ settings: { mode: 'lap' }, readings: [FIX] });
  });

  test.each(['2.5,48.25,-3.1', '2.', '2.5,,,'])('a last line that is cut off: %s', (stub) => {
    const { readings, cutOffLine } = parseRecording(lines(HEADER, FIX_ROW) + stub);
    expect({ readings, cutOffLine }).toEqual({ readings: [FIX], cutOffLine: 3 });
  });
});

describe('a fault is named with its line', () => {
  test.each([
    ['2,48,east,,,,,,,,,,', 'lon is "east", which is not a number.'],
    ['2,48,0x10,,,,,,,,,,', 'lon is "0x10", which is not a number.'],
    ['#DIV/0!,48,3,,,,,,,,,,', 'time_s is "#DIV/0!", which is not a number.'],
    ['NaN,48,3,,,,,,,,,,', 'time_s is "NaN", which is not a number.'],
    ['1.79E+09,48,3,,,,,,,,,,', 'time_s is "1.79E+09", which has lost its last digits.'],
    [',48,3,,,,,,,,,,', 'time_s is empty'],
    ['2,48,,,,,,,,,,,', 'lon is empty'],
    ['2,,,,,,,0.5,,9.8,,,', 'ay is empty'],
    ['2,482500000,3,,,,,,,,,,', 'lat is "482500000", which is outside −90 to 90 degrees.'],
    ['2,5,48,25,3,125,,,,,,,,4', 'there are 14 cells, but the header names 13.'],
    ['"2,500",48,3,,,,,,,,,,', 'time_s is "2,500", which could mean thousands'],
    ['2,"48,3,,,,,,,,,,', 'a quoted cell is not closed'],
  ])('%s', (row, cause) => {
    expect(() => parseRecording(afterFix(row))).toThrow(`Line 4: ${cause}`);
  });

  test.each([
    ['time_s,lat,lon,speed_kmh', 'the header lacks the column speed_mps.'],
    ['time_s,lat,lon,speed_mps,ax,gz', 'the header lacks the columns ay, az, gx, gy.'],
    ['time_s,lat,lon,speed_mps,LAT', 'there are two lat columns.'],
    ['# mode: rally', 'mode is "rally", but must be one of drag, brake'],
    ['# entry_speed_mps: 0', 'entry_speed_mps is "0", but must be a number above 0.'],
  ])('%s', (line, cause) => {
    expect(() => parseRecording(lines('My run', line, FIX_ROW))).toThrow(`Line 2: ${cause}`);
  });
});

test.each([
  ['an empty file', Buffer.from(''), 'The file is empty.'],
  ['another table', Buffer.from('name,price\ntyre,90\n'), 'no line names the columns'],
  ['rows without a header', Buffer.from(lines(FIX_ROW).repeat(500)), 'no line names the columns'],
  ['motion alone', Buffer.from(lines(HEADER, MOTION_ROW)), 'no GPS fix'],
  ['an archive', gzipSync(lines(HEADER, FIX_ROW)), 'Unzip it'],
  ['UTF-16 without its mark', Buffer.from(lines(HEADER, FIX_ROW), 'utf16le'), '"CSV UTF-8"'],
  ['time in milliseconds', fixesAt((i) => 1.79e12 + 100 * i), 'at least 100 apart in time_s'],
  ['time that lost its decimals', fixesAt((i) => Math.round(1.79e9 + i / 10)), 'whole seconds'],
  ['one endless line', Buffer.alloc(500_000, 'x'), 'Line 1: it is over 10000 characters long'],
])('%s is refused', async (_name, bytes, cause) => {
  await expect(batchesOf(fileOf(bytes))).rejects.toThrow(cause);
});

describe('a long file', () => {
  test('comes in small batches, with rising progress', async () => {
    const text = formatRecording(Array(20_000).fill(FIX), { mode: 'lap' });
    const batches = await batchesOf(fileOf(Buffer.from(text)));
    const progress = batches.map((batch) => batch.progress);
    expect(batches[0].settings).toEqual({ mode: 'lap' });
    expect(batches.flatMap((batch) => batch.readings)).toHaveLength(20_000);
    expect(progress).toEqual([...progress].sort());
    expect(progress[0]).toBeLessThan(0.1);
    expect(progress.at(-1)).toBe(1);
  });

  test('is refused before any of it is read when over the limit', async () => {
    const chunks = { [Symbol.iterator]: jest.fn() };
    const file = { sizeBytes: MAX_RECORDING_BYTES + 1, chunks };
    await expect(batchesOf(file)).rejects.toThrow('The file is over 400 MB');
    expect(chunks[Symbol.iterator]).not.toHaveBeenCalled();
  });

  test('fits the limit after six hours at the highest rates', () => {
    const long = -0.012345678901234567;
    const timeS = 1799999999.1234567;
    const motion = { ...MOTION, timeS, ax: long, ay: long, az: long, gx: long, gy: long, gz: long };
    const fix = { ...FIX, timeS, lat: long, lon: long, altM: long, speedMps: long, hAccM: long };
    const second = formatReadings([...Array(100).fill(motion), ...Array(10).fill(fix)]);
    expect(second.length * 6 * 3600).toBeLessThan(MAX_RECORDING_BYTES);
  });
});
