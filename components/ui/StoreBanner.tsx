import { type ReactNode, useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { Banner } from './Banner';

export function StoreBanner(): ReactNode {
  const { store } = useServices();
  const { t } = useLocalization();
  const error = useSyncExternalStore(store.subscribe, store.getStorageError);
  if (!error) return null;
  const action =
    error === 'damaged'
      ? { label: t('store.useDefaults'), onPress: store.replaceDamaged }
      : { label: t('common.retry'), onPress: store.retry };
  return <Banner message={t(`store.${error}`)} actions={[action]} />;
}
