import type { ReactNode } from 'react';
import MUSHAF from '@/assets/data/quran.json';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { startOf } from '@/domain/khatma/mushaf';
import { type KhatmaLog, type KhatmaPlan, nextPortion } from '@/domain/khatma/plan';
import type { CivilDate } from '@/domain/time/civilDate';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Props {
  plan: KhatmaPlan;
  today: CivilDate;
  log: KhatmaLog | undefined;
  onMark(): void;
  onUndo(): void;
}

export function PortionCard({ plan, today, log, onMark, onUndo }: Props): ReactNode {
  const { t, language, date } = useLocalization();
  const { primary } = usePalette();
  const { fromUnit: from, toUnit: to } = log ?? nextPortion(plan, today);
  const waiting = !log && today < plan.startDate;
  return (
    <Card>
      <Text kind="secondary" centred>
        {waiting ? t('khatma.waiting', { date: date(plan.startDate) }) : t('khatma.portion')}
      </Text>
      <Text kind="title" centred color={primary}>
        {from === to
          ? `${t(`khatma.${plan.unit}`)} ${from}`
          : t(`khatma.range.${plan.unit}`, { from, to })}
      </Text>
      <Text centred>{t('khatma.from', startOf(MUSHAF, plan.unit, from, language))}</Text>
      {!waiting && (
        // It stays in place once pressed, so that a double tap cannot land on Undo.
        <Button
          icon="check"
          label={t(log ? 'khatma.done' : 'khatma.mark')}
          disabled={log !== undefined}
          onPress={onMark}
        />
      )}
      {log && <Button look="plain" icon="undo" label={t('khatma.undo')} onPress={onUndo} />}
    </Card>
  );
}
