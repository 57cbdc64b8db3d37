import type { LocationFailure, Position } from '@/domain/places/place';
import { createListeners } from '@/services/listeners';
import type { LocationSource } from '@/services/location/LocationSource';

export const NEW_YORK = '40.7128,-74.0060';

const FAILURES: readonly LocationFailure[] = ['denied', 'off', 'unavailable', 'timeout'];

/** A phone remembers a permission apart from the app's storage, and so does a cookie. */
const GRANTED = 'location=granted';

export interface FixedLocation extends LocationSource {
  isDenied(): boolean;
  /** `lat,lng` or a failure. Leaving `denied` grants permission, as the system settings do. */
  setPosition(position: string): void;
  /** Degrees from true north, or `none` for no sensor. */
  setHeading(heading: number | string, needsCalibration?: boolean): void;
}

export function createFixedLocation(
  initialPosition: string,
  initialHeading: string,
): FixedLocation {
  const compassListeners = createListeners();
  let position = initialPosition;
  let compass = { heading: initialHeading, needsCalibration: false };

  const isDenied = (): boolean => position === 'denied';
  const isGranted = (): boolean => !isDenied() && document.cookie.includes(GRANTED);

  function parsePosition(): Position | LocationFailure {
    const [lat = NaN, lng = NaN] = position.split(',').map(Number);
    if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
    return FAILURES.find((failure) => failure === position) ?? 'unavailable';
  }

  async function requestPermission(): Promise<boolean> {
    if (!isDenied()) document.cookie = GRANTED;
    return isGranted();
  }

  return {
    isDenied,
    setPosition(newPosition) {
      if (isDenied()) document.cookie = GRANTED;
      position = newPosition;
    },
    setHeading(heading, needsCalibration = false) {
      compass = { heading: String(heading), needsCalibration };
      compassListeners.notify();
    },
    requestPermission,
    isEnabled: async () => isGranted() && position !== 'off',
    locate: () => requestPermission().then(parsePosition),
    async locateQuietly() {
      const result = parsePosition();
      return isGranted() && typeof result !== 'string' ? result : null;
    },
    watchCompass(listener) {
      function emitReading(): void {
        const { heading, needsCalibration } = compass;
        if (isDenied()) listener('denied');
        else if (heading === 'none') listener('noSensor');
        else listener({ magnetic: +heading, geographic: +heading, needsCalibration });
      }
      emitReading();
      return compassListeners.add(emitReading);
    },
  };
}
