import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CATEGORY_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { DhikrCategory } from '@/domain/adhkar/dhikr';
import { useAdhkar } from '@/hooks/useAdhkar';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

export function CategoryCard({ category }: { category: DhikrCategory }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { adhkar, remaining } = useAdhkar(category);
  return (
    <Card flush>
      <Row
        icon={remaining.length === 0 ? 'check-circle' : CATEGORY_ICONS[category]}
        title={t(`adhkar.categories.${category}`)}
        subtitle={t('adhkar.progress', {
          done: adhkar.length - remaining.length,
          total: adhkar.length,
        })}
        onPress={() => navigation.navigate('AdhkarReader', { category })}
      />
    </Card>
  );
}
