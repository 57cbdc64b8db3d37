import { getButton, getVisibleText, launchOnboardedApp } from './support/app';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await launchOnboardedApp(page);
  await getButton(page, 'Dev panel').click();
});

for (const label of ['Alerts allowed', 'Location allowed', 'In the foreground']) {
  test(`the "${label}" switch turns off and on`, async ({ page }) => {
    await page.getByLabel(label).click();
    await expect(page.getByLabel(label)).not.toBeChecked();
    await page.getByLabel(label).click();
    await expect(page.getByLabel(label)).toBeChecked();
  });
}

test('turning alerts off shows the banner on Home', async ({ page }) => {
  await page.getByLabel('Alerts allowed').click();
  await expect(getVisibleText(page, 'Alerts are off')).toBeVisible();
});
