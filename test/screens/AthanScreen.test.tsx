import { act, screen } from '@testing-library/react-native';
import { DAY, SECOND } from '@/domain/time/instant';
import { getAppServices } from '@/services/appServices';
import { sendTestAthan } from '@/services/alerts/unplannedAlerts';
import { LONDON, TROMSO } from '@/test/support/localities';
import { advanceTimers, pressControl, renderApp } from '@/test/support/renderApp';
import { createFakeServices, DHUHR } from '@/test/support/services';
import { buildTimetable } from '@/test/support/timetable';

let services;

async function launchApp(options) {
  services = await renderApp(createFakeServices(options));
}

async function advanceTo(time, isForeground = true) {
  await act(async () => {
    services.clock.jumpTo(time);
    services.alerts.fireDue(time, isForeground);
  });
  await advanceTimers();
}

const fireAlarm = (id, isForeground) =>
  advanceTo(services.alerts.queue.get(id).fireAt, isForeground);
const getPlayback = () => getAppServices(services).playback.getCurrent();

async function tapAlert(id) {
  await act(async () => services.alerts.tap(id));
  await advanceTimers();
}

describe('during the athan', () => {
  beforeEach(async () => {
    await launchApp({
      prayerAlerts: { dhuhr: { preMinutes: 10 } },
      settings: { morningReminder: '11:00' },
    });
    await fireAlarm(DHUHR.id);
  });

  test.each([
    ['a tap on an early reminder', () => tapAlert('pre.dhuhr.2027-01-07')],
    ['a tap on an adhkar reminder', () => tapAlert('dhikr.morning.2027-01-07')],
    ['a tap on its own notification', () => tapAlert(DHUHR.id)],
    [
      'a test',
      async () => {
        await sendTestAthan(getAppServices(services), buildTimetable(LONDON).day('2027-01-07').asr);
        await advanceTo(DHUHR.fireAt + 5 * SECOND);
      },
    ],
  ])('%s does not interrupt it', async (_, interrupt) => {
    const playback = getPlayback();
    await interrupt();
    expect(getPlayback()).toBe(playback);
    expect(screen.getByTestId('athan-screen')).toHaveTextContent(/Dhuhr/);
  });

  test('Play overrides silent mode', async () => {
    await pressControl('Play');
    expect(getPlayback().occasion).toBe('requested');
  });

  test('the dua after the athan is shown', () => {
    expect(screen.getByText('After the athan')).toBeOnTheScreen();
  });

  test('resuming two days later shows Home', async () => {
    await act(async () => services.device.setForeground(false));
    await advanceTo(DHUHR.fireAt + 2 * DAY, false);
    await act(async () => services.device.setForeground(true));
    await advanceTimers();
    expect(screen.getByTestId('prayer-row-fajr')).toBeOnTheScreen();
  });
});

test('after a week of alerts one Back reaches the tabs', async () => {
  await launchApp({ settings: { eveningReminder: '17:00' } });
  for (let day = 10; day < 17; day++) {
    await fireAlarm(`prayer.dhuhr.2027-01-${day}`);
    await pressControl('After-prayer adhkar');
    await fireAlarm(`dhikr.evening.2027-01-${day}`, false);
    await tapAlert(`dhikr.evening.2027-01-${day}`);
  }
  await pressControl('Back');
  expect(screen.getByTestId('tab-home')).toBeOnTheScreen();
});

test('an adhkar reminder in the same minute as Maghrib has its own button', async () => {
  await launchApp({ settings: { eveningReminder: '16:13' } });
  await fireAlarm('prayer.maghrib.2027-01-07');
  await pressControl(/Evening adhkar/);
  expect(screen.getByRole('heading', { name: 'Evening' })).toBeOnTheScreen();
});

test('a test names no prayer', async () => {
  await launchApp();
  await pressControl('Settings', 'tab');
  await pressControl(/Test athan/);
  await fireAlarm('test');
  expect(screen.getByTestId('athan-screen')).toHaveTextContent(/This is only a test/);
  expect(screen.getByTestId('athan-screen')).not.toHaveTextContent(/Dhuhr|\d/);
});

test('Maghrib in Ramadan names Iftar and shows its dua', async () => {
  await launchApp({ now: '2027-02-10T16:00Z' });
  await fireAlarm('prayer.maghrib.2027-02-10');
  expect(screen.getByTestId('athan-screen')).toHaveTextContent(/Maghrib · Iftar.*thirst/i);
});

test('an estimated time is marked', async () => {
  await launchApp({ place: TROMSO });
  await fireAlarm('prayer.maghrib.2027-01-07');
  expect(screen.getByTestId('athan-screen')).toHaveTextContent(/Estimated time/);
});

test('a tap that Android replays after a restart is ignored', async () => {
  await launchApp();
  await fireAlarm(DHUHR.id, false);
  await tapAlert(DHUHR.id);
  screen.unmount();

  await renderApp({ ...services });
  expect(screen.queryByTestId('athan-screen')).toBeNull();
});

test('a tap on an early reminder shows Home from another tab', async () => {
  await launchApp({ prayerAlerts: { dhuhr: { preMinutes: 10 } } });
  await pressControl('Settings', 'tab');
  await fireAlarm('pre.dhuhr.2027-01-07');
  await tapAlert('pre.dhuhr.2027-01-07');
  expect(screen.getByTestId('next-prayer')).toHaveAccessibleName('Dhuhr in 10 minutes');
});
