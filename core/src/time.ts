import moment from "moment-timezone";

import type { PlainDate } from "./scalars";

// Zone rules come from bundled data: Hermes keeps the old zone after the phone's changes,
// and its Intl lacks some zone names.

/** The date on the wall in `zone` at a given moment. */
export function plainDateAt(epochMs: number, zone: string): PlainDate {
  return moment.tz(epochMs, zone).format("YYYY-MM-DD");
}

/** The date and time on the wall in `zone`, as `YYYY-MM-DDTHH:mm:ss`. */
export function wallClockAt(epochMs: number, zone: string): string {
  return moment.tz(epochMs, zone).format("YYYY-MM-DDTHH:mm:ss");
}

/** `HH:mm` on the wall. */
export type PlainTime = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** When the wall in `zone` shows this. A skipped time moves forward; a repeated one is the first. */
export function epochAt(date: PlainDate, time: PlainTime, zone: string): number {
  // Asking the zone for its offset is many times quicker than building a moment.
  const digits = Date.parse(`${date}T${time}:00Z`);
  return digits + Math.round((moment.tz.zone(zone)?.parse(digits) ?? 0) * MINUTE_MS);
}

export function addDays(date: PlainDate, days: number): PlainDate {
  return plainDateAt(Date.parse(date) + days * DAY_MS, "UTC");
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The first day of the month that is `months` after the one that `date` is in. */
export function monthStart(date: PlainDate, months = 0): PlainDate {
  const first = new Date(date);
  first.setUTCMonth(first.getUTCMonth() + months, 1);
  return first.toISOString().split("T")[0]!;
}
