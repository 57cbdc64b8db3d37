import { completeOnboarding, getButton, getPrayerRow, launchApp } from './support/app';
import { callDevControl } from './support/devControls';
import { expect, test } from './support/fixtures';

test.use({ locale: 'id-ID' });
test.beforeEach(({ page }) => launchApp(page, { position: '-6.2088,106.8456' }));

test('the device language is preselected', async ({ page }) => {
  await expect(page.getByRole('radio', { name: 'Bahasa Indonesia' })).toBeChecked();
});

for (const languageName of ['العربية', 'اردو', 'فارسی']) {
  test(`selecting ${languageName} mirrors the step immediately`, async ({ page }) => {
    await page.getByRole('radio', { name: languageName }).click();
    await expect(page.getByTestId('onboarding-next')).toHaveCSS('direction', 'rtl');
  });
}

test('a reload after onboarding opens Home', async ({ page }) => {
  await completeOnboarding(page);
  await page.reload();
  await expect(getButton(page, 'Jakarta')).toBeVisible();
  await expect(getPrayerRow(page, 'fajr')).toContainText('Subuh');
});

test.describe('on the alerts step', () => {
  test.beforeEach(async ({ page }) => {
    await page.getByTestId('onboarding-next').click();
    await page.getByTestId('onboarding-next').click();
    await page.locator('[role=progressbar][aria-valuenow="100"]').waitFor();
  });

  test('the city is shown with today’s six times', async ({ page }) => {
    await expect(page.getByText('Jakarta', { exact: true })).toBeVisible();
    await expect(page.getByRole('img', { name: /\d:\d\d/ })).toHaveCount(6);
  });

  test('Android’s Back returns to the location step, which remembers the city', async ({
    page,
  }) => {
    await callDevControl(page, 'pressBack');
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '67');
    await expect(page.getByText('Jakarta', { exact: true })).toBeVisible();
  });
});
