import type { Routes } from '@/constants/routes';
import { isTooLate } from '@/domain/alerts/alarm';
import type { AppServices } from '../appServices';
import type { Unsubscribe } from '../listeners';
import type { AlertDelivery } from './AlertInbox';

export interface Opening {
  alert: AlertDelivery['alert'];
  play: Routes['Athan']['play'];
}

/** Turns arrivals and taps into screens to open: each tap once, and no sound for an old athan. */
export function followDeliveries(
  { inbox, store, clock }: AppServices,
  open: (opening: Opening) => void,
): Unsubscribe {
  return inbox.subscribe(async ({ how, alert }) => {
    const onTime = !isTooLate(alert.fireAt, clock.now());
    const file = onTime && alert.sound.type === 'athan' ? alert.sound.file : null;
    if (how === 'arrived') {
      if (file) open({ alert, play: { file, occasion: 'automatic' } });
      return;
    }

    const tap = `${alert.id}@${alert.fireAt}`;
    if (store.get('lastTap') === tap) return;
    void store.set({ lastTap: tap });
    // The notification's own sound ends with it. If that fails, the screen still has to open.
    await inbox.dismiss(alert.id).catch(() => undefined);
    open({ alert, play: file ? { file, occasion: 'tapped' } : null });
  });
}
