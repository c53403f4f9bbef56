import { createSelector } from "@reduxjs/toolkit";

import type { Position } from "@date-record/core/geo";
import type { Category } from "@date-record/core/records/fields";
import type { Place } from "@date-record/core/records/types";

import type { JournalState } from "../state/store";
import { selectMemories } from "./memories";
import { selectMyId } from "./people";
import { selectPlaces } from "./places";
import { selectRecord, selectTable } from "./tables";

export type PinKind = Category | "noteForMe" | "myNote";

/** All that the map learns of a place or a note. */
export interface Pin extends Position {
  id: string;
  kind: PinKind;
  /** A place's name, for a note too: never its title. */
  name: string;
}

export const isNotePin = ({ kind }: Pick<Pin, "kind">): boolean =>
  kind === "noteForMe" || kind === "myNote";

/** Every place, and every note that is still to be found. */
export const selectPins = createSelector(
  [selectPlaces, (state: JournalState) => selectTable(state, "note"), selectMyId],
  (places, notes, myId): Pin[] => [
    ...places.map(({ id, category, name, lat, lon }) => ({ id, kind: category, name, lat, lon })),
    ...[...notes.values()]
      .filter((note) => note.status === "hidden")
      .map(({ id, authorId, placeName, lat, lon }): Pin => {
        return { id, kind: authorId === myId ? "myNote" : "noteForMe", name: placeName, lat, lon };
      }),
  ],
);

export function selectLastVisited(state: JournalState): Place | undefined {
  return selectRecord(state, "place", selectMemories(state)[0]?.placeId) ?? selectPlaces(state)[0];
}
