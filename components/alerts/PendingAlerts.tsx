import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { dateAt } from '@/domain/time/zone';
import type { AlertStatus } from '@/services/alerts/alarmSync';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function PendingAlerts({
  pending,
}: {
  pending: NonNullable<AlertStatus['pending']>;
}): ReactNode {
  const { t, shortDate, time } = useLocalization();
  const { zone } = usePlace().timetable;
  return (
    <Section title={`${t('health.pending')} (${pending.length})`}>
      {pending.map(({ id, kind, title, fireAt }) => (
        <View key={id} accessible style={styles.alert}>
          <Text style={styles.title}>
            {title ?? t(kind === 'test' ? 'health.test' : 'prayerAlert.alert')}
          </Text>
          <Text kind="secondary">{`${shortDate(dateAt(fireAt, zone))} · ${time(fireAt, zone)}`}</Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    padding: SPACE.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
