import { MAKKAH } from '@/test/support/localities';
import { getButton, getVisibleText, launchOnboardedApp, openTab } from './support/app';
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

test('low accuracy replaces the confirmation with a hint that needs no scrolling', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openQibla(page, { heading: '58' });
  await getVisibleText(page, 'You are facing the Qibla').waitFor();
  await page.evaluate(() => window.dev.setHeading(58, true));
  await expect(getVisibleText(page, 'The compass needs calibrating')).toBeInViewport({ ratio: 1 });
  await expect(getVisibleText(page, 'You are facing the Qibla')).toBeHidden();
});

test('in Makkah the position is requested, and within 1 km a notice replaces the dial', async ({
  page,
}) => {
  await openQibla(page, { position: '21.42,39.825', records: { place: MAKKAH } });
  await getButton(page, 'Use my location').click();
  await expect(getVisibleText(page, 'within 1 km of the Kaaba')).toBeVisible();
  await expect(page.getByTestId('qibla-dial')).toBeHidden();
});
