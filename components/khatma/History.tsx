import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { CONTENT, SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { finishedPlans, type Khatma } from '@/domain/khatma/khatma';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { SectionTitle } from '../ui/SectionTitle';

/** Completed plans, newest first, in a list that scrolls together with the children above it. */
export function History({
  khatma,
  children,
}: {
  khatma: Khatma;
  children: ReactElement;
}): ReactNode {
  const { t, date } = useLocalization();
  const finished = finishedPlans(khatma);
  return (
    <FlatList
      data={finished}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={3}
      contentContainerStyle={[CONTENT, styles.list]}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {children}
          {finished.length > 0 && <SectionTitle title={t('khatma.history')} />}
        </>
      }
      renderItem={({ item }) => (
        <Card flush>
          <Row
            icon="check-decagram-outline"
            title={t('khatma.finishedOn', { date: date(item.finishedOn) })}
            subtitle={t('units.days', { count: item.days })}
          />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm }, header: { gap: SPACE.lg } });
