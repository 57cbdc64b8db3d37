import { type ReactNode, useState } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useServices, useSetting } from '@/contexts/ServicesContext';
import { AUTOMATIC, getAutomaticMethod } from '@/domain/prayer/conventions';
import { updateSettings } from '@/services/actions/settings';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

/** Offers the local method when the Place moves to another country under an explicit method. */
export function MethodOffer(): ReactNode {
  const { store } = useServices();
  const { t } = useLocalization();
  const { place } = usePlace();
  const method = useSetting('method');
  const [answeredCountry, setAnsweredCountry] = useState(place.country);
  if (place.country === answeredCountry) return null;

  const closeOffer = (): void => setAnsweredCountry(place.country);
  const localMethod = getAutomaticMethod(place);
  if (method === AUTOMATIC || method === localMethod) {
    closeOffer();
    return null;
  }

  const names = { local: t(`methods.${localMethod}`), current: t(`methods.${method}`) };
  return (
    <Dialog
      title={t('travel.methodTitle')}
      body={t('travel.methodBody', names)}
      closeLabel={t('travel.keepMethod', { method: names.current })}
      onClose={closeOffer}
    >
      <Button
        isSingleUse
        label={t('travel.useMethod', { method: names.local })}
        onPress={() => updateSettings(store, { method: AUTOMATIC })}
      />
    </Dialog>
  );
}
