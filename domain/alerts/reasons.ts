import { isRamadan } from '../calendar/ramadan';
import { PRAYERS } from '../prayer/prayers';
import type { PrayerTime, Timetable } from '../prayer/timetable';
import type { Settings } from '../settings';
import type { CivilDate } from '../time/civilDate';
import { type Instant, MINUTE } from '../time/instant';
import { wallTimeOf } from '../time/timeOfDay';
import { instantAt } from '../time/zone';
import type { PrayerAlerts, RamadanAlarm } from './preferences';

export const REMINDED_CATEGORIES = ['morning', 'evening'] as const;
export type RemindedCategory = (typeof REMINDED_CATEGORIES)[number];

/** One thing that the user asked to be told. Its id stays the same when its time moves. */
export type Reason = { id: string; fireAt: Instant } & (
  | { kind: 'prayer' | 'pre' | 'suhoor' | 'iftar' | 'test'; time: PrayerTime }
  | { kind: 'dhikr'; category: RemindedCategory }
  | { kind: 'renew' }
);

export interface Wishes {
  settings: Settings;
  prayerAlerts: PrayerAlerts;
  ramadanAlarm: RamadanAlarm;
}

function ahead(kind: 'prayer' | 'pre' | 'suhoor' | 'iftar', time: PrayerTime, minutes = 0): Reason {
  const id = `${kind}.${time.prayer}.${time.date}`;
  return { id, kind, time, fireAt: time.at - minutes * MINUTE };
}

/** Everything that belongs to one day, though a Suhoor alarm may ring on the evening before. */
export function reasonsOn(date: CivilDate, timetable: Timetable, wishes: Wishes): Reason[] {
  const { settings, prayerAlerts, ramadanAlarm } = wishes;
  const day = timetable.day(date);
  const reasons: Reason[] = [];

  for (const prayer of PRAYERS) {
    const { mode, preMinutes } = prayerAlerts[prayer];
    if (mode === 'silent') continue;
    reasons.push(ahead('prayer', day[prayer]));
    if (preMinutes > 0) reasons.push(ahead('pre', day[prayer], preMinutes));
  }

  const { suhoorEnabled, suhoorMinutesBefore, iftarEnabled } = ramadanAlarm;
  if ((suhoorEnabled || iftarEnabled) && isRamadan(date, settings.hijriOffset)) {
    if (suhoorEnabled) reasons.push(ahead('suhoor', day.fajr, suhoorMinutesBefore));
    if (iftarEnabled) reasons.push(ahead('iftar', day.maghrib));
  }

  for (const category of REMINDED_CATEGORIES) {
    const time = settings[`${category}Reminder`];
    if (time === null) continue;
    const fireAt = instantAt(date, wallTimeOf(time), timetable.zone);
    reasons.push({ id: `dhikr.${category}.${date}`, kind: 'dhikr', category, fireAt });
  }

  return reasons;
}
