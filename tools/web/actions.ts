import type { Page } from '@playwright/test';

export const tap = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name }).click();

export const openTab = (page: Page, name: 'Cockpit' | 'History' | 'Garage'): Promise<void> =>
  page.getByRole('tab', { name }).click();

export const goBack = (page: Page): Promise<void> => tap(page, 'Go back');

/** From the cockpit. The slip of its last drive then opens. */
export async function openRecording(page: Page, csv: string): Promise<void> {
  await tap(page, 'More');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Open recording');
  const file = { name: 'drive.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) };
  await (await chooser).setFiles(file);
}
