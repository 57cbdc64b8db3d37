import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundTasks } from '@/services/alerts/expo/backgroundTasks';
import { setPlatform } from '@/test/support/platform';
import { createSyncedCore, DHUHR } from '@/test/support/services';

jest.mock('expo-background-task');
jest.mock('expo-notifications');
jest.mock('expo-task-manager');

let core;

beforeEach(async () => {
  jest.useFakeTimers();
  setPlatform('android');
  BackgroundTask.registerTaskAsync.mockResolvedValue();
  Notifications.registerTaskAsync.mockResolvedValue(null);
  core = await createSyncedCore();
});

test('Android’s Stop button dismisses the athan from a background task', async () => {
  registerBackgroundTasks(core);
  const [taskName] = Notifications.registerTaskAsync.mock.lastCall;
  const runTask = new Map(defineTask.mock.calls).get(taskName);
  core.alerts.fireDue(DHUHR.fireAt, false);

  const request = { identifier: DHUHR.id, content: { dataString: '{}' } };
  await runTask({ data: { actionIdentifier: 'stop', notification: { request } } });

  expect(core.alerts.presented.size).toBe(0);
});

test('a failed registration is logged with its cause', async () => {
  BackgroundTask.registerTaskAsync.mockRejectedValue(new Error('Restricted'));
  registerBackgroundTasks(core);
  await jest.advanceTimersByTimeAsync(0);
  expect(core.store.get('errorLog')).toMatchObject([
    { operation: 'backgroundTask.register', message: 'Restricted' },
  ]);
});
