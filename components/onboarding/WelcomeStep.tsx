import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices, useSetting } from '@/contexts/ServicesContext';
import { LANGUAGES } from '@/domain/language';
import { LANGUAGE_NAMES } from '@/locales/fixed';
import { updateSettings } from '@/services/actions/settings';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { SunPathPicture } from './SunPathPicture';

export function WelcomeStep(): ReactNode {
  const { store } = useServices();
  const { t } = useLocalization();
  return (
    <>
      <SunPathPicture />
      <Text kind="heading" centred maxFontSizeMultiplier={1.4}>
        {t('app.tagline')}
      </Text>
      <Segmented
        title={t('settings.language')}
        columnCount={3}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={useSetting('language')}
        onChange={(language) => updateSettings(store, { language })}
      />
    </>
  );
}
