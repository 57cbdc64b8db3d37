import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { Directed } from '@/components/ui/Directed';
import type { Routes } from '@/constants/routes';
import { useServices, useSetting } from '@/contexts/ServicesContext';
import { PlaceContext } from '@/contexts/PlaceContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { followDeliveries } from '@/services/alerts/deliveries';
import { keepInSync } from '@/services/alerts/keepInSync';
import { watchTravel } from '@/services/location/watchTravel';
import { openAlert } from './openAlert';
import { Screens } from './Screens';

export function Navigation(): ReactNode {
  const core = useServices();
  const { t, direction } = useLocalization();
  const { dark, ground } = usePalette();
  const navigation = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  const hasPlace = use(PlaceContext) !== null;
  const settled = useSetting('onboarded') && hasPlace;
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: ground } }),
    [dark, ground],
  );

  useEffect(hideSplash, []);
  useEffect(() => keepInSync(core), [core]);
  useEffect(() => (settled ? watchTravel(core) : undefined), [core, settled]);
  // The tap that started the app waits in the inbox until there is a screen to open.
  useEffect(() => {
    if (ready && settled)
      return followDeliveries(core, (opening) => openAlert(navigation, opening));
  }, [core, navigation, ready, settled]);

  return (
    <Directed direction={direction} style={{ flex: 1, backgroundColor: ground }}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <NavigationContainer
        ref={navigation}
        theme={theme}
        direction={direction}
        documentTitle={{ formatter: () => t('app.name') }}
        onReady={() => setReady(true)}
      >
        <Screens settled={settled} />
      </NavigationContainer>
    </Directed>
  );
}
