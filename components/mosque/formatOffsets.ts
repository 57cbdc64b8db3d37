import { type Prayer, PRAYERS } from '@/domain/prayer/prayers';
import type { Localization } from '@/locales/localization';

/** Returns a list such as "Fajr −2, Isha +5", or an empty string if no time is moved. */
export function formatOffsets(
  { t, list, signed }: Localization,
  offsets: Record<Prayer, number | null>,
): string {
  return list(
    PRAYERS.map((prayer) => {
      const minutes = offsets[prayer] ?? 0;
      return minutes !== 0 && `${t(`prayers.${prayer}`)}\u00A0${signed(minutes)}`;
    }),
  );
}
