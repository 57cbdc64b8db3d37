import * as Notifications from 'expo-notifications';
import { isTooLate } from '@/domain/alerts/alarm';
import { ALERT_BUTTONS, type AlertButton, type NotificationEvents } from '../NotificationEvents';
import { parsePayload } from './payload';

let subscriberCount = 0;

// The system shows nothing in the foreground unless this answers within 3 s, so it awaits nothing.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const alert = parsePayload(request);
    const isAthan = alert?.sound.type === 'athan';
    const isLate = isAthan && isTooLate(alert.fireAt, Date.now());
    // While the app is starting there is no subscriber, so the system has to sound the athan.
    const isPlayedByApp = isAthan && !isLate && subscriberCount > 0;
    return {
      shouldShowBanner: !isPlayedByApp,
      shouldShowList: true,
      shouldPlaySound: !isPlayedByApp && !isLate && alert?.sound.type !== 'none',
      shouldSetBadge: false,
    };
  },
});

export function getPressedButton({
  actionIdentifier,
}: Notifications.NotificationResponse): AlertButton | undefined {
  return ALERT_BUTTONS.find((button) => button === actionIdentifier);
}

export const expoNotificationEvents: NotificationEvents = {
  subscribe(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const alert = parsePayload(response.notification.request);
      if (alert) listener({ type: getPressedButton(response) ?? 'tapped', alert });
    }

    subscriberCount++;
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleResponse),
      Notifications.addNotificationReceivedListener(({ request }) => {
        const alert = parsePayload(request);
        if (alert) listener({ type: 'arrived', alert });
      }),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);

    return () => {
      subscriberCount--;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },

  async listPresented() {
    const presented = await Notifications.getPresentedNotificationsAsync();
    return presented.flatMap(({ request }) => parsePayload(request) ?? []);
  },

  dismiss: (id) => Notifications.dismissNotificationAsync(id),
};
