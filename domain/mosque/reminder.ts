import { type CivilDate, daysBetween } from '../time/civilDate';
import { getTableCoverage } from './coverage';
import type { MosqueTimes } from './mosque';

export interface MosqueReminder {
  kind: 'recheck' | 'ending' | 'ended';
  /** When the check fell due, or the table's last day. */
  date: CivilDate;
}

const END_WARNING_DAYS = 7;

/** Returns what the user should be told on `today` about `times` going out of date. */
export function getMosqueReminder(times: MosqueTimes, today: CivilDate): MosqueReminder | null {
  if (times.kind === 'match') {
    return today >= times.recheckOn ? { kind: 'recheck', date: times.recheckOn } : null;
  }
  const { lastDate, isPerpetual } = getTableCoverage(times, today);
  if (isPerpetual || daysBetween(today, lastDate) > END_WARNING_DAYS) return null;
  return { kind: today > lastDate ? 'ended' : 'ending', date: lastDate };
}
