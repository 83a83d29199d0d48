import { installClock, playDemo, startPausedDemo } from '../tools/web/demo';
import { expect, goBack, launch, openTab, tap, test, visibleText } from './support/app';

const shown = (page, name) => page.getByTestId(`cockpit-${name}`);

async function runFastDemo(page, mode) {
  await page.getByRole('radio', { name: mode }).click();
  await tap(page, 'Run demo');
  await expect(visibleText(page, 'Demo drive')).toBeVisible();
  await tap(page, 'Speed up demo');
  await tap(page, 'Speed up demo');
  await expect(page.getByTestId('slip')).toBeVisible({ timeout: 90_000 });
  return page.getByTestId('slip');
}

async function launchPaused(page, mode) {
  await installClock(page);
  await launch(page, { pro: true, settings: { mode } });
  await startPausedDemo(page);
}

test('acceptance 2: a demo launch gives a slip with splits and a History entry', async ({
  page,
}) => {
  await launch(page);
  const slip = await runFastDemo(page, 'Drag');
  for (const mark of ['0–30 mph', '0–60 mph', '0–100 mph', '0–40 mph', '0–90 mph']) {
    await expect(slip.getByText(mark).first()).toBeVisible();
  }
  await expect(page.getByTestId('slip-headline')).toContainText(/\d\.\d\d/);
  await goBack(page);
  await openTab(page, 'History');
  await expect(page.getByTestId('drive')).toHaveCount(1);
});

test('acceptance 5: three demo laps list laps 2 and 3, with sectors and the best', async ({
  page,
}) => {
  await launch(page, { pro: true });
  const slip = await runFastDemo(page, 'Lap');
  await expect(slip.getByTestId(/^lap-\d/)).toHaveText([
    /^Lap 2.*S1.*S2.*S3/,
    /^Lap 3.*S1.*S2.*S3/,
  ]);
  await expect(slip.getByTestId(/^lap-\d/).getByText('Best', { exact: true })).toHaveCount(1);
});

test('acceptance 7: a demo stop from 60 mph shows its distance in feet and keeps it', async ({
  page,
}) => {
  await launch(page);
  const slip = await runFastDemo(page, 'Brake');
  await expect(slip).toContainText('60');
  const headline = await page.getByTestId('slip-headline').innerText();
  const feet = headline.match(/(\d+\.\d)\s*ft/)[1];
  expect(Number(feet)).toBeGreaterThan(90);
  expect(Number(feet)).toBeLessThan(160);
  await page.reload();
  await openTab(page, 'History');
  await expect(page.getByTestId('drive')).toContainText(`${feet} ft`);
});

test('acceptance 8: with location denied, the cockpit links to settings and doesn’t time', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await launch(page);
  await expect(visibleText(page, 'Location required')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(shown(page, 'state')).toHaveText('Not timing');
});

test('the dot is up for a launch, down for braking, and on the side of each turn', async ({
  page,
}) => {
  await launchPaused(page, 'drift');
  const middleOf = async (testId) => {
    const { x, y, width, height } = await page.getByTestId(testId).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  const direction = async () => {
    const [meter, dot] = [await middleOf('g-meter'), await middleOf('g-dot')];
    const [right, down] = [dot.x - meter.x, dot.y - meter.y];
    if (Math.hypot(right, down) < 25) return 'middle';
    if (Math.abs(right) > Math.abs(down)) return right > 0 ? 'right' : 'left';
    return down > 0 ? 'down' : 'up';
  };

  // The demo stands, launches, turns right, left, right and left, and brakes.
  const seen = [];
  await playDemo(page, 3.5);
  while (seen.at(-1) !== 'down') {
    const now = await direction();
    if (now !== seen.at(-1) && (now !== 'middle' || seen.length === 0)) seen.push(now);
    await playDemo(page, 0.7);
  }
  expect(seen).toEqual(['middle', 'up', 'right', 'left', 'right', 'left', 'down']);
});

test('the lap overlay follows the demo laps, and the track can be renamed', async ({ page }) => {
  await launchPaused(page, 'lap');
  await playDemo(page, 20);
  await expect(shown(page, 'advice')).toHaveText('Looking for the start line');
  await expect(shown(page, 'first')).toHaveText('–');

  await playDemo(page, 55);
  await expect(visibleText(page, 'Lap 2')).toBeVisible();
  await expect(shown(page, 'second')).toHaveText('–');

  await playDemo(page, 45);
  await expect(visibleText(page, 'Lap 3')).toBeVisible();
  await expect(shown(page, 'second')).toHaveText(/^[+−]?\d\.\d\d$/);
  await expect(shown(page, 'third')).toHaveText(/^\d\d\.\d\d$/);
  await expect(shown(page, 'sector-3')).toHaveText(/^\d\d\.\d\d$/);
  const lapTime = Number(await shown(page, 'first').innerText());
  await playDemo(page, 2);
  expect(Number(await shown(page, 'first').innerText()) - lapTime).toBeCloseTo(2, 0);

  await page.clock.resume();
  await tap(page, 'End demo');
  await tap(page, 'Rename track');
  await page.getByRole('textbox', { name: 'Track name' }).fill('Salt flats');
  await tap(page, 'Save name');
  await expect(page.getByRole('heading', { name: 'Salt flats' })).toBeVisible();
});

test('the start lights turn green for a demo start, and the slip has its reaction', async ({
  page,
}) => {
  await launch(page);
  await tap(page, 'Reaction');
  await tap(page, 'Watch a demo start');
  await expect(page.getByTestId('reaction-call')).toBeHidden();
  await tap(page, 'Speed up demo');
  await expect(page.getByTestId('slip')).toContainText('Reaction');
});
