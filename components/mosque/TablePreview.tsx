import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import type { Analysis } from '@/domain/mosque/import/analyze';
import type { ImportPreview } from '@/domain/mosque/import/preview';
import type { MosqueImport } from '@/hooks/useMosqueImport';
import { formatWarning } from '@/services/mosque/importMessages';
import { Banner } from '../ui/Banner';
import { Section } from '../ui/Section';
import { ColumnChoiceRow } from './ColumnChoiceRow';
import { ColumnRows } from './ColumnRows';
import { CoverageRow } from './CoverageRow';
import { DoubtfulCells } from './DoubtfulCells';
import { SampleDays } from './SampleDays';
import { SheetRow } from './SheetRow';

interface Props {
  importer: MosqueImport;
  analysis: Analysis;
  preview: ImportPreview;
}

export function TablePreview({ importer, analysis, preview }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { place } = usePlace();
  const warnings = preview.warnings.map((warning) =>
    formatWarning(localization, warning, preview, place),
  );
  return (
    <>
      {preview.questions.map((question) => (
        <Section
          key={question.prayer}
          role="radiogroup"
          title={t('mosque.import.whichColumn', { prayer: t(`prayers.${question.prayer}`) })}
          note={question.prayer === 'fajr' ? t('mosque.import.fajrHelp') : undefined}
        >
          {[question.column, question.alternative].map((column) => (
            <ColumnChoiceRow
              key={column.index}
              analysis={analysis}
              column={column}
              chosen={false}
              onPress={() => importer.setColumn(question, column.index)}
            />
          ))}
        </Section>
      ))}
      {warnings.length > 0 && <Banner message={warnings.join('\n\n')} />}
      <Section>
        <CoverageRow coverage={preview.coverage} repeatsYearly={preview.table.repeatsYearly} />
        {analysis.hasUnreadSheets && (
          <SheetRow
            sheets={importer.sheets}
            sheetName={analysis.sheetName}
            onChange={(sheetName) => importer.setAnswer({ sheetName })}
          />
        )}
      </Section>
      <SampleDays preview={preview} />
      {preview.doubtfulCells.length > 0 && <DoubtfulCells cells={preview.doubtfulCells} />}
      <ColumnRows analysis={analysis} columns={preview.columns} onChange={importer.setColumn} />
    </>
  );
}
