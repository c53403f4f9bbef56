import type { Reminder } from "@date-record/core/calendar/reminders";
import { firstDayOf } from "@date-record/core/calendar/span";
import type { NotificationPayload, ScheduledContent } from "@date-record/core/notifier";
import type { NotificationKind } from "@date-record/core/records/types";
import { daysBetween, plainDateAt } from "@date-record/core/time";

import { formatDate, formatInstant } from "@/utils/format";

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

/** It names the time and not the wait, which a late alarm would make untrue. */
export function reminderContent(reminder: Reminder, zone: string): ScheduledContent {
  if ("occasion" in reminder) {
    const route = `/calendar?day=${reminder.date}`;
    return { title: "A special day", body: `Today: ${reminder.occasion.title}`, data: { route } };
  }
  const { entry, at } = reminder;
  const date = firstDayOf(entry, zone);
  const day = ["Today", "Tomorrow"][daysBetween(plainDateAt(at, zone), date)] ?? formatDate(date);
  const time = entry.allDay ? "" : ` at ${formatInstant(entry.start, zone, "time")}`;
  const route = `/entry/${entry.id}`;
  return { title: "Coming up", body: `${day}${time}: ${entry.title}`, data: { route } };
}
