import { useEffect, useState } from 'react';
import { useCore, useRecord } from '@/contexts/CoreContext';
import { usePlace } from '@/contexts/PlaceContext';
import { activePlace, type Locality } from '@/domain/places/place';
import { hasTravelled } from '@/domain/places/travel';
import { namePosition } from '@/services/location/gazetteer';

/** Where the phone was on the last return to the app, if that is far from the Place. */
export function useTravelOffer(): Locality | null {
  const { location, device, store } = useCore();
  const { place } = usePlace();
  const declined = useRecord('declinedSpots');
  const [here, setHere] = useState<Locality | null>(null);

  useEffect(() => {
    async function look(): Promise<void> {
      const position = await location.locateQuietly();
      const home = activePlace(store.get('places'));
      const away = position && home && hasTravelled(position, home, store.get('declinedSpots'));
      setHere(away ? await namePosition(position, device) : null);
    }
    if (device.isForeground()) void look();
    return device.onForegroundChange((foreground) => foreground && void look());
  }, [location, device, store]);

  return here && hasTravelled(here, place, declined) ? here : null;
}
