import { getActivePlace } from '@/domain/places/place';
import { activateLocality, canKeepPlace, removePlace } from '@/domain/places/savedPlaces';
import { LONDON, MAKKAH, moveNorth } from '@/test/support/localities';
import { buildPlace } from '@/test/support/records';

const GPS = { source: 'gps', updatedAt: 1, deviceZone: 'UTC' };
const MANUAL = { ...GPS, source: 'manual' };
const CORRECTED_LONDON = buildPlace(LONDON, { maghrib: -4 });
const BARNET = { ...moveNorth(LONDON, 16), name: 'Barnet' };
const IN_MAKKAH = activateLocality([CORRECTED_LONDON], MAKKAH, GPS);

const listNames = (places) => places.map(({ name }) => name);

test('an adjustment does not follow the user to another Place', () => {
  expect(getActivePlace(IN_MAKKAH).adjustments.maghrib).toBe(0);
});

test('a Place that the user has not changed is replaced', () => {
  expect(listNames(activateLocality([buildPlace(LONDON)], MAKKAH, GPS))).toEqual(['Makkah']);
});

test.each([
  ['adjusted', CORRECTED_LONDON],
  ['saved', buildPlace({ ...LONDON, saved: true })],
  ['renamed', buildPlace({ ...LONDON, label: 'Home' })],
  ['matched to a mosque', buildPlace({ ...LONDON, mosque: { name: 'Central' } })],
])('a Place that was %s is kept', (_, place) => {
  expect(listNames(activateLocality([place], MAKKAH, GPS))).toEqual(['London', 'Makkah']);
});

test.each([
  ['a GPS fix within 25 km', BARNET, GPS],
  ['choosing the same town', LONDON, MANUAL],
])('%s resumes a kept Place with its adjustments', (_, locality, origin) => {
  expect(activateLocality(IN_MAKKAH, locality, origin)).toMatchObject([
    { name: 'London', active: true, adjustments: { maghrib: -4 } },
  ]);
});

test.each([
  ['choosing a neighbouring town', BARNET, MANUAL],
  ['a GPS fix across a border', { ...BARNET, country: 'FR' }, GPS],
])('%s makes a new Place', (_, locality, origin) => {
  expect(listNames(activateLocality(IN_MAKKAH, locality, origin))).toEqual(['London', 'Barnet']);
});

test('a GPS fix does not move a renamed Place', () => {
  const home = buildPlace({ ...LONDON, label: 'Home' });
  expect(activateLocality([home], moveNorth(LONDON, 5), GPS)[0].lat).toBe(LONDON.lat);
});

test.each([
  [19, true],
  [20, false],
])('with %d kept Places canKeepPlace is %s for another', (length, expected) => {
  const keptPlaces = Array.from({ length }, (_, id) => buildPlace({ ...LONDON, id, saved: true }));
  expect(canKeepPlace(keptPlaces, buildPlace(MAKKAH))).toBe(expected);
});

test('removing an inactive Place deletes it', () => {
  expect(listNames(removePlace(IN_MAKKAH, CORRECTED_LONDON.id))).toEqual(['Makkah']);
});

test('removing the active Place resets it and keeps it in use', () => {
  expect(removePlace([CORRECTED_LONDON], CORRECTED_LONDON.id)).toEqual([buildPlace(LONDON)]);
});
