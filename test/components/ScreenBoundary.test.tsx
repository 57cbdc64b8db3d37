import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '@/test/support/renderApp';

jest.mock('@/screens/PrayerAlertScreen', () => () => {
  throw new Error('Injected render error');
});

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp();
  await pressControl(/^Asr at/);
});

test('a render error shows a notice in place of the screen', () => {
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
});

test('the notice leads back to Home', async () => {
  await pressControl('Back');
  expect(screen.getByTestId('prayer-row-asr')).toBeOnTheScreen();
});
