import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { GifReader } from 'omggif';

import { recordingOf } from '../__integration__/support/demoRecording';
import { formatLapTime } from '../src/helpers/formatTime';
import { ESTIMATE_NOTE } from '../src/helpers/formatWords';
import {
  expect,
  goBack,
  launch,
  openRecording,
  openTab,
  tap,
  test,
  visibleText,
} from './support/app';

async function download(page: Page, button: string | RegExp) {
  const started = page.waitForEvent('download');
  await tap(page, button);
  const file = await started;
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

async function centreOf(page: Page, testId: string) {
  const { x, y, width, height } = await page.getByTestId(testId).first().boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('acceptance 6: dragging the cursor moves the map marker, and the speed matches the curve', async ({
  page,
}) => {
  await launch(page);
  await openRecording(page, recordingOf('drag'));
  await tap(page, 'Analyse');
  const chart = page.getByTestId('speed-chart');
  const tickY = async (label: string) =>
    chart
      .locator(`text:text-is("${label}")`)
      .evaluate((text) => Number(text.previousElementSibling.getAttribute('y1')));
  const [zeroY, hundredY] = [await tickY('0'), await tickY('100')];
  const box = await chart.boundingBox();
  const y = box.y + box.height / 2;

  await page.mouse.move(box.x + 40, y);
  await page.mouse.down();
  const markers = [];
  for (const x of [90, 170, 250]) {
    await page.mouse.move(box.x + x, y, { steps: 8 });
    await expect
      .poll(async () => Math.abs((await centreOf(page, 'speed-chart-dot')).x - box.x - x))
      .toBeLessThan(1.5);
    const curveY = await chart.getByTestId('curve').evaluate((path: SVGPathElement, atX) => {
      let length = 0;
      while (path.getPointAtLength(length).x < atX) length += 0.25;
      return path.getPointAtLength(length).y;
    }, x);
    const shownMph = parseFloat(await page.getByTestId('cursor-speed').innerText());

    expect(Math.abs(shownMph - (100 * (zeroY - curveY)) / (zeroY - hundredY))).toBeLessThan(1.5);
    markers.push(await centreOf(page, 'map-marker'));
  }
  await page.mouse.up();

  const travel = markers.map(({ x, y }) => Math.hypot(x - markers[0].x, y - markers[0].y));
  expect(travel[1]).toBeGreaterThan(20);
  expect(travel[2]).toBeGreaterThan(travel[1] + 20);
});

test('acceptance 11: a deleted vehicle’s drives remain with no vehicle, and its bests go', async ({
  page,
}) => {
  const name = '="Dad’s" 🏁/GT';
  await launch(page);
  await openTab(page, 'Garage');
  await tap(page, 'Add vehicle');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await tap(page, 'Save vehicle');
  await openTab(page, 'Cockpit');
  await openRecording(page, recordingOf('drag'));
  const time = await page.getByTestId('slip-headline').innerText();
  expect((await download(page, 'Export recording')).name).toMatch(/^drag-[\d-]+-dad-s-gt\.csv$/);
  await goBack(page);
  await openTab(page, 'Garage');
  await expect(page.getByTestId('result-0–60 mph')).toContainText(time);

  await tap(page, name);
  await tap(page, 'Delete vehicle');
  await tap(page, /^Delete$/);
  await expect(visibleText(page, 'No vehicles yet')).toBeVisible();
  await expect(page.getByTestId('result-0–60 mph')).toHaveCount(0);

  await openTab(page, 'History');
  await expect(page.getByTestId('drive')).toContainText(time);
  await expect(page.getByTestId('drive')).toContainText('No vehicle');
});

test('acceptance 12: the slip downloads as an image of its times and the estimate note', async ({
  page,
}) => {
  await launch(page);
  await openRecording(page, recordingOf('drag'));
  const time = await page.getByTestId('slip-headline').innerText();
  await tap(page, 'Share image');
  await page.evaluate(() => {
    const { fillText } = CanvasRenderingContext2D.prototype;
    globalThis.painted = '';
    CanvasRenderingContext2D.prototype.fillText = function (text, ...place) {
      globalThis.painted += text;
      fillText.call(this, text, ...place);
    };
  });
  const { name, bytes } = await download(page, /^Share$/);

  const squeezed = (text: string) => text.replaceAll(' ', '');
  const painted = squeezed(await page.evaluate(() => globalThis.painted));
  expect(painted).toContain(squeezed(`0–60 mph ${time}`));
  expect(painted).toContain(squeezed(ESTIMATE_NOTE));
  const preview = await page.getByTestId('share-image').boundingBox();
  expect(name).toMatch(/^drag-[\d-]+\.png$/);
  expect(bytes.toString('latin1', 1, 4)).toBe('PNG');
  expect([bytes.readUInt32BE(16), bytes.readUInt32BE(20)]).toEqual([preview.width, preview.height]);
});

test('an opened recording has the replay command’s lap times, also after a reload', async ({
  page,
}, testInfo) => {
  const csv = recordingOf('lap');
  const path = testInfo.outputPath('laps.csv');
  writeFileSync(path, csv);
  const replayed = execFileSync('npm', ['run', '--silent', 'replay', '--', '--json', path]);
  const lapTimes = JSON.parse(String(replayed)).drives[0].laps.map(({ timeMs }) =>
    formatLapTime(timeMs),
  );
  expect(lapTimes.length).toBeGreaterThan(1);

  await launch(page, { pro: true });
  await openRecording(page, csv);
  await expect(page.getByTestId('lap-time')).toHaveText(lapTimes);

  await page.reload();
  await openTab(page, 'History');
  await page.getByTestId('drive').click();
  await expect(page.getByTestId('lap-time')).toHaveText(lapTimes);

  await page.getByTestId('lap-2').click();
  await expect(visibleText(page, `Lap 2 · ${lapTimes[0]}`)).toBeVisible();
  const { bytes } = await download(page, 'Export video');
  expect(new GifReader(bytes).numFrames()).toBeGreaterThan(50);
});

test('held sideways, the map and the whole curve are in sight together', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await launch(page);
  await openRecording(page, recordingOf('drag'));
  await tap(page, 'Analyse');
  await expect(page.getByTestId('plain-map')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('speed-chart')).toBeInViewport({ ratio: 1 });
});

test('a swipe asks before deleting a drive, and doesn’t open it', async ({ page }) => {
  await launch(page);
  await openRecording(page, recordingOf('brake'));
  await goBack(page);
  await openTab(page, 'History');
  const { x, y } = await centreOf(page, 'drive');
  const swipe = async () => {
    await page.mouse.move(x + 100, y);
    await page.mouse.down();
    await page.mouse.move(x - 20, y, { steps: 10 });
    await page.mouse.up();
  };

  await swipe();
  await tap(page, 'Cancel');
  await expect(page.getByTestId('slip')).toHaveCount(0);
  await expect.poll(async () => (await centreOf(page, 'drive')).x).toBeCloseTo(x, 0);

  await swipe();
  await tap(page, /^Delete$/);
  await expect(visibleText(page, 'No drives yet – arm a run in the cockpit.')).toBeVisible();
});
