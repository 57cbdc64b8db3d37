import type { ReactNode } from 'react';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useCompass } from '@/hooks/useCompass';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Dial } from './Dial';

export function Compass({ bearing }: { bearing: number }): ReactNode {
  const { t } = useLocalization();
  const { primary } = usePalette();
  const { compass, allow } = useCompass(bearing);

  if (typeof compass === 'string') {
    return (
      <Notice
        icon={compass === 'waiting' ? 'compass-outline' : 'compass-off-outline'}
        body={t(`qibla.${compass}`)}
      >
        {compass === 'denied' && <Button label={t('qibla.allow')} onPress={allow} />}
      </Notice>
    );
  }

  const side = compass.turn > 0 ? 'right' : 'left';
  return (
    <>
      {compass.needsCalibration ? (
        <Banner icon="infinity" message={t('qibla.inaccurate')} />
      ) : (
        <Text
          kind="heading"
          centred
          aria-live="polite"
          color={compass.aligned ? primary : undefined}
        >
          {t(`qibla.${compass.aligned ? 'aligned' : side}`)}
        </Text>
      )}
      <Dial bearing={bearing} facing={compass} />
      <Text kind="caption" centred>
        {t('qibla.calibrate')}
      </Text>
    </>
  );
}
