import { createSelector } from "@reduxjs/toolkit";

import { isReadable, type Note, type ReadableNote } from "@date-record/core/records/types";

import type { JournalState } from "../state/store";
import type { PhotoFacts } from "../state/work";
import { selectMyId } from "./people";
import { selectIsBeingDeleted, selectIsPending, selectUploadState } from "./queue";
import { selectTable, steadyResult } from "./tables";

const selectNotes = (state: JournalState) => selectTable(state, "note");

const lastEvent = (note: Note): string => (isReadable(note) && note.openedAt) || note.createdAt;

/** Each list has the latest hidden or opened first. */
export const selectNoteLists = createSelector([selectNotes, selectMyId], (table, myId) => {
  const notes = [...table.values()].sort((a, b) => (lastEvent(a) < lastEvent(b) ? 1 : -1));
  const readable = notes.filter(isReadable);
  return {
    waiting: notes.filter((note) => !isReadable(note)),
    found: readable.filter((note) => note.authorId !== myId),
    mine: readable.filter((note) => note.authorId === myId),
  };
});

export const selectWaitingNoteCount = (state: JournalState): number =>
  selectNoteLists(state).waiting.length;

/** Where a note stands, for its author. The partner can find it from `hidden` on. */
export type NoteStage =
  "unsent" | "photoFailed" | "photoElsewhere" | "hidden" | "deleting" | "opened";

export function selectNoteStage(state: JournalState, note: ReadableNote): NoteStage {
  if (note.status === "opened") return "opened";
  if (selectIsBeingDeleted(state, note.id)) return "deleting";
  if (note.photoId && selectUploadState(state, note.photoId) === "failed") return "photoFailed";
  if (selectIsPending(state, note.id)) return "unsent";
  return note.awaitsPhoto ? "photoElsewhere" : "hidden";
}

export interface NoteDraft {
  /** Null for where the author is standing. A position is never kept in a draft. */
  placeId: string | null;
  title: string;
  body: string;
  photo: PhotoFacts | null;
}

const DRAFT_PREFIX = "note:";

/** A note begun from a place has its own draft, so it doesn't replace one begun elsewhere. */
export const noteDraftKey = (placeId = ""): string => DRAFT_PREFIX + placeId;

export const isBlank = ({ title, body, photo }: NoteDraft): boolean => !title && !body && !photo;

export interface StartedNote {
  key: string;
  title: string;
  /** The place that it was begun from, or empty. */
  placeId: string;
}

/** Stays the same while other forms are typed in. */
const selectDraftsOfNotes = createSelector(
  [(state: JournalState) => state.work.drafts as Record<string, NoteDraft>],
  (drafts) =>
    Object.fromEntries(Object.entries(drafts).filter(([key]) => key.startsWith(DRAFT_PREFIX))),
  steadyResult,
);

export const selectNoteDrafts = createSelector([selectDraftsOfNotes], (drafts): StartedNote[] =>
  Object.entries(drafts)
    .filter(([, draft]) => !isBlank(draft))
    .map(([key, { title }]) => ({ key, title, placeId: key.slice(DRAFT_PREFIX.length) })),
);
