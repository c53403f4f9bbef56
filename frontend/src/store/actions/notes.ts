import { NOTE_RADIUS_M } from "@date-record/core/fix";
import type { Position } from "@date-record/core/geo";
import { UNNAMED_SPOT, type Note, type Place } from "@date-record/core/records/types";

import { creation, deletion, InvalidFields } from "../edits";
import type { Space } from "../space";
import type { NoteDraft } from "../view/notes";
import { selectPartner } from "../view/people";
import { selectRecord } from "../view/tables";

const NO_FIX = "Your position isn't sure enough yet. Wait a moment, or choose a saved place.";
const NO_PLACE = "That place is no longer in your journal. Choose another.";

function spotOf(space: Space, { placeId }: NoteDraft, here: Position | null): Place | Position {
  const spot = placeId ? selectRecord(space.state(), "place", placeId) : here;
  if (spot) return spot;
  throw new InvalidFields([{ field: "placeId", message: placeId ? NO_PLACE : NO_FIX }]);
}

/** Queues a note and gives its id. `here` must be as good a fix as would open a note. */
export async function hideNote(
  space: Space,
  draft: NoteDraft,
  { here, draftKey }: { here: Position | null; draftKey: string },
): Promise<string> {
  const { title, body, photo } = draft;
  const spot = spotOf(space, draft, here);
  const { lat, lon } = spot;
  const id = space.newId();
  const where = "id" in spot ? { placeId: spot.id } : { lat, lon };
  const edit = creation(
    "note",
    id,
    { title, body, photoId: photo?.id ?? null, ...where },
    {
      recipientId: selectPartner(space.state())?.id,
      placeName: "id" in spot ? spot.name : UNNAMED_SPOT,
      lat,
      lon,
      radiusM: NOTE_RADIUS_M,
      status: "hidden",
      openedAt: null,
    },
  );
  const photos = photo ? [{ photo, home: { noteId: id } }] : [];
  await space.save({ edits: [edit], photos, draft: draftKey });
  return id;
}

export function deleteNote(space: Space, note: Note): Promise<void> {
  return space.save({ edits: [deletion(note)] });
}
