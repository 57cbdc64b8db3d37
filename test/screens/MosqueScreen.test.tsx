import { fireEvent, screen } from '@testing-library/react-native';
import { createMosque } from '@/domain/mosque/mosque';
import { NO_ADJUSTMENTS } from '@/domain/prayer/adjustments';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { buildRows } from '@/scripts/mosque/sampleTables';
import { getAppServices } from '@/services/appServices';
import { addMinutes, importRows } from '@/test/domain/mosque/importRows';
import { LONDON } from '@/test/support/localities';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { createFakeServices } from '@/test/support/services';

const JANUARY = buildRows(LONDON, '2027-01-01', 31);
const ADJUSTMENTS = { ...NO_ADJUSTMENTS, isha: 5 };
const OFFER = 'Do your mosque’s times differ?';

let services;

async function openHome(options = {}) {
  services = await renderApp(createFakeServices(options));
}

async function openMosque(rowName, options) {
  await openHome(options);
  await pressControl('Settings', 'tab');
  await pressControl(/Match my mosque/);
  await pressControl(rowName);
}

async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function pasteRows(rows, options) {
  await openMosque(/Import a timetable/, options);
  await enterText(/paste a table/, rows.map((row) => row.join('\t')).join('\n'));
  await pressControl('Read the pasted table');
}

function getPlace() {
  return getAppServices(services).store.get('places')[0];
}

test('Home’s offer can be dismissed', async () => {
  await openHome({ dismissedOffers: [] });
  expect(screen.getByText(OFFER)).toBeOnTheScreen();
  await pressControl('Hide this question');
  expect(screen.queryByText(OFFER)).toBeNull();
});

describe('earlier adjustments', () => {
  test('are named in the preview, and suspended by saving', async () => {
    await pasteRows(JANUARY, { place: { ...LONDON, adjustments: ADJUSTMENTS } });
    expect(await screen.findByText(/Isha\s\+5\) are switched off/)).toBeOnTheScreen();
    await pressControl('Save');
    expect(getPlace()).toMatchObject({
      adjustments: NO_ADJUSTMENTS,
      mosque: { suspendedAdjustments: ADJUSTMENTS },
    });
  });

  test('return when the mosque is removed', async () => {
    const mosque = createMosque(importRows(JANUARY).table, '', ADJUSTMENTS);
    await openMosque('Remove this mosque', { place: { ...LONDON, mosque } });
    await pressControl('Remove');
    expect(getPlace()).toMatchObject({ adjustments: ADJUSTMENTS, mosque: null });
  });
});

test('a table with two possible Fajr columns cannot be saved until one is chosen', async () => {
  await pasteRows(JANUARY.map((row) => row.toSpliced(2, 0, addMinutes(row[1], 20))));
  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  await pressControl(/Column 3/, 'radio');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('a table with no dates starts on the date that the user chooses', async () => {
  await pasteRows(buildRows(LONDON, '2027-02-08', 30).map((row) => row.slice(1)));
  await pressControl(/Monday 8 February/);
  expect(await screen.findByText('8 February 2027 to 9 March 2027')).toBeOnTheScreen();
});

test('a file that cannot be read gets a message', async () => {
  await openMosque(/Import a timetable/);
  services.filePicker.pickFile.mockRejectedValue(new Error('Read failed'));
  await pressControl('Choose a file');
  expect(await screen.findByText(/This file can’t be opened/)).toBeOnTheScreen();
});

describe('typing today’s times', () => {
  beforeEach(() => openMosque(/Type today’s times/));

  test('an invalid time gets an error', async () => {
    await enterText('Fajr', '6:75');
    await pressControl('Continue');
    expect(screen.getByText(/Type a time such as/)).toBeOnTheScreen();
  });

  test('a congregation time can be left out', async () => {
    await enterText('Dhuhr', '1:00');
    await pressControl('Continue');
    await pressControl('Continue without the marked times');
    await pressControl('Save');
    expect(getPlace().mosque.times.offsets).toEqual({ ...NO_ADJUSTMENTS, dhuhr: null });
  });
});

test('Home warns a week before the table ends', async () => {
  const mosque = createMosque(importRows(JANUARY).table);
  await openHome({ now: '2027-01-24T10:00Z', place: { ...LONDON, mosque } });
  expect(screen.getByText(/ends on 31 January 2027/)).toBeOnTheScreen();
});

test('Home says that a day outside the table is calculated', async () => {
  const mosque = createMosque(importRows(JANUARY).table);
  await openHome({ now: '2027-02-02T10:00Z', place: { ...LONDON, mosque } });
  expect(screen.getByText(/Not in the mosque’s timetable/)).toBeOnTheScreen();
});

test('confirming a match postpones the next check by 90 days', async () => {
  const { highLatRule, customFajrAngle, customIshaAngle } = DEFAULT_SETTINGS;
  const mosque = createMosque({
    kind: 'match',
    recheckOn: '2027-01-07',
    settings: { method: 'ISNA', asrSchool: 'Shafi', highLatRule, customFajrAngle, customIshaAngle },
    latitude: null,
    offsets: NO_ADJUSTMENTS,
    ishaFollowsMaghrib: false,
  });
  await openHome({ place: { ...LONDON, mosque } });
  await pressControl('They match');
  expect(getPlace().mosque.times.recheckOn).toBe('2027-04-07');
});
