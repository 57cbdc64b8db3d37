import type { Place } from '../places/place';
import { createTimetable } from '../prayer/timetable';
import { addDays, daysFrom } from '../time/civilDate';
import { DAY, type Instant, MINUTE } from '../time/instant';
import { dateAt } from '../time/zone';
import { ALARM_KINDS } from './alarm';
import { type Mute, muteEnd } from './mute';
import { type Reason, reasonsOn, type Wishes } from './reasons';

export interface AlertRecords extends Wishes {
  place: Place;
  mute: Mute | null;
}

export interface Alarm {
  id: string;
  fireAt: Instant;
  /** All that falls on this instant. The first gives the alarm its id and kind. */
  reasons: [Reason, ...Reason[]];
  sound: 'none' | 'tone' | 'chime' | 'athan';
}

export const PLAN_DAYS = 7;

/** iOS drops any more than this without a word. */
export const MAX_PENDING = 64;

/** One slot stays free for Test athan. */
export const PLAN_SLOTS = MAX_PENDING - 1;

/** Long enough for the last athan to finish. */
const RENEW_DELAY = 15 * MINUTE;

export function wakesForSuhoor({ reasons }: Pick<Alarm, 'reasons'>): boolean {
  return reasons.some(({ kind }) => kind === 'suhoor');
}

function isEssential(reason: Reason): boolean {
  if (reason.kind === 'prayer') return reason.time.prayer !== 'sunrise';
  return reason.kind === 'suhoor' || reason.kind === 'iftar';
}

function byInstant(reasons: Reason[]): Alarm['reasons'][] {
  const sorted = [...reasons].sort(
    (a, b) => a.fireAt - b.fireAt || ALARM_KINDS.indexOf(a.kind) - ALARM_KINDS.indexOf(b.kind),
  );
  const groups: Alarm['reasons'][] = [];
  for (const reason of sorted) {
    const last = groups.at(-1);
    if (last?.[0].fireAt === reason.fireAt) last.push(reason);
    else groups.push([reason]);
  }
  return groups;
}

/** One alarm with the strongest sound of its reasons. A mute never silences Suhoor. */
function merge(reasons: Alarm['reasons'], { prayerAlerts }: Wishes, muted: boolean): Alarm {
  const athan = reasons.find(
    (reason) => reason.kind === 'prayer' && prayerAlerts[reason.time.prayer].mode === 'athan',
  );
  const lead = athan ?? reasons[0];
  const plain = muted ? 'none' : 'tone';
  const lesser = wakesForSuhoor({ reasons }) ? 'chime' : plain;
  return {
    id: lead.id,
    fireAt: lead.fireAt,
    reasons: [lead, ...reasons.filter((reason) => reason !== lead)],
    sound: athan && !muted ? 'athan' : lesser,
  };
}

/** Prayers, Suhoor and Iftar always stay; the rest fill what room is left, soonest first. */
function fit(alarms: Alarm[], slots: number): Alarm[] {
  const optional = alarms.filter((alarm) => !alarm.reasons.some(isEssential));
  const room = Math.max(0, slots - (alarms.length - optional.length));
  const dropped = new Set(optional.slice(room));
  return alarms.filter((alarm) => !dropped.has(alarm));
}

/** The coming week's alarms in order of time, ending with a notice to open the app. */
export function planAlarms(records: AlertRecords, now: Instant, slots = PLAN_SLOTS): Alarm[] {
  const { place, settings, mute } = records;
  const timetable = createTimetable(place, settings);
  const horizon = now + PLAN_DAYS * DAY;
  const quiet = mute && { from: mute.from, until: muteEnd(mute, timetable) };
  const isMuted = (at: Instant): boolean => quiet !== null && at >= quiet.from && at < quiet.until;

  // A day's alarms can spill over either of its midnights.
  const reasons = daysFrom(addDays(dateAt(now, place.timezone), -1), PLAN_DAYS + 3)
    .flatMap((date) => reasonsOn(date, timetable, records))
    .filter(({ fireAt }) => fireAt > now && fireAt < horizon);
  const merged = byInstant(reasons).map((group) => merge(group, records, isMuted(group[0].fireAt)));
  const alarms = fit(merged, slots - 1);

  const last = alarms.at(-1);
  if (!last) return [];
  const fireAt = Math.min(last.fireAt + RENEW_DELAY, horizon);
  return [...alarms, merge([{ id: 'renew', kind: 'renew', fireAt }], records, isMuted(fireAt))];
}
