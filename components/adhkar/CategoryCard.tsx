import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useSyncExternalStore } from 'react';
import { CATEGORY_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import type { DhikrCategory } from '@/domain/adhkar/dhikr';
import { countFinishedAdhkar } from '@/domain/adhkar/progress';
import { useRound } from '@/hooks/useRound';
import { getDhikrCounts } from '@/services/actions/adhkar';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

export function CategoryCard({ category }: { category: DhikrCategory }): ReactNode {
  const navigation = useNavigation();
  const { store } = useServices();
  const { t } = useLocalization();
  const round = useRound({ category });
  // Subscribes to one number, so that a tap in the reader does not re-render the list behind it.
  const finishedCount = useSyncExternalStore(store.subscribe, () =>
    countFinishedAdhkar(round, getDhikrCounts(store, round)),
  );
  const total = round.adhkar.length;
  return (
    <Card flush>
      <Row
        icon={finishedCount === total ? 'check-circle' : CATEGORY_ICONS[category]}
        title={t(`adhkar.categories.${category}`)}
        subtitle={t('adhkar.progress', { done: finishedCount, total })}
        onPress={() => navigation.navigate('AdhkarReader', { category })}
      />
    </Card>
  );
}
