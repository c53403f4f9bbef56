import type { PlaceSuggestion } from "../api/replies";
import { MAX_SEARCH_RESULTS } from "./ranking";
import { isSamePlace } from "./samePlace";

const areOne = (a: PlaceSuggestion, b: PlaceSuggestion): boolean =>
  (a.id !== undefined && a.id === b.id) || isSamePlace(a, b);

/**
 * The server's results, led by saved places that it doesn't know of yet. They keep its order:
 * it also matches names that a reply leaves out, so they can't be ranked again here.
 */
export function mergeSearch(
  saved: readonly PlaceSuggestion[],
  served: readonly PlaceSuggestion[],
): PlaceSuggestion[] {
  const known = served.map((place) => saved.find((own) => areOne(own, place)) ?? place);
  const unknown = saved.filter((own) => !known.includes(own));
  return [...new Set([...unknown, ...known])].slice(0, MAX_SEARCH_RESULTS);
}
