import type { Member } from "../http/auth";
import { writeJournal, type Journal } from "../journal/journal";
import { updateRecord, type StoredRecord } from "../journal/records";
import { releaseNote } from "../notes/hide";
import type { Services } from "../services";
import { admitPhoto, checkQuota, type Admission } from "./admit";
import type { PhotoForm } from "./form";
import { IncomingPhoto } from "./incoming";
import { preparePhoto, type PreparedPhoto } from "./prepare";

async function recordPhoto(
  journal: Journal,
  { parent, record: reserved }: Admission,
  { id, owner, takenAt, takenWhere }: PhotoForm,
  { bytes, ...measured }: PreparedPhoto,
): Promise<StoredRecord> {
  const { coupleId, tx } = journal;
  await tx.sql.insertInto("photo_files").values({ id, couple_id: coupleId, bytes }).execute();

  const fields = { ...owner, ...measured, ...(takenAt && { takenAt }), ...takenWhere };
  if (!reserved) {
    return journal.add({
      id,
      type: "photo",
      authorId: parent.authorId,
      parentId: parent.id,
      fields,
    });
  }
  const notePhoto = { ...reserved, fields };
  await updateRecord(tx.sql, notePhoto);
  await releaseNote(journal, parent);
  return notePhoto;
}

/** Stores a photo durably, or nothing at all. A repeat gets the first photo and changes nothing. */
export async function uploadPhoto(
  services: Services,
  member: Member,
  form: PhotoForm,
): Promise<StoredRecord> {
  const { config, db } = services;
  const early = await admitPhoto(db.read, member, form);
  if (early.record && early.isRepeat) return early.record;

  const incoming = await IncomingPhoto.begin(services, member.coupleId, form.id);
  try {
    await incoming.write("original", form.content);
    const prepared = await preparePhoto(incoming);
    const stored = await writeJournal(db, member, async (journal) => {
      // Asked again under the lock, since anything may have happened while the file arrived.
      const admission = await admitPhoto(journal.tx.sql, member, form);
      if (admission.record && admission.isRepeat) return admission.record;
      await checkQuota(journal.tx.sql, member.coupleId, prepared.bytes, config.photoQuotaBytes);
      await incoming.moveIntoPlace();
      return recordPhoto(journal, admission, form, prepared);
    });
    await incoming.finish();
    return stored;
  } catch (error) {
    await incoming.abandon();
    throw error;
  }
}
