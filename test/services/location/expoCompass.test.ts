import * as Location from 'expo-location';
import { MINUTE } from '@/domain/time/instant';
import { watchCompass } from '@/services/location/expoCompass';

jest.mock('expo-location');

const HEADING = { magHeading: 5, trueHeading: 10, accuracy: 3 };
const listener = jest.fn();
const subscription = { remove: jest.fn() };

async function startWatch() {
  watchCompass(listener);
  await jest.advanceTimersByTimeAsync(0);
  const [emitHeading, emitError] = Location.watchHeadingAsync.mock.lastCall ?? [];
  return { emitHeading, emitError };
}

beforeEach(() => {
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.watchHeadingAsync.mockResolvedValue(subscription);
});

test.each([
  [{ trueHeading: -1 }, { geographic: null, magnetic: 5 }],
  [{ trueHeading: -7 }, { geographic: 353 }],
  [{ accuracy: 1 }, { needsCalibration: true }],
  [{ accuracy: 2 }, { needsCalibration: false }],
])('heading %j is reported as %j', async (overrides, expected) => {
  const { emitHeading } = await startWatch();
  emitHeading({ ...HEADING, ...overrides });
  expect(listener).toHaveBeenCalledWith(expect.objectContaining(expected));
});

test('reports "denied" without location permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await startWatch();
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(listener.mock.calls).toEqual([['denied']]);
});

test('reports "noSensor" when iOS calls the error callback', async () => {
  const { emitError } = await startWatch();
  emitError('Heading is unavailable');
  expect(listener.mock.calls).toEqual([['noSensor']]);
});

test('reports "noSensor" when Android sends no first reading', async () => {
  await startWatch();
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(listener.mock.calls).toEqual([['noSensor']]);
});

test('the timeout applies to the first reading only', async () => {
  const { emitHeading } = await startWatch();
  emitHeading(HEADING);
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a subscription that resolves after unsubscribing is removed', async () => {
  const unsubscribe = watchCompass(listener);
  Location.watchHeadingAsync.mockImplementation(async () => {
    unsubscribe();
    return subscription;
  });
  await jest.advanceTimersByTimeAsync(0);
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
