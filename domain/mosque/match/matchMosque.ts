import type { Site } from '../../prayer/calculator';
import type { CalculationSettings } from '../../prayer/conventions';
import { byPrayer, FIVE_PRAYERS, type Prayer } from '../../prayer/prayers';
import { POLAR_FALLBACK_LATITUDE } from '../../prayer/sun';
import { clamp } from '../../range';
import { addDays, type CivilDate } from '../../time/civilDate';
import { toEpochDay } from '../epochDay';
import type { MosqueMatch } from '../mosque';
import { isPlausibleCongregation, isPlausibleStart } from '../plausibility';
import { findMinimum } from '../statistics';
import { createSunReference, type SunTimes, toUtcMinutes } from '../sunReference';
import {
  type Candidate,
  createCandidateFactory,
  findCustomCandidate,
  listExactCandidates,
  listLikelyCandidates,
  type Targets,
} from './candidates';
import type { MatchedPrayer } from './typedTimes';

export interface MatchRequest {
  site: Site;
  settings: CalculationSettings;
  date: CivilDate;
  /** The mosque's clock times, in minutes from midnight on a 12-hour or 24-hour clock. */
  clockTimes: Record<MatchedPrayer, number>;
  /** Times that the user has confirmed as starts after a `maybeCongregation` question. */
  confirmed?: readonly MatchedPrayer[];
}

/** Why a time was not fitted. Only `maybeCongregation` can be confirmed as a start. */
export type MatchQuestion = 'maybeCongregation' | 'congregation' | 'farFromSun';

export interface MatchResult {
  /** Null if too few of the times could be fitted. */
  match: MosqueMatch | null;
  questions: Partial<Record<MatchedPrayer, MatchQuestion>>;
}

interface Fit extends Pick<MosqueMatch, 'settings' | 'offsets' | 'ishaFollowsMaghrib'> {
  cost: number;
}

const MIN_FITTED_COUNT = 3;
const RECHECK_DAYS = 30;
const SUNRISE_MARGIN_MINUTES = { min: 0, max: 4 };
/** An offset to Dhuhr, Asr or Maghrib holds all year, so it only hints at the method. */
const SOLAR_OFFSET_WEIGHT = 0.25;

function getSun(site: Site, date: CivilDate): SunTimes {
  return createSunReference(site)(toEpochDay(date));
}

function findQuestion(
  prayer: MatchedPrayer,
  minutes: number,
  sun: SunTimes,
  likely: readonly Candidate[],
): MatchQuestion | undefined {
  const isRounded = minutes % 5 === 0;
  if (!isPlausibleStart(minutes, prayer, sun)) {
    return isRounded && isPlausibleCongregation(minutes, prayer, sun)
      ? 'congregation'
      : 'farFromSun';
  }
  if (prayer === 'maghrib' && !sun.isExtreme && minutes < sun.sunset - 2.5) return 'farFromSun';

  // A congregation is later than the start, on a round minute, and follows no method.
  const offsets = likely.map(({ times }) => minutes - times[prayer]);
  const tolerance = minutes % 15 === 0 ? 3 : 7;
  const followsMethod = offsets.some((offset) => Math.abs(offset) <= tolerance);
  const isLate = (offsets[0] ?? 0) >= 10;
  return isRounded && isLate && !followsMethod ? 'maybeCongregation' : undefined;
}

/** Returns how unlikely a mosque is to keep Isha `minutes` after Maghrib. */
function getIntervalPenalty(minutes: number): number {
  if (minutes === 90) return 1;
  return minutes % 5 === 0 ? 3 : 12;
}

/** A mosque that delays Maghrib for caution also brings sunrise forward, by less. */
function estimateSunrise(sun: SunTimes, maghrib: number | null): number {
  const maghribMargin = (maghrib ?? sun.sunset) - sun.sunset;
  return Math.round(sun.sunrise - clamp(maghribMargin / 3, SUNRISE_MARGIN_MINUTES));
}

