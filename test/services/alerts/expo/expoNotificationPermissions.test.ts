import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { expoNotificationPermissions } from '@/services/alerts/expo/expoNotificationPermissions';
import { setPlatform } from '@/test/support/platform';

jest.mock('expo-notifications');

const { AndroidAudioUsage, AndroidImportance } = Notifications;
const CHANNEL = {
  id: 'current',
  name: 'Athan',
  sound: { type: 'athan', file: 'athan_example' },
  usage: 'notification',
};

async function prepareChannel(overrides = {}) {
  await expoNotificationPermissions.prepare({
    channels: [{ ...CHANNEL, ...overrides }],
    validChannelIds: ['current', 'notification.unused.v1'],
    buttonLabels: { stop: 'Stop', awake: 'I’m awake' },
  });
  return Notifications.setNotificationChannelAsync.mock.lastCall?.[1];
}

beforeEach(() => {
  Notifications.getNotificationChannelsAsync.mockResolvedValue([]);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  test('an athan channel has high importance and follows the ringer', async () => {
    await prepareChannel();
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('current', {
      name: 'Athan',
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
      audioAttributes: { usage: AndroidAudioUsage.NOTIFICATION },
      sound: 'athan_example',
    });
  });

  test('a short athan channel has the opening clip as its sound', async () => {
    const channel = await prepareChannel({ sound: { ...CHANNEL.sound, isShort: true } });
    expect(channel.sound).toBe('athan_example_short');
  });

  test('an alarm channel uses the alarm volume', async () => {
    expect((await prepareChannel({ usage: 'alarm' })).audioAttributes).toEqual({
      usage: AndroidAudioUsage.ALARM,
    });
  });

  test('a silent channel has sound: null', async () => {
    expect((await prepareChannel({ sound: { type: 'none' } })).sound).toBeNull();
  });

  test('a default-tone channel has no sound key', async () => {
    expect(await prepareChannel({ sound: { type: 'tone' } })).not.toHaveProperty('sound');
  });

  test('only channels outside validChannelIds are deleted', async () => {
    Notifications.getNotificationChannelsAsync.mockResolvedValue([
      { id: 'notification.unused.v1' },
      { id: 'notification.obsolete.v1' },
    ]);
    await prepareChannel();
    expect(Notifications.deleteNotificationChannelAsync.mock.calls).toEqual([
      ['notification.obsolete.v1'],
    ]);
  });

  test('an alarm channel of an earlier version is deleted', async () => {
    Notifications.getNotificationChannelsAsync.mockResolvedValue([
      { id: 'alarm.suhoor_chime_1.v0' },
    ]);
    await prepareChannel();
    expect(Notifications.deleteNotificationChannelAsync.mock.calls).toEqual([
      ['alarm.suhoor_chime_1.v0'],
    ]);
  });

  test('the channel of expo-audio’s playback service is not deleted', async () => {
    Notifications.getNotificationChannelsAsync.mockResolvedValue([{ id: 'expo_audio_channel' }]);
    await prepareChannel();
    expect(Notifications.deleteNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test('read reports blocked and silenced channels', async () => {
    Notifications.getNotificationChannelsAsync.mockResolvedValue([
      { id: 'audible', importance: AndroidImportance.HIGH, sound: 'custom' },
      { id: 'blocked', importance: AndroidImportance.NONE, sound: 'custom' },
      { id: 'silenced', importance: AndroidImportance.HIGH, sound: null },
    ]);
    expect((await expoNotificationPermissions.read()).blockedChannelIds).toEqual([
      'blocked',
      'silenced',
    ]);
  });

  test.each([
    [{ canScheduleExactAlarms: false }, { exactAlarmsOn: false }],
    [{ canScheduleExactAlarms: true }, { exactAlarmsOn: true }],
    [{ interruptionFilter: 1 }, { doNotDisturbOn: false }],
    [{ interruptionFilter: 2 }, { doNotDisturbOn: true }],
  ])('the details %j read as %j', async (android, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, android });
    expect(await expoNotificationPermissions.read()).toMatchObject(expected);
  });

  test('the buttons do not open the app', async () => {
    await prepareChannel();
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('wake', [
      { identifier: 'awake', buttonTitle: 'I’m awake', options: { opensAppToForeground: false } },
      { identifier: 'stop', buttonTitle: 'Stop', options: { opensAppToForeground: false } },
    ]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'with status "denied" and canAskAgain=%s, request prompts %d times',
    async (canAskAgain, expected) => {
      Notifications.getPermissionsAsync.mockResolvedValue({
        status: 'denied',
        granted: false,
        canAskAgain,
      });
      await expoNotificationPermissions.request();
      expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expected);
    },
  );

  test('openChannelSettings sends the package and channel id', async () => {
    await expoNotificationPermissions.openChannelSettings('current');
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
      [
        { key: 'android.provider.extra.APP_PACKAGE', value: 'app.mizwala' },
        { key: 'android.provider.extra.CHANNEL_ID', value: 'current' },
      ],
    );
  });
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test('no channel is created', async () => {
    await prepareChannel();
    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test('the Stop action opens the app', async () => {
    await prepareChannel();
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('athan', [
      { identifier: 'stop', buttonTitle: 'Stop', options: { opensAppToForeground: true } },
    ]);
  });

  test('read reports that sounds are off', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      granted: true,
      ios: { allowsSound: false },
    });
    expect(await expoNotificationPermissions.read()).toMatchObject({
      soundsOn: false,
      blockedChannelIds: null,
    });
  });
});
