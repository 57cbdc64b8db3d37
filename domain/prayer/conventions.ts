import { isInsideM25 } from './london';
import type { CustomAngles, MethodId } from './methods';
import type { Site } from './site';

export const ASR_SCHOOLS = ['Shafi', 'Hanafi'] as const;
export type AsrSchool = (typeof ASR_SCHOOLS)[number];

export const HIGH_LAT_RULES = ['TwilightAngle', 'SeventhOfNight', 'MiddleOfNight'] as const;
export type HighLatRule = (typeof HIGH_LAT_RULES)[number];

export const AUTOMATIC = 'Automatic';
export type MethodChoice = MethodId | typeof AUTOMATIC;

export interface CalculationSettings extends CustomAngles {
  method: MethodChoice;
  asrSchool: AsrSchool | typeof AUTOMATIC;
  highLatRule: HighLatRule;
}

/** Each publisher's own country comes first, then the others that use its method. */
const METHOD_COUNTRIES: readonly (readonly [MethodId, string])[] = [
  ['UmmAlQura', 'SA'],
  ['ISNA', 'US CA PR VI GU'],
  ['Egypt', 'EG SD SS'],
  ['Karachi', 'IN AF NP'],
  ['Dubai', 'AE'],
  ['Kuwait', 'KW'],
  ['Qatar', 'QA'],
  ['Tehran', 'IR'],
  ['Singapore', 'SG BN'],
  ['Moonsighting', 'GB IM JE GG'],
  ['Turkey', 'TR CY BG AL DE AT SE LT CH LI LU DK FI AX EE LV BY PL CZ SK HU SI TJ'],
  ['Indonesia', 'ID TL'],
  ['Malaysia', 'MY'],
  ['Morocco', 'MA EH'],
  ['Algeria', 'DZ'],
  ['Tunisia', 'TN'],
  ['Libya', 'LY'],
  ['Jordan', 'JO'],
  ['Palestine', 'PS IL'],
  ['Lebanon', 'LB'],
  ['Syria', 'SY'],
  ['Iraq', 'IQ'],
  ['Bahrain', 'BH'],
  ['Oman', 'OM'],
  ['Pakistan', 'PK'],
  ['Bangladesh', 'BD'],
  ['SriLanka', 'LK'],
  ['Maldives', 'MV'],
  ['Thailand', 'TH'],
  ['Uzbekistan', 'UZ'],
  ['Kazakhstan', 'KZ'],
  ['Kyrgyzstan', 'KG'],
  ['Azerbaijan', 'AZ'],
  ['Bosnia', 'BA'],
  ['Kosovo', 'XK'],
  ['France', 'FR MC'],
  ['Belgium', 'BE'],
  ['Netherlands', 'NL'],
  ['Norway', 'NO'],
  ['SouthernAfrica', 'ZA ZW MZ BW LS SZ'],
];

/** Regions with a publisher of their own, keyed by country and GeoNames admin1 code. */
const REGION_METHODS: Partial<Record<string, MethodId>> = {
  'IN.12': 'Kashmir',
  'PK.08': 'Islamabad',
  'RU.47': 'Moscow',
  'RU.48': 'Moscow',
  'RU.73': 'Tatarstan',
};

/** Turkey and the Balkans are Hanafi too, but their publishers print the standard Asr. */
const HANAFI_COUNTRIES = 'PK IN BD AF NP KZ KG TJ TM UZ AZ';

/** Publishers that print the Hanafi Asr outside those countries. */
const HANAFI_METHODS: readonly MethodId[] = ['Tatarstan', 'SouthernAfrica'];

function includesCountry(countries: string, country: string | null): boolean {
  return country !== null && countries.split(' ').includes(country);
}

/** The method of the country as a whole, whatever its regions use. */
export function getCountryMethod(country: string | null): MethodId {
  const entry = METHOD_COUNTRIES.find(([, countries]) => includesCountry(countries, country));
  return entry?.[0] ?? 'MWL';
}

export function getAutomaticMethod(site: Site): MethodId {
  if (site.country === 'GB' && isInsideM25(site)) return 'London';
  return REGION_METHODS[`${site.country}.${site.regionCode}`] ?? getCountryMethod(site.country);
}

export function getAutomaticAsrSchool(site: Site): AsrSchool {
  const isHanafi =
    includesCountry(HANAFI_COUNTRIES, site.country) ||
    HANAFI_METHODS.includes(getAutomaticMethod(site));
  return isHanafi ? 'Hanafi' : 'Shafi';
}
