import { memoize } from '../memoize';
import { type CivilDate, utcDateOf, utcMidnight } from './civilDate';
import { DAY, type Instant, MINUTE } from './instant';

/** An IANA name that this phone knows. */
export type Zone = string;

export interface WallTime {
  hour: number;
  minute: number;
}

// Android scans its whole zone list for each new formatter.
const formatterFor = memoize(
  (zone: Zone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

/** Hermes on iOS mislabels `formatToParts`, so numbers are read from the text, in en-US order. */
export function numbersIn(formatted: string): number[] {
  return (formatted.match(/\d+/g) ?? []).map(Number);
}

export function isKnownZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

function readOffset(instant: Instant, zone: Zone): number {
  const [month = NaN, day, year = NaN, hour = NaN, minute] = numbersIn(
    formatterFor(zone).format(instant),
  );
  // Android may print midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(instant / MINUTE) * MINUTE;
}

const getMidnightOffsetReader = memoize((zone: Zone) =>
  memoize((dayNumber: number) => readOffset(dayNumber * DAY, zone)),
);

/**
 * Returns how far the zone's clocks are ahead of UTC, in milliseconds. Intl is a native call on a
 * phone, so it is asked once for each UTC day, unless the offset changes on that day.
 */
export function offsetAt(instant: Instant, zone: Zone): number {
  const getMidnightOffset = getMidnightOffsetReader(zone);
  const dayNumber = Math.floor(instant / DAY);
  const offset = getMidnightOffset(dayNumber);
  return offset === getMidnightOffset(dayNumber + 1) ? offset : readOffset(instant, zone);
}

export function dateAt(instant: Instant, zone: Zone): CivilDate {
  return utcDateOf(instant + offsetAt(instant, zone));
}

export function wallTimeAt(instant: Instant, zone: Zone): WallTime {
  const shifted = new Date(instant + offsetAt(instant, zone));
  return { hour: shifted.getUTCHours(), minute: shifted.getUTCMinutes() };
}

/** A time that the clocks repeat gives its first turn; one that they skip moves forward. */
export function instantAt(date: CivilDate, { hour, minute }: WallTime, zone: Zone): Instant {
  const wall = utcMidnight(date) + (hour * 60 + minute) * MINUTE;
  const byOldOffset = wall - offsetAt(wall - DAY, zone);
  const byNewOffset = wall - offsetAt(wall + DAY, zone);
  if (byOldOffset === byNewOffset) return byOldOffset;
  return [byOldOffset, byNewOffset].find((at) => at + offsetAt(at, zone) === wall) ?? byOldOffset;
}
