import type { NotificationPermissions } from './alerts/NotificationPermissions';
import type { NotificationEvents } from './alerts/NotificationEvents';
import type { AlertScheduler } from './alerts/AlertScheduler';
import type { SoundPlayer } from './audio/SoundPlayer';
import type { Clock } from './clock/Clock';
import type { Device } from './device/Device';
import type { FilePicker } from './files/FilePicker';
import type { LocationSource } from './location/LocationSource';
import type { KeyValueStorage } from './store/KeyValueStorage';

/** All that the app needs of a phone. An entry file hands it in. */
export interface Services {
  scheduler: AlertScheduler;
  permissions: NotificationPermissions;
  notifications: NotificationEvents;
  location: LocationSource;
  player: SoundPlayer;
  device: Device;
  filePicker: FilePicker;
  clock: Clock;
  storage: KeyValueStorage;
}
