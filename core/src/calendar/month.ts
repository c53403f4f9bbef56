import type { Entry } from "../records/types";
import type { PlainDate } from "../scalars";
import { addDays, daysBetween, epochAt, monthStart } from "../time";
import { occurrencesIn, yearOf, type Occasion } from "./specialDays";

export interface Day {
  date: PlainDate;
  /** All-day entries first, then by start. */
  entries: Entry[];
  occasions: Occasion[];
}

function inListOrder(a: Entry, b: Entry): number {
  if (a.allDay !== b.allDay) return a.allDay ? -1 : 1;
  return Date.parse(a.start) - Date.parse(b.start) || (a.id < b.id ? -1 : 1);
}

/**
 * Each day of the month that `date` is in, with what falls on it in `zone`. Only the month's
 * midnights go through the zone; entries are compared with those, however many or long they are.
 */
export function daysOfMonth(
  date: PlainDate,
  zone: string,
  entries: ReadonlyMap<string, Entry>,
  occasions: readonly Occasion[],
): Day[] {
  const [first, next] = [monthStart(date), monthStart(date, 1)];
  const special = occurrencesIn(yearOf(first), occasions);
  const days = Array.from({ length: daysBetween(first, next) }, (_, index): Day => {
    const day = first.slice(0, 8) + String(index + 1).padStart(2, "0");
    const falling = special.filter((occurrence) => occurrence.date === day);
    return { date: day, entries: [], occasions: falling.map(({ occasion }) => occasion) };
  });
  const midnights = [...days.map((day) => day.date), next].map((day) =>
    epochAt(day, "00:00", zone),
  );

  // ISO text sorts as time does, so the rest of the years are passed over without being parsed.
  const [earliest, latest] = [addDays(first, -1), addDays(next, 1)];
  const near: Entry[] = [];
  entries.forEach((entry) => entry.end >= earliest && entry.start < latest && near.push(entry));

  for (const entry of near.sort(inListOrder)) {
    const start = Date.parse(entry.start);
    // An entry that ends at midnight doesn't reach into the new day.
    const last = Math.max(start, Date.parse(entry.end) - 1);
    days.forEach((day, index) => {
      const isOn = entry.allDay
        ? entry.start <= day.date && day.date <= entry.end
        : start < midnights[index + 1]! && last >= midnights[index]!;
      if (isOn) day.entries.push(entry);
    });
  }
  return days;
}

/** A date's place in its week, from 0. In `firstDay`, Sunday is 0. */
export function columnOf(date: PlainDate, firstDay: number): number {
  return (new Date(date).getUTCDay() - firstDay + 7) % 7;
}
