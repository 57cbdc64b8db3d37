import type { LocationFailure, Position } from '@/domain/places/place';
import type { Unsubscribe } from '../listeners';

export type CompassFailure = 'denied' | 'noSensor';

export interface CompassReading {
  /** Degrees clockwise from magnetic north, 0 to 360. */
  magnetic: number;
  /** Degrees clockwise from true north, 0 to 360; null until the phone knows the declination. */
  geographic: number | null;
  needsCalibration: boolean;
}

export interface LocationSource {
  /** One position, after the system's prompts. Never rejects. */
  locate(): Promise<Position | LocationFailure>;
  /** One recent position if it can be had with no prompt or dialog. Never rejects. */
  locateQuietly(): Promise<Position | null>;
  /** Shows the prompt if it can still be shown, and tells whether location is allowed. */
  requestPermission(): Promise<boolean>;
  /** Whether location is both permitted and switched on. Never prompts. */
  isEnabled(): Promise<boolean>;
  /** Never prompts. */
  watchCompass(listener: (reading: CompassReading | CompassFailure) => void): Unsubscribe;
}
