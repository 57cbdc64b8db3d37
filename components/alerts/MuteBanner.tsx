import type { ReactNode } from 'react';
import { useCore, useRecord } from '@/contexts/CoreContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useWording } from '@/contexts/WordingContext';
import { muteEnd } from '@/domain/alerts/mute';
import { useNow } from '@/hooks/useNow';
import { Banner } from '../ui/Banner';

export function MuteBanner(): ReactNode {
  const { store } = useCore();
  const { t, time } = useWording();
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
