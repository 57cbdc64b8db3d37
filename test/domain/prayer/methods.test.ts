import cities from '@/assets/data/cities.json';
import { describePosition } from '@/domain/places/naming';
import { PRAYERS } from '@/domain/prayer/prayers';
import { formatLocalTime } from '@/test/support/time';
import { buildTimetable } from '@/test/support/timetable';
import { PUBLISHED_DAYS } from './publishedDays';

function parseMinutes(time) {
  const [hour, minute] = time.split(':').map(Number);
  return hour * 60 + minute;
}

/** Returns calculated minus published minutes, keyed by prayer, for default settings at `position`. */
function measureErrorMinutes(position, publishedDay) {
  const [date, ...publishedTimes] = publishedDay.split(' ');
  const place = describePosition(cities, position);
  const day = buildTimetable(place).day(date);
  const errorMinutes = {};
  PRAYERS.forEach((prayer, index) => {
    if (publishedTimes[index] === '-') return;
    const actualTime = formatLocalTime(day[prayer].at, place.timezone);
    errorMinutes[prayer] = parseMinutes(actualTime) - parseMinutes(publishedTimes[index]);
  });
  return errorMinutes;
}

describe.each(PUBLISHED_DAYS)('$city, published by $publisher', ({ position, days }) => {
  test.each(days)('all times are within 2 minutes of %s', (day) => {
    const errors = Object.values(measureErrorMinutes(position, day));
    expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(2);
  });

  test.each(days)('Maghrib is not earlier than in %s', (day) => {
    expect(measureErrorMinutes(position, day).maghrib).toBeGreaterThanOrEqual(0);
  });
});
