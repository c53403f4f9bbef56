import type { PlaceSuggestion } from "../api/replies";
import { distanceM, type Position } from "../geo";
import type { Category } from "../records/fields";
import { isSamePlace, SAME_PLACE_WITHIN_M, type PlaceIdentity } from "./samePlace";
import { searchText } from "./searchText";

export const NEARBY_RADIUS_M = 300;
export const MAX_NEARBY = 10;
export const MAX_SEARCH_RESULTS = 20;

/** A saved `Place`, a row of the catalogue, or a `PlaceSuggestion` to rank again. */
export interface PlaceCandidate extends PlaceIdentity {
  /** Present when the couple has saved this place. */
  id?: string;
  category: Category;
  englishName?: string | null;
  region?: string;
  /** What `searchNames` gives, for a place that is kept and searched again and again. */
  searchNames?: readonly string[];
}

/** A place that a query finds. Lower ranks come first. */
interface Hit {
  place: PlaceCandidate;
  rank: number;
}

const RANK = { wholeName: 0, partOfName: 1 } as const;

/** A little more than 50 m. Comparing latitudes first spares most pairs the trigonometry. */
const TWIN_LATITUDE_GAP = SAME_PLACE_WITHIN_M / 100_000;

function savedTwin(
  place: PlaceCandidate,
  saved: readonly PlaceCandidate[],
): PlaceCandidate | undefined {
  const { id, lat, sourceRef } = place;
  if (id) return saved.find((own) => own.id === id);
  const mayBeTwin = (own: PlaceCandidate): boolean =>
    Math.abs(own.lat - lat) <= TWIN_LATITUDE_GAP || own.sourceRef === sourceRef;
  return saved.find((own) => mayBeTwin(own) && isSamePlace(own, place));
}

const isListed = (place: PlaceCandidate, listed: readonly PlaceCandidate[]): boolean =>
  listed.some((other) =>
    place.id && other.id ? place.id === other.id : isSamePlace(place, other),
  );

function suggestionOf(place: PlaceCandidate, origin: Position | null): PlaceSuggestion {
  const { id, name, category, lat, lon, sourceRef = null, region } = place;
  const distance = origin && distanceM(origin, place);
  return {
    ...(id && { id }),
    name,
    category,
    lat,
    lon,
    sourceRef,
    distanceM: distance,
    ...(region && { region }),
  };
}

/** By rank, then distance, then the order given, with no place twice. */
function bestOf(hits: readonly Hit[], origin: Position | null, limit: number): PlaceSuggestion[] {
  const ordered = hits
    .map(({ place, rank }) => ({ suggestion: suggestionOf(place, origin), rank }))
    .sort(
      (a, b) => a.rank - b.rank || (a.suggestion.distanceM ?? 0) - (b.suggestion.distanceM ?? 0),
    );
  const best: PlaceSuggestion[] = [];
  for (const { suggestion } of ordered) {
    if (best.length === limit) break;
    if (!isListed(suggestion, best)) best.push(suggestion);
  }
  return best;
}

/** The ten nearest places within 300 m. A saved place stands in for its catalogue twin. */
export function rankNearby(
  origin: Position,
  saved: readonly PlaceCandidate[],
  catalogue: readonly PlaceCandidate[] = [],
): PlaceSuggestion[] {
  const hits = [...saved, ...catalogue.filter((place) => !savedTwin(place, saved))]
    .filter((place) => distanceM(origin, place) <= NEARBY_RADIUS_M)
    .map((place) => ({ place, rank: 0 }));
  return bestOf(hits, origin, MAX_NEARBY);
}

/** A place's names, in the form that search compares. */
export function searchNames({
  name,
  englishName,
}: Pick<PlaceCandidate, "name" | "englishName">): string[] {
  return englishName ? [searchText(name), searchText(englishName)] : [searchText(name)];
}

function hitsByName(wanted: string, places: readonly PlaceCandidate[]): Hit[] {
  return places.flatMap((place): Hit[] => {
    const names = place.searchNames ?? searchNames(place);
    if (names.includes(wanted)) return [{ place, rank: RANK.wholeName }];
    return names.some((name) => name.includes(wanted)) ? [{ place, rank: RANK.partOfName }] : [];
  });
}

/**
 * Up to twenty places with `query` in a name: whole-name matches first, then nearer ones.
 * A saved place stands in for its catalogue twin, so the twin's other names find it too.
 */
export function rankByName(
  query: string,
  origin: Position | null,
  saved: readonly PlaceCandidate[],
  catalogue: readonly PlaceCandidate[] = [],
): PlaceSuggestion[] {
  const wanted = searchText(query);
  if (wanted === "") return [];
  const catalogueHits = hitsByName(wanted, catalogue).map(({ place, rank }) => ({
    place: savedTwin(place, saved) ?? place,
    rank,
  }));
  return bestOf([...hitsByName(wanted, saved), ...catalogueHits], origin, MAX_SEARCH_RESULTS);
}

/** Reads a best-first catalogue just far enough to fill a list of `limit` once twins are gone. */
export function enoughCandidates(
  bestFirst: Iterable<PlaceCandidate>,
  saved: readonly PlaceCandidate[],
  limit: number,
): PlaceCandidate[] {
  const twinsOfSaved: PlaceCandidate[] = [];
  const distinct: PlaceCandidate[] = [];
  for (const place of bestFirst) {
    if (isListed(place, distinct)) continue;
    (savedTwin(place, saved) ? twinsOfSaved : distinct).push(place);
    if (distinct.length === limit) break;
  }
  return [...twinsOfSaved, ...distinct];
}
