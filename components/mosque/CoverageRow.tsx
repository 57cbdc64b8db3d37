import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { TableCoverage } from '@/domain/mosque/coverage';
import { Row } from '../ui/Row';

interface Props {
  coverage: TableCoverage;
  repeatsYearly: boolean;
}

export function CoverageRow({ coverage, repeatsYearly }: Props): ReactNode {
  const { t, date, shortDate } = useLocalization();
  const formatDate = repeatsYearly ? shortDate : date;
  const range = { from: formatDate(coverage.firstDate), to: formatDate(coverage.lastDate) };
  return (
    <Row
      icon="calendar-range"
      title={coverage.isPerpetual ? t('mosque.import.wholeYear') : t('mosque.import.range', range)}
      subtitle={t(repeatsYearly ? 'mosque.import.repeats' : 'mosque.import.outside')}
    />
  );
}
