import { test as baseTest, expect } from '@playwright/test';

/** Fails any test during which the page logs an error or requests another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const errors = [];
    const externalUrls = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    page.on('websocket', (socket) => {
      if (new URL(socket.url()).host !== new URL(baseURL).host) externalUrls.push(socket.url());
    });
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      },
    );

    await runTest(page);

    expect(errors).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});

export { expect };
