import { AccessibilityInfo, Animated } from 'react-native';
import { pressControl, renderApp } from '@/test/support/renderApp';

test.each([
  [false, 2],
  [true, 0],
])('with reduced motion set to %s, a tab change starts %d springs', async (isReduced, expected) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduced);
  await renderApp();
  const springSpy = jest.spyOn(Animated, 'spring').mockClear();
  await pressControl('Adhkar', 'tab');
  expect(springSpy).toHaveBeenCalledTimes(expected);
});
