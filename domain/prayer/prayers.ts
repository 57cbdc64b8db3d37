/** The day's six times, in order. Sunrise is listed with the prayers but is not one. */
export const PRAYERS = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

export const FIVE_PRAYERS = PRAYERS.filter((prayer) => prayer !== 'sunrise');

export function byPrayer<T>(valueFor: (prayer: Prayer, index: number) => T): Record<Prayer, T> {
  const entries = PRAYERS.map((prayer, index) => [prayer, valueFor(prayer, index)]);
  return Object.fromEntries(entries) as Record<Prayer, T>;
}
