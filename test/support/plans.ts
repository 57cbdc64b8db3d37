import { planAlarms } from '@/domain/alerts/plan';
import { buildAlertRecords } from './records';

/** Plans for the default records merged with `overrides`. The default `slotCount` is iOS's. */
export function createPlan(now, overrides = {}, slotCount = 63) {
  return planAlarms(buildAlertRecords(overrides), Date.parse(now), slotCount);
}

export function findAlarm(alarms, id) {
  return alarms.find((alarm) => alarm.id === id);
}

/** Returns the ids of all events that start with `prefix`, including merged events. */
export function listEventIds(alarms, prefix) {
  return alarms
    .flatMap((alarm) => alarm.events.map(({ id }) => id))
    .filter((id) => id.startsWith(prefix));
}
