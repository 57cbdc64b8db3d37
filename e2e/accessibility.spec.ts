import { AxeBuilder } from '@axe-core/playwright';
import ar from '@/locales/ar.json';
import en from '@/locales/en.json';
import { expect, test } from './support/fixtures';
import { visitAllScreens } from './support/screens';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('#dev-panel')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [locale, messages] of Object.entries({ en, ar })) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(`${locale}, ${colorScheme}`, () => {
      test.use({ locale, colorScheme });

      test('axe finds no serious violation on any screen', async ({ page }) => {
        await visitAllScreens(page, { messages }, async (screenName) => {
          expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
        });
      });
    });
  }
}
