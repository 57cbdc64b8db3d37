import * as Notifications from 'expo-notifications';
import { HOUR } from '@/domain/time/instant';
import { expoNotificationEvents } from '@/services/alerts/expo/expoNotificationEvents';
import { ATHAN_PAYLOAD, buildNotificationRequest } from '@/test/support/notifications';

jest.mock('expo-notifications');

// Read before any test runs, which requires the handler to be registered at module scope.
const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
const notification = { request: buildNotificationRequest() };
const tapResponse = { actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER, notification };
const listener = jest.fn();

beforeEach(() => {
  jest.useFakeTimers({ now: ATHAN_PAYLOAD.fireAt });
  Notifications.addNotificationReceivedListener.mockReturnValue({ remove: jest.fn() });
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

test('the tap that launched the app is delivered and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapResponse);
  const unsubscribe = expoNotificationEvents.subscribe(listener);
  unsubscribe();
  expect(listener).toHaveBeenCalledWith({ type: 'tapped', alert: ATHAN_PAYLOAD });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('without a subscriber the system plays a foreground athan', async () => {
  expect(await handleNotification(notification)).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

describe('with a subscriber', () => {
  let unsubscribe;
  beforeEach(() => {
    unsubscribe = expoNotificationEvents.subscribe(listener);
  });
  afterEach(() => unsubscribe());

  test('a foreground athan is passed to the subscriber', () => {
    Notifications.addNotificationReceivedListener.mock.lastCall[0](notification);
    expect(listener).toHaveBeenCalledWith({ type: 'arrived', alert: ATHAN_PAYLOAD });
  });

  test.each([
    ['athan', false, false],
    ['tone', true, true],
    ['none', true, false],
  ])(
    'sound type "%s" gives shouldShowBanner=%s and shouldPlaySound=%s',
    async (type, shouldShowBanner, shouldPlaySound) => {
      const request = buildNotificationRequest({ sound: { type, file: 'athan_example' } });
      expect(await handleNotification({ request })).toMatchObject({
        shouldShowBanner,
        shouldPlaySound,
      });
    },
  );

  test('an athan that arrives an hour late is shown without sound', async () => {
    jest.setSystemTime(ATHAN_PAYLOAD.fireAt + HOUR);
    expect(await handleNotification(notification)).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: false,
    });
  });

  test('a foreground athan stays in the notification list', async () => {
    expect((await handleNotification(notification)).shouldShowList).toBe(true);
  });

  test.each(['stop', 'awake'])('the %s button is not reported as a tap', (actionIdentifier) => {
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
      ...tapResponse,
      actionIdentifier,
    });
    expect(listener.mock.calls).toEqual([[{ type: actionIdentifier, alert: ATHAN_PAYLOAD }]]);
  });
});
