import { type ReactNode, useState } from 'react';
import { DatePicker } from '@/components/calendar/DatePicker';
import { ForecastSummary } from '@/components/khatma/ForecastSummary';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { forecastTerms, getActivePlan } from '@/domain/khatma/khatma';
import { getTargetDate, KHATMA_UNITS, TARGET_DAYS } from '@/domain/khatma/plan';
import { useKhatma } from '@/hooks/useKhatma';
import { useKhatmaForm } from '@/hooks/useKhatmaForm';
import { useToday } from '@/hooks/useToday';
import { saveKhatmaTerms } from '@/services/actions/khatma';

export default function KhatmaFormScreen({ navigation }: ScreenProps<'KhatmaForm'>): ReactNode {
  const { clock, store } = useServices();
  const { t, date, fullDate } = useLocalization();
  const khatma = useKhatma();
  const today = useToday();
  // Captured at mount, so that saving a new plan does not change the title during the transition.
  const [plan] = useState(() => (khatma ? getActivePlan(khatma) : undefined));
  const { values, terms, isDirty, setValues } = useKhatmaForm(plan, today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const forecast = khatma && terms && forecastTerms(khatma, terms, today);
  const isUnitLocked = Boolean(plan?.completedUnits);
  const endsEarly = terms && forecast && forecast.endDate < getTargetDate(terms);

  function getError(): string | undefined {
    if (!terms) return t('khatma.badDays', { min: TARGET_DAYS.min, max: TARGET_DAYS.max });
    if (forecast?.isOverdue) return t('khatma.ended', { date: date(getTargetDate(terms)) });
    return undefined;
  }

  function savePlan(): void {
    if (!terms || forecast?.isOverdue) return;
    void saveKhatmaTerms(store, terms, clock.now());
    navigation.popToTop();
  }

  return (
    <Screen
      title={t(plan ? 'khatma.edit' : 'khatma.start')}
      onBack={navigation.goBack}
      footer={
        <>
          {forecast && !forecast.isOverdue && (
            <ForecastSummary forecast={forecast} unit={values.unit} />
          )}
          <Button label={t('common.save')} onPress={savePlan} />
        </>
      }
    >
      <Field
        label={t('khatma.targetDays')}
        inputMode="numeric"
        value={values.targetDaysText}
        error={getError()}
        onChangeText={(targetDaysText) => setValues({ targetDaysText })}
      />
      <Section>
        <Row
          icon="calendar-start"
          title={t('khatma.startDate')}
          subtitle={fullDate(values.startDate)}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        >
          <Icon name={isPickerOpen ? 'chevron-up' : 'chevron-down'} />
        </Row>
      </Section>
      {isPickerOpen && (
        <DatePicker value={values.startDate} onChange={(startDate) => setValues({ startDate })} />
      )}
      <Segmented
        title={t('khatma.unit')}
        note={isUnitLocked ? t('khatma.locked') : undefined}
        options={KHATMA_UNITS.map((value) => ({ value, label: t(`khatma.${value}`) }))}
        value={values.unit}
        disabled={isUnitLocked}
        onChange={(unit) => setValues({ unit })}
      />
      {endsEarly && !isUnitLocked && (
        <Banner icon="information-outline" message={t('khatma.early')} />
      )}
      <LeaveGuard edited={isDirty} />
    </Screen>
  );
}
