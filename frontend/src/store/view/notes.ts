import { createSelector } from "@reduxjs/toolkit";

import type { JournalState } from "../state/store";
import { selectMyId } from "./people";
import { selectTable } from "./tables";

const selectNotes = (state: JournalState) => selectTable(state, "note");

export const selectWaitingNoteCount = createSelector(
  [selectNotes, selectMyId],
  (notes, myId) =>
    [...notes.values()].filter((note) => note.recipientId === myId && note.status === "hidden")
      .length,
);
