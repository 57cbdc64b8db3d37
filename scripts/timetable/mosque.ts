import { readFileSync, statSync } from 'node:fs';
import { analyzeTimetable } from '@/domain/mosque/import/analyze';
import { buildPreview } from '@/domain/mosque/import/preview';
import { MAX_FILE_BYTES, type Sheet } from '@/domain/mosque/import/sheet';
import { matchMosque, type MatchRequest } from '@/domain/mosque/match/matchMosque';
import { FIVE_PRAYERS } from '@/domain/prayer/prayers';
import type { MosqueTimes } from '@/domain/mosque/mosque';
import type { Locality } from '@/domain/places/place';
import { createCalculator } from '@/domain/prayer/calculator';
import { loadLocalization, type Localization } from '@/locales/localization';
import {
  formatColumn,
  formatDoubtfulCell,
  formatRefusal,
  formatWarning,
} from '@/services/mosque/importMessages';
import { readFile } from '@/services/mosque/readFile';
import type { TimetableOptions } from './options';

interface LoadedMosque {
  times: MosqueTimes;
  warnings: string[];
}

function matchTimes(
  clockTimes: MatchRequest['clockTimes'],
  { place, settings, startDate }: TimetableOptions,
  localization: Localization,
): LoadedMosque {
  const { t } = localization;
  const { match, questions } = matchMosque({ site: place, settings, date: startDate, clockTimes });
  const warnings = FIVE_PRAYERS.flatMap((prayer) => {
    const question = questions[prayer];
    if (!question) return [];
    const text = t(`mosque.match.${question}`, { place: localization.place(place) });
    return `${t(`prayers.${prayer}`)} is not fitted. ${text}`;
  });
  if (!match) throw new Error(warnings.join('\n'));
  return { times: match, warnings };
}

async function readSheets(
  path: string,
  place: Locality,
  localization: Localization,
): Promise<Sheet[]> {
  if (statSync(path).size > MAX_FILE_BYTES) {
    throw new Error(formatRefusal(localization, 'tooLarge', place));
  }
  const sheets = await readFile(readFileSync(path)).catch((cause: unknown) => {
    throw new Error(formatRefusal(localization, 'unreadable', place), { cause });
  });
  if (Array.isArray(sheets)) return sheets;
  throw new Error(formatRefusal(localization, sheets.reason, place));
}

async function importTable(
  path: string,
  { place, settings, startDate, isStartDateExplicit }: TimetableOptions,
  localization: Localization,
): Promise<LoadedMosque> {
  const { t } = localization;
  const result = analyzeTimetable(await readSheets(path, place, localization), {
    site: place,
    asrSchool: createCalculator(place, settings).asrSchool,
    today: startDate,
    startDate: isStartDateExplicit ? startDate : undefined,
  });
  if (result.status === 'refused')
    throw new Error(formatRefusal(localization, result.reason, place));
  if (result.status === 'needsStartDate') {
    throw new Error(
      `${t('mosque.import.startDate')} Pass it as --from: ${result.options.join(', ')}.`,
    );
  }

  const preview = buildPreview(result, {}, startDate);
  const questions = preview.questions.map(({ prayer, column, alternative }) => {
    const question = t('mosque.import.whichColumn', { prayer: t(`prayers.${prayer}`) });
    return `${question} ${formatColumn(localization, column)} or ${formatColumn(localization, alternative)}.`;
  });
  if (questions.length > 0) throw new Error(questions.join('\n'));

  const warnings = preview.warnings.map((warning) =>
    formatWarning(localization, warning, preview, place),
  );
  if (result.monthSource === 'user')
    warnings.push(`The first row is read as --from, ${startDate}.`);
  for (const cell of preview.doubtfulCells) {
    const { title, subtitle } = formatDoubtfulCell(localization, cell);
    warnings.push(`Left out: ${title} (${subtitle})`);
  }
  return { times: preview.table, warnings };
}

/** Applies --match or --import. Throws the refusal or question where the app would not save. */
export async function loadMosque(options: TimetableOptions): Promise<LoadedMosque | null> {
  const { clockTimes, importPath, settings } = options;
  // A terminal prints the app's direction marks as boxes.
  const localization = { ...(await loadLocalization(settings)), isolateName: String };
  if (clockTimes) return matchTimes(clockTimes, options, localization);
  return importPath === undefined ? null : importTable(importPath, options, localization);
}
