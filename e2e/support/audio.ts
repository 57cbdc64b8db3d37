import type { Page } from '@playwright/test';

/** Records each media element that plays. Call it before the app loads. */
export async function trackAudio(page: Page) {
  await page.addInitScript(() => {
    window.playedElements = new Set();
    const originalPlay = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      window.playedElements.add(this);
      return originalPlay.call(this);
    };
  });
}

/** Returns the URLs of the media elements that are unpaused and past time 0. */
export function getPlayingUrls(page: Page) {
  return page.evaluate(() =>
    [...window.playedElements]
      .filter((element) => !element.paused && element.currentTime > 0)
      .map((element) => element.src),
  );
}