/** Lists the candidate's fit with its own Isha, and with Isha a fixed interval after Maghrib. */
function listFits({ settings, times, penalty }: Candidate, targets: Targets, sun: SunTimes): Fit[] {
  const offsets = byPrayer((prayer) => {
    const target = targets[prayer];
    return target === null ? null : target - times[prayer];
  });
  const getMisfit = (prayer: Prayer): number => Math.abs(offsets[prayer] ?? 0);
  const solarMisfits = [getMisfit('dhuhr'), getMisfit('asr'), getMisfit('maghrib')];
  const hasMethodMargins = sun.isExtreme || Math.max(...solarMisfits) <= 2;
  offsets.sunrise = hasMethodMargins ? 0 : estimateSunrise(sun, targets.maghrib) - times.sunrise;

  const solarCost = SOLAR_OFFSET_WEIGHT * solarMisfits.reduce((sum, misfit) => sum + misfit);
  const baseCost = penalty + getMisfit('fajr') + solarCost;
  const fit = { settings, offsets, ishaFollowsMaghrib: false, cost: baseCost + getMisfit('isha') };
  if (targets.isha === null || targets.maghrib === null) return [fit];

  const interval = targets.isha - targets.maghrib;
  const intervalFit = {
    settings,
    offsets: { ...offsets, isha: interval },
    ishaFollowsMaghrib: true,
    cost: baseCost + getIntervalPenalty(interval),
  };
  return [fit, intervalFit];
}

/** Near the polar circle many mosques keep a lower latitude's times all year. Maghrib shows which. */
function findLowerLatitude({ site, date, clockTimes }: MatchRequest): number | null {
  if (Math.abs(site.lat) <= POLAR_FALLBACK_LATITUDE) return null;
  const getMaghribMisfit = (lat: number): number => {
    const sun = getSun({ ...site, lat }, date);
    return Math.abs(toUtcMinutes(clockTimes.maghrib, 'maghrib', sun) - sun.sunset);
  };
  const latitude = Math.sign(site.lat) * POLAR_FALLBACK_LATITUDE;
  return getMaghribMisfit(latitude) <= getMaghribMisfit(site.lat) ? latitude : null;
}

/** Finds the calculation and offsets that give a mosque's times, preferring a named method. */
export function matchMosque(request: MatchRequest): MatchResult {
  const { date, clockTimes, confirmed = [] } = request;
  const latitude = findLowerLatitude(request);
  const site = { ...request.site, lat: latitude ?? request.site.lat };
  const sun = getSun(site, date);
  const asr = toUtcMinutes(clockTimes.asr, 'asr', sun);
  const asrSchool = asr < (sun.shafiAsr + sun.hanafiAsr) / 2 ? 'Shafi' : 'Hanafi';
  const createCandidate = createCandidateFactory(site, { ...request.settings, asrSchool }, date);
  const likely = listLikelyCandidates(site, createCandidate);

  const questions: MatchResult['questions'] = {};
  const targets: Targets = byPrayer(() => null);
  for (const prayer of FIVE_PRAYERS) {
    const minutes = toUtcMinutes(clockTimes[prayer], prayer, sun);
    const question = findQuestion(prayer, minutes, sun, likely);
    const isAnswered = question === 'maybeCongregation' && confirmed.includes(prayer);
    if (question && !isAnswered) questions[prayer] = question;
    else targets[prayer] = minutes;
  }

  const fits = [
    ...likely,
    ...listExactCandidates(createCandidate, likely, targets),
    findCustomCandidate(createCandidate, targets),
  ].flatMap((candidate) => listFits(candidate, targets, sun));
  const best = findMinimum(fits, (fit) => fit.cost);
  const fittedCount = FIVE_PRAYERS.length - Object.keys(questions).length;
  if (!best || fittedCount < MIN_FITTED_COUNT) return { match: null, questions };
  const { settings, offsets, ishaFollowsMaghrib } = best;
  const recheckOn = addDays(date, RECHECK_DAYS);
  return {
    match: { kind: 'match', recheckOn, settings, latitude, offsets, ishaFollowsMaghrib },
    questions,
  };
}
