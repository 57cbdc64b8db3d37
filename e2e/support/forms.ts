import type { Page } from '@playwright/test';
import { getButton, openTab } from './app';

/** Opens the coordinate form from the place screen, fills it and saves. */
export async function submitCoordinates(page: Page, latitude, longitude, zone) {
  await getButton(page, 'Enter coordinates').click();
  await page.getByLabel('Latitude').fill(latitude);
  await page.getByLabel('Longitude').fill(longitude);
  await page.getByLabel('Time zone').fill(zone);
  await getButton(page, 'Save').click();
}

export async function openKhatmaForm(page: Page) {
  await openTab(page, 'khatma');
  await getButton(page, 'Start a khatma').click();
}

export async function createKhatmaPlan(page: Page, targetDays) {
  await openKhatmaForm(page);
  await page.getByLabel('Days to finish').fill(targetDays);
  await getButton(page, 'Save').click();
}
