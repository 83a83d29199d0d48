import { test as base, expect, type Page } from '@playwright/test';

import { tap } from '../../tools/web/actions';
import { storageEntriesFor, type StoredUser } from '../../tools/web/storedUser';

export { expect, tap };
export { goBack, openRecording, openTab } from '../../tools/web/actions';

/** Every test fails on a page error, a console error or a request beyond the test's own server. */
export const test = base.extend<{ problems: string[] }>({
  problems: [
    async ({ context, baseURL }, run) => {
      const problems: string[] = [];
      context.on('weberror', (error) => problems.push(`Page error: ${error.error().stack}`));
      context.on('console', (message) => {
        if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
      });
      await context.route(
        (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
        (route) => {
          problems.push(`Request beyond localhost: ${route.request().url()}`);
          return route.abort();
        },
      );
      await run(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  permissions: ['geolocation'],
  geolocation: { latitude: 48.1, longitude: 11.5, accuracy: 3 },
});

/** Screens below the top one stay in the page, so text is looked for among what can be seen. */
export const visibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** The first launch, by hand, to the cockpit. */
export async function completeOnboarding(page: Page, vehicleName?: string) {
  await tap(page, 'I’ll measure only on closed grounds');
  await tap(page, 'Allow location');
  await tap(page, 'Allow motion');
  if (vehicleName) await page.getByRole('textbox', { name: 'Name' }).fill(vehicleName);
  await tap(page, vehicleName ? 'Add vehicle' : 'Skip for now');
  await expect(page.getByTestId('cockpit-speed')).toBeVisible();
}

/** Opens the app at the cockpit, as a user who has been through the first launch. */
export async function launch(page: Page, user: StoredUser = {}) {
  await page.addInitScript((entries) => {
    if (localStorage.length > 0) return;
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, storageEntriesFor(user));
  await page.goto('/');
  await expect(page.getByTestId('cockpit-speed')).toBeVisible();
}

/** From the cockpit. */
export async function openSettings(page: Page) {
  await tap(page, 'More');
  await tap(page, 'Settings');
}

/** On the paywall, which then closes. */
export async function buyPro(page: Page) {
  await page.getByRole('radio', { name: 'Lifetime' }).click();
  await tap(page, 'Buy lifetime plan');
  await expect(page.getByTestId('paywall')).toBeHidden();
}
