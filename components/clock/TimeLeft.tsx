import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { PrayerSchedule } from '@/hooks/usePrayerSchedule';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Countdown } from './Countdown';

export function TimeLeft({
  schedule: { now, today, previous, next },
}: {
  schedule: PrayerSchedule;
}): ReactNode {
  const { t } = useLocalization();
  return (
    <View aria-hidden style={styles.line}>
      {next.date > today && (
        <Text kind="caption" color={BOARD.secondary}>
          {t('common.tomorrow')}
        </Text>
      )}
      <ProgressBar
        share={(now - previous.at) / (next.at - previous.at)}
        color={BOARD.next}
        style={styles.bar}
      />
      <Countdown to={next.at}>
        {(time) => (
          <Text kind="secondary" color={BOARD.next} style={styles.digits}>
            {t('home.in', { time })}
          </Text>
        )}
      </Countdown>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingTop: SPACE.xs,
  },
  bar: { flexGrow: 1, flexBasis: 40, height: 4, backgroundColor: BOARD.track },
  digits: { fontWeight: '600', fontVariant: ['tabular-nums'] },
});
