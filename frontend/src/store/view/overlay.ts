import { DESCRIPTIONS } from "@date-record/core/records/descriptions";
import type { Fields } from "@date-record/core/records/fields";
import type { JournalRecord } from "@date-record/core/records/types";

import type { Cache } from "../state/cache";
import type { QueuedChange, QueuedUpload } from "../state/work";

type Records = ReadonlyMap<string, JournalRecord>;

function applied(
  known: JournalRecord | undefined,
  change: QueuedChange,
  aliases: Cache["aliases"],
): Fields {
  const { type, id, editedAt } = change;
  const { defaults, references = {}, mergedByKey = [] } = DESCRIPTIONS[type];
  const base: Fields = known
    ? { ...known }
    : { type, id: aliases[id] ?? id, createdAt: editedAt, ...defaults, ...change.preview };
  const record: Fields = { ...base, ...change.fields, updatedAt: editedAt };
  for (const field of mergedByKey) {
    record[field] = { ...(base[field] as Fields), ...(record[field] as Fields) };
  }
  for (const field of Object.keys(references)) {
    const lasting = aliases[record[field] as string];
    if (lasting) record[field] = lasting;
  }
  return record;
}

/** The server's records of one type, with this device's queue laid over them. */
export function overlay(
  cached: Records,
  changes: readonly QueuedChange[],
  uploads: readonly QueuedUpload[],
  aliases: Cache["aliases"],
): Records {
  if (changes.length === 0 && uploads.length === 0) return cached;
  const records = new Map(cached);
  for (const { photo, home } of uploads) {
    if ("memoryId" in home && !records.has(photo.id)) {
      records.set(photo.id, { type: "photo", ...photo, ...home });
    }
  }
  for (const change of changes) {
    const id = aliases[change.id] ?? change.id;
    const known = records.get(id);
    if (change.op === "delete") {
      // The partner may open a note first, so it stays listed until the server agrees.
      if (change.type !== "note" || !cached.has(id)) records.delete(id);
    } else if (known || change.preview) {
      records.set(id, applied(known, change, aliases) as unknown as JournalRecord);
    }
  }
  return records;
}
