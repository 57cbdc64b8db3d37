import * as v from 'valibot';
import type { Range } from '@/domain/range';
import type { CivilDate } from '@/domain/time/civilDate';
import type { TimeOfDay } from '@/domain/time/timeOfDay';

export type Schema<T> = v.GenericSchema<unknown, T>;

export const civilDate: Schema<CivilDate> = v.pipe(v.string(), v.isoDate());
export const timeOfDay: Schema<TimeOfDay> = v.pipe(v.string(), v.isoTime());

export function numberIn({ min, max }: Range): Schema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

/** One predicate in place of a pipeline, because it runs twice for each of thousands of Khatma logs. */
export function createIntegerSchema({ min, max }: Range): Schema<number> {
  return v.custom<number>(
    (value) => typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max,
  );
}

/** An object in which a bad or missing field takes its default and costs no other. */
export function fields<T extends object>(
  defaults: T,
  schemas: { [Key in keyof T]: Schema<NoInfer<T[Key]>> },
): Schema<T> {
  const entries = (Object.keys(schemas) as (keyof T)[]).map((key) => [
    key,
    v.fallback(schemas[key] as Schema<unknown>, () => defaults[key]),
  ]);
  return v.fallback(
    v.object(Object.fromEntries(entries)),
    () => defaults,
  ) as Schema<unknown> as Schema<T>;
}

/** A list in which a bad item is left out and costs no other. */
export function list<T>(item: Schema<T>): Schema<T[]> {
  return v.pipe(
    v.fallback(v.array(v.fallback(v.nullable(item), null)), []),
    v.transform((items) => items.filter((one) => one !== null)),
  );
}
