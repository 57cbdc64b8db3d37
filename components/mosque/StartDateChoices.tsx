import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { StartDateQuestion } from '@/domain/mosque/import/analyze';
import type { CivilDate } from '@/domain/time/civilDate';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

interface Props {
  question: StartDateQuestion;
  onChoose(date: CivilDate): void;
}

export function StartDateChoices({ question, onChoose }: Props): ReactNode {
  const { t, fullDate, hijri } = useLocalization();
  const calendar = useHijriCalendar();
  return (
    <>
      <Notice
        icon="calendar-range"
        title={t('mosque.import.startDate')}
        body={t('mosque.import.startDateHelp')}
      />
      <Section>
        {question.options.map((date) => {
          const hijriDate = calendar.getHijriDate(date);
          return (
            <Row
              key={date}
              title={fullDate(date)}
              subtitle={hijriDate ? hijri(hijriDate) : undefined}
              onPress={() => onChoose(date)}
            />
          );
        })}
      </Section>
    </>
  );
}
