import { SUHOOR_CHIME, VOICES } from '@/services/audio/voices';

/** Returns the sorted file names of all notification sounds. Voices use `voiceExtension`. */
export function listExpectedSounds(voiceExtension: 'mp3' | 'wav'): string[] {
  const voiceFiles = VOICES.flatMap(({ file, fajrFile }) => (fajrFile ? [file, fajrFile] : [file]));
  return [`${SUHOOR_CHIME}.wav`, ...voiceFiles.map((file) => `${file}.${voiceExtension}`)].sort();
}
