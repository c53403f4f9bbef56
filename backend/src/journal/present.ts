import type {
  JournalRecord,
  OwnUser,
  PartnerUser,
  PulledRecord,
  RecordType,
} from "@date-record/core/records/types";

import { presentNote } from "../notes/present";
import type { StoredRecord } from "./records";

export function presentOwnUser({ id, coupleId, fields }: StoredRecord): OwnUser {
  return { type: "user", id, coupleId, ...fields } as OwnUser;
}

export function presentPartner({ id, fields }: StoredRecord): PartnerUser {
  return { type: "user", id, nickname: fields.nickname, birthday: fields.birthday } as PartnerUser;
}

/** A stored record as this user may have it. */
export function presentRecord(record: StoredRecord, viewerId: string): PulledRecord {
  const { id, type } = record;
  if (record.deleted) return { type: type as RecordType, id, deleted: true };
  if (type === "note") return presentNote(record, viewerId);
  if (type === "user") return id === viewerId ? presentOwnUser(record) : presentPartner(record);
  return { type, id, ...record.fields } as JournalRecord;
}
