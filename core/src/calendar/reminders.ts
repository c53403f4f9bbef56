import type { Entry } from "../records/types";
import type { PlainDate } from "../scalars";
import { addDays, DAY_MS, epochAt, MINUTE_MS, plainDateAt } from "../time";
import { firstDayOf } from "./span";
import { occurrencesFrom, type Occasion } from "./specialDays";

/** iOS keeps 64 pending notifications, and Notifee documents 50 for Android. */
export const MAX_SCHEDULED = 50;
const MORNING = "09:00";
/** So that a yearly day still repeats on a phone where the app isn't opened in between. */
const YEARS_AHEAD = 2;
/** How long a reminder that is due may still be waiting on an inexact alarm. */
const LATEST_MS = DAY_MS;
/** No reminder is further than this from its entry's start, in any zone. */
const REACH_MS = 3 * DAY_MS;

export type Reminder = { id: string; at: number } & (
  { entry: Entry } | { occasion: Occasion; date: PlainDate }
);

export interface ReminderSources {
  entries: Iterable<Entry>;
  occasions: readonly Occasion[];
}

export interface ReminderPlan {
  /** The nearest ones still to come, soonest first. */
  upcoming: Reminder[];
  /** Those whose time has just passed: not to be scheduled, nor taken back. */
  due: Reminder[];
}

const reminderId = (subjectId: string, at: number): string => `${subjectId}@${at}`;

/** The id of the entry or special day that a reminder is for. */
export const subjectOf = (id: string): string => id.split("@")[0]!;

function timesOf(entry: Entry, zone: string): Set<number> {
  const times = new Set<number>();
  if (entry.reminderLeadMin) {
    const start = entry.allDay ? epochAt(entry.start, "00:00", zone) : Date.parse(entry.start);
    times.add(start - entry.reminderLeadMin * MINUTE_MS);
  }
  if (entry.isAppointment) {
    const day = firstDayOf(entry, zone);
    times.add(epochAt(addDays(day, -1), MORNING, zone)).add(epochAt(day, MORNING, zone));
  }
  return times;
}

/** Leaves out the entries that can't have one of the nearest reminders, without using the zone. */
function contenders(entries: Iterable<Entry>, now: number): Entry[] {
  const oldest = new Date(now - LATEST_MS - REACH_MS).toISOString();
  const current = [...entries].filter(
    (entry) => (entry.reminderLeadMin || entry.isAppointment) && entry.start > oldest,
  );
  const starts = Float64Array.from(current.map((entry) => Date.parse(entry.start)));
  // Each of these is sure to have a reminder to come.
  const sure = starts.filter((start) => start > now + REACH_MS).sort();
  const horizon = (sure[MAX_SCHEDULED - 1] ?? Infinity) + 2 * REACH_MS;
  return current.filter((_, index) => starts[index]! <= horizon);
}

/** The reminders that a device in `zone` should hold at `now`. An id names a subject and a time. */
export function planReminders(sources: ReminderSources, zone: string, now: number): ReminderPlan {
  const ofEntries = contenders(sources.entries, now).flatMap((entry) =>
    [...timesOf(entry, zone)].map((at) => ({ id: reminderId(entry.id, at), at, entry })),
  );
  const firstDay = plainDateAt(now - LATEST_MS, zone);
  const ofDays = occurrencesFrom(firstDay, sources.occasions, YEARS_AHEAD).map((occurrence) => {
    const at = epochAt(occurrence.date, MORNING, zone);
    return { id: reminderId(occurrence.occasion.id, at), at, ...occurrence };
  });
  const all = [...ofEntries, ...ofDays].sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
  return {
    upcoming: all.filter(({ at }) => at > now).slice(0, MAX_SCHEDULED),
    due: all.filter(({ at }) => at <= now && at > now - LATEST_MS),
  };
}
