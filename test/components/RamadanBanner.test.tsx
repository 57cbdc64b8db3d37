import { screen } from '@testing-library/react-native';
import { getAppServices } from '@/services/appServices';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { createFakeServices } from '@/test/support/services';

const QUESTION = /announced.*\?$/;
const OFFER = /^Ramadan is near/;

async function openHomeAt(now, records = {}) {
  return getAppServices(await renderApp(createFakeServices({ now, ...records }))).store;
}

describe('the sighting question', () => {
  test.each([
    ['the evening of 29 Sha’ban', '2027-02-06T18:00Z'],
    ['the evening of 29 Ramadan', '2027-03-08T19:00Z'],
    ['Suhoor time of the next day', '2027-03-09T04:00Z'],
  ])('is asked at %s', async (_, now) => {
    await openHomeAt(now);
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test.each([
    ['before Maghrib of the 29th', '2027-03-08T16:00Z'],
    ['after Maghrib of the next day', '2027-03-09T19:00Z'],
  ])('is not asked %s', async (_, now) => {
    await openHomeAt(now);
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('is not asked again once the expected date is confirmed', async () => {
    await openHomeAt('2027-02-06T18:00Z');
    await pressControl('8 Feb');
    expect(screen.queryByText(QUESTION)).toBeNull();
  });
});

describe('the alarm offer', () => {
  const now = '2027-02-03T10:00Z';

  test('enables both alarms', async () => {
    const store = await openHomeAt(now);
    await pressControl('Turn on both');
    expect(store.get('ramadanAlarm')).toMatchObject({ suhoorEnabled: true, iftarEnabled: true });
  });

  test.each(['Turn on both', 'Not now'])('is not made again after "%s"', async (answer) => {
    const store = await openHomeAt(now, { dismissedOffers: ['mosque'] });
    await pressControl(answer);
    expect(store.get('dismissedOffers')).toContain('ramadanAlarms.1448');
    expect(screen.queryByText(OFFER)).toBeNull();
  });

  test('is not made to a user who has an alarm on', async () => {
    await openHomeAt(now, { ramadanAlarm: { suhoorEnabled: true } });
    expect(screen.queryByText(OFFER)).toBeNull();
  });
});
