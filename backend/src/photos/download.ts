import { readFile } from "node:fs/promises";

import type { Session } from "../accounts/sessions";
import type { Sql } from "../db/database";
import { notFound } from "../http/refusal";
import { findRecord, isVisibleTo } from "../journal/records";
import { mayReadNote } from "../notes/present";
import type { Services } from "../services";
import { isStored } from "./admit";
import type { PhotoVariant } from "./folder";

async function maySee(sql: Sql, viewer: Session, id: string): Promise<boolean> {
  const photo = await findRecord(sql, id);
  if (!photo || photo.deleted || !isStored(photo)) return false;
  if (photo.type === "photo") return isVisibleTo(photo, viewer);
  const note = photo.parentId ? await findRecord(sql, photo.parentId) : null;
  return !!note && isVisibleTo(note, viewer) && mayReadNote(note, viewer.userId);
}

/** A copy of a photo that this user may see now. The original never leaves the server. */
export async function readCopy(
  { db, photoFolder }: Services,
  viewer: Session,
  id: string,
  size: Exclude<PhotoVariant, "original">,
): Promise<Buffer> {
  if (!viewer.coupleId || !(await maySee(db.read, viewer, id))) throw notFound();
  try {
    return await readFile(photoFolder.pathOf(viewer.coupleId, id, size));
  } catch (error) {
    // It may have been deleted a moment ago.
    throw (await maySee(db.read, viewer, id)) ? error : notFound();
  }
}
