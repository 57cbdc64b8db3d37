import type { HijriCalendar } from '../calendar/hijriCalendar';
import { getSightingQuestion, type SightingQuestion } from '../calendar/sighting';
import { PRAYERS } from '../prayer/prayers';
import type { PrayerDay, PrayerTime, Timetable } from '../prayer/timetable';
import type { Settings } from '../settings';
import type { CivilDate } from '../time/civilDate';
import { type Instant, MINUTE } from '../time/instant';
import { wallTimeOf } from '../time/timeOfDay';
import { instantAt } from '../time/zone';
import { hasRamadanAlarm, type PrayerAlerts, type RamadanAlarm } from './preferences';

export const REMINDED_CATEGORIES = ['morning', 'evening'] as const;
export type RemindedCategory = (typeof REMINDED_CATEGORIES)[number];

interface BaseEvent {
  /** Stays the same when the event's time moves. */
  id: string;
  fireAt: Instant;
  /** Whether Wake me is on for it. */
  isWakeAlarm?: boolean;
}

export interface PrayerEvent extends BaseEvent {
  kind: 'prayer' | 'pre' | 'suhoor' | 'iftar' | 'test';
  time: PrayerTime;
}

export type RenewalReason = 'endsTomorrow' | 'ended' | 'ramadan';

/** One thing that the user is to be told. */
export type AlertEvent =
  | PrayerEvent
  | (BaseEvent & { kind: 'repeat'; source: PrayerEvent; deadline: PrayerTime })
  | (BaseEvent & { kind: 'dhikr'; category: RemindedCategory })
  | (BaseEvent & { kind: 'sighting'; question: SightingQuestion['kind'] })
  | (BaseEvent & { kind: 'renew'; reason: RenewalReason })
  | (BaseEvent & { kind: 'travel' });

export interface AlertPreferences {
  settings: Settings;
  prayerAlerts: PrayerAlerts;
  ramadanAlarm: RamadanAlarm;
}

export interface PlanContext extends AlertPreferences {
  timetable: Timetable;
  calendar: HijriCalendar;
}

const REPEAT_DELAY_MINUTES = [3, 6, 9];

/** After Isha, by when most sightings have been announced. */
const SIGHTING_DELAY = 30 * MINUTE;

function createEvent(kind: PrayerEvent['kind'], time: PrayerTime, minutesBefore = 0): PrayerEvent {
  const id = `${kind}.${time.prayer}.${time.date}`;
  return { id, kind, time, fireAt: time.at - minutesBefore * MINUTE };
}

/** Returns `event` as a wake alarm, followed by those of its repeats that precede `deadline`. */
function createWakeEvents(event: PrayerEvent, deadline: PrayerTime): AlertEvent[] {
  const source = { ...event, isWakeAlarm: true };
  const repeats = REPEAT_DELAY_MINUTES.map((minutes, index): AlertEvent => {
    const id = `repeat${index + 1}.${source.id}`;
    const fireAt = source.fireAt + minutes * MINUTE;
    return { id, kind: 'repeat', fireAt, isWakeAlarm: true, source, deadline };
  });
  return [source, ...repeats.filter(({ fireAt }) => fireAt < deadline.at)];
}

function listPrayerEvents(day: PrayerDay, prayerAlerts: PrayerAlerts): AlertEvent[] {
  const events: AlertEvent[] = [];
  for (const prayer of PRAYERS) {
    const { mode, preMinutes, wakeMe } = prayerAlerts[prayer];
    if (mode === 'silent') continue;
    const event = createEvent('prayer', day[prayer]);
    if (prayer === 'fajr' && wakeMe) events.push(...createWakeEvents(event, day.sunrise));
    else events.push(event);
    if (preMinutes > 0) events.push(createEvent('pre', day[prayer], preMinutes));
  }
  return events;
}

function listRamadanEvents(date: CivilDate, context: PlanContext): AlertEvent[] {
  const { ramadanAlarm, calendar, timetable } = context;
  if (!hasRamadanAlarm(ramadanAlarm)) return [];
  const { fajr, maghrib, isha } = timetable.day(date);
  const events: AlertEvent[] = [];

  const question = getSightingQuestion(calendar, date)?.kind;
  if (question) {
    events.push({
      id: `sighting.${date}`,
      kind: 'sighting',
      question,
      fireAt: isha.at + SIGHTING_DELAY,
    });
  }
  if (!calendar.isRamadan(date)) return events;

  if (ramadanAlarm.suhoorEnabled) {
    const suhoor = createEvent('suhoor', fajr, ramadanAlarm.suhoorMinutesBefore);
    events.push(...(ramadanAlarm.suhoorWakeMe ? createWakeEvents(suhoor, fajr) : [suhoor]));
  }
  if (ramadanAlarm.iftarEnabled) events.push(createEvent('iftar', maghrib));
  return events;
}

function listDhikrEvents(date: CivilDate, { settings, timetable }: PlanContext): AlertEvent[] {
  return REMINDED_CATEGORIES.flatMap((category) => {
    const time = settings[`${category}Reminder`];
    if (time === null) return [];
    const fireAt = instantAt(date, wallTimeOf(time), timetable.zone);
    return { id: `dhikr.${category}.${date}`, kind: 'dhikr', category, fireAt };
  });
}

/** Returns the events that belong to `date`, which can fire before or after its midnights. */
export function listEventsOfDay(date: CivilDate, context: PlanContext): AlertEvent[] {
  return [
    ...listPrayerEvents(context.timetable.day(date), context.prayerAlerts),
    ...listRamadanEvents(date, context),
    ...listDhikrEvents(date, context),
  ];
}
