import { type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { CONTENT, SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { type Khatma, listFinishedPlans } from '@/domain/khatma/khatma';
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
  const finishedPlans = useMemo(() => listFinishedPlans(khatma), [khatma]);
  return (
    <FlatList
      data={finishedPlans}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={3}
      contentContainerStyle={[CONTENT, styles.list]}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {children}
          {finishedPlans.length > 0 && <SectionTitle title={t('khatma.history')} />}
        </>
      }
      renderItem={({ item }) => (
        <Card flush>
          <Row
            icon="check-decagram-outline"
            title={t('khatma.finishedOn', { date: date(item.finishedOn) })}
            subtitle={t('units.days', { count: item.dayCount })}
          />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm }, header: { gap: SPACE.lg } });
