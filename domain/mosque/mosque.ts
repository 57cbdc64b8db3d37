import type { Adjustments } from '../prayer/adjustments';
import type { CalculationSettings } from '../prayer/conventions';
import type { CivilDate } from '../time/civilDate';
import type { MosqueTable } from './table';

/** The calculation that reproduced a mosque's times on one day. */
export interface MosqueMatch {
  kind: 'match';
  matchedOn: CivilDate;
  settings: CalculationSettings;
  /** Minutes added to each time of `settings`. */
  offsets: Adjustments;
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
