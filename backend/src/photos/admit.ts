import { PHOTO_LIMITS } from "@date-record/core/limits";

import type { Sql } from "../db/database";
import type { Member } from "../http/auth";
import { notFound, Refusal } from "../http/refusal";
import { findRecord, findReferrers, isVisibleTo, type StoredRecord } from "../journal/records";
import type { PhotoForm } from "./form";

/** What an upload that may go ahead finds in the journal. */
export interface Admission {
  /** The memory or note. */
  parent: StoredRecord;
  /** A note reserves its photo's record. A memory's photo has none until it is stored. */
  record: StoredRecord | null;
  isRepeat: boolean;
}

const isPhoto = ({ type }: StoredRecord): boolean => type === "photo" || type === "notePhoto";

/** A note's photo has a record before it has files, but no size until then. */
export const isStored = (record: StoredRecord): boolean =>
  isPhoto(record) && "width" in record.fields;

/** Refuses an upload that this member may not make now. */
export async function admitPhoto(
  sql: Sql,
  member: Member,
  { id, owner }: PhotoForm,
): Promise<Admission> {
  const [type, parentId] = "noteId" in owner ? ["note", owner.noteId] : ["memory", owner.memoryId];
  const parent = await findRecord(sql, parentId);
  if (parent?.type !== type || parent.deleted || !isVisibleTo(parent, member)) throw notFound();
  if (parent.authorId !== member.userId) {
    throw new Refusal("forbidden", `Only the author of a ${type} can add a photo to it.`);
  }

  // Counted before the id is looked up: a repeat that commits in between is then no eleventh photo.
  const photos = (await findReferrers(sql, parentId)).filter(isPhoto);
  const record = await findRecord(sql, id);
  if (record) {
    if (record.parentId !== parentId || !isPhoto(record)) throw notFound();
    return { parent, record, isRepeat: isStored(record) };
  }
  if (type === "note") throw notFound();
  if (photos.length >= PHOTO_LIMITS.perMemory) {
    throw new Refusal("conflict", `A memory can have at most ${PHOTO_LIMITS.perMemory} photos.`);
  }
  return { parent, record, isRepeat: false };
}

export async function checkQuota(
  sql: Sql,
  coupleId: string,
  bytes: number,
  quota: number,
): Promise<void> {
  const { used } = await sql
    .selectFrom("photo_files")
    .select(({ fn }) => fn.sum("bytes").as("used"))
    .where("couple_id", "=", coupleId)
    .executeTakeFirstOrThrow();
  if (Number(used) + bytes <= quota) return;
  const gigabytes = Number((quota / 1024 ** 3).toPrecision(3));
  throw new Refusal(
    "too_large",
    `Your ${gigabytes} GB of photo storage has no room for this photo.`,
  );
}
