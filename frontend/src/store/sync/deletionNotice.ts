import { isReadable, type JournalRecord, type Tombstone } from "@date-record/core/records/types";

import type { JournalState } from "../state/store";
import { selectMyId, selectPartnerName } from "../view/people";
import { selectIsBeingDeleted } from "../view/queue";
import { selectCached } from "../view/tables";

function describe(state: JournalState, record: JournalRecord): string | null {
  const partner = selectPartnerName(state);
  switch (record.type) {
    case "memory":
      return record.authorId === selectMyId(state) ? null : `${partner} deleted a memory.`;
    case "note":
      return isReadable(record) ? null : `${partner} took back the note at ${record.placeName}.`;
    case "comment":
      return record.authorId === selectMyId(state) ? null : `${partner} deleted a comment.`;
    case "photo": {
      const memory = selectCached(state, "memory").get(record.memoryId);
      return memory?.authorId === selectMyId(state) ? null : `${partner} deleted a photo.`;
    }
    case "place":
      return `“${record.name}” was deleted.`;
    case "entry":
    case "specialDay":
      return `“${record.title}” was deleted.`;
    default:
      return null;
  }
}

function parentOf(record: JournalRecord): string | null {
  if (record.type === "comment") return record.entryId;
  return record.type === "photo" ? record.memoryId : null;
}

/** A toast for records that were deleted on another device. Call it before they leave the cache. */
export function deletionNotice(state: JournalState, tombstones: Tombstone[]): string | null {
  const goneIds = new Set(tombstones.map((tombstone) => tombstone.id));
  const notices = tombstones.flatMap(({ type, id }) => {
    const record = type === "notification" ? undefined : selectCached(state, type).get(id);
    const isNews =
      record && !selectIsBeingDeleted(state, id) && !goneIds.has(parentOf(record) ?? "");
    return (isNews && describe(state, record)) || [];
  });
  if (notices.length <= 1) return notices[0] ?? null;
  return `${notices.length} things were deleted from your journal.`;
}
