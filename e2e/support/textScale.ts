import type { Page } from '@playwright/test';

/**
 * Emulates a phone's font scale, which react-native-web does not implement. As on a phone, a Text
 * is multiplied by `fontScale` unless `allowFontScaling` or `maxFontSizeMultiplier` limits it.
 * Those props never reach the DOM, so they are read from the element's React fiber.
 */
export async function emulateTextScale(page: Page, fontScale) {
  await page.addInitScript((scale) => {
    const scaledElements = new WeakSet();

    function getMultiplier(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber = element[fiberKey].return;
      for (; typeof fiber.type !== 'string'; fiber = fiber.return) {
        const props = fiber.memoizedProps ?? {};
        if (props.allowFontScaling === false) return 1;
        if (props.maxFontSizeMultiplier) return Math.min(scale, props.maxFontSizeMultiplier);
      }
      return scale;
    }

    function scaleTextElements() {
      for (const element of document.querySelectorAll('[dir="auto"]')) {
        if (scaledElements.has(element)) continue;
        scaledElements.add(element);
        const multiplier = getMultiplier(element);
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
        if (lineHeight === 'normal') continue;
        element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
      }
    }

    new MutationObserver(scaleTextElements).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
