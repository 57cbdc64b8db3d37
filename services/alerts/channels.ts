import type { TFunction } from 'i18next';
import { SUHOOR_CHIME, VOICES } from '../audio/voices';
import type { AlertChannel, AlertSetup } from './AlertAccess';
import type { Alert, AlertSound } from './AlertScheduler';

/** Raise it when a channel's settings change: Android keeps an id's first settings for good. */
const CHANNEL_VERSION = 1;

export function channelIdOf(sound: AlertSound, usage: AlertChannel['usage']): string {
  return `${usage}.${'file' in sound ? sound.file : sound.type}.v${CHANNEL_VERSION}`;
}

/** Whether `id` has the format of `channelIdOf`, at any CHANNEL_VERSION. */
export function isAlertChannelId(id: string): boolean {
  return /^(notification|alarm)\.\w+\.v\d+$/.test(id);
}

function channel(name: string, sound: AlertSound, usage: AlertChannel['usage']): AlertChannel {
  return { id: channelIdOf(sound, usage), name, sound, usage };
}

function athanChannels(t: TFunction): AlertChannel[] {
  return VOICES.flatMap(({ labelKey, file, fajrFile }) => {
    const voice = t(labelKey);
    const fajr: AlertSound = { type: 'athan', file: fajrFile ?? file };
    return [
      channel(t('channels.athan', { voice }), { type: 'athan', file }, 'notification'),
      ...(fajrFile ? [channel(t('channels.fajr', { voice }), fajr, 'notification')] : []),
      channel(t('channels.suhoorAthan', { voice }), fajr, 'alarm'),
    ];
  });
}

/** The reminders' channel is always made: Android shows no permission prompt until there is one. */
export function setupFor(alerts: readonly Alert[], t: TFunction): AlertSetup {
  const reminders = channel(t('channels.reminders'), { type: 'tone' }, 'notification');
  const all = [
    reminders,
    channel(t('channels.muted'), { type: 'none' }, 'notification'),
    channel(t('ramadan.suhoorAlarm'), { type: 'chime', file: SUHOOR_CHIME }, 'alarm'),
    ...athanChannels(t),
  ];
  const used = new Set([reminders.id, ...alerts.map(({ channelId }) => channelId)]);
  return {
    channels: all.filter(({ id }) => used.has(id)),
    validChannelIds: all.map(({ id }) => id),
    stopLabel: t('athan.stop'),
  };
}
