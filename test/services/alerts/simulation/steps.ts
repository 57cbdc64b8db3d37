import * as fc from 'fast-check';
import { modesFor } from '@/domain/alerts/preferences';
import { ASR_SCHOOLS, HIGH_LAT_RULES } from '@/domain/prayer/conventions';
import { METHOD_IDS } from '@/domain/prayer/methods';
import { byPrayer } from '@/domain/prayer/prayers';
import { APIA, LONDON, MAKKAH, NEW_YORK, TROMSO } from '@/test/support/localities';

const MINUTES_PER_DAY = 24 * 60;

const anyRecords = fc.record({
  settings: fc.record({
    method: fc.constantFrom('Automatic', ...METHOD_IDS),
    asrSchool: fc.constantFrom('Automatic', ...ASR_SCHOOLS),
    highLatRule: fc.constantFrom(...HIGH_LAT_RULES),
    hijriOffset: fc.integer({ min: -2, max: 2 }),
    morningReminder: fc.constantFrom(null, '07:00'),
    eveningReminder: fc.constantFrom(null, '17:00'),
  }),
  prayerAlerts: fc.record(
    byPrayer((prayer) =>
      fc.record({
        mode: fc.constantFrom(...modesFor(prayer), 'notify'),
        preMinutes: fc.nat(60),
        wakeMe: fc.boolean(),
      }),
    ),
  ),
  ramadanAlarm: fc.record({
    suhoorEnabled: fc.constantFrom(true, true, false),
    suhoorMinutesBefore: fc.constantFrom(0, 5, 30, 120),
    suhoorWakeMe: fc.boolean(),
    iftarEnabled: fc.boolean(),
  }),
});

/** Yields a value from `arbitrary` in one of `period` samples on average, and otherwise null. */
function createRareArbitrary(period, arbitrary) {
  return fc.oneof({ weight: period - 1, arbitrary: fc.constant(null) }, { weight: 1, arbitrary });
}

/** Generates seeded steps. In each, the app opens, applies the non-null changes, and then stays closed. */
export function generateSteps(homePlace, seed) {
  const anyStep = fc.record({
    records: createRareArbitrary(3, anyRecords),
    adjustments: createRareArbitrary(
      2,
      fc.record(byPrayer(() => fc.integer({ min: -30, max: 30 }))),
    ),
    muteSpan: createRareArbitrary(4, fc.constantFrom('oneHour', 'threeHours')),
    place: createRareArbitrary(
      6,
      fc.option(fc.constantFrom(APIA, LONDON, MAKKAH, NEW_YORK, TROMSO), {
        nil: homePlace,
        freq: 2,
      }),
    ),
    clockShiftMinutes: createRareArbitrary(
      10,
      fc.integer({ min: -MINUTES_PER_DAY, max: MINUTES_PER_DAY }),
    ),
    failurePattern: createRareArbitrary(6, fc.array(fc.boolean(), { minLength: 7, maxLength: 20 })),
    lateCallOffset: createRareArbitrary(4, fc.integer({ min: 2, max: 8 })),
    forceStop: createRareArbitrary(12, fc.constant(true)),
    closedMinutes: fc.oneof(
      fc.integer({ min: 1, max: 600 }),
      fc.integer({ min: 1, max: 6 * MINUTES_PER_DAY }),
    ),
    minutesFromPrayer: createRareArbitrary(2, fc.integer({ min: -5, max: 5 })),
  });
  return fc.sample(anyStep, { seed, numRuns: 600, unbiased: true });
}
