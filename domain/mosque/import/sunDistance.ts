import { MINUTES_PER_HALF_DAY } from '../clockTime';
import { listRange, sampleEvenly } from '../statistics';
import type { EpochDay } from '../epochDay';
import type { SunReference, SunTimes } from '../sunReference';
import type { TimeGrid } from './timeGrid';

/** Publishers' margins lie within MARGIN_SPREAD minutes of these. */
const TYPICAL_MARGINS = { sunrise: -3, noon: 3, shafiAsr: 2, hanafiAsr: 2, sunset: 4 } as const;
const MARGIN_SPREAD = 4;
/** The weight of a minute that a margin can explain. */
const MARGIN_WEIGHT = 0.25;
type SolarEvent = keyof typeof TYPICAL_MARGINS;

const SAMPLE_ROW_COUNT = 6;
const MAX_CELL_DISTANCE = 20;
/** Added where a cell fits only if the table's clock is an hour off the zone's. */
const CLOCK_SHIFT_DISTANCE = 12;

function measureCell(clockMinutes: number, sun: SunTimes, event: SolarEvent): number {
  const expected = sun[event] + sun.utcOffset + TYPICAL_MARGINS[event];
  const gap = Math.abs(clockMinutes - expected) % MINUTES_PER_HALF_DAY;
  const minutes = Math.min(gap, MINUTES_PER_HALF_DAY - gap);
  const distance = Math.min(minutes, Math.abs(minutes - 60) + CLOCK_SHIFT_DISTANCE);
  const discount = (1 - MARGIN_WEIGHT) * Math.min(distance, MARGIN_SPREAD);
  return Math.min(distance - discount, MAX_CELL_DISTANCE);
}

/**
 * Measures how far `grid` is from the sun if `getDay` gives each row's date: the mean minutes from
 * sunrise, noon, Asr and sunset to the nearest column, summed. The result is from 0 to 80.
 */
export function measureSunDistance(
  { rows, columns }: TimeGrid,
  getDay: (rowIndex: number) => EpochDay | null,
  getSun: SunReference,
): number {
  const samples = sampleEvenly(listRange(0, rows.length - 1), SAMPLE_ROW_COUNT).flatMap(
    (rowIndex) => {
      const day = getDay(rowIndex);
      return day === null ? [] : { times: rows[rowIndex]?.times ?? [], sun: getSun(day) };
    },
  );

  function measureEvent(event: SolarEvent): number {
    let nearest = MAX_CELL_DISTANCE;
    for (const { index } of columns) {
      let total = 0;
      for (const { times, sun } of samples) {
        const time = times[index] ?? null;
        total += time === null ? MAX_CELL_DISTANCE : measureCell(time, sun, event);
      }
      if (total < nearest * samples.length) nearest = total / samples.length;
    }
    return nearest;
  }

  const asr = Math.min(measureEvent('shafiAsr'), measureEvent('hanafiAsr'));
  return measureEvent('sunrise') + measureEvent('noon') + asr + measureEvent('sunset');
}
