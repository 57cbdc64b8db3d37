import { byPrayer, type Prayer } from './prayers';

/** Minutes that the user adds to each time. */
export type Adjustments = Record<Prayer, number>;

export const ADJUST_MINUTES = { min: -30, max: 30 } as const;
export const NO_ADJUSTMENTS: Adjustments = byPrayer(() => 0);
