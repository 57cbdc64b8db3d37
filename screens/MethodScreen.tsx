import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MethodRow } from '@/components/settings/MethodRow';
import { MosqueOverrideBanner } from '@/components/settings/MosqueOverrideBanner';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { COLUMN, SPACE } from '@/constants/layout';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useMethodList } from '@/hooks/useMethodList';
import { useToday } from '@/hooks/useToday';

export default function MethodScreen({ navigation }: ScreenProps<'Method'>): ReactNode {
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const { items, hasMatch } = useMethodList(query);
  const today = useToday();
  return (
    <Screen title={t('calculation.method')} onBack={navigation.goBack} scrolls={false}>
      <FlatList
        data={items}
        keyExtractor={(item) => item}
        renderItem={({ item }) =>
          item === 'nearby' || item === 'elsewhere' ? (
            <View style={styles.sectionTitle}>
              <SectionTitle title={t(`calculation.${item}`)} />
            </View>
          ) : (
            <MethodRow method={item} date={today} />
          )
        }
        ListHeaderComponent={
          <>
            <SearchField
              label={t('calculation.search')}
              hint={t('calculation.searchHint')}
              value={query}
              onChangeText={setQuery}
            />
            <MosqueOverrideBanner />
            {!hasMatch && <Banner icon="magnify" message={t('calculation.noMatch')} />}
          </>
        }
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.lg }]}
        initialNumToRender={7}
        maxToRenderPerBatch={3}
        windowSize={2}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  header: { gap: SPACE.md, marginBottom: SPACE.lg },
  sectionTitle: { paddingVertical: SPACE.sm },
});
