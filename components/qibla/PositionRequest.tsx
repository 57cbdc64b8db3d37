import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { LocationFailureBanner } from '../place/LocationFailureBanner';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function PositionRequest(): ReactNode {
  const { t } = useLocalization();
  const { requestPosition, isLocating, failure } = useLocationRequest();
  return (
    <>
      <Notice icon="crosshairs-gps" body={t('qibla.needsPosition')}>
        <Button
          label={t(isLocating ? 'place.locating' : 'place.useGps')}
          disabled={isLocating}
          onPress={requestPosition}
        />
      </Notice>
      {failure && <LocationFailureBanner failure={failure} />}
    </>
  );
}
