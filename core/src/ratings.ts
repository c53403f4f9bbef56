/** From 0 to 100. Null until both partners have rated. */
export function tasteMatch(a: number | null, b: number | null): number | null {
  return a === null || b === null ? null : 100 - 25 * Math.abs(a - b);
}
