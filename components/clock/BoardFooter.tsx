import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BOARD } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { haveSameOffset } from '@/domain/places/travel';
import { formatZoneName } from '@/domain/places/zoneNames';
import { isEstimated } from '@/domain/prayer/timetable';
import { useAlertStatus } from '@/hooks/useAlertStatus';
import { useAlertStatusText } from '@/hooks/useAlertStatusText';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import type { PrayerSchedule } from '@/hooks/usePrayerSchedule';
import { useTimesSource } from '@/hooks/useTimesSource';
import { Text } from '../ui/Text';

export function BoardFooter({
  schedule: { now, today, rows },
}: {
  schedule: PrayerSchedule;
}): ReactNode {
  const { t, place: formatPlace, isolateName } = useLocalization();
  const { place } = usePlace();
  const deviceZone = useDeviceLocale('zone');
  const timesSource = useTimesSource(today);
  const coverage = useAlertStatusText().formatCoverage(useAlertStatus());
  // The town's name is translated, which an IANA name is not.
  const zoneName =
    place.name === ''
      ? isolateName(formatZoneName(place.timezone))
      : formatPlace({ ...place, label: null });
  const lines = [
    Object.values(rows).some(isEstimated) && `≈ ${t('home.estimated')}`,
    !haveSameOffset(place.timezone, deviceZone, now) && t('home.zone', { zone: zoneName }),
    [timesSource, coverage].filter(Boolean).join(' · '),
  ];
  return lines
    .filter((line) => line !== false)
    .map((line, index) => (
      <Text key={index} centred color={BOARD.secondary} style={styles.line}>
        {line}
      </Text>
    ));
}

const styles = StyleSheet.create({ line: { fontSize: 12 } });
