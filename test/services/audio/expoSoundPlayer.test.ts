import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { HOUR, SECOND } from '@/domain/time/instant';
import { expoSoundPlayer } from '@/services/audio/expoSoundPlayer';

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
}));
jest.mock('@/assets/sounds/fallback_tone.mp3', () => 'fallback asset');

const onEnd = jest.fn();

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
    file: 'athan_example',
    occasion: 'automatic',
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
  ['automatic', false],
  ['tapped', true],
  ['preview', true],
])('occasion "%s" sets silent-mode and background playback to %s', async (occasion, expected) => {
  await startPlayback({ occasion });
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: expected,
    shouldPlayInBackground: expected,
    interruptionMode: 'doNotMix',
    allowsRecording: false,
    allowsBackgroundRecording: false,
    shouldRouteThroughEarpiece: false,
  });
});

test('a tapped athan activates the lock-screen controls', async () => {
  const { player } = await startPlayback({ occasion: 'tapped' });
  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(true, { title: 'Fajr' });
});

test('playback ends on the finish event, not on a timer', async () => {
  const { emitStatus } = await startPlayback();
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
  ['automatic', 1],
  ['tapped', 0],
])(
  'entering the background ends a playback with occasion "%s" %d times',
  async (occasion, expected) => {
    await startPlayback({ occasion });
    AppState.addEventListener.mock.lastCall[1]('background');
    expect(onEnd).toHaveBeenCalledTimes(expected);
  },
);

describe('the fallback tone plays', () => {
  test('after a load error', async () => {
    const { emitStatus } = await startPlayback();
    emitStatus({ error: 'Decoder failed' });
    expect(createAudioPlayer.mock.calls).toEqual([['voice asset'], ['fallback asset']]);
  });

  test('after the load timeout', async () => {
    const { player } = await startPlayback();
    player.isLoaded = false;
    await jest.advanceTimersByTimeAsync(5 * SECOND);
    expect(createAudioPlayer).toHaveBeenLastCalledWith('fallback asset');
  });

  test('for a file that is not bundled', async () => {
    await startPlayback({ file: 'athan_removed' });
    expect(createAudioPlayer.mock.calls).toEqual([['fallback asset']]);
  });
});
