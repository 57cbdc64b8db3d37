import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { LocalizationContext, useLocalization } from '@/contexts/LocalizationContext';
import { PlaceContext, usePlace } from '@/contexts/PlaceContext';
import { ServicesContext, useServices } from '@/contexts/ServicesContext';
import { ThemeContext, usePalette } from '@/contexts/ThemeContext';
import type { AppServices } from '@/services/appServices';
import type { Unsubscribe } from '@/services/listeners';
import { ScreenBoundary } from './ScreenBoundary';

type Subscribe = (listener: () => void) => Unsubscribe;

/** Returns `value` as of the last render in which `isFocused` was true. */
function useLastFocusedValue<T>(value: T, isFocused: boolean): T {
  const [lastValue, setLastValue] = useState(value);
  if (isFocused && value !== lastValue) setLastValue(value);
  return lastValue;
}

/** Returns services whose store and sync notify only while the tab has focus, and when it regains it. */
function useFocusedServices(): AppServices {
  const services = useServices();
  const navigation = useNavigation();
  return useMemo(() => {
    function subscribeWhileFocused(subscribe: Subscribe, listener: () => void): Unsubscribe {
      const subscriptions = [
        subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }
    const { store, sync } = services;
    return {
      ...services,
      store: {
        ...store,
        subscribe: (listener) => subscribeWhileFocused(store.subscribe, () => listener([])),
      },
      sync: { ...sync, subscribe: (listener) => subscribeWhileFocused(sync.subscribe, listener) },
    };
  }, [services, navigation]);
}

/**
 * Withholds every update from a tab without focus, so that it does not render. `freezeOnBlur` does
 * this with Suspense, which React 19.2 retries in a busy loop once several tabs are suspended.
 */
export function TabScene({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const services = useFocusedServices();
  const palette = useLastFocusedValue(usePalette(), isFocused);
  const localization = useLastFocusedValue(useLocalization(), isFocused);
  const place = useLastFocusedValue(usePlace(), isFocused);
  return (
    <ServicesContext value={services}>
      <ThemeContext value={palette}>
        <LocalizationContext value={localization}>
          <PlaceContext value={place}>
            <ScreenBoundary>{children}</ScreenBoundary>
          </PlaceContext>
        </LocalizationContext>
      </ThemeContext>
    </ServicesContext>
  );
}
