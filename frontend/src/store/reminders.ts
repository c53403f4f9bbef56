import {
  planReminders,
  subjectOf,
  type ReminderSources,
} from "@date-record/core/calendar/reminders";
import { MINUTE_MS } from "@date-record/core/time";

import { reminderContent } from "@/services/notificationContent";

import type { Scope } from "./scope";
import type { JournalState } from "./state/store";
import { coalesced, createSerial } from "./tasks";
import { selectOccasions } from "./view/calendar";
import { selectHasLoaded, selectMe } from "./view/people";
import { selectIsBeingDeleted, selectIsPending } from "./view/queue";
import { selectTable } from "./view/tables";

/** Lets the screen answer the tap that made a change before its reminders are worked out. */
const AFTER_TAP_MS = 300;

export interface Reminders {
  /** Brings the device's reminders in line with the journal now. It never rejects. */
  reconcile(): Promise<void>;
  /** Call it once the scope is closed. Resolves when nothing more can reach the device. */
  stop(): Promise<void>;
}

/** Until the cache is whole, only what was saved on this device is known for sure. */
function sourcesOf(state: JournalState): ReminderSources {
  const prefs = selectMe(state)?.notifPrefs;
  const entries = prefs?.reminders ? selectTable(state, "entry").values() : [];
  const occasions = prefs?.specialDays ? selectOccasions(state) : [];
  if (selectHasLoaded(state)) return { entries, occasions };
  const isSavedHere = ({ id }: { id: string }): boolean => selectIsPending(state, id);
  return { entries: [...entries].filter(isSavedHere), occasions: occasions.filter(isSavedHere) };
}

/** A record that is missing from an unfinished or unreadable cache may well still exist. */
function isKnown(state: JournalState, id: string): boolean {
  if (selectHasLoaded(state) || selectIsBeingDeleted(state, id)) return true;
  const isHere = selectTable(state, "entry").has(id) || selectTable(state, "specialDay").has(id);
  return isHere && selectIsPending(state, id);
}

/** Keeps the device's scheduled reminders in step with the journal, the clock and the zone. */
export function keepReminders(
  scope: Scope,
  subscribe: (listener: () => void) => () => void,
): Reminders {
  const { clock, notifier } = scope.device;
  const serial = createSerial();
  // What each reminder was last set with. It starts empty, so that a launch sets them all again:
  // Android drops alarms on a force-stop, while Notifee goes on listing them.
  let armed = new Map<string, string>();
  let planned = { zone: "", until: -Infinity };

  async function apply(): Promise<void> {
    const held = new Set(await notifier.scheduledIds());
    const [state, zone] = [scope.state(), clock.zone()];
    const { upcoming, due } = planReminders(sourcesOf(state), zone, clock.now());
    const wanted = new Set([...upcoming, ...due].map(({ id }) => id));
    const unwanted = [...held].filter((id) => !wanted.has(id) && isKnown(state, subjectOf(id)));
    if (unwanted.length > 0) await notifier.cancel(unwanted);

    const nowArmed = new Map<string, string>();
    for (const reminder of upcoming) {
      if (!scope.isOpen()) return;
      const { id, at } = reminder;
      const content = reminderContent(reminder, zone);
      // iOS stores a wall-clock time, so even an unchanged instant is set again in a new zone.
      const terms = JSON.stringify([zone, content]);
      try {
        if (!held.has(id) || armed.get(id) !== terms) {
          await notifier.schedule(id, new Date(at), content);
        }
        nowArmed.set(id, terms);
      } catch {
        // One refusal, such as for a time that passed just now, mustn't cost the others.
      }
    }
    armed = nowArmed;
    const isComplete = armed.size === upcoming.length;
    planned = { zone, until: isComplete ? (upcoming[0]?.at ?? Infinity) : -Infinity };
  }

  const reconcile = coalesced(() => apply().catch(() => void (planned.until = -Infinity)), serial);

  let cancelWait = clock.after(AFTER_TAP_MS, check);
  let seen = scope.state();
  let hasChanged = false;

  // Each minute too: to refill as reminders fire, to retry, and since a new zone raises no event.
  function check(): void {
    cancelWait = clock.after(MINUTE_MS, check);
    if (hasChanged || clock.now() >= planned.until || clock.zone() !== planned.zone) {
      void reconcile();
    }
    hasChanged = false;
  }

  const unsubscribe = subscribe(() => {
    const [before, now] = [seen, (seen = scope.state())];
    if (hasChanged || (now.cache === before.cache && now.work.batches === before.work.batches)) {
      return;
    }
    hasChanged = true;
    cancelWait();
    cancelWait = clock.after(AFTER_TAP_MS, check);
  });

  return {
    reconcile,
    stop() {
      unsubscribe();
      cancelWait();
      return serial(async () => {});
    },
  };
}
