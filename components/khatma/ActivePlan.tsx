import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { forecastTerms, getStreak, type Khatma } from '@/domain/khatma/khatma';
import { getExtendedTerms, getTargetDate, type KhatmaPlan } from '@/domain/khatma/plan';
import { useEarliestMarkableDate } from '@/hooks/useEarliestMarkableDate';
import { useToday } from '@/hooks/useToday';
import { deleteKhatmaPlan, saveKhatmaTerms } from '@/services/actions/khatma';
import { Banner } from '../ui/Banner';
import { DeleteRow } from '../ui/DeleteRow';
import { Figures } from '../ui/Figures';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Portions } from './Portions';

export function ActivePlan({ khatma, plan }: { khatma: Khatma; plan: KhatmaPlan }): ReactNode {
  const navigation = useNavigation();
  const { clock, store } = useServices();
  const { t, date, leftToRight } = useLocalization();
  const today = useToday();
  const earliestMarkableDate = useEarliestMarkableDate();
  const extendedTerms = earliestMarkableDate > getTargetDate(plan) && getExtendedTerms(plan, today);

  return (
    <>
      {extendedTerms && (
        <Banner
          icon="calendar-clock"
          message={t('khatma.overdue', { date: date(getTargetDate(extendedTerms)) })}
          actions={[
            {
              label: t('khatma.extend'),
              onPress: () => saveKhatmaTerms(store, extendedTerms, clock.now()),
            },
          ]}
        />
      )}
      <Portions khatma={khatma} plan={plan} />
      <ProgressBar share={plan.completedUnits / plan.totalUnits} label={t('khatma.progress')} />
      <Figures
        figures={[
          {
            label: t('khatma.progress'),
            value: leftToRight(`${plan.completedUnits}/${plan.totalUnits}`),
          },
          {
            label: t('khatma.streak'),
            value: t('units.days', { count: getStreak(khatma, plan, earliestMarkableDate) }),
          },
        ]}
      />
      <Section>
        <Row
          icon="pencil-outline"
          title={t('khatma.edit')}
          subtitle={t('khatma.ends', { date: date(forecastTerms(khatma, plan, today).endDate) })}
          onPress={() => navigation.navigate('KhatmaForm')}
        />
        <DeleteRow
          title={t('khatma.delete')}
          confirmation={{
            title: t('khatma.deleteTitle'),
            body: t('khatma.deleteBody'),
            action: t('common.delete'),
          }}
          onDelete={() => deleteKhatmaPlan(store, plan.id)}
        />
      </Section>
    </>
  );
}
