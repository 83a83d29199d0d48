import { expect, goBack, launch, openSettings, tap, test, visibleText } from './support/app';

async function openObd(page) {
  await openSettings(page);
  await tap(page, 'OBD2 engine data');
}

test('acceptance 9: the OBD demo shows values and a fault code, and asks before clearing', async ({
  page,
}) => {
  await launch(page);
  await openObd(page);
  await page.getByRole('switch', { name: 'Demo' }).click();

  await expect(page.getByTestId('obd-rpm')).toHaveText(/\d{3} rpm/);
  await expect(page.getByTestId('obd-boostKpa')).toHaveText(/\d\.\d psi/);
  await expect(page.getByTestId('obd-coolantC')).toHaveText(/\d{3} °F/);
  await expect(page.getByTestId('obd-throttlePct')).toHaveText(/\d %/);
  await expect(visibleText(page, /^[PCBU]\d{4}$/)).toHaveText(['P0420']);

  await tap(page, 'Clear codes');
  await expect(visibleText(page, 'Clear fault codes?')).toBeVisible();
  await tap(page, 'Cancel');
  await tap(page, 'Read codes');
  await expect(visibleText(page, 'P0420')).toBeVisible();

  await tap(page, 'Clear codes');
  await tap(page, /^Clear$/);
  await expect(visibleText(page, 'No fault codes')).toBeVisible();

  await goBack(page);
  await goBack(page);
  await expect(visibleText(page, 'RPM')).toBeVisible();
});

test('a browser says that a real adapter needs a phone', async ({ page }) => {
  await launch(page, { pro: true });
  await openObd(page);

  await page.getByRole('radio', { name: 'Bluetooth' }).click();
  await expect(visibleText(page, /needs the app on a phone/)).toBeVisible();

  await page.getByRole('radio', { name: 'Wi-Fi' }).click();
  await page.getByRole('textbox', { name: 'Host' }).fill('127.0.0.1');
  await tap(page, 'Connect');
  await expect(visibleText(page, /needs the phone app/)).toBeVisible();
});
