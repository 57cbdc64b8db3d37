import { getButton, getVisibleText, launchOnboardedApp, openTab } from './support/app';
import { advanceToAlarm, callDevControl } from './support/devControls';
import { expect, test } from './support/fixtures';

async function openCategory(page, name) {
  await openTab(page, 'adhkar');
  await getButton(page, name).click();
}

test('a count survives a reload', async ({ page }) => {
  await launchOnboardedApp(page);
  await openCategory(page, 'After prayer');
  await getButton(page, 'Count: 0 of 3').click();
  await expect(getButton(page, 'Count: 1 of 3')).toBeVisible();
  await page.reload();
  await openCategory(page, 'After prayer');
  await expect(getButton(page, 'Count: 1 of 3')).toBeVisible();
});

test('the same prayer’s alert resumes the round', async ({ page }) => {
  const alarmId = 'prayer.dhuhr.2027-01-07';
  await launchOnboardedApp(page);
  await callDevControl(page, 'setForeground', false);
  await advanceToAlarm(page, alarmId);
  await callDevControl(page, 'setNow', '2027-01-07T17:30:00Z');
  await callDevControl(page, 'setForeground', true);
  await openCategory(page, 'After prayer');
  for (let index = 0; index < 5; index++) await getButton(page, 'Next').click();
  await getButton(page, 'Count: 0 of 33').click();

  await callDevControl(page, 'tap', alarmId);
  await getButton(page, 'After-prayer adhkar').click();
  await expect(getVisibleText(page, 'Dhikr 6 of 12')).toBeVisible();
  await expect(getButton(page, 'Count: 1 of 33')).toBeVisible();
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
