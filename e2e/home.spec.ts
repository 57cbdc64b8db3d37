import { MAKKAH, PARIS, TROMSO } from '@/test/support/localities';
import { getButton, getPrayerRow, getVisibleText, launchOnboardedApp } from './support/app';
import { callDevControl } from './support/devControls';
import { expect, test } from './support/fixtures';

test('Home fits 390×844 without scrolling', async ({ page }) => {
  await launchOnboardedApp(page, { now: '2027-01-08T01:00:00Z' });
  await expect(getVisibleText(page, 'ISNA · Alerts set through 14 Jan')).toBeInViewport({
    ratio: 1,
  });
});

test('after Maghrib Home shows tonight’s Hijri date', async ({ page }) => {
  await launchOnboardedApp(page, { now: '2027-02-08T00:00:00Z' });
  await expect(getVisibleText(page, 'Tonight: 1 Ramadan 1448')).toBeVisible();
});

test('the date changes at midnight while Home is open', async ({ page }) => {
  await launchOnboardedApp(page, { now: '2027-01-08T04:50:00Z' });
  await callDevControl(page, 'setNow', '2027-01-08T04:59:58Z');
  await expect(getVisibleText(page, 'Friday 8 January 2027')).toBeVisible();
});

test('the rows update when the app resumes after two days', async ({ page }) => {
  await launchOnboardedApp(page);
  await callDevControl(page, 'setForeground', false);
  await callDevControl(page, 'setNow', '2027-01-09T21:00:00Z');
  await callDevControl(page, 'setForeground', true);
  await expect(getPrayerRow(page, 'maghrib')).toHaveAccessibleName(/16:48.*next prayer/);
});

test.describe('with the Place in Makkah and the device in New York', () => {
  test.beforeEach(({ page }) =>
    launchOnboardedApp(page, { now: '2027-02-20T01:00:00Z', records: { place: MAKKAH } }),
  );

  test('Home shows the Place’s date', async ({ page }) => {
    await expect(getVisibleText(page, 'Saturday 20 February 2027')).toBeVisible();
  });

  test('Home names the time zone', async ({ page }) => {
    await expect(getVisibleText(page, 'Times are in Makkah time')).toBeVisible();
  });
});

test('without notification permission a banner links to system settings', async ({ page }) => {
  await launchOnboardedApp(page, { alerts: 'denied' });
  await expect(page.getByRole('alert')).toHaveText(/Alerts are off.*Open settings/);
});

test('a polar estimate is marked', async ({ page }) => {
  await launchOnboardedApp(page, { records: { place: TROMSO } });
  await expect(getPrayerRow(page, 'maghrib')).toHaveAccessibleName(/Estimated time/);
});

test('a prayer’s screen names the high-latitude rule that set it', async ({ page }) => {
  const records = { place: PARIS, settings: { highLatRule: 'SeventhOfNight' } };
  await launchOnboardedApp(page, { now: '2027-06-21T10:00:00Z', records });
  await getPrayerRow(page, 'isha').click();
  await expect(getVisibleText(page, 'high-latitude rule: Seventh of the night')).toBeVisible();
});

test('a held stepper repeats up to its limit', async ({ page }) => {
  await launchOnboardedApp(page);
  await getPrayerRow(page, 'isha').click();
  await getButton(page, 'Increase: Adjust time').hover();
  await page.mouse.down();
  await expect(getVisibleText(page, /^\+30$/)).toBeVisible();
});

test('sunrise offers no athan', async ({ page }) => {
  await launchOnboardedApp(page);
  await getPrayerRow(page, 'sunrise').click();
  await expect(page.getByRole('radio')).toHaveText([/Silent/, /Notification/]);
});
