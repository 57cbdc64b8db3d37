import type { ReactNode } from 'react';
import MUSHAF from '@/assets/data/quran.json';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePalette } from '@/contexts/ThemeContext';
import { getFirstVerse } from '@/domain/khatma/mushaf';
import { getNextPortion, type KhatmaLog, type KhatmaPlan } from '@/domain/khatma/plan';
import type { CivilDate } from '@/domain/time/civilDate';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { UndoButton } from './UndoButton';

interface Props {
  plan: KhatmaPlan;
  date: CivilDate;
  log: KhatmaLog | undefined;
  isYesterday?: boolean;
  /** Outlines the button, because another card has the screen's main action. */
  isSecondary?: boolean;
  onMark(): void;
}

export function PortionCard({
  plan,
  date,
  log,
  isYesterday,
  isSecondary,
  onMark,
}: Props): ReactNode {
  const { t, language, date: formatDate } = useLocalization();
  const { primary } = usePalette();
  const { fromUnit: from, toUnit: to } = log ?? getNextPortion(plan, date);
  const isBeforeStart = !log && date < plan.startDate;
  const keyPrefix = isYesterday ? 'khatma.yesterday' : 'khatma';
  return (
    <Card>
      <Text kind="secondary" centred>
        {isBeforeStart
          ? t('khatma.waiting', { date: formatDate(plan.startDate) })
          : t(`${keyPrefix}.portion`)}
      </Text>
      <Text kind="title" centred color={primary} maxFontSizeMultiplier={1.3}>
        {from === to
          ? `${t(`khatma.${plan.unit}`)} ${from}`
          : t(`khatma.range.${plan.unit}`, { from, to })}
      </Text>
      <Text centred>{t('khatma.from', getFirstVerse(MUSHAF, plan.unit, from, language))}</Text>
      {!isBeforeStart && (
        <Button
          isSingleUse
          look={isSecondary ? 'outlined' : 'filled'}
          icon="check"
          label={t(log ? `${keyPrefix}.done` : `${keyPrefix}.mark`)}
          disabled={log !== undefined}
          onPress={onMark}
        />
      )}
      {log && <UndoButton plan={plan} />}
    </Card>
  );
}
