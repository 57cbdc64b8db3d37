import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { addDays } from '@/domain/time/civilDate';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import type { PrayerSchedule } from '@/hooks/usePrayerSchedule';
import { Text } from '../ui/Text';

export function Dates({ schedule: { today, now } }: { schedule: PrayerSchedule }): ReactNode {
  const { t, hijri, fullDate } = useLocalization();
  const calendar = useHijriCalendar();
  const { maghrib } = usePlace().timetable.day(today);
  const hijriDate = calendar.getHijriDate(today);
  const tonightDate = now >= maghrib.at && calendar.getHijriDate(addDays(today, 1));
  return (
    <View style={styles.dates}>
      {hijriDate && (
        <Text kind="label" centred color={BOARD.hijri}>
          {hijri(hijriDate)}
        </Text>
      )}
      <Text kind="secondary" centred color={BOARD.secondary}>
        {fullDate(today)}
      </Text>
      {tonightDate && (
        <Text kind="caption" centred color={BOARD.hijri}>
          {t('home.tonight', { date: hijri(tonightDate) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: SPACE.md,
  },
});
