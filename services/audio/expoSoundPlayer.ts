import { type AudioMode, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import FALLBACK_TONE from '@/assets/sounds/fallback_tone.mp3';
import { CLIP_SECONDS, VOICE_FILES } from '@/assets/sounds/voices/files';
import { SECOND } from '@/domain/time/instant';
import { TimeoutError } from '../async';
import type { Playback, SoundPlayer } from './SoundPlayer';

const LOAD_TIMEOUT = 5 * SECOND;
const KEEP_AWAKE_TAG = 'athan';

/** Short enough to stop a short athan inside the pause that follows its opening clip. */
const STATUS_INTERVAL_MS = 200;

/** iOS lets only a sound that ignores the mute switch continue in the background. */
function playsInBackground({ occasion }: Playback): boolean {
  return occasion === 'requested' || (occasion === 'alert' && Platform.OS === 'android');
}

/** Sets every field, because the platforms' defaults differ. */
function getAudioMode(playback: Playback): AudioMode {
  return {
    playsInSilentMode: playback.occasion !== 'alert',
    shouldPlayInBackground: playsInBackground(playback),
    interruptionMode: 'doNotMix',
    allowsRecording: false,
    allowsBackgroundRecording: false,
    shouldRouteThroughEarpiece: false,
  };
}

function setKeepAwake(isAwake: boolean): void {
  // Android refuses while the app has no activity, when there is no screen to keep awake.
  (isAwake ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG).catch(() => undefined);
}

/** Returns the function that silences and frees the player. */
function startPlayer(
  source: number,
  playback: Playback,
  onFinish: () => void,
  onError: (error: unknown) => void,
): () => void {
  const { file, isShort } = playback.sound;
  const endSeconds = (isShort ? CLIP_SECONDS[file] : undefined) ?? Infinity;
  const player = createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
  let isPlaying = false;

  const loadTimer = setTimeout(() => {
    if (!player.isLoaded) onError(new TimeoutError(LOAD_TIMEOUT));
    // A silenced Android phone loads the sound but never plays or finishes it.
    else if (!isPlaying) onFinish();
  }, LOAD_TIMEOUT);
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) return onError(status.error);
    if (status.didJustFinish || status.currentTime >= endSeconds) return onFinish();
    if (status.playing !== isPlaying) setKeepAwake(status.playing);
    isPlaying = status.playing;
  });
  // Without lock-screen controls Android ends background playback after three minutes.
  if (playsInBackground(playback)) player.setActiveForLockScreen(true, { title: playback.title });
  player.play();

  return () => {
    clearTimeout(loadTimer);
    subscription.remove();
    if (isPlaying) setKeepAwake(false);
    if (playsInBackground(playback)) player.setActiveForLockScreen(false);
    player.pause();
    player.remove();
    player.release();
  };
}

let stopCurrent: (() => void) | undefined;

export const expoSoundPlayer: SoundPlayer = {
  play(playback) {
    stopCurrent?.();
    const sources = [VOICE_FILES[playback.sound.file], FALLBACK_TONE].filter(
      (source) => source !== undefined,
    );
    let releasePlayer: (() => void) | undefined;

    // The library only pauses in the background, and would resume an old athan on return.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'background' && !playsInBackground(playback)) stopPlayback();
    });

    function stopPlayback(): void {
      if (stopCurrent !== stopPlayback) return;
      stopCurrent = undefined;
      appStateSubscription.remove();
      releasePlayer?.();
      playback.onEnd();
    }

    function handleError(error: unknown): void {
      playback.onError(error);
      playNextSource();
    }

    function playNextSource(): void {
      if (stopCurrent !== stopPlayback) return;
      releasePlayer?.();
      releasePlayer = undefined;
      const source = sources.shift();
      if (source === undefined) return stopPlayback();
      try {
        releasePlayer = startPlayer(source, playback, stopPlayback, handleError);
      } catch (error) {
        handleError(error);
      }
    }

    stopCurrent = stopPlayback;
    setAudioModeAsync(getAudioMode(playback)).then(playNextSource, handleError);
    return stopPlayback;
  },
};
