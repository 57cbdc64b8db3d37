import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildKhatma, listIndexes } from '@/test/domain/khatma/buildKhatma';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { createFakeServices } from '@/test/support/services';

async function openKhatma(now, khatma = {}) {
  const services = await renderApp(createFakeServices({ now, ...khatma }));
  await pressControl('Khatma', 'tab');
  return services;
}

async function enterTargetDays(text) {
  fireEvent.changeText(await screen.findByLabelText('Days to finish'), text);
}

test('progress comes from the logs if completedUnits is invalid', async () => {
  const { khatmaPlans, khatmaLogs } = buildKhatma({}, listIndexes(18));
  const plan = { ...khatmaPlans[0], completedUnits: -1 };
  await openKhatma('2027-01-19T10:00Z', { khatmaPlans: [plan], khatmaLogs });
  expect(await screen.findByText('364/604')).toBeOnTheScreen();
});

test('a 60-day juz plan shows the date of its last juz', async () => {
  await openKhatma('2027-01-01T10:00Z', buildKhatma({ unit: 'juz', targetDays: 60 }));
  expect(await screen.findByText('Ends on 30 January 2027')).toBeOnTheScreen();
});

describe('at 00:10 with yesterday unmarked', () => {
  let services;
  beforeEach(async () => {
    services = await openKhatma('2027-01-05T00:10Z', buildKhatma({}, [0, 1, 2]));
  });

  test('the streak is not yet lost', async () => {
    expect(await screen.findByText('3 days')).toBeOnTheScreen();
  });

  test('yesterday and today can both be marked', async () => {
    await pressControl('Mark yesterday done');
    await pressControl('Mark today done');
    expect(screen.getByText('5 days')).toBeOnTheScreen();
  });

  test('yesterday’s mark can be undone', async () => {
    await pressControl('Mark yesterday done');
    await pressControl('Undo');
    expect(screen.getByText('63/604')).toBeOnTheScreen();
  });

  test('yesterday cannot be marked after Fajr', async () => {
    await screen.findByText('Mark yesterday done');
    await act(async () => services.clock.jumpTo(Date.parse('2027-01-05T07:30Z')));
    expect(screen.queryByText('Mark yesterday done')).toBeNull();
    expect(screen.getByText('0 days')).toBeOnTheScreen();
  });
});

test('marking the last portion after midnight shows the congratulation', async () => {
  await openKhatma('2027-01-02T00:10Z', buildKhatma({ targetDays: 1 }));
  await pressControl('Mark yesterday done');
  expect(screen.getByText(/Congratulations/)).toBeOnTheScreen();
});

describe('editing on day 12', () => {
  beforeEach(async () => {
    await openKhatma('2027-01-12T10:00Z', buildKhatma({}, listIndexes(11)));
    await pressControl(/Edit plan/);
  });

  test('shows the daily portion and the end date', async () => {
    await enterTargetDays('15');
    expect(screen.getByText('95 pages a day')).toBeOnTheScreen();
    expect(screen.getByText('Ends on 15 January 2027')).toBeOnTheScreen();
  });

  test('refuses a plan that has ended', async () => {
    await enterTargetDays('10');
    await pressControl('Save');
    expect(screen.getByText(/would end on 10 January 2027/)).toBeOnTheScreen();
  });

  test('Back asks before discarding a change', async () => {
    await enterTargetDays('31');
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('Back does not ask after a change is reverted', async () => {
    await enterTargetDays('31');
    await enterTargetDays('30');
    await pressControl('Back');
    expect(screen.queryByLabelText('Days to finish')).toBeNull();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });
});

test('extending a juz plan that is behind shows its true end date', async () => {
  await openKhatma('2027-01-21T10:00Z', buildKhatma({ unit: 'juz' }, listIndexes(5)));
  await pressControl(/Edit plan/);
  await enterTargetDays('40');
  expect(screen.getByText('2 juz a day')).toBeOnTheScreen();
  expect(screen.getByText('Ends on 9 February 2027')).toBeOnTheScreen();
  expect(screen.queryByText(/finish early/)).toBeNull();
});

describe('a new form on 28 January', () => {
  let services;
  beforeEach(async () => {
    services = await openKhatma('2027-01-28T23:50Z');
    await pressControl('Start a khatma');
  });

  test('keeps its start date when the month is paged', async () => {
    await pressControl(/Start date/);
    await pressControl('Next month');
    await pressControl('Previous month');
    await pressControl('Save');
    expect(screen.getByText('Pages 1–21')).toBeOnTheScreen();
  });

  test('starts on 29 January after midnight', async () => {
    await screen.findByText(/28 January 2027/);
    await act(async () => services.clock.jumpTo(Date.parse('2027-01-29T00:01Z')));
    expect(screen.getByText(/29 January 2027/)).toBeOnTheScreen();
  });
});
