import { createCalculator } from '@/domain/prayer/calculator';
import { METHOD_IDS } from '@/domain/prayer/methods';
import { PRAYERS } from '@/domain/prayer/prayers';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { MINUTE } from '@/domain/time/instant';
import { namePosition } from '@/services/location/gazetteer';
import { PARIS } from '@/test/support/localities';
import { formatLocalTime } from '@/test/support/time';
import { PUBLISHED_DAYS } from './publishedDays';

function calculateDay(site, settings, date = '2027-01-07') {
  return createCalculator(site, { ...DEFAULT_SETTINGS, ...settings }).calculateDay(date);
}

/** Minutes from each time of `baseDay` to the same time of `day`. */
function listDifferences(day, baseDay) {
  return PRAYERS.map((prayer) => (day[prayer].at - baseDay[prayer].at) / MINUTE);
}

describe.each(PUBLISHED_DAYS)('$city, published by $publisher', ({ site, settings, days }) => {
  test.each(days)('%s', (publishedDay) => {
    const [date, ...cells] = publishedDay.split(' ');
    const day = calculateDay(site, settings, date);
    const actualCells = PRAYERS.map((prayer, index) => {
      if (cells[index] === '-') return '-';
      const suffix = cells[index].slice('HH:mm'.length);
      return formatLocalTime(day[prayer].at - Number(suffix) * MINUTE, site.timezone) + suffix;
    });
    expect(actualCells).toEqual(cells);
  });
});

test.each(PUBLISHED_DAYS.filter(({ isManualChoice }) => !isManualChoice))(
  'a fresh install in $city follows $publisher',
  async ({ site: { lat, lng, timezone }, settings }) => {
    const locality = await namePosition({ lat, lng }, timezone);
    const { methodId, asrSchool } = createCalculator(locality, DEFAULT_SETTINGS);
    expect({ method: methodId, asrSchool }).toEqual(settings);
  },
);

test('only the methods with no publisher lack published days', () => {
  const testedIds = PUBLISHED_DAYS.map(({ settings }) => settings.method);
  expect(METHOD_IDS.filter((id) => !testedIds.includes(id))).toEqual(['France', 'Custom']);
});

test.each([
  ['France', 'MWL', [0, 0, 4, 0, 3, 0]],
  ['Islamabad', 'Pakistan', [0, 0, 0, 0, 3, 0]],
])('%s differs from %s by %j minutes', (method, baseMethod, expected) => {
  const baseDay = calculateDay(PARIS, { method: baseMethod });
  expect(listDifferences(calculateDay(PARIS, { method }), baseDay)).toEqual(expected);
});

describe('elevation', () => {
  const AMMAN = { lat: 31.95, lng: 35.91, timezone: 'Asia/Amman', country: 'JO' };

  function measureElevationEffect(method, elevation) {
    return listDifferences(
      calculateDay({ ...AMMAN, elevation }, { method }),
      calculateDay({ ...AMMAN, elevation: 0 }, { method }),
    );
  }

  test('moves the times of only four methods', () => {
    expect(METHOD_IDS.filter((id) => measureElevationEffect(id, 2000).some(Boolean))).toEqual([
      'Indonesia',
      'Morocco',
      'Tunisia',
      'Jordan',
    ]);
  });

  test.each([
    [519, [0, 0, 0, 0, 0, 0]],
    [520, [0, -4, 0, 0, 4, 0]],
  ])("of %d m moves Kemenag's times by %j", (elevation, expected) => {
    expect(measureElevationEffect('Indonesia', elevation)).toEqual(expected);
  });

  test.each([-233, -9999])('of %d m counts as sea level', (elevation) => {
    expect(measureElevationEffect('Jordan', elevation)).toEqual([0, 0, 0, 0, 0, 0]);
  });
});
