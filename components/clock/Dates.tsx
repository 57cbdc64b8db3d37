import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { useSetting } from '@/contexts/ServicesContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { hijriOf } from '@/domain/calendar/hijri';
import type { PrayerSchedule } from '@/hooks/usePrayerSchedule';
import { Text } from '../ui/Text';

export function Dates({ schedule: { today, now } }: { schedule: PrayerSchedule }): ReactNode {
  const words = useLocalization();
  const hijriOffset = useSetting('hijriOffset');
  const { maghrib } = usePlace().timetable.day(today);
  const hijri = hijriOf(today, hijriOffset);
  const tonight = now >= maghrib.at && hijriOf(today, hijriOffset + 1);
  return (
    <View style={styles.dates}>
      {hijri && (
        <Text kind="label" centred color={BOARD.hijri}>
          {words.hijri(hijri)}
        </Text>
      )}
      <Text kind="secondary" centred color={BOARD.secondary}>
        {words.fullDate(today)}
      </Text>
      {tonight && (
        <Text kind="caption" centred color={BOARD.hijri}>
          {words.t('home.tonight', { date: words.hijri(tonight) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ dates: { gap: 2, paddingVertical: SPACE.md } });
