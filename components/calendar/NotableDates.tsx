import { memo, type ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { listMonthDays } from '@/domain/calendar/month';
import type { CivilDate } from '@/domain/time/civilDate';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface Props {
  month: CivilDate;
  onSelect(date: CivilDate): void;
}

export const NotableDates = memo(function NotableDates({ month, onSelect }: Props): ReactNode {
  const { t, hijri: formatHijri, shortDate } = useLocalization();
  const rows = listMonthDays(useHijriCalendar(), month).flatMap(({ date, hijri, occasion }) =>
    hijri && occasion ? (
      <Row
        key={date}
        icon="star"
        title={t(`calendar.occasions.${occasion}`)}
        subtitle={`${formatHijri(hijri)} (${shortDate(date)})`}
        onPress={() => onSelect(date)}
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
});
