import type { Change, ChangeRefusal } from "@date-record/core/api/sync";
import { UNNAMED_SPOT } from "@date-record/core/records/types";

import type { Outbox } from "../outbox";
import type { Scope } from "../scope";
import { aliasLearned } from "../state/cache";
import type { JournalState } from "../state/store";
import { delivered, type QueuedChange } from "../state/work";
import {
  selectIsBeingDeleted,
  selectUndeliveredChanges,
  selectUploadState,
  typedText,
} from "../view/queue";

// Well inside the server's limits even when every change is as long as it may be.
const CHANGES_PER_PUSH = 200;

/** A change that names a photo must not overtake that photo's upload. */
function waitsForUpload(state: JournalState, { type, id, op, fields }: QueuedChange): boolean {
  if (type === "photo" && op === "delete") return state.work.uploadingId === id;
  const photoId = type === "photo" ? id : fields?.albumCoverPhotoId;
  return typeof photoId === "string" && selectUploadState(state, photoId) !== "done";
}

function sendable(state: JournalState): QueuedChange[] {
  // Later changes to a waiting record wait with it, so that they still arrive in order.
  const waiting = new Set<string>();
  return selectUndeliveredChanges(state)
    .filter((change) => {
      if (waitsForUpload(state, change)) waiting.add(change.id);
      return !waiting.has(change.id);
    })
    .slice(0, CHANGES_PER_PUSH);
}

const toWire = ({ changeId, op, type, id, editedAt, fields }: QueuedChange): Change => ({
  changeId,
  op,
  type,
  id,
  editedAt,
  fields,
});

/** A delete beats an edit, so those refusals need no telling, unless new words would be lost. */
function needsTelling(state: JournalState, change: QueuedChange, { code }: ChangeRefusal): boolean {
  if (code !== "gone" && code !== "not_found") return true;
  if (selectIsBeingDeleted(state, change.id)) return false;
  const isEdit = change.preview === undefined;
  return typedText(change) !== "" && !(isEdit && code === "gone");
}

/** A note whose place was deleted on the way keeps its pin, so its words and photo aren't lost. */
function withoutPlace(scope: Scope, change: QueuedChange): QueuedChange | null {
  const { type, fields, preview } = change;
  if (type !== "note" || !fields?.placeId || !preview) return null;
  return {
    ...change,
    changeId: scope.device.newId(),
    fields: { ...fields, placeId: null, lat: preview.lat, lon: preview.lon },
    preview: { ...preview, placeName: UNNAMED_SPOT },
  };
}

/** Sends the queue in order. A refused change is set aside and holds up nothing. */
export async function push(scope: Scope, outbox: Outbox): Promise<void> {
  for (
    let changes = sendable(scope.state());
    changes.length > 0;
    changes = sendable(scope.state())
  ) {
    const { results } = await scope.api.push({
      coupleId: scope.owner.coupleId,
      sentAt: new Date(scope.device.clock.now()).toISOString(),
      changes: changes.map(toWire),
    });

    const refusals = new Map<string, ChangeRefusal>();
    changes.forEach((change, index) => {
      const { id, error } = results[index]!;
      if (error && needsTelling(scope.state(), change, error)) refusals.set(change.changeId, error);
      if (!error && id !== change.id)
        scope.dispatch(aliasLearned({ sent: change.id, lasting: id }));
    });
    scope.dispatch(delivered(changes.map((c) => c.changeId).filter((id) => !refusals.has(id))));
    await outbox.revise({
      change(change) {
        const refusal = refusals.get(change.changeId);
        if (!refusal) return change;
        return (refusal.code === "gone" && withoutPlace(scope, change)) || { ...change, refusal };
      },
    });
  }
}
