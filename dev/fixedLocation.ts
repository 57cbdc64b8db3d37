import type { LocationFailure, Position } from '@/domain/places/place';
import { createListeners } from '@/services/listeners';
import type { LocationSource } from '@/services/location/LocationSource';

export const NEW_YORK = '40.7128,-74.0060';

const FAILURES: readonly LocationFailure[] = ['denied', 'off', 'unavailable', 'timeout'];

/** A phone remembers a permission apart from the app's storage, and so does a cookie. */
const GRANTED = 'location=granted';

export interface FixedLocation extends LocationSource {
  /** `lat,lng` or a failure. */
  answer: string;
  /** Degrees from true north, or `none` for no sensor. */
  face(heading: string): void;
}

export function createFixedLocation(answer: string, firstHeading: string): FixedLocation {
  const turns = createListeners();
  let heading = firstHeading;

  function find(): Position | LocationFailure {
    const [lat = NaN, lng = NaN] = source.answer.split(',').map(Number);
    if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
    return FAILURES.find((failure) => failure === source.answer) ?? 'unavailable';
  }

  const source: FixedLocation = {
    answer,
    face(next) {
      heading = next;
      turns.notify();
    },
    async requestPermission() {
      if (find() !== 'denied') document.cookie = GRANTED;
      return find() !== 'denied';
    },
    locate: () => source.requestPermission().then(find),
    async locateQuietly() {
      const found = find();
      return document.cookie.includes(GRANTED) && typeof found !== 'string' ? found : null;
    },
    watchCompass(listener) {
      function report(): void {
        if (find() === 'denied') listener('denied');
        else if (heading === 'none') listener('noSensor');
        else listener({ magnetic: +heading, geographic: +heading, needsCalibration: false });
      }
      report();
      return turns.add(report);
    },
  };
  return source;
}
