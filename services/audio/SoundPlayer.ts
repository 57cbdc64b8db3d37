export interface Playback {
  /** A bundled sound, named without folder or extension. */
  file: string;
  /**
   * An `automatic` athan respects the mute switch and stops in the background. A `tapped` one
   * ignores the switch and plays on. A `preview` ignores the switch.
   */
  occasion: 'automatic' | 'tapped' | 'preview';
  /** Shown on the lock screen. */
  title: string;
  /** Called once, however the sound ends: finished, stopped, replaced or failed. */
  onEnd: () => void;
}

export interface SoundPlayer {
  /**
   * Plays one sound at a time, with the screen kept awake, and the fallback tone if the sound does
   * not load. Returns the function that stops it.
   */
  play(playback: Playback): () => void;
}
