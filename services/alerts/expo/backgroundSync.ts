import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { AlarmSync } from '../alarmSync';

const TASK = 'sync-alarms';

/** Only a lower bound. Registering again changes nothing: unregister first to change it. */
const INTERVAL_MINUTES = 8 * 60;

/** Call it at the entry file's module scope: a background start mounts no views. */
export function syncInBackground(sync: AlarmSync): Promise<void> {
  defineTask(TASK, async () => {
    const { failed } = await sync.run();
    return failed ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
  });
  return registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}
