import { CalculationMethod, Coordinates, PrayerTimes } from 'adhan';
import type { Position } from '@/domain/places/place';
import type { CivilDate } from '@/domain/time/civilDate';

/** The baseline for accuracy and speed: adhan with its Muslim World League preset. */
export function calculateBareAdhanDay({ lat, lng }: Position, date: CivilDate): PrayerTimes {
  const localNoon = new Date(`${date}T12:00`);
  return new PrayerTimes(
    new Coordinates(lat, lng),
    localNoon,
    CalculationMethod.MuslimWorldLeague(),
  );
}
