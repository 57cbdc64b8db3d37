import { type ReactNode, useSyncExternalStore } from 'react';
import { useCore } from '@/contexts/CoreContext';
import { useWording } from '@/contexts/WordingContext';
import { Banner } from './Banner';

export function StoreBanner(): ReactNode {
  const { store } = useCore();
  const { t } = useWording();
  const trouble = useSyncExternalStore(store.subscribe, store.trouble);
  if (!trouble) return null;
  const remedy =
    trouble === 'damaged'
      ? { label: t('store.useDefaults'), onPress: store.replaceDamaged }
      : { label: t('common.retry'), onPress: store.retry };
  return <Banner message={t(`store.${trouble}`)} actions={[remedy]} />;
}
