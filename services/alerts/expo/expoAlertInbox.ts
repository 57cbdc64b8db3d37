import * as Notifications from 'expo-notifications';
import { isTooLate } from '@/domain/alerts/alarm';
import type { AlertInbox } from '../AlertInbox';
import { payloadOf, STOP_ACTION } from './payload';

let subscribers = 0;

// The system shows nothing in the foreground unless this answers within 3 s, so it awaits nothing.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const alert = payloadOf(request);
    const athan = alert?.sound.type === 'athan';
    const late = athan && isTooLate(alert.fireAt, Date.now());
    // While the app is starting nobody listens, so the system has to sound the athan.
    const shown = !athan || late || subscribers === 0;
    return {
      shouldShowBanner: shown,
      shouldShowList: shown,
      shouldPlaySound: shown && !late && alert?.sound.type !== 'none',
      shouldSetBadge: false,
    };
  },
});

export const expoAlertInbox: AlertInbox = {
  subscribe(listener) {
    function respond({ actionIdentifier, notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const alert = payloadOf(notification.request);
      if (!alert) return;
      if (actionIdentifier === STOP_ACTION) void Notifications.dismissNotificationAsync(alert.id);
      else listener({ how: 'tapped', alert });
    }

    subscribers++;
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(respond),
      Notifications.addNotificationReceivedListener(({ request }) => {
        const alert = payloadOf(request);
        if (alert) listener({ how: 'arrived', alert });
      }),
    ];
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) respond(launchTap);

    return () => {
      subscribers--;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },

  dismiss: (id) => Notifications.dismissNotificationAsync(id),
};
