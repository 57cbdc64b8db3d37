import { VOICES } from '@/services/audio/voices';
import {
  completeOnboarding,
  getButton,
  getPrayerRow,
  getVisibleText,
  launchApp,
  navigateBack,
  openTab,
  waitForDoubleTapTimeout,
} from './support/app';
import { getPlayingUrls, trackAudio } from './support/audio';
import { advanceToAlarm, callDevControl } from './support/devControls';
import { expect, test } from './support/fixtures';

const DHUHR_ID = 'prayer.dhuhr.2027-01-07';

async function expectPlayingFiles(page, files) {
  await expect
    .poll(() => getPlayingUrls(page))
    .toEqual(files.map((file) => expect.stringContaining(file)));
}

test.beforeEach(async ({ page }) => {
  await trackAudio(page);
  await launchApp(page);
  await completeOnboarding(page);
});

test.describe('while the athan plays after a jump to the next prayer', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Dev panel').click();
    await getButton(page, 'Jump to the next prayer').click();
    await expectPlayingFiles(page, [VOICES[0].file]);
  });

  test('Stop silences it and keeps the screen open', async ({ page }) => {
    await getButton(page, 'Stop').click();
    await expectPlayingFiles(page, []);
    await expect(page.getByTestId('athan-screen')).toBeVisible();
  });

  test('Dismiss silences it and closes the screen', async ({ page }) => {
    await getButton(page, 'Dismiss').click();
    await expectPlayingFiles(page, []);
    await expect(page.getByTestId('athan-screen')).toBeHidden();
  });

  test('a double tap on Dismiss does not open the tab beneath it', async ({ page }) => {
    await getButton(page, 'Dismiss').dblclick({ delay: 60 });
    await expect(page.getByTestId('tab-home')).toHaveAttribute('aria-selected', 'true');
  });

  test('the next athan replaces it on the open screen', async ({ page }) => {
    await advanceToAlarm(page, 'prayer.fajr.2027-01-08');
    await expectPlayingFiles(page, [VOICES[0].fajrFile]);
    await expect(page.getByTestId('athan-screen')).toContainText('Fajr');
  });

  test('After-prayer adhkar starts a new round after each prayer', async ({ page }) => {
    await getButton(page, 'After-prayer adhkar').click();
    await waitForDoubleTapTimeout(page);
    await getButton(page, 'Count: 0 of 3').click();
    await getButton(page, 'Count: 1 of 3').waitFor();
    await advanceToAlarm(page, 'prayer.asr.2027-01-07');
    await getButton(page, 'After-prayer adhkar').click();
    await expect(getButton(page, 'Count: 0 of 3')).toBeVisible();
  });
});

test('a tap three hours late opens the screen without sound', async ({ page }) => {
  await callDevControl(page, 'setForeground', false);
  await advanceToAlarm(page, DHUHR_ID);
  await callDevControl(page, 'setNow', '2027-01-07T20:03:00Z');
  await callDevControl(page, 'tap', DHUHR_ID);

  await expect(getVisibleText(page, 'It was time for')).toBeVisible();
  await expect(getButton(page, 'Stop')).toBeDisabled();
});

test('on a silenced phone a tap plays nothing until Play is pressed', async ({ page }) => {
  await callDevControl(page, 'setSilent', true);
  await callDevControl(page, 'setForeground', false);
  await advanceToAlarm(page, DHUHR_ID);
  await callDevControl(page, 'tap', DHUHR_ID);
  await expect(getButton(page, 'Stop')).toBeDisabled();

  await getButton(page, 'Play').click();
  await expectPlayingFiles(page, [VOICES[0].file]);
});

test('Test athan arrives as a notification and plays', async ({ page }) => {
  await openTab(page, 'settings');
  await getButton(page, 'Test athan').click();
  await expectPlayingFiles(page, [VOICES[0].file]);
  expect(await callDevControl(page, 'delivered')).toMatchObject([{ id: 'test' }]);
});

test('leaving the screen stops a voice preview', async ({ page }) => {
  await getPrayerRow(page, 'asr').click();
  await getButton(page, 'Preview').nth(1).click();
  await expectPlayingFiles(page, [VOICES[1].file]);
  await navigateBack(page);
  await expectPlayingFiles(page, []);
});

test('a three-hour mute ends with the app in the background', async ({ page }) => {
  await getButton(page, 'Mute alerts').click();
  await getButton(page, 'For 3 hours').click();
  await callDevControl(page, 'setForeground', false);
  await advanceToAlarm(page, 'prayer.asr.2027-01-07');
  expect(await callDevControl(page, 'delivered')).toMatchObject([
    { sound: false },
    { sound: VOICES[0].file },
  ]);
});
