import { addDays } from 'date-fns';

import { formatRecording } from '../src/engine/recording';
import { shortRuns } from '../__integration__/support/runs';
import {
  buyPro,
  expect,
  goBack,
  launch,
  openRecording,
  openSettings,
  openTab,
  tap,
  test,
  visibleText,
} from './support/app';

const recordingOf = (runs: number) => formatRecording(shortRuns(runs).readings, { mode: 'drag' });

test('acceptance 3: a sixth run opens the paywall, and Pro shows its time', async ({ page }) => {
  await launch(page, { runsUsed: 5 });
  await openRecording(page, recordingOf(1));
  await expect(visibleText(page, /You’ve had this month’s 5 free/)).toBeVisible();
  await expect(page.getByTestId('slip-headline')).toHaveText('Hidden');
  await buyPro(page);
  await expect(page.getByTestId('slip-headline')).toHaveText(/^\d\.\d\d s$/);
});

test('acceptance 4: the fourth newest drive is locked until Pro is bought', async ({ page }) => {
  await launch(page);
  await openRecording(page, recordingOf(4));
  await goBack(page);
  await openTab(page, 'History');
  await expect(page.getByTestId('drive')).toHaveCount(3);
  await page.getByTestId('locked-drive').click();
  await buyPro(page);
  await expect(page.getByTestId('drive')).toHaveCount(4);
  await expect(page.getByTestId('locked-drive')).toHaveCount(0);
});

test('acceptance 10: cached Pro holds through a restart offline, past 30 days too', async ({
  page,
  context,
}) => {
  await launch(page);
  await page.getByRole('radio', { name: 'Lap, Pro' }).click();
  await tap(page, 'Start 3-day free trial');
  await openSettings(page);
  await tap(page, 'Pro is active');
  await tap(page, 'Simulated store');
  await page.getByRole('radio', { name: 'Can’t be reached' }).click();
  await expect(page.getByRole('button', { name: 'Simulated store' })).toContainText('be reached');

  // A phone has the app installed, so its files are still handed to the offline page.
  await page.route('**/*', async (route) => route.fulfill({ response: await route.fetch() }));
  await context.setOffline(true);
  await page.clock.setSystemTime(addDays(Date.now(), 45));
  await page.reload();

  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  const lap = page.getByRole('radio', { name: 'Lap', exact: true });
  await lap.click();
  await expect(lap).toBeChecked();
  await openTab(page, 'History');
  await expect(visibleText(page, /No drives yet/)).toBeVisible();
});
