import type { GestureResponderEvent } from 'react-native';

const MAX_INTERVAL_MS = 400;
const MAX_DISTANCE = 24;

let guardedTap: { x: number; y: number; timeStamp: number } | null = null;

/** Makes every control ignore a second tap at the position of `event`. */
export function guardAgainstSecondTap({ nativeEvent, timeStamp }: GestureResponderEvent): void {
  guardedTap = { x: nativeEvent.pageX, y: nativeEvent.pageY, timeStamp };
}

export function isSecondTap({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
  if (!guardedTap || timeStamp - guardedTap.timeStamp > MAX_INTERVAL_MS) return false;
  const distance = Math.hypot(nativeEvent.pageX - guardedTap.x, nativeEvent.pageY - guardedTap.y);
  return distance <= MAX_DISTANCE;
}
