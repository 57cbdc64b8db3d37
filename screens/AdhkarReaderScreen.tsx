import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Counter } from '@/components/adhkar/Counter';
import { DhikrCard } from '@/components/adhkar/DhikrCard';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CONTENT, SPACE } from '@/constants/layout';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useReader } from '@/hooks/useReader';

export default function AdhkarReaderScreen({
  navigation,
  route,
}: ScreenProps<'AdhkarReader'>): ReactNode {
  const { category, fresh = false } = route.params;
  const { t } = useLocalization();
  const { dhikr, index, total, done, count, tap, turnTo, restart } = useReader(category, fresh);
  return (
    <Screen
      title={t(`adhkar.categories.${category}`)}
      onBack={navigation.goBack}
      aside={<IconButton icon="restore" label={t('adhkar.reset')} onPress={restart} />}
      scrolls={false}
      footer={
        dhikr && (
          <View style={styles.controls}>
            <IconButton
              tinted
              icon="back"
              label={t('common.previous')}
              disabled={index === 0}
              onPress={() => turnTo(index - 1)}
            />
            <Counter done={count} total={dhikr.repeat} onPress={tap} />
            <IconButton
              tinted
              icon="onward"
              label={t('common.next')}
              disabled={index === total - 1 && done < total}
              onPress={() => turnTo(index + 1)}
            />
          </View>
        )
      }
    >
      {/* Keyed, so that each dhikr starts at its first line. */}
      <ScrollView key={index} tabIndex={0} contentContainerStyle={CONTENT}>
        <ProgressBar share={done / total} label={t('adhkar.progress', { done, total })} />
        {dhikr ? (
          <>
            <Text kind="secondary" centred>
              {t('adhkar.position', { number: index + 1, total })}
            </Text>
            <DhikrCard dhikr={dhikr} />
          </>
        ) : (
          <Notice
            icon="check-circle-outline"
            title={t('adhkar.finished')}
            body={t('adhkar.accepted')}
          >
            <Button label={t('common.continue')} onPress={() => navigation.goBack()} />
            <Button look="plain" label={t('common.previous')} onPress={() => turnTo(total - 1)} />
          </Notice>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
