import * as Location from 'expo-location';
import { SECOND } from '@/domain/time/instant';
import { expoLocationSource } from '@/services/location/expoLocationSource';

jest.mock('expo-location');

const FIX = { coords: { latitude: 51.5, longitude: -0.12 } };
const POSITION = { lat: 51.5, lng: -0.12 };

async function locateWithTimeout() {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const resultPromise = expoLocationSource.locate();
  await jest.advanceTimersByTimeAsync(15 * SECOND);
  return resultPromise;
}

beforeEach(() => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
    android: { accuracy: 'coarse' },
  });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

describe('locate', () => {
  test('accepts approximate permission', async () => {
    expect(await expoLocationSource.locate()).toEqual(POSITION);
  });

  test.each([
    [true, 'denied'],
    [false, 'off'],
  ])(
    'without permission and with servicesEnabled=%s returns "%s"',
    async (servicesEnabled, expected) => {
      Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
      Location.hasServicesEnabledAsync.mockResolvedValue(servicesEnabled);
      expect(await expoLocationSource.locate()).toBe(expected);
    },
  );

  test('returns "unavailable" when the provider rejects', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(
      new Error('Google Play services are missing'),
    );
    expect(await expoLocationSource.locate()).toBe('unavailable');
  });

  test('returns "timeout" after 15 seconds without a fix', async () => {
    expect(await locateWithTimeout()).toBe('timeout');
  });

  test('uses the last known position after a timeout', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(FIX);
    expect(await locateWithTimeout()).toEqual(POSITION);
  });
});

describe('locateQuietly', () => {
  test('suppresses the Android settings dialog', async () => {
    await expoLocationSource.locateQuietly();
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    });
  });

  test('returns null without prompting when permission is missing', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await expoLocationSource.locateQuietly()).toBeNull();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});
