import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { City, Gazetteer } from '@/domain/places/cities';
import { searchCities } from '@/domain/places/citySearch';
import { Banner } from '../ui/Banner';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

interface Props {
  cities: Gazetteer;
  query: string;
  onPick(city: City): void;
}

export function CityResults({ cities, query, onPick }: Props): ReactNode {
  const { t, language, list, place } = useLocalization();
  const found = searchCities(cities, query);
  if (found.length === 0) return <Banner icon="map-search-outline" message={t('place.noMatch')} />;
  return (
    <Section>
      {found.map((city, index) => (
        // Keyed by position, so that a keystroke changes the rows' text and mounts nothing.
        <Row
          key={index}
          title={place(city)}
          subtitle={list([city.region, cities.countries[city.country]?.[language]])}
          onPress={() => onPick(city)}
        />
      ))}
    </Section>
  );
}
