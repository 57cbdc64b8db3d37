import type { ReactNode } from 'react';
import { Compass } from '@/components/qibla/Compass';
import { Figures } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { qiblaFrom } from '@/domain/qibla/qibla';

export default function QiblaScreen(): ReactNode {
  const { t, number, leftToRight } = useLocalization();
  const { bearing, distanceKm, atKaaba } = qiblaFrom(usePlace().place);
  const figures = [
    { label: t('qibla.bearing'), value: leftToRight(`${Math.round(bearing) % 360}°`) },
    {
      label: t('qibla.distance'),
      value: t('qibla.km', { distance: number(Math.round(distanceKm)) }),
    },
  ];
  return (
    <Screen title={t('tabs.qibla')}>
      {atKaaba ? (
        <Notice icon="cube" body={t('qibla.atKaaba')} />
      ) : (
        <>
          <Figures figures={figures} />
          <Compass bearing={bearing} />
        </>
      )}
    </Screen>
  );
}
