import type { GestureResponderEvent } from 'react-native';

/** The same as Android's. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;
const MAX_DISTANCE = 24;

let guardedTap: { x: number; y: number; timeStamp: number } | null = null;

/** Returns false if `event` is the second half of a double tap on a single-use control. */
export function acceptTap(
  { nativeEvent, timeStamp }: GestureResponderEvent,
  isSingleUse: boolean,
): boolean {
  const tap = { x: nativeEvent.pageX, y: nativeEvent.pageY, timeStamp };
  const isSecondTap =
    guardedTap !== null &&
    tap.timeStamp - guardedTap.timeStamp <= DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(tap.x - guardedTap.x, tap.y - guardedTap.y) <= MAX_DISTANCE;
  if (!isSecondTap) guardedTap = isSingleUse ? tap : null;
  return !isSecondTap;
}
