import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import type { Routes } from '@/constants/routes';
import type { Opening } from '@/services/alerts/deliveries';

export function openAlert(
  navigation: NavigationContainerRef<Routes>,
  { alert, play }: Opening,
): void {
  const { opens, fireAt, kind } = alert;
  if (opens.screen === 'athan') {
    navigation.navigate('Athan', {
      prayer: opens.prayer,
      at: fireAt,
      isTest: kind === 'test',
      play,
    });
  } else if (opens.screen === 'adhkar') {
    navigation.dispatch(StackActions.push('AdhkarReader', { category: opens.category }));
  } else {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: opens.screen }));
  }
}
