import type { Page } from '@playwright/test';

import type { DriveMode } from '../../src/engine/options';
import { formatRecording } from '../../src/engine/recording';
import { demoDrive } from '../../src/simulator';
import { expect, openTab, tap } from './app';

/** A simulated drive as the CSV that the app exports, with its mode named. */
export const recordingOf = (mode: DriveMode, seed = 1) =>
  formatRecording([...demoDrive(mode, { seed })], { mode });

/** From any tab, to the drive's slip. It counts as a real drive of the chosen vehicle. */
export async function openRecording(page: Page, csv: string | Buffer) {
  await openTab(page, 'Cockpit');
  await tap(page, 'More');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Open recording');
  await (
    await chooser
  ).setFiles({ name: 'drive.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await expect(page.getByTestId('slip-headline')).toBeVisible({ timeout: 120_000 });
}
