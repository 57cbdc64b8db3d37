import type { ReactNode } from 'react';
import { CATEGORY_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlatformUi } from '@/contexts/PlatformContext';
import { useServices, useSetting } from '@/contexts/ServicesContext';
import type { RemindedCategory } from '@/domain/alerts/events';
import { setReminderEnabled, updateSettings } from '@/services/actions/settings';
import { Row } from '../ui/Row';
import { SwitchRow } from '../ui/SwitchRow';

export function ReminderRows({ category }: { category: RemindedCategory }): ReactNode {
  const { TimePicker } = usePlatformUi();
  const { store } = useServices();
  const { t, list } = useLocalization();
  const settingKey = `${category}Reminder` as const;
  const time = useSetting(settingKey);
  const title = t(`adhkar.reminder.${category}`);
  return (
    <>
      <SwitchRow
        icon={CATEGORY_ICONS[category]}
        title={title}
        on={time !== null}
        onChange={(isEnabled) => setReminderEnabled(store, category, isEnabled)}
      />
      {time !== null && (
        <Row icon="clock-outline" title={t('settings.reminderTime')}>
          <TimePicker
            label={list([t('settings.reminderTime'), title])}
            value={time}
            onChange={(value) => updateSettings(store, { [settingKey]: value })}
          />
        </Row>
      )}
    </>
  );
}
