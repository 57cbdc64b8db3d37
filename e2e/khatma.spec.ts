import { getButton, getVisibleText, launchApp, launchOnboardedApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { createKhatmaPlan, openKhatmaForm } from './support/forms';

test.beforeEach(({ page }) => launchOnboardedApp(page));

test('progress survives a reload', async ({ page }) => {
  await createKhatmaPlan(page, '30');
  await getButton(page, 'Mark today done').click();
  await page.reload();
  await openTab(page, 'khatma');
  await expect(getVisibleText(page, '21/604')).toBeVisible();
});

test('the form accepts Arabic digits', async ({ page }) => {
  await createKhatmaPlan(page, '٦٠');
  await expect(getVisibleText(page, 'Pages 1–11')).toBeVisible();
});

test('the form rejects 366 days', async ({ page }) => {
  await createKhatmaPlan(page, '366');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 365.');
});

test('the form warns that a 40-day juz plan finishes early', async ({ page }) => {
  await openKhatmaForm(page);
  await page.getByLabel('Days to finish').fill('40');
  await page.getByRole('radio', { name: 'Juz' }).click();
  await expect(page.getByRole('alert')).toContainText('finish early');
});

test('a plan with a future start date cannot be marked', async ({ page }) => {
  await openKhatmaForm(page);
  await getButton(page, 'Start date').click();
  await page.getByRole('radio', { name: '20 January 2027' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Starts on 20 January 2027')).toBeVisible();
  await expect(getButton(page, 'Mark today done')).toBeHidden();
});

test('an overdue plan can be extended', async ({ page }) => {
  await createKhatmaPlan(page, '30');
  await launchApp(page, { now: '2027-03-01T15:00:00Z' });
  await openTab(page, 'khatma');
  await getButton(page, 'Extend').click();
  await expect(getVisibleText(page, 'Ends on 29 March 2027')).toBeVisible();
});

test('a completed plan shows a congratulation and a history entry', async ({ page }) => {
  await createKhatmaPlan(page, '1');
  await getButton(page, 'Mark today done').click();
  await expect(getVisibleText(page, 'Congratulations')).toBeVisible();
  await expect(getVisibleText(page, 'Completed on 7 January 2027')).toBeVisible();
});

// The congratulation replaces the card, which moves Start a khatma or Undo under the second tap.
for (const y of [26, 48]) {
  test(`a double tap ${y} px into Mark today done is one action`, async ({ page }) => {
    await createKhatmaPlan(page, '1');
    await launchApp(page, { now: '2027-01-09T15:00:00Z' });
    await openTab(page, 'khatma');
    await getButton(page, 'Mark today done').dblclick({ position: { x: 150, y }, delay: 60 });
    await expect(getVisibleText(page, 'Congratulations')).toBeVisible();
  });
}

test('deleting a plan requires confirmation', async ({ page }) => {
  await createKhatmaPlan(page, '30');
  await getButton(page, 'Delete plan').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(getButton(page, 'Start a khatma')).toBeVisible();
});
