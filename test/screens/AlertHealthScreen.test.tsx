import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { DHUHR } from '@/test/support/services';

let services;

async function openAlertHealth(permission = {}) {
  services.alerts.permission = { ...services.alerts.permission, ...permission };
  await pressControl(/Alert health/);
}

beforeEach(async () => {
  services = await renderApp();
  await pressControl('Settings', 'tab');
});

test('lists the pending alerts', async () => {
  await openAlertHealth();
  expect(screen.getByText('7 Jan · 12:12')).toBeOnTheScreen();
});

test.each([{ granted: false }, { soundsOn: false }])(
  'permission %j links to system settings',
  async (permission) => {
    await openAlertHealth(permission);
    await pressControl('Open settings');
    expect(services.device.openSettings).toHaveBeenCalledTimes(1);
  },
);

test('a permission that was never requested offers the system prompt', async () => {
  await openAlertHealth({ granted: false, canAsk: true });
  await pressControl('Turn on');
  expect(screen.getByText(/No problem found/)).toBeOnTheScreen();
});

test('a blocked channel links to that channel’s settings', async () => {
  const { channelId } = services.alerts.queue.get(DHUHR.id);
  await openAlertHealth({ blockedChannelIds: [channelId] });
  await pressControl('Open settings');
  expect(services.alerts.openedSettings).toEqual([channelId]);
});

test('Android 12 links to the exact-alarm setting', async () => {
  await openAlertHealth({ exactAlarmsRevocable: true });
  await pressControl(/Alarms and reminders/);
  expect(services.alerts.openedSettings).toEqual(['exact']);
});

test('a failed sync offers a retry', async () => {
  jest.spyOn(services.scheduler, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
  await openAlertHealth();
  await pressControl('Try again');
  expect(screen.getByText(/No problem found/)).toBeOnTheScreen();
});

test('an unreadable permission is not reported as healthy', async () => {
  jest.spyOn(services.permissions, 'read').mockRejectedValue(new Error('read failed'));
  await openAlertHealth();
  expect(screen.queryByText(/No problem found/)).toBeNull();
});
