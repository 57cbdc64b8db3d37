// Written by scripts/voices.
import athan_deep_23721b62 from './athan_deep_23721b62.mp3';
import athan_deep_fajr_4962fef1 from './athan_deep_fajr_4962fef1.mp3';
import athan_bright_5a254926 from './athan_bright_5a254926.mp3';
import athan_bright_fajr_3390df46 from './athan_bright_fajr_3390df46.mp3';

export const VOICE_FILES: Partial<Record<string, number>> = {
  athan_deep_23721b62,
  athan_deep_fajr_4962fef1,
  athan_bright_5a254926,
  athan_bright_fajr_3390df46,
};

/** The duration of each opening clip, which is where a short athan ends. */
export const CLIP_SECONDS: Partial<Record<string, number>> = {
  athan_deep_23721b62: 28.65,
  athan_deep_fajr_4962fef1: 28.65,
  athan_bright_5a254926: 25.75,
  athan_bright_fajr_3390df46: 25.75,
};
