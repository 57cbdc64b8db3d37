import { directionOf } from '@/domain/language';
import type { Device } from '@/services/device/Device';
import { createListeners } from '@/services/listeners';
import { readBrowserLocale } from './browserLocale';

export interface BrowserDevice extends Device {
  setForeground(foreground: boolean): void;
}

export function createBrowserDevice(openSettings: () => void): BrowserDevice {
  const changes = createListeners<boolean>();
  let foreground = true;
  return {
    locale: readBrowserLocale,
    isForeground: () => foreground,
    onForegroundChange: changes.add,
    setForeground(next) {
      foreground = next;
      changes.notify(next);
    },
    openSettings: async () => openSettings(),
    setLanguage(language) {
      document.documentElement.lang = language;
      document.documentElement.dir = directionOf(language);
    },
    tick: () => window.dispatchEvent(new Event('haptic')),
  };
}
