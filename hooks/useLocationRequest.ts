import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { LocationFailure, Position } from '@/domain/places/place';

export interface LocationRequest {
  isLocating: boolean;
  /** The last failure. `denied` and `off` clear when the app resumes with location enabled. */
  failure: LocationFailure | undefined;
  requestPosition(): Promise<Position | LocationFailure>;
}

export function useLocationRequest(initialFailure?: LocationFailure): LocationRequest {
  const { positionTracker, location, device } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState(initialFailure);

  useEffect(() => {
    if (failure !== 'denied' && failure !== 'off') return;
    return device.onForegroundChange(async () => {
      if (await location.isEnabled()) setFailure(undefined);
    });
  }, [failure, device, location]);

  async function requestPosition(): Promise<Position | LocationFailure> {
    setFailure(undefined);
    setIsLocating(true);
    const result = await positionTracker.requestPosition();
    setIsLocating(false);
    if (typeof result === 'string') setFailure(result);
    return result;
  }

  return { isLocating, failure, requestPosition };
}
