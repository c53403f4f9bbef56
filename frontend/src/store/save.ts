import { DESCRIPTIONS } from "@date-record/core/records/descriptions";

import type { Edit } from "./edits";
import type { Outbox } from "./outbox";
import type { Scope } from "./scope";
import { homeId, type QueuedChange, type QueuedUpload } from "./state/work";

export interface Save {
  /** Sent in this order. Nulls, from amendments that changed nothing, are passed over. */
  edits: (Edit | null)[];
  /** Photos already put in storage with `photos.keep`. */
  photos?: Pick<QueuedUpload, "photo" | "home">[];
  /** The draft that this save replaces. */
  draft?: string;
}

function stamp({ owner, device, api }: Scope, edit: Edit): QueuedChange {
  const now = device.clock.now();
  const editedAt = new Date(now).toISOString();
  const change = { ...edit, changeId: device.newId(), editedAt };
  if (!edit.preview) return change;
  const { authorField } = DESCRIPTIONS[edit.type];
  const author = authorField && { [authorField]: owner.userId };
  // On the server's clock, like the records that it is listed among.
  const createdAt = new Date(now + api.clockOffsetMs()).toISOString();
  const preview = { coupleId: owner.coupleId, createdAt, ...author, ...edit.preview };
  return { ...change, preview };
}

/** Queues one tap's worth of work, all of it or none. */
export function queueSave(scope: Scope, outbox: Outbox, save: Save): Promise<void> {
  const edits = save.edits.filter((edit) => edit !== null);
  const deleted = new Set(edits.filter((edit) => edit.op === "delete").map((edit) => edit.id));
  return outbox.add({
    changes: edits.map((edit) => stamp(scope, edit)),
    uploads: (save.photos ?? []).map((photo) => ({ ...photo, tries: 0 })),
    draft: save.draft,
    upload: (upload) =>
      deleted.has(upload.photo.id) || deleted.has(homeId(upload.home)) ? null : upload,
  });
}
