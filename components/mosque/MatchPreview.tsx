import { type ReactNode, useMemo } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useRecord } from '@/contexts/ServicesContext';
import { createMosque, type MosqueMatch } from '@/domain/mosque/mosque';
import { NO_ADJUSTMENTS } from '@/domain/prayer/adjustments';
import { createTimetable } from '@/domain/prayer/timetable';
import type { CivilDate } from '@/domain/time/civilDate';
import { MatchSummary } from './MatchSummary';
import { WeekTimes } from './WeekTimes';

export function MatchPreview({
  match,
  firstDate,
}: {
  match: MosqueMatch;
  firstDate: CivilDate;
}): ReactNode {
  const { t, date } = useLocalization();
  const { place } = usePlace();
  const settings = useRecord('settings');
  const timetable = useMemo(
    () =>
      createTimetable(
        { ...place, adjustments: NO_ADJUSTMENTS, mosque: createMosque(match) },
        settings,
      ),
    [place, match, settings],
  );
  return (
    <>
      <WeekTimes
        timetable={timetable}
        firstDate={firstDate}
        note={t('mosque.match.recheckNote', { date: date(match.recheckOn) })}
      />
      <MatchSummary match={match} />
    </>
  );
}
