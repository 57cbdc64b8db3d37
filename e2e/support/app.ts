import type { Page } from '@playwright/test';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/ui/doubleTapGuard';
import { NEW_YORK } from '@/test/support/localities';
import { buildStorageEntries } from '@/test/support/records';

/** 10:00 in New York, between sunrise and Dhuhr. */
const DEFAULT_NOW = '2027-01-07T15:00:00Z';

/** Loads the app. `query` holds the dev entry's URL parameters. */
export async function launchApp(page: Page, query = {}) {
  await page.goto(`/?${new URLSearchParams({ now: DEFAULT_NOW, ...query })}`);
}

/** Loads Home with the stored records of an onboarded user in New York, merged with `records`. */
export async function launchOnboardedApp(page: Page, { records = {}, ...query } = {}) {
  await page.addInitScript(
    (entries) => {
      if (sessionStorage.getItem('seeded')) return;
      sessionStorage.setItem('seeded', 'true');
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    buildStorageEntries({
      dismissedOffers: ['mosque'],
      ...records,
      place: { deviceZone: NEW_YORK.timezone, ...(records.place ?? NEW_YORK) },
    }),
  );
  await launchApp(page, query);
  await getPrayerRow(page, 'fajr').waitFor();
}

/** Completes the three onboarding steps with their main button. */
export async function completeOnboarding(page: Page) {
  for (const percent of [33, 67, 100]) {
    await page.locator(`[role=progressbar][aria-valuenow="${percent}"]`).waitFor();
    await page.getByTestId('onboarding-next').click();
  }
  await getPrayerRow(page, 'fajr').waitFor();
}

export function getButton(page: Page, name) {
  return page.getByRole('button', { name });
}

export function getPrayerRow(page: Page, prayer) {
  return page.getByTestId(`prayer-row-${prayer}`);
}

/** Locates `text` on the visible screen. Inactive screens stay mounted but hidden. */
export function getVisibleText(page: Page, text) {
  return page.getByText(text).filter({ visible: true });
}

export async function openTab(page: Page, tabName) {
  await page.getByTestId(`tab-${tabName}`).click();
}

export async function navigateBack(page: Page, name = 'Back') {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Call between two clicks at one position, which the app would otherwise take as a double tap. */
export async function waitForDoubleTapTimeout(page: Page) {
  await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
}
