import { useState } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useRecord } from '@/contexts/ServicesContext';
import { matchMosque, type MatchQuestion } from '@/domain/mosque/match/matchMosque';
import {
  type MatchedPrayer,
  parseTypedDay,
  parseTypedTime,
} from '@/domain/mosque/match/typedTimes';
import { FIVE_PRAYERS } from '@/domain/prayer/prayers';
import type { MosqueMatch } from '@/domain/mosque/mosque';
import type { CivilDate } from '@/domain/time/civilDate';
import { wallTimeAt } from '@/domain/time/zone';
import { useToday } from './useToday';

type FieldErrors = Partial<Record<MatchedPrayer, MatchQuestion | 'invalid'>>;

export interface MosqueMatchForm {
  /** The day being typed. It stays the same if midnight passes. */
  date: CivilDate;
  isEdited: boolean;
  errors: FieldErrors;
  /** Whether `submit` will go on to the preview without the times in `errors`. */
  canSkipQuestions: boolean;
  previewedMatch: MosqueMatch | null;
  getText(prayer: MatchedPrayer): string;
  setText(prayer: MatchedPrayer, text: string): void;
  confirmStart(prayer: MatchedPrayer): void;
  submit(): void;
  closePreview(): void;
}

export function useMosqueMatch(): MosqueMatchForm {
  const { face } = useLocalization();
  const { place, timetable } = usePlace();
  const settings = useRecord('settings');
  const [date] = useState(useToday());
  const [texts, setTexts] = useState<Partial<Record<MatchedPrayer, string>>>({});
  const [confirmed, setConfirmed] = useState<MatchedPrayer[]>([]);
  const [errors, setErrors] = useState<FieldErrors>({});
  const [canSkipQuestions, setCanSkipQuestions] = useState(false);
  const [previewedMatch, setPreviewedMatch] = useState<MosqueMatch | null>(null);

  function getText(prayer: MatchedPrayer): string {
    return texts[prayer] ?? face(wallTimeAt(timetable.day(date)[prayer].at, timetable.zone)).digits;
  }

  function clearError(prayer: MatchedPrayer): void {
    setErrors({ ...errors, [prayer]: undefined });
    setCanSkipQuestions(false);
  }

  function setText(prayer: MatchedPrayer, text: string): void {
    setTexts({ ...texts, [prayer]: text });
    setConfirmed(confirmed.filter((other) => other !== prayer));
    clearError(prayer);
  }

  function confirmStart(prayer: MatchedPrayer): void {
    setConfirmed([...confirmed, prayer]);
    clearError(prayer);
  }

  function submit(): void {
    const clockTimes = parseTypedDay(FIVE_PRAYERS.map(getText));
    if (!clockTimes) {
      const invalid = FIVE_PRAYERS.filter((prayer) => parseTypedTime(getText(prayer)) === null);
      setErrors(Object.fromEntries(invalid.map((prayer) => [prayer, 'invalid'])));
      return;
    }
    const { match, questions } = matchMosque({
      site: place,
      settings,
      date,
      clockTimes,
      confirmed,
    });
    const hasQuestions = Object.keys(questions).length > 0;
    if (!hasQuestions || canSkipQuestions) setPreviewedMatch(match);
    setErrors(questions);
    setCanSkipQuestions(hasQuestions && match !== null);
  }

  return {
    date,
    isEdited: Object.keys(texts).length > 0,
    errors,
    canSkipQuestions,
    previewedMatch,
    getText,
    setText,
    confirmStart,
    submit,
    closePreview: () => setPreviewedMatch(null),
  };
}
