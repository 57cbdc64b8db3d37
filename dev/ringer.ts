import type { Alert } from '@/services/alerts/AlertScheduler';
import { expoSoundPlayer } from '@/services/audio/expoSoundPlayer';
import type { SoundPlayer } from '@/services/audio/SoundPlayer';

/** Stands in for the phone's silent switch. */
export const ringer = { isSilent: false };

/** Only a wake alarm sounds under Do Not Disturb, and nothing does on a muted iPhone. */
export function isAudible({ sound, isWakeAlarm }: Alert, isDoNotDisturbOn: boolean): boolean {
  return sound.type !== 'none' && !ringer.isSilent && (isWakeAlarm || !isDoNotDisturbOn);
}

export const browserPlayer: SoundPlayer = {
  play(playback) {
    if (ringer.isSilent && playback.occasion === 'alert') {
      playback.onEnd();
      return () => {};
    }
    if (navigator.userActivation.hasBeenActive) return expoSoundPlayer.play(playback);

    // A browser refuses sound until the page has been touched.
    let stopPlayback = playback.onEnd;
    function startPlayback(): void {
      stopPlayback = expoSoundPlayer.play(playback);
    }
    window.addEventListener('pointerup', startPlayback, { once: true });
    return () => {
      window.removeEventListener('pointerup', startPlayback);
      stopPlayback();
    };
  },
};
