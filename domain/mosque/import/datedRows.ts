import type { Prayer } from '../../prayer/prayers';
import { followsSun } from '../plausibility';
import { findMinimum } from '../statistics';
import type { EpochDay } from '../epochDay';
import { type SunReference, type SunTimes, toUtcMinutes } from '../sunReference';
import type { GridRow } from './timeGrid';

export interface DatedRow extends GridRow {
  day: EpochDay;
  sun: SunTimes;
  /** Minutes by which the row's clock is ahead of the zone's, as when it follows another year's DST. */
  clockShift: number;
}

export interface DatedRows {
  /** In date order, one for each date. */
  rows: DatedRow[];
  /** Rows whose date is missing or out of sequence. */
  misdatedRows: GridRow[];
  /** Rows that give other times for a date that an earlier row has. */
  conflictingRows: GridRow[];
}

const CLOCK_SHIFTS = [0, 60, -60];
/** The prayers whose start lies within minutes of a solar event. */
const SOLAR_PRAYERS = ['sunrise', 'dhuhr', 'asr', 'maghrib'] as const;
/** A date this far from every other has the wrong year. */
const MAX_GAP_DAYS = 200;

/** Returns the cell as a time of `prayer`, in minutes from UTC midnight. */
export function readUtcMinutes(row: DatedRow, columnIndex: number, prayer: Prayer): number | null {
  const time = row.times[columnIndex] ?? null;
  return time === null ? null : toUtcMinutes(time - row.clockShift, prayer, row.sun);
}

/** Returns the shift at which the most solar events have a cell. A tie keeps `previousShift`. */
function findClockShift(row: GridRow, sun: SunTimes, previousShift: number): number {
  const times = row.times.filter((time) => typeof time === 'number');
  const prayers: readonly Prayer[] = sun.isExtreme ? ['dhuhr'] : SOLAR_PRAYERS;
  const countEvents = (shift: number): number =>
    prayers.filter((prayer) =>
      times.some((time) => followsSun(toUtcMinutes(time - shift, prayer, sun), prayer, sun)),
    ).length;
  if (countEvents(0) === prayers.length) return 0;
  const shift = findMinimum([previousShift, ...CLOCK_SHIFTS], (value) => -countEvents(value)) ?? 0;
  return countEvents(shift) > prayers.length / 2 ? shift : 0;
}

export function attachDates(
  gridRows: readonly GridRow[],
  days: readonly (EpochDay | null)[],
  getSun: SunReference,
): DatedRows {
  const listedDays = new Set(days);

  /** Whether the row sits where another date is missing, or has a date far from every other. */
  function isOutOfSequence(day: EpochDay, index: number): boolean {
    const previous = days[index - 1];
    const next = days[index + 1];
    if (previous && next && Math.abs(next - previous) === 2) {
      return !listedDays.has((previous + next) / 2);
    }
    return !days.some((other) => other && other !== day && Math.abs(other - day) <= MAX_GAP_DAYS);
  }

  const rowsByDay = new Map<EpochDay, DatedRow>();
  const misdatedRows: GridRow[] = [];
  const conflictingRows: GridRow[] = [];
  let clockShift = 0;
  gridRows.forEach((row, index) => {
    const day = days[index] ?? null;
    if (day === null || isOutOfSequence(day, index)) {
      misdatedRows.push(row);
    } else if (!rowsByDay.has(day)) {
      const sun = getSun(day);
      clockShift = findClockShift(row, sun, clockShift);
      rowsByDay.set(day, { ...row, day, sun, clockShift });
    } else if (rowsByDay.get(day)?.times.join() !== row.times.join()) {
      conflictingRows.push(row);
    }
  });
  const rows = [...rowsByDay.values()].sort((a, b) => a.day - b.day);
  return { rows, misdatedRows, conflictingRows };
}
