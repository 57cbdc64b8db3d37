import { parseArgs } from 'node:util';
import type { MatchRequest } from '@/domain/mosque/match/matchMosque';
import { parseTypedDay } from '@/domain/mosque/match/typedTimes';
import { type Axis, LIMITS, parseCoordinate } from '@/domain/places/coordinates';
import type { Locality } from '@/domain/places/place';
import { parseZone } from '@/domain/places/zoneSearch';
import { ASR_SCHOOLS, AUTOMATIC, HIGH_LAT_RULES } from '@/domain/prayer/conventions';
import { METHOD_IDS } from '@/domain/prayer/methods';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { fold } from '@/domain/text/fold';
import { parseWholeNumber, plainText } from '@/domain/text/typed';
import { type CivilDate, utcDateOf, utcMidnight } from '@/domain/time/civilDate';
import { dateAt, type Zone } from '@/domain/time/zone';
import { findCity, loadGazetteer, namePosition } from '@/services/location/gazetteer';

export interface TimetableOptions {
  place: Locality;
  settings: Settings;
  startDate: CivilDate;
  isStartDateExplicit: boolean;
  dayCount: number;
  /** The times of --match. */
  clockTimes?: MatchRequest['clockTimes'];
  importPath?: string;
  json: boolean;
}

const DAY_COUNT_RANGE = { min: 1, max: 3660 };
const DATE_RANGE = { min: '1970-01-01', max: '2150-12-31' };

const FLAGS = {
  lat: { type: 'string', default: '' },
  lng: { type: 'string', default: '' },
  city: { type: 'string' },
  zone: { type: 'string' },
  from: { type: 'string' },
  days: { type: 'string', default: '30' },
  method: { type: 'string', default: DEFAULT_SETTINGS.method },
  asr: { type: 'string', default: DEFAULT_SETTINGS.asrSchool },
  rule: { type: 'string', default: DEFAULT_SETTINGS.highLatRule },
  match: { type: 'string' },
  import: { type: 'string' },
  json: { type: 'boolean', default: false },
} as const;

function createFlagError(flag: string, value: string, expected: string): Error {
  return new Error(`Invalid --${flag} "${value}": expected ${expected}.`);
}

function parseCoordinateFlag(axis: Axis, value: string): number {
  const degrees = parseCoordinate(value, axis);
  if (typeof degrees === 'number') return degrees;
  throw createFlagError(axis, value, `degrees from -${LIMITS[axis]} to ${LIMITS[axis]}`);
}

async function parseZoneFlag(value: string): Promise<Zone> {
  const result = parseZone(await loadGazetteer(), value);
  if (typeof result === 'object') return result.zone;
  throw createFlagError('zone', value, 'an IANA time zone such as Europe/London');
}

function parseDateFlag(value: string): CivilDate {
  const date = plainText(value);
  const midnight = utcMidnight(date);
  // The round trip rejects dates that Date.parse rolls over, such as 2027-02-30.
  const isCalendarDate = !Number.isNaN(midnight) && utcDateOf(midnight) === date;
  if (isCalendarDate && date >= DATE_RANGE.min && date <= DATE_RANGE.max) return date;
  throw createFlagError('from', value, `a date from ${DATE_RANGE.min} to ${DATE_RANGE.max}`);
}

function parseDayCountFlag(value: string): number {
  const dayCount = parseWholeNumber(value, DAY_COUNT_RANGE);
  if (dayCount !== null) return dayCount;
  throw createFlagError('days', value, `an integer from 1 to ${DAY_COUNT_RANGE.max}`);
}

function parseEnumFlag<Member extends string>(
  flag: string,
  value: string,
  members: readonly Member[],
): Member {
  const member = members.find((candidate) => fold(candidate) === fold(value));
  if (member) return member;
  throw createFlagError(flag, value, `one of ${members.join(', ')}`);
}

function parseMatchFlag(value: string): MatchRequest['clockTimes'] {
  const clockTimes = parseTypedDay(plainText(value).split(','));
  if (clockTimes) return clockTimes;
  throw createFlagError('match', value, 'five times such as 05:10,12:20,15:05,17:31,19:00');
}

async function parseCityFlag(value: string, zone?: Zone): Promise<Locality> {
  const city = await findCity(value, zone);
  if (city) return city;
  throw createFlagError('city', value, 'the name of a city in the bundled list');
}

function parsePositionFlags(lat: string, lng: string, zone?: Zone): Promise<Locality> {
  const position = { lat: parseCoordinateFlag('lat', lat), lng: parseCoordinateFlag('lng', lng) };
  return namePosition(position, zone);
}

/** Parses command-line `args`. An omitted flag takes the value that a fresh install uses. */
export async function parseTimetableOptions(args: string[]): Promise<TimetableOptions> {
  const flags = parseArgs({ args, options: FLAGS }).values;
  if (flags.match !== undefined && flags.import !== undefined) {
    throw new Error('Pass either --match or --import, not both.');
  }
  const zone = flags.zone === undefined ? undefined : await parseZoneFlag(flags.zone);
  const locality =
    flags.city === undefined
      ? await parsePositionFlags(flags.lat, flags.lng, zone)
      : await parseCityFlag(flags.city, zone);
  const timezone = zone ?? locality.timezone;
  return {
    place: { ...locality, timezone },
    settings: {
      ...DEFAULT_SETTINGS,
      method: parseEnumFlag('method', flags.method, [AUTOMATIC, ...METHOD_IDS]),
      asrSchool: parseEnumFlag('asr', flags.asr, [AUTOMATIC, ...ASR_SCHOOLS]),
      highLatRule: parseEnumFlag('rule', flags.rule, HIGH_LAT_RULES),
    },
    startDate: flags.from === undefined ? dateAt(Date.now(), timezone) : parseDateFlag(flags.from),
    isStartDateExplicit: flags.from !== undefined,
    dayCount: parseDayCountFlag(flags.days),
    clockTimes: flags.match === undefined ? undefined : parseMatchFlag(flags.match),
    importPath: flags.import,
    json: flags.json,
  };
}
