import { useNavigation } from '@react-navigation/native';
import { useServices } from '@/contexts/ServicesContext';
import { getActivePlace, type LocationFailure } from '@/domain/places/place';
import { setActivePlace } from '@/services/actions/places';
import { namePosition } from '@/services/location/gazetteer';
import { type LocationRequest, useLocationRequest } from './useLocationRequest';

/** `superseded` means that the user chose another Place, or left the screen, before the fix came. */
type LocateResult = 'located' | 'superseded' | LocationFailure;

/** Makes the device's position the active Place. A failure leaves the stored Place unchanged. */
export function useLocate(
  initialFailure?: LocationFailure,
): Omit<LocationRequest, 'requestPosition'> & { locate(): Promise<LocateResult> } {
  const services = useServices();
  const navigation = useNavigation();
  const { requestPosition, ...state } = useLocationRequest(initialFailure);
  const getActivationTime = (): number | undefined =>
    getActivePlace(services.store.get('places'))?.updatedAt;

  async function locate(): Promise<LocateResult> {
    const activationTime = getActivationTime();
    const position = await requestPosition();
    const result =
      typeof position === 'string'
        ? position
        : await namePosition(position, services.device.locale().zone);
    if (getActivationTime() !== activationTime || !navigation.isFocused()) return 'superseded';
    if (typeof result === 'string') return result;
    void setActivePlace(services, result, 'gps');
    return 'located';
  }

  return { ...state, locate };
}
