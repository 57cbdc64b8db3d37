import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { getTableCoverage } from '@/domain/mosque/coverage';
import type { MosqueTimes } from '@/domain/mosque/mosque';
import { useMosqueName } from '@/hooks/useMosqueName';
import { useToday } from '@/hooks/useToday';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { CoverageRow } from './CoverageRow';
import { MatchSummary } from './MatchSummary';

export function CurrentMosque({ times }: { times: MosqueTimes }): ReactNode {
  const { t, date, place } = useLocalization();
  const placeName = place(usePlace().place);
  const name = useMosqueName() ?? '';
  const today = useToday();
  return (
    <>
      <Section>
        <Row icon="mosque" title={name} subtitle={placeName} />
        {times.kind === 'table' ? (
          <CoverageRow
            coverage={getTableCoverage(times, today)}
            repeatsYearly={times.repeatsYearly}
          />
        ) : (
          <Row
            icon="calendar-range"
            title={t('mosque.match.recheckOn', { date: date(times.recheckOn) })}
          />
        )}
      </Section>
      {times.kind === 'match' && <MatchSummary match={times} />}
    </>
  );
}
