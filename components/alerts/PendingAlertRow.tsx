import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { dateAt } from '@/domain/time/zone';
import type { PendingAlert } from '@/services/alerts/schedulePlan';
import { Text } from '../ui/Text';

export function PendingAlertRow({
  alert: { kind, title, fireAt },
}: {
  alert: PendingAlert;
}): ReactNode {
  const { t, shortDate, time } = useLocalization();
  const { zone } = usePlace().timetable;
  return (
    <View accessible style={styles.row}>
      <Text>{title ?? t(kind === 'test' ? 'health.test' : 'prayerAlert.alert')}</Text>
      <Text kind="caption">{`${shortDate(dateAt(fireAt, zone))} · ${time(fireAt, zone)}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 2, padding: SPACE.md } });
