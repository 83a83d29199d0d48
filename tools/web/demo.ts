import type { Page } from '@playwright/test';

const FASTEST_DEMO = 16;
/** The last stretch plays at life's speed, so that the trail and the needles are as a driver sees them. */
const LIFE_SPEED_S = 2;

const INSTALLED_AT = new Date('2027-05-15T10:00');
const PAUSED_AT = new Date('2027-05-15T10:05');

/** Before the page loads, so that its clock can be stopped later. */
export const installClock = (page: Page): Promise<void> =>
  page.clock.install({ time: INSTALLED_AT });

/** A real click waits for the page to hold still, which needs its clock to run. */
export const tapNow = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name }).dispatchEvent('click');

/** Stops the installed clock and starts a demo. */
export async function startPausedDemo(page: Page): Promise<void> {
  // The time seeds the demo, so a fixed one gives the same drive on every run.
  await page.clock.pauseAt(PAUSED_AT);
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

/** Lets a paused page lay itself out, which takes a few turns of its timers. */
export async function settle(page: Page): Promise<void> {
  for (let turn = 0; turn < 3; turn++) {
    await page.waitForTimeout(20);
    await page.clock.runFor(2);
  }
}

/** From the paused cockpit to the gallery and back. */
export async function chooseLook(page: Page, design: string, scheme: string): Promise<void> {
  await tapNow(page, 'More');
  await tapNow(page, 'Choose design');
  await page.getByRole('radio', { name: scheme }).dispatchEvent('click');
  const card = page.getByRole('radio', { name: design, exact: true });
  while ((await card.count()) === 0) await page.clock.runFor(20);
  await card.dispatchEvent('click');
  await tapNow(page, 'Go back');
}
