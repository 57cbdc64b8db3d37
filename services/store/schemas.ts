import * as v from 'valibot';
import type { Range } from '@/domain/range';
import { type CivilDate, utcMidnight } from '@/domain/time/civilDate';
import type { Instant } from '@/domain/time/instant';
import type { TimeOfDay } from '@/domain/time/timeOfDay';
import { isJsonObject } from './json';

/** Must not transform valid input: the store reports any difference from the input as damage. */
export type Schema<T> = v.GenericSchema<unknown, T>;

export function createNumberSchema({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(range: Range): Schema<number> {
  return v.pipe(createNumberSchema(range), v.integer());
}

/** Date.parse rolls a day such as 31 February over into the next month. */
function isExistingDay(date: CivilDate): boolean {
  return new Date(utcMidnight(date)).getUTCDate() === Number(date.slice(8));
}

export const civilDateSchema: Schema<CivilDate> = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(isExistingDay, ({ input }) => `Invalid date: ${input} does not exist`),
);
export const timeOfDaySchema: Schema<TimeOfDay> = v.pipe(v.string(), v.isoTime());
export const instantSchema: Schema<Instant> = createNumberSchema({ min: 0, max: Date.UTC(2200) });

/**
 * An invalid or missing field takes its value from `fallbacks`. Input that has none of the fields
 * is invalid.
 */
export function createObjectSchema<T extends object>(
  fallbacks: T,
  schemas: { [Key in keyof T]: Schema<NoInfer<T[Key]>> },
): Schema<T> {
  const keys = Object.keys(schemas) as (keyof T & string)[];
  const entries = keys.map((key) => [
    key,
    v.fallback(schemas[key] as Schema<unknown>, () => fallbacks[key]),
  ]);
  const hasKnownField = (input: unknown): boolean =>
    isJsonObject(input) && keys.some((key) => key in input);
  return v.pipe(
    v.custom<object>(hasKnownField),
    v.object(Object.fromEntries(entries)),
  ) as Schema<unknown> as Schema<T>;
}

/** An invalid item is omitted from the output. Input that is not an array is invalid. */
export function createListSchema<T>(itemSchema: Schema<T>): Schema<T[]> {
  return v.pipe(
    v.array(v.fallback(v.nullable(itemSchema), null)),
    v.transform((items) => items.filter((item) => item !== null)),
  );
}
