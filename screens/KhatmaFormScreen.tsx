import { type ReactNode, useState } from 'react';
import { DatePicker } from '@/components/calendar/DatePicker';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/constants/routes';
import { useServices } from '@/contexts/ServicesContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { activePlan, saveTerms } from '@/domain/khatma/khatma';
import { finishesEarly, KHATMA_UNITS, lastDayOf, TARGET_DAYS } from '@/domain/khatma/plan';
import { parseWholeNumber } from '@/domain/text/typed';
import { useKhatma } from '@/hooks/useKhatma';
import { useToday } from '@/hooks/useToday';

export default function KhatmaFormScreen({ navigation }: ScreenProps<'KhatmaForm'>): ReactNode {
  const { clock } = useServices();
  const { t, date, fullDate } = useLocalization();
  const [khatma, change] = useKhatma();
  const today = useToday();
  const [plan] = useState(() => khatma && activePlan(khatma));
  const [start] = useState({
    startDate: plan?.startDate ?? today,
    days: String(plan?.targetDays ?? TARGET_DAYS.usual),
    unit: plan?.unit ?? KHATMA_UNITS[0],
  });
  const [draft, setDraft] = useState(start);
  const [picking, setPicking] = useState(false);

  const targetDays = parseWholeNumber(draft.days, TARGET_DAYS);
  const terms = targetDays !== null && { startDate: draft.startDate, unit: draft.unit, targetDays };

  function save(): void {
    if (!terms) return;
    change((all) => saveTerms(all, terms, clock.now()));
    navigation.popToTop();
  }

  return (
    <Screen title={t(plan ? 'khatma.edit' : 'khatma.start')} onBack={navigation.goBack}>
      <Field
        label={t('khatma.targetDays')}
        inputMode="numeric"
        value={draft.days}
        error={
          terms ? undefined : t('khatma.badDays', { min: TARGET_DAYS.min, max: TARGET_DAYS.max })
        }
        onChangeText={(days) => setDraft({ ...draft, days })}
      />
      <Section>
        <Row
          icon="calendar-start"
          title={t('khatma.startDate')}
          subtitle={fullDate(draft.startDate)}
          onPress={() => setPicking(!picking)}
        >
          <Icon name={picking ? 'chevron-up' : 'chevron-down'} />
        </Row>
      </Section>
      {picking && (
        <DatePicker
          value={draft.startDate}
          onChange={(startDate) => setDraft({ ...draft, startDate })}
        />
      )}
      <Segmented
        title={t('khatma.unit')}
        note={plan?.completedUnits ? t('khatma.locked') : undefined}
        options={KHATMA_UNITS.map((value) => ({ value, label: t(`khatma.${value}`) }))}
        value={draft.unit}
        disabled={Boolean(plan?.completedUnits)}
        onChange={(unit) => setDraft({ ...draft, unit })}
      />
      {terms &&
        (finishesEarly(terms) ? (
          <Banner icon="information-outline" message={t('khatma.early')} />
        ) : (
          <Text kind="secondary" centred>
            {t('khatma.ends', { date: date(lastDayOf(terms)) })}
          </Text>
        ))}
      <Button label={t('common.save')} onPress={save} />
      <LeaveGuard edited={draft !== start} />
    </Screen>
  );
}
