import { setImmediate as nextTurn } from "node:timers/promises";

import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";

import { openDatabase } from "../src/db/open";
import { startServer } from "../src/server";
import { newCouple, outcome } from "./support/client";
import { listen } from "./support/live";
import { CAFE, DAY } from "./support/samples";
import { isPostgres, runOnPostgres, serverForTest, setClock } from "./support/server";

async function scratchDatabase() {
  const db = await openDatabase((await serverForTest()).config);
  onTestFinished(() => db.close());
  const add = (tx, id) =>
    tx.sql.insertInto("photo_files").values({ id, couple_id: "c", bytes: 1 }).execute();
  const ids = async () =>
    (await db.read.selectFrom("photo_files").select("id").orderBy("id").execute()).map(
      ({ id }) => id,
    );
  return { db, add, ids };
}

test("a failed write is undone alone, unseen by readers, and sends no signal", async () => {
  const { db, add, ids } = await scratchDatabase();
  const heard: string[] = [];
  await db.listen((signal) => signal.kind === "changed" && heard.push(signal.userId));
  let readMeanwhile;
  const writes = ["a", "bad", "c"].map((id) =>
    db.write(async (tx) => {
      await add(tx, id);
      tx.signals.push({ kind: "changed", userId: id });
      if (id !== "bad") return;
      readMeanwhile = ids();
      await nextTurn();
      throw new Error("refused");
    }),
  );
  const statuses = (await Promise.allSettled(writes)).map(({ status }) => status);
  expect(statuses).toEqual(["fulfilled", "rejected", "fulfilled"]);
  expect(await readMeanwhile).not.toContain("bad");
  expect(await ids()).toEqual(["a", "c"]);
  await vi.waitFor(() => expect(heard.sort()).toEqual(["a", "c"]), 10_000);
});

test("a database from a newer release is refused and left untouched", async () => {
  const server = await serverForTest();
  const [ana] = await newCouple(server);
  await ana.create("place", CAFE);
  await ana.post("/pair/leave");
  const before = await server.dump();
  await server.restart(async () => {
    const db = await openDatabase(server.config);
    const run = (query) => db.write((tx) => query.execute(tx.sql));
    await run(sql`insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')`);
    // By then a start would purge that journal.
    setClock(Date.now() + 40 * DAY);
    await expect(startServer(server.config)).rejects.toThrow(/newer release.*999-later.*backup/);
    await run(sql`delete from kysely_migration where name = '999-later'`);
    await db.close();
    expect(await server.dump()).toBe(before);
  });
});

if (isPostgres) {
  test("an outage gives a 5xx, and service and hints resume by themselves", async () => {
    const server = await serverForTest();
    const [ana, ben] = await newCouple(server);
    const live = await listen(ben);
    await runOnPostgres(`alter database ${server.databaseName} allow_connections false`);
    await runOnPostgres(
      "select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1",
      [server.databaseName],
    );
    expect(outcome(await ana.get("/sync"))).toBe("500 server_error");

    await runOnPostgres(`alter database ${server.databaseName} allow_connections true`);
    await vi.waitFor(() => expect(live.messages).toHaveLength(1), 10_000);
    await ana.create("place", CAFE);
    await vi.waitFor(() => expect(live.messages).toHaveLength(2), 10_000);
  });
} else {
  test("commits are flushed to disk and deleted text is overwritten", async () => {
    const { db } = await scratchDatabase();
    const { rows } = await sql`
      select * from pragma_journal_mode, pragma_synchronous, pragma_secure_delete`.execute(db.read);
    expect(rows).toEqual([{ journal_mode: "wal", synchronous: 2, secure_delete: 1 }]);
  });

  test("a write is committed although every turn brings another", async () => {
    const { db, add, ids } = await scratchDatabase();
    let isCommitted = false;
    const writes = [db.write((tx) => add(tx, "first")).then(() => (isCommitted = true))];
    async function addEveryTurn(name) {
      for (let turn = 0; !isCommitted && turn < 1000; turn += 1) {
        writes.push(db.write((tx) => add(tx, `${name} ${turn}`)));
        await nextTurn();
      }
    }
    await Promise.all(["a", "b"].map(addEveryTurn));
    expect(writes.length).toBeLessThan(100);
    await Promise.all(writes);
    expect(await ids()).toHaveLength(writes.length);
  });

  test("on a full disk only what was stored is acknowledged, and writing resumes", async () => {
    const { db, add, ids } = await scratchDatabase();
    const limitPages = (pages) => sql.raw(`pragma max_page_count = ${pages}`).execute(db.read);
    await limitPages(1);
    const attempts = ["a", "b".repeat(100_000), "c"];
    const settled = await Promise.allSettled(attempts.map((id) => db.write((tx) => add(tx, id))));
    expect(settled[1]).toMatchObject({ reason: { code: "SQLITE_FULL" } });
    expect(await ids()).toEqual(attempts.filter((_, i) => settled[i].status === "fulfilled"));

    await limitPages(1_000_000);
    await db.write((tx) => add(tx, attempts[1]));
    expect(await ids()).toContain(attempts[1]);
  });
}
