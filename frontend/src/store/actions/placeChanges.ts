import type { Place } from "@date-record/core/records/types";

import { amendment, deletion } from "../edits";
import type { Space } from "../space";
import { selectMemoriesAt } from "../view/memories";

/** Only the fields that were touched, so the others keep what the partner sets meanwhile. */
export type PlaceChanges = Partial<Pick<Place, "name" | "category">>;

export const placeChangesKey = (placeId: string): string => `place/${placeId}`;

export const revisePlace = (space: Space, place: Place, changes: PlaceChanges): Promise<void> =>
  space.save({ edits: [amendment(place, changes)], draft: placeChangesKey(place.id) });

export async function deletePlace(space: Space, place: Place): Promise<void> {
  // One can arrive while the question is open.
  if (selectMemoriesAt(space.state(), place.id).length > 0) {
    throw new Error("This place has a memory now, so it stays.");
  }
  await space.save({ edits: [deletion(place)], draft: placeChangesKey(place.id) });
}
