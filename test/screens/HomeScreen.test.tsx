import { act, screen } from '@testing-library/react-native';
import * as clockBoardModule from '@/components/clock/ClockBoard';
import * as wallClockModule from '@/components/clock/WallClock';
import * as nextPrayerModule from '@/domain/prayer/nextPrayer';
import { SECOND } from '@/domain/time/instant';
import { advanceTimers, pressControl, renderApp } from '@/test/support/renderApp';

const clockBoardSpy = jest.spyOn(clockBoardModule, 'ClockBoard');
const wallClockSpy = jest.spyOn(wallClockModule, 'WallClock');
const getAdjacentPrayersSpy = jest.spyOn(nextPrayerModule, 'getAdjacentPrayers');
let services;

async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second++) {
    services.clock.advanceTo(services.clock.now() + SECOND);
    await advanceTimers(SECOND);
  }
}

beforeEach(async () => {
  services = await renderApp();
});

test('a prayer row has one sentence as its accessible name', () => {
  expect(screen.getByTestId('prayer-row-dhuhr')).toHaveAccessibleName(
    'Dhuhr at 12:12, alert: Athan, next prayer, in 2 hours, 12 minutes',
  );
});

describe('the one-second tick', () => {
  test('updates a countdown that is hidden from screen readers', async () => {
    await advanceSeconds(3);
    expect(screen.getByText('2 h 11 min', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByText('2 h 11 min')).toBeNull();
  });

  test.each([
    ['WallClock', 3, wallClockSpy],
    ['ClockBoard', 0, clockBoardSpy],
    ['getAdjacentPrayers', 0, getAdjacentPrayersSpy],
  ])('calls %s %d times in three seconds', async (_, expected, spy) => {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
    await advanceSeconds(3);
    expect(spy).toHaveBeenCalledTimes(expected);
  });

  test.each([
    ['on another tab', () => pressControl('Adhkar', 'tab')],
    ['under another screen', () => pressControl(/^Asr at/)],
    ['in the background', () => act(async () => services.device.setForeground(false))],
  ])('stops %s', async (_, hideHome) => {
    await hideHome();
    wallClockSpy.mockClear();
    await advanceSeconds(3);
    expect(wallClockSpy).not.toHaveBeenCalled();
  });
});
