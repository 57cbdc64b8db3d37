export interface BundledSound {
  /** Without directory or extension. */
  file: string;
  /** Whether only the opening clip plays. */
  isShort?: boolean;
}

export interface Playback {
  sound: BundledSound;
  /**
   * An `alert` respects silent mode. A `requested` athan ignores it and continues in the background.
   * A `preview` ignores it and stops in the background.
   */
  occasion: 'alert' | 'requested' | 'preview';
  /** Shown on the lock screen. */
  title: string;
  /** Called once, however the sound ends: finished, stopped, replaced or failed. */
  onEnd(): void;
  onError(error: unknown): void;
}

export interface SoundPlayer {
  /**
   * Plays one sound at a time, with the screen kept awake, and the fallback tone if the sound does
   * not load. Returns the function that stops it.
   */
  play(playback: Playback): () => void;
}
