import { addDays } from '../time/civilDate';
import { DAY, type Instant, MINUTE } from '../time/instant';
import { dateAt, instantAt, wallTimeAt, type Zone } from '../time/zone';
import { type AlertEvent, type PlanContext, REMINDED_CATEGORIES } from './events';
import { hasRamadanAlarm } from './preferences';

export const MAX_RENEWAL_COUNT = 2;

/** Long enough for the last athan to finish. */
const RENEWAL_DELAY = 15 * MINUTE;
const DAYS_BEFORE_RAMADAN = [3, 1];
const RAMADAN_NOTICE_TIME = { hour: 12, minute: 0 };
const DAYTIME_HOURS = { min: 8, max: 21 };

function hasDailyAlert({ prayerAlerts, settings }: PlanContext): boolean {
  return (
    Object.values(prayerAlerts).some(({ mode }) => mode !== 'silent') ||
    REMINDED_CATEGORIES.some((category) => settings[`${category}Reminder`] !== null)
  );
}

/** An advance notice must not wake the user. */
export function isQuietRenewal(event: AlertEvent, zone: Zone): boolean {
  if (event.kind !== 'renew' || event.reason !== 'endsTomorrow') return false;
  const { hour } = wallTimeAt(event.fireAt, zone);
  return hour < DAYTIME_HOURS.min || hour > DAYTIME_HOURS.max;
}

/**
 * Returns the notices to open the app, because iOS may never run the background sync. The plan
 * covers the time before `horizon`, and its last alarm is at `lastAlarmAt`.
 */
export function listRenewalEvents(
  context: PlanContext,
  lastAlarmAt: Instant | undefined,
  horizon: Instant,
): AlertEvent[] {
  const endsAt = Math.min((lastAlarmAt ?? horizon) + RENEWAL_DELAY, horizon);
  const endOfQueueEvents: AlertEvent[] = [
    { id: 'renew.early', kind: 'renew', reason: 'endsTomorrow', fireAt: endsAt - DAY },
    { id: 'renew', kind: 'renew', reason: 'ended', fireAt: endsAt },
  ];
  if (hasDailyAlert(context)) return endOfQueueEvents;

  const { zone } = context.timetable;
  const horizonDate = dateAt(horizon, zone);
  const ramadan = hasRamadanAlarm(context.ramadanAlarm) && context.calendar.getRamadan(horizonDate);
  if (!ramadan) return [];
  if (ramadan.start < horizonDate) return endOfQueueEvents;
  return DAYS_BEFORE_RAMADAN.map((dayCount) => ({
    id: `renew.ramadan.${dayCount}`,
    kind: 'renew',
    reason: 'ramadan',
    fireAt: instantAt(addDays(ramadan.start, -dayCount), RAMADAN_NOTICE_TIME, zone),
  }));
}
