import type { AlertEvent } from '@/domain/alerts/events';
import { memoize } from '@/domain/memoize';
import type { Place } from '@/domain/places/place';
import type { Prayer } from '@/domain/prayer/prayers';
import type { PrayerTime } from '@/domain/prayer/timetable';
import { MINUTE } from '@/domain/time/instant';
import type { Localization } from '@/locales/localization';

export interface AlertText {
  title: string;
  body: string;
}

/** Memoizes each translation, because a week's plan repeats them seven times or more. */
export function createEventFormatter(
  place: Place,
  localization: Localization,
): (event: AlertEvent) => AlertText {
  const { t } = localization;
  const placeName = localization.place(place);
  const formatPrayer = memoize((prayer: Prayer) => t(`prayers.${prayer}`));
  const formatMinutes = memoize((count: number) => t('units.minutes', { count }));
  const formatPrayerTitle = memoize((prayer: Prayer) => t(`alerts.prayerTitles.${prayer}`));
  const formatSuhoorTitle = memoize((minutes: number) =>
    minutes > 0 ? t('alerts.suhoor', { time: formatMinutes(minutes) }) : t('alerts.suhoorOver'),
  );
  const getCountdownFormatter = memoize((prayer: Prayer) =>
    memoize((minutes: number) =>
      t('alerts.pre', { prayer: formatPrayer(prayer), time: formatMinutes(minutes) }),
    ),
  );
  const formatBody = memoize(
    (time: PrayerTime) =>
      `${formatPrayer(time.prayer)} ${localization.prayerTime(time, place.timezone)} · ${placeName}`,
  );

  return (event) => {
    const getMinutesUntil = (time: PrayerTime): number => (time.at - event.fireAt) / MINUTE;
    switch (event.kind) {
      case 'prayer':
        return { title: formatPrayerTitle(event.time.prayer), body: formatBody(event.time) };
      case 'pre': {
        const title = getCountdownFormatter(event.time.prayer)(getMinutesUntil(event.time));
        return { title, body: formatBody(event.time) };
      }
      case 'suhoor':
        return {
          title: formatSuhoorTitle(getMinutesUntil(event.time)),
          body: formatBody(event.time),
        };
      case 'iftar':
        return { title: t('alerts.iftar'), body: formatBody(event.time) };
      case 'repeat': {
        const isSuhoor = event.source.kind === 'suhoor';
        const title = isSuhoor
          ? formatSuhoorTitle(getMinutesUntil(event.deadline))
          : t('wake.fajr');
        return { title, body: formatBody(event.deadline) };
      }
      case 'dhikr': {
        const body = `${localization.time(event.fireAt, place.timezone)} · ${placeName}`;
        return { title: t(`adhkar.reminder.${event.category}`), body };
      }
      case 'sighting':
        return { title: t(`ramadan.question.${event.question}`), body: t('alerts.sightingBody') };
      case 'renew':
        return { title: t('alerts.renewTitle'), body: t(`alerts.renew.${event.reason}`) };
      case 'travel':
        return {
          title: t('travel.noticeTitle'),
          body: t('travel.zoneChanged', { place: placeName }),
        };
      case 'test':
        return { title: t('health.test'), body: t('athan.testNote') };
    }
  };
}
