import { distanceM } from "@date-record/core/geo";
import { isSamePlace } from "@date-record/core/places/samePlace";
import { searchText } from "@date-record/core/places/searchText";

// The plainest possible rankings, to hold the indexed ones against.

function firstDistinct(ordered, limit) {
  const kept = [];
  for (const place of ordered) {
    if (kept.length < limit && !kept.some((other) => isSamePlace(other, place))) kept.push(place);
  }
  return kept;
}

const byDistance = (places, origin) =>
  places
    .map((place) => ({ ...place, distanceM: distanceM(origin, place) }))
    .sort((a, b) => a.distanceM - b.distanceM);

export function bruteNearby(places, origin) {
  return firstDistinct(
    byDistance(
      places.filter((place) => distanceM(origin, place) <= 300),
      origin,
    ),
    10,
  );
}

export function bruteSearch(places, query, origin) {
  const having = (fits) =>
    byDistance(
      places.filter(({ name, englishName }) =>
        [name, englishName ?? ""].map(searchText).some(fits),
      ),
      origin,
    );
  const wanted = searchText(query);
  return firstDistinct(
    [...having((name) => name === wanted), ...having((name) => name.includes(wanted))],
    20,
  );
}

/** What to compare of a ranking. Places at the very same spot may come in either order. */
export const distancesOf = (places) => places.map(({ distanceM }) => distanceM);
