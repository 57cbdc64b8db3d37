import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import appConfig from '@/app.json';
import { getResourceName } from '../../audio/voices';
import type { NotificationPermissions, AlertChannel, AlertSetup } from '../NotificationPermissions';
import { isAlertChannelId } from '../channels';
import { CATEGORY_BUTTONS } from '../categories';

/** NotificationManager.INTERRUPTION_FILTER_ALL. Each greater value is a Do Not Disturb mode. */
const INTERRUPTION_FILTER_ALL = 1;

interface AndroidPermissionDetails {
  interruptionFilter?: number;
  /** Added by patches/expo-notifications. */
  canScheduleExactAlarms?: boolean;
}

function getChannelSettings({
  name,
  sound,
  usage,
}: AlertChannel): Notifications.NotificationChannelInput {
  const { ALARM, NOTIFICATION } = Notifications.AndroidAudioUsage;
  return {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: sound.type !== 'none',
    audioAttributes: { usage: usage === 'alarm' ? ALARM : NOTIFICATION },
    // With no `sound` key a channel has the default tone.
    ...(sound.type !== 'tone' && { sound: 'file' in sound ? getResourceName(sound) : null }),
  };
}

async function prepareChannels({ channels, validChannelIds }: AlertSetup): Promise<void> {
  await Promise.all(
    channels.map((channel) =>
      Notifications.setNotificationChannelAsync(channel.id, getChannelSettings(channel)),
    ),
  );
  for (const { id } of await Notifications.getNotificationChannelsAsync()) {
    // Libraries own channels too: expo-audio's playback service needs its own while an athan plays.
    const isObsolete = isAlertChannelId(id) && !validChannelIds.includes(id);
    if (isObsolete) await Notifications.deleteNotificationChannelAsync(id);
  }
}

async function listSilentChannelIds(): Promise<string[]> {
  return (await Notifications.getNotificationChannelsAsync())
    .filter(
      ({ importance, sound }) => importance < Notifications.AndroidImportance.DEFAULT || !sound,
    )
    .map(({ id }) => id);
}

export const expoNotificationPermissions: NotificationPermissions = {
  async prepare(setup) {
    if (Platform.OS === 'android') await prepareChannels(setup);
    for (const [category, buttons] of Object.entries(CATEGORY_BUTTONS)) {
      const actions = buttons.map((button) => ({
        identifier: button,
        buttonTitle: setup.buttonLabels[button],
        // Android runs a background task without an unlock. On iOS only opening the app reaches JS.
        options: { opensAppToForeground: Platform.OS === 'ios' },
      }));
      await Notifications.setNotificationCategoryAsync(category, actions);
    }
  },

  async read() {
    const { granted, canAskAgain, ios, android } = await Notifications.getPermissionsAsync();
    const { interruptionFilter, canScheduleExactAlarms }: AndroidPermissionDetails = android ?? {};
    return {
      granted,
      canAsk: !granted && canAskAgain,
      soundsOn: ios?.allowsSound ?? null,
      blockedChannelIds: Platform.OS === 'android' ? await listSilentChannelIds() : null,
      exactAlarmsOn: canScheduleExactAlarms ?? true,
      doNotDisturbOn:
        interruptionFilter === undefined ? null : interruptionFilter > INTERRUPTION_FILTER_ALL,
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

  openDoNotDisturbSettings: () => Linking.sendIntent('android.settings.ZEN_MODE_PRIORITY_SETTINGS'),
};
