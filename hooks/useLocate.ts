import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCore } from '@/contexts/CoreContext';
import type { LocationFailure } from '@/domain/places/place';
import { namePosition } from '@/services/location/gazetteer';
import { useSavePlace } from './useSavePlace';

/** Makes the phone's position the Place. A failure leaves the stored Place as it is. */
export function useLocate(onDone: (failure?: LocationFailure) => void): {
  locating: boolean;
  locate(): Promise<void>;
} {
  const { location, device, store } = useCore();
  const navigation = useNavigation();
  const savePlace = useSavePlace();
  const [locating, setLocating] = useState(false);

  async function locate(): Promise<void> {
    const before = store.get('places');
    setLocating(true);
    const found = await location.locate();
    const named = typeof found === 'string' ? found : await namePosition(found, device);
    setLocating(false);
    // A slow fix must not undo a city that the user picked meanwhile.
    if (store.get('places') !== before || !navigation.isFocused()) return;
    if (typeof named === 'string') return onDone(named);
    savePlace(named, 'gps');
    onDone();
  }

  return { locating, locate };
}
