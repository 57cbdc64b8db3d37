import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import type { CivilDate } from '@/domain/time/civilDate';
import { useTimesSource } from '@/hooks/useTimesSource';
import { Text } from '../ui/Text';

/** A method is labelled as one, because a name such as "Karachi" would read as the Place. */
export function TimesSource({ date, color }: { date: CivilDate; color?: string }): ReactNode {
  const { t } = useLocalization();
  const { mosque } = usePlace().place;
  const source = useTimesSource(date);
  return (
    <Text kind="caption" centred color={color}>
      {mosque ? source : t('calendar.method', { method: source })}
    </Text>
  );
}
