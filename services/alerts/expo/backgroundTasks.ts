import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { AppServices } from '../../appServices';
import { handleAlertButton } from '../alertButtons';
import { runBackgroundSync } from '../backgroundSync';
import { getPressedButton } from './expoNotificationEvents';

const SYNC_TASK = 'sync-alarms';
const BUTTON_TASK = 'alert-button';

/** Only a lower bound. Registering again changes nothing: unregister first to change it. */
const SYNC_INTERVAL_MINUTES = 8 * 60;

/** Call it at the entry file's module scope: a background start mounts no views. */
export function registerBackgroundTasks(services: AppServices): void {
  const logFailure = (error: unknown): void => services.logError('backgroundTask.register', error);

  defineTask(SYNC_TASK, async () => {
    const { Failed, Success } = BackgroundTask.BackgroundTaskResult;
    return (await runBackgroundSync(services)).failure ? Failed : Success;
  });
  BackgroundTask.registerTaskAsync(SYNC_TASK, { minimumInterval: SYNC_INTERVAL_MINUTES }).catch(
    logFailure,
  );

  if (Platform.OS !== 'android') return;
  defineTask<Notifications.NotificationTaskPayload>(BUTTON_TASK, async ({ data }) => {
    if (!('actionIdentifier' in data)) return;
    const button = getPressedButton(data);
    // A task gets `content.dataString` in place of `content.data`, so only the identifier is used.
    if (button) await handleAlertButton(services, button, data.notification.request.identifier);
  });
  Notifications.registerTaskAsync(BUTTON_TASK).catch(logFailure);
}
