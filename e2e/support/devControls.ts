import type { Page } from '@playwright/test';
import { expect } from './fixtures';

/** Calls `window.dev[controlName](argument)` in the page. */
export function callDevControl(page: Page, controlName, argument?) {
  return page.evaluate(([name, value]) => window.dev[name](value), [controlName, argument]);
}

/** Returns the ISO fire time of the pending alarm `id`, or undefined if it is not pending. */
export async function getAlarmTime(page: Page, id) {
  const alarms = await callDevControl(page, 'pending');
  const alarm = alarms.find((candidate) => candidate.id === id);
  return alarm && new Date(alarm.fireAt).toISOString();
}

export async function waitForAlarm(page: Page, id) {
  await expect.poll(() => getAlarmTime(page, id)).toBeDefined();
  return getAlarmTime(page, id);
}

/** Sets the clock to the fire time of the pending alarm `id`. */
export async function advanceToAlarm(page: Page, id) {
  await callDevControl(page, 'setNow', await waitForAlarm(page, id));
}

/** Backgrounds the app, sets the device position to `position` ("lat,lng") and resumes the app. */
export async function resumeAtPosition(page: Page, position) {
  await callDevControl(page, 'setForeground', false);
  await callDevControl(page, 'setPosition', position);
  await callDevControl(page, 'setForeground', true);
}
