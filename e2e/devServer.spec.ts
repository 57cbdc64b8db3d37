// The other specs use the exported build. Metro's dev server resolves modules and assets differently.
import en from '@/locales/en.json';
import { DEV_SERVER_PORT } from '@/playwright.config';
import { getPlayingUrls, trackAudio } from './support/audio';
import { expect, test } from './support/fixtures';
import { visitAllScreens } from './support/screens';

test.use({ baseURL: `http://localhost:${DEV_SERVER_PORT}` });

test('npm run dev serves every screen and plays the athan', async ({ page }) => {
  // The first request compiles the whole app.
  test.slow();
  await trackAudio(page);
  await visitAllScreens(page, { messages: en }, () => {});
  await expect.poll(() => getPlayingUrls(page)).toHaveLength(1);
});
