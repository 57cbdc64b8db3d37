import {
  completeOnboarding,
  getButton,
  getPrayerRow,
  getVisibleText,
  launchApp,
  launchOnboardedApp,
  navigateBack,
} from './support/app';
import { getAlarmTime, resumeAtPosition } from './support/devControls';
import { expect, test } from './support/fixtures';
import { submitCoordinates } from './support/forms';

const ISTANBUL = '41.0082,28.9784';

test('onboarding, search and travel request only the app’s static files', async ({
  page,
  baseURL,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));

  await launchApp(page);
  await completeOnboarding(page);
  await getButton(page, 'Change location').click();
  await page.getByLabel('Search for a city').pressSequentially('mecca');
  await getButton(page, /Makkah.*Saudi Arabia/)
    .first()
    .click();
  await resumeAtPosition(page, ISTANBUL);
  await getButton(page, 'Update').click();
  await expect(getButton(page, 'Istanbul. Change location')).toBeVisible();

  const staticFilePattern = new RegExp(
    `^GET ${baseURL}/(\\?now=[^&]+|favicon.ico|(_expo/static|assets)/[^?]+)$`,
  );
  expect(requests).toContainEqual(expect.stringContaining('/cities-'));
  expect(requests.filter((request) => !staticFilePattern.test(request))).toEqual([]);
});

for (const [failure, expectedMessage] of [
  ['denied', 'Location access was refused'],
  ['off', 'Location is switched off'],
  ['unavailable', 'Google Play services'],
  ['timeout', 'took too long'],
]) {
  test(`location failure "${failure}" opens manual entry with its own message`, async ({
    page,
  }) => {
    await launchApp(page, { position: failure });
    await getButton(page, 'Continue').click();
    await getButton(page, 'Use my location').click();
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await expect(page.getByLabel('Search for a city')).toBeVisible();
  });
}

test.describe('after travel from New York to Istanbul', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await completeOnboarding(page);
    await resumeAtPosition(page, ISTANBUL);
  });

  test('accepting moves the method, the times and the alarms together', async ({ page }) => {
    await getButton(page, 'Update').click();
    await expect(getVisibleText(page, 'Diyanet')).toBeVisible();
    await expect(getPrayerRow(page, 'dhuhr')).toContainText('13:15');
    await expect
      .poll(() => getAlarmTime(page, 'prayer.dhuhr.2027-01-08'))
      .toBe('2027-01-08T10:15:00.000Z');
  });

  test('a declined position is not offered again', async ({ page }) => {
    await page.getByRole('alert').getByRole('button', { name: 'Not now' }).click();
    await launchApp(page, { position: '21.39,39.86' });
    await expect(page.getByRole('alert')).toContainText('Makkah');
    await resumeAtPosition(page, ISTANBUL);
    await expect(page.getByRole('alert')).toBeHidden();
  });
});

test.describe('the coordinate form', () => {
  test.beforeEach(async ({ page }) => {
    await launchOnboardedApp(page);
    await getButton(page, 'Change location').click();
  });

  test('fills all three fields from a pasted pair', async ({ page }) => {
    await getButton(page, 'Enter coordinates').click();
    await page.getByLabel('Latitude').fill('51.5, -0.12');
    await expect(page.getByLabel('Latitude')).toHaveValue('51.5');
    await expect(page.getByLabel('Longitude')).toHaveValue('-0.12');
    await expect(page.getByLabel('Time zone')).toHaveValue('Europe/London');
  });

  test('names the cause beside each invalid field', async ({ page }) => {
    await submitCoordinates(page, '91', 'abc', 'Mars/Base');
    await expect(page.getByRole('alert')).toHaveText([
      /between −90 and 90/,
      /not a number/,
      /Unknown time zone/,
    ]);
  });

  test('keeps the stored Place after invalid input is discarded', async ({ page }) => {
    await submitCoordinates(page, '51.5', '181', 'london');
    await navigateBack(page);
    await getButton(page, 'Discard').click();
    await expect(getVisibleText(page, '40.71, -74.01')).toBeVisible();
  });

  test('saves a typed pair while Latitude still has the focus', async ({ page }) => {
    await getButton(page, 'Enter coordinates').click();
    await page.getByLabel('Latitude').pressSequentially('33,5731° N, 7,5898° O');
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Casablanca. Change location')).toBeVisible();
  });

  test('edits the zone of the current Place', async ({ page }) => {
    await getButton(page, 'Time zone').click();
    await page.getByLabel('Time zone').fill('chic');
    await getButton(page, 'America/Chicago').click();
    await getButton(page, 'Save').click();
    await expect(getPrayerRow(page, 'dhuhr')).toContainText('11:03');
  });
});
