import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { CalculationTopic } from '@/constants/routes';
import { useSetting } from '@/contexts/ServicesContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useCalculationChoices } from '@/hooks/useCalculationChoices';
import { Row } from '../ui/Row';

const ICONS = {
  method: 'angle-acute',
  asrSchool: 'weather-partly-cloudy',
  highLatRule: 'earth',
} as const;

export function CalculationRow({ topic }: { topic: CalculationTopic }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { nameOf } = useCalculationChoices(topic);
  const { method, methodId } = usePlace().timetable;
  const choice = useSetting(topic);
  return (
    <Row
      icon={ICONS[topic]}
      title={t(`calculation.${topic}`)}
      subtitle={nameOf(topic === 'highLatRule' && method.seasonal ? methodId : choice)}
      onPress={() => navigation.navigate('Calculation', { topic })}
    />
  );
}
