import fc from "fast-check";
import { expect, test } from "vitest";

import { columnOf, daysOfMonth } from "../../src/calendar/month";
import { inComingOrder } from "../../src/calendar/specialDays";
import { monthStart } from "../../src/time";
import { entry, wallByIntl, yearly, ZONES } from "./support";

const month = (date, zone, entries, occasions = []) =>
  daysOfMonth(date, zone, new Map(entries.map((one) => [one.id, one])), occasions);
const dotted = (days) =>
  days.filter((day) => day.entries.length + day.occasions.length > 0).map((day) => day.date);

test.each(["Asia/Seoul", "Pacific/Honolulu"])("an all-day entry has one dot in %s", (zone) => {
  const picnic = entry({ start: "2027-05-20", allDay: true });
  expect(dotted(month("2027-05-01", zone, [picnic]))).toEqual(["2027-05-20"]);
});

test("a leap-day birthday has one dot each year from its first", () => {
  const dots = (year) => dotted(month(`${year}-02-01`, "UTC", [], [yearly("1996-02-29")]));
  expect([1995, 2027, 2028, 2100].map(dots)).toEqual([
    [],
    ["2027-02-28"],
    ["2028-02-29"],
    ["2100-02-28"],
  ]);
});

test("a day lists all-day entries first, and nothing that ended at its midnight", () => {
  const entries = [
    entry({ id: "late", start: "2027-05-20T22:00:00Z", end: "2027-05-21T00:00:00Z" }),
    entry({ id: "early", start: "2027-05-20T00:00:00Z" }),
    entry({ id: "always", start: "0001-01-01", end: "9999-12-31", allDay: true }),
  ];
  const lists = month("2027-05-01", "UTC", entries).map((day) => day.entries.map(({ id }) => id));
  expect(lists.slice(18, 21)).toEqual([["always"], ["always", "early", "late"], ["always"]]);
});

test("a timed entry is on just the days that it touches in the viewer's zone", () => {
  const nearTurn = fc.constantFrom("2023-04-01", "2024-11-01", "2024-03-10", "2024-03-01");
  const minutes = fc.integer({ min: -3000, max: 3000 });
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), nearTurn, minutes, fc.nat(4000), (zone, day, a, b) => {
      const start = Date.parse(day) + a * 60_000;
      const end = start + (b + 1) * 60_000;
      const [first, last] = [start, end - 1].map((ms) => wallByIntl(zone, ms).slice(0, 10));
      const span = { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
      for (const days of [first, last].map((date) => month(date, zone, [entry(span)]))) {
        const touched = days.map(({ date }) => date).filter((d) => d >= first && d <= last);
        expect(dotted(days)).toEqual(touched);
      }
    }),
    { seed: 783, numRuns: 400 },
  );
});

test("special days are listed soonest first, then those that are over", () => {
  const days = [
    yearly("2020-01-01", { id: "over", repeatsYearly: false }),
    yearly("1990-05-19", { id: "nextYear" }),
    yearly("1990-05-20", { id: "today" }),
  ];
  expect(inComingOrder("2027-05-20", days).map(({ id }) => id)).toEqual([
    "today",
    "nextYear",
    "over",
  ]);
});

test.each([
  ["2027-02-01", 1, 0],
  ["2027-02-01", 0, 1],
  ["2027-02-01", 6, 2],
  ["2027-08-01", 1, 6],
])("%s, in weeks from day %i, is in column %i", (date, firstDay, column) => {
  expect(columnOf(date, firstDay)).toBe(column);
});

test.each([
  ["2027-01-31", 1, "2027-02-01"],
  ["2027-03-31", -1, "2027-02-01"],
  ["2028-02-29", 0, "2028-02-01"],
  ["2026-12-15", 1, "2027-01-01"],
  ["2027-01-01", -1, "2026-12-01"],
])("from %s, %i months on starts on %s", (date, months, first) => {
  expect(monthStart(date, months)).toBe(first);
});
