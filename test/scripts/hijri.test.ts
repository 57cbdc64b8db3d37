import { getMonthIndex } from '@/domain/calendar/hijri';
import { MONTH_SHIFTS, SHIFTED_MONTHS, ZERO_SHIFT_DIGIT } from '@/domain/calendar/monthShifts';
import { predictShifts } from '@/scripts/hijri/predict';
import { SIGHTING_RULES } from '@/scripts/hijri/sightingRules';

const YEAR_1448 = { min: getMonthIndex(1448, 1), max: getMonthIndex(1448, 12) };

test.each(Object.entries(SIGHTING_RULES))(
  'the bundled shifts of %s for 1448 follow its rule',
  (country, rule) => {
    const firstIndex = YEAR_1448.min - SHIFTED_MONTHS.min;
    const digits = predictShifts(rule, YEAR_1448).map((shift) => shift + ZERO_SHIFT_DIGIT);
    expect(MONTH_SHIFTS[country].slice(firstIndex, firstIndex + 12)).toBe(digits.join(''));
  },
);

test.each(Object.keys(MONTH_SHIFTS))('%s has one digit for each month of the table', (country) => {
  expect(MONTH_SHIFTS[country]).toHaveLength(SHIFTED_MONTHS.max - SHIFTED_MONTHS.min + 1);
});
