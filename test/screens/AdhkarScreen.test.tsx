import { act, screen } from '@testing-library/react-native';
import { listAdhkar } from '@/services/adhkar/catalog';
import { advanceTimers, pressControl, renderApp } from '@/test/support/renderApp';
import { createFakeServices } from '@/test/support/services';

let services;

async function openCategory(name, now, records = {}) {
  services = await renderApp(createFakeServices({ now, ...records }));
  await pressControl('Adhkar', 'tab');
  await pressControl(name);
}

function setTime(isoTime) {
  return act(async () => services.clock.jumpTo(Date.parse(isoTime)));
}

/** Waits after each tap for the reader to advance. */
async function tapCounter(tapCount) {
  for (let index = 0; index < tapCount; index++) {
    await pressControl(/^Count:/);
    await advanceTimers(1000);
  }
}

const SLEEP_TAP_COUNT = 13;

describe('After prayer', () => {
  test('starts a new round at the next prayer', async () => {
    const dhikrProgress = listAdhkar('afterPrayer').map(({ id, repeat }) => ({
      dhikrId: id,
      roundId: 'fajr.2027-01-07',
      date: '2027-01-07',
      count: repeat,
    }));
    await openCategory(/After prayer/, '2027-01-07T07:00Z', { dhikrProgress });
    await screen.findByText('All done');
    await pressControl('Back');
    await setTime('2027-01-07T12:40Z');
    await pressControl(/After prayer/);
    expect(screen.getByLabelText('Count: 0 of 3')).toBeOnTheScreen();
  });

  test('keeps an open round when the next prayer begins', async () => {
    await openCategory(/After prayer/, '2027-01-07T12:05Z');
    await tapCounter(2);
    await setTime('2027-01-07T12:15Z');
    expect(screen.getByLabelText('Count: 2 of 3')).toBeOnTheScreen();
  });
});

describe('Sleep, started at 23:57', () => {
  beforeEach(async () => {
    await openCategory(/Sleep/, '2027-01-07T23:57Z');
    await tapCounter(2);
    await setTime('2027-01-08T00:10Z');
  });

  test('runs to its end', async () => {
    await tapCounter(SLEEP_TAP_COUNT - 2);
    expect(screen.getByText('All done')).toBeOnTheScreen();
  });

  test('resumes if it is reopened after midnight', async () => {
    await pressControl('Back');
    await pressControl(/Sleep/);
    expect(screen.getByLabelText('Count: 1 of 3')).toBeOnTheScreen();
  });

  test('and finished at 00:10, starts a new round at 22:30', async () => {
    await tapCounter(SLEEP_TAP_COUNT - 2);
    await pressControl('Continue');
    await setTime('2027-01-08T22:30Z');
    await pressControl(/Sleep/);
    expect(screen.getByText('Dhikr 1 of 7')).toBeOnTheScreen();
  });
});

describe('Evening, counted at 23:57', () => {
  beforeEach(async () => {
    await openCategory(/Evening/, '2027-01-07T23:57Z');
    await tapCounter(2);
    await setTime('2027-01-08T00:01Z');
  });

  test('continues in the open reader', async () => {
    await tapCounter(1);
    expect(screen.getByLabelText('Count: 2 of 3')).toBeOnTheScreen();
  });

  test('does not count towards the next day', async () => {
    await tapCounter(1);
    await pressControl('Back');
    await pressControl(/Evening/);
    expect(screen.getByText('Dhikr 1 of 12')).toBeOnTheScreen();
  });
});

test('a reader left open overnight returns to the first dhikr', async () => {
  await openCategory(/Morning/, '2027-01-07T07:00Z');
  await tapCounter(12);
  expect(screen.getByText('Dhikr 7 of 12')).toBeOnTheScreen();
  await setTime('2027-01-08T07:00Z');
  expect(screen.getByText('Dhikr 1 of 12')).toBeOnTheScreen();
});

describe('Reset at 90 of 100', () => {
  beforeEach(async () => {
    const date = '2027-01-07';
    const dhikrProgress = [{ dhikrId: 'morning.gloryAndPraise', roundId: date, date, count: 90 }];
    await openCategory(/Morning/, `${date}T07:00Z`, { dhikrProgress });
    await pressControl('Reset');
  });

  test('returns to the first dhikr, which carries its name', () => {
    expect(screen.getByText('Ayat al-Kursi')).toBeOnTheScreen();
  });

  test.each([0, 2])('can be undone after %d more taps', async (tapCount) => {
    await tapCounter(tapCount);
    await pressControl('Undo');
    expect(screen.getByLabelText('Count: 90 of 100')).toBeOnTheScreen();
  });

  test('can be undone after a second Reset', async () => {
    await tapCounter(1);
    await pressControl('Reset');
    await pressControl('Undo');
    expect(screen.getByLabelText('Count: 90 of 100')).toBeOnTheScreen();
  });

  test('cannot be undone after five taps', async () => {
    await tapCounter(5);
    expect(screen.queryByText('Undo')).toBeNull();
  });
});

test('Everyday duas opens each occasion on its own', async () => {
  await openCategory(/Everyday duas/, '2027-01-07T10:00Z');
  await pressControl('In distress');
  expect(await screen.findByText('Bukhari 6346')).toBeOnTheScreen();
});
