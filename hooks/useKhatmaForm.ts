import { useState } from 'react';
import {
  type KhatmaPlan,
  type KhatmaTerms,
  type KhatmaUnit,
  TARGET_DAYS,
} from '@/domain/khatma/plan';
import { parseWholeNumber } from '@/domain/text/typed';
import type { CivilDate } from '@/domain/time/civilDate';

interface FormValues {
  startDate: CivilDate;
  targetDaysText: string;
  unit: KhatmaUnit;
}

interface KhatmaForm {
  values: FormValues;
  /** Null if `targetDaysText` is invalid. */
  terms: KhatmaTerms | null;
  isDirty: boolean;
  setValues(changes: Partial<FormValues>): void;
}

/** Edits `plan`, or a new plan. Only edits are state, so an unedited start date follows `today`. */
export function useKhatmaForm(plan: KhatmaPlan | undefined, today: CivilDate): KhatmaForm {
  const [edits, setEdits] = useState<Partial<FormValues>>({});
  const initialTerms: KhatmaTerms = plan ?? {
    startDate: today,
    targetDays: TARGET_DAYS.default,
    unit: 'page',
  };
  const {
    startDate = initialTerms.startDate,
    targetDaysText = String(initialTerms.targetDays),
    unit = initialTerms.unit,
  } = edits;
  const targetDays = parseWholeNumber(targetDaysText, TARGET_DAYS);
  return {
    values: { startDate, targetDaysText, unit },
    terms: targetDays === null ? null : { startDate, targetDays, unit },
    isDirty:
      startDate !== initialTerms.startDate ||
      targetDays !== initialTerms.targetDays ||
      unit !== initialTerms.unit,
    setValues: (changes) => setEdits({ ...edits, ...changes }),
  };
}
