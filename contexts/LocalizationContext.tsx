import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { loadWording, type Wording } from '@/locales/wording';
import { useCore, useSetting } from './CoreContext';
import { requiredContext } from './required';

export const [WordingContext, useWording] = requiredContext<Wording>('Wording');

/** The old language stays up until the new one has loaded, so that no screen loses its state. */
export function WordingProvider({
  initial,
  children,
}: PropsWithChildren<{ initial: Wording }>): ReactNode {
  const { device } = useCore();
  const language = useSetting('language');
  const clock24 = useSetting('clock24');
  const [wording, setWording] = useState(initial);

  useEffect(() => {
    if (wording.language === language && wording.clock24 === clock24) return;
    let wanted = true;
    void loadWording({ language, clock24 }).then((loaded) => wanted && setWording(loaded));
    return () => void (wanted = false);
  }, [wording, language, clock24]);

  useEffect(() => device.setLanguage(wording.language), [device, wording.language]);

  return <WordingContext value={wording}>{children}</WordingContext>;
}
