import { type ReactNode, useState } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { DoubtfulCell } from '@/domain/mosque/import/preview';
import { formatDoubtfulCell } from '@/services/mosque/importMessages';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 25;

export function DoubtfulCells({ cells }: { cells: readonly DoubtfulCell[] }): ReactNode {
  const localization = useLocalization();
  const { t, number } = localization;
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  return (
    <Section
      title={t('mosque.import.doubtful', { number: number(cells.length) })}
      note={t('mosque.import.doubtfulNote')}
    >
      {cells.slice(0, shownCount).map((cell, index) => (
        <Row key={index} {...formatDoubtfulCell(localization, cell)} />
      ))}
      {shownCount < cells.length && (
        <Button
          look="plain"
          label={t('mosque.import.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
