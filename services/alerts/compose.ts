import type { Destination } from '@/domain/alerts/alarm';
import type { Alarm } from '@/domain/alerts/merge';
import type { AlertRecords } from '@/domain/alerts/plan';
import { MINUTE, SECOND } from '@/domain/time/instant';
import type { Localization } from '@/locales/localization';
import { getAthanSound } from '../audio/voices';
import type { Alert, AlertSound } from './AlertScheduler';
import { createEventFormatter } from './alertText';
import { CHIME_SOUND, getChannelId } from './channels';

const MAX_ATHAN_DURATION = 5 * MINUTE;
const GAP_BEFORE_NEXT_ALERT = 5 * SECOND;

function getDestination({ events }: Alarm): Destination {
  const [firstEvent] = events;
  const reminder = events.find((event) => event.kind === 'dhikr');
  const adhkar = reminder && { category: reminder.category };
  const isPrayer = firstEvent.kind === 'prayer' || firstEvent.kind === 'test';
  if (isPrayer && firstEvent.time.prayer !== 'sunrise') {
    return { screen: 'athan', prayer: firstEvent.time.prayer, ...adhkar };
  }
  const { kind } = firstEvent.kind === 'repeat' ? firstEvent.source : firstEvent;
  if (kind === 'suhoor' || kind === 'iftar' || kind === 'sighting')
    return { screen: 'ramadan', ...adhkar };
  return { screen: kind === 'dhikr' ? 'adhkar' : 'home', ...adhkar };
}

function getSound(
  { sound, events: [firstEvent] }: Alarm,
  { prayerAlerts }: AlertRecords,
): AlertSound {
  if (sound === 'chime') return CHIME_SOUND;
  if (sound === 'athan' && 'time' in firstEvent) {
    const { prayer } = firstEvent.time;
    return { type: 'athan', ...getAthanSound(prayerAlerts[prayer], prayer) };
  }
  return { type: sound === 'none' ? 'none' : 'tone' };
}

/**
 * On some Android builds a notification that is still showing mutes the next. Alarms are at least a
 * minute apart, so only a full athan can need longer than the gap.
 */
function getTimeoutMs(alarm: Alarm, nextAlarm: Alarm, sound: AlertSound): number {
  const gap = Math.max(nextAlarm.fireAt - alarm.fireAt, MINUTE) - GAP_BEFORE_NEXT_ALERT;
  return sound.type === 'athan' && !sound.isShort ? Math.max(gap, MAX_ATHAN_DURATION) : gap;
}

/** Adds text, sound and destination to the time-ordered `alarms`. */
export function composeAlerts(
  alarms: readonly Alarm[],
  records: AlertRecords,
  localization: Localization,
): Alert[] {
  const { formatForDisplay } = localization;
  const formatEvent = createEventFormatter(records.place, localization);
  return alarms.map((alarm, index) => {
    const { id, fireAt, events } = alarm;
    const nextAlarm = alarms[index + 1];
    const texts = events.map(formatEvent);
    const sound = getSound(alarm, records);
    const isWakeAlarm = events.some((event) => event.isWakeAlarm);
    return {
      id,
      kind: events[0].kind,
      fireAt,
      title: formatForDisplay(texts.map(({ title }) => title).join(' · ')),
      body: [...new Set(texts.map(({ body }) => formatForDisplay(body)))].join('\n'),
      sound,
      channelId: getChannelId(sound, isWakeAlarm ? 'alarm' : 'notification'),
      isWakeAlarm,
      timeoutMs: nextAlarm && getTimeoutMs(alarm, nextAlarm, sound),
      opens: getDestination(alarm),
    };
  });
}
