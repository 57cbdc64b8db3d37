import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT, SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlatformUi } from '@/contexts/PlatformContext';
import type { Round } from '@/domain/adhkar/round';
import { useReader } from '@/hooks/useReader';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Counter } from './Counter';
import { DhikrCard } from './DhikrCard';

interface Props {
  title: string;
  round: Round;
  onInput(): void;
  onClose(): void;
}

export function RoundReader({ title, round, onInput, onClose }: Props): ReactNode {
  const { t } = useLocalization();
  const { ScrollView } = usePlatformUi();
  const reader = useReader(round, onInput);
  const { index, finishedCount, showDhikr } = reader;
  const dhikr = round.adhkar[index];
  const total = round.adhkar.length;
  return (
    <Screen
      title={title}
      onBack={onClose}
      aside={
        <IconButton
          icon="restore"
          label={t('adhkar.reset')}
          disabled={!reader.canReset}
          onPress={reader.resetCounts}
        />
      }
      scrolls={false}
      footer={
        dhikr && (
          <>
            {reader.canUndoReset && (
              <Banner
                icon="restore"
                message={t('adhkar.wasReset')}
                actions={[{ label: t('common.undo'), onPress: reader.undoReset }]}
              />
            )}
            <View style={styles.controls}>
              <IconButton
                tinted
                icon="back"
                label={t('common.previous')}
                disabled={index === 0}
                onPress={() => showDhikr(index - 1)}
              />
              <Counter done={reader.count} total={dhikr.repeat} onPress={reader.incrementCount} />
              <IconButton
                tinted
                icon="onward"
                label={t('common.next')}
                disabled={index === total - 1 && finishedCount < total}
                onPress={() => showDhikr(index + 1)}
              />
            </View>
          </>
        )
      }
    >
      {/* Keyed, so that each dhikr starts at its first line. */}
      <ScrollView key={index} contentContainerStyle={CONTENT}>
        <ProgressBar
          share={finishedCount / total}
          label={t('adhkar.progress', { done: finishedCount, total })}
        />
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
            <Button label={t('common.continue')} onPress={onClose} />
            <Button
              look="plain"
              label={t('common.previous')}
              onPress={() => showDhikr(total - 1)}
            />
          </Notice>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginTop: SPACE.xs },
});
