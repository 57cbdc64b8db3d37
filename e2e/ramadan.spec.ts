import { addDays, daysFrom } from '@/domain/time/civilDate';
import { KARACHI, NEW_YORK } from '@/test/support/localities';
import {
  getButton,
  getVisibleText,
  launchOnboardedApp,
  navigateBack,
  openTab,
} from './support/app';
import { callDevControl, getAlarmTime, waitForAlarm } from './support/devControls';
import { expect, test } from './support/fixtures';

const JAKARTA = {
  ...KARACHI,
  name: 'Jakarta',
  lat: -6.2088,
  lng: 106.8456,
  timezone: 'Asia/Jakarta',
  country: 'ID',
};
const SUHOOR_ENABLED = { ramadanAlarm: { suhoorEnabled: true } };

async function openRamadanAt(page, now, records = {}) {
  await launchOnboardedApp(page, { now, records });
  await openTab(page, 'ramadan');
}

/** Advances the clock five days at a time across Ramadan, and lists each date that had a Suhoor alarm. */
async function listSuhoorDates(page) {
  const dates = new Set();
  for (let date = '2027-02-02'; date < '2027-03-12'; date = addDays(date, 5)) {
    await callDevControl(page, 'setNow', `${date}T03:00:00Z`);
    await waitForAlarm(page, `prayer.fajr.${addDays(date, 6)}`);
    for (const { id } of await callDevControl(page, 'pending')) {
      if (id.startsWith('suhoor.')) dates.add(id.split('.').at(-1));
    }
  }
  return [...dates].sort();
}

for (const [place, firstDate, dayCount] of [
  [JAKARTA, '2027-02-08', 30],
  [KARACHI, '2027-02-09', 29],
  [NEW_YORK, '2027-02-08', 29],
]) {
  test(`${place.name} has Suhoor alarms for ${dayCount} days from ${firstDate}`, async ({
    page,
  }) => {
    await openRamadanAt(page, '2027-02-01T03:00:00Z', { place });
    await page.getByRole('switch', { name: 'Suhoor alarm' }).click();
    expect(await listSuhoorDates(page)).toEqual(daysFrom(firstDate, dayCount));
  });
}

test('answering "30 days" adds Suhoor on 9 March and renumbers nothing', async ({ page }) => {
  await launchOnboardedApp(page, { now: '2027-03-09T01:30:00Z', records: SUHOOR_ENABLED });
  await waitForAlarm(page, 'prayer.fajr.2027-03-12');
  expect(await getAlarmTime(page, 'suhoor.fajr.2027-03-09')).toBeUndefined();

  await getButton(page, '30 days').click();
  await waitForAlarm(page, 'suhoor.fajr.2027-03-09');
  await expect(getVisibleText(page, '29 Ramadan 1448')).toBeVisible();
  await expect(getVisibleText(page, 'Tonight: 30 Ramadan 1448')).toBeVisible();
});

test('a sighting a day earlier than expected adds Suhoor for the next morning', async ({
  page,
}) => {
  await openRamadanAt(page, '2027-02-07T16:00:00Z', { ...SUHOOR_ENABLED, place: KARACHI });
  await getButton(page, 'Tomorrow, 8 Feb').click();
  await waitForAlarm(page, 'suhoor.fajr.2027-02-08');
  await expect(page.getByRole('timer')).toContainText('Until Suhoor ends');
});

test('a later first day cancels the Suhoor alarm of the expected one', async ({ page }) => {
  await openRamadanAt(page, '2027-02-05T15:00:00Z', SUHOOR_ENABLED);
  await waitForAlarm(page, 'suhoor.fajr.2027-02-08');
  await getButton(page, 'Ramadan dates').click();
  await getButton(page, 'Increase: First day').click();
  await navigateBack(page);

  await expect(getVisibleText(page, 'Starts on Tuesday 9 February 2027')).toBeVisible();
  await expect.poll(() => getAlarmTime(page, 'suhoor.fajr.2027-02-08')).toBeUndefined();
});

test('before Ramadan the screen counts the days', async ({ page }) => {
  await openRamadanAt(page, '2027-01-07T15:00:00Z');
  await expect(getVisibleText(page, '32 days until Ramadan')).toBeVisible();
});

test('during the fast the countdown runs to Iftar', async ({ page }) => {
  await openRamadanAt(page, '2027-02-10T15:00:00Z');
  await expect(page.getByRole('timer')).toContainText('Until Iftar');
});

test('after Iftar the countdown runs to the end of Suhoor', async ({ page }) => {
  await openRamadanAt(page, '2027-02-11T01:00:00Z');
  await expect(page.getByRole('timer')).toContainText('Until Suhoor ends');
});

test('a tap on the Suhoor alert returns a scrolled tab to its countdown', async ({ page }) => {
  await openRamadanAt(page, '2027-02-11T03:00:00Z', SUHOOR_ENABLED);
  await page.getByRole('group', { name: 'Day 20,' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('timer')).not.toBeInViewport();

  const suhoorTime = await waitForAlarm(page, 'suhoor.fajr.2027-02-11');
  await callDevControl(page, 'setForeground', false);
  await callDevControl(page, 'setNow', suhoorTime);
  await callDevControl(page, 'tap', 'suhoor.fajr.2027-02-11');
  await expect(page.getByRole('timer', { name: 'Until Suhoor ends' })).toBeInViewport();
});

test.describe('the timetable', () => {
  test('marks the 30th row of a 29-day Ramadan as conditional', async ({ page }) => {
    await openRamadanAt(page, '2027-01-07T15:00:00Z');
    await expect(page.getByRole('group', { name: 'Day 30, 9 Mar' })).toContainText(
      'Only if 30 days are announced',
    );
  });

  test('marks today', async ({ page }) => {
    await openRamadanAt(page, '2027-02-10T15:00:00Z');
    await expect(page.getByRole('group', { name: 'Today' })).toContainText('Day 3');
  });

  test('keeps its column heads in view at the last row', async ({ page }) => {
    await openRamadanAt(page, '2027-02-10T15:00:00Z');
    await page.getByRole('group', { name: 'Day 30,' }).scrollIntoViewIfNeeded();
    await expect(page.getByText('Day', { exact: true })).toBeInViewport();
  });
});
