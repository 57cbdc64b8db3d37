import { useEffect, useState } from 'react';
import { usePlace } from '@/contexts/PlaceContext';
import { useRecord, useServices } from '@/contexts/ServicesContext';
import type { Locality, Position } from '@/domain/places/place';
import { hasDeviceOffsetChanged, hasTravelled, isDeclined } from '@/domain/places/travel';
import { namePosition } from '@/services/location/gazetteer';
import { useDeviceLocale } from './useDeviceLocale';
import { useDevicePosition } from './useDevicePosition';
import { useNow } from './useNow';

export type TravelOffer = { kind: 'position'; locality: Locality } | { kind: 'zone' };

/** Returns null until `position` is named. The city list loads only for a non-null `position`. */
function useLocality(position: Position | null): Locality | null {
  const { logError } = useServices();
  const deviceZone = useDeviceLocale('zone');
  const [named, setNamed] = useState<{ position: Position; locality: Locality } | null>(null);
  useEffect(() => {
    if (!position) return;
    namePosition(position, deviceZone).then(
      (locality) => setNamed({ position, locality }),
      (error: unknown) => logError('location.name', error),
    );
  }, [position, deviceZone, logError]);
  return named && named.position === position ? named.locality : null;
}

/** Returns the reason to offer another Place, if the device's position or UTC offset gives one. */
export function useTravelOffer(ignoresDeclines: boolean): TravelOffer | null {
  const { place } = usePlace();
  const places = useRecord('places');
  const declinedSpots = useRecord('declinedSpots');
  const position = useDevicePosition();
  const deviceZone = useDeviceLocale('zone');
  const now = useNow();

  const isAway =
    position !== null &&
    hasTravelled(places, position) &&
    (ignoresDeclines || !isDeclined(declinedSpots, position, now));
  const locality = useLocality(isAway ? position : null);
  if (isAway) return locality && { kind: 'position', locality };
  return hasDeviceOffsetChanged(place, deviceZone, now) ? { kind: 'zone' } : null;
}
