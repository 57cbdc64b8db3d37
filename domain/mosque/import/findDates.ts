import { type CivilDate, partsOf } from '../../time/civilDate';
import { findMinimum, getShare, getSteps, listRange, omitNulls } from '../statistics';
import { type EpochDay, toCivilDate, toEpochDay } from '../epochDay';
import type { SunReference } from '../sunReference';
import { type DateReading, findDayFields, readDateFields } from './dateFields';
import { listImpliedDateReadings } from './impliedDates';
import { measureSunDistance } from './sunDistance';
import type { TimeGrid } from './timeGrid';
import { type DateSources, listWrittenDateReadings } from './writtenDates';

export interface DateSearch {
  getSun: SunReference;
  today: CivilDate;
  /** The date of the first row, if the user was asked for it. */
  startDate?: CivilDate;
}

export interface FoundDates extends DateReading {
  /** Set if the user must choose the first row's date. `days` are then the best fit. */
  startDayOptions?: readonly EpochDay[];
}

/** How much further from the sun than the best start date a reading may be, by its month's source. */
const DISTANCE_TOLERANCES = { name: 15, number: 8, sun: 7 } as const;
/** Two readings whose sun distances differ by less cannot be told apart. */
const TIE_DISTANCE = 3;
const COARSE_STEP_DAYS = 8;

/** Returns each row's distance in days from the first, by its day number if it has one. */
function getRowOffsets({ rows, fields }: DateSources): number[] {
  const dayNumbers = findDayFields(fields).find(
    ({ values }) => getShare(getSteps(omitNulls(values)), (step) => step === 1) > 0.7,
  )?.values;
  const offsets = [0];
  for (let index = 1; index < rows.length; index++) {
    const [previous, current, next] = dayNumbers?.slice(index - 1, index + 2) ?? [];
    const isAscending = previous && current && previous < current && current < (next ?? Infinity);
    offsets.push((offsets[index - 1] ?? 0) + (isAscending ? current - previous : 1));
  }
  return offsets;
}

/** Of readings that differ only in their month, returns the one in the month of `today`. */
function breakTie(readings: readonly DateReading[], today: CivilDate): DateReading | undefined {
  if (new Set(readings.map(({ days }) => days.join())).size === 1) return readings[0];
  const firstDates = readings.map(({ days }) => partsOf(toCivilDate(days[0] ?? 0)));
  if (new Set(firstDates.map(({ day }) => day)).size > 1) return undefined;
  return readings[firstDates.findIndex(({ month }) => month === partsOf(today).month)];
}

/** Day numbers that reach no month's end could be any count of days. */
function isMonthEnd(day: EpochDay | null): boolean {
  return day !== null && /-01$|-02-29$/.test(toCivilDate(day + 1));
}

export function findDates(grid: TimeGrid, { getSun, today, startDate }: DateSearch): FoundDates {
  const currentYear = partsOf(today).year;
  const sources: DateSources = {
    rows: grid.rows,
    fields: readDateFields(grid),
    currentYear,
    // 2100 is not a leap year.
    leapYear: Math.min(2096, Math.round(currentYear / 4) * 4),
  };
  const measureReading = ({ days }: DateReading): number =>
    measureSunDistance(grid, (rowIndex) => days[rowIndex] ?? null, getSun);

  const writtenReadings = listWrittenDateReadings(sources);
  const fullDates = writtenReadings.filter((reading) => reading.monthSource === 'date');
  const bestFullDates = findMinimum(fullDates, measureReading);
  if (bestFullDates) return bestFullDates;

  const rowOffsets = getRowOffsets(sources);
  const measureStart = (startDay: EpochDay): number =>
    measureSunDistance(grid, (rowIndex) => startDay + (rowOffsets[rowIndex] ?? 0), getSun);
  const findBestStart = (centre: EpochDay, radius: number, step: number): EpochDay =>
    findMinimum(listRange(centre - radius, centre + radius, step), measureStart) ?? centre;
  // The search is centred so that the table's middle row lies within half a year of today.
  const centreDay = toEpochDay(today) - Math.floor(grid.rows.length / 2);
  const coarseStart = findBestStart(centreDay, 180, COARSE_STEP_DAYS);
  const bestStart = findBestStart(coarseStart, COARSE_STEP_DAYS, 1);
  const bestDistance = measureStart(bestStart);

  function chooseReading(readings: readonly DateReading[]): DateReading | undefined {
    for (const [monthSource, tolerance] of Object.entries(DISTANCE_TOLERANCES)) {
      const measured = readings
        .filter((reading) => reading.monthSource === monthSource)
        .map((reading) => ({ reading, distance: measureReading(reading) }));
      const nearest = Math.min(...measured.map(({ distance }) => distance));
      if (nearest > bestDistance + tolerance) continue;
      const tied = measured.filter(({ distance }) => distance < nearest + TIE_DISTANCE);
      return breakTie(
        tied.map(({ reading }) => reading),
        today,
      );
    }
    return undefined;
  }

  const reading = chooseReading(writtenReadings) ?? chooseReading(listImpliedDateReadings(sources));
  if (reading && (reading.monthSource !== 'sun' || reading.days.some(isMonthEnd))) return reading;

  const startDayOptions = listRange(bestStart - 15, bestStart + 15).filter(
    (day) => Math.abs(day - bestStart) <= 3 || measureStart(day) <= bestDistance + TIE_DISTANCE,
  );
  const chosenDay = startDayOptions.find((day) => toCivilDate(day) === startDate);
  return {
    days: rowOffsets.map((offset) => (chosenDay ?? bestStart) + offset),
    hasYear: true,
    monthSource: 'user',
    startDayOptions: chosenDay === undefined ? startDayOptions : undefined,
  };
}
