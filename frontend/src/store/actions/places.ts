import type { WritableFields } from "@date-record/core/records/fields";

import { amendment, creation, type Edit } from "../edits";
import type { Space } from "../space";
import { selectRating, selectSavedPlace } from "../view/places";

/** A suggestion, a saved place or one named by hand. */
export type ChosenPlace = WritableFields<"place"> & { id?: string };

/** The id to refer to a place by, with the edit that saves it unless the couple already has. */
export function placeToUse(space: Space, place: ChosenPlace): { id: string; edit: Edit | null } {
  const saved = selectSavedPlace(space.state(), place);
  if (saved) return { id: saved.id, edit: null };
  const id = space.newId();
  const { name, category, lat, lon, sourceRef } = place;
  return { id, edit: creation("place", id, { name, category, lat, lon, sourceRef }) };
}

/** Sets this user's rating of a place. Null when it is already that. */
export function ratingEdit(space: Space, placeId: string, count: number): Edit | null {
  const stars = count as WritableFields<"rating">["stars"];
  const before = selectRating(space.state(), placeId, space.owner.userId);
  return before
    ? amendment(before, { stars })
    : creation("rating", space.newId(), { placeId, stars });
}
