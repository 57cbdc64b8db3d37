import { MAKKAH } from '@/test/support/localities';
import { getVisibleText, launchOnboardedApp, openTab } from './support/app';
import { callDevControl } from './support/devControls';
import { expect, test } from './support/fixtures';

async function openQibla(page, options) {
  await launchOnboardedApp(page, options);
  await openTab(page, 'qibla');
}

test('the dial takes the short way across north', async ({ page }) => {
  await openQibla(page, { heading: '10' });
  await page.getByTestId('qibla-dial').waitFor();
  await callDevControl(page, 'setHeading', 350);
  await expect(page.getByTestId('qibla-dial')).toHaveAttribute('style', /rotate\(10deg\)/);
});

test('without a magnetometer the screen shows the bearing and the reason', async ({ page }) => {
  await openQibla(page, { heading: 'none' });
  await expect(getVisibleText(page, /58°|no compass sensor/)).toHaveCount(2);
});

test('without location permission the screen shows the bearing and the reason', async ({
  page,
}) => {
  await openQibla(page, { position: 'denied' });
  await expect(getVisibleText(page, /58°|Allow location to use the compass/)).toHaveCount(2);
});

test('within 1 km of the Kaaba a notice replaces the dial', async ({ page }) => {
  await openQibla(page, { records: { place: MAKKAH } });
  await expect(getVisibleText(page, 'within 1 km of the Kaaba')).toBeVisible();
  await expect(page.getByTestId('qibla-dial')).toBeHidden();
});
