import { distanceKm } from '../places/geometry';
import { getAutomaticMethod, getCountryMethod } from './conventions';
import { METHOD_IDS, type MethodId } from './methods';
import type { Site } from './site';

const NEARBY_KM = 1000;
const MAX_NEARBY_COUNT = 5;

/** Centres of the areas where each method is used, as [lat, lng]. */
// prettier-ignore
const METHOD_CENTRES: Record<MethodId, readonly (readonly [number, number])[]> = {
  UmmAlQura: [[21, 40], [25, 47], [17, 43]],
  MWL: [],
  ISNA: [[41, -74]],
  Egypt: [[30, 31], [16, 33]],
  Karachi: [[25, 67], [32, 74], [23, 88]],
  Dubai: [[25, 55]],
  Kuwait: [[29, 48]],
  Qatar: [[25, 52]],
  Tehran: [[36, 51], [33, 47], [36, 60]],
  Singapore: [[1, 104]],
  Moonsighting: [[53, -2], [41, -74]],
  Turkey: [[41, 29], [38, 39], [51, 7], [48, 9], [48, 16], [59, 15]],
  Indonesia: [[-6, 107], [1, 102]],
  Malaysia: [[3, 102], [4, 114]],
  Morocco: [[34, -6]],
  Algeria: [[36, 3]],
  Tunisia: [[36, 10]],
  Libya: [[33, 13], [32, 20]],
  Jordan: [[32, 36]],
  Palestine: [[32, 35]],
  Lebanon: [[34, 36]],
  Syria: [[35, 37]],
  Iraq: [[33, 44]],
  Bahrain: [[26, 51]],
  Oman: [[23, 58]],
  Pakistan: [[25, 67], [32, 73]],
  Islamabad: [[34, 73]],
  Kashmir: [[34, 75]],
  Bangladesh: [[24, 90]],
  SriLanka: [[7, 80]],
  Maldives: [[4, 74]],
  Thailand: [[14, 101], [7, 101]],
  Uzbekistan: [[41, 68]],
  Kazakhstan: [[43, 73], [51, 71]],
  Kyrgyzstan: [[42, 74]],
  Azerbaijan: [[40, 49]],
  Moscow: [[56, 38]],
  Tatarstan: [[56, 50]],
  Bosnia: [[44, 18]],
  Kosovo: [[43, 21]],
  London: [[52, 0]],
  France: [[49, 2], [45, 5]],
  France12: [[49, 2], [45, 5]],
  ParisMosque: [[49, 2], [45, 5]],
  Belgium: [[51, 4]],
  Netherlands: [[52, 5]],
  Norway: [[60, 11]],
  SouthernAfrica: [[-26, 28], [-18, 31]],
  Custom: [],
};

function measureDistanceKm(id: MethodId, site: Site): number {
  const distances = METHOD_CENTRES[id].map(([lat, lng]) => distanceKm(site, { lat, lng }));
  return Math.min(Number.MAX_VALUE, ...distances);
}

/** Every method once, nearest first. The automatic one leads `nearby`, and Custom `elsewhere`. */
export function groupMethodsByDistance(site: Site): { nearby: MethodId[]; elsewhere: MethodId[] } {
  const ranked = METHOD_IDS.map((id) => ({ id, km: measureDistanceKm(id, site) })).sort(
    (a, b) => a.km - b.km,
  );
  const nearest = ranked.filter(({ km }) => km <= NEARBY_KM).slice(0, MAX_NEARBY_COUNT);
  const nearby = new Set<MethodId>([
    getAutomaticMethod(site),
    getCountryMethod(site.country),
    ...nearest.map(({ id }) => id),
    'MWL',
  ]);
  const distant = ranked.map(({ id }) => id).filter((id) => id !== 'Custom' && !nearby.has(id));
  return { nearby: [...nearby], elsewhere: ['Custom', ...distant] };
}
