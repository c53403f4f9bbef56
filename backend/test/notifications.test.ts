import { randomUUID } from "node:crypto";

import { beforeEach, expect, test } from "vitest";

import { change, newCouple } from "./support/client";
import { DINNER, HOUR, NOTE, SPOT } from "./support/samples";
import { serverForFile } from "./support/server";

const server = serverForFile();
let ana, ben;
beforeEach(async () => void ([ana, ben] = await newCouple(server)));
const kindsFor = async (user) => (await user.all("notification")).map(({ kind }) => kind);

test("each deed notifies the other partner only", async () => {
  const entryId = await ana.create("entry", DINNER);
  await ben.put("entry", entryId, { title: "Ramen" });
  await ben.create("comment", { entryId, text: "Yes!" });
  expect(await ben.all("notification")).toMatchObject([
    { kind: "entry_added", subjectId: entryId, text: "Ana added “Dinner” to your calendar" },
  ]);
  expect(await ana.all("notification")).toMatchObject([
    { kind: "entry_edited", subjectId: entryId, text: "Ben changed “Ramen”" },
    { kind: "comment", subjectId: entryId, text: "Ben commented on “Ramen”" },
  ]);
});

test("a replay, an edit that changes nothing and one that loses notify nobody", async () => {
  const added = change("put", "entry", randomUUID(), DINNER);
  await ana.push(added, added);
  await ana.push(added);
  await ana.put("entry", added.id, DINNER);
  await ana.put("entry", added.id, {
    ...DINNER,
    start: "2027-05-20T18:00:00Z",
    end: "2027-05-20T21:00:00+01:00",
  });
  await ben.put("entry", added.id, { title: "Stale" }, Date.now() - HOUR);
  expect([await kindsFor(ana), await kindsFor(ben)]).toEqual([[], ["entry_added"]]);
});

test.each([
  ["calendarChanges", ["comment", "note_opened"]],
  ["comments", ["entry_added", "entry_edited", "note_opened"]],
  ["notes", ["entry_added", "entry_edited", "comment"]],
])("with %s off, only %j arrive", async (toggle, expected) => {
  await ben.put("user", ben.id, { notifPrefs: { [toggle]: false } });
  const entryId = await ana.create("entry", DINNER);
  await ana.put("entry", entryId, { title: "Ramen" });
  await ana.create("comment", { entryId, text: "At eight?" });
  await ana.openNote(await ben.create("note", NOTE), SPOT);
  expect(await kindsFor(ben)).toEqual(expected);
});
