import { isTooLate } from '@/domain/alerts/alarm';
import { loadLocalization } from '@/locales/localization';
import { markAwake } from '../actions/alerts';
import type { AppServices } from '../appServices';
import type { Unsubscribe } from '../listeners';
import { dismissAlert, handleAlertButton } from './alertButtons';
import type { DeliveredAlert } from './NotificationEvents';

export interface NavigationRequest {
  alert: DeliveredAlert;
  /** Whether the Athan screen must stay on top, because its athan is playing. */
  keepsAthanScreen: boolean;
}

function getAlertKey({ id, fireAt }: DeliveredAlert): string {
  return `${id}@${fireAt}`;
}

/** Turns arrivals and taps into playback and navigation. Each athan plays at most once. */
export function followDeliveries(
  services: AppServices,
  navigate: (request: NavigationRequest) => void,
): Unsubscribe {
  const { notifications, playback, store, clock } = services;
  let lastPlayedKey: string | null = null;

  function isAthanPlaying(): boolean {
    const current = playback.getCurrent();
    if (!current?.alertId || current.alertId === 'test') return false;
    return !isTooLate(current.startedAt, clock.now());
  }

  async function openAlert(alert: DeliveredAlert): Promise<void> {
    const { t } = await loadLocalization(store.get('settings'));
    const { id, kind, fireAt, sound } = alert;
    const isPlayable =
      sound.type === 'athan' &&
      !isTooLate(fireAt, clock.now()) &&
      getAlertKey(alert) !== lastPlayedKey;
    const keepsAthanScreen = isAthanPlaying() && (!isPlayable || kind === 'test');
    if (isPlayable && !keepsAthanScreen) {
      lastPlayedKey = getAlertKey(alert);
      playback.play({ sound, occasion: 'alert', title: t('prayerAlert.athan'), alertId: id });
    }
    navigate({ alert, keepsAthanScreen });
  }

  async function handleTap(alert: DeliveredAlert): Promise<void> {
    if (store.get('lastTap') === getAlertKey(alert)) return;
    void store.set({ lastTap: getAlertKey(alert) });
    void markAwake(store, clock.now());
    await dismissAlert(services, alert.id);
    await openAlert(alert);
  }

  return notifications.subscribe(({ type, alert }) => {
    if (type === 'tapped') void handleTap(alert);
    else if (type !== 'arrived') void handleAlertButton(services, type, alert.id);
    else if (alert.sound.type === 'athan' && !isTooLate(alert.fireAt, clock.now()))
      void openAlert(alert);
  });
}
