import { randomUUID } from "node:crypto";

import type { Notifier } from "@date-record/core/notifier";
import type { NotifPrefs } from "@date-record/core/records/fields";
import type { NotificationKind } from "@date-record/core/records/types";

import type { Journal } from "../journal/journal";

const TOGGLE_FOR: Record<NotificationKind, keyof NotifPrefs> = {
  entry_added: "calendarChanges",
  entry_edited: "calendarChanges",
  comment: "comments",
  note_opened: "notes",
};

/** The server's part of `Notifier`: a record for one user, committed with its cause. */
export function journalNotifier(journal: Journal): Pick<Notifier, "send"> {
  return {
    async send(userId, kind, payload) {
      const prefs = (await journal.find(userId))!.fields.notifPrefs as NotifPrefs;
      if (!prefs[TOGGLE_FOR[kind]]) return;
      await journal.add({
        id: randomUUID(),
        type: "notification",
        authorId: null,
        audienceId: userId,
        fields: { kind, ...payload, createdAt: new Date().toISOString() },
      });
    },
  };
}
