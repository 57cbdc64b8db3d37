import { completeOnboarding, getButton, getPrayerRow, launchApp } from './support/app';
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
