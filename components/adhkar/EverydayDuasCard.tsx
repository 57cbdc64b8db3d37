import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CATEGORY_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

export function EverydayDuasCard(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <Card flush>
      <Row
        icon={CATEGORY_ICONS.general}
        title={t('adhkar.categories.general')}
        subtitle={t('adhkar.byOccasion')}
        onPress={() => navigation.navigate('EverydayDuas')}
      />
    </Card>
  );
}
