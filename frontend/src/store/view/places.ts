import { createSelector } from "@reduxjs/toolkit";

import { isSamePlace, type PlaceIdentity } from "@date-record/core/places/samePlace";
import type { Place, Rating } from "@date-record/core/records/types";

import type { JournalState } from "../state/store";
import { groupedBy, selectRecord, selectTable } from "./tables";

export const selectPlaces = createSelector(
  [(state: JournalState) => selectTable(state, "place")],
  (places) => [...places.values()],
);

/** The couple's own record of a place, if they have one: by its id, else by name and position. */
export function selectSavedPlace(
  state: JournalState,
  place: PlaceIdentity & { id?: string },
): Place | undefined {
  return (
    selectRecord(state, "place", place.id) ??
    selectPlaces(state).find((saved) => isSamePlace(saved, place))
  );
}

const selectRatingsAt = groupedBy("rating", (rating) => rating.placeId);

export function selectRating(
  state: JournalState,
  placeId: string | undefined,
  userId: string | undefined,
): Rating | undefined {
  // A queued rating comes after a synced one that the server will merge it into.
  return selectRatingsAt(state, placeId ?? "").findLast((rating) => rating.userId === userId);
}
