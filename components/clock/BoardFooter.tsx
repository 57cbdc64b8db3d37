import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { isEstimated } from '@/domain/prayer/timetable';
import { offsetAt } from '@/domain/time/zone';
import { useAlertReach } from '@/hooks/useAlertReach';
import type { PrayerSchedule } from '@/hooks/usePrayerSchedule';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { Text } from '../ui/Text';

export function BoardFooter({ schedule: { now, rows } }: { schedule: PrayerSchedule }): ReactNode {
  const { t } = useLocalization();
  const deviceZone = useDeviceLocale('zone');
  const { zone, methodId } = usePlace().timetable;
  const reach = useAlertReach();
  const lines = [
    Object.values(rows).some(isEstimated) && `≈ ${t('home.estimated')}`,
    offsetAt(now, zone) !== offsetAt(now, deviceZone) && t('home.zone', { zone }),
    [t(`methods.${methodId}`), reach].filter(Boolean).join(' · '),
  ];
  return (
    <View style={styles.footer}>
      {lines
        .filter((line) => line !== false)
        .map((line) => (
          <Text key={line} centred color={BOARD.secondary} style={styles.line}>
            {line}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 2, paddingTop: SPACE.sm },
  line: { fontSize: 12 },
});
