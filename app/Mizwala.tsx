import { type ReactNode, useCallback } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from '@/contexts/ServicesContext';
import { PlaceProvider } from '@/contexts/PlaceContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { LocalizationProvider } from '@/contexts/LocalizationContext';
import { useLoaded } from '@/hooks/useLoaded';
import { getAppServices } from '@/services/appServices';
import type { Services } from '@/services/Services';
import { Navigation } from './Navigation';
import { start } from './start';

export function Mizwala({ services }: { services: Services }): ReactNode {
  const core = getAppServices(services);
  const localization = useLoaded(useCallback(() => start(core), [core]));
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {localization && (
        <ServicesContext value={core}>
          <ThemeProvider>
            <LocalizationProvider initial={localization}>
              <PlaceProvider>
                <Navigation />
              </PlaceProvider>
            </LocalizationProvider>
          </ThemeProvider>
        </ServicesContext>
      )}
    </SafeAreaProvider>
  );
}
