import type { ReactNode } from 'react';
import { LanguageList } from '@/components/settings/LanguageList';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { useWording } from '@/contexts/WordingContext';

export default function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactNode {
  const { t } = useWording();
  return (
    <Screen title={t('settings.language')} onBack={navigation.goBack}>
      <LanguageList />
    </Screen>
  );
}
