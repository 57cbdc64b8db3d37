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
  const plainNumerals = useSetting('plainNumerals');
  const [localization, setLocalization] = useState(initial);

  useEffect(() => {
    const isCurrent =
      localization.language === language &&
      localization.clock24 === clock24 &&
      localization.plainNumerals === plainNumerals;
    if (isCurrent) return;
    let isCancelled = false;
    void loadLocalization({ language, clock24, plainNumerals }).then((loaded) => {
      if (!isCancelled) setLocalization(loaded);
    });
    return () => {
      isCancelled = true;
    };
  }, [localization, language, clock24, plainNumerals]);

  useEffect(() => device.setLanguage(localization.language), [device, localization.language]);

  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}
