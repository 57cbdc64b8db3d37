import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { loadLocalization, type Localization } from '@/locales/localization';
import { useServices, useSetting } from './ServicesContext';
import { requiredContext } from './required';

export const [LocalizationContext, useLocalization] = requiredContext<Localization>('Localization');

/** The old language stays up until the new one has loaded, so that no screen loses its state. */
export function LocalizationProvider({
  initial,
  children,
}: PropsWithChildren<{ initial: Localization }>): ReactNode {
  const { device } = useServices();
  const language = useSetting('language');
  const clock24 = useSetting('clock24');
  const [localization, setLocalization] = useState(initial);

  useEffect(() => {
    if (localization.language === language && localization.clock24 === clock24) return;
    let wanted = true;
    void loadLocalization({ language, clock24 }).then(
      (loaded) => wanted && setLocalization(loaded),
    );
    return () => void (wanted = false);
  }, [localization, language, clock24]);

  useEffect(() => device.setLanguage(localization.language), [device, localization.language]);

  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}
