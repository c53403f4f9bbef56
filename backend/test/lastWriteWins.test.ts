import { beforeEach, expect, test } from "vitest";

import { change, newCouple, verdict } from "./support/client";
import { DAY, DINNER, HOUR, MINUTE } from "./support/samples";
import { serverForFile, setClock } from "./support/server";

const server = serverForFile();
const iso = (time) => new Date(time).toISOString();
let ana, ben, id, now;
beforeEach(async () => {
  now = setClock(Date.now());
  [ana, ben] = await newCouple(server);
  id = await ana.create("entry", DINNER, now - DAY);
});
const edit = (user, fields, minutesAgo) => user.put("entry", id, fields, now - minutesAgo * MINUTE);
const title = async () => (await ana.record(id)).title;

test("edits to different fields both survive, whichever is older", async () => {
  await edit(ana, { title: "Ramen" }, 1);
  await edit(ben, { reminderLeadMin: 10 }, 5);
  expect(await ben.record(id)).toMatchObject({
    title: "Ramen",
    reminderLeadMin: 10,
    createdAt: iso(now - DAY),
    updatedAt: iso(now - MINUTE),
  });
});

test("the later edit wins, and on equal times the later arrival", async () => {
  await edit(ana, { title: "Later" }, 1);
  expect(verdict(await edit(ben, { title: "Earlier" }, 2))).toBe("applied");
  expect(await title()).toBe("Later");
  await edit(ben, { title: "Equal" }, 1);
  expect(await title()).toBe("Equal");
});

test("writing the value that is already there still beats an older edit", async () => {
  await edit(ana, { title: "Dinner" }, 1);
  await edit(ben, { title: "Earlier" }, 2);
  expect(await title()).toBe("Dinner");
});

test("a session always replaces its own value, but the same user's other device does not", async () => {
  await edit(ana, { title: "Slow request" }, 0);
  await edit(ana, { title: "Next edit" }, 1);
  await edit(await ana.signInAgain(), { title: "Old tablet edit" }, 2);
  expect(await title()).toBe("Next edit");
});

test.each([
  ["a year fast, editing earlier", 365 * DAY, -2 * MINUTE, "Ana"],
  ["a year slow, editing later", -365 * DAY, -1, "Ben"],
])("a clock %s", async (_, skew, age, winner) => {
  await edit(ana, { title: "Ana" }, 1);
  const changes = [change("put", "entry", id, { title: "Ben" }, now + skew + age)];
  await ben.post("/sync", { coupleId: ben.coupleId, sentAt: iso(now + skew), changes });
  expect(await title()).toBe(winner);
});

test("an edit from the future counts as made on arrival", async () => {
  await edit(ben, { title: "Future" }, -600);
  await edit(ana, { title: "Now" }, 0);
  expect(await ana.record(id)).toMatchObject({ title: "Now", updatedAt: iso(now) });
});

test("start, end and allDay win or lose together", async () => {
  const allDay = { start: "2027-05-21", end: "2027-05-21", allDay: true };
  await edit(ana, allDay, 1);
  await edit(ben, { ...DINNER, title: "Ramen" }, 2);
  expect(await ana.record(id)).toMatchObject({ ...allDay, title: "Ramen" });
  expect(verdict(await edit(ana, { end: "2027-05-01" }, 0))).toBe("invalid");
});

test("toggles merge one by one", async () => {
  const tablet = await ana.signInAgain();
  await ana.put("user", ana.id, { notifPrefs: { notes: false } }, now);
  await tablet.put("user", ana.id, { notifPrefs: { notes: true, comments: false } }, now - HOUR);
  expect((await ana.get("/me")).body.user.notifPrefs).toEqual({
    calendarChanges: true,
    comments: false,
    reminders: true,
    specialDays: true,
    notes: false,
  });
});

test("a delete beats an edit in either order", async () => {
  await edit(ben, { title: "Newer" }, 0);
  await ana.push(change("delete", "entry", id, undefined, now - HOUR));
  expect(verdict(await edit(ben, { title: "Newest" }, 0))).toBe("gone");
  expect(await ben.record(id)).toEqual({ type: "entry", id, deleted: true });
});
