import { LONDON, PARIS } from '@/test/support/localities';
import {
  getButton,
  getPrayerRow,
  getVisibleText,
  launchOnboardedApp,
  navigateBack,
  openTab,
} from './support/app';
import { expect, test } from './support/fixtures';

const COLOGNE = { ...PARIS, name: 'Cologne', lat: 50.933, lng: 6.95, country: 'DE' };

async function openSetting(page, title, place) {
  await launchOnboardedApp(page, { records: { place } });
  await openTab(page, 'settings');
  await getButton(page, title).click();
}

function getMethodRow(page, name) {
  return page.getByRole('radio', { name: new RegExp(`^${name}`) });
}

async function searchMethods(page, query) {
  await page.getByLabel('Search methods').fill(query);
}

test.describe('the method picker in London', () => {
  test.beforeEach(({ page }) => openSetting(page, 'Calculation method', LONDON));

  test('lists Automatic, then the methods used nearby', async ({ page }) => {
    const rows = page.getByRole('radio');
    await expect(rows.nth(0)).toHaveAccessibleName(/^Automatic · London Unified/);
    await expect(rows.nth(1)).toHaveAccessibleName(/^London Unified/);
    await expect(rows.nth(2)).toHaveAccessibleName(/^Moonsighting Committee/);
  });

  test("shows each method's times for today", async ({ page }) => {
    await expect(getMethodRow(page, 'London Unified')).toContainText(
      /Fajr\s06:25 · Maghrib\s16:13 · Isha\s17:49/,
    );
  });

  test('finds a method by a country that uses it', async ({ page }) => {
    await searchMethods(page, 'germany');
    await expect(page.getByRole('radio')).toHaveAccessibleName(/^Diyanet/);
  });

  test('offers Automatic and Custom when nothing matches', async ({ page }) => {
    await searchMethods(page, 'atlantis');
    await expect(getVisibleText(page, 'No method matches')).toBeVisible();
    await expect(page.getByRole('radio')).toHaveText([/^Automatic/, /^Custom/]);
  });

  test('a chosen method sets the times on Home', async ({ page }) => {
    await searchMethods(page, 'diyanet');
    await getMethodRow(page, 'Diyanet').click();
    await navigateBack(page);
    await openTab(page, 'home');
    await expect(getPrayerRow(page, 'maghrib')).toHaveAccessibleName(/16:16/);
  });

  test('reopens with a distant choice in view', async ({ page }) => {
    await searchMethods(page, 'kemenag');
    await getMethodRow(page, 'Kemenag').click();
    await navigateBack(page);
    await getButton(page, 'Calculation method').click();
    await expect(getMethodRow(page, 'Kemenag')).toBeChecked();
    await expect(getMethodRow(page, 'Kemenag')).toBeInViewport();
  });

  test("Custom's angles move its times", async ({ page }) => {
    await searchMethods(page, 'custom');
    await getMethodRow(page, 'Custom').click();
    await expect(getMethodRow(page, 'Custom')).toContainText(/Fajr\s06:02/);
    await getButton(page, 'Increase: Fajr angle').click();
    await expect(getMethodRow(page, 'Custom')).toContainText(/Fajr\s05:59/);
  });
});

test("the default high-latitude rule is named after the publisher's own", async ({ page }) => {
  await openSetting(page, 'High-latitude rule', COLOGNE);
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Diyanet/);
});

test("the prayer's screen says when an adjustment passes the next prayer", async ({ page }) => {
  const settings = { method: 'MWL', highLatRule: 'MiddleOfNight' };
  await launchOnboardedApp(page, {
    now: '2027-06-22T12:00:00Z',
    records: { place: LONDON, settings, adjustments: { isha: 5 } },
  });
  await getPrayerRow(page, 'isha').click();
  await expect(getVisibleText(page, 'This time now falls after Fajr (01:03).')).toBeVisible();
});
