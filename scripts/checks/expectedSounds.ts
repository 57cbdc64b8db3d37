import { getResourceName, SUHOOR_CHIME, VOICES } from '@/services/audio/voices';

/** Returns the sorted file names of the notification sounds that `platform` needs. */
export function listExpectedSounds(platform: 'ios' | 'android'): string[] {
  const voiceFiles = VOICES.flatMap(({ file, fajrFile }) => (fajrFile ? [file, fajrFile] : [file]));
  const fileNames = voiceFiles.flatMap((file) =>
    platform === 'ios'
      ? [`${file}.wav`]
      : [`${file}.mp3`, `${getResourceName({ file, isShort: true })}.wav`],
  );
  return [`${SUHOOR_CHIME}.wav`, ...fileNames].sort();
}
