import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import type { MethodChoice } from '@/domain/prayer/conventions';
import { createTimetable } from '@/domain/prayer/timetable';
import type { CivilDate } from '@/domain/time/civilDate';
import { useChoiceName } from '@/hooks/useChoiceName';
import { useMethodDescription } from '@/hooks/useMethodDescription';
import { useSettings } from '@/hooks/useSettings';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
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
  const [settings, change] = useSettings();
  const getName = useChoiceName('method');
  const describeMethod = useMethodDescription();
  const previewText = usePreviewText({ method, date });
  const chosen = method === settings.method;
  return (
    <Card flush style={styles.card}>
      <ChoiceRow
        title={getName(method)}
        subtitle={`${previewText}\n${describeMethod(method)}`}
        chosen={chosen}
        onPress={() => change({ method })}
      />
      {chosen && method === 'Custom' && <CustomAngleRows />}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { marginBottom: SPACE.sm } });
