import { type ReactNode, useState } from 'react';
import { ImportSource } from '@/components/mosque/ImportSource';
import { SaveMosqueFrame } from '@/components/mosque/SaveMosqueFrame';
import { StartDateChoices } from '@/components/mosque/StartDateChoices';
import { TablePreview } from '@/components/mosque/TablePreview';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useMosqueImport } from '@/hooks/useMosqueImport';

export default function MosqueImportScreen({ navigation }: ScreenProps<'MosqueImport'>): ReactNode {
  const { t } = useLocalization();
  const importer = useMosqueImport();
  const [pastedText, setPastedText] = useState('');
  const { result, preview } = importer;
  const title = t('mosque.import.title');

  if (result?.status === 'analyzed' && preview) {
    const canSave =
      preview.questions.length === 0 && Object.values(preview.columns.start).some(Boolean);
    return (
      <SaveMosqueFrame
        title={title}
        times={canSave ? preview.table : null}
        editLabel={t('mosque.import.restart')}
        onEdit={importer.reset}
      >
        <TablePreview importer={importer} analysis={result} preview={preview} />
      </SaveMosqueFrame>
    );
  }
  return (
    <Screen title={title} onBack={navigation.goBack} scrollKey={result?.status}>
      {result?.status === 'needsStartDate' ? (
        <StartDateChoices
          question={result}
          onChoose={(startDate) => importer.setAnswer({ startDate })}
        />
      ) : (
        <ImportSource
          importer={importer}
          pastedText={pastedText}
          onChangePastedText={setPastedText}
        />
      )}
      <LeaveGuard edited={pastedText !== ''} />
    </Screen>
  );
}
