import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { HOUR, SECOND } from '@/domain/time/instant';
import { expoSoundPlayer } from '@/services/audio/expoSoundPlayer';
import { setPlatform } from '@/test/support/platform';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('@/assets/sounds/voices/files', () => ({
  VOICE_FILES: { athan_example: 'voice asset' },
  CLIP_SECONDS: { athan_example: 25 },
}));
jest.mock('@/assets/sounds/fallback_tone.mp3', () => 'fallback asset');

const onEnd = jest.fn();
const onError = jest.fn();

function createMockPlayer() {
  const calls = [];
  return {
    calls,
    isLoaded: true,
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    setActiveForLockScreen: jest.fn(),
    play: () => calls.push('play'),
    pause: () => calls.push('pause'),
    remove: () => calls.push('remove'),
    release: () => calls.push('release'),
  };
}

let stopPlayback;

async function startPlayback(overrides = {}) {
  stopPlayback = expoSoundPlayer.play({
    sound: { file: 'athan_example' },
    occasion: 'alert',
    onError,
    title: 'Fajr',
    onEnd,
    ...overrides,
  });
  await jest.advanceTimersByTimeAsync(0);
  const player = createAudioPlayer.mock.results.at(-1).value;
  return { player, emitStatus: player.addListener.mock.lastCall[1] };
}

beforeEach(() => {
  jest.useFakeTimers();
  createAudioPlayer.mockImplementation(createMockPlayer);
});

afterEach(() => stopPlayback());

test.each([
  ['ios', 'alert', false, false],
  ['android', 'alert', false, true],
  ['ios', 'requested', true, true],
  ['android', 'preview', true, false],
])(
  'on %s occasion "%s" plays in silent mode: %s, and in the background: %s',
  async (os, occasion, playsInSilentMode, shouldPlayInBackground) => {
    setPlatform(os);
    await startPlayback({ occasion });
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode,
      shouldPlayInBackground,
      interruptionMode: 'doNotMix',
      allowsRecording: false,
      allowsBackgroundRecording: false,
      shouldRouteThroughEarpiece: false,
    });
  },
);

test.each([
  [24.9, 0],
  [25, 1],
])('at %d seconds a 25-second short athan has ended %d times', async (currentTime, expected) => {
  const { emitStatus } = await startPlayback({ sound: { file: 'athan_example', isShort: true } });
  emitStatus({ playing: true, currentTime });
  expect(onEnd).toHaveBeenCalledTimes(expected);
});

test('on a silenced Android phone playback ends without an error', async () => {
  await startPlayback();
  await jest.advanceTimersByTimeAsync(5 * SECOND);
  expect([onEnd.mock.calls.length, onError.mock.calls.length]).toEqual([1, 0]);
});

test('background playback activates the lock-screen controls', async () => {
  const { player } = await startPlayback({ occasion: 'requested' });
  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(true, { title: 'Fajr' });
});

test('playback ends on the finish event, not on a timer', async () => {
  const { emitStatus } = await startPlayback();
  emitStatus({ playing: true });
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(onEnd).not.toHaveBeenCalled();
  emitStatus({ didJustFinish: true });
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('stopping pauses, removes and releases the player', async () => {
  const { player } = await startPlayback();
  stopPlayback();
  expect(player.calls).toEqual(['play', 'pause', 'remove', 'release']);
});

test('a new playback stops the previous one', async () => {
  const { player } = await startPlayback();
  await startPlayback();
  expect(player.calls).toContain('release');
});

test('the screen stays awake only while audio plays', async () => {
  const { emitStatus } = await startPlayback();
  emitStatus({ playing: true });
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  stopPlayback();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', 'alert', 1],
  ['android', 'alert', 0],
  ['ios', 'requested', 0],
])(
  'on %s entering the background ends a playback with occasion "%s" %d times',
  async (os, occasion, expected) => {
    setPlatform(os);
    await startPlayback({ occasion });
    AppState.addEventListener.mock.lastCall[1]('background');
    expect(onEnd).toHaveBeenCalledTimes(expected);
  },
);

describe('the fallback tone plays', () => {
  const listSources = () => createAudioPlayer.mock.calls.map(([source]) => source);

  test('after a load error', async () => {
    const { emitStatus } = await startPlayback();
    emitStatus({ error: 'Decoder failed' });
    expect(listSources()).toEqual(['voice asset', 'fallback asset']);
  });

  test('after the load timeout', async () => {
    const { player } = await startPlayback();
    player.isLoaded = false;
    await jest.advanceTimersByTimeAsync(5 * SECOND);
    expect(listSources()).toEqual(['voice asset', 'fallback asset']);
  });

  test('for a file that is not bundled', async () => {
    await startPlayback({ sound: { file: 'athan_removed' } });
    expect(listSources()).toEqual(['fallback asset']);
  });
});
