import { type ReactNode, useCallback } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CoreContext } from '@/contexts/CoreContext';
import { PlaceProvider } from '@/contexts/PlaceContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { WordingProvider } from '@/contexts/WordingContext';
import { useLoaded } from '@/hooks/useLoaded';
import { coreOf } from '@/services/core';
import type { Services } from '@/services/Services';
import { Navigation } from './Navigation';
import { start } from './start';

export function Mizwala({ services }: { services: Services }): ReactNode {
  const core = coreOf(services);
  const wording = useLoaded(useCallback(() => start(core), [core]));
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {wording && (
        <CoreContext value={core}>
          <ThemeProvider>
            <WordingProvider initial={wording}>
              <PlaceProvider>
                <Navigation />
              </PlaceProvider>
            </WordingProvider>
          </ThemeProvider>
        </CoreContext>
      )}
    </SafeAreaProvider>
  );
}
