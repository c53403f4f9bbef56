import type { JournalState } from "../state/store";
import { selectMyId, selectPartner } from "./people";
import { selectRating } from "./places";
import { selectIsPending } from "./queue";

export interface RatingPair {
  mine: number | null;
  theirs: number | null;
}

export function selectRatingPair(state: JournalState, placeId: string): RatingPair {
  const starsOf = (userId?: string): number | null =>
    selectRating(state, placeId, userId)?.stars ?? null;
  return { mine: starsOf(selectMyId(state)), theirs: starsOf(selectPartner(state)?.id) };
}

/** The place, or this user's rating of it, has yet to reach the server. */
export function selectIsPlacePending(state: JournalState, placeId: string): boolean {
  const rating = selectRating(state, placeId, selectMyId(state));
  return selectIsPending(state, placeId) || selectIsPending(state, rating?.id ?? "");
}
