import * as Location from 'expo-location';
import { wrap } from '@/domain/range';
import { SECOND } from '@/domain/time/instant';
import type { CompassReading, LocationSource } from './LocationSource';

/** With no magnetometer Android sends nothing at all. Later silence only means a still phone. */
const FIRST_READING_TIMEOUT = 4 * SECOND;

function readingOf({
  magHeading,
  trueHeading,
  accuracy,
}: Location.LocationHeadingObject): CompassReading {
  return {
    magnetic: wrap(magHeading, 360),
    // Only exactly -1 means missing: on Android a westerly declination gives other negatives.
    geographic: trueHeading === -1 ? null : wrap(trueHeading, 360),
    needsCalibration: accuracy <= 1,
  };
}

export const watchCompass: LocationSource['watchCompass'] = (listener) => {
  let watching = true;
  let subscription: Location.LocationSubscription | undefined;
  const timer = setTimeout(() => listener('noSensor'), FIRST_READING_TIMEOUT);

  const report: typeof listener = (reading) => {
    clearTimeout(timer);
    if (watching) listener(reading);
  };

  async function start(): Promise<void> {
    // Without permission Android accepts the watch and then stays silent.
    if (!(await Location.getForegroundPermissionsAsync()).granted) return report('denied');
    if (!watching) return;
    subscription = await Location.watchHeadingAsync(
      (heading) => report(readingOf(heading)),
      () => report('noSensor'),
    );
    if (!watching) subscription.remove();
  }

  start().catch(() => report('noSensor'));
  return () => {
    watching = false;
    clearTimeout(timer);
    subscription?.remove();
  };
};
