import { memoize } from '../memoize';
import { isKnownZone, type Zone } from '../time/zone';

/** Zones that tzdata renamed. A phone may know, or report, either name. */
const RENAMED = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Istanbul', 'Asia/Istanbul'],
  ['Europe/Kyiv', 'Europe/Kiev', 'Europe/Uzhgorod', 'Europe/Zaporozhye'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
];

/** Zones too new for some phones, each with an older one that keeps the same time today. */
const SAME_TIME: Partial<Record<string, string>> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Buenos_Aires',
  'America/Punta_Arenas': 'America/Buenos_Aires',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Europe/Saratov': 'Europe/Samara',
};

/** Returns every name of `zone`, the current one first. */
export const getZoneAliases = memoize(
  (zone: string): string[] => RENAMED.find((names) => names.includes(zone)) ?? [zone],
);

export function isSameZone(zone: string, other: string | undefined): boolean {
  return other !== undefined && getZoneAliases(other).includes(zone);
}

/** Returns the zone that is always `hours` ahead of UTC. Its name has the opposite sign. */
export function getFixedZone(hours: number): string {
  return hours === 0 ? 'UTC' : `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}

/** The zone under a name that this phone knows. */
export function usableZone(zone: string): Zone | undefined {
  return [...getZoneAliases(zone), SAME_TIME[zone] ?? zone].find(isKnownZone);
}

/** Returns `New York` for America/New_York, and `UTC+3` for Etc/GMT-3, whose sign is inverted. */
export function formatZoneName(zone: string): string {
  const fixedOffset = /^(?:Etc\/)?(?:GMT|UTC)([+-]\d+)?$/.exec(zone);
  if (fixedOffset) {
    const hoursBehindUtc = Number(fixedOffset[1] ?? 0);
    if (hoursBehindUtc === 0) return 'UTC';
    return `UTC${hoursBehindUtc > 0 ? '−' : '+'}${Math.abs(hoursBehindUtc)}`;
  }
  const [currentName = zone] = getZoneAliases(zone);
  return currentName.replace(/.*\//, '').replaceAll('_', ' ');
}
