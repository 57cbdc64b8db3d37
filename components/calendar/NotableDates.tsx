import type { ReactNode } from 'react';
import { useSetting } from '@/contexts/ServicesContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { calendarMonth } from '@/domain/calendar/month';
import type { CivilDate } from '@/domain/time/civilDate';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function NotableDates({
  month,
  onChoose,
}: {
  month: CivilDate;
  onChoose(date: CivilDate): void;
}): ReactNode {
  const { t, ...words } = useLocalization();
  const rows = calendarMonth(month, useSetting('hijriOffset')).flatMap(
    ({ date, hijri, occasion }) =>
      hijri && occasion ? (
        <Row
          key={date}
          icon="star"
          title={t(`calendar.occasions.${occasion}`)}
          subtitle={`${words.hijri(hijri)} · ${words.shortDate(date)}`}
          onPress={() => onChoose(date)}
        />
      ) : (
        []
      ),
  );
  if (rows.length > 0) return <Section title={t('calendar.notable')}>{rows}</Section>;
  return (
    <Text kind="secondary" centred>
      {t('calendar.noneNotable')}
    </Text>
  );
}
