import type { Locality } from '@/domain/places/place';

function createLocality(name, lat, lng, timezone, country): Locality {
  return { name, localNames: {}, lat, lng, timezone, country, regionCode: null, elevation: 0 };
}

export const APIA = createLocality('Apia', -13.83, -171.76, 'Pacific/Apia', 'WS');
export const LONDON = createLocality('London', 51.5074, -0.1278, 'Europe/London', 'GB');
export const MAKKAH = createLocality('Makkah', 21.4225, 39.8262, 'Asia/Riyadh', 'SA');
export const NEW_YORK = createLocality('New York', 40.7128, -74.006, 'America/New_York', 'US');
export const PARIS = createLocality('Paris', 48.8566, 2.3522, 'Europe/Paris', 'FR');
export const REYKJAVIK = createLocality('Reykjavik', 64.1466, -21.9426, 'Atlantic/Reykjavik', 'IS');
export const TORONTO = createLocality('Toronto', 43.6532, -79.3832, 'America/Toronto', 'CA');
export const TROMSO = createLocality('Tromsø', 69.6492, 18.9553, 'Europe/Oslo', 'NO');
export const KARACHI = createLocality('Karachi', 24.8607, 67.0011, 'Asia/Karachi', 'PK');
export const READING = createLocality('Reading', 51.4543, -0.9781, 'Europe/London', 'GB');

const KM_PER_DEGREE = 111.195;

export function moveNorth(locality, distanceKm) {
  return { ...locality, lat: locality.lat + distanceKm / KM_PER_DEGREE };
}
