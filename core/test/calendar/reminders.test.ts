import fc from "fast-check";
import { expect, test } from "vitest";

import { planReminders } from "../../src/calendar/reminders";
import { profileOccasions } from "../../src/calendar/specialDays";
import { DAY_MS } from "../../src/time";
import { entry, upcoming, wallByIntl, yearly, ZONES } from "./support";

const NEW_YEAR = Date.parse("2027-01-01T00:00Z");
const iso = (ms) => new Date(ms).toISOString();

test("a special day fires at 09:00 where the phone is", () => {
  const occasions = [yearly("2027-05-20", { repeatsYearly: false })];
  expect(upcoming({ occasions }, "Asia/Seoul")).toEqual(["2027-05-20T00:00Z"]);
  expect(upcoming({ occasions }, "America/Los_Angeles")).toEqual(["2027-05-20T16:00Z"]);
  expect(upcoming({ occasions }, "Asia/Seoul", "2027-05-20T00:00Z")).toEqual([]);
});

test("a leap-day birthday falls on 28 February in common years", () => {
  expect(upcoming({ occasions: [yearly("1996-02-29")] }, "UTC")).toEqual([
    "2027-02-28T09:00Z",
    "2028-02-29T09:00Z",
  ]);
});

test("an appointment's mornings hold across a change of the clocks", () => {
  const berlin = entry({ start: "2027-10-31T17:00:00Z", isAppointment: true });
  expect(upcoming({ entries: [berlin] }, "Europe/Berlin")).toEqual([
    "2027-10-30T07:00Z",
    "2027-10-31T08:00Z",
  ]);
  const york = entry({ start: "2027-03-14T22:00:00Z", isAppointment: true, reminderLeadMin: 60 });
  expect(upcoming({ entries: [york] }, "America/New_York")).toEqual([
    "2027-03-13T14:00Z",
    "2027-03-14T13:00Z",
    "2027-03-14T21:00Z",
  ]);
});

test("an entry's equal times merge, and an all-day lead counts from local midnight", () => {
  const brunch = entry({ start: "2027-05-20T10:00:00Z", isAppointment: true, reminderLeadMin: 60 });
  expect(upcoming({ entries: [brunch] }, "UTC")).toEqual([
    "2027-05-19T09:00Z",
    "2027-05-20T09:00Z",
  ]);
  const picnic = entry({ start: "2027-05-20", allDay: true, reminderLeadMin: 10 });
  expect(upcoming({ entries: [picnic] }, "Asia/Seoul")).toEqual(["2027-05-19T14:50Z"]);
});

test("profile days remind yearly, without doubling one entered by hand", () => {
  const ben: any = { id: "ben", nickname: "Ben", birthday: "1995-05-20" };
  const occasions = [yearly("2027-05-20"), ...profileOccasions([ben], "2020-07-01")];
  expect(upcoming({ occasions }, "UTC").map((time) => time.slice(0, 10))).toEqual([
    "2027-05-20",
    "2027-07-01",
    "2028-05-20",
    "2028-07-01",
  ]);
});

test("in any zone, on and around each change of the clocks, mornings are at 09:00", () => {
  const now = Date.parse("2023-01-01T00:00Z");
  const days = Array.from({ length: 730 }, (_, index) => now + (index + 5) * DAY_MS);
  const cases = ZONES.map((zone) => {
    const clock = (ms) => wallByIntl(zone, ms).slice(11);
    const changes = days.filter((day) => clock(day) !== clock(day + DAY_MS));
    const near = fc.constantFrom(...changes, ...days.slice(0, 1));
    return fc.tuple(fc.constant(zone), fc.oneof(near, near, fc.constantFrom(...days)));
  });
  fc.assert(
    fc.property(
      fc.oneof(...cases),
      fc.integer({ min: -1440, max: 2880 }),
      fc.boolean(),
      ([zone, day], minutes, allDay) => {
        const start = day + minutes * 60_000;
        const date = wallByIntl(zone, start).slice(0, 10);
        const eve = iso(Date.parse(date) - DAY_MS).slice(0, 10);
        const sources = {
          entries: [entry({ start: allDay ? date : iso(start), allDay, isAppointment: true })],
          occasions: [yearly(date, { repeatsYearly: false })],
        };
        const times = planReminders(sources, zone, now).upcoming;
        expect(times.map(({ at }) => wallByIntl(zone, at))).toEqual(
          [eve, date, date].map((morning) => `${morning} 09:00`),
        );
      },
    ),
    { seed: 20270314, numRuns: 2000 },
  );
});

test("of any 500 entries, the reminders kept are the nearest 50 of them all", () => {
  const shape = fc.record({
    hours: fc.integer({ min: -100, max: 4000 }),
    allDay: fc.boolean(),
    isAppointment: fc.boolean(),
    reminderLeadMin: fc.constantFrom(null, 10, 60, 1440),
  });
  const shapes = fc.array(shape, { minLength: 500, maxLength: 500 });
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), fc.nat(400), shapes, (zone, quietHours, all) => {
      const entries = all.map(({ hours, ...fields }, id) => {
        const start = iso(NEW_YEAR + (hours + quietHours) * 3_600_000);
        return entry({ ...fields, id, start: fields.allDay ? start.slice(0, 10) : start });
      });
      const oneByOne = entries.flatMap((one) => upcoming({ entries: [one] }, zone)).sort();
      expect(oneByOne.length).toBeGreaterThan(50);
      expect(upcoming({ entries }, zone)).toEqual(oneByOne.slice(0, 50));
    }),
    { seed: 50, numRuns: 20 },
  );
});
