import type { NotificationPayload, ScheduledContent } from "@date-record/core/notifier";
import type { NotificationKind } from "@date-record/core/records/types";

const TITLES: Record<NotificationKind, string> = {
  note_opened: "Your note was found",
  entry_added: "New in your calendar",
  entry_edited: "A plan changed",
  comment: "New comment",
};

/** `data.route` is the screen that a tap opens. */
export function contentOf(kind: NotificationKind, payload: NotificationPayload): ScheduledContent {
  const route = `/${kind === "note_opened" ? "note" : "entry"}/${payload.subjectId}`;
  return { title: TITLES[kind], body: payload.text, data: { route } };
}
