import { VOICES } from '@/services/audio/voices';
import {
  completeOnboarding,
  getButton,
  getPrayerRow,
  getVisibleText,
  launchApp,
  launchOnboardedApp,
  navigateBack,
  openTab,
} from './support/app';
import { callDevControl, getAlarmTime, waitForAlarm } from './support/devControls';
import { expect, test } from './support/fixtures';
import { createKhatmaPlan, submitCoordinates } from './support/forms';

test('1: a fresh install with location granted shows a city and six times', async ({ page }) => {
  await launchApp(page);
  await completeOnboarding(page);

  await expect(getButton(page, 'New York. Change location')).toBeVisible();
  // adhan's NorthAmerica preset, plus the app's one-minute Maghrib margin.
  const expectedTimes = {
    fajr: '05:59',
    sunrise: '07:20',
    dhuhr: '12:03',
    asr: '14:27',
    maghrib: '16:46',
    isha: '18:06',
  };
  for (const [prayer, time] of Object.entries(expectedTimes)) {
    await expect(getPrayerRow(page, prayer)).toContainText(time);
  }
});

test('2: with location denied, typed coordinates show London time', async ({ page }) => {
  await launchApp(page, { position: 'denied' });
  await getButton(page, 'Continue').click();
  await getButton(page, 'Use my location').click();
  await submitCoordinates(page, '51.5', '−0.12', 'Europe/London');
  await getButton(page, 'Allow notifications').click();

  await expect(getButton(page, 'London. Change location')).toBeVisible();
  await expect(getPrayerRow(page, 'dhuhr')).toContainText('12:12');
});

test('3: an athan fires in the background and its tap opens the Athan screen', async ({ page }) => {
  const id = 'prayer.dhuhr.2027-01-07';
  await launchOnboardedApp(page, { now: '2027-01-07T17:02:00Z' });
  await waitForAlarm(page, id);
  await callDevControl(page, 'setForeground', false);
  await callDevControl(page, 'setNow', '2027-01-07T17:03:00Z');

  expect(await callDevControl(page, 'delivered')).toMatchObject([{ id, sound: VOICES[0].file }]);
  await expect(page.getByTestId('athan-screen')).toBeHidden();
  await callDevControl(page, 'tap', id);
  await expect(page.getByTestId('athan-screen')).toContainText('Dhuhr');
});

test('4: an Isha adjustment of +5 moves the time and its alarm', async ({ page }) => {
  await launchOnboardedApp(page);
  await getPrayerRow(page, 'isha').click();
  await getButton(page, 'Increase: Adjust time').click({ clickCount: 5 });
  await navigateBack(page);

  await expect(getPrayerRow(page, 'isha')).toContainText('18:11');
  await expect
    .poll(() => getAlarmTime(page, 'prayer.isha.2027-01-07'))
    .toBe('2027-01-07T23:11:00.000Z');
});

test('5: the Qibla bearing from New York is 58°', async ({ page }) => {
  await launchOnboardedApp(page);
  await openTab(page, 'qibla');
  await expect(getVisibleText(page, /^58°$/)).toBeVisible();
});

test('6: 1 Shawwal is marked and shows both dates', async ({ page }) => {
  await launchOnboardedApp(page);
  await openTab(page, 'calendar');
  await getButton(page, 'Next month').click({ clickCount: 2 });

  const dayCell = page.getByRole('radio', { name: '9 March 2027, 1 Shawwal 1448, Eid al-Fitr' });
  await expect(dayCell.getByText(/^\d+$/)).toHaveText(['9', '1']);
});

test('7: a Hijri offset of +1 advances the Hijri day on Home', async ({ page }) => {
  await launchOnboardedApp(page);
  await expect(getVisibleText(page, '29 Rajab 1448')).toBeVisible();
  await openTab(page, 'settings');
  await getButton(page, 'Increase: Hijri offset').click();
  await openTab(page, 'home');
  await expect(getVisibleText(page, '30 Rajab 1448')).toBeVisible();
});

test('8: Suhoor is scheduled 30 minutes before Fajr for seven days', async ({ page }) => {
  await launchOnboardedApp(page, { now: '2027-02-10T15:00:00Z' });
  await openTab(page, 'ramadan');
  await page.getByRole('switch', { name: 'Suhoor alarm' }).click();

  for (let day = 11; day <= 17; day++) {
    const suhoorTime = await waitForAlarm(page, `suhoor.fajr.2027-02-${day}`);
    const fajrTime = await waitForAlarm(page, `prayer.fajr.2027-02-${day}`);
    expect(Date.parse(fajrTime) - Date.parse(suhoorTime)).toBe(30 * 60_000);
  }
});

test('9: a 30-day khatma starts with pages 1–21', async ({ page }) => {
  await launchOnboardedApp(page);
  await createKhatmaPlan(page, '30');
  await expect(getVisibleText(page, 'Pages 1–21')).toBeVisible();
  await getButton(page, 'Mark today done').click();
  await expect(getVisibleText(page, '21/604')).toBeVisible();
});

test('10: the reader advances after three taps and ignores a fourth', async ({ page }) => {
  await launchOnboardedApp(page);
  await openTab(page, 'adhkar');
  await getButton(page, 'After prayer').click();
  await getButton(page, 'Count: 0 of 3').click({ clickCount: 4 });

  await expect(getVisibleText(page, 'Dhikr 2 of')).toBeVisible();
  await expect(getButton(page, 'Count: 0 of')).toBeVisible();
  await getButton(page, 'Previous').click();
  await expect(getButton(page, 'Count: 3 of 3')).toBeVisible();
});

test('11: Arabic mirrors the layout and translates the labels', async ({ page }) => {
  await launchOnboardedApp(page);
  await openTab(page, 'settings');
  await getButton(page, 'Language').click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await navigateBack(page, 'رجوع');

  const homeBox = await page.getByRole('tab', { name: 'الرئيسية' }).boundingBox();
  const settingsBox = await page.getByRole('tab', { name: 'الإعدادات' }).boundingBox();
  expect(homeBox.x).toBeGreaterThan(settingsBox.x);
});

test('12: clearing data returns to onboarding with no alarm and no key', async ({ page }) => {
  await launchOnboardedApp(page);
  await waitForAlarm(page, 'renew');
  await createKhatmaPlan(page, '30');
  await openTab(page, 'settings');
  await getButton(page, 'Clear all data').click();
  await getButton(page, 'Clear everything').click();

  await expect(page.getByTestId('onboarding-next')).toBeVisible();
  // A return to the foreground runs a sync, which must not restore anything.
  await callDevControl(page, 'setForeground', true);
  expect(await callDevControl(page, 'pending')).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
