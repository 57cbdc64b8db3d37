import { act, screen } from '@testing-library/react-native';
import { byPrayer } from '@/domain/prayer/prayers';
import { CALL_TIMEOUT } from '@/services/alerts/nativeCalls';
import { advanceTimers, pressControl, renderApp } from '@/test/support/renderApp';
import { createFakeServices, DHUHR } from '@/test/support/services';

let services;

async function openSettings(records) {
  services = await renderApp(createFakeServices(records));
  await pressControl('Settings', 'tab');
}

async function openAlertHealth(permission = {}) {
  Object.assign(services.alerts.permission, permission);
  await pressControl(/Alert health/);
}

describe('with default records', () => {
  beforeEach(() => openSettings());

  test('only the next three alerts are listed', async () => {
    await openAlertHealth();
    expect(screen.getAllByText(/^It is time for/)).toHaveLength(3);
  });

  test('a row opens the full list', async () => {
    await openAlertHealth();
    await pressControl('Pending alerts (37)');
    expect(screen.getByText('8 Jan · 12:12')).toBeOnTheScreen();
  });

  test.each([{ granted: false }, { soundsOn: false }])(
    'permission %j links to system settings',
    async (permission) => {
      await openAlertHealth(permission);
      await pressControl('Open settings');
      expect(services.device.openSettings).toHaveBeenCalledTimes(1);
    },
  );

  test('a withdrawn permission is not reported as an empty or working queue', async () => {
    await openAlertHealth({ granted: false });
    expect(screen.queryByText(/No alerts are set|No problem found|set through/)).toBeNull();
  });

  test('a permission that was never requested offers the system prompt', async () => {
    await openAlertHealth({ granted: false, canAsk: true });
    await pressControl('Turn on');
    expect(screen.getByText('No problem found')).toBeOnTheScreen();
  });

  test('a blocked channel links to that channel’s settings', async () => {
    const { channelId } = services.alerts.queue.get(DHUHR.id);
    await openAlertHealth({ blockedChannelIds: [channelId] });
    await pressControl('Open settings');
    expect(services.alerts.openedSettings).toEqual([channelId]);
  });

  test.each([
    [{ exactAlarmsOn: false }, 'exactAlarms'],
    [{ doNotDisturbOn: true }, 'doNotDisturb'],
  ])('permission %j links to the %s settings', async (permission, expected) => {
    await openAlertHealth(permission);
    await pressControl('Open settings');
    expect(services.alerts.openedSettings).toEqual([expected]);
  });

  test('a failed sync offers a retry', async () => {
    jest.spyOn(services.scheduler, 'schedule').mockRejectedValueOnce(new Error('Queue full'));
    await openAlertHealth();
    await pressControl('Try again');
    expect(screen.getByText('No problem found')).toBeOnTheScreen();
  });

  test('a caught error is listed with its cause', async () => {
    jest.spyOn(services.scheduler, 'schedule').mockRejectedValueOnce(new Error('Queue full'));
    await openAlertHealth();
    expect(screen.getByText('scheduler.schedule: Queue full')).toBeOnTheScreen();
  });

  describe('while the scheduler hangs', () => {
    beforeEach(async () => {
      jest.spyOn(services.scheduler, 'schedule').mockReturnValue(new Promise(() => {}));
      await openAlertHealth();
    });

    test('nothing is claimed before the timeout', () => {
      expect(screen.getByText('Checking…')).toBeOnTheScreen();
    });

    test('the first timeout is reported', async () => {
      await advanceTimers(CALL_TIMEOUT);
      expect(screen.getByText('Some alerts could not be set')).toBeOnTheScreen();
    });
  });

  test('an unreadable permission is not reported as healthy', async () => {
    jest.spyOn(services.permissions, 'read').mockRejectedValue(new Error('read failed'));
    await openAlertHealth();
    expect(screen.queryByText('No problem found')).toBeNull();
  });

  test('the Test athan row resets once alerts are turned on', async () => {
    services.alerts.permission.granted = false;
    await pressControl(/Test athan/);
    expect(screen.getByText(/Not sent/)).toBeOnTheScreen();

    services.alerts.permission.granted = true;
    await act(async () => services.device.setForeground(true));
    await advanceTimers();
    expect(screen.queryByText(/Not sent/)).toBeNull();
  });
});

test('a mute is reported with its button', async () => {
  await openSettings({ mute: { from: Date.parse('2027-01-07T10:00Z'), span: 'oneHour' } });
  await openAlertHealth();
  expect(screen.queryByText('No problem found')).toBeNull();
  await pressControl('Unmute');
  expect(screen.getByText('No problem found')).toBeOnTheScreen();
});

test('reminders that end before the prayers have their own date', async () => {
  await openSettings({
    prayerAlerts: byPrayer(() => ({ preMinutes: 10 })),
    settings: { morningReminder: '07:00', eveningReminder: '17:00' },
  });
  await openAlertHealth();
  expect(
    screen.getByText('Prayer alerts set through 14 Jan, reminders through 10 Jan'),
  ).toBeOnTheScreen();
});
