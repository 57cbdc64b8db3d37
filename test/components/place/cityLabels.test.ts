import cities from '@/assets/data/cities.json';
import { labelCities } from '@/components/place/cityLabels';
import { searchCities } from '@/domain/places/citySearch';
import { loadLocalization } from '@/locales/localization';

async function getLabels(results, language) {
  return labelCities(cities, results, await loadLocalization({ language, clock24: true }));
}

test('an Arabic result has its name, region and country in Arabic', async () => {
  const [label] = await getLabels(searchCities(cities, 'المحلة'), 'ar');
  expect(label).toMatchObject({ title: 'المحلة الكبرى', subtitle: 'الغربية، مصر' });
});

test('a town with a namesake in its region names a larger city nearby', async () => {
  const [larger, smaller] = await getLabels(searchCities(cities, 'sahiwal'), 'en');
  expect(smaller.subtitle).toBe('Near Sargodha, Punjab, Pakistan');
  expect(larger.subtitle).toBe('Punjab, Pakistan');
});

test('labels that would read the same show their coordinates', async () => {
  const [lahore] = searchCities(cities, 'lahore');
  const labels = await getLabels([lahore, { ...lahore, lat: 30 }], 'en');
  expect(labels.map(({ subtitle }) => subtitle)).toEqual([
    'Punjab, Pakistan (31.56, 74.35)',
    'Punjab, Pakistan (30.00, 74.35)',
  ]);
});
