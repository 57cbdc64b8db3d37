import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { CONTENT, RADIUS, SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { usePalette } from '@/contexts/ThemeContext';
import { listFastTimeNames } from '@/domain/calendar/fast';
import type { Ramadan } from '@/domain/calendar/hijriCalendar';
import { type CivilDate, daysFrom } from '@/domain/time/civilDate';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { SectionTitle } from '../ui/SectionTitle';
import { TimetableDay } from './TimetableDay';
import { TimetableRow } from './TimetableRow';

interface Props extends PropsWithChildren {
  ramadan: Ramadan;
  today: CivilDate;
}

function ColumnHeader(): ReactElement {
  const { t } = useLocalization();
  const { ground, tint } = usePalette();
  const names = listFastTimeNames(usePlace().place.country);
  return (
    <View aria-hidden style={{ backgroundColor: ground }}>
      <TimetableRow
        title={t('ramadan.dayColumn')}
        cells={names.map((name) => t(`ramadan.${name}`))}
        maxFontScale={1.5}
        isBold
        style={[styles.columnHeader, { backgroundColor: tint }]}
      />
    </View>
  );
}

/**
 * A scrolling list of `children` followed by the timetable. It has 30 rows unless 29 days were
 * announced. The rows start off screen, so they are mounted in small batches after the first frame.
 */
export function RamadanTimetable({ ramadan, today, children }: Props): ReactNode {
  const { t } = useLocalization();
  const rowCount = useHijriCalendar().getAnnouncement(ramadan.year)?.dayCount ?? 30;
  return (
    <SectionList
      sections={[{ data: daysFrom(ramadan.start, rowCount) }]}
      keyExtractor={(date) => date}
      stickySectionHeadersEnabled
      initialNumToRender={2}
      maxToRenderPerBatch={4}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.listHeader}
      ListHeaderComponent={
        <>
          {children}
          <SectionTitle title={t('ramadan.timetable', { year: ramadan.year })} />
        </>
      }
      renderSectionHeader={() => <ColumnHeader />}
      renderItem={({ item: date, index }) => (
        <TimetableDay
          date={date}
          dayNumber={index + 1}
          isToday={date === today}
          isConditional={index >= ramadan.dayCount}
          isLast={index === rowCount - 1}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT, gap: 0 },
  listHeader: { gap: SPACE.lg, paddingBottom: SPACE.sm },
  columnHeader: {
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
  },
});
