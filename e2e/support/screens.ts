import type { Page } from '@playwright/test';
import {
  getButton,
  getPrayerRow,
  getVisibleText,
  launchApp,
  navigateBack,
  openTab,
  waitForDoubleTapTimeout,
} from './app';
import { advanceToAlarm } from './devControls';

/**
 * Navigates from a fresh install through every screen and awaits `onScreen(screenName)` on each.
 * `messages` is the locale file of the browser's language.
 */
export async function visitAllScreens(page: Page, { messages, fontScale = 1 }, onScreen) {
  const clickButton = (name) => getButton(page, name).first().click();
  const clickBack = () => navigateBack(page, messages.common.back);
  const clickNext = () => page.getByTestId('onboarding-next').click();
  async function reportScreen(screenName, expectedText) {
    await getVisibleText(page, expectedText).first().waitFor();
    await onScreen(screenName);
  }

  await launchApp(page, {
    now: '2027-02-19T11:10:05Z',
    position: '24.47,39.61',
    heading: '150',
    fontScale,
  });
  await reportScreen('onboarding-language', messages.app.tagline);
  await clickNext();
  await reportScreen('onboarding-location', messages.onboarding.locationTitle);
  await clickNext();
  await reportScreen('onboarding-alerts', messages.onboarding.alertsTitle);
  await clickNext();
  await reportScreen('home', messages.methods.UmmAlQura);

  await clickButton(messages.mute.title);
  await reportScreen('mute-dialog', messages.mute.body);
  await clickButton(messages.common.cancel);

  await getPrayerRow(page, 'maghrib').click();
  await reportScreen('prayer-alert', messages.prayerAlert.adjust);
  await clickBack();

  await openTab(page, 'qibla');
  await reportScreen('qibla', messages.qibla.right);

  await openTab(page, 'adhkar');
  await reportScreen('adhkar', messages.adhkar.categories.waking);
  await clickButton(messages.adhkar.categories.waking);
  await reportScreen('adhkar-reader', messages.adhkar.tap);
  await clickBack();
  await clickButton(messages.adhkar.categories.general);
  await reportScreen('everyday-duas', messages.adhkar.when.distress);
  await clickButton(messages.adhkar.when.distress);
  await reportScreen('dua', messages.adhkar.books.bukhari);
  await clickBack();
  await clickBack();

  await openTab(page, 'calendar');
  await reportScreen('calendar', messages.calendar.occasions.ramadan);

  await openTab(page, 'ramadan');
  await reportScreen('ramadan', messages.ramadan.toIftar);

  await openTab(page, 'khatma');
  await reportScreen('khatma-empty', messages.khatma.empty);
  await clickButton(messages.khatma.start);
  await reportScreen('khatma-form', messages.khatma.startDate);
  await clickButton(messages.common.save);
  await reportScreen('khatma-plan', messages.khatma.mark);

  await openTab(page, 'settings');
  await reportScreen('settings', messages.settings.hijriOffset);
  for (const [screenName, rowTitle, expectedText] of [
    ['language', messages.settings.language, 'Bahasa Indonesia'],
    ['method', messages.calculation.method, messages.methods.UmmAlQura],
    ['asr-school', messages.calculation.asrSchool, messages.calculation.help.Hanafi],
    ['high-latitude-rule', messages.calculation.highLatRule, messages.calculation.ruleHelp],
    ['alerts', messages.settings.alertsHelp, messages.prayerAlert.lengthHelp],
    ['hijri-calendar', messages.calendar.hijriCalendar, messages.calendar.hijriCalendar],
    ['about', messages.about.title, messages.about.promise],
  ]) {
    await clickButton(rowTitle);
    await reportScreen(screenName, expectedText);
    await clickBack();
  }

  await clickButton(messages.mosque.title);
  await reportScreen('mosque', messages.mosque.privacy);
  await clickButton(messages.mosque.import.title);
  await reportScreen('mosque-import', messages.mosque.import.help);
  await clickBack();
  await clickButton(messages.mosque.match.title);
  await reportScreen('mosque-match', messages.common.continue);
  await clickBack();
  await clickBack();

  await clickButton(messages.health.title);
  await reportScreen('alert-health', messages.health.clear);
  await clickButton(messages.health.pending);
  await reportScreen('pending-alerts', messages.alerts.prayerTitles.dhuhr);
  await clickBack();
  await clickBack();

  await clickButton(messages.place.title);
  await clickButton(messages.savedPlaces.save);
  await reportScreen('place', messages.savedPlaces.help);
  await clickButton(messages.savedPlaces.edit.replace('{{place}}', ''));
  await reportScreen('edit-place', messages.common.delete);
  await clickButton(messages.common.cancel);
  await waitForDoubleTapTimeout(page);
  await page.getByRole('textbox').fill('london');
  await reportScreen('place-search', 'Ontario');
  await clickButton(messages.place.coordinates);
  await clickButton(messages.common.save);
  await reportScreen('coordinates', messages.coordinates.empty);

  await advanceToAlarm(page, 'prayer.maghrib.2027-02-19');
  await reportScreen('athan', messages.athan.now);
}
