// Scores naming and search over the bundled list, and prints each exception to naming.
import { find as findMappedZones } from 'geo-tz/all';
import { memoize } from '@/domain/memoize';
import { type City, type Gazetteer, listCities } from '@/domain/places/cities';
import { searchCities } from '@/domain/places/citySearch';
import { describePosition } from '@/domain/places/naming';
import { findCitiesWithin, findNearestCity } from '@/domain/places/nearbyCities';
import type { Position } from '@/domain/places/place';
import { MUSLIM_MAJORITY } from '@/domain/places/prominence';
import { isSameZone } from '@/domain/places/zoneNames';
import { offsetAt } from '@/domain/time/zone';
import { loadGazetteer } from '@/services/location/gazetteer';
import { command } from '../command';

const NEIGHBOUR_KM = 60;
const BORDER_TOWN_KM = 25;
/** About 3 km. */
const SAMPLE_OFFSET_DEGREES = 0.027;
const SAMPLE_INSTANTS = [Date.UTC(2027, 0, 15), Date.UTC(2027, 6, 15)];
const SEARCH_SAMPLE_MIN_POPULATION = 20_000;

function listNamingErrors(cities: Gazetteer, city: City): string[] {
  const neighbours = findCitiesWithin(
    cities,
    city,
    NEIGHBOUR_KM,
    ({ timezone }) => timezone !== city.timezone,
  );
  const deviceZones = new Set([city, ...neighbours].map(({ timezone }) => timezone));
  return [...deviceZones].flatMap((deviceZone) => {
    const { name, country, timezone } = describePosition(cities, city, deviceZone);
    if (country === city.country && isSameZone(timezone, city.timezone)) return [];
    return `${city.name}, ${city.country} with ${deviceZone}: ${name}, ${country}, ${timezone}`;
  });
}

function formatShare(results: boolean[]): string {
  return `${((100 * results.filter(Boolean).length) / results.length).toFixed(1)}%`;
}

const getOffsets = memoize((zone: string) =>
  SAMPLE_INSTANTS.map((instant) => offsetAt(instant, zone)).join(),
);

function listSamplePositions({ lat, lng }: Position): Position[] {
  return [-SAMPLE_OFFSET_DEGREES, SAMPLE_OFFSET_DEGREES].flatMap((offset) => [
    { lat: lat + offset, lng },
    { lat, lng: lng + offset },
  ]);
}

/** Compares four positions around each town near a change of UTC offset with the zone map. */
function formatBorderScore(cities: Gazetteer, allCities: City[]): string {
  const samples = allCities.flatMap((city) => {
    const neighbour = findNearestCity(
      cities,
      city,
      BORDER_TOWN_KM,
      ({ timezone }) => getOffsets(timezone) !== getOffsets(city.timezone),
    );
    if (!neighbour) return [];
    return listSamplePositions(city).map((position) => {
      const zones = findMappedZones(position.lat, position.lng);
      const isLocalOffset = (zone: string): boolean =>
        zones.map(getOffsets).includes(getOffsets(zone));
      const isCorrect = (deviceZone?: string): boolean =>
        isLocalOffset(describePosition(cities, position, deviceZone).timezone);
      const adjacentZone = isLocalOffset(city.timezone) ? neighbour.timezone : city.timezone;
      return { local: isCorrect(zones[0]), adjacent: isCorrect(adjacentZone), none: isCorrect() };
    });
  });
  const shares = (['local', 'adjacent', 'none'] as const).map(
    (deviceZone) => `${deviceZone} ${formatShare(samples.map((sample) => sample[deviceZone]))}`,
  );
  return `${samples.length} positions, by device zone: ${shares.join(', ')}`;
}

/** Replaces one letter of the name. The position and the new letter vary with the city's index. */
function mistypeName({ name, index }: City): string {
  const position = index % name.length;
  const letter = 'abcdefghijklmnopqrstuvwxyz'.charAt(index % 26);
  return name.slice(0, position) + letter + name.slice(position + 1);
}

function formatSearchScore(
  cities: Gazetteer,
  sample: City[],
  getQuery: (city: City) => string,
): string {
  const ranks = sample.map((city) =>
    searchCities(cities, getQuery(city)).findIndex(({ index }) => index === city.index),
  );
  const listed = formatShare(ranks.map((rank) => rank >= 0));
  const first = formatShare(ranks.map((rank) => rank === 0));
  return `${sample.length} queries, ${listed} listed, ${first} first`;
}

void command(async () => {
  const cities = await loadGazetteer();
  const allCities = listCities(cities);
  const errors = allCities.flatMap((city) => listNamingErrors(cities, city));
  console.log(
    `Wrong country or zone at the centres of ${allCities.length} cities: ${errors.length}`,
  );
  for (const error of errors) console.log(`  ${error}`);
  console.log(`Right UTC offset near borders: ${formatBorderScore(cities, allCities)}`);

  const towns = allCities.filter(({ country }) => MUSLIM_MAJORITY.has(country));
  const largeTowns = allCities.filter(
    ({ population }) => population >= SEARCH_SAMPLE_MIN_POPULATION,
  );
  console.log(`Own name: ${formatSearchScore(cities, towns, ({ name }) => name)}`);
  console.log(`One wrong letter: ${formatSearchScore(cities, largeTowns, mistypeName)}`);
});
