import { buildRows, buildWorkbook, formatSheetXml } from '@/scripts/mosque/sampleTables';
import { NEW_YORK } from '@/test/support/localities';
import {
  getButton,
  getPrayerRow,
  getVisibleText,
  launchOnboardedApp,
  openTab,
  waitForDoubleTapTimeout,
} from './support/app';
import { getAlarmTime, waitForAlarm } from './support/devControls';
import { expect, test } from './support/fixtures';

const ASR_ALARM_ID = 'prayer.asr.2027-01-07';
/** Asr on 7 January is 15:04, where a fresh install has 14:27. */
const JANUARY = buildRows(NEW_YORK, '2027-01-01', 31, { asrSchool: 'Hanafi' });
const MOSQUE_ASR = '2027-01-07T20:04:00.000Z';
const FILES = {
  'january.csv': JANUARY.join('\n'),
  'january.xlsx': buildWorkbook({ January: formatSheetXml(JANUARY) }),
};

async function openMosque(page) {
  await openTab(page, 'settings');
  await getButton(page, 'Match my mosque').click();
}

async function pickFile(page, name, contents) {
  await openMosque(page);
  await getButton(page, 'Import a timetable').click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
}

test.beforeEach(({ page }) => launchOnboardedApp(page));

for (const [name, contents] of Object.entries(FILES)) {
  test(`${name} changes Home and the pending alarms, and survives a reload`, async ({ page }) => {
    await pickFile(page, name, contents);
    await page.getByLabel('Mosque’s name').fill('Al-Noor');
    expect(await waitForAlarm(page, ASR_ALARM_ID)).not.toBe(MOSQUE_ASR);

    await getButton(page, 'Save').click();
    await expect(getPrayerRow(page, 'asr')).toHaveAccessibleName(/15:04/);
    await expect.poll(() => getAlarmTime(page, ASR_ALARM_ID)).toBe(MOSQUE_ASR);

    await page.reload();
    await expect(getPrayerRow(page, 'asr')).toHaveAccessibleName(/15:04/);
    await expect(getVisibleText(page, 'Al-Noor')).toBeVisible();
    await expect.poll(() => getAlarmTime(page, ASR_ALARM_ID)).toBe(MOSQUE_ASR);
  });
}

test('a PDF is refused, and typing its times changes the alarms instead', async ({ page }) => {
  await pickFile(page, 'january.pdf', '%PDF-1.7');
  await expect(getVisibleText(page, 'A PDF or a picture can’t be imported')).toBeVisible();
  await getButton(page, 'Type today’s times').click();
  await page.getByRole('textbox', { name: 'Asr' }).fill('304');
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'Hanafi')).toBeVisible();
  await waitForDoubleTapTimeout(page);
  await getButton(page, 'Save').click();
  await expect.poll(() => getAlarmTime(page, ASR_ALARM_ID)).toBe(MOSQUE_ASR);
});
