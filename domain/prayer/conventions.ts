import type { CustomAngles, MethodId } from './methods';
import type { Site } from './site';

export const ASR_SCHOOLS = ['Shafi', 'Hanafi'] as const;
export type AsrSchool = (typeof ASR_SCHOOLS)[number];

export const HIGH_LAT_RULES = ['TwilightAngle', 'SeventhOfNight', 'MiddleOfNight'] as const;
export type HighLatRule = (typeof HIGH_LAT_RULES)[number];

export const AUTOMATIC = 'Automatic';

export interface CalculationSettings extends CustomAngles {
  method: MethodId | typeof AUTOMATIC;
  asrSchool: AsrSchool | typeof AUTOMATIC;
  highLatRule: HighLatRule;
}

/** Each publisher's own country comes first, then the neighbours that share its angles. */
const COUNTRIES: readonly (readonly [MethodId, string])[] = [
  ['UmmAlQura', 'SA YE'],
  ['ISNA', 'US CA PR VI GU'],
  ['Egypt', 'EG SD SS LY LB SY PS'],
  ['Karachi', 'PK IN AF NP'],
  ['Dubai', 'AE'],
  ['Kuwait', 'KW'],
  ['Qatar', 'QA'],
  ['Tehran', 'IR'],
  ['Singapore', 'SG BN'],
  ['Moonsighting', 'GB IM JE GG'],
  ['Turkey', 'TR CY'],
  ['Indonesia', 'ID TL'],
  ['Malaysia', 'MY'],
  ['Morocco', 'MA EH'],
  ['Algeria', 'DZ'],
  ['Tunisia', 'TN'],
  ['Jordan', 'JO'],
  ['Oman', 'OM'],
  ['Bangladesh', 'BD'],
];

/** Turkey is Hanafi too, but Diyanet publishes the standard Asr. */
const HANAFI_COUNTRIES = 'PK IN BD AF NP KZ KG TJ TM UZ';

function lists(countries: string, country: string | null): boolean {
  return countries.split(' ').some((code) => code === country);
}

export function getAutomaticMethod({ country }: Site): MethodId {
  return COUNTRIES.find(([, countries]) => lists(countries, country))?.[0] ?? 'MWL';
}

export function getAutomaticAsrSchool({ country }: Site): AsrSchool {
  return lists(HANAFI_COUNTRIES, country) ? 'Hanafi' : 'Shafi';
}
