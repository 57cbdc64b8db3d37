import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { CategoryCard } from '@/components/adhkar/CategoryCard';
import { EverydayDuasCard } from '@/components/adhkar/EverydayDuasCard';
import { Screen } from '@/components/ui/Screen';
import { CONTENT, SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { DHIKR_CATEGORIES } from '@/domain/adhkar/dhikr';

export default function AdhkarScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('tabs.adhkar')} scrolls={false}>
      <FlatList
        data={DHIKR_CATEGORIES}
        keyExtractor={(category) => category}
        renderItem={({ item }) =>
          item === 'general' ? <EverydayDuasCard /> : <CategoryCard category={item} />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { ...CONTENT, gap: SPACE.md } });
