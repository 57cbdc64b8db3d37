import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { TravelBanner } from '@/components/place/TravelBanner';
import { Compass } from '@/components/qibla/Compass';
import { PositionRequest } from '@/components/qibla/PositionRequest';
import { Figures } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useServices } from '@/contexts/ServicesContext';
import { hasDeviceOffsetChanged } from '@/domain/places/travel';
import { getQiblaOrigin, qiblaFrom } from '@/domain/qibla/qibla';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useDevicePosition } from '@/hooks/useDevicePosition';
import { useNow } from '@/hooks/useNow';

export default function QiblaScreen(): ReactNode {
  const { positionTracker } = useServices();
  const { t, number, leftToRight, place: formatPlace } = useLocalization();
  const { place } = usePlace();
  const position = useDevicePosition();
  const hasOffsetChanged = hasDeviceOffsetChanged(place, useDeviceLocale('zone'), useNow());
  useFocusEffect(useCallback(() => void positionTracker.refreshPosition(), [positionTracker]));

  const origin = getQiblaOrigin(place, position);
  const isAway = position ? origin !== position : hasOffsetChanged;
  const qibla = origin && qiblaFrom(origin);
  const placeName = { place: formatPlace(place) };
  const originName =
    origin === position ? t('qibla.fromPosition') : t('qibla.fromPlace', placeName);

  function renderGuidance(): ReactNode {
    if (isAway) return <Notice icon="compass-off-outline" body={t('qibla.elsewhere', placeName)} />;
    if (!qibla) return <PositionRequest />;
    if (qibla.atKaaba) return <Notice icon="cube" body={t('qibla.atKaaba')} />;
    return <Compass bearing={qibla.bearing} />;
  }

  return (
    <Screen title={t('tabs.qibla')} subtitle={origin ? originName : undefined}>
      {isAway && <TravelBanner isPersistent />}
      {qibla && !qibla.atKaaba && (
        <Figures
          figures={[
            {
              label: t('qibla.bearing'),
              value: leftToRight(`${Math.round(qibla.bearing) % 360}°`),
            },
            {
              label: t('qibla.distance'),
              value: t('qibla.km', { distance: number(Math.round(qibla.distanceKm)) }),
            },
          ]}
        />
      )}
      {renderGuidance()}
    </Screen>
  );
}
