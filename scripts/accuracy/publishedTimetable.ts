import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { isKnownZone } from '@/domain/time/zone';
import { civilDateSchema, createNumberSchema, timeOfDaySchema } from '@/services/store/schemas';

/** Null marks a time that the authority does not publish. */
const optionalTime = v.nullable(timeOfDaySchema);

const PublishedTimetableSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    authority: v.string(),
    city: v.string(),
    lat: createNumberSchema({ min: -90, max: 90 }),
    lng: createNumberSchema({ min: -180, max: 180 }),
    timezone: v.pipe(v.string(), v.check(isKnownZone)),
    /** Each row is a date followed by the local times in `PRAYERS` order. */
    days: v.pipe(
      v.array(v.pipe(v.tupleWithRest([civilDateSchema], optionalTime), v.length(7))),
      v.nonEmpty(),
    ),
  }),
);

export type PublishedTimetable = v.InferOutput<typeof PublishedTimetableSchema>;

function readPublishedTimetable(path: string): PublishedTimetable {
  const result = v.safeParse(
    PublishedTimetableSchema,
    new TextDecoder().decode(readFileSync(path)),
    {
      abortEarly: true,
    },
  );
  if (result.success) return result.output;
  throw new Error(`Invalid timetable ${path}:\n${v.summarize(result.issues)}`);
}

export function readPublishedTimetables(inputDirectory: string): PublishedTimetable[] {
  const fileNames = readdirSync(inputDirectory).filter((name) => name.endsWith('.json'));
  if (fileNames.length === 0) throw new Error(`No .json files in directory ${inputDirectory}`);
  return fileNames.map((name) => readPublishedTimetable(join(inputDirectory, name)));
}
