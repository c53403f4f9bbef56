import type { FieldProblem } from "../records/descriptions";
import type { Entry } from "../records/types";
import type { PlainDate } from "../scalars";
import { epochAt, MINUTE_MS, plainDateAt, wallClockAt, type PlainTime } from "../time";
import { yearOf } from "./specialDays";

/** When an entry is, as stored: instants, or plain dates with the end inclusive. */
export type Span = Pick<Entry, "start" | "end" | "allDay">;

/** One end of a span as a form holds it. Null is a field left empty. */
export interface Edge {
  date: PlainDate | null;
  time: PlainTime | null;
}

export interface WallSpan {
  start: Edge;
  end: Edge;
  allDay: boolean;
}

const HOUR_MS = 60 * MINUTE_MS;
const USUAL_TIME = "18:00";
/** A year outside these is a slip of the finger, and the entry would never be seen again. */
const YEARS = { first: 1900, last: 2999 };

function edgeAt(epochMs: number, zone: string): Edge {
  const [date, time] = wallClockAt(epochMs, zone).split("T") as [string, string];
  return { date, time: time.slice(0, 5) };
}

/** NaN while a field is empty. */
const wallMs = ({ date, time }: Edge): number => (date && time ? epochAt(date, time, "UTC") : NaN);

export function firstDayOf({ start, allDay }: Span, zone: string): PlainDate {
  return allDay ? start : plainDateAt(Date.parse(start), zone);
}

/** An hour in the evening of `date`, or from the next full hour once that has begun. */
export function suggestedSpan(date: PlainDate, now: number, zone: string): WallSpan {
  const wallNow = edgeAt(now, zone);
  const evening = wallMs({ date, time: USUAL_TIME });
  const nextHour = (Math.floor(wallMs(wallNow) / HOUR_MS) + 1) * HOUR_MS;
  const start = date === wallNow.date ? Math.max(evening, nextHour) : evening;
  return { start: edgeAt(start, "UTC"), end: edgeAt(start + HOUR_MS, "UTC"), allDay: false };
}

export function wallSpanOf({ start, end, allDay }: Span, zone: string): WallSpan {
  if (!allDay) {
    return { start: edgeAt(Date.parse(start), zone), end: edgeAt(Date.parse(end), zone), allDay };
  }
  return { start: { date: start, time: USUAL_TIME }, end: { date: end, time: "19:00" }, allDay };
}

/** Moves the start, and the end along with it. */
export function startingAt(span: WallSpan, start: Edge): WallSpan {
  const length = wallMs(span.end) - wallMs(span.start);
  if (Number.isNaN(wallMs(start))) return { ...span, start };
  if (length >= 0) return { ...span, start, end: edgeAt(wallMs(start) + length, "UTC") };
  const isOvertaken = wallMs(span.end) < wallMs(start);
  return { ...span, start, end: isOvertaken ? edgeAt(wallMs(start) + HOUR_MS, "UTC") : span.end };
}

/** The fields that are empty or out of range, named as `start.date` is. */
export function gapsIn(span: WallSpan): FieldProblem[] {
  return (["start", "end"] as const).flatMap((side) => {
    const { date, time } = span[side];
    const problems: FieldProblem[] = [];
    const report = (part: keyof Edge, message: string): void =>
      void problems.push({ field: `${side}.${part}`, message });
    if (!date) report("date", "Choose a date.");
    else if (yearOf(date) < YEARS.first || yearOf(date) > YEARS.last) {
      report("date", `Choose a year from ${YEARS.first} to ${YEARS.last}.`);
    }
    if (!time && !span.allDay) report("time", "Choose a time.");
    return problems;
  });
}

/**
 * For a span without gaps. An end that still reads as it did in `before` keeps its instant, which
 * the wall alone can't give back when clocks repeat an hour.
 */
export function spanOf(span: WallSpan, zone: string, before?: Span): Span {
  const { allDay } = span;
  const shown = before && !before.allDay && wallSpanOf(before, zone);
  function stored(side: "start" | "end"): string {
    const { date, time } = span[side];
    if (allDay) return date!;
    if (shown && wallMs(shown[side]) === wallMs(span[side])) return before[side];
    return new Date(epochAt(date!, time!, zone)).toISOString();
  }
  return { start: stored("start"), end: stored("end"), allDay };
}
