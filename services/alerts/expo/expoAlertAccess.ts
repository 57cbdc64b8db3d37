import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import appConfig from '@/app.json';
import type { AlertAccess, AlertChannel, AlertSetup } from '../AlertAccess';
import { isAlertChannelId } from '../channels';
import { ATHAN_CATEGORY, STOP_ACTION } from './payload';

/** From Android 13 the app holds USE_EXACT_ALARM, which the user cannot withdraw. */
const ANDROID_12_API_LEVELS = [31, 32];

function settingsFor({ name, sound, usage }: AlertChannel): Notifications.NotificationChannelInput {
  const { ALARM, NOTIFICATION } = Notifications.AndroidAudioUsage;
  return {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: sound.type !== 'none',
    audioAttributes: { usage: usage === 'alarm' ? ALARM : NOTIFICATION },
    // With no `sound` key a channel has the default tone.
    ...(sound.type !== 'tone' && { sound: 'file' in sound ? sound.file : null }),
  };
}

async function prepareChannels({ channels, validChannelIds }: AlertSetup): Promise<void> {
  await Promise.all(
    channels.map((channel) =>
      Notifications.setNotificationChannelAsync(channel.id, settingsFor(channel)),
    ),
  );
  for (const { id } of await Notifications.getNotificationChannelsAsync()) {
    // Libraries own channels too: expo-audio's playback service needs its own while an athan plays.
    const isObsolete = isAlertChannelId(id) && !validChannelIds.includes(id);
    if (isObsolete) await Notifications.deleteNotificationChannelAsync(id);
  }
}

async function silentChannelIds(): Promise<string[]> {
  return (await Notifications.getNotificationChannelsAsync())
    .filter(
      ({ importance, sound }) => importance < Notifications.AndroidImportance.DEFAULT || !sound,
    )
    .map(({ id }) => id);
}

export const expoAlertAccess: AlertAccess = {
  async prepare(setup) {
    if (Platform.OS === 'android') await prepareChannels(setup);
    // An action that does not open the app reaches no listener once the app is dead.
    await Notifications.setNotificationCategoryAsync(ATHAN_CATEGORY, [
      {
        identifier: STOP_ACTION,
        buttonTitle: setup.stopLabel,
        options: { opensAppToForeground: true },
      },
    ]);
  },

  async read() {
    const { granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
    return {
      granted,
      canAsk: !granted && canAskAgain,
      soundsOn: ios?.allowsSound ?? null,
      blockedChannelIds: Platform.OS === 'android' ? await silentChannelIds() : null,
      exactAlarmsRevocable:
        Platform.OS === 'android' && ANDROID_12_API_LEVELS.includes(Platform.Version),
    };
  },

  async request() {
    // `status` will not do: Android 13 reports "denied" before it has ever asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) return;
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  openChannelSettings: (channelId) =>
    Linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
      { key: 'android.provider.extra.APP_PACKAGE', value: appConfig.expo.android.package },
      { key: 'android.provider.extra.CHANNEL_ID', value: channelId },
    ]),

  openExactAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
};
