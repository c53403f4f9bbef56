import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Change, ChangeRefusal } from "@date-record/core/api/sync";
import type { Fields } from "@date-record/core/records/fields";
import type { Photo } from "@date-record/core/records/types";

export interface QueuedChange extends Change {
  /** On a create: the fields that the server will add, so the record shows whole meanwhile. */
  preview?: Fields;
  refusal?: ChangeRefusal;
}

export type PhotoFacts = Pick<Photo, "id" | "width" | "height" | "takenAt" | "lat" | "lon">;
export type PhotoHome = { memoryId: string; position: number } | { noteId: string };

export interface QueuedUpload {
  photo: PhotoFacts;
  home: PhotoHome;
  tries: number;
  /** Why it stopped; only the retry button starts it again. */
  failure?: string;
}

/** What one tap on Save queued. It is stored as one value, so it lands whole or not at all. */
export interface Batch {
  order: number;
  changes: QueuedChange[];
  uploads: QueuedUpload[];
}

/** What the user has made and the server doesn't hold yet. */
export interface Work {
  batches: Batch[];
  drafts: Record<string, unknown>;
  /** Change and photo ids that the server took; they stay queued until a pull brings them back. */
  delivered: Record<string, true>;
  uploadingId: string | null;
}

const NO_WORK: Work = { batches: [], drafts: {}, delivered: {}, uploadingId: null };

export const workSlice = createSlice({
  name: "work",
  initialState: NO_WORK,
  reducers: {
    workLoaded: (_, { payload }: PayloadAction<Pick<Work, "batches" | "drafts">>) => ({
      ...NO_WORK,
      ...payload,
    }),
    workPutAway: () => NO_WORK,
    batchesChanged(work, { payload }: PayloadAction<{ batches: Batch[]; settled?: string[] }>) {
      work.batches = payload.batches;
      for (const id of payload.settled ?? []) delete work.delivered[id];
    },
    draftChanged(work, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      if (payload.value === null) delete work.drafts[payload.key];
      else work.drafts[payload.key] = payload.value;
    },
    delivered(work, { payload }: PayloadAction<string[]>) {
      for (const id of payload) work.delivered[id] = true;
    },
    uploadingChanged(work, { payload }: PayloadAction<string | null>) {
      work.uploadingId = payload;
    },
  },
});

export const {
  workLoaded,
  workPutAway,
  batchesChanged,
  draftChanged,
  delivered,
  uploadingChanged,
} = workSlice.actions;

export const homeId = (home: PhotoHome): string => ("noteId" in home ? home.noteId : home.memoryId);
