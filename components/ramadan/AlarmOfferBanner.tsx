import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useRecord, useServices } from '@/contexts/ServicesContext';
import { hasRamadanAlarm } from '@/domain/alerts/preferences';
import { getAlarmOfferId } from '@/domain/calendar/ramadan';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useToday } from '@/hooks/useToday';
import { acceptAlarmOffer } from '@/services/actions/calendar';
import { dismissOffer } from '@/services/actions/settings';
import { Banner } from '../ui/Banner';

/** Offers the Suhoor and Iftar alarms in the week before Ramadan, to a user who has neither on. */
export function AlarmOfferBanner(): ReactNode {
  const { t } = useLocalization();
  const { store } = useServices();
  const hasAlarm = hasRamadanAlarm(useRecord('ramadanAlarm'));
  const dismissedOffers = useRecord('dismissedOffers');
  const offerId = getAlarmOfferId(useHijriCalendar(), useToday());
  if (!offerId || dismissedOffers.includes(offerId) || hasAlarm) return null;
  return (
    <Banner
      icon="alarm"
      message={t('ramadan.offer')}
      actions={[
        { label: t('common.notNow'), onPress: () => dismissOffer(store, offerId) },
        { label: t('ramadan.acceptOffer'), onPress: () => acceptAlarmOffer(store, offerId) },
      ]}
    />
  );
}
