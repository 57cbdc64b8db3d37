import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { getOccasion } from '@/domain/adhkar/dhikr';
import { ADHKAR } from '@/services/adhkar/catalog';

const OCCASION_ICONS = {
  afterAthan: 'bullhorn-outline',
  breakingFast: 'cup-water',
  afterWudu: 'water-outline',
  leavingHome: 'home-export-outline',
  enteringMosque: 'mosque',
  leavingMosque: 'door-open',
  distress: 'heart-outline',
  inTheNight: 'weather-night',
} as const;

export default function EverydayDuasScreen({ navigation }: ScreenProps<'EverydayDuas'>): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('adhkar.categories.general')} onBack={navigation.goBack}>
      <Section>
        {ADHKAR.map((dhikr) => {
          const occasion = getOccasion(dhikr);
          return (
            occasion && (
              <Row
                key={dhikr.id}
                icon={OCCASION_ICONS[occasion]}
                title={t(`adhkar.when.${occasion}`)}
                onPress={() => navigation.navigate('Dua', { dhikrId: dhikr.id })}
              />
            )
          );
        })}
      </Section>
    </Screen>
  );
}
