import { type Adjustments, NO_ADJUSTMENTS } from '../prayer/adjustments';
import type { AsrSchool, CalculationSettings } from '../prayer/conventions';
import type { MethodId } from '../prayer/methods';
import type { Prayer } from '../prayer/prayers';
import type { CivilDate } from '../time/civilDate';
import type { MosqueTable } from './table';

/** The calculation that reproduced a mosque's times on one day. */
export interface MosqueMatch {
  kind: 'match';
  /** From this date Home asks whether the times still match. */
  recheckOn: CivilDate;
  settings: CalculationSettings & { method: MethodId; asrSchool: AsrSchool };
  /** The latitude whose times the mosque keeps, if it is not the Place's own. */
  latitude: number | null;
  /** Minutes added to each time of `settings`. Null for a time that was not fitted. */
  offsets: Record<Prayer, number | null>;
  /** If true, Isha's offset is added to the mosque's Maghrib. */
  ishaFollowsMaghrib: boolean;
}

export type MosqueTimes = MosqueMatch | MosqueTable;

/** The mosque whose times a Place follows. */
export interface Mosque {
  /** Empty if the user gave none. */
  name: string;
  times: MosqueTimes;
  /** The Place's adjustments from before it followed a mosque, which removal restores. */
  suspendedAdjustments: Adjustments;
}

export function createMosque(
  times: MosqueTimes,
  name = '',
  suspendedAdjustments = NO_ADJUSTMENTS,
): Mosque {
  return { name, times, suspendedAdjustments };
}
