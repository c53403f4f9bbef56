import type { Fix } from "../fix";
import { distanceM, type Position } from "../geo";

const COMPASS_POINTS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
] as const;

/** The ring is empty this many radii away. */
const FARTHEST_RADII = 20;
const SMALLEST_SPOKEN_STEP_M = 25;
const SPOKEN_SHARE = 0.2;
/** A place's pin nearer than this is as good as the fix; farther, the user is somewhere else. */
const PIN_OFF_M = { from: 30, to: 300 };

/** The distance to show. It falls at once, and rises only by more than the fix could be wrong. */
export function steadyDistance(shown: number | null, fix: Fix, spot: Position): number {
  const measured = distanceM(fix, spot);
  return shown !== null && measured > shown && measured - shown <= fix.accuracy ? shown : measured;
}

/** From 0, far away, to 1 at the radius. Logarithmic, so the last steps count the most. */
export function closeness(metres: number, radiusM: number): number {
  const share = 1 - Math.log(metres / radiusM) / Math.log(FARTHEST_RADII);
  return Math.min(1, Math.max(0, share));
}

export function compassPoint(bearing: number): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[Math.round(bearing / 45) % COMPASS_POINTS.length]!;
}

/** The angle equal to `target` that is nearest `from`, so a needle takes the short way round. */
export function nearestTurn(from: number, target: number): number {
  return target + 360 * Math.round((from - target) / 360);
}

/** A screen reader that spoke every metre would never finish a sentence. */
export function isWorthSaying(said: number | null, metres: number): boolean {
  if (said === null) return true;
  return Math.abs(metres - said) >= Math.max(SMALLEST_SPOKEN_STEP_M, said * SPOKEN_SHARE);
}

/** Whether someone hiding a note seems to be at a place whose pin is a little off. */
export function isPinOff(fix: Fix, pin: Position): boolean {
  const metres = distanceM(fix, pin);
  return metres > Math.max(PIN_OFF_M.from, fix.accuracy) && metres <= PIN_OFF_M.to;
}

/** Each item with its distance, nearest first. Without a position the order is kept. */
export function nearestFirst<T extends Position>(
  items: readonly T[],
  from: Position | null,
): { item: T; metres: number | null }[] {
  return items
    .map((item) => ({ item, metres: from && distanceM(from, item) }))
    .sort((a, b) => (a.metres ?? 0) - (b.metres ?? 0));
}
