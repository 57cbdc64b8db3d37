import { screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { encodeTableDay } from '@/domain/mosque/table';
import { NO_ADJUSTMENTS } from '@/domain/prayer/adjustments';
import { byPrayer } from '@/domain/prayer/prayers';
import { LONDON, TROMSO } from '@/test/support/localities';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { createFakeServices } from '@/test/support/services';

/** A table for 8 February 2027 alone, with Fajr at 05:45 and Maghrib at 17:05. */
const MOSQUE = {
  name: 'Al-Noor',
  suspendedAdjustments: NO_ADJUSTMENTS,
  times: {
    kind: 'table',
    firstDate: '2027-02-08',
    repeatsYearly: false,
    encodedDays: encodeTableDay({
      start: { fajr: 345, sunrise: 446, dhuhr: 740, asr: 870, maghrib: 1025, isha: 1120 },
      congregation: byPrayer(() => null),
    }),
  },
};

async function openRamadanAt(now, records = {}) {
  await renderApp(createFakeServices({ now, ...records }));
  await pressControl('Ramadan', 'tab');
  await screen.findByText('Ramadan dates');
}

describe.each([
  ['Eid al-Fitr', '2027-03-09T10:00Z'],
  ['Eid al-Adha', '2027-05-16T10:00Z'],
])('on %s the tab', (name, now) => {
  beforeEach(() => openRamadanAt(now));

  test('greets the user', () => {
    expect(screen.getByText('Eid Mubarak')).toBeOnTheScreen();
    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  test('shows no fasting time or countdown', () => {
    expect(screen.queryAllByText(/^(Suhoor ends|Iftar)$|until Ramadan/)).toEqual([]);
  });
});

test('the board shows Imsak 10 minutes before Fajr in Indonesia', async () => {
  await openRamadanAt('2027-02-08T10:00Z', { place: { ...LONDON, country: 'ID', mosque: MOSQUE } });
  expect(screen.getByText('Imsak')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '05:35' })).toBeOnTheScreen();
});

test('a row reads its day, date and times', async () => {
  await openRamadanAt('2027-02-10T10:00Z', { place: { ...LONDON, country: 'ID', mosque: MOSQUE } });
  expect(
    screen.getByLabelText('Day 1, 8 Feb, Imsak 05:35, Fajr 05:45, Iftar 17:05'),
  ).toBeOnTheScreen();
});

test('estimated times are marked on the board and in the timetable', async () => {
  await openRamadanAt('2030-12-28T08:00Z', { place: TROMSO, settings: { method: 'MWL' } });
  expect(screen.getByText('≈ Estimated time')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Day 1,.*Iftar ≈/)).toBeOnTheScreen();
});

test('a day outside the mosque’s table says that it is calculated', async () => {
  await openRamadanAt('2028-01-20T10:00Z', { place: { ...LONDON, mosque: MOSQUE } });
  expect(screen.getByLabelText(/^Day 1,.*Calculated/)).toBeOnTheScreen();
});

test.each([
  [null, '2027-03-09'],
  [29, '2027-03-08'],
])('with an announced length of %s the timetable ends on %s', async (dayCount, lastDate) => {
  const ramadanAnnouncements = [{ year: 1448, start: '2027-02-08', dayCount }];
  await openRamadanAt('2027-03-08T10:00Z', { ramadanAnnouncements });
  expect(screen.UNSAFE_getByType(SectionList).props.sections[0].data.at(-1)).toBe(lastDate);
});
