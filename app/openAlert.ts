import {
  type NavigationContainerRef,
  type NavigationState,
  StackActions,
} from '@react-navigation/native';
import type { Routes } from '@/constants/routes';
import type { Instant } from '@/domain/time/instant';
import type { NavigationRequest } from '@/services/alerts/deliveries';

type StackRoute = NavigationState['routes'][number];

/** Screens that can hold unsaved input. */
const FORM_ROUTE_NAMES: readonly string[] = [
  'Coordinates',
  'KhatmaForm',
  'MosqueMatch',
  'MosqueImport',
] satisfies (keyof Routes)[];

/** Opens the alert's destination directly above the tabs and any form that is being edited. */
export function openAlert(
  navigation: NavigationContainerRef<Routes>,
  { alert, keepsAthanScreen }: NavigationRequest,
  now: Instant,
): void {
  const { id: alertId, kind, fireAt, opens } = alert;
  const { category } = opens;
  const rootState = navigation.getRootState();
  const routes = rootState?.routes ?? [];
  const baseRoutes = routes.filter(
    ({ name }) => name === 'Tabs' || FORM_ROUTE_NAMES.includes(name),
  );
  const athanRoutes = routes.filter(({ name }) => name === 'Athan');

  function setTopRoutes(topRoutes: StackRoute[]): void {
    const newRoutes = [...baseRoutes, ...topRoutes];
    navigation.resetRoot({
      ...rootState,
      routes: newRoutes,
      index: newRoutes.length - 1,
    } as NavigationState);
  }

  if (opens.screen === 'athan') {
    if (keepsAthanScreen) return;
    const params: Routes['Athan'] = {
      prayer: opens.prayer,
      at: fireAt,
      alertId,
      isTest: kind === 'test',
      category,
      lastUsedAt: now,
    };
    // A test returns to the screen that sent it. Reusing the route avoids an unmount, which stops playback.
    if (params.isTest) navigation.navigate('Athan', params, { pop: true });
    else setTopRoutes([{ key: 'Athan', ...athanRoutes[0], name: 'Athan', params }]);
  } else if (category) {
    const readerRoute = { key: 'AdhkarReader', name: 'AdhkarReader', params: { category } };
    setTopRoutes([readerRoute, ...(keepsAthanScreen ? athanRoutes : [])]);
  } else if (!keepsAthanScreen) {
    const params = opens.screen === 'ramadan' ? { openedAt: now } : undefined;
    navigation.dispatch(StackActions.popTo('Tabs', { screen: opens.screen, params }));
  }
}
