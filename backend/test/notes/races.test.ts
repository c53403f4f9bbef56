import { setImmediate as nextTurn } from "node:timers/promises";

import { expect, test } from "vitest";

import { newCouple, outcome, verdict } from "../support/client";
import { NOTE, SPOT } from "../support/samples";
import { serverForFile } from "../support/server";

const ROUNDS = 200;
const server = serverForFile();
const toldOf = async (author) =>
  (await author.all("notification")).map(({ subjectId }) => subjectId);

test("open against open gives one time and one notification", async () => {
  const [ana, ben] = await newCouple(server);
  const tablet = await ben.signInAgain();
  const opened = [];
  for (let round = 0; round < ROUNDS; round++) {
    const id = await ana.create("note", NOTE);
    const [first, second] = await Promise.all([ben.openNote(id, SPOT), tablet.openNote(id, SPOT)]);
    expect(first.body.note.status).toBe("opened");
    expect(second.body.note).toEqual(first.body.note);
    opened.push(first.body.note);
  }
  expect(await ana.all("note")).toEqual(opened);
  expect(await toldOf(ana)).toEqual(opened.map(({ id }) => id));
});

test("open against delete has exactly one winner", async () => {
  const [ana, ben] = await newCouple(server);
  const opened = [];
  for (let round = 0; round < ROUNDS; round++) {
    const id = await ana.create("note", NOTE);
    // Each side gets a head start of a few turns, so that both orders and ties all occur.
    const after = async (turns, act) => {
      for (let turn = 0; turn < turns; turn++) await nextTurn();
      return act();
    };
    const lead = (round % 9) - 4;
    const [open, removal] = await Promise.all([
      after(lead, () => ben.openNote(id, SPOT)),
      after(-lead, () => ana.remove("note", id)),
    ]);
    const ending = `${outcome(open)}, ${verdict(removal)}`;
    expect(["200, conflict", "404 not_found, applied"]).toContain(ending);
    if (open.status === 200) opened.push(id);
  }
  expect(opened.length).toBeGreaterThan(0);
  expect(opened.length).toBeLessThan(ROUNDS);
  expect((await ben.all("note")).map(({ id }) => id)).toEqual(opened);
  expect(await toldOf(ana)).toEqual(opened);
});

test("a lost reply is recovered by asking again, from anywhere", async () => {
  const [ana, ben] = await newCouple(server);
  const ids = [];
  for (let round = 0; round < ROUNDS; round++) {
    const id = await ana.create("note", NOTE);
    await ben.openNote(id, SPOT);
    const again = await ben.openNote(id, { lat: 0, lon: 0, fixAt: 0 });
    expect(again.body.note).toMatchObject({ ...NOTE, status: "opened" });
    ids.push(id);
  }
  expect(await toldOf(ana)).toEqual(ids);
});
