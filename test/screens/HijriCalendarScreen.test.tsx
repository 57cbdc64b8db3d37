import { screen } from '@testing-library/react-native';
import { getAppServices } from '@/services/appServices';
import { KARACHI } from '@/test/support/localities';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { createFakeServices } from '@/test/support/services';

const ANNOUNCEMENT = { year: 1448, start: '2027-02-08', dayCount: 29 };

async function openHijriCalendar(records = {}) {
  const services = await renderApp(createFakeServices(records));
  await pressControl('Settings', 'tab');
  await pressControl(/^Hijri calendar/);
  return getAppServices(services).store;
}

test('choosing Umm al-Qura moves Karachi’s first day to 8 February', async () => {
  await openHijriCalendar({ place: KARACHI });
  expect(await screen.findByText('9 Feb')).toBeOnTheScreen();
  await pressControl('Umm al-Qura', 'radio');
  expect(screen.getByText('8 Feb')).toBeOnTheScreen();
});

test('a wrong length can be corrected on the day that it made Eid', async () => {
  const store = await openHijriCalendar({
    now: '2027-03-09T03:00Z',
    ramadanAnnouncements: [ANNOUNCEMENT],
  });
  await pressControl('30 days', 'radio');
  expect(store.get('ramadanAnnouncements')).toEqual([{ ...ANNOUNCEMENT, dayCount: 30 }]);
});

test('a new first day keeps the announced length', async () => {
  const store = await openHijriCalendar({ ramadanAnnouncements: [ANNOUNCEMENT] });
  await pressControl('Decrease: First day');
  expect(store.get('ramadanAnnouncements')).toEqual([{ ...ANNOUNCEMENT, start: '2027-02-07' }]);
});

test('choosing the expected length again announces nothing', async () => {
  const store = await openHijriCalendar();
  await pressControl('Expected', 'radio');
  expect(store.get('ramadanAnnouncements')).toEqual([]);
});

test('"Use the expected dates" removes only this year’s announcement', async () => {
  const lastYear = { year: 1447, start: '2026-02-18', dayCount: 30 };
  const store = await openHijriCalendar({ ramadanAnnouncements: [lastYear, ANNOUNCEMENT] });
  await pressControl('Use the expected dates');
  expect(store.get('ramadanAnnouncements')).toEqual([lastYear]);
});
