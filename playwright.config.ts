import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './scripts/chromium';

const EXPORT_PORT = 8092;
export const DEV_SERVER_PORT = 8093;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: [
    { command: `npm run serve:dev -- --port ${EXPORT_PORT}`, port: EXPORT_PORT },
    {
      command: `npm run dev -- --port ${DEV_SERVER_PORT}`,
      port: DEV_SERVER_PORT,
      env: { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
});
