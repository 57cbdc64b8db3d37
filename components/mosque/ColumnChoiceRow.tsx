import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Analysis } from '@/domain/mosque/import/analyze';
import type { TimeColumn } from '@/domain/mosque/import/timeGrid';
import { formatColumn } from '@/services/mosque/importMessages';
import { ChoiceRow } from '../ui/ChoiceRow';

interface Props {
  analysis: Analysis;
  column: TimeColumn;
  chosen: boolean;
  onPress(): void;
}

/** Shows the column's first cells as the file has them. */
export function ColumnChoiceRow({ analysis, column, chosen, onPress }: Props): ReactNode {
  const localization = useLocalization();
  const firstCells = analysis.rows.slice(0, 3).map((row) => row.cells[column.index]);
  return (
    <ChoiceRow
      title={formatColumn(localization, column)}
      subtitle={localization.leftToRight(firstCells.filter(Boolean).join(' · '))}
      chosen={chosen}
      onPress={onPress}
    />
  );
}
