import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { type Instant, MINUTE } from '@/domain/time/instant';

/**
 * The time, cut to a whole `period`. It ticks only while the screen shows. Prayer times are whole
 * minutes, so only a clock or a countdown needs seconds.
 */
export function useNow(period = MINUTE): Instant {
  const { clock, device } = useServices();
  const navigation = useNavigation();

  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function tick(): void {
        clearTimeout(timer);
        if (!navigation.isFocused() || !device.isForeground()) return;
        timer = setTimeout(tick, period - (clock.now() % period));
        onTick();
      }
      const subscriptions = [
        navigation.addListener('focus', tick),
        device.onForegroundChange(tick),
        clock.onJump(tick),
      ];
      tick();
      return () => {
        clearTimeout(timer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
    [clock, device, navigation, period],
  );

  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / period) * period);
}
