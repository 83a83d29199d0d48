import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { chromium, type Page } from '@playwright/test';
import sirv from 'sirv';

import { BROWSER, WEB_BUILD, WEB_HOST } from './settings';
import { storageEntriesFor, type StoredUser } from './storedUser';

/** Opens the app at the cockpit, on a new phone. `prepare` runs before the page loads. */
export type OpenApp = (
  user: StoredUser,
  prepare: (page: Page) => Promise<unknown>,
) => Promise<Page>;

/** Serves the web build to Chromium for as long as `use` runs. */
export async function withApp(use: (open: OpenApp) => Promise<void>): Promise<void> {
  if (!existsSync(WEB_BUILD)) {
    throw new Error(`No web build in ${WEB_BUILD}. Run: npx expo export --platform web`);
  }
  const server = createServer(sirv(WEB_BUILD));
  await new Promise<void>((resolve) => server.listen(0, WEB_HOST, resolve));
  const origin = `http://${WEB_HOST}:${(server.address() as AddressInfo).port}`;
  const browser = await chromium.launch(BROWSER);
  try {
    await use(async (user, prepare) => {
      const localStorage = storageEntriesFor(user).map(([name, value]) => ({ name, value }));
      const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: 2,
        permissions: ['geolocation'],
        geolocation: { latitude: 0.5, longitude: 0.5, accuracy: 3 },
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      await prepare(page);
      await page.goto(origin);
      await page.getByTestId('cockpit-speed').waitFor();
      return page;
    });
  } finally {
    await browser.close();
    server.close();
  }
}
