import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useServices } from '@/contexts/ServicesContext';
import type { RamadanAnnouncement } from '@/domain/calendar/hijriCalendar';
import { getSightingQuestion } from '@/domain/calendar/sighting';
import { addDays } from '@/domain/time/civilDate';
import { dateAt } from '@/domain/time/zone';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useNow } from '@/hooks/useNow';
import { setRamadanAnnouncement } from '@/services/actions/calendar';
import { Banner, type BannerAction } from '../ui/Banner';
import { formatRelativeDate } from './formatRelativeDate';

/** Asks what was announced, from Maghrib of 29 Sha'ban or 29 Ramadan until the next Maghrib. */
export function SightingBanner(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { store } = useServices();
  const { timetable } = usePlace();
  const now = useNow();
  const today = dateAt(now, timetable.zone);
  const eveningDate = now >= timetable.day(today).maghrib.at ? today : addDays(today, -1);
  const question = getSightingQuestion(useHijriCalendar(), eveningDate);
  if (!question) return null;

  function createAction(answer: RamadanAnnouncement): BannerAction {
    return {
      label: answer.dayCount
        ? t(`ramadan.days${answer.dayCount}`)
        : formatRelativeDate(localization, answer.start, today),
      onPress: () => setRamadanAnnouncement(store, answer),
    };
  }

  return (
    <Banner
      icon="moon-waning-crescent"
      message={t(`ramadan.question.${question.kind}`)}
      actions={question.answers.map(createAction)}
    />
  );
}
