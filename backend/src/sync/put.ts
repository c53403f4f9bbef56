import { DESCRIPTIONS } from "@date-record/core/records/descriptions";
import type { Fields, WritableType } from "@date-record/core/records/fields";
import { validateFields } from "@date-record/core/records/validate";

import { updateRecord, type Clocks, type StoredRecord } from "../journal/records";
import { hideNote } from "../notes/hide";
import { announce } from "../notifications/announce";
import type { Edit } from "./edit";
import { mergeFields } from "./lastWriteWins";
import { findTwin, resolveReference } from "./lookup";
import { Rejection } from "./rejection";

const clockOf = ({ time, member }: Edit): Clocks[string] => [time, member.sessionTag];

function validated(type: WritableType, mode: "create" | "edit", input: unknown): Fields {
  const validation = validateFields(type, mode, input);
  if (validation.ok) return validation.fields;
  const { field, message } = validation.problems[0]!;
  throw new Rejection("invalid", `${field || "fields"}: ${message}`);
}

async function restoreIfDeleted({ journal }: Edit, place: StoredRecord | null): Promise<void> {
  if (place?.deleted) await journal.save({ ...place, deleted: false });
}

/** Gives the record's lasting id. */
export async function createRecord(
  edit: Edit,
  type: WritableType,
  id: string,
  input: unknown,
): Promise<string> {
  const { journal, member } = edit;
  const description = DESCRIPTIONS[type];
  const given = validated(type, "create", input);
  const referent = await resolveReference(edit, type, given);
  const createdAt = new Date(edit.time).toISOString();
  const isEditable = description.operations.includes("edit");
  const draft = {
    id,
    type,
    authorId: member.userId,
    fields: {
      coupleId: journal.coupleId,
      ...(description.authorField && { [description.authorField]: member.userId }),
      ...description.defaults,
      ...given,
      createdAt,
      updatedAt: createdAt,
    },
    clocks: isEditable
      ? mergeFields(description, { fields: {}, clocks: {} }, given, clockOf(edit)).clocks
      : {},
  };

  const twin = await findTwin(journal, draft);
  if (twin) {
    await journal.add({
      ...draft,
      seq: null,
      aliasOf: twin.id,
      deleted: true,
      fields: {},
      clocks: {},
    });
    // A second rating or answer is its author's change of mind. A place stays as first saved.
    if (description.onePerAuthor) await writeFields(edit, type, twin, given);
    return twin.id;
  }

  await restoreIfDeleted(edit, referent);
  if (type === "note") await hideNote(journal, draft, referent);
  else await journal.add(draft);
  if (type === "entry") await announce(journal, member.userId, "entry_added", draft);
  if (type === "comment") await announce(journal, member.userId, "comment", referent!);
  return id;
}

export async function editRecord(
  edit: Edit,
  type: WritableType,
  record: StoredRecord,
  input: unknown,
): Promise<void> {
  const given = validated(type, "edit", input);
  const referent = await resolveReference(edit, type, given);
  const moved = DESCRIPTIONS[type].fixed?.find(
    (field) => field in given && given[field] !== record.fields[field],
  );
  if (moved) throw new Rejection("invalid", `${moved}: This can't be changed.`);

  const saved = await writeFields(edit, type, record, given);
  if (!saved) return;
  if (saved.fields.placeId === referent?.id) await restoreIfDeleted(edit, referent);
  if (type === "entry") await announce(edit.journal, edit.member.userId, "entry_edited", saved);
}

/** Gives the saved record, or null if no value changed. */
async function writeFields(
  edit: Edit,
  type: WritableType,
  record: StoredRecord,
  given: Fields,
): Promise<StoredRecord | null> {
  const { fields, clocks, hasChanged } = mergeFields(
    DESCRIPTIONS[type],
    record,
    given,
    clockOf(edit),
  );
  if (!hasChanged) {
    // Nothing to pull, but an older edit that arrives later must still lose to this one.
    await updateRecord(edit.journal.tx.sql, { ...record, clocks });
    return null;
  }
  if (typeof fields.updatedAt === "string") {
    fields.updatedAt = new Date(Math.max(Date.parse(fields.updatedAt), edit.time)).toISOString();
  }
  return edit.journal.save({ ...record, fields, clocks });
}
