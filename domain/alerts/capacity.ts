import type { AlertEvent } from './events';
import type { Alarm } from './merge';

const PRIORITY_MORNING_COUNT = 2;

function isEssential(event: AlertEvent): boolean {
  if (event.kind === 'prayer') return event.time.prayer !== 'sunrise';
  return event.kind === 'suhoor' || event.kind === 'iftar' || event.kind === 'sighting';
}

function listRepeatDates({ events }: Alarm): string[] {
  return events.flatMap((event) => (event.kind === 'repeat' ? event.source.time.date : []));
}

/**
 * Returns at most `slotCount` of the time-ordered `alarms`: the essential ones, then the repeats of
 * the next two mornings, then the rest. Within each priority the soonest are kept.
 */
export function fitToCapacity(alarms: Alarm[], slotCount: number): Alarm[] {
  if (alarms.length <= slotCount) return alarms;
  const priorityDates = [...new Set(alarms.flatMap(listRepeatDates))].slice(
    0,
    PRIORITY_MORNING_COUNT,
  );
  const essentialAlarms = alarms.filter(({ events }) => events.some(isEssential));
  const priorityRepeats = alarms.filter((alarm) =>
    listRepeatDates(alarm).some((date) => priorityDates.includes(date)),
  );
  const byPriority = [...new Set([...essentialAlarms, ...priorityRepeats, ...alarms])];
  return byPriority.slice(0, slotCount).sort((a, b) => a.fireAt - b.fireAt);
}
