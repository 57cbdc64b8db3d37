import type { ReactNode } from 'react';
import { CurrentMosque } from '@/components/mosque/CurrentMosque';
import { RemoveMosqueRow } from '@/components/mosque/RemoveMosqueRow';
import { PlaceLimitBanner } from '@/components/place/PlaceLimitBanner';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useRecord } from '@/contexts/ServicesContext';
import { canKeepPlace } from '@/domain/places/savedPlaces';

export default function MosqueScreen({ navigation }: ScreenProps<'Mosque'>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { place } = usePlace();
  const isAtLimit = !canKeepPlace(useRecord('places'), place);
  return (
    <Screen title={t('mosque.title')} onBack={navigation.goBack}>
      {isAtLimit && <PlaceLimitBanner />}
      {place.mosque ? (
        <CurrentMosque times={place.mosque.times} />
      ) : (
        <Notice icon="mosque" body={t('mosque.intro', { place: localization.place(place) })} />
      )}
      <Section note={t('mosque.privacy')}>
        <Row
          icon="pencil-outline"
          title={t('mosque.match.title')}
          subtitle={t('mosque.match.subtitle')}
          disabled={isAtLimit}
          onPress={() => navigation.navigate('MosqueMatch')}
        />
        <Row
          icon="file-table-outline"
          title={t('mosque.import.title')}
          subtitle={t('mosque.import.subtitle')}
          disabled={isAtLimit}
          onPress={() => navigation.navigate('MosqueImport')}
        />
      </Section>
      {place.mosque && (
        <Section>
          <RemoveMosqueRow />
        </Section>
      )}
    </Screen>
  );
}
