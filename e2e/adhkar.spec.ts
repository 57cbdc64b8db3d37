import { getButton, getVisibleText, launchOnboardedApp, openTab } from './support/app';
import { advanceToAlarm, callDevControl } from './support/devControls';
import { expect, test } from './support/fixtures';

async function openCategory(page, name) {
  await openTab(page, 'adhkar');
  await getButton(page, name).click();
}

test.describe('with one count at 23:50', () => {
  test.beforeEach(async ({ page }) => {
    await launchOnboardedApp(page, { now: '2027-01-08T04:50:00Z' });
    await openCategory(page, 'After prayer');
    await getButton(page, 'Count: 0 of 3').click();
    await expect(getButton(page, 'Count: 1 of 3')).toBeVisible();
  });

  test('the count survives a reload', async ({ page }) => {
    await page.reload();
    await openCategory(page, 'After prayer');
    await expect(getButton(page, 'Count: 1 of 3')).toBeVisible();
  });

  test('the count resets at the Place’s midnight with the reader open', async ({ page }) => {
    await callDevControl(page, 'setNow', '2027-01-08T04:59:58Z');
    await expect(getButton(page, 'Count: 0 of 3')).toBeVisible();
  });

  test('Reset clears the count', async ({ page }) => {
    await getButton(page, 'Reset').click();
    await expect(getButton(page, 'Count: 0 of 3')).toBeVisible();
  });
});

test('completing a category shows the finished state', async ({ page }) => {
  await launchOnboardedApp(page);
  await openCategory(page, 'Waking');
  for (const dhikrNumber of [1, 2, 3]) {
    await getVisibleText(page, `Dhikr ${dhikrNumber} of 3`).waitFor();
    await getButton(page, 'Count: 0 of 1').click();
  }
  await expect(getVisibleText(page, 'All done')).toBeVisible();
});

test('a tapped reminder opens its category', async ({ page }) => {
  await launchOnboardedApp(page);
  await openTab(page, 'settings');
  await page.getByRole('switch', { name: 'Evening adhkar' }).click();
  await callDevControl(page, 'setForeground', false);
  await advanceToAlarm(page, 'dhikr.evening.2027-01-07');
  await callDevControl(page, 'tap', 'dhikr.evening.2027-01-07');
  await expect(page.getByRole('heading', { name: 'Evening' })).toBeVisible();
});
