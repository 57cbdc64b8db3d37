import type { ReactNode } from 'react';
import { DhikrCard } from '@/components/adhkar/DhikrCard';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { getDhikr } from '@/services/adhkar/catalog';

export default function DuaScreen({ navigation, route }: ScreenProps<'Dua'>): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('adhkar.categories.general')} onBack={navigation.goBack}>
      <DhikrCard dhikr={getDhikr(route.params.dhikrId)} />
    </Screen>
  );
}
