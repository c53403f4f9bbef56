import type { Instant, PlainDate } from "@date-record/core/scalars";
import { wallClockAt } from "@date-record/core/time";

// Intl supplies only the locale's wording. It is always given wall-clock digits as UTC,
// so neither the device's zone nor Hermes's stale copy of it can shift a date.
function wallFormat(options: Intl.DateTimeFormatOptions): (wallClock: string) => string {
  const format = new Intl.DateTimeFormat(undefined, {
    ...options,
    calendar: "gregory",
    timeZone: "UTC",
  });
  return (wallClock) => format.format(new Date(`${wallClock}Z`));
}

const DAY = { year: "numeric", month: "short", day: "numeric" } as const;
const TIME = { hour: "numeric", minute: "2-digit" } as const;

const dateFormats = {
  weekday: wallFormat({ weekday: "short" }),
  dayInYear: wallFormat({ weekday: "long", month: "long", day: "numeric" }),
  short: wallFormat({ month: "short", day: "numeric" }),
  medium: wallFormat(DAY),
  full: wallFormat({ ...DAY, weekday: "long", month: "long" }),
};
const monthFormat = wallFormat({ year: "numeric", month: "long" });
const instantFormats = {
  date: dateFormats.medium,
  time: wallFormat(TIME),
  dateTime: wallFormat({ ...DAY, ...TIME }),
  weekdayTime: wallFormat({ weekday: "long", ...TIME }),
};

export function formatDate(date: PlainDate, style: keyof typeof dateFormats = "medium"): string {
  return dateFormats[style](`${date}T00:00:00`);
}

/** Takes `YYYY-MM` or a whole plain date. */
export function formatMonth(month: string): string {
  return monthFormat(`${month.slice(0, 7)}-01T00:00:00`);
}

export function formatInstant(
  instant: Instant,
  zone: string,
  style: keyof typeof instantFormats = "dateTime",
): string {
  return instantFormats[style](wallClockAt(Date.parse(instant), zone));
}

const whole = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const tenths = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

export function formatCount(count: number): string {
  return whole.format(count);
}

/** The number apart from its unit, for setting the two in different type. */
export function distanceParts(metres: number): { amount: string; unit: "m" | "km" } {
  if (Math.round(metres) < 1000) return { amount: whole.format(metres), unit: "m" };
  return { amount: (metres < 100_000 ? tenths : whole).format(metres / 1000), unit: "km" };
}

export function formatDistance(metres: number): string {
  const { amount, unit } = distanceParts(metres);
  return `${amount} ${unit}`;
}

/** Such as "41.1470° N, 8.6110° W". */
export function formatPosition({ lat, lon }: { lat: number; lon: number }, decimals = 4): string {
  const degrees = (value: number): string => `${Math.abs(value).toFixed(decimals)}°`;
  return `${degrees(lat)} ${lat < 0 ? "S" : "N"}, ${degrees(lon)} ${lon < 0 ? "W" : "E"}`;
}
