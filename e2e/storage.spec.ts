import { expect, launch, openTab, tap, test, visibleText } from './support/app';

test('a drive that a closed page left unfinished is recovered', async ({ page }) => {
  await launch(page, { settings: { mode: 'free' } });
  await tap(page, 'Run demo');
  await expect(page.getByTestId('cockpit-speed')).toHaveText(/^[4-9]\d/, { timeout: 60_000 });

  await page.reload();
  await openTab(page, 'History');
  await expect(visibleText(page, /Demo vehicle/)).toBeVisible();
});

test('a second tab says where the drives are, and gets them once the first closes', async ({
  page,
  context,
}) => {
  await launch(page);
  await openTab(page, 'History');
  await expect(visibleText(page, /No drives yet/)).toBeVisible();

  const second = await context.newPage();
  await launch(second);
  await openTab(second, 'History');
  await expect(second.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(visibleText(second, /open in another tab/).last()).toBeVisible();

  await page.close();
  await expect(visibleText(second, /No drives yet/)).toBeVisible();
});
