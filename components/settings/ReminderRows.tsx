import type { ReactNode } from 'react';
import { CATEGORY_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { RemindedCategory } from '@/domain/alerts/reasons';
import { addMinutes, wallTimeOf } from '@/domain/time/timeOfDay';
import { useSettings } from '@/hooks/useSettings';
import { StepperRow } from '../ui/StepperRow';
import { SwitchRow } from '../ui/SwitchRow';

const FIRST_TIME = { morning: '07:00', evening: '17:00' } as const;

/** The stepper gives a move from the present time, which has no ends: it goes round the clock. */
const MOVE = { min: -5, max: 5, step: 5 } as const;

export function ReminderRows({ category }: { category: RemindedCategory }): ReactNode {
  const { t, wallTime } = useLocalization();
  const [settings, change] = useSettings();
  const setting = `${category}Reminder` as const;
  const time = settings[setting];
  const title = t(`adhkar.reminder.${category}`);
  return (
    <>
      <SwitchRow
        icon={CATEGORY_ICONS[category]}
        title={title}
        on={time !== null}
        onChange={(on) => change({ [setting]: on ? FIRST_TIME[category] : null })}
      />
      {time !== null && (
        <StepperRow
          icon="clock-outline"
          title={t('settings.reminderTime')}
          name={title}
          value={0}
          range={MOVE}
          format={() => wallTime(wallTimeOf(time))}
          onChange={(minutes) => change({ [setting]: addMinutes(time, minutes) })}
        />
      )}
    </>
  );
}
