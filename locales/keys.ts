import 'i18next';
import type en from './en.json';

export type Messages = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export type VoiceId = 'deep' | 'bright' | 'doha' | 'studio' | 'madinah';
export type VoiceLabelKey = `voices.${VoiceId}`;
