import { expect, test } from "vitest";

import { gapsIn, spanOf, startingAt, suggestedSpan, wallSpanOf } from "../../src/calendar/span";

const edge = (date, time) => ({ date, time });
const evening = {
  start: edge("2027-05-20", "18:00"),
  end: edge("2027-05-20", "20:00"),
  allDay: false,
};

test("a new entry is suggested for the evening, and never earlier today", () => {
  const startOf = (date, now) => suggestedSpan(date, Date.parse(now), "Asia/Seoul").start;
  expect(startOf("2027-05-20", "2027-05-20T10:00+09:00")).toEqual(edge("2027-05-20", "18:00"));
  expect(startOf("2027-05-20", "2027-05-20T19:10+09:00")).toEqual(edge("2027-05-20", "20:00"));
  expect(startOf("2027-05-02", "2027-05-20T19:10+09:00")).toEqual(edge("2027-05-02", "18:00"));
});

test("the end follows the start, also past a moment when the start was empty", () => {
  expect(startingAt(evening, edge("2027-05-31", "23:00")).end).toEqual(edge("2027-06-01", "01:00"));
  const emptied = startingAt(evening, edge(null, "18:00"));
  expect(startingAt(emptied, edge("2027-06-03", "18:00")).end).toEqual(edge("2027-06-03", "19:00"));
});

test("empty fields and mistyped years are named", () => {
  const span = { start: edge(null, null), end: edge("0027-05-20", "20:00"), allDay: false };
  expect(gapsIn(span).map(({ field }) => field)).toEqual(["start.date", "start.time", "end.date"]);
  expect(gapsIn({ ...evening, start: edge("2027-05-20", null), allDay: true })).toEqual([]);
});

test("a span is stored as instants in the given zone, or as plain dates", () => {
  expect(spanOf(evening, "Asia/Seoul").start).toBe("2027-05-20T09:00:00.000Z");
  expect(spanOf({ ...evening, allDay: true }, "Asia/Seoul").end).toBe("2027-05-20");
});

test("an untouched start in the hour that repeats stays where it was", () => {
  const before = { start: "2027-10-31T01:30:00Z", end: "2027-10-31T03:00:00Z", allDay: false };
  const span = { ...wallSpanOf(before, "Europe/Berlin"), end: edge("2027-10-31", "05:00") };
  expect(spanOf(span, "Europe/Berlin", before)).toEqual({
    ...before,
    end: "2027-10-31T04:00:00.000Z",
  });
});
