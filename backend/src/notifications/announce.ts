import type { Fields } from "@date-record/core/records/fields";
import { UNNAMED_SPOT, type NotificationKind } from "@date-record/core/records/types";

import type { Journal } from "../journal/journal";
import { profileOf, type StoredRecord } from "../journal/records";
import { journalNotifier } from "./journalNotifier";

// A notification outlives its subject and shows on a lock screen, so it quotes no note or comment.
const DEEDS: Record<NotificationKind, (subject: Fields) => string> = {
  entry_added: ({ title }) => `added “${title}” to your calendar`,
  entry_edited: ({ title }) => `changed “${title}”`,
  comment: ({ title }) => `commented on “${title}”`,
  note_opened: ({ placeName }) =>
    placeName === UNNAMED_SPOT ? "found your note" : `found your note at ${placeName}`,
};

/** Tells the other partner what `actorId` did to an entry or a note. */
export async function announce(
  journal: Journal,
  actorId: string,
  kind: NotificationKind,
  subject: Pick<StoredRecord, "id" | "fields">,
): Promise<void> {
  const { nickname } = await profileOf(journal.tx.sql, actorId);
  await journalNotifier(journal).send(journal.partnerOf(actorId), kind, {
    subjectId: subject.id,
    text: `${nickname} ${DEEDS[kind](subject.fields)}`,
  });
}
