// Regenerates docs/images from the web build, with demo drives on a stopped clock.
import type { Page } from '@playwright/test';

import type { DriveMode } from '@/engine/options';
import { DESIGNS } from '@/features/designs/designs';
import { COCKPIT_SCHEMES } from '@/theme/cockpitSchemes';
import { colors, radii, spacing } from '@/theme/tokens';
import { fonts } from '@/theme/typography';

import { withWebApp } from '../bench/support/browser';
import { chooseLook, installClock, playDemo, settle, startPausedDemo, tapNow } from './demo';

const THIRD_LAP_S = 108;
const MID_CORNER_G = 0.8;
const SHEET = { columns: 8, panelWidth: 195 };

const imagePath = (name: string): string => `docs/images/${name}.png`;

const withDemo = (mode: DriveMode, work: (page: Page) => Promise<void>): Promise<void> =>
  withWebApp({ pro: true, settings: { mode } }, async (page) => {
    await installClock(page);
    await page.reload();
    await page.getByTestId('cockpit-speed').waitFor();
    await startPausedDemo(page);
    await work(page);
  });

/** Braking has given way to cornering, so the trail sweeps round the meter. */
async function reachMidCorner(page: Page): Promise<void> {
  const shownG = async (name: string): Promise<number> =>
    Number((await page.getByTestId(`cockpit-${name}`).innerText()).replace('−', '-'));
  await playDemo(page, THIRD_LAP_S);
  while ((await shownG('longG')) > -MID_CORNER_G / 2) await playDemo(page, 0.1);
  while ((await shownG('latG')) < MID_CORNER_G) await playDemo(page, 0.1);
}

async function finishDemo(page: Page): Promise<void> {
  await tapNow(page, 'Speed up demo');
  await tapNow(page, 'Speed up demo');
  await page.clock.resume();
  await page.getByTestId('slip-headline').waitFor();
}

async function saveDesignSheet(page: Page): Promise<void> {
  const figures = [];
  for (const [index, { name }] of DESIGNS.entries()) {
    const scheme = (index + Math.floor(index / SHEET.columns) * 2) % COCKPIT_SCHEMES.length;
    await chooseLook(page, name, COCKPIT_SCHEMES[scheme].name);
    await settle(page);
    await page.clock.runFor(20);
    const image = (await page.getByTestId('cockpit-panel').screenshot()).toString('base64');
    figures.push(`<div><img src="data:image/png;base64,${image}"><br>${name}</div>`);
  }
  const sheet = `<style>
    #sheet { position: fixed; top: 0; left: 0; display: grid; gap: ${spacing.md}px;
      grid-template-columns: repeat(${SHEET.columns}, auto); padding: ${spacing.md}px;
      background: ${colors.page}; color: ${colors.text}; font-family: ${fonts.medium}; }
    #sheet img { width: ${SHEET.panelWidth}px; border-radius: ${radii.card}px; }
  </style><div id="sheet">${figures.join('')}</div>`;
  // Drawn over the app's own page, which has its font.
  await page.setViewportSize({ width: 1920, height: 1080 });
  await page.evaluate((html) => document.body.insertAdjacentHTML('beforeend', html), sheet);
  await page.locator('#sheet').screenshot({ path: imagePath('designs') });
}

async function main(): Promise<void> {
  await withDemo('drag', async (page) => {
    await finishDemo(page);
    await page.screenshot({ path: imagePath('slip') });
  });
  await withDemo('lap', async (page) => {
    await reachMidCorner(page);
    await page.screenshot({ path: imagePath('cockpit') });
    await finishDemo(page);
    await tapNow(page, 'Analyse');
    await page.getByTestId('speed-chart').waitFor();
    await page.screenshot({ path: imagePath('analysis') });
  });
  await withDemo('lap', async (page) => {
    await reachMidCorner(page);
    await saveDesignSheet(page);
  });
}

void main();
