import type { Alert } from './AlertScheduler';
import type { AlertButton } from './NotificationEvents';

/** The buttons of each notification category. */
export const CATEGORY_BUTTONS = {
  athan: ['stop'],
  wake: ['awake', 'stop'],
} as const satisfies Record<string, readonly AlertButton[]>;

export function getCategory({ isWakeAlarm, sound }: Alert): keyof typeof CATEGORY_BUTTONS | null {
  if (isWakeAlarm) return 'wake';
  return sound.type === 'athan' ? 'athan' : null;
}
