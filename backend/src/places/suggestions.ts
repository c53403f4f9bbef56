import type { PlaceSuggestion } from "@date-record/core/api/replies";
import type { Position } from "@date-record/core/geo";
import {
  enoughCandidates,
  MAX_NEARBY,
  MAX_SEARCH_RESULTS,
  rankByName,
  rankNearby,
  type PlaceCandidate,
} from "@date-record/core/places/ranking";
import { searchText } from "@date-record/core/places/searchText";

import type { Catalogue } from "./catalogue";
import { townsNamed } from "./towns";

export function suggestNearby(
  catalogue: Catalogue,
  saved: readonly PlaceCandidate[],
  origin: Position,
): PlaceSuggestion[] {
  const mapped = catalogue.read((view) => enoughCandidates(view.nearby(origin), saved, MAX_NEARBY));
  return rankNearby(origin, saved, mapped);
}

export async function suggestByName(
  catalogue: Catalogue,
  saved: readonly PlaceCandidate[],
  query: string,
  origin: Position | null,
): Promise<PlaceSuggestion[]> {
  const wanted = searchText(query);
  if (wanted === "") return [];
  const towns = await townsNamed(wanted, origin);
  const mapped = catalogue.read((view) =>
    enoughCandidates(view.named(wanted, origin), saved, MAX_SEARCH_RESULTS),
  );
  return rankByName(query, origin, saved, [...mapped, ...towns]);
}
