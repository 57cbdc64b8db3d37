import { getVisibleText, launchOnboardedApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';

async function openRamadanAt(page, now) {
  await launchOnboardedApp(page, { now });
  await openTab(page, 'ramadan');
}

test('before Ramadan the screen counts the days', async ({ page }) => {
  await openRamadanAt(page, '2027-01-07T15:00:00Z');
  await expect(getVisibleText(page, '32 days until Ramadan')).toBeVisible();
});

test('the 30th row of a 29-day Ramadan is marked as conditional', async ({ page }) => {
  await openRamadanAt(page, '2027-01-07T15:00:00Z');
  await expect(page.getByRole('group', { name: 'completed locally' })).toContainText('30 · 9 Mar');
});

test('during the fast the countdown runs to Iftar', async ({ page }) => {
  await openRamadanAt(page, '2027-02-10T15:00:00Z');
  await expect(page.getByRole('timer')).toContainText('Until Iftar');
});

test('after Iftar the countdown runs to the end of Suhoor', async ({ page }) => {
  await openRamadanAt(page, '2027-02-11T01:00:00Z');
  await expect(page.getByRole('timer')).toContainText('Until Suhoor ends');
});
