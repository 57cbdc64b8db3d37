import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { CalculationTopic } from '@/constants/routes';
import { useSetting } from '@/contexts/ServicesContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useChoiceName, useHighLatRuleName } from '@/hooks/useChoiceName';
import { Row } from '../ui/Row';

const ICONS = {
  method: 'angle-acute',
  asrSchool: 'weather-partly-cloudy',
  highLatRule: 'earth',
} as const;

export function CalculationRow({ topic }: { topic: CalculationTopic }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const getChoiceName = useChoiceName(topic);
  const ruleName = useHighLatRuleName();
  const choice = useSetting(topic);
  return (
    <Row
      icon={ICONS[topic]}
      title={t(`calculation.${topic}`)}
      subtitle={topic === 'highLatRule' ? ruleName : getChoiceName(choice)}
      onPress={() =>
        topic === 'method'
          ? navigation.navigate('Method')
          : navigation.navigate('Calculation', { topic })
      }
    />
  );
}
