import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { CurrentPlayback } from '@/services/audio/playbackController';

export function usePlayback(): CurrentPlayback | null {
  const { playback } = useServices();
  return useSyncExternalStore(playback.subscribe, playback.getCurrent);
}
