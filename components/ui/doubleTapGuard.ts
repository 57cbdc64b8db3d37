import type { GestureResponderEvent } from 'react-native';

/** Android's own double-tap timeout. */
const MAX_INTERVAL_MS = 300;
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
    tap.timeStamp - guardedTap.timeStamp <= MAX_INTERVAL_MS &&
    Math.hypot(tap.x - guardedTap.x, tap.y - guardedTap.y) <= MAX_DISTANCE;
  if (!isSecondTap) guardedTap = isSingleUse ? tap : null;
  return !isSecondTap;
}
