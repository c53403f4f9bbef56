import { distanceM, type Position } from "../geo";

export const SAME_PLACE_WITHIN_M = 50;

export interface PlaceIdentity extends Position {
  name: string;
  sourceRef?: string | null;
}

/** Equal for names that differ only in case, Unicode form or spacing. Accents still count. */
export function placeNameKey(name: string): string {
  // The round trip through upper case folds pairs that lower case alone leaves apart (ß and SS).
  const folded = name.normalize("NFKC").toLowerCase().toUpperCase().toLowerCase();
  return folded.normalize("NFKC").replace(/\s+/g, " ").trim();
}

/** The same map object, or the same name within 50 m. */
export function isSamePlace(a: PlaceIdentity, b: PlaceIdentity): boolean {
  if (a.sourceRef && a.sourceRef === b.sourceRef) return true;
  return distanceM(a, b) <= SAME_PLACE_WITHIN_M && placeNameKey(a.name) === placeNameKey(b.name);
}
