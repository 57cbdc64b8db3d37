import { ATHAN_LENGTHS, type AthanLength } from '@/domain/alerts/preferences';
import type { Localization } from '@/locales/localization';
import { getAthanSound, getResourceName, SUHOOR_CHIME, type Voice, VOICES } from '../audio/voices';
import type { Alert, AlertSound } from './AlertScheduler';
import type { AlertChannel, AlertSetup } from './NotificationPermissions';

/** Raise it when a channel's settings change: Android keeps an id's first settings for good. */
const CHANNEL_VERSION = 1;

export const CHIME_SOUND: AlertSound = { type: 'chime', file: SUHOOR_CHIME };

export function getChannelId(sound: AlertSound, usage: AlertChannel['usage']): string {
  return `${usage}.${'file' in sound ? getResourceName(sound) : sound.type}.v${CHANNEL_VERSION}`;
}

/** Whether `id` has the format of `getChannelId`, at any CHANNEL_VERSION. */
export function isAlertChannelId(id: string): boolean {
  return /^(notification|alarm)\.\w+\.v\d+$/.test(id);
}

function createChannel(
  name: string,
  sound: AlertSound,
  usage: AlertChannel['usage'],
): AlertChannel {
  return { id: getChannelId(sound, usage), name, sound, usage };
}

function listAthanChannels(
  voice: Voice,
  athanLength: AthanLength,
  { t, list }: Localization,
): AlertChannel[] {
  const names = {
    voice: list([t(voice.labelKey), athanLength === 'short' && t('prayerAlert.short')]),
  };
  const choice = { voiceId: voice.id, athanLength };
  const sound: AlertSound = { type: 'athan', ...getAthanSound(choice, 'dhuhr') };
  const fajrSound: AlertSound = { type: 'athan', ...getAthanSound(choice, 'fajr') };
  return [
    createChannel(t('channels.athan', names), sound, 'notification'),
    createChannel(t('channels.wakeAthan', names), fajrSound, 'alarm'),
    ...(voice.fajrFile
      ? [createChannel(t('channels.fajr', names), fajrSound, 'notification')]
      : []),
  ];
}

/** Always includes the reminders' channel: Android shows no permission prompt until one exists. */
export function getAlertSetup(alerts: readonly Alert[], localization: Localization): AlertSetup {
  const { t } = localization;
  const reminders = createChannel(t('channels.reminders'), { type: 'tone' }, 'notification');
  const allChannels = [
    reminders,
    createChannel(t('channels.muted'), { type: 'none' }, 'notification'),
    createChannel(t('ramadan.suhoorAlarm'), CHIME_SOUND, 'notification'),
    createChannel(t('channels.wake'), CHIME_SOUND, 'alarm'),
    ...VOICES.flatMap((voice) =>
      ATHAN_LENGTHS.flatMap((length) => listAthanChannels(voice, length, localization)),
    ),
  ];
  const usedIds = new Set([reminders.id, ...alerts.map(({ channelId }) => channelId)]);
  return {
    channels: allChannels.filter(({ id }) => usedIds.has(id)),
    validChannelIds: allChannels.map(({ id }) => id),
    buttonLabels: { stop: t('athan.stop'), awake: t('wake.awake') },
  };
}
