import { TEXT_LIMITS } from "@date-record/core/limits";
import type { PlaceCandidate } from "@date-record/core/places/ranking";
import type { Category } from "@date-record/core/records/fields";

import { middleOf } from "../globe";
import type { Tags } from "./blocks";
import { readFeatures, type ReportProgress } from "./features";

/** The first rule that fits decides, so a famous cafe is a cafe and a famous park a park. */
const CATEGORY_RULES: readonly [key: string, values: readonly string[], Category][] = [
  ["amenity", ["cafe"], "cafe"],
  ["amenity", ["restaurant"], "restaurant"],
  ["amenity", ["bar", "pub"], "bar"],
  ["leisure", ["park", "garden", "nature_reserve"], "park"],
  [
    "tourism",
    ["attraction", "museum", "gallery", "viewpoint", "zoo", "aquarium", "theme_park"],
    "attraction",
  ],
];

function categoryOf(tags: Tags): Category | undefined {
  return CATEGORY_RULES.find(([key, values]) => values.includes(tags[key] ?? ""))?.[2];
}

/** A name that the journal will accept when the couple saves the place. */
function saveableName(tag = ""): string | null {
  const tidy = tag.replace(/[\s\0]+/g, " ").trim();
  return [...tidy].slice(0, TEXT_LIMITS.placeName).join("").trimEnd() || null;
}

/** Streams an extract's named cafes, restaurants, bars, parks and attractions. */
export async function* readMappedPlaces(
  path: string,
  report: ReportProgress,
): AsyncGenerator<PlaceCandidate> {
  const isPlace = (tags: Tags): boolean => !!(tags.name ?? tags["name:en"]) && !!categoryOf(tags);
  for await (const { type, id, tags, lines } of readFeatures(path, isPlace, report)) {
    const englishName = saveableName(tags["name:en"]);
    const name = saveableName(tags.name) ?? englishName;
    const category = categoryOf(tags);
    if (!name || !category) continue;
    yield {
      sourceRef: `${type}/${id}`,
      name,
      englishName: englishName === name ? null : englishName,
      category,
      ...middleOf(lines.flat()),
    };
  }
}
