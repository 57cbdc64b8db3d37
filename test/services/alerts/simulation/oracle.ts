// Derives the expected alerts from the timetable alone, without any code from domain/alerts.
import { createTimetable } from '@/domain/prayer/timetable';
import { DAY, MINUTE } from '@/domain/time/instant';

const PRAYER_NAMES = { fajr: 'Fajr', dhuhr: 'Dhuhr', asr: 'Asr', maghrib: 'Maghrib', isha: 'Isha' };
const ATHAN_SOUND = 'Athan sound';
const hijriMonthFormat = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
  month: 'numeric',
  timeZone: 'UTC',
});

function formatEvent(fireAt, label) {
  return `${new Date(fireAt).toISOString()} ${label}`;
}

/** Returns [fireAt, label] pairs for the civil date that starts at `utcMidnight`. */
function listEventsOfDay(records, timetable, utcMidnight) {
  const day = timetable.day(new Date(utcMidnight).toISOString().slice(0, 10));
  const events = [];
  for (const [prayer, name] of Object.entries(PRAYER_NAMES)) {
    const { mode } = records.prayerAlerts[prayer];
    const fireAt = day[prayer].at + records.place.adjustments[prayer] * MINUTE;
    if (mode !== 'silent') events.push([fireAt, `It is time for ${name}`]);
    if (mode === 'athan') events.push([fireAt, ATHAN_SOUND]);
  }

  const { suhoorEnabled, suhoorMinutesBefore } = records.ramadanAlarm;
  const isRamadan =
    hijriMonthFormat.format(utcMidnight + records.settings.hijriOffset * DAY) === '9';
  if (suhoorEnabled && isRamadan) {
    const offsetMinutes = records.place.adjustments.fajr - suhoorMinutesBefore;
    events.push([day.fajr.at + offsetMinutes * MINUTE, 'Suhoor']);
  }
  return events;
}

/** Lists the prayer, athan and Suhoor events due after `startTime` and up to `endTime`. */
export function listExpectedEvents(records, startTime, endTime) {
  const timetable = createTimetable({ ...records.place, adjustments: undefined }, records.settings);
  const events = new Set();
  const firstMidnight = (Math.floor(startTime / DAY) - 2) * DAY;
  for (let midnight = firstMidnight; midnight <= endTime + 2 * DAY; midnight += DAY) {
    for (const [fireAt, label] of listEventsOfDay(records, timetable, midnight)) {
      if (fireAt > startTime && fireAt <= endTime) events.add(formatEvent(fireAt, label));
    }
  }
  return [...events].sort();
}

/** Converts `deliveredAlerts` to the format of listExpectedEvents. Duplicates are kept. */
export function listActualEvents(deliveredAlerts) {
  return deliveredAlerts
    .flatMap(({ fireAt, title, sound }) => {
      const labels = title.match(/It is time for \w+|Suhoor/g) ?? [];
      if (sound.type === 'athan') labels.push(ATHAN_SOUND);
      return labels.map((label) => formatEvent(fireAt, label));
    })
    .sort();
}
