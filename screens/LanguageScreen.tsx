import type { ReactNode } from 'react';
import { LanguageList } from '@/components/settings/LanguageList';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';

export default function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('settings.language')} onBack={navigation.goBack}>
      <LanguageList />
    </Screen>
  );
}
