import { createCalculator, type Site } from '../prayer/calculator';
import { byPrayer, type Prayer } from '../prayer/prayers';
import type { CivilDate } from '../time/civilDate';
import { type Instant, MINUTE } from '../time/instant';
import type { MosqueTimes } from './mosque';
import { decodeTableDay, type TableDay } from './table';

type Starts = Record<Prayer, Instant | null>;

function addOffset(at: Instant | null, minutes: number | null): Instant | null {
  return at === null || minutes === null ? null : at + minutes * MINUTE;
}

/** An offset that was fitted on one day can push a time past its neighbour in another season. */
function omitOutOfOrder(start: Starts): Starts {
  const isBefore = (earlier: Prayer, later: Prayer): boolean =>
    (start[earlier] ?? -Infinity) < (start[later] ?? Infinity);
  return {
    ...start,
    fajr: isBefore('fajr', 'sunrise') ? start.fajr : null,
    asr: isBefore('dhuhr', 'asr') && isBefore('asr', 'maghrib') ? start.asr : null,
    isha: isBefore('maghrib', 'isha') ? start.isha : null,
  };
}

export function createMosqueDayReader(
  times: MosqueTimes,
  site: Site,
): (date: CivilDate) => TableDay<Instant> {
  if (times.kind === 'table') return (date) => decodeTableDay(times, date);
  const { calculateDay } = createCalculator(
    { ...site, lat: times.latitude ?? site.lat },
    times.settings,
  );
  return (date) => {
    const day = calculateDay(date);
    const start = byPrayer((prayer) => addOffset(day[prayer].at, times.offsets[prayer]));
    if (times.ishaFollowsMaghrib) start.isha = addOffset(start.maghrib, times.offsets.isha);
    return { start: omitOutOfOrder(start), congregation: byPrayer(() => null) };
  };
}
