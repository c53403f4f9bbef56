import { NOTE_RADIUS_M } from "@date-record/core/fix";
import { UNNAMED_SPOT } from "@date-record/core/records/types";

import type { Journal } from "../journal/journal";
import type { NewRecord, StoredRecord } from "../journal/records";
import { merged } from "../merged";
import { Rejection, unknownId } from "../sync/rejection";

/** Stores a new note with all that only the server may set. */
export async function hideNote(
  journal: Journal,
  draft: NewRecord & { authorId: string },
  place: StoredRecord | null,
): Promise<void> {
  const { id, authorId, fields } = draft;
  const photoId = fields.photoId as string | null;
  if (photoId) await reservePhotoId(journal, draft, photoId);
  const spot = place?.fields ?? fields;
  const serverSet = {
    recipientId: journal.partnerOf(authorId),
    placeName: place?.fields.name ?? UNNAMED_SPOT,
    lat: spot.lat,
    lon: spot.lon,
    radiusM: NOTE_RADIUS_M,
    status: "hidden",
    openedAt: null,
  };
  await journal.add({
    id,
    type: "note",
    authorId,
    // Withheld until its photo is stored, so that it never opens with a part missing.
    audienceId: photoId ? authorId : null,
    fields: merged(fields, serverSet),
  });
}

/** A note that could name a photo in use would hand that photo to its own author. */
async function reservePhotoId(journal: Journal, note: NewRecord, photoId: string): Promise<void> {
  const holder = await journal.find(photoId);
  if (holder && holder.coupleId !== journal.coupleId) throw unknownId("photoId");
  if (holder || photoId === note.id) {
    throw new Rejection("invalid", "photoId: A note's photo needs an id of its own.");
  }
  await journal.add({
    id: photoId,
    type: "notePhoto",
    seq: null,
    authorId: note.authorId,
    audienceId: note.authorId,
    parentId: note.id,
    fields: {},
  });
}

/** Shows the recipient a note whose photo is now stored. Safe to repeat. */
export async function releaseNote(journal: Journal, note: StoredRecord): Promise<void> {
  if (note.audienceId !== null) await journal.save({ ...note, audienceId: null });
}
