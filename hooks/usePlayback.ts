import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Playback } from '@/services/audio/SoundPlayer';

interface Player {
  /** The sound that is playing. */
  playing: string | null;
  play(playback: Omit<Playback, 'onEnd'>): void;
  stop(): void;
}

/** A screen's own sound, which stops when the screen is left. */
export function usePlayback(): Player {
  const { player } = useServices();
  const [playing, setPlaying] = useState<string | null>(null);
  const stopper = useRef<() => void>(undefined);

  const stop = useCallback(() => stopper.current?.(), []);
  const play = useCallback<Player['play']>(
    (playback) => {
      stopper.current = player.play({ ...playback, onEnd: () => setPlaying(null) });
      setPlaying(playback.file);
    },
    [player],
  );
  useFocusEffect(useCallback(() => stop, [stop]));
  return { playing, play, stop };
}
