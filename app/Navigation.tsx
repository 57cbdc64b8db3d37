import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Routes } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { PlaceContext } from '@/contexts/PlaceContext';
import { useServices, useSetting } from '@/contexts/ServicesContext';
import { usePalette } from '@/contexts/ThemeContext';
import { followDeliveries } from '@/services/alerts/deliveries';
import { keepInSync } from '@/services/alerts/keepInSync';
import { watchTravel } from '@/services/location/watchTravel';
import { openAlert } from './openAlert';
import { Screens } from './Screens';

export function Navigation(): ReactNode {
  const services = useServices();
  const { direction } = useLocalization();
  const { dark, ground } = usePalette();
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  const hasPlace = use(PlaceContext) !== null;
  const isOnboarded = useSetting('onboarded') && hasPlace;
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: ground } }),
    [dark, ground],
  );

  useEffect(hideSplash, []);
  useEffect(() => keepInSync(services), [services]);
  useEffect(() => (isOnboarded ? watchTravel(services) : undefined), [services, isOnboarded]);
  // The tap that started the app is delivered only once there is a screen to open.
  useEffect(() => {
    if (!isReady || !isOnboarded) return;
    return followDeliveries(services, (request) =>
      openAlert(navigation, request, services.clock.now()),
    );
  }, [services, navigation, isReady, isOnboarded]);

  return (
    <View style={{ flex: 1, backgroundColor: ground }}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <NavigationContainer
        ref={navigation}
        theme={theme}
        direction={direction}
        onReady={() => setIsReady(true)}
      >
        <Screens isOnboarded={isOnboarded} />
      </NavigationContainer>
    </View>
  );
}
