import { isSamePlace, type PlaceIdentity } from "@date-record/core/places/samePlace";
import { distanceM } from "@date-record/core/geo";
import { DESCRIPTIONS } from "@date-record/core/records/descriptions";
import type { Fields, WritableType } from "@date-record/core/records/fields";

import { statement } from "../db/statement";
import type { Journal } from "../journal/journal";
import { mergeKeyOf } from "../journal/mergeKey";
import { fromRow, isVisibleTo, type NewRecord, type StoredRecord } from "../journal/records";
import type { Edit } from "./edit";
import { deletedId, unknownId } from "./rejection";

const selectBy = (column: "merge_key" | "source_ref") =>
  statement((sql, { coupleId, value }: { coupleId: string; value: string }) =>
    sql
      .selectFrom("records")
      .selectAll()
      .where("couple_id", "=", coupleId)
      .where(column, "=", value),
  );
const selectByMergeKey = selectBy("merge_key");
const selectBySourceRef = selectBy("source_ref");

/** The record that an id stands for, deleted or not. Null if the id has never been used. */
export async function resolveId(
  { journal, member }: Edit,
  type: WritableType,
  id: string,
  field: string,
): Promise<StoredRecord | null> {
  let record = await journal.find(id);
  if (record && (record.type !== type || !isVisibleTo(record, member))) throw unknownId(field);
  while (record?.aliasOf) record = await journal.find(record.aliasOf);
  return record;
}

/** Checks the record that `fields` refers to, and puts its lasting id there. */
export async function resolveReference(
  edit: Edit,
  type: WritableType,
  fields: Fields,
): Promise<StoredRecord | null> {
  const [reference] = Object.entries(DESCRIPTIONS[type].references ?? {});
  if (!reference || !fields[reference[0]]) return null;
  const [field, targetType] = reference;
  const target = await resolveId(edit, targetType, fields[field] as string, field);
  if (!target) throw unknownId(field);
  // A memory is worth more than the partner's tidying: it brings its place back.
  if (target.deleted && type !== "memory") throw deletedId(field);
  const lasting = (target.deleted && (await findTwin(edit.journal, target))) || target;
  if (lasting !== target) await edit.journal.save({ ...target, aliasOf: lasting.id, fields: {} });
  fields[field] = lasting.id;
  return lasting;
}

/** The stored record that is the same place, or the same author's same rating or answer. */
export async function findTwin(journal: Journal, record: NewRecord): Promise<StoredRecord | null> {
  const { coupleId, tx } = journal;
  const key = mergeKeyOf(record);
  if (key === null) return null;
  const alike = (await selectByMergeKey(tx.sql, { coupleId, value: key })).map(fromRow);
  if (record.type !== "place") return alike[0] ?? null;

  const identityOf = ({ fields }: NewRecord) => fields as unknown as PlaceIdentity;
  const place = identityOf(record);
  if (place.sourceRef) {
    const [row] = await selectBySourceRef(tx.sql, { coupleId, value: place.sourceRef });
    if (row) return fromRow(row);
  }
  const gap = (other: StoredRecord): number => distanceM(place, identityOf(other));
  const same = alike.filter((other) => isSamePlace(place, identityOf(other)));
  return same.sort((a, b) => gap(a) - gap(b))[0] ?? null;
}
