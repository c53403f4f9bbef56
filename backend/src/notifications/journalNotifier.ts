import { randomUUID } from "node:crypto";

import type { Notifier } from "@date-record/core/notifier";
import type { NotifPrefs } from "@date-record/core/records/fields";
import type { NotificationKind } from "@date-record/core/records/types";

import type { Journal } from "../journal/journal";
import { profileOf } from "../journal/records";

const TOGGLE_FOR: Record<NotificationKind, keyof NotifPrefs> = {
  entry_added: "calendarChanges",
  entry_edited: "calendarChanges",
  comment: "comments",
  note_opened: "notes",
};

/** A version 7 UUID. Such ids share the last page of the index, where random ones each write one. */
function timeOrderedId(): string {
  const time = Date.now().toString(16).padStart(12, "0");
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}

/** The server's part of `Notifier`: a record for one user, committed with its cause. */
export function journalNotifier(journal: Journal): Pick<Notifier, "send"> {
  return {
    async send(userId, kind, payload) {
      const { notifPrefs } = await profileOf(journal.tx.sql, userId);
      if (!notifPrefs[TOGGLE_FOR[kind]]) return;
      await journal.add({
        id: timeOrderedId(),
        type: "notification",
        authorId: null,
        audienceId: userId,
        fields: { kind, ...payload, createdAt: new Date().toISOString() },
      });
    },
  };
}
