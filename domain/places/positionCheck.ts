import { HOUR, type Instant } from '../time/instant';
import { offsetAt, type Zone } from '../time/zone';
import type { Gazetteer } from './cities';
import { LIMITS } from './coordinates';
import { turnBetween } from './geometry';
import { findNearestCity } from './nearbyCities';
import type { Position } from './place';
import { isSameZone } from './zoneNames';

interface Correction {
  cause: 'lngSign' | 'latSign' | 'bothSigns' | 'swapped';
  corrected: Position;
}

export type PositionWarning = Correction | { cause: 'zoneMismatch' };

/** A position this close to a listed town is a plausible place to live. */
const TOWN_RANGE_KM = 10;
const ZONE_RANGE_KM = 40;

const DEGREES_PER_HOUR = 15;
/** Real clocks are up to about three hours from the sun, as in Kashgar and Nome. */
const MAX_SOLAR_GAP_HOURS = 3.75;

function listCorrections({ lat, lng }: Position): Correction[] {
  const corrections = [
    { cause: 'lngSign', corrected: { lat, lng: -lng } },
    { cause: 'latSign', corrected: { lat: -lat, lng } },
    { cause: 'bothSigns', corrected: { lat: -lat, lng: -lng } },
    { cause: 'swapped', corrected: { lat: lng, lng: lat } },
  ] as const;
  return corrections.filter(({ corrected }) => Math.abs(corrected.lat) <= LIMITS.lat);
}

function fitsSolarTime({ lng }: Position, zone: Zone, now: Instant): boolean {
  const zoneMeridian = (offsetAt(now, zone) / HOUR) * DEGREES_PER_HOUR;
  return Math.abs(turnBetween(lng, zoneMeridian)) <= MAX_SOLAR_GAP_HOURS * DEGREES_PER_HOUR;
}

function isNearZone(cities: Gazetteer, position: Position, zone: Zone, maxKm: number): boolean {
  const city = findNearestCity(cities, position, maxKm, (area) => isSameZone(area.timezone, zone));
  return city !== undefined;
}

function isNearTown(cities: Gazetteer, position: Position): boolean {
  return findNearestCity(cities, position, TOWN_RANGE_KM) !== undefined;
}

/** Finds the correction that would put `position`, which is outside `zone`, in one of the zone's towns. */
function findCorrection(cities: Gazetteer, position: Position, zone: Zone): Correction | undefined {
  if (isNearZone(cities, position, zone, ZONE_RANGE_KM)) return undefined;
  return listCorrections(position).find(({ corrected }) =>
    isNearZone(cities, corrected, zone, TOWN_RANGE_KM),
  );
}

/** Checks typed coordinates against the form's `zone` and, away from any town, `deviceZone`. */
export function checkPosition(
  cities: Gazetteer,
  position: Position,
  { zone, deviceZone, now }: { zone: Zone; deviceZone: Zone; now: Instant },
): PositionWarning | undefined {
  const zoneCorrection = findCorrection(cities, position, zone);
  if (zoneCorrection) return zoneCorrection;

  if (!fitsSolarTime(position, zone, now)) {
    const solarCorrection = listCorrections(position).find(
      ({ corrected }) => fitsSolarTime(corrected, zone, now) && isNearTown(cities, corrected),
    );
    return solarCorrection ?? { cause: 'zoneMismatch' };
  }
  return isNearTown(cities, position) ? undefined : findCorrection(cities, position, deviceZone);
}
