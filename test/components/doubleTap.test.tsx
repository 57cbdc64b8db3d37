import { screen } from '@testing-library/react-native';
import { advanceTimers, pressControl, pressElement, renderApp } from '@/test/support/renderApp';

test.each([
  [150, 'English'],
  [600, 'اردو'],
])('a tap on Urdu %d ms after Clear everything leaves %s selected', async (delayMs, expected) => {
  await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl('Clear all data');
  await pressControl('Clear everything');
  pressElement(await screen.findByRole('radio', { name: 'اردو' }), delayMs);
  await advanceTimers();
  expect(screen.getByRole('radio', { name: expected })).toBeChecked();
});
