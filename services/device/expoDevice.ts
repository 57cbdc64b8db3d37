import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AppState, BackHandler, I18nManager, Linking } from 'react-native';
import { directionOf } from '@/domain/language';
import type { Device } from './Device';
import { readLocale } from './expoLocale';

export const expoDevice: Device = {
  locale: readLocale,

  // iOS is only "inactive" under a system prompt, with the app still on screen.
  isForeground: () => AppState.currentState !== 'background',

  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },

  interceptBack(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),

  setLanguage(language) {
    const rtl = directionOf(language) === 'rtl';
    // Both are needed: forceRTL(false) alone does not undo a right-to-left system language.
    I18nManager.allowRTL(rtl);
    I18nManager.forceRTL(rtl);
  },

  tick: () => void impactAsync(ImpactFeedbackStyle.Light),
};
