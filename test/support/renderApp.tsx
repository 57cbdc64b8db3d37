import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Mizwala } from '@/app/Mizwala';
import { nativeUi } from '@/components/native/nativeUi';
import { createFakeServices, FIRST_FRAME_MS } from './services';

/** Runs pending promises and the timers due within `durationMs`, then flushes React updates. */
export function advanceTimers(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app with React Native components, fake timers and the given `services`. */
export async function renderApp(services = createFakeServices()) {
  jest.useFakeTimers();
  render(<Mizwala services={services} platformUi={nativeUi} />);
  await screen.findByTestId('tab-home', { includeHiddenElements: true });
  await advanceTimers(FIRST_FRAME_MS);
  return services;
}

export async function toggleSwitch(name) {
  const control = await screen.findByRole('switch', { name });
  fireEvent(control, 'valueChange', !control.props.value);
  await advanceTimers();
}

let lastPressTime = 0;

/** Presses `element` a second after the previous press, so that the two are not a double tap. */
export function pressElement(element, delayMs = 1000) {
  lastPressTime += delayMs;
  fireEvent.press(element, { timeStamp: lastPressTime, nativeEvent: { pageX: 0, pageY: 0 } });
}

export async function pressControl(name, role = 'button') {
  pressElement(await screen.findByRole(role, { name }));
  await advanceTimers();
}
