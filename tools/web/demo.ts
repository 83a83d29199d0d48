import type { Page } from '@playwright/test';

const FASTEST_DEMO = 16;
/** The last stretch plays at life's speed, so that the trail and the needles are as a driver sees them. */
const LIFE_SPEED_S = 2;

/** A real click waits for the page to hold still, which needs its clock to run. */
export const tapNow = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name }).dispatchEvent('click');

/** Stops the page's clock, which must have been installed before it loaded, and starts a demo. */
export async function startPausedDemo(page: Page): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await tapNow(page, 'Run demo');
}

/** Plays a paused demo on by this much. */
export async function playDemo(page: Page, spanS: number): Promise<void> {
  if (spanS > LIFE_SPEED_S) {
    await tapNow(page, 'Speed up demo');
    await tapNow(page, 'Speed up demo');
    await page.clock.runFor(Math.round(((spanS - LIFE_SPEED_S) / FASTEST_DEMO) * 1000));
    await tapNow(page, 'Slow down demo');
  }
  await page.clock.runFor(Math.min(spanS, LIFE_SPEED_S) * 1000);
}
