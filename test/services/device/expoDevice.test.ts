import { AppState, I18nManager } from 'react-native';
import { expoDevice } from '@/services/device/expoDevice';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'ar-EG' }],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 7, timeZone: 'Africa/Cairo' }],
}));

test('locale converts the values from expo-localization', () => {
  expect(expoDevice.locale()).toEqual({
    languageTags: ['ar-EG'],
    clock24: false,
    firstWeekday: 6,
    zone: 'Africa/Cairo',
  });
});

test.each([
  ['ur', true],
  ['en', false],
])('language %s sets allowRTL and forceRTL to %s', (language, expected) => {
  const allowSpy = jest.spyOn(I18nManager, 'allowRTL');
  const forceSpy = jest.spyOn(I18nManager, 'forceRTL');
  expoDevice.setLanguage(language);
  expect([allowSpy.mock.lastCall, forceSpy.mock.lastCall]).toEqual([[expected], [expected]]);
});

test('the iOS "inactive" state is not a foreground change', () => {
  const listener = jest.fn();
  expoDevice.onForegroundChange(listener);
  const emitState = AppState.addEventListener.mock.lastCall[1];
  for (const state of ['inactive', 'background', 'active']) emitState(state);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
