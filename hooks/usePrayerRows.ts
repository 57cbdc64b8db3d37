import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useRecord } from '@/contexts/ServicesContext';
import type { AlertMode } from '@/domain/alerts/preferences';
import { type Prayer, PRAYERS } from '@/domain/prayer/prayers';
import { isEstimated, type PrayerTime } from '@/domain/prayer/timetable';
import { weekdayOf } from '@/domain/time/civilDate';
import { dateAt, wallTimeAt } from '@/domain/time/zone';
import { useHijriCalendar } from './useHijriCalendar';
import type { PrayerSchedule } from './usePrayerSchedule';

/** Holds only primitives, so that a row whose content is unchanged does not render again. */
export interface PrayerRowContent {
  prayer: Prayer;
  mode: AlertMode;
  digits: string;
  period: string | null;
  notes: string;
  congregationTime: string | null;
  accessibleName: string;
  isCurrent: boolean;
  isNext: boolean;
  isEstimated: boolean;
}

const FRIDAY = 5;

export function usePrayerRows({
  rows,
  current,
  next,
  today,
  now,
}: PrayerSchedule): PrayerRowContent[] {
  const localization = useLocalization();
  const { t } = localization;
  const { place, timetable } = usePlace();
  const { zone } = timetable;
  const alerts = useRecord('prayerAlerts');
  const calendar = useHijriCalendar();

  function listNotes({ prayer, date, at }: PrayerTime): string[] {
    const isCurrent = prayer === current?.prayer;
    const adjustment = place.adjustments[prayer];
    const notes = [
      isCurrent && t('home.now'),
      isCurrent &&
        prayer === 'fajr' &&
        t('home.ends', { time: localization.time(timetable.day(current.date).sunrise.at, zone) }),
      prayer === 'dhuhr' && weekdayOf(date) === FRIDAY && t('home.jumuah'),
      prayer === 'maghrib' && calendar.isRamadan(date) && t('ramadan.iftar'),
      date > today && dateAt(at, zone) > today && t('common.tomorrow'),
      dateAt(at, zone) > date && t('home.afterMidnight'),
      adjustment !== 0 && t('home.adjusted', { minutes: localization.signed(adjustment) }),
    ];
    return notes.filter((note) => note !== false);
  }

  return PRAYERS.map((prayer) => {
    const time = rows[prayer];
    const { mode } = alerts[prayer];
    const isNext = time === next;
    const notes = listNotes(time);
    const congregationTime =
      time.congregationAt === null
        ? null
        : t('home.congregation', { time: localization.time(time.congregationAt, zone) });
    const accessibleName = localization.list([
      t('home.row', {
        prayer: t(`prayers.${prayer}`),
        time: localization.time(time.at, zone),
        mode: t(`prayerAlert.${mode}`),
      }),
      isEstimated(time) && t('home.estimated'),
      ...notes,
      congregationTime,
      isNext && t('home.rowNext', { time: localization.duration(time.at - now) }),
    ]);
    return {
      ...localization.face(wallTimeAt(time.at, zone)),
      prayer,
      mode,
      notes: notes.join(' · '),
      congregationTime,
      accessibleName,
      isCurrent: prayer === current?.prayer,
      isNext,
      isEstimated: isEstimated(time),
    };
  });
}
