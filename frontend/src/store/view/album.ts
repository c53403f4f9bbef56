import { createSelector } from "@reduxjs/toolkit";

import type { Memory, Photo } from "@date-record/core/records/types";

import type { JournalState } from "../state/store";
import { selectMemories, selectPhotosOf } from "./memories";
import { selectCouple } from "./people";
import { selectCached, selectRecord } from "./tables";

const MEMORIES_PER_ROW = 2;

export type AlbumRow =
  | { kind: "month"; key: string; count: number }
  | { kind: "memories"; key: string; memories: Memory[] };

/** Newest first: each `YYYY-MM`, then its memories two by two. */
export const selectAlbumRows = createSelector([selectMemories], (memories) => {
  const months = new Map<string, Memory[]>();
  for (const memory of memories) {
    const month = memory.visitDate.slice(0, "YYYY-MM".length);
    if (!months.has(month)) months.set(month, []);
    months.get(month)!.push(memory);
  }
  const rows: AlbumRow[] = [];
  months.forEach((within, month) => {
    rows.push({ kind: "month", key: month, count: within.length });
    for (let at = 0; at < within.length; at += MEMORIES_PER_ROW) {
      const pair = within.slice(at, at + MEMORIES_PER_ROW);
      rows.push({ kind: "memories", key: `${month}/${at}`, memories: pair });
    }
  });
  return rows;
});

const selectNewestPhoto = createSelector(
  [selectMemories, selectPhotosOf.lookup],
  (memories, photosOf) => photosOf(memories.find(({ id }) => photosOf(id)[0])?.id ?? "")[0],
);

/** Undefined when none was chosen, or the chosen photo or its memory has been deleted. */
export function selectChosenCover(state: JournalState): Photo | undefined {
  const photo = selectRecord(state, "photo", selectCouple(state)?.albumCoverPhotoId);
  return selectRecord(state, "memory", photo?.memoryId) && photo;
}

/** The chosen cover, else the first photo of the newest memory that has one. */
export function selectCover(state: JournalState): Photo | undefined {
  return selectChosenCover(state) ?? selectNewestPhoto(state);
}

/** Photos in album order. One that the server doesn't hold yet can't be the cover. */
export const selectCoverChoices = createSelector(
  [selectMemories, selectPhotosOf.lookup, (state: JournalState) => selectCached(state, "photo")],
  (memories, photosOf, uploaded) =>
    memories.flatMap(({ id }) => photosOf(id).filter((photo) => uploaded.has(photo.id))),
);
