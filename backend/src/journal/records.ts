import { DESCRIPTIONS, isWritableType } from "@date-record/core/records/descriptions";
import type { Fields } from "@date-record/core/records/fields";
import type { OwnUser } from "@date-record/core/records/types";

import type { Sql } from "../db/database";
import type { RecordRow, StoredType } from "../db/schema";
import { statement } from "../db/statement";
import { mergeKeyOf } from "./mergeKey";

/** When each field was last written, in epoch milliseconds, and under which session. */
export type Clocks = Record<string, [time: number, session: string]>;

export interface StoredRecord {
  /** Unique across all couples and types. */
  id: string;
  type: StoredType;
  /** Null only for a user who is not paired. */
  coupleId: string | null;
  /** Its place in the couple's stream of changes. Null for what is never pulled. */
  seq: number | null;
  authorId: string | null;
  /** The one user who may see it. Null for both partners. */
  audienceId: string | null;
  /** The record that this one refers to. */
  parentId: string | null;
  /** The record that this id was merged into. */
  aliasOf: string | null;
  deleted: boolean;
  fields: Fields;
  clocks: Clocks;
}

type Profile = Pick<OwnUser, "nickname" | "notifPrefs">;

export type NewRecord = Pick<StoredRecord, "id" | "type" | "authorId" | "fields"> &
  Partial<StoredRecord>;

export function withDefaults(record: NewRecord): StoredRecord {
  return {
    id: record.id,
    type: record.type,
    coupleId: record.coupleId ?? null,
    seq: record.seq ?? null,
    authorId: record.authorId,
    audienceId: record.audienceId ?? null,
    parentId: record.parentId ?? null,
    aliasOf: record.aliasOf ?? null,
    deleted: record.deleted ?? false,
    fields: record.fields,
    clocks: record.clocks ?? {},
  };
}

/** The field by which records of this type refer to another. No type has more than one. */
export function referenceFieldOf(type: StoredType): string | undefined {
  return isWritableType(type) ? Object.keys(DESCRIPTIONS[type].references ?? {})[0] : undefined;
}

export function fromRow(row: RecordRow): StoredRecord {
  return {
    id: row.id,
    type: row.type,
    coupleId: row.couple_id,
    seq: row.seq,
    authorId: row.author_id,
    audienceId: row.audience_id,
    parentId: row.parent_id,
    aliasOf: row.alias_of,
    deleted: row.deleted === 1,
    fields: JSON.parse(row.fields) as Fields,
    clocks: JSON.parse(row.clocks) as Clocks,
  };
}

function toRow(record: StoredRecord): RecordRow {
  const { fields, deleted } = record;
  const reference = referenceFieldOf(record.type);
  const parentId = reference ? (fields[reference] as string | null) : record.parentId;
  return {
    id: record.id,
    type: record.type,
    couple_id: record.coupleId,
    seq: record.seq,
    author_id: record.authorId,
    audience_id: record.audienceId,
    parent_id: deleted ? null : (parentId ?? null),
    alias_of: record.aliasOf,
    deleted: deleted ? 1 : 0,
    merge_key: deleted ? null : mergeKeyOf(record),
    source_ref: deleted ? null : ((fields.sourceRef as string | null) ?? null),
    fields: JSON.stringify(fields),
    clocks: JSON.stringify(record.clocks),
  };
}

const changeableColumns = (row: RecordRow) => ({
  couple_id: row.couple_id,
  seq: row.seq,
  audience_id: row.audience_id,
  parent_id: row.parent_id,
  alias_of: row.alias_of,
  deleted: row.deleted,
  merge_key: row.merge_key,
  source_ref: row.source_ref,
  fields: row.fields,
  clocks: row.clocks,
});

const selectById = statement((sql, { id }: { id: string }) =>
  sql.selectFrom("records").selectAll().where("id", "=", id),
);
const selectFields = statement((sql, { id }: { id: string }) =>
  sql.selectFrom("records").select("fields").where("id", "=", id),
);
const selectByParent = statement((sql, { id }: { id: string }) =>
  sql.selectFrom("records").selectAll().where("parent_id", "=", id),
);
const insertRow = statement((sql, row: RecordRow) =>
  sql
    .insertInto("records")
    .values({ id: row.id, type: row.type, author_id: row.author_id, ...changeableColumns(row) }),
);
const updateRow = statement((sql, row: RecordRow) =>
  sql.updateTable("records").set(changeableColumns(row)).where("id", "=", row.id),
);

/** Finds any couple's record, deleted or not. Check it with `isVisibleTo` before use. */
export async function findRecord(sql: Sql, id: string): Promise<StoredRecord | null> {
  const [row] = await selectById(sql, { id });
  return row ? fromRow(row) : null;
}

/** A user's own fields, without the cost of the whole record. */
export async function profileOf(sql: Sql, userId: string): Promise<Profile> {
  const [row] = await selectFields(sql, { id: userId });
  return JSON.parse(row!.fields) as Profile;
}

/** The records, deleted ones aside, that refer to this one. */
export async function findReferrers(sql: Sql, id: string): Promise<StoredRecord[]> {
  return (await selectByParent(sql, { id })).map(fromRow);
}

// These two write no sequence number of their own. Inside a couple, go through `Journal`.

export async function insertRecord(sql: Sql, record: StoredRecord): Promise<void> {
  await insertRow(sql, toRow(record));
}

export async function updateRecord(sql: Sql, record: StoredRecord): Promise<void> {
  await updateRow(sql, toRow(record));
}

/** Whether this user may know that the record exists, or did. */
export function isVisibleTo(
  record: StoredRecord,
  viewer: { userId: string; coupleId: string | null },
): boolean {
  return (
    viewer.coupleId !== null &&
    record.coupleId === viewer.coupleId &&
    (record.audienceId === null || record.audienceId === viewer.userId)
  );
}
