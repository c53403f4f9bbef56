import { firstDayOf, type Span } from "@date-record/core/calendar/span";
import type { PlainDate } from "@date-record/core/scalars";
import { plainDateAt } from "@date-record/core/time";

import { formatDate, formatInstant } from "@/utils/format";

export const LEADS = [
  { value: null, label: "None" },
  { value: 10, label: "10 min" },
  { value: 60, label: "1 hour" },
  { value: 1440, label: "1 day" },
] as const;

export const APPOINTMENT_REMINDERS = "Reminds you both at 9 am the day before, and on the day.";

const lastDayOf = ({ end, allDay }: Span, zone: string): PlainDate =>
  allDay ? end : plainDateAt(Date.parse(end), zone);

/** The part of an entry that falls on one day. */
export function hoursOn(day: PlainDate, span: Span, zone: string): string {
  if (span.allDay) return "All day";
  const [from, to] = [span.start, span.end].map((edge) => formatInstant(edge, zone, "time"));
  const [starts, ends] = [firstDayOf(span, zone) === day, lastDayOf(span, zone) === day];
  if (starts && ends) return from === to ? from! : `${from} – ${to}`;
  if (starts) return `From ${from}`;
  return ends ? `Until ${to}` : "All day";
}

/** An entry's whole span, as a line and the detail under it. */
export function describeSpan(span: Span, zone: string): { title: string; detail: string } {
  const [first, last] = [firstDayOf(span, zone), lastDayOf(span, zone)];
  if (first === last) {
    return { title: formatDate(first, "full"), detail: hoursOn(first, span, zone) };
  }
  return span.allDay
    ? { title: `${formatDate(first)} – ${formatDate(last)}`, detail: "All day" }
    : { title: formatInstant(span.start, zone), detail: `until ${formatInstant(span.end, zone)}` };
}
