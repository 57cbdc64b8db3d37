import * as Location from 'expo-location';
import type { LocationFailure, Position } from '@/domain/places/place';
import { MINUTE, SECOND } from '@/domain/time/instant';
import { TimeoutError, withTimeout } from '../async';
import { watchCompass } from './expoCompass';
import type { LocationSource } from './LocationSource';

/** The library has no timeout of its own. */
const FIX_TIMEOUT = 15 * SECOND;

/** An older position may be from before a flight. */
const LAST_KNOWN_MAX_AGE = 15 * MINUTE;

async function findPosition(mayShowUserSettingsDialog: boolean): Promise<Position> {
  const fix = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog,
  });
  const { coords } = await withTimeout(FIX_TIMEOUT, fix).catch(async (error: unknown) => {
    const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE });
    if (!lastKnown) throw error;
    return lastKnown;
  });
  return { lat: coords.latitude, lng: coords.longitude };
}

async function requestPermission(): Promise<boolean> {
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** With location switched off, iOS reports a denial and Android a failed fix. */
async function unlessSwitchedOff(failure: LocationFailure): Promise<LocationFailure> {
  return (await Location.hasServicesEnabledAsync().catch(() => true)) ? failure : 'off';
}

export const expoLocationSource: LocationSource = {
  async locate() {
    try {
      return await ((await requestPermission()) ? findPosition(true) : unlessSwitchedOff('denied'));
    } catch (error) {
      return unlessSwitchedOff(error instanceof TimeoutError ? 'timeout' : 'unavailable');
    }
  },

  locateQuietly: () =>
    Location.getForegroundPermissionsAsync()
      .then(({ granted }) => (granted ? findPosition(false) : null))
      .catch(() => null),

  async isEnabled() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    return granted && Location.hasServicesEnabledAsync();
  },

  requestPermission,
  watchCompass,
};
