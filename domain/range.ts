/** Both ends are included. */
export interface Range {
  readonly min: number;
  readonly max: number;
  readonly step?: number;
}

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

/** The remainder from 0 up to `period`, for negative values too. */
export function wrap(value: number, period: number): number {
  return ((value % period) + period) % period;
}
