import type { Unsubscribe } from '../listeners';
import type { Alert } from './AlertScheduler';

export const ALERT_BUTTONS = ['stop', 'awake'] as const;
export type AlertButton = (typeof ALERT_BUTTONS)[number];

export type DeliveredAlert = Pick<Alert, 'id' | 'kind' | 'fireAt' | 'sound' | 'opens'>;

export interface NotificationEvent {
  /** `arrived` means that the alert fired with the app in the foreground. */
  type: 'arrived' | 'tapped' | AlertButton;
  alert: DeliveredAlert;
}

/** The system lists an athan that arrives in the foreground without sound: the listener plays it. */
export interface NotificationEvents {
  /** The listener also gets the tap that started the app. Android may report an old tap again. */
  subscribe(listener: (event: NotificationEvent) => void): Unsubscribe;
  /** Returns the alerts that the system is showing. */
  listPresented(): Promise<DeliveredAlert[]>;
  /** Removes a presented alert, which stops its sound. */
  dismiss(id: string): Promise<void>;
}
