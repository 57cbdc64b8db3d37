import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { LocationFailure } from '@/domain/places/place';
import { namePosition } from '@/services/location/gazetteer';
import { setActivePlace } from '@/services/actions/places';

/** Makes the phone's position the Place. A failure leaves the stored Place as it is. */
export function useLocate(onDone: (failure?: LocationFailure) => void): {
  locating: boolean;
  locate(): Promise<void>;
} {
  const services = useServices();
  const { location, device, store } = services;
  const navigation = useNavigation();
  const [locating, setLocating] = useState(false);

  async function locate(): Promise<void> {
    const before = store.get('places');
    setLocating(true);
    const found = await location.locate();
    const named =
      typeof found === 'string' ? found : await namePosition(found, device.locale().zone);
    setLocating(false);
    // A slow fix must not undo a city that the user picked meanwhile.
    if (store.get('places') !== before || !navigation.isFocused()) return;
    if (typeof named === 'string') return onDone(named);
    void setActivePlace(services, named, 'gps');
    onDone();
  }

  return { locating, locate };
}
