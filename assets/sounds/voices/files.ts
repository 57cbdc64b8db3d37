// Written by scripts/voices.
import athan_deep_d7667538 from './athan_deep_d7667538.mp3';
import athan_deep_fajr_757ff982 from './athan_deep_fajr_757ff982.mp3';
import athan_bright_782406ac from './athan_bright_782406ac.mp3';
import athan_bright_fajr_53db36c4 from './athan_bright_fajr_53db36c4.mp3';

export const VOICE_FILES: Partial<Record<string, number>> = {
  athan_deep_d7667538,
  athan_deep_fajr_757ff982,
  athan_bright_782406ac,
  athan_bright_fajr_53db36c4,
};
