import { beforeEach, describe, expect, test } from "vitest";

import { openDatabase } from "../src/db/open";
import { discardPhotoFiles } from "../src/photos/folder";
import { newCouple, outcome, pair, PASSWORD, signUp } from "./support/client";
import { listen } from "./support/live";
import { DAY, fillJournal, SPOT } from "./support/samples";
import { filesHolding, filesNamed, isPostgres, serverForTest, setClock } from "./support/server";

const WORDS = "Our own words";
let server, ana, ben, ids, coupleId, start;

beforeEach(async () => {
  server = await serverForTest();
  start = setClock(Date.now());
  [ana, ben] = await newCouple(server);
  coupleId = ana.coupleId;
  ({ ids } = await fillJournal(ana, WORDS));
});

async function expectNoTraceOf(...texts) {
  const dump = await server.dump();
  for (const text of texts) expect(dump).not.toContain(text);
  expect(await filesHolding(server, WORDS)).toEqual([]);
  expect(await filesNamed(server, ".original")).toEqual([]);
}

describe("unpairing", () => {
  test("both lose access at once, and learn until when the journal is kept", async () => {
    const { purgeAt } = (await ben.post("/pair/leave")).body;
    expect(Date.parse(purgeAt)).toBe(start + 30 * DAY);
    for (const user of [ana, ben]) {
      const push = { coupleId, sentAt: purgeAt, changes: [] };
      expect(outcome(await user.get("/sync"))).toBe("403 not_paired");
      expect(outcome(await user.post("/sync", push))).toBe("403 not_paired");
      expect(outcome(await user.openNote(ids.note, SPOT))).toBe("403 not_paired");
      expect(outcome(await user.get(`/photos/${ids.photo}`))).toBe("404 not_found");
      expect((await user.get("/me")).body).toMatchObject({
        user: { coupleId: null },
        couple: null,
        partner: null,
        restorable: [{ coupleId, purgeAt }],
      });
    }
  });

  test("another partner gets nothing; the same two get all back on day 29", async () => {
    const byId = async (user) =>
      Object.fromEntries((await user.pull()).records.map((record) => [record.id, record]));
    await ana.put("couple", coupleId, { startDate: "2020-01-01", albumCoverPhotoId: ids.photo });
    const before = [await byId(ana), await byId(ben)];
    await ana.post("/pair/leave");

    const cy = await signUp(server);
    await pair(ana, cy);
    expect(Object.keys(await byId(ana)).sort()).toEqual([ana.id, cy.id, cy.coupleId].sort());
    expect(outcome(await ana.get(`/photos/${ids.photo}`))).toBe("404 not_found");
    await cy.post("/pair/leave");

    setClock(start + 29 * DAY);
    await server.restart();
    await pair(ben, ana);
    setClock(start + 61 * DAY);
    await server.restart();
    expect([await byId(ana), await byId(ben)]).toEqual(before);
    expect(await ben.record(ids.note)).not.toHaveProperty("body");
    expect(outcome(await ben.get(`/photos/${ids.photo}`))).toBe("200");
  });

  test("after 30 days the two start afresh, and no row or file of the old journal is left", async () => {
    expect(await filesNamed(server, ".original")).toHaveLength(2);
    if (!isPostgres) expect(await filesHolding(server, WORDS)).not.toEqual([]);
    await ana.post("/pair/leave");
    setClock(start + 30 * DAY);
    expect((await ana.get("/me")).body.restorable).toEqual([]);
    await pair(ana, ben);
    expect(ana.coupleId).not.toBe(coupleId);

    await server.restart();
    await expectNoTraceOf(WORDS, coupleId, ...Object.values(ids));
    expect((await ana.pull()).records).toHaveLength(3);
  });
});

describe("deleting an account", () => {
  const deleteAna = (password = PASSWORD) => ana.call("DELETE", "/me", { password });

  test("a wrong password changes nothing", async () => {
    const before = await server.dump();
    expect(outcome(await deleteAna("not the one"))).toBe("403 wrong_password");
    expect(await server.dump()).toBe(before);
  });

  test.each(["paired", "parted"])("nothing is left of a user who was %s", async (state) => {
    if (state === "parted") await ben.post("/pair/leave");
    const live = await listen(ana);
    expect(outcome(await deleteAna())).toBe("200");

    expect(await live.closed).toBe(1008);
    await expectNoTraceOf(WORDS, ana.id, ana.email, '"Ana', coupleId);
    expect(await filesHolding(server, ana.email)).toEqual([]);
    expect(outcome(await ana.get("/me"))).toBe("401 unauthorized");
    expect((await ben.get("/me")).body).toMatchObject({ couple: null, restorable: [] });
    await pair(ben, await signUp(server));
  });
});

test("files whose deletion committed just before a crash are erased at the next start", async () => {
  await server.restart(async () => {
    const db = await openDatabase(server.config);
    await db.write((tx) => discardPhotoFiles(tx, coupleId, ids.photo));
    await db.close();
    expect(await filesNamed(server, ids.photo)).toHaveLength(3);
  });
  expect(await filesNamed(server, ids.photo)).toEqual([]);
  expect(await filesNamed(server, ".original")).toHaveLength(1);
});
