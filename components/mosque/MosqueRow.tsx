import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useMosqueName } from '@/hooks/useMosqueName';
import { Row } from '../ui/Row';

export function MosqueRow(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <Row
      icon="mosque"
      title={t('mosque.title')}
      subtitle={useMosqueName() ?? t('mosque.rowHelp')}
      onPress={() => navigation.navigate('Mosque')}
    />
  );
}
