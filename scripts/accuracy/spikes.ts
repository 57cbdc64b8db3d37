import { memoize } from '@/domain/memoize';
import { createCalculator } from '@/domain/prayer/calculator';
import type { CalculationSettings } from '@/domain/prayer/conventions';
import { getEphemeris, HORIZON } from '@/domain/prayer/ephemeris';
import { getTwilightAngle } from '@/domain/prayer/method';
import type { MethodDay } from '@/domain/prayer/methodDay';
import { type Prayer, PRAYERS } from '@/domain/prayer/prayers';
import type { Site } from '@/domain/prayer/site';
import { getHighestAltitude, getLowestAltitude } from '@/domain/prayer/sunPath';
import { addDays, type CivilDate, utcDateOf } from '@/domain/time/civilDate';
import { DAY, MINUTE } from '@/domain/time/instant';

export const MAX_SPIKE_MINUTES = 5;

/** A day is swept if the sun's highest or lowest point is this close to an event's altitude. */
const GRAZING_DEGREES = 1;

/** A clock time that is earlier than on both adjacent days, or later than on both. */
export interface Spike {
  date: CivilDate;
  prayer: Prayer;
  /** The distance to the nearer of the two. */
  minutes: number;
  /** A rule that changes in one step starts or ends here: the polar estimate, or Tatarstan's. */
  isChangeover: boolean;
}

function listGrazingDates(year: number, lat: number, altitudes: readonly number[]): CivilDate[] {
  const dates: CivilDate[] = [];
  for (let midnight = Date.UTC(year); midnight < Date.UTC(year + 1); midnight += DAY) {
    const { declination } = getEphemeris(midnight);
    const isGrazing = [
      getLowestAltitude(lat, declination),
      getHighestAltitude(lat, declination),
    ].some((extreme) =>
      altitudes.some((altitude) => Math.abs(extreme - altitude) < GRAZING_DEGREES),
    );
    if (isGrazing) dates.push(utcDateOf(midnight));
  }
  return dates;
}

/** How far `current` lies outside the range of its neighbours' clock times, in minutes. */
export function measureSpike(previous: number, current: number, next: number): number {
  const neighbours = [previous + DAY, next - DAY];
  return Math.max(0, Math.min(...neighbours) - current, current - Math.max(...neighbours)) / MINUTE;
}

export function sweepGrazingDays(
  site: Site,
  settings: CalculationSettings,
  year: number,
): { dayCount: number; spikes: Spike[] } {
  const calculator = createCalculator(site, settings);
  const { method } = calculator;
  const calculateDay = memoize(calculator.calculateDay);
  const altitudes = [-getTwilightAngle(method.fajr), -getTwilightAngle(method.isha), HORIZON];
  const dates = listGrazingDates(year, site.lat, altitudes);

  function isStepEstimate(day: MethodDay, prayer: Prayer): boolean {
    const isTatarEstimate = method.summerRule === 'tatar' && day[prayer].basis === 'highLatitude';
    return isTatarEstimate || day.dhuhr.basis === 'polar';
  }

  const spikes = dates.flatMap((date) => {
    const previous = calculateDay(addDays(date, -1));
    const current = calculateDay(date);
    const next = calculateDay(addDays(date, 1));
    return PRAYERS.map((prayer) => ({
      date,
      prayer,
      minutes: measureSpike(previous[prayer].at, current[prayer].at, next[prayer].at),
      isChangeover: [previous, next].some(
        (day) => isStepEstimate(day, prayer) !== isStepEstimate(current, prayer),
      ),
    })).filter(({ minutes }) => minutes > MAX_SPIKE_MINUTES);
  });
  return { dayCount: dates.length, spikes };
}
