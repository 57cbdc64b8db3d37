import { HOUR, MINUTE } from '@/domain/time/instant';
import { systemClock } from '@/services/clock/systemClock';

test.each([
  [HOUR, 1],
  [-HOUR, 1],
  [0, 0],
])('a clock change of %d ms notifies %d times', (shiftMs, expected) => {
  jest.useFakeTimers();
  const listener = jest.fn();
  const unsubscribe = systemClock.onJump(listener);
  jest.setSystemTime(Date.now() + shiftMs);
  jest.advanceTimersByTime(MINUTE);
  unsubscribe();
  expect(listener).toHaveBeenCalledTimes(expected);
});

test('one timer runs from the first subscription until the last one ends', () => {
  jest.useFakeTimers();
  const unsubscribeFirst = systemClock.onJump(jest.fn());
  const unsubscribeSecond = systemClock.onJump(jest.fn());
  expect(jest.getTimerCount()).toBe(1);
  unsubscribeFirst();
  expect(jest.getTimerCount()).toBe(1);
  unsubscribeSecond();
  expect(jest.getTimerCount()).toBe(0);
});
