import type { Destination } from '@/domain/alerts/alarm';
import { type Alarm, type AlertRecords, wakesForSuhoor } from '@/domain/alerts/plan';
import type { Reason } from '@/domain/alerts/reasons';
import { MINUTE } from '@/domain/time/instant';
import type { Localization } from '@/locales/localization';
import { athanFile, SUHOOR_CHIME } from '../audio/voices';
import type { Alert, AlertSound } from './AlertScheduler';
import { channelIdOf } from './channels';

function titleOf(reason: Reason, { t }: Localization): string {
  if (reason.kind === 'renew') return t('alerts.renewTitle');
  if (reason.kind === 'dhikr') return t(`adhkar.reminder.${reason.category}`);
  if (reason.kind === 'test') return t('health.test');
  if (reason.kind === 'iftar') return t('alerts.iftar');

  const count = (reason.time.at - reason.fireAt) / MINUTE;
  const time = count > 0 ? t('units.minutes', { count }) : '';
  if (reason.kind === 'suhoor')
    return count ? t('alerts.suhoor', { time }) : t('alerts.suhoorOver');
  const prayer = t(`prayers.${reason.time.prayer}`);
  if (reason.kind === 'pre') return t('alerts.pre', { prayer, time });
  return reason.time.prayer === 'sunrise' ? prayer : t('alerts.prayer', { prayer });
}

function bodyOf(reason: Reason, { place }: AlertRecords, words: Localization): string {
  if (reason.kind === 'renew') return words.t('alerts.renewBody');
  const when =
    reason.kind === 'dhikr'
      ? words.time(reason.fireAt, place.timezone)
      : `${words.t(`prayers.${reason.time.prayer}`)} ${words.time(reason.time.at, place.timezone)}`;
  return `${when} · ${words.place(place)}`;
}

function destinationOf(reason: Reason): Destination {
  if (reason.kind === 'dhikr') return { screen: 'adhkar', category: reason.category };
  if (reason.kind === 'suhoor' || reason.kind === 'iftar') return { screen: 'ramadan' };
  const calls =
    (reason.kind === 'prayer' || reason.kind === 'test') && reason.time.prayer !== 'sunrise';
  return calls ? { screen: 'athan', prayer: reason.time.prayer } : { screen: 'home' };
}

function soundOf({ sound, reasons: [lead] }: Alarm, { prayerAlerts }: AlertRecords): AlertSound {
  if (sound === 'chime') return { type: 'chime', file: SUHOOR_CHIME };
  if (sound === 'athan' && 'time' in lead) {
    const { prayer } = lead.time;
    return { type: 'athan', file: athanFile(prayerAlerts[prayer].voiceId, prayer) };
  }
  return { type: sound === 'none' ? 'none' : 'tone' };
}

export function composeAlert(alarm: Alarm, records: AlertRecords, words: Localization): Alert {
  const { id, fireAt, reasons } = alarm;
  const sound = soundOf(alarm, records);
  return {
    id,
    kind: reasons[0].kind,
    fireAt,
    title: reasons.map((reason) => titleOf(reason, words)).join(' · '),
    body: [...new Set(reasons.map((reason) => bodyOf(reason, records, words)))].join('\n'),
    sound,
    channelId: channelIdOf(sound, wakesForSuhoor(alarm) ? 'alarm' : 'notification'),
    opens: destinationOf(reasons[0]),
  };
}
