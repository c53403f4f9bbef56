import { DESCRIPTIONS, isWritableType } from "@date-record/core/records/descriptions";
import { validateFields } from "@date-record/core/records/validate";

import type { Journal } from "../journal/journal";
import {
  findReferrers,
  referenceFieldOf,
  updateRecord,
  type StoredRecord,
} from "../journal/records";
import { noteFieldsOf } from "../notes/present";
import { discardPhotoFiles } from "../photos/folder";
import { Rejection } from "./rejection";

/** What becomes of a record when the one that it refers to is deleted. */
function fateOf({ type }: StoredRecord): "deleted" | "kept" | "unlinked" | "blocks" {
  if (!isWritableType(type) || DESCRIPTIONS[type].parentField) return "deleted";
  if (!DESCRIPTIONS[type].operations.includes("edit")) return "kept";
  return validateFields(type, "edit", { [referenceFieldOf(type)!]: null }).ok
    ? "unlinked"
    : "blocks";
}

/** Deletes a record with all that belongs to it. Its files are erased after the commit. */
export async function removeRecord(journal: Journal, record: StoredRecord): Promise<void> {
  const { tx, coupleId } = journal;
  if (record.type === "note" && noteFieldsOf(record).status === "opened") {
    throw new Rejection("conflict", "This note has already been opened.");
  }
  const referrers = await findReferrers(tx.sql, record.id);
  const blocker = referrers.find((referrer) => fateOf(referrer) === "blocks");
  if (blocker) {
    throw new Rejection("conflict", `This ${record.type} still has a ${blocker.type}.`);
  }

  for (const referrer of referrers) {
    const fate = fateOf(referrer);
    if (fate === "deleted") await removeRecord(journal, referrer);
    if (fate === "unlinked") {
      const fields = { ...referrer.fields, [referenceFieldOf(referrer.type)!]: null };
      await journal.save({ ...referrer, fields });
    }
  }
  if (record.type === "photo" || record.type === "notePhoto") {
    await discardPhotoFiles(tx, coupleId, record.id);
  }

  // Only a place keeps its fields, for a memory that is still on its way there.
  const fields = record.type === "place" ? record.fields : {};
  const tombstone = { ...record, deleted: true, fields, clocks: {} };
  if (record.seq === null) await updateRecord(tx.sql, tombstone);
  else await journal.save(tombstone);
  tx.erasedContent = true;
}
