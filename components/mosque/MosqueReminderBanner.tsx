import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useRecord, useServices } from '@/contexts/ServicesContext';
import type { MosqueTimes } from '@/domain/mosque/mosque';
import { getMosqueReminder } from '@/domain/mosque/reminder';
import { useToday } from '@/hooks/useToday';
import { confirmMosqueMatch } from '@/services/actions/mosque';
import { dismissOffer } from '@/services/actions/settings';
import { Banner } from '../ui/Banner';

export function MosqueReminderBanner({ times }: { times: MosqueTimes }): ReactNode {
  const navigation = useNavigation();
  const { store } = useServices();
  const { t, date } = useLocalization();
  const { place } = usePlace();
  const today = useToday();
  const dismissedOffers = useRecord('dismissedOffers');
  const reminder = useMemo(() => getMosqueReminder(times, today), [times, today]);
  if (!reminder) return null;

  if (reminder.kind === 'recheck') {
    return (
      <Banner
        icon="mosque"
        message={t('mosque.banner.recheck')}
        actions={[
          {
            label: t('mosque.banner.stillMatches'),
            onPress: () => confirmMosqueMatch(store, place, today),
          },
          { label: t('mosque.banner.update'), onPress: () => navigation.navigate('MosqueMatch') },
        ]}
      />
    );
  }

  const offerId = `mosque:${place.id}:${reminder.kind}:${reminder.date}`;
  if (dismissedOffers.includes(offerId)) return null;
  return (
    <Banner
      icon="mosque"
      message={t(`mosque.banner.${reminder.kind}`, { date: date(reminder.date) })}
      actions={[
        { label: t('common.notNow'), onPress: () => dismissOffer(store, offerId) },
        { label: t('mosque.banner.update'), onPress: () => navigation.navigate('Mosque') },
      ]}
    />
  );
}
