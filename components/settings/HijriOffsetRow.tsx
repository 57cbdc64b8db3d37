import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { HIJRI_OFFSET, hijriOf } from '@/domain/calendar/hijri';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { StepperRow } from '../ui/StepperRow';

export function HijriOffsetRow(): ReactNode {
  const { t, hijri, signed } = useLocalization();
  const [settings, change] = useSettings();
  const today = hijriOf(useToday(), settings.hijriOffset);
  return (
    <StepperRow
      icon="moon-waning-crescent"
      title={t('settings.hijriOffset')}
      subtitle={today ? hijri(today) : undefined}
      value={settings.hijriOffset}
      range={HIJRI_OFFSET}
      format={signed}
      onChange={(hijriOffset) => change({ hijriOffset })}
    />
  );
}
