import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { createFakeServices, DHUHR, restartCore } from '@/test/support/services';

const mockOnCitiesLoad = jest.fn();
jest.mock('@/assets/data/cities.json', () => {
  mockOnCitiesLoad();
  return jest.requireActual('@/assets/data/cities.json');
});

test('the city list loads when the place screen opens, not at startup', async () => {
  await renderApp();
  expect(mockOnCitiesLoad).not.toHaveBeenCalled();
  await pressControl(/Change location/);
  expect(mockOnCitiesLoad).toHaveBeenCalledTimes(1);
});

test('Khatma logs are read when their tab opens, not at startup', async () => {
  const { storage } = await renderApp();
  expect(storage.getItem).not.toHaveBeenCalledWith('mizwala.khatmaLogs');
  await pressControl('Khatma', 'tab');
  expect(storage.getItem).toHaveBeenCalledWith('mizwala.khatmaLogs');
});

test('a tap that launches the app opens the Athan screen and plays once', async () => {
  const services = createFakeServices();
  await restartCore(services).sync.run();
  services.clock.advanceTo(DHUHR.fireAt);
  services.alerts.fireDue(DHUHR.fireAt, false);
  services.alerts.tap(DHUHR.id);

  await renderApp(services);

  expect(await screen.findByTestId('athan-screen')).toBeOnTheScreen();
  expect(services.player.play).toHaveBeenCalledTimes(1);
});

test('a failed write is shown to the user', async () => {
  const { storage } = await renderApp();
  storage.multiSet.mockRejectedValue(new Error('multiSet failed'));
  await pressControl(/^Asr at/);
  await pressControl('Silent', 'radio');
  expect(screen.getByText(/Your last change could not be saved/)).toBeOnTheScreen();
});

test.each([
  ['Qibla', '119°'],
  ['Adhkar', 'After prayer'],
  ['Calendar', 'January 2027'],
  ['Ramadan', '32 days until Ramadan'],
  ['Khatma', 'Start a khatma'],
  ['Settings', 'Automatic · London Unified'],
])('the %s tab renders with native components', async (tabName, expectedText) => {
  await renderApp();
  await pressControl(tabName, 'tab');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a hidden tab does not render when the theme changes', async () => {
  await renderApp();
  await pressControl('Settings', 'tab');
  const getStyle = () =>
    screen.getByLabelText(/Change location/, { includeHiddenElements: true }).props.style;
  const lightStyle = getStyle();
  await pressControl('Dark', 'radio');
  expect(getStyle()).toEqual(lightStyle);
  await pressControl('Home', 'tab');
  expect(getStyle()).not.toEqual(lightStyle);
});
