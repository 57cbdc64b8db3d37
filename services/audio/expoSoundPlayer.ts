import { type AudioMode, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import FALLBACK_TONE from '@/assets/sounds/fallback_tone.mp3';
import { VOICE_FILES } from '@/assets/sounds/voices/files';
import { SECOND } from '@/domain/time/instant';
import type { Playback, SoundPlayer } from './SoundPlayer';

const LOAD_TIMEOUT = 5 * SECOND;
const AWAKE_TAG = 'athan';

/** Every field is given, since the platforms' defaults differ. iOS lets only an unmutable sound play on. */
function modeFor({ occasion }: Playback): AudioMode {
  const byUser = occasion !== 'automatic';
  return {
    playsInSilentMode: byUser,
    shouldPlayInBackground: byUser,
    interruptionMode: 'doNotMix',
    allowsRecording: false,
    allowsBackgroundRecording: false,
    shouldRouteThroughEarpiece: false,
  };
}

function keepAwake(awake: boolean): void {
  // Android refuses while the app has no activity, when there is no screen to keep awake.
  (awake ? activateKeepAwakeAsync : deactivateKeepAwake)(AWAKE_TAG).catch(() => undefined);
}

/** Returns the function that silences and frees the player. */
function open(
  source: number,
  { occasion, title }: Playback,
  onFinish: () => void,
  onError: () => void,
): () => void {
  const player = createAudioPlayer(source);
  const timer = setTimeout(() => player.isLoaded || onError(), LOAD_TIMEOUT);
  let awake = false;
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) onError();
    else if (status.didJustFinish) onFinish();
    // A muted Android phone loads the sound but never plays or finishes it.
    else if (status.playing !== awake) keepAwake((awake = status.playing));
  });
  // Without lock-screen controls Android ends background playback after three minutes.
  if (occasion === 'tapped') player.setActiveForLockScreen(true, { title });
  player.play();

  return () => {
    clearTimeout(timer);
    subscription.remove();
    if (awake) keepAwake(false);
    if (occasion === 'tapped') player.setActiveForLockScreen(false);
    player.pause();
    player.remove();
    player.release();
  };
}

let stopCurrent: (() => void) | undefined;

export const expoSoundPlayer: SoundPlayer = {
  play(playback) {
    stopCurrent?.();
    let close: (() => void) | undefined;

    // The library only pauses in the background, and would resume an old athan on return.
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background' && playback.occasion !== 'tapped') stop();
    });

    function stop(): void {
      if (stopCurrent !== stop) return;
      stopCurrent = undefined;
      leaving.remove();
      close?.();
      playback.onEnd();
    }

    function playFirstOf([source, ...others]: number[]): void {
      if (stopCurrent !== stop) return;
      if (source === undefined) return stop();
      close?.();
      close = undefined;
      try {
        close = open(source, playback, stop, () => playFirstOf(others));
      } catch {
        playFirstOf(others);
      }
    }

    stopCurrent = stop;
    const sources = [VOICE_FILES[playback.file], FALLBACK_TONE].filter((one) => one !== undefined);
    const start = (): void => playFirstOf(sources);
    setAudioModeAsync(modeFor(playback)).then(start, start);
    return stop;
  },
};
