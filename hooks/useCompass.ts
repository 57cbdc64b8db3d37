import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { usePlace } from '@/contexts/PlaceContext';
import { turnBetween } from '@/domain/places/geometry';
import { declinationAt } from '@/domain/qibla/declination';
import { isAligned } from '@/domain/qibla/qibla';
import type { CompassFailure } from '@/services/location/LocationSource';

export interface Facing {
  /** From true north. It runs on past 360 and below 0, so that the dial never spins back. */
  heading: number;
  /** Degrees still to turn, clockwise being positive. */
  turn: number;
  aligned: boolean;
  needsCalibration: boolean;
}

export type CompassState = Facing | CompassFailure | 'waiting';

/** Runs the sensor only while the screen shows, and ticks once on facing `bearing`. */
export function useCompass(bearing: number): { compass: CompassState; allow(): Promise<void> } {
  const { location, positionTracker, device, clock } = useServices();
  const { place } = usePlace();
  const isForeground = useSyncExternalStore(device.onForegroundChange, device.isForeground);
  const [compass, setCompass] = useState<CompassState>('waiting');
  const [isRequestingPermission, setIsRequestingPermission] = useState(false);

  // A focus effect is cleaned up by an event, so it also ends in a tab that no longer renders.
  useFocusEffect(
    useCallback(() => {
      if (!isForeground || isRequestingPermission) return;
      const declination = declinationAt(place, clock.now());
      let wasAligned = false;
      return location.watchCompass((reading) => {
        if (typeof reading === 'string') return setCompass(reading);
        const north = reading.geographic ?? reading.magnetic + declination;
        const turn = turnBetween(north, bearing);
        const aligned = !reading.needsCalibration && isAligned(turn, wasAligned);
        if (aligned && !wasAligned) device.tick();
        wasAligned = aligned;
        setCompass((last) => {
          const from = typeof last === 'string' ? 0 : last.heading;
          const heading = from + turnBetween(from, north);
          return { heading, turn, aligned, needsCalibration: reading.needsCalibration };
        });
      });
    }, [isForeground, isRequestingPermission, bearing, place, location, device, clock]),
  );

  async function allow(): Promise<void> {
    setIsRequestingPermission(true);
    const isGranted = await location.requestPermission();
    setIsRequestingPermission(false);
    await (isGranted ? positionTracker.refreshPosition() : device.openSettings());
  }

  return { compass, allow };
}
