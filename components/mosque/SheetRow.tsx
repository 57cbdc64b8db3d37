import { type ReactNode, useState } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Sheet } from '@/domain/mosque/import/sheet';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Dialog } from '../ui/Dialog';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

interface Props {
  sheets: readonly Sheet[];
  sheetName: string;
  onChange(sheetName: string): void;
}

export function SheetRow({ sheets, sheetName, onChange }: Props): ReactNode {
  const { t, isolateName } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('mosque.import.sheet');

  function chooseSheet(name: string): void {
    setIsOpen(false);
    onChange(name);
  }

  return (
    <>
      <Row
        icon="file-table-outline"
        title={title}
        subtitle={isolateName(sheetName)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <Section role="radiogroup">
            {sheets.map(({ name }) => (
              <ChoiceRow
                key={name}
                title={isolateName(name)}
                chosen={name === sheetName}
                onPress={() => chooseSheet(name)}
              />
            ))}
          </Section>
        </Dialog>
      )}
    </>
  );
}
