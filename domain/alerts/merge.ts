import type { Instant } from '../time/instant';
import { ALARM_KINDS } from './alarm';
import type { AlertEvent } from './events';
import type { PrayerAlerts } from './preferences';

export interface Alarm {
  id: string;
  fireAt: Instant;
  /** Every event at this instant. The first gives the alarm its id and kind. */
  events: [AlertEvent, ...AlertEvent[]];
  sound: 'none' | 'tone' | 'chime' | 'athan';
}

/** Groups `events` by instant, in order of time. */
export function groupByInstant(events: readonly AlertEvent[]): Alarm['events'][] {
  const sorted = [...events].sort(
    (a, b) => a.fireAt - b.fireAt || ALARM_KINDS.indexOf(a.kind) - ALARM_KINDS.indexOf(b.kind),
  );
  const groups: Alarm['events'][] = [];
  for (const event of sorted) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.[0].fireAt === event.fireAt) lastGroup.push(event);
    else groups.push([event]);
  }
  return groups;
}

/** A mute never silences Suhoor or a wake alarm. */
function selectSound(events: Alarm['events'], hasAthan: boolean, isMuted: boolean): Alarm['sound'] {
  if (hasAthan && !isMuted) return 'athan';
  if (events.some((event) => event.isWakeAlarm || event.kind === 'suhoor')) return 'chime';
  return isMuted ? 'none' : 'tone';
}

/** Returns one alarm with the strongest sound of the simultaneous `events`. */
export function mergeEvents(
  events: Alarm['events'],
  prayerAlerts: PrayerAlerts,
  isMuted: boolean,
): Alarm {
  const athanEvent = events.find(
    (event) => event.kind === 'prayer' && prayerAlerts[event.time.prayer].mode === 'athan',
  );
  const firstEvent = athanEvent ?? events[0];
  return {
    id: firstEvent.id,
    fireAt: firstEvent.fireAt,
    events: [firstEvent, ...events.filter((event) => event !== firstEvent)],
    sound: selectSound(events, athanEvent !== undefined, isMuted),
  };
}
