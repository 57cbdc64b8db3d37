import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices, useSetting } from '@/contexts/ServicesContext';
import { THEMES } from '@/domain/settings';
import { updateSettings } from '@/services/actions/settings';
import { Section } from '../ui/Section';
import { Segmented } from '../ui/Segmented';
import { SwitchRow } from '../ui/SwitchRow';

const THEME_ICONS = {
  system: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-night',
} as const;

export function DisplaySettings(): ReactNode {
  const { store } = useServices();
  const { t } = useLocalization();
  const clock24 = useSetting('clock24');
  const plainNumerals = useSetting('plainNumerals');
  const theme = useSetting('theme');
  return (
    <>
      <Segmented
        title={t('settings.clock')}
        options={[
          { value: false, label: t('settings.clock12') },
          { value: true, label: t('settings.clock24') },
        ]}
        value={clock24}
        onChange={(value) => updateSettings(store, { clock24: value })}
      />
      <Section>
        <SwitchRow
          icon="numeric"
          title={t('settings.plainNumerals')}
          subtitle={t('settings.plainNumeralsHelp')}
          on={plainNumerals}
          onChange={(value) => updateSettings(store, { plainNumerals: value })}
        />
      </Section>
      <Segmented
        title={t('settings.theme')}
        options={THEMES.map((value) => ({
          value,
          label: t(`settings.${value}`),
          icon: THEME_ICONS[value],
        }))}
        value={theme}
        onChange={(value) => updateSettings(store, { theme: value })}
      />
    </>
  );
}
