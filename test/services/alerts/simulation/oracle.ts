// Derives the expected alerts from the timetable alone, without any code from domain/alerts.
import { createTimetable } from '@/domain/prayer/timetable';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time/instant';

const PRAYER_NAMES = { fajr: 'Fajr', dhuhr: 'Dhuhr', asr: 'Asr', maghrib: 'Maghrib', isha: 'Isha' };
const ATHAN_SOUND = 'Athan sound';
const LABEL_PATTERN =
  /It is time for \w+|Time for Iftar|Wake up for Fajr|Suhoor has ended|Suhoor ends in \d+/g;
const MUTE_HOURS = { oneHour: 1, threeHours: 3 };
const CATCH_UP_DELAY = 3 * SECOND;
const hijriMonthFormat = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
  month: 'numeric',
  timeZone: 'UTC',
});

function getSuhoorLabel(minutes) {
  return minutes === 0 ? 'Suhoor has ended' : `Suhoor ends in ${minutes}`;
}

function listRepeats(source, deadline, getLabel) {
  return [3, 6, 9]
    .map((minutes) => source.at + minutes * MINUTE)
    .filter((at) => at < deadline)
    .map((at) => ({ at, source, label: getLabel((deadline - at) / MINUTE) }));
}

/** An event with a `key` is announced once for that key, however its time moves. */
function listEventsOfDay(records, timetable, utcMidnight) {
  const { prayerAlerts, ramadanAlarm, settings } = records;
  const date = new Date(utcMidnight).toISOString().slice(0, 10);
  const day = timetable.day(date);
  const events = [];
  for (const [prayer, name] of Object.entries(PRAYER_NAMES)) {
    const { mode, wakeMe } = prayerAlerts[prayer];
    if (mode === 'silent') continue;
    const event = {
      at: day[prayer].at,
      key: prayer + date,
      label: `It is time for ${name}`,
      hasAthan: mode === 'athan',
    };
    events.push(event);
    if (prayer === 'fajr' && wakeMe)
      events.push(...listRepeats(event, day.sunrise.at, () => 'Wake up for Fajr'));
  }

  if (hijriMonthFormat.format(utcMidnight + settings.hijriOffset * DAY) !== '9') return events;
  if (ramadanAlarm.iftarEnabled)
    events.push({ at: day.maghrib.at, key: `iftar${date}`, label: 'Time for Iftar' });
  if (ramadanAlarm.suhoorEnabled) {
    const minutes = ramadanAlarm.suhoorMinutesBefore;
    const suhoor = { at: day.fajr.at - minutes * MINUTE, label: getSuhoorLabel(minutes) };
    events.push(suhoor);
    if (ramadanAlarm.suhoorWakeMe) events.push(...listRepeats(suhoor, day.fajr.at, getSuhoorLabel));
  }
  return events;
}

function listEvents(records, startTime, endTime) {
  const timetable = createTimetable(records.place, records.settings);
  const events = [];
  const firstMidnight = (Math.floor(startTime / DAY) - 2) * DAY;
  for (let midnight = firstMidnight; midnight <= endTime + 2 * DAY; midnight += DAY) {
    events.push(...listEventsOfDay(records, timetable, midnight));
  }
  return events;
}

export class Oracle {
  catchUpCount = 0;
  suppressedCount = 0;
  mutedCount = 0;
  private announcements = [];

  /** Returns what must fire up to `endTime` if `oldRecords` change to `records` at `now`. */
  listExpectedEvents(oldRecords, records, now, endTime) {
    this.announcements = this.announcements.filter(({ fireAt }) => fireAt <= now).slice(-50);
    const findAnnouncement = ({ key }) =>
      key && this.announcements.findLast((entry) => entry.key === key);
    const isSuppressed = (event) => event.at - findAnnouncement(event)?.at < 30 * MINUTE;
    const awaitedKeys = listEvents(oldRecords, now, now)
      .filter((event) => event.key && event.at > now && !isSuppressed(event))
      .map(({ key }) => key);

    const isDue = (event) => {
      if (event.source) return event.source.at > now && !isSuppressed(event.source);
      if (isSuppressed(event)) return false;
      return event.at > now || awaitedKeys.includes(event.key) || Boolean(findAnnouncement(event));
    };
    const events = listEvents(records, now, endTime).filter(
      ({ at }) => now - at <= 20 * MINUTE && at <= endTime,
    );
    const dueEvents = events
      .filter(isDue)
      .map((event) => ({ ...event, fireAt: event.at > now ? event.at : now + CATCH_UP_DELAY }));

    const { mute } = records;
    const isMuted = ({ fireAt }) =>
      mute && fireAt >= mute.from && fireAt < mute.from + MUTE_HOURS[mute.span] * HOUR;
    const athansByTime = new Map(
      dueEvents.filter((event) => event.hasAthan).map((event) => [event.at, event]),
    );
    const athans = [...athansByTime.values()];

    this.catchUpCount += dueEvents.filter(({ at }) => at <= now).length;
    this.suppressedCount += events.filter((event) => event.at > now && isSuppressed(event)).length;
    this.mutedCount += athans.filter(isMuted).length;
    this.announcements.push(...dueEvents.filter(({ key }) => key));
    return [
      ...dueEvents,
      ...athans
        .filter((event) => !isMuted(event))
        .map(({ fireAt }) => ({ fireAt, label: ATHAN_SOUND })),
    ];
  }
}

/** Converts `deliveredAlerts` to the oracle's events. Duplicates are kept. */
export function listActualEvents(deliveredAlerts) {
  return deliveredAlerts.flatMap(({ fireAt, title, sound }) => {
    const labels = title.match(LABEL_PATTERN) ?? [];
    if (sound.type === 'athan') labels.push(ATHAN_SOUND);
    return labels.map((label) => ({ fireAt, label }));
  });
}

export function isRepeat({ label }, { ramadanAlarm }) {
  const isSuhoorRepeat =
    label.startsWith('Suhoor') && label !== getSuhoorLabel(ramadanAlarm.suhoorMinutesBefore);
  return isSuhoorRepeat || label === 'Wake up for Fajr';
}
