import { type ReactNode, useCallback } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LocalizationProvider } from '@/contexts/LocalizationContext';
import { PlaceProvider } from '@/contexts/PlaceContext';
import { PlatformContext, type PlatformUi } from '@/contexts/PlatformContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { WindowProvider } from '@/contexts/WindowContext';
import { useLoaded } from '@/hooks/useLoaded';
import { getAppServices } from '@/services/appServices';
import type { Services } from '@/services/Services';
import { LayoutDirection } from './LayoutDirection';
import { Navigation } from './Navigation';
import { loadInitialState } from './start';

interface Props {
  services: Services;
  platformUi: PlatformUi;
}

export function Mizwala({ services, platformUi }: Props): ReactNode {
  const appServices = getAppServices(services);
  const localization = useLoaded(useCallback(() => loadInitialState(appServices), [appServices]));
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {localization && (
        <ServicesContext value={appServices}>
          <PlatformContext value={platformUi}>
            <WindowProvider>
              <ThemeProvider>
                <LocalizationProvider initial={localization}>
                  <PlaceProvider>
                    <LayoutDirection>
                      <Navigation />
                    </LayoutDirection>
                  </PlaceProvider>
                </LocalizationProvider>
              </ThemeProvider>
            </WindowProvider>
          </PlatformContext>
        </ServicesContext>
      )}
    </SafeAreaProvider>
  );
}
