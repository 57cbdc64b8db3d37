import catalogue from '@/assets/sounds/voices/catalogue.json';
import type { Prayer } from '@/domain/prayer/prayers';
import type { VoiceLabelKey } from '@/locales/keys';

export interface Voice {
  id: string;
  labelKey: VoiceLabelKey;
  /** Sound names end in a hash of the sound, so a changed sound gets a new Android channel. */
  file: string;
  fajrFile: string | null;
  /** Null for a synthesised voice. */
  credit: { author: string; licence: string; page: string } | null;
}

export const VOICES = catalogue as [Voice, ...Voice[]];

export const SUHOOR_CHIME = 'suhoor_chime_1';

export function voiceOf(id: string): Voice {
  return VOICES.find((voice) => voice.id === id) ?? VOICES[0];
}

export function athanFile(voiceId: string, prayer: Prayer): string {
  const { file, fajrFile } = voiceOf(voiceId);
  return prayer === 'fajr' && fajrFile ? fajrFile : file;
}
