import type { ScheduledContent } from "@date-record/core/notifier";

import type { DeviceNotifier } from "./device";
import { contentOf } from "./notificationContent";
import { reportTap } from "./notificationTaps";
import { showToast, TOAST_MS } from "./toast";

// A timer's delay overflows past 24 days, and timers pause while a laptop sleeps.
const LONGEST_TIMER_MS = 60_000;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const shown = new Set<Notification>();
let lastReminderAt = -Infinity;

function show({ title, body, data }: ScheduledContent): void {
  showToast(body, () => reportTap(data));
  if (!document.hidden || window.Notification?.permission !== "granted") return;
  try {
    const notification = new Notification(title, { body });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      reportTap(data);
    };
  } catch {
    // Chrome on Android allows system notifications only from a service worker.
  }
}

function cancel(id: string): void {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

function showAt(id: string, date: Date, content: ScheduledContent): void {
  cancel(id);
  // One toast replaces another, so reminders for the same minute take turns.
  const wait = Math.max(date.getTime() - Date.now(), lastReminderAt + TOAST_MS - performance.now());
  if (wait <= 0) {
    lastReminderAt = performance.now();
    return show(content);
  }
  const timer = setTimeout(() => showAt(id, date, content), Math.min(wait, LONGEST_TIMER_MS));
  timers.set(id, timer);
}

/** In a browser, notifications show while the page is open. */
export const notifier: DeviceNotifier = {
  register: async () => void (await window.Notification?.requestPermission()),
  send: async (_userId, kind, payload) => show(contentOf(kind, payload)),
  schedule: async (id, date, content) => showAt(id, date, content),
  scheduledIds: async () => [...timers.keys()],
  cancel: async (ids) => ids.forEach(cancel),
  async clear() {
    [...timers.keys()].forEach(cancel);
    shown.forEach((notification) => notification.close());
  },
};
