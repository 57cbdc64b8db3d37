import { memoize } from '../../memoize';
import { createCalculator, type Site } from '../../prayer/calculator';
import { type CalculationSettings, HIGH_LAT_RULES } from '../../prayer/conventions';
import { CUSTOM_ANGLE, METHOD_IDS, type MethodId } from '../../prayer/methods';
import { groupMethodsByDistance } from '../../prayer/nearbyMethods';
import { byPrayer, type Prayer, PRAYERS } from '../../prayer/prayers';
import { DEFAULT_SETTINGS } from '../../settings';
import { type CivilDate, utcMidnight } from '../../time/civilDate';
import { MINUTE } from '../../time/instant';
import type { MosqueMatch } from '../mosque';
import { findMinimum, listRange } from '../statistics';

/** A calculation that a mosque may use, and its times on the day being matched. */
export interface Candidate {
  settings: MosqueMatch['settings'];
  /** Minutes from UTC midnight. */
  times: Record<Prayer, number>;
  /** How unlikely it is before any time is compared, in minutes of misfit. */
  penalty: number;
}

/** The mosque's times in minutes from UTC midnight. Null for a time that is not fitted. */
export type Targets = Record<Prayer, number | null>;

type CandidateFactory = (changes: Partial<CalculationSettings>, penalty: number) => Candidate;

/** Mosques everywhere take these from timetable software. */
const WIDESPREAD_METHODS: readonly MethodId[] = ['MWL', 'ISNA', 'Karachi', 'Moonsighting', 'Egypt'];
const [DEFAULT_RULE, ...OTHER_RULES] = HIGH_LAT_RULES;
const PENALTIES = {
  current: 0,
  nearby: 0.5,
  widespread: 1.5,
  otherRule: 2,
  elsewhere: 2,
  oneCustomAngle: 3,
  twoCustomAngles: 5,
};

/** The factory resolves Automatic, so that a saved match does not change with the defaults. */
export function createCandidateFactory(
  site: Site,
  baseSettings: CalculationSettings,
  date: CivilDate,
): CandidateFactory {
  const midnight = utcMidnight(date);
  return (changes, penalty) => {
    const settings = { ...baseSettings, ...changes };
    const { customFajrAngle, customIshaAngle } = settings;
    const { methodId, asrSchool, highLatRule, calculateDay } = createCalculator(site, settings);
    const day = calculateDay(date);
    return {
      settings: { method: methodId, asrSchool, highLatRule, customFajrAngle, customIshaAngle },
      times: byPrayer((prayer) => (day[prayer].at - midnight) / MINUTE),
      penalty,
    };
  };
}

/** Lists the user's own calculation, then those that mosques around `site` commonly use. */
export function listLikelyCandidates(site: Site, createCandidate: CandidateFactory): Candidate[] {
  const { nearby } = groupMethodsByDistance(site);
  return [
    createCandidate({}, PENALTIES.current),
    ...[...new Set([...nearby, ...WIDESPREAD_METHODS])].map((method) =>
      createCandidate(
        { method, highLatRule: DEFAULT_RULE },
        nearby.includes(method) ? PENALTIES.nearby : PENALTIES.widespread,
      ),
    ),
    ...OTHER_RULES.map((highLatRule) =>
      createCandidate({ method: 'MWL', highLatRule }, PENALTIES.otherRule),
    ),
  ];
}

/** Lists the other methods that give `targets` unadjusted. Among so many, a near fit is chance. */
export function listExactCandidates(
  createCandidate: CandidateFactory,
  likely: readonly Candidate[],
  targets: Targets,
): Candidate[] {
  const triedMethods = new Set(['Custom', ...likely.map(({ settings }) => settings.method)]);
  return METHOD_IDS.filter((method) => !triedMethods.has(method))
    .map((method) => createCandidate({ method, highLatRule: DEFAULT_RULE }, PENALTIES.elsewhere))
    .filter(({ times }) =>
      PRAYERS.every((prayer) => Math.abs((targets[prayer] ?? times[prayer]) - times[prayer]) <= 1),
    );
}

/** Finds the Fajr and Isha angles nearest to `targets`, under the rule that limits them least. */
export function findCustomCandidate(
  createCandidate: CandidateFactory,
  targets: Targets,
): Candidate {
  const createCustom = (customFajrAngle: number, customIshaAngle: number): Candidate =>
    createCandidate(
      { method: 'Custom', highLatRule: 'MiddleOfNight', customFajrAngle, customIshaAngle },
      customFajrAngle === customIshaAngle ? PENALTIES.oneCustomAngle : PENALTIES.twoCustomAngles,
    );
  const angles = listRange(CUSTOM_ANGLE.min, CUSTOM_ANGLE.max, CUSTOM_ANGLE.step);
  const getTimes = memoize((angle: number) => createCustom(angle, angle).times);

  function findAngle(prayer: Prayer): number | undefined {
    const target = targets[prayer];
    if (target === null) return undefined;
    return findMinimum(angles, (angle) => Math.abs(getTimes(angle)[prayer] - target));
  }

  const { customFajrAngle, customIshaAngle } = DEFAULT_SETTINGS;
  return createCustom(findAngle('fajr') ?? customFajrAngle, findAngle('isha') ?? customIshaAngle);
}
