import { directionOf } from '@/domain/language';
import type { Device } from '@/services/device/Device';
import { readLocale } from '@/services/device/expoLocale';
import { createListeners } from '@/services/listeners';

export interface BrowserDevice extends Device {
  setForeground(foreground: boolean): void;
}

export function createBrowserDevice(openSettings: () => void): BrowserDevice {
  const changes = createListeners<boolean>();
  let foreground = true;
  return {
    locale: readLocale,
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
