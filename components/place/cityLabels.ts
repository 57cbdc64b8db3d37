import { type City, type Gazetteer, getCity, getRegion } from '@/domain/places/cities';
import { formatPosition } from '@/domain/places/coordinates';
import type { Localization } from '@/locales/localization';

interface CityLabel {
  city: City;
  title: string;
  subtitle: string;
}

function createLabel(cities: Gazetteer, city: City, localization: Localization): CityLabel {
  const { t, language, list, place } = localization;
  const landmarkIndex = cities.landmarks[city.index];
  const region = getRegion(cities, city);
  const subtitle = list([
    landmarkIndex !== undefined &&
      t('place.near', { place: place(getCity(cities, landmarkIndex)) }),
    region.localNames[language] ?? region.name,
    cities.countries[city.country]?.names[language],
  ]);
  return { city, title: place(city), subtitle };
}

/** Labels each of `results`, and adds coordinates to any two labels that would read the same. */
export function labelCities(
  cities: Gazetteer,
  results: City[],
  localization: Localization,
): CityLabel[] {
  const labels = results.map((city) => createLabel(cities, city, localization));
  return labels.map((label) => {
    const hasDuplicate = labels.some(
      (other) =>
        other !== label && other.title === label.title && other.subtitle === label.subtitle,
    );
    if (!hasDuplicate) return label;
    const coordinates = localization.leftToRight(formatPosition(label.city));
    return { ...label, subtitle: `${label.subtitle} (${coordinates})` };
  });
}
