import { createCalculator, type Site } from '../prayer/calculator';
import { byPrayer } from '../prayer/prayers';
import type { CivilDate } from '../time/civilDate';
import { type Instant, MINUTE } from '../time/instant';
import type { MosqueTimes } from './mosque';
import { decodeTableDay, type TableDay } from './table';

export function createMosqueDayReader(
  times: MosqueTimes,
  site: Site,
): (date: CivilDate) => TableDay<Instant> {
  if (times.kind === 'table') return (date) => decodeTableDay(times, date);
  const { calculateDay } = createCalculator(site, times.settings);
  return (date) => {
    const day = calculateDay(date);
    return {
      start: byPrayer((prayer) => day[prayer].at + times.offsets[prayer] * MINUTE),
      congregation: byPrayer(() => null),
    };
  };
}
