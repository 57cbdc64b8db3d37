import { LONDON } from '@/test/support/localities';
import {
  completeOnboarding,
  getButton,
  getPrayerRow,
  getVisibleText,
  launchApp,
  launchOnboardedApp,
  navigateBack,
  openTab,
  waitForDoubleTapTimeout,
} from './support/app';
import { callDevControl, resumeAtPosition } from './support/devControls';
import { expect, test } from './support/fixtures';

const POSITIONS = {
  london: '51.5074,-0.1278',
  barnet: '51.65,-0.2',
  oxford: '51.752,-1.2577',
  bristol: '51.4545,-2.5879',
  karachi: '24.8607,67.0011',
  mina: '21.4133,39.8933',
  aziziyah: '21.4,39.87',
  tanim: '21.4677,39.8014',
};

test.use({ timezoneId: 'Europe/London' });

async function selectCity(page, query, resultName) {
  await getButton(page, 'Change location').click();
  await page.getByRole('textbox').fill(query);
  await getButton(page, resultName).first().click();
}

async function acceptMoveTo(page, position) {
  await resumeAtPosition(page, position);
  await page.getByTestId('travel-accept').click();
  await waitForDoubleTapTimeout(page);
}

test.describe('after onboarding in London', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, {
      now: '2027-01-07T10:00:00Z',
      position: POSITIONS.london,
      heading: '119',
    });
    await completeOnboarding(page);
  });

  test.describe('with Maghrib adjusted, and a move to Makkah', () => {
    test.beforeEach(async ({ page }) => {
      await getPrayerRow(page, 'maghrib').click();
      await getButton(page, 'Decrease: Adjust time').click({ clickCount: 4 });
      await navigateBack(page);
      await expect(getPrayerRow(page, 'maghrib')).toContainText('Adjusted −4 min');
      await acceptMoveTo(page, POSITIONS.aziziyah);
      await getButton(page, 'Makkah. Change location').waitFor();
    });

    test('Makkah has no adjustment', async ({ page }) => {
      await expect(getPrayerRow(page, 'maghrib')).not.toContainText('Adjusted');
    });

    test('coming within 25 km of London restores it with its adjustment', async ({ page }) => {
      await acceptMoveTo(page, POSITIONS.barnet);
      await expect(getPrayerRow(page, 'maghrib')).toHaveAccessibleName(/16:09/);
    });

    test('London can be renamed and switched to after a reload', async ({ page }) => {
      await getButton(page, 'Change location').click();
      await getButton(page, 'Rename or delete: London').click();
      await page.getByRole('textbox', { name: 'Name' }).fill(' <b>Home</b> ');
      await page.keyboard.press('Enter');
      await page.reload();
      await getButton(page, 'Change location').click();
      await page.getByRole('radio', { name: '<b>Home</b>' }).click();
      await expect(getPrayerRow(page, 'maghrib')).toHaveAccessibleName(/16:09/);
    });

    test('deleting London removes it from storage', async ({ page }) => {
      await getButton(page, 'Change location').click();
      await getButton(page, 'Rename or delete: London').click();
      await getButton(page, /^Delete$/).click();
      await waitForDoubleTapTimeout(page);
      await getButton(page, /^Delete$/).click();
      await expect
        .poll(() => page.evaluate(() => localStorage['mizwala.places']))
        .not.toContain('51.5');
    });
  });

  test('an explicit method brings an offer of the new country’s', async ({ page }) => {
    await openTab(page, 'settings');
    await getButton(page, 'Calculation method').click();
    await page.getByRole('textbox').fill('ISNA');
    await page.getByRole('radio', { name: 'ISNA' }).click();
    await navigateBack(page);
    await openTab(page, 'home');
    await acceptMoveTo(page, POSITIONS.aziziyah);
    await getButton(page, 'Use Umm al-Qura').click();
    await expect(getVisibleText(page, /^Umm al-Qura/)).toBeVisible();
  });

  test('a decline ends when the user reaches the Place', async ({ page }) => {
    await selectCity(page, 'makkah', 'Makkah');
    await getButton(page, 'Not now').click();
    await resumeAtPosition(page, POSITIONS.aziziyah);
    await resumeAtPosition(page, POSITIONS.london);
    await expect(getVisibleText(page, 'You seem to be in London')).toBeVisible();
  });

  test('Use my location withdraws an offer for the town just left', async ({ page }) => {
    await resumeAtPosition(page, POSITIONS.oxford);
    await getVisibleText(page, 'You seem to be in Oxford').waitFor();
    await callDevControl(page, 'setPosition', POSITIONS.bristol);
    await getButton(page, 'Change location').click();
    await getButton(page, 'Use my location').click();
    await getButton(page, 'Bristol. Change location').waitFor();
    await expect(page.getByTestId('travel-accept')).toBeHidden();
  });

  test('the Qibla tab in Karachi names London, offers Karachi and confirms nothing', async ({
    page,
  }) => {
    await openTab(page, 'qibla');
    await getVisibleText(page, 'You are facing the Qibla').waitFor();
    await resumeAtPosition(page, POSITIONS.karachi);
    await expect(
      getVisibleText(page, /^From London$|^119°$|You seem to be in Karachi/),
    ).toHaveCount(3);
    await expect(getVisibleText(page, 'You are facing the Qibla')).toBeHidden();
  });

  test('picking Makkah at Mina gives the bearing from Mina', async ({ page }) => {
    await callDevControl(page, 'setPosition', POSITIONS.mina);
    await selectCity(page, 'makkah', 'Makkah');
    await openTab(page, 'qibla');
    await expect(getVisibleText(page, '278°')).toBeVisible();
  });

  test('the bearing follows a move from Aziziyah to Tan’im', async ({ page }) => {
    await acceptMoveTo(page, POSITIONS.aziziyah);
    await openTab(page, 'qibla');
    await resumeAtPosition(page, POSITIONS.tanim);
    await expect(getVisibleText(page, '153°')).toBeVisible();
  });
});

test.describe('without location permission', () => {
  test.beforeEach(({ page }) =>
    launchOnboardedApp(page, {
      position: 'denied',
      records: { place: { ...LONDON, deviceZone: LONDON.timezone } },
    }),
  );

  test('a new UTC offset brings an offer that opens the place screen', async ({ page }) => {
    await callDevControl(page, 'setZone', 'Asia/Riyadh');
    await acceptMoveTo(page, 'denied');
    await expect(page.getByRole('textbox', { name: 'Search for a city' })).toBeVisible();
  });

  test('declining that offer ends it', async ({ page }) => {
    await callDevControl(page, 'setZone', 'Asia/Riyadh');
    await resumeAtPosition(page, 'denied');
    await getButton(page, 'Not now').click();
    await resumeAtPosition(page, 'denied');
    await expect(page.getByTestId('travel-accept')).toBeHidden();
  });

  test('the permission message clears once access is granted', async ({ page }) => {
    await getButton(page, 'Change location').click();
    await getButton(page, 'Use my location').click();
    await getVisibleText(page, 'Location access was refused').waitFor();
    await resumeAtPosition(page, POSITIONS.london);
    await expect(getVisibleText(page, 'Location access was refused')).toBeHidden();
  });
});
