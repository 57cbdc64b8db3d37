import type { ReactNode } from 'react';
import { useServices, useRecord } from '@/contexts/ServicesContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { muteEnd } from '@/domain/alerts/mute';
import { useNow } from '@/hooks/useNow';
import { Banner } from '../ui/Banner';

export function MuteBanner(): ReactNode {
  const { store } = useServices();
  const { t, time } = useLocalization();
  const { timetable } = usePlace();
  const mute = useRecord('mute');
  const now = useNow();
  const end = mute ? muteEnd(mute, timetable) : now;
  if (end <= now) return null;
  return (
    <Banner
      icon="bell-sleep-outline"
      message={t('mute.until', { time: time(end, timetable.zone) })}
      actions={[{ label: t('mute.end'), onPress: () => store.set({ mute: null }) }]}
    />
  );
}
