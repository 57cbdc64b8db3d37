import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { usePalette } from '@/contexts/ThemeContext';
import type { MethodChoice } from '@/domain/prayer/conventions';
import { createTimetable } from '@/domain/prayer/timetable';
import type { CivilDate } from '@/domain/time/civilDate';
import { useChoiceName } from '@/hooks/useChoiceName';
import { useMethodDescription } from '@/hooks/useMethodDescription';
import { useSettings } from '@/hooks/useSettings';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CustomAngleRows } from './CustomAngleRows';

const PREVIEW_PRAYERS = ['fajr', 'maghrib', 'isha'] as const;
const NO_BREAK_SPACE = '\u00A0';

interface Props {
  method: MethodChoice;
  date: CivilDate;
}

/** The times that `method` gives on `date`, with the user's adjustments and without a mosque's. */
function usePreviewText({ method, date }: Props): string {
  const { t, prayerTime } = useLocalization();
  const { place } = usePlace();
  const [{ asrSchool, highLatRule, customFajrAngle, customIshaAngle }] = useSettings();
  return useMemo(() => {
    const settings = { method, asrSchool, highLatRule, customFajrAngle, customIshaAngle };
    const day = createTimetable({ ...place, mosque: null }, settings).day(date);
    return PREVIEW_PRAYERS.map((prayer) => {
      const text = `${t(`prayers.${prayer}`)} ${prayerTime(day[prayer], place.timezone)}`;
      return text.replaceAll(' ', NO_BREAK_SPACE);
    }).join(' · ');
  }, [
    method,
    asrSchool,
    highLatRule,
    customFajrAngle,
    customIshaAngle,
    place,
    date,
    t,
    prayerTime,
  ]);
}

export const MethodRow = memo(function MethodRow({ method, date }: Props): ReactNode {
  const { primary, secondary } = usePalette();
  const [settings, change] = useSettings();
  const getName = useChoiceName('method');
  const describeMethod = useMethodDescription();
  const previewText = usePreviewText({ method, date });
  const chosen = method === settings.method;
  return (
    <Card flush style={styles.card}>
      <Touchable
        role="radio"
        aria-checked={chosen}
        onPress={() => change({ method })}
        style={styles.row}
      >
        <View style={styles.heading}>
          <Text kind="label" style={styles.title}>
            {getName(method)}
          </Text>
          <Icon
            name={chosen ? 'check-circle' : 'circle-outline'}
            size={24}
            color={chosen ? primary : secondary}
          />
        </View>
        <Text kind="caption" color={primary} style={styles.times}>
          {previewText}
        </Text>
        <Text kind="caption">{describeMethod(method)}</Text>
      </Touchable>
      {chosen && method === 'Custom' && <CustomAngleRows />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.sm },
  row: { padding: SPACE.md, gap: SPACE.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
  times: { fontWeight: '600' },
});
