import { distanceM, type Position } from "./geo";

export const NOTE_RADIUS_M = 100;
export const MAX_FIX_AGE_MS = 30_000;
export const MAX_FIX_LEAD_MS = 5_000;
export const MAX_FIX_ACCURACY_M = 50;

export interface Fix extends Position {
  /** Metres. */
  accuracy: number;
  /** Epoch milliseconds. */
  fixAt: number;
}

export interface HidingSpot extends Position {
  radiusM: number;
}

export type FixVerdict =
  | { code: "ok" }
  | { code: "fix_stale" }
  | { code: "fix_inaccurate" }
  | { code: "too_far"; distanceM: number };

export function isFresh(fixAt: number, now: number): boolean {
  return fixAt >= now - MAX_FIX_AGE_MS && fixAt <= now + MAX_FIX_LEAD_MS;
}

export function isAccurate(accuracy: number): boolean {
  return accuracy >= 0 && accuracy <= MAX_FIX_ACCURACY_M;
}

export function isWithinReach(fix: Fix, spot: HidingSpot): boolean {
  return distanceM(fix, spot) <= spot.radiusM + fix.accuracy;
}

/** The rule that opens a note. The server decides with it; the app uses it to know when to ask. */
export function checkFix(fix: Fix, spot: HidingSpot, now: number): FixVerdict {
  if (!isFresh(fix.fixAt, now)) return { code: "fix_stale" };
  if (!isAccurate(fix.accuracy)) return { code: "fix_inaccurate" };
  if (!isWithinReach(fix, spot)) return { code: "too_far", distanceM: distanceM(fix, spot) };
  return { code: "ok" };
}
