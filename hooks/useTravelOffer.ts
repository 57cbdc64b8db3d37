import { useEffect, useState } from 'react';
import { useServices, useRecord } from '@/contexts/ServicesContext';
import { usePlace } from '@/contexts/PlaceContext';
import { getActivePlace, type Locality } from '@/domain/places/place';
import { hasTravelled } from '@/domain/places/travel';
import { namePosition } from '@/services/location/gazetteer';

/** Where the phone was on the last return to the app, if that is far from the Place. */
export function useTravelOffer(): Locality | null {
  const { location, device, store } = useServices();
  const { place } = usePlace();
  const declined = useRecord('declinedSpots');
  const [here, setHere] = useState<Locality | null>(null);

  useEffect(() => {
    async function look(): Promise<void> {
      const position = await location.locateQuietly();
      const home = getActivePlace(store.get('places'));
      const away = position && home && hasTravelled(position, home, store.get('declinedSpots'));
      setHere(away ? await namePosition(position, device.locale().zone) : null);
    }
    if (device.isForeground()) void look();
    return device.onForegroundChange((foreground) => foreground && void look());
  }, [location, device, store]);

  return here && hasTravelled(here, place, declined) ? here : null;
}
