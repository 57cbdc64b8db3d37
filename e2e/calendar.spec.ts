import { getButton, getVisibleText, launchOnboardedApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await launchOnboardedApp(page);
  await openTab(page, 'calendar');
});

test('the header names the Hijri months of the grid', async ({ page }) => {
  await expect(getVisibleText(page, 'Rajab 1448 – Sha’ban 1448')).toBeVisible();
});

test('tapping a day shows its prayer times', async ({ page }) => {
  await page.getByRole('radio', { name: '31 January 2027' }).click();
  await expect(getVisibleText(page, '12:10')).toBeVisible();
});

test('the Today button returns to the current date', async ({ page }) => {
  await getButton(page, 'Previous month').click();
  await getButton(page, 'Today').click();
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(
    /^Today, Thursday 7 January/,
  );
});

for (const [locale, firstWeekday, firstColumnDate] of [
  ['en-GB', 'Mo', 'Monday 4 January'],
  ['en-US', 'Su', 'Sunday 3 January'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`the week starts on ${firstWeekday}`, async ({ page }) => {
      await expect(getVisibleText(page, /^(Mo|Su)$/).first()).toHaveText(firstWeekday);
      const cellBox = await page.getByRole('radio', { name: firstColumnDate }).boundingBox();
      expect(cellBox.x).toBeLessThan(cellBox.width);
    });
  });
}
