import { AccessibilityInfo } from 'react-native';
import { pressControl, renderApp } from '@/test/support/renderApp';

beforeEach(() => renderApp());

test('a stepper announces its new value on iOS, and not its initial one', async () => {
  await pressControl(/^Asr at/);
  await pressControl('Increase: Adjust time');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('+1');
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('0');
});

test('a banner is announced on iOS when it appears', async () => {
  await pressControl('Mute alerts');
  await pressControl('For 1 hour');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Muted until 11:00');
});
