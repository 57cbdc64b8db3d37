import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { City, Gazetteer } from '@/domain/places/cities';
import { searchCities } from '@/domain/places/citySearch';
import { Banner } from '../ui/Banner';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { labelCities } from './cityLabels';

interface Props {
  cities: Gazetteer;
  query: string;
  onPick(city: City): void;
}

export function CityResults({ cities, query, onPick }: Props): ReactNode {
  const localization = useLocalization();
  const results = searchCities(cities, query);
  if (results.length === 0)
    return <Banner icon="map-search-outline" message={localization.t('place.noMatch')} />;
  return (
    <Section>
      {labelCities(cities, results, localization).map(({ city, title, subtitle }, index) => (
        // Keyed by position, so that a keystroke changes the rows' text and mounts nothing.
        <Row key={index} title={title} subtitle={subtitle} onPress={() => onPick(city)} />
      ))}
    </Section>
  );
}
