import { memoize } from '../memoize';
import { fold } from '../text/fold';
import { MAX_FIELD_LENGTH, plainText } from '../text/typed';
import type { Zone } from '../time/zone';
import type { Gazetteer } from './cities';
import { searchCities } from './citySearch';
import { getFixedZone, getZoneAliases, usableZone } from './zoneNames';

export type ZoneFault = 'empty' | 'tooLong' | 'unknownZone';

const MAX_SUGGESTIONS = 4;
/** A shorter key is an ISO code, which can also be a zone's abbreviation: ET, MT, PT. */
const MIN_COUNTRY_KEY_LENGTH = 3;

const UTC_OFFSET = /^(?:utc|gmt)? ?([+-]) ?(\d{1,2})(?:[:.h]?(\d\d))?$/i;

/** Etc/GMT has only whole hours. These zones keep the other offsets all year. */
const FRACTIONAL_OFFSET_ZONES: Partial<Record<string, string>> = {
  '-9:30': 'Pacific/Marquesas',
  '+3:30': 'Asia/Tehran',
  '+4:30': 'Asia/Kabul',
  '+5:30': 'Asia/Kolkata',
  '+5:45': 'Asia/Kathmandu',
  '+6:30': 'Asia/Yangon',
  '+8:45': 'Australia/Eucla',
  '+9:30': 'Australia/Darwin',
};

/** Zone names are ASCII, so this equals `fold` at a fraction of its cost. */
function foldZoneName(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

/** Each zone is found by its whole name or its last part, old or new. */
const listZoneKeys = memoize((cities: Gazetteer) =>
  [...cities.zones, 'UTC'].map((zone) => ({
    zone,
    keys: getZoneAliases(zone)
      .flatMap((name) => [name, name.slice(name.lastIndexOf('/') + 1)])
      .map(foldZoneName),
  })),
);

function parseUtcOffset(text: string): string | undefined {
  const [, sign, hours, minutes = '00'] = UTC_OFFSET.exec(text) ?? [];
  if (!sign) return undefined;
  if (minutes === '00') return getFixedZone(Number(`${sign}${hours}`));
  return FRACTIONAL_OFFSET_ZONES[`${sign}${Number(hours)}:${minutes}`];
}

/** Returns the zones of the countries with a name that starts with `prefix`. A space ends a name. */
function findCountryZones(cities: Gazetteer, prefix: string): string[] {
  return Object.values(cities.countries)
    .filter(({ keys }) => ` ${keys} `.includes(` ${prefix}`))
    .flatMap(({ zones }) => zones);
}

function findZoneName(cities: Gazetteer, text: string): string | undefined {
  const key = fold(text);
  const listed = listZoneKeys(cities).find(({ keys }) => keys.includes(key));
  if (listed) return listed.zone;
  const countryZones = findCountryZones(cities, `${key} `);
  if (countryZones.length === 1 && key.length >= MIN_COUNTRY_KEY_LENGTH) return countryZones[0];
  // Intl also takes abbreviations, but reads BST as Bangladesh and gives EST no summer time.
  return text.includes('/') ? text : undefined;
}

/** Reads an IANA name or its last part, a UTC offset, or the name of a country with one zone. */
export function parseZone(cities: Gazetteer, typed: string): { zone: Zone } | ZoneFault {
  if (typed.length > MAX_FIELD_LENGTH) return 'tooLong';
  const text = plainText(typed);
  if (text === '') return 'empty';
  const name = parseUtcOffset(text) ?? findZoneName(cities, text);
  const zone = name && usableZone(name);
  return zone ? { zone } : 'unknownZone';
}

/** Suggests zones by their own names, then by the names of countries and of cities. */
export function searchZones(cities: Gazetteer, typed: string): string[] {
  const key = fold(typed.slice(0, MAX_FIELD_LENGTH));
  if (key === '') return [];
  const containing = listZoneKeys(cities).filter(({ keys }) =>
    keys.some((zoneKey) => zoneKey.includes(key)),
  );
  const starting = containing.filter(({ keys }) => keys.some((zoneKey) => zoneKey.startsWith(key)));
  const zones = new Set([
    ...findCountryZones(cities, `${key} `),
    ...starting.map(({ zone }) => zone),
    ...findCountryZones(cities, key),
    ...containing.map(({ zone }) => zone),
    ...searchCities(cities, typed).map(({ timezone }) => timezone),
  ]);
  return [...zones].slice(0, MAX_SUGGESTIONS);
}
