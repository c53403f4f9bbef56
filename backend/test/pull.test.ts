import { randomUUID } from "node:crypto";
import { copyFile } from "node:fs/promises";
import path from "node:path";

import { expect, onTestFinished, test, vi } from "vitest";

import { SQLITE_FILE } from "../src/db/open";
import { startServer } from "../src/server";
import { change, Client, newCouple } from "./support/client";
import { listen } from "./support/live";
import { CAFE, DINNER, SPECIAL_DAY } from "./support/samples";
import { isPostgres, runOnPostgres, serverForFile, serverForTest } from "./support/server";

const server = serverForFile();
const addDays = (user, count) =>
  user.push(
    ...Array.from({ length: count }, () => change("put", "specialDay", randomUUID(), SPECIAL_DAY)),
  );

test("a cursor brings only what changed since", async () => {
  const [ana, ben] = await newCouple(server);
  const { cursor } = await ben.pull();
  expect((await ben.get(`/sync?since=${cursor}`)).body).toMatchObject({
    records: [],
    cursor,
    more: false,
    reset: false,
  });
  const id = await ana.create("place", CAFE);
  expect((await ben.pull(cursor)).records).toMatchObject([{ id }]);
});

test("pages miss nothing, even when records change between them", async () => {
  const [ana, ben] = await newCouple(server);
  const [{ id: early }] = await addDays(ana, 500);
  await addDays(ana, 500);
  const late = (await addDays(ana, 200)).at(-1).id;
  const first = (await ben.get("/sync")).body;
  expect(first).toMatchObject({ more: true, reset: false });

  await ana.push(
    change("delete", "specialDay", early),
    change("put", "specialDay", late, { title: "New" }),
  );
  const rest = await ben.pull(first.cursor);
  const seen = new Map([...first.records, ...rest.records].map((record) => [record.id, record]));
  expect(seen.size).toBe(1200 + 3);
  expect(seen.get(early).deleted).toBe(true);
  expect(seen.get(late).title).toBe("New");
});

test("nonsense, or another couple's cursor, resets", async () => {
  const [[ana], [cy]] = [await newCouple(server), await newCouple(server)];
  const { records, cursor } = await ana.pull();
  for (const since of ["0", "%00", `9${cursor}`, "9".repeat(400), (await cy.pull()).cursor]) {
    expect((await ana.get(`/sync?since=${since}`)).body).toMatchObject({ reset: true, records });
  }
});

test("after a restore, a newer cursor resets even once the sequence has passed it", async () => {
  const own = await serverForTest();
  const [live, saved] = isPostgres
    ? [own.databaseName, `${own.databaseName}_saved`]
    : [SQLITE_FILE, "saved"].map((name) => path.join(own.dataDir, name));
  const [ana] = await newCouple(own);
  const older = (await ana.pull()).cursor;
  await own.restart(() =>
    isPostgres ? runOnPostgres(`create database ${saved} template ${live}`) : copyFile(live, saved),
  );
  await addDays(ana, 2);
  const newer = (await ana.pull()).cursor;
  await own.restart(async () => {
    if (!isPostgres) return copyFile(saved, live);
    await runOnPostgres(`drop database ${live} with (force)`);
    await runOnPostgres(`alter database ${saved} rename to ${live}`);
  });

  const resets = async (cursor) => (await ana.get(`/sync?since=${cursor}`)).body.reset;
  for (let round = 0; round < 3; round++) {
    expect([await resets(older), await resets(newer)]).toEqual([false, true]);
    await addDays(ana, 2);
  }
});

test("two servers on one database: hints cross, and no cursor skips a change", async () => {
  const own = await serverForTest();
  const second = await startServer(own.config);
  onTestFinished(() => second.close());
  const [ana, ben] = await newCouple(own);
  const bensOther = Object.assign(new Client(second), ben, { server: second });
  const live = await listen(bensOther);
  await ana.create("entry", DINNER);
  await vi.waitFor(() => expect(live.messages).not.toEqual([]), 10_000);

  const written: string[] = [];
  const writers = [ana, bensOther, ana, bensOther].map(async (user) => {
    for (let i = 0; i < 40; i++) written.push(await user.create("specialDay", SPECIAL_DAY));
  });
  let isWriting = true;
  const finished = Promise.all(writers).finally(() => (isWriting = false));
  const pulled: string[] = [];
  for (let cursor, isLast = false; !isLast;) {
    isLast = !isWriting;
    const page = await ben.pull(cursor);
    pulled.push(...page.records.filter(({ type }) => type === "specialDay").map(({ id }) => id));
    cursor = page.cursor;
  }
  await finished;
  expect(pulled.sort()).toEqual(written.sort());
});
