import { type ReactNode, useEffect } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useRecord, useServices } from '@/contexts/ServicesContext';
import { dateAt } from '@/domain/time/zone';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function ErrorLog(): ReactNode {
  const { store } = useServices();
  const { t, shortDate, time, isolateName } = useLocalization();
  const { zone } = usePlace().timetable;
  const entries = useRecord('errorLog');
  useEffect(() => void store.load(['errorLog']), [store]);
  if (entries.length === 0) return null;
  return (
    <Section title={t('health.errors')} note={t('health.errorsHelp')}>
      {[...entries].reverse().map(({ at, operation, message }) => (
        <Row
          key={operation + message}
          title={`${shortDate(dateAt(at, zone))} · ${time(at, zone)}`}
          subtitle={isolateName(`${operation}: ${message}`)}
        />
      ))}
    </Section>
  );
}
