/** Linear: `start` at `fraction` 0 and `end` at 1. */
export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
