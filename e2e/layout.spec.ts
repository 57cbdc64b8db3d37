import { readFileSync } from 'node:fs';
import { launchOnboardedApp } from './support/app';
import { expect, test } from './support/fixtures';
import { visitAllScreens } from './support/screens';
import { emulateTextScale } from './support/textScale';

const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

/** Returns each visible text that extends past the viewport's sides or overflows its own box. */
function listOverflowingTexts(page) {
  return page.locator('[dir="auto"]:visible').evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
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
      await emulateTextScale(page, fontScale);
      await visitAllScreens(page, messages, async (screenName) => {
        expect.soft(await listOverflowingTexts(page), screenName).toEqual([]);
        expect.soft(await listUndersizedControls(page, screenName), screenName).toEqual([]);
      });
    });
  });
}

test('tab labels are hidden when the bar is too narrow for them', async ({ page }) => {
  await launchOnboardedApp(page, { records: { settings: { language: 'ar' } } });
  const labelContainer = page
    .getByTestId('tab-settings')
    .locator('[aria-hidden]', { hasText: 'الإعدادات' });
  await expect(labelContainer).toHaveCSS('opacity', '1');
  await page.setViewportSize(SMALL_PHONE);
  await expect(labelContainer).toHaveCSS('opacity', '0');
});
