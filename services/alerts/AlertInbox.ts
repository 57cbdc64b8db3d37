import type { Unsubscribe } from '../listeners';
import type { Alert } from './AlertScheduler';

export interface AlertDelivery {
  /** `arrived` means that it fired with the app in the foreground. */
  how: 'arrived' | 'tapped';
  alert: Pick<Alert, 'id' | 'kind' | 'fireAt' | 'sound' | 'opens'>;
}

/**
 * Arrivals and taps. An athan that arrives in the foreground is neither shown nor sounded by the
 * system: the listener plays it.
 */
export interface AlertInbox {
  /** The listener also gets the tap that started the app. Android may report an old tap again. */
  subscribe(listener: (delivery: AlertDelivery) => void): Unsubscribe;
  /** Takes a shown alert away, and its sound with it. */
  dismiss(id: string): Promise<void>;
}
