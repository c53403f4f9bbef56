import { createSelector } from "@reduxjs/toolkit";

import { DESCRIPTIONS } from "@date-record/core/records/descriptions";
import type { Photo } from "@date-record/core/records/types";

import type { JournalState } from "../state/store";
import { homeId, type Batch, type QueuedChange, type QueuedUpload } from "../state/work";

const selectBatches = (state: JournalState): Batch[] => state.work.batches;

const selectAllChanges = createSelector([selectBatches], (batches) =>
  batches.flatMap((batch) => batch.changes),
);

/** Changes on their way, in order. */
export const selectQueuedChanges = createSelector([selectAllChanges], (changes) =>
  changes.filter((change) => !change.refusal),
);

export const selectRefusedChanges = createSelector([selectAllChanges], (changes) =>
  changes.filter((change) => change.refusal),
);

export const selectUploads = createSelector([selectBatches], (batches) =>
  batches.flatMap((batch) => batch.uploads),
);

export function selectUndeliveredChanges(state: JournalState): QueuedChange[] {
  return selectQueuedChanges(state).filter((change) => !state.work.delivered[change.changeId]);
}

/** The words that a person typed into a change. */
export function typedText({ type, fields }: QueuedChange): string {
  const texts = (DESCRIPTIONS[type].typed ?? []).map((field) => fields?.[field]);
  return texts.filter(Boolean).join("\n\n");
}

/** Saves that the server doesn't hold in full yet. */
export const selectUnsentCount = (state: JournalState): number =>
  state.work.batches.filter(
    ({ changes, uploads }) => uploads.length > 0 || changes.some((change) => !change.refusal),
  ).length;

const selectPendingIds = createSelector(
  [selectQueuedChanges, selectUploads, (state: JournalState) => state.cache.aliases],
  (changes, uploads, aliases) => {
    const ids = [
      ...changes.map((change) => change.id),
      ...changes.map((change) => change.fields?.memoryId as string | undefined),
      ...uploads.flatMap((upload) => [upload.photo.id, homeId(upload.home)]),
    ];
    return new Set(ids.map((id) => (id && aliases[id]) ?? id));
  },
);

/** A record stays pending until it, its answers and its photos are all up. */
export const selectIsPending = (state: JournalState, id: string): boolean =>
  selectPendingIds(state).has(id);

export const selectIsBeingDeleted = (state: JournalState, id: string): boolean =>
  selectQueuedChanges(state).some((change) => change.op === "delete" && change.id === id);

export const selectUpload = (state: JournalState, photoId: string): QueuedUpload | undefined =>
  selectUploads(state).find((upload) => upload.photo.id === photoId);

export type UploadState = "queued" | "uploading" | "done" | "failed";

export function selectUploadState(state: JournalState, photoId: Photo["id"]): UploadState {
  const upload = selectUpload(state, photoId);
  if (!upload || state.work.delivered[photoId]) return "done";
  if (upload.failure) return "failed";
  return state.work.uploadingId === photoId ? "uploading" : "queued";
}
