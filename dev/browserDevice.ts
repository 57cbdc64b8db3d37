import { directionOf } from '@/domain/language';
import type { Zone } from '@/domain/time/zone';
import type { Device } from '@/services/device/Device';
import { createListeners } from '@/services/listeners';
import { readBrowserLocale } from './browserLocale';

export interface BrowserDevice extends Device {
  setForeground(foreground: boolean): void;
  /** Overrides the browser's time zone. */
  setZone(zone: Zone): void;
  /** Presses Android's Back button. */
  pressBack(): void;
}

export function createBrowserDevice(openSettings: () => void): BrowserDevice {
  const foregroundListeners = createListeners<boolean>();
  const backListeners = createListeners();
  let foreground = true;
  let localeOverrides = {};
  return {
    locale: () => ({ ...readBrowserLocale(), ...localeOverrides }),
    setZone(zone) {
      localeOverrides = { zone };
    },
    isForeground: () => foreground,
    onForegroundChange: foregroundListeners.add,
    setForeground(next) {
      foreground = next;
      foregroundListeners.notify(next);
    },
    interceptBack: backListeners.add,
    pressBack: backListeners.notify,
    openSettings: async () => openSettings(),
    setLanguage(language) {
      document.documentElement.lang = language;
      document.documentElement.dir = directionOf(language);
    },
    tick: () => window.dispatchEvent(new Event('haptic')),
  };
}
