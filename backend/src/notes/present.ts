import type { LockedNote, Note, ReadableNote } from "@date-record/core/records/types";

import type { StoredRecord } from "../journal/records";
import { merged } from "../merged";

export type NoteFields = Omit<ReadableNote, "type" | "id">;

export const noteFieldsOf = (record: StoredRecord): NoteFields => record.fields as NoteFields;

/**
 * Shapes every note that leaves the server. The locked fields are listed one by one, so a field
 * added later stays withheld until someone decides otherwise.
 */
export function presentNote(record: StoredRecord, viewerId: string): Note {
  const note = noteFieldsOf(record);
  const locked: LockedNote = {
    type: "note",
    id: record.id,
    coupleId: note.coupleId,
    authorId: note.authorId,
    recipientId: note.recipientId,
    placeId: note.placeId,
    placeName: note.placeName,
    lat: note.lat,
    lon: note.lon,
    radiusM: note.radiusM,
    status: note.status,
    createdAt: note.createdAt,
  };
  if (!mayReadNote(record, viewerId)) return locked;
  const { title, body, photoId, openedAt } = note;
  const readable = merged(locked, { title, body, photoId, openedAt });
  return record.audienceId === null ? readable : { ...readable, awaitsPhoto: true };
}

/** Whether this user may have the note's words and photo. */
export function mayReadNote(record: StoredRecord, viewerId: string): boolean {
  const { authorId, recipientId, status } = noteFieldsOf(record);
  return viewerId === authorId || (viewerId === recipientId && status === "opened");
}
