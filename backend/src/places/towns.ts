import type { Position } from "@date-record/core/geo";
import { MAX_SEARCH_RESULTS, type PlaceCandidate } from "@date-record/core/places/ranking";

import { gapBetween, pointOf } from "./globe";
import { loadTownTable, type Town, type TownTable } from "./townTable";

/** Twice a full list, since some will turn out to be twins of other results. */
const KEPT = 2 * MAX_SEARCH_RESULTS;
/** More than any other cost, so that whole-name matches sort before the rest. */
const PART_OF_NAME_COST = 8;

// Loaded by the first search, so that starting a server costs nothing.
let loading: Promise<TownTable> | undefined;

function townTable(): Promise<TownTable> {
  loading ??= loadTownTable().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}

const countryNames = new Intl.DisplayNames("en", { type: "region" });
/** Elsewhere most divisions have a number, which would tell a reader nothing. */
const COUNTRIES_WITH_KNOWN_CODES = new Set(["US", "CH"]);

function regionOf({ country, division }: Town): string {
  const name = countryNames.of(country) ?? country;
  return COUNTRIES_WITH_KNOWN_CODES.has(country) ? `${division}, ${name}` : name;
}

/** The best towns for a query that went through `searchText`. Without a position, larger ones win. */
export async function townsNamed(
  wanted: string,
  origin: Position | null,
): Promise<PlaceCandidate[]> {
  const { searchNames, nameStarts, points, populations, townAt } = await townTable();
  const from = origin && pointOf(origin);
  const remoteness = (index: number): number =>
    from
      ? gapBetween(from, [points[3 * index]!, points[3 * index + 1]!, points[3 * index + 2]!])
      : 1 / (1 + populations[index]!);

  const best: { index: number; cost: number }[] = [];
  let [index, nextName] = [0, 0];
  for (let at; (at = searchNames.indexOf(wanted, nextName)) >= 0;) {
    while ((nextName = nameStarts[index + 1]!) <= at) index += 1;
    const isWholeName = nextName - nameStarts[index]! === wanted.length + 1;
    const cost = remoteness(index) + (isWholeName ? 0 : PART_OF_NAME_COST);
    if (cost >= (best[KEPT - 1]?.cost ?? Infinity)) continue;
    best.splice(best.findLastIndex((other) => other.cost <= cost) + 1, 0, { index, cost });
    best.splice(KEPT);
  }

  return best.map((found) => {
    const town = townAt(found.index);
    const { id, name, lat, lon } = town;
    return {
      name,
      category: "travel",
      lat,
      lon,
      sourceRef: `geonames/${id}`,
      region: regionOf(town),
    };
  });
}
