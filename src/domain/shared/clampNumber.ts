/** Returns value limited to [min, max], or the midpoint if min exceeds max. */
export function clampNumber(value: number, min: number, max: number): number {
  return min > max ? (min + max) / 2 : Math.min(Math.max(value, min), max);
}
