import catalogue from '@/assets/sounds/voices/catalogue.json';
import type { PrayerAlert } from '@/domain/alerts/preferences';
import type { Prayer } from '@/domain/prayer/prayers';
import type { VoiceLabelKey } from '@/locales/keys';
import type { BundledSound } from './SoundPlayer';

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

export function getAthanSound(
  { voiceId, athanLength }: Pick<PrayerAlert, 'voiceId' | 'athanLength'>,
  prayer: Prayer,
): BundledSound {
  const voice = voiceOf(voiceId);
  const file = prayer === 'fajr' && voice.fajrFile ? voice.fajrFile : voice.file;
  return athanLength === 'short' ? { file, isShort: true } : { file };
}

/** The name under which plugins/withAlertSounds.ts adds `sound` to Android's raw resources. */
export function getResourceName({ file, isShort }: BundledSound): string {
  return isShort ? `${file}_short` : file;
}
