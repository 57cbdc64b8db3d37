import { type ReactNode, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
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
import { useMethodSections } from '@/hooks/useMethodSections';
import { useToday } from '@/hooks/useToday';

/** SectionList counts each section's header and footer too, so this is six rows. */
const INITIAL_CELL_COUNT = 9;

export default function MethodScreen({ navigation }: ScreenProps<'Method'>): ReactNode {
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const { sections, hasMatch } = useMethodSections(query);
  const today = useToday();
  return (
    <Screen title={t('calculation.method')} onBack={navigation.goBack} scrolls={false}>
      <SectionList
        sections={sections}
        keyExtractor={(method) => method}
        renderItem={({ item }) => <MethodRow method={item} date={today} />}
        renderSectionHeader={({ section: { title } }) =>
          title === undefined ? null : (
            <View style={styles.sectionTitle}>
              <SectionTitle title={title} />
            </View>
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
        initialNumToRender={INITIAL_CELL_COUNT}
        maxToRenderPerBatch={4}
        windowSize={3}
        stickySectionHeadersEnabled={false}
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
