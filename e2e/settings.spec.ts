import { getButton, getPrayerRow, launchOnboardedApp, openTab } from './support/app';
import { waitForAlarm } from './support/devControls';
import { expect, test } from './support/fixtures';

async function openSettings(page, records) {
  await launchOnboardedApp(page, { records });
  await openTab(page, 'settings');
}

test('a reminder keeps its time when switched off and on', async ({ page }) => {
  await openSettings(page);
  const reminderSwitch = page.getByRole('switch', { name: 'Morning' });
  await reminderSwitch.click();
  await page.locator('input[type=time]').fill('06:45');
  await reminderSwitch.click();
  await page.reload();
  await openTab(page, 'settings');
  await reminderSwitch.click();
  expect(await waitForAlarm(page, 'dhikr.morning.2027-01-08')).toBe('2027-01-08T11:45:00.000Z');
});

test('a double tap on Clear everything picks no language', async ({ page }) => {
  await openSettings(page);
  await getButton(page, 'Clear all data').click();
  await getButton(page, 'Clear everything').dblclick({ delay: 60 });
  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
});

test('plain numerals show Home’s times in Arabic digits', async ({ page }) => {
  await openSettings(page, { settings: { language: 'ar' } });
  await page.getByRole('switch', { name: 'أرقام' }).click();
  await openTab(page, 'home');
  await expect(getPrayerRow(page, 'dhuhr')).toContainText('١٢:٠٣');
});
