import { useCallback, useState } from 'react';
import type { CivilDate } from '@/domain/time/civilDate';

/** A selection returns to `today` once both its date and the day on which it was made have passed. */
export function useSelectedDate(today: CivilDate): [CivilDate, (date: CivilDate) => void] {
  const [{ date, selectedOn }, setSelection] = useState({ date: today, selectedOn: today });
  const selectDate = useCallback(
    (newDate: CivilDate) => setSelection({ date: newDate, selectedOn: today }),
    [today],
  );
  const followsToday = date === selectedOn || (date < today && selectedOn < today);
  return [followsToday ? today : date, selectDate];
}
