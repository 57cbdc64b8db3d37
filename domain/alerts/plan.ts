import { createHijriCalendar, type RamadanAnnouncement } from '../calendar/hijriCalendar';
import type { Place } from '../places/place';
import { createTimetable } from '../prayer/timetable';
import { addDays, daysFrom } from '../time/civilDate';
import { DAY, type Instant } from '../time/instant';
import { dateAt } from '../time/zone';
import { fitToCapacity } from './capacity';
import { type AlertPreferences, listEventsOfDay } from './events';
import { type AlertHistory, EMPTY_HISTORY, filterDueEvents } from './history';
import { type Alarm, groupByInstant, mergeEvents } from './merge';
import { getMuteEnd, type Mute } from './mute';
import { isQuietRenewal, listRenewalEvents, MAX_RENEWAL_COUNT } from './renewal';

export interface AlertRecords extends AlertPreferences {
  place: Place;
  mute: Mute | null;
  ramadanAnnouncements: readonly RamadanAnnouncement[];
}

export const PLAN_DAYS = 7;

/**
 * Returns at most `slotCount` alarms in order of time: the coming week's, and the notices to open
 * the app. An alarm at or before `now` is due at once.
 */
export function planAlarms(
  records: AlertRecords,
  now: Instant,
  slotCount: number,
  history: AlertHistory = EMPTY_HISTORY,
): Alarm[] {
  const { place, settings, prayerAlerts, mute } = records;
  const timetable = createTimetable(place, settings);
  const calendar = createHijriCalendar(place.country, settings, records.ramadanAnnouncements);
  const context = { ...records, timetable, calendar };
  const horizon = now + PLAN_DAYS * DAY;
  const muteEnd = mute ? getMuteEnd(mute, timetable) : 0;

  function createAlarm(events: Alarm['events']): Alarm {
    const soundsAt = Math.max(events[0].fireAt, now);
    const isMuted = mute !== null && soundsAt >= mute.from && soundsAt < muteEnd;
    return mergeEvents(events, prayerAlerts, isMuted || isQuietRenewal(events[0], place.timezone));
  }

  // One more day at each end, because a day's events can cross either of its midnights.
  const events = daysFrom(addDays(dateAt(now, place.timezone), -1), PLAN_DAYS + 3)
    .flatMap((date) => listEventsOfDay(date, context))
    .filter(({ fireAt }) => fireAt < horizon);
  const dueAlarms = groupByInstant(filterDueEvents(events, history, now)).map(createAlarm);
  const alarms = fitToCapacity(dueAlarms, slotCount - MAX_RENEWAL_COUNT);

  const renewalEvents = listRenewalEvents(context, alarms.at(-1)?.fireAt, horizon);
  const plannedEvents = alarms.flatMap((alarm) => alarm.events);
  return groupByInstant([...plannedEvents, ...renewalEvents]).map(createAlarm);
}
