import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@/domain/language';
import { getPrayerRow, launchOnboardedApp } from './support/app';
import { expect, test } from './support/fixtures';
import { visitAllScreens } from './support/screens';

const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

/** Returns each visible text that extends past the viewport's sides or overflows its own box. */
function listOverflowingTexts(page) {
  return page.locator('[dir="auto"]:visible').evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .filter((element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const { left, right } = range.getBoundingClientRect();
        return (
          left < 0 || right > window.innerWidth || element.scrollWidth > element.clientWidth + 1
        );
      })
      .map((element) => element.textContent),
  );
}

/** Returns each control under 44 points. Seven calendar columns cannot be 44 wide at 320 points. */
function listUndersizedControls(page, screenName) {
  const minWidth = screenName === 'calendar' ? 38 : 44;
  return page
    .locator(':is([role=button], [role=radio], [role=switch], [role=tab]):visible')
    .evaluateAll(
      (elements, width) =>
        elements
          .filter((element) => element.offsetWidth < width || element.offsetHeight < 44)
          .map((element) => element.ariaLabel ?? element.textContent),
      minWidth,
    );
}

for (const [locale, viewport, fontScale] of [
  ['en', SMALL_PHONE, 1],
  ['ar', SMALL_PHONE, 1],
  ['fr', SMALL_PHONE, 2],
  ['ur', SMALL_PHONE, 2],
  ['id', SMALL_PHONE, 2],
  ['tr', TABLET, 1],
  ['fa', TABLET, 2],
]) {
  test.describe(`${locale} at ${viewport.width}×${viewport.height} with ${fontScale * 100}% text`, () => {
    test.use({ locale, viewport });

    test('text and touch targets fit on every screen', async ({ page }) => {
      const messages = JSON.parse(readFileSync(`locales/${locale}.json`, 'utf8'));
      await visitAllScreens(page, { messages, fontScale }, async (screenName) => {
        expect.soft(await listOverflowingTexts(page), screenName).toEqual([]);
        expect.soft(await listUndersizedControls(page, screenName), screenName).toEqual([]);
      });
    });
  });
}

for (const [width, fontScale, expectedCount] of [
  [360, 1.3, 7],
  [320, 1, 1],
]) {
  for (const language of LANGUAGES) {
    test(`${language} at ${width} points with ${fontScale * 100}% text has ${expectedCount} tab labels`, async ({
      page,
    }) => {
      await page.setViewportSize({ width, height: 640 });
      await launchOnboardedApp(page, { fontScale, records: { settings: { language } } });
      await expect(page.getByRole('tab').filter({ hasText: /[A-Za-z\u0600-\u06FF]/ })).toHaveCount(
        expectedCount,
      );
    });
  }
}

for (const fontScale of [1, 2]) {
  test(`the countdown is in view at 360×640 with ${fontScale * 100}% text and a banner`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await launchOnboardedApp(page, { now: '2027-01-07T22:20:00Z', fontScale, alerts: 'denied' });
    await expect(page.getByTestId('next-prayer')).toContainText(/Isha in\d+ min \d+ s/);
    await expect(page.getByTestId('next-prayer')).toBeInViewport({ ratio: 1 });
  });
}

test('prayer times double in size at 200% text', async ({ page }) => {
  await launchOnboardedApp(page, { fontScale: 2 });
  await expect(getPrayerRow(page, 'dhuhr').getByText('12:03')).toHaveCSS('font-size', '46px');
});
