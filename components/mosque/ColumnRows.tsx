import { type ReactNode, useState } from 'react';
import { PRAYER_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Analysis } from '@/domain/mosque/import/analyze';
import type { ImportPreview, TimeSlot } from '@/domain/mosque/import/preview';
import { FIVE_PRAYERS, PRAYERS } from '@/domain/prayer/prayers';
import { formatColumn, formatSlot } from '@/services/mosque/importMessages';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Dialog } from '../ui/Dialog';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { ColumnChoiceRow } from './ColumnChoiceRow';

interface Props {
  analysis: Analysis;
  columns: ImportPreview['columns'];
  onChange(slot: TimeSlot, columnIndex: number | null): void;
}

const START_SLOTS = PRAYERS.map((prayer): TimeSlot => ({ role: 'start', prayer }));
const CONGREGATION_SLOTS = FIVE_PRAYERS.map((prayer): TimeSlot => ({
  role: 'congregation',
  prayer,
}));

export function ColumnRows({ analysis, columns, onChange }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const [editedSlot, setEditedSlot] = useState<TimeSlot | null>(null);
  const startColumns = Object.values(columns.start);
  const hasOtherColumns = analysis.columns.some((column) => !startColumns.includes(column));
  const slots = hasOtherColumns ? [...START_SLOTS, ...CONGREGATION_SLOTS] : START_SLOTS;

  function chooseColumn(slot: TimeSlot, columnIndex: number | null): void {
    setEditedSlot(null);
    onChange(slot, columnIndex);
  }

  return (
    <>
      <Section title={t('mosque.import.columns')}>
        {slots.map((slot) => {
          const column = columns[slot.role][slot.prayer];
          return (
            <Row
              key={slot.role + slot.prayer}
              icon={slot.role === 'start' ? PRAYER_ICONS[slot.prayer] : 'account-group'}
              title={formatSlot(localization, slot)}
              subtitle={column ? formatColumn(localization, column) : t('mosque.import.noColumn')}
              onPress={() => setEditedSlot(slot)}
            />
          );
        })}
      </Section>
      {editedSlot && (
        <Dialog title={formatSlot(localization, editedSlot)} onClose={() => setEditedSlot(null)}>
          <Section title={t('mosque.import.columns')} role="radiogroup">
            {analysis.columns.map((column) => (
              <ColumnChoiceRow
                key={column.index}
                analysis={analysis}
                column={column}
                chosen={column === columns[editedSlot.role][editedSlot.prayer]}
                onPress={() => chooseColumn(editedSlot, column.index)}
              />
            ))}
            <ChoiceRow
              title={t('mosque.import.noColumn')}
              chosen={columns[editedSlot.role][editedSlot.prayer] === null}
              onPress={() => chooseColumn(editedSlot, null)}
            />
          </Section>
        </Dialog>
      )}
    </>
  );
}
