import { completeOnboarding, expect, openTab, test, visibleText } from './support/app';

test('acceptance 1: after the first launch the cockpit shows speed and History is empty', async ({
  page,
}) => {
  await page.goto('/');
  await completeOnboarding(page, 'Weekend car');
  await expect(page.getByTestId('cockpit-speed')).toHaveText('0');
  await openTab(page, 'History');
  await expect(visibleText(page, 'No drives yet – arm a run in the cockpit.')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('cockpit')).toContainText('Weekend car');
});
