import { act, screen } from '@testing-library/react-native';
import { NEW_YORK } from '@/test/support/localities';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { createFakeServices } from '@/test/support/services';

let services;

function emitReading(reading) {
  const [listener] = services.location.watchCompass.mock.lastCall;
  act(() => listener({ magnetic: 0, geographic: null, needsCalibration: false, ...reading }));
}

beforeEach(async () => {
  services = await renderApp(createFakeServices({ place: NEW_YORK }));
  await pressControl('Qibla', 'tab');
});

test('jitter around the bearing gives one haptic tick', () => {
  for (const geographic of [40, 57, 62, 58, 54]) emitReading({ geographic });
  expect(services.device.tick).toHaveBeenCalledTimes(1);
});

test('a magnetic heading is corrected by the local declination', () => {
  emitReading({ magnetic: 71 });
  expect(screen.getByText('You are facing the Qibla')).toBeOnTheScreen();
});

test('low sensor accuracy shows the calibration hint', () => {
  emitReading({ needsCalibration: true });
  expect(screen.getByText('The compass needs calibrating.')).toBeOnTheScreen();
});

test('the sensor stops when the tab loses focus', async () => {
  const unsubscribe = services.location.watchCompass.mock.results.at(-1).value;
  await pressControl('Home', 'tab');
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
