import { files } from 'expo-file-system';
import { GifReader } from 'omggif';

import { stretchesOf } from '@/features/analysis/stretch';
import { gifVideoExporter } from '@/services/video/gifVideoExporter';
import { stubVideoExporter } from '@/services/video/stubVideoExporter';
import { CLIP, SPEED_COLOURS } from '@/theme/results';

import { aDrive, eastwardSamples } from '../../../../__integration__/support/storedDrives';
import { analysisClip } from '../analysisClip';

const launch = eastwardSamples(4, (timeS) => 15 * timeS);
const clipOf = (samples, drive = aDrive(), unit = 'mph') =>
  analysisClip(drive, stretchesOf(drive, samples)[0], unit);
const controls = (onProgress = () => {}) => ({ onProgress, signal: new AbortController().signal });

/** For each frame, the colour of each pixel in a band of rows. */
function decode(uri, top, bottom) {
  const gif = new GifReader(files.get(uri));
  const rgba = Buffer.alloc(gif.width * gif.height * 4);
  return Array.from({ length: gif.numFrames() }, (_, frame) => {
    gif.decodeAndBlitFrameRGBA(frame, rgba);
    return Array.from({ length: (bottom - top) * gif.width }, (_, i) =>
      rgba.readUIntBE((top * gif.width + i) * 4, 3),
    );
  });
}

beforeEach(() => files.clear());

test('the decoded clip shows the marker moving along the coloured route', async () => {
  const progress = [];
  const { uri, fileName } = await gifVideoExporter.exportClip(
    clipOf(launch),
    controls((share) => progress.push(share)),
  );
  const routeY = CLIP.route.top + CLIP.route.height / 2;
  const rows = decode(uri, routeY, routeY + 1);
  const markerX = rows.map((row) => (row.indexOf(0xffffff) + row.lastIndexOf(0xffffff)) / 2);

  expect(fileName).toBe('drag-2026-05-17-1405-coupé.gif');
  expect(markerX).toEqual([...markerX].sort((a, b) => a - b));
  expect(Math.abs(markerX[0] - CLIP.margin)).toBeLessThan(1);
  expect(Math.abs(markerX.at(-1) - (CLIP.side - CLIP.margin))).toBeLessThan(1);
  expect(new Set(markerX).size).toBeGreaterThan(20);
  expect(rows[0][CLIP.side - CLIP.margin]).toBe(parseInt(SPEED_COLOURS.at(-1).slice(1), 16));
  expect(progress).toHaveLength(rows.length);
  expect(progress.at(-1)).toBe(1);

  const values = decode(uri, CLIP.values.y - CLIP.values.size, CLIP.values.y);
  expect(values[0]).toContain(0xffffff);
  expect(values[0]).not.toEqual(values[1]);
});

test('a clip carries the values, the estimate note and the drive’s labels', async () => {
  const drive = aDrive({ mode: 'bike', origin: 'demo', invalidReason: 'fix_gap' });
  const samples = launch.map((sample, i) => ({ ...sample, leanDeg: i ? -38 : null }));
  const clip = clipOf(samples, drive, 'kmh');
  const texts = (shapes) => shapes.flatMap((shape) => shape.text ?? []);

  expect(texts(clip.frames.at(-1).shapes)).toEqual(['216 km/h', '4.00 s', '38°']);
  expect(texts(clip.backdrop)).toEqual(
    expect.arrayContaining(['estimates, not calibrated measurements', 'demo, inaccurate']),
  );
  // The font refuses a character that it lacks.
  await expect(gifVideoExporter.exportClip(clip, controls())).resolves.not.toBeNull();
});

test('an hour’s drive makes a clip of under ten seconds', () => {
  const { frames } = clipOf(eastwardSamples(3600, () => 30));
  expect(frames.reduce((ms, frame) => ms + frame.durationMs, 0)).toBeLessThan(10_000);
});

test('cancelling stops the export and leaves no file', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const { signal } = controller;

  expect(await gifVideoExporter.exportClip(clipOf(launch), { onProgress, signal })).toBeNull();
  expect(await stubVideoExporter.exportClip(clipOf(launch), { onProgress, signal })).toBeNull();
  expect(onProgress).toHaveBeenCalledTimes(1);
  expect(files.size).toBe(0);
});

test('the local exporter writes a stub file', async () => {
  const { uri } = await stubVideoExporter.exportClip(clipOf(launch), controls());
  expect(String(files.get(uri))).toBe('51 frames of 540x540\n');
});
