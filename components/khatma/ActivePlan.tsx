import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import {
  deletePlan,
  type Khatma,
  markToday,
  saveTerms,
  streakOf,
  todaysLog,
  undoToday,
} from '@/domain/khatma/khatma';
import { extendedTerms, type KhatmaPlan, lastDayOf } from '@/domain/khatma/plan';
import { useToday } from '@/hooks/useToday';
import { Banner } from '../ui/Banner';
import { Confirm } from '../ui/Confirm';
import { Figures } from '../ui/Figures';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { PortionCard } from './PortionCard';

interface Props {
  khatma: Khatma;
  plan: KhatmaPlan;
  onChange(change: (khatma: Khatma) => Khatma): void;
}

export function ActivePlan({ khatma, plan, onChange }: Props): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { t, date, leftToRight } = useLocalization();
  const { danger } = usePalette();
  const today = useToday();
  const [deleting, setDeleting] = useState(false);
  const extension = today > lastDayOf(plan) && extendedTerms(plan, today);

  return (
    <>
      {extension && (
        <Banner
          icon="calendar-clock"
          message={t('khatma.overdue', { date: date(lastDayOf(extension)) })}
          actions={[
            {
              label: t('khatma.extend'),
              onPress: () => onChange((all) => saveTerms(all, extension, clock.now())),
            },
          ]}
        />
      )}
      <PortionCard
        plan={plan}
        today={today}
        log={todaysLog(khatma, plan, today)}
        onMark={() => onChange((all) => markToday(all, today))}
        onUndo={() => onChange((all) => undoToday(all, today))}
      />
      <ProgressBar share={plan.completedUnits / plan.totalUnits} label={t('khatma.progress')} />
      <Figures
        figures={[
          {
            label: t('khatma.progress'),
            value: leftToRight(`${plan.completedUnits}/${plan.totalUnits}`),
          },
          {
            label: t('khatma.streak'),
            value: t('units.days', { count: streakOf(khatma, plan, today) }),
          },
        ]}
      />
      <Section>
        <Row
          icon="pencil-outline"
          title={t('khatma.edit')}
          subtitle={t('khatma.ends', { date: date(lastDayOf(plan)) })}
          onPress={() => navigation.navigate('KhatmaForm')}
        />
        <Row
          icon="trash-can-outline"
          title={t('khatma.delete')}
          color={danger}
          onPress={() => setDeleting(true)}
        />
      </Section>
      {deleting && (
        <Confirm
          title={t('khatma.deleteTitle')}
          body={t('khatma.deleteBody')}
          action={t('common.delete')}
          onConfirm={() => onChange((all) => deletePlan(all, plan.id))}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
