import { openNoteSchema } from "@date-record/core/api/requests";
import {
  checkFix,
  MAX_FIX_ACCURACY_M,
  MAX_FIX_AGE_MS,
  type FixVerdict,
} from "@date-record/core/fix";
import type { Note } from "@date-record/core/records/types";
import { idSchema } from "@date-record/core/scalars";

import type { Database } from "../db/database";
import type { Member } from "../http/auth";
import { notFound, parseOrRefuse, Refusal } from "../http/refusal";
import { writeJournal } from "../journal/journal";
import { isVisibleTo } from "../journal/records";
import { announce } from "../notifications/announce";
import { noteFieldsOf, presentNote } from "./present";

function refusalFor(verdict: Exclude<FixVerdict, { code: "ok" }>): Refusal {
  switch (verdict.code) {
    case "fix_stale":
      return new Refusal(
        verdict.code,
        `The position must be from the last ${MAX_FIX_AGE_MS / 1000} s.`,
      );
    case "fix_inaccurate":
      return new Refusal(verdict.code, `The position must be good to ${MAX_FIX_ACCURACY_M} m.`);
    case "too_far":
      return new Refusal(verdict.code, `You're ${Math.round(verdict.distanceM)} m away.`, {
        distanceM: verdict.distanceM,
      });
  }
}

/** Opens a note for its recipient. The position decides, and is then forgotten. */
export async function openNote(
  db: Database,
  member: Member,
  noteId: string,
  body: unknown,
): Promise<Note> {
  // Taken on arrival: waiting for the lock must not age the fix.
  const now = Date.now();
  const id = idSchema.safeParse(noteId).data;
  if (!id) throw notFound();

  return writeJournal(db, member, async (journal) => {
    const record = await journal.find(id);
    if (record?.type !== "note" || record.deleted || !isVisibleTo(record, member)) throw notFound();
    const note = noteFieldsOf(record);
    if (note.recipientId !== member.userId) {
      throw new Refusal("not_recipient", "Only the one it was hidden for can open a note.");
    }
    const fix = parseOrRefuse(openNoteSchema, body);
    if (note.status === "opened") return presentNote(record, member.userId);

    const verdict = checkFix(fix, note, now);
    if (verdict.code !== "ok") throw refusalFor(verdict);
    const opened = await journal.save({
      ...record,
      fields: { ...note, status: "opened", openedAt: new Date(now).toISOString() },
    });
    await announce(journal, member.userId, "note_opened", opened);
    return presentNote(opened, member.userId);
  });
}
