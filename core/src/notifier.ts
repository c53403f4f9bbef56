import type { NotificationKind } from "./records/types";

export interface NotificationPayload {
  /** The entry or note that a tap leads to. */
  subjectId: string;
  text: string;
}

export interface ScheduledContent {
  title: string;
  body: string;
  data?: Record<string, string>;
}

/**
 * Notifications without a push vendor. The server does the sending, as a record that sync
 * carries; the phone shows what arrives and does the scheduling.
 */
export interface Notifier {
  register(token: string): Promise<void>;
  send(userId: string, type: NotificationKind, payload: NotificationPayload): Promise<void>;
  schedule(id: string, date: Date, content: ScheduledContent): Promise<void>;
}
