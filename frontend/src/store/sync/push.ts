import type { Change, ChangeRefusal } from "@date-record/core/api/sync";

import type { Outbox } from "../outbox";
import type { Scope } from "../scope";
import { aliasLearned } from "../state/cache";
import type { JournalState } from "../state/store";
import { delivered, type QueuedChange } from "../state/work";
import { selectUndeliveredChanges, selectUploadState, typedText } from "../view/queue";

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
function needsTelling(change: QueuedChange, { code }: ChangeRefusal): boolean {
  if (code !== "gone" && code !== "not_found") return true;
  const isEdit = change.preview === undefined;
  return typedText(change) !== "" && !(isEdit && code === "gone");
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
      if (error && needsTelling(change, error)) refusals.set(change.changeId, error);
      if (!error && id !== change.id)
        scope.dispatch(aliasLearned({ sent: change.id, lasting: id }));
    });
    scope.dispatch(delivered(changes.map((c) => c.changeId).filter((id) => !refusals.has(id))));
    await outbox.revise({
      change(change) {
        const refusal = refusals.get(change.changeId);
        return refusal ? { ...change, refusal } : change;
      },
    });
  }
}
