import type { ReactNode } from 'react';
import { PRAYER_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { CUSTOM_ANGLE } from '@/domain/prayer/methods';
import { useSettings } from '@/hooks/useSettings';
import { StepperRow } from '../ui/StepperRow';

const ANGLES = [
  ['customFajrAngle', PRAYER_ICONS.fajr],
  ['customIshaAngle', PRAYER_ICONS.isha],
] as const;

export function CustomAngleRows(): ReactNode {
  const { t, leftToRight } = useLocalization();
  const [settings, change] = useSettings();
  return ANGLES.map(([angle, icon]) => (
    <StepperRow
      key={angle}
      icon={icon}
      title={t(`calculation.${angle}`)}
      value={settings[angle]}
      range={CUSTOM_ANGLE}
      format={(degrees) => leftToRight(`${degrees}°`)}
      onChange={(degrees) => change({ [angle]: degrees })}
    />
  ));
}
