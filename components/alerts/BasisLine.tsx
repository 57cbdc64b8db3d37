import type { ReactNode } from 'react';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { PrayerTime } from '@/domain/prayer/timetable';
import { MINUTE } from '@/domain/time/instant';
import { useHighLatRuleName } from '@/hooks/useChoiceName';
import { Text } from '../ui/Text';

/** Says what set a time. */
export function BasisLine({ time }: { time: PrayerTime }): ReactNode {
  const { t, signed } = useLocalization();
  const { timetable } = usePlace();
  const method = t(`methods.${timetable.methodId}`);
  const rule = useHighLatRuleName();
  const minutes = (time.at - time.calculatedAt) / MINUTE;
  return (
    <Text kind="secondary">
      {t(`basis.${time.basis}`, { method, rule })}
      {minutes !== 0 && ` ${t('basis.adjusted', { minutes: signed(minutes) })}`}
    </Text>
  );
}
