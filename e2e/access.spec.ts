import { installClock, playDemo, startPausedDemo } from '../tools/web/demo';
import { expect, launch, test } from './support/app';

async function launchMidLaunch(page, reducedMotion) {
  await page.emulateMedia({ reducedMotion });
  await installClock(page);
  await launch(page);
  await startPausedDemo(page);
  await playDemo(page, 7);
}

/** How many places the dot takes in half a second, which holds ten frames of the engine. */
async function countDotPlaces(page) {
  const places = new Set();
  for (let step = 0; step < 31; step++) {
    await page.clock.runFor(16);
    places.add(await page.getByTestId('g-dot').evaluate((dot) => dot.style.transform));
  }
  return places.size;
}

test('the dot glides between frames, with a trail', async ({ page }) => {
  await launchMidLaunch(page, 'no-preference');
  await expect(page.getByTestId('g-trail')).not.toHaveCount(0);
  expect(await countDotPlaces(page)).toBeGreaterThan(15);
});

test('with reduced motion the dot steps from frame to frame, and has no trail', async ({
  page,
}) => {
  await launchMidLaunch(page, 'reduce');
  await expect(page.getByTestId('g-trail')).toHaveCount(0);
  const places = await countDotPlaces(page);
  expect(places).toBeGreaterThan(5);
  expect(places).toBeLessThanOrEqual(11);
});

test('a small phone names the mode during a drive', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchMidLaunch(page, 'no-preference');
  await expect(page.getByLabel('Drag mode')).toBeInViewport({ ratio: 1 });
});
