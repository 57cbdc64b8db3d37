import AsyncStorage from '@react-native-async-storage/async-storage';
import { expoSoundPlayer } from '@/services/audio/expoSoundPlayer';
import type { SoundPlayer } from '@/services/audio/SoundPlayer';
import { createListeners } from '@/services/listeners';
import type { Services } from '@/services/Services';
import { MemoryAlerts } from '@/test/support/memoryAlerts';
import { createBrowserDevice } from './browserDevice';
import { browserFilePicker } from './browserFilePicker';
import { createFixedLocation, NEW_YORK } from './fixedLocation';
import { createMovableClock } from './movableClock';

const query = new URLSearchParams(window.location.search);

/** The dev panel stands in for the system's settings and its notification shade. */
export const settingsRequests = createListeners();
export const deliveries = createListeners();

export const clock = createMovableClock();
export const device = createBrowserDevice(settingsRequests.notify);
export const location = createFixedLocation(
  query.get('position') ?? NEW_YORK,
  query.get('heading') ?? '20',
);
export const alerts = new MemoryAlerts();

export function allowAlerts(granted: boolean): void {
  alerts.permission = { ...alerts.permission, granted };
}

function fireDue(): void {
  if (alerts.fireDue(clock.now(), device.isForeground()).length > 0) deliveries.notify();
}

// An address turns the plus sign of an offset into a space.
const now = query.get('now')?.replace(' ', '+');
if (now) clock.set(Date.parse(now));
allowAlerts(query.get('alerts') !== 'denied');
clock.onJump(fireDue);
setInterval(fireDue, 250);

/** A browser refuses sound until the page has been touched, so the real player waits for that. */
const player: SoundPlayer = {
  play(playback) {
    if (navigator.userActivation.hasBeenActive) return expoSoundPlayer.play(playback);
    let stop = playback.onEnd;
    const begin = (): void => void (stop = expoSoundPlayer.play(playback));
    window.addEventListener('pointerup', begin, { once: true });
    return () => {
      window.removeEventListener('pointerup', begin);
      stop();
    };
  },
};

const { scheduler, access, inbox } = alerts;
export const services: Services = {
  scheduler,
  access,
  inbox,
  location,
  player,
  device,
  filePicker: browserFilePicker,
  clock,
  storage: AsyncStorage,
};
