import { expect, onTestFinished, test } from "vitest";

import { KnownSessions } from "../src/accounts/knownSessions";
import { revokeSessions } from "../src/accounts/sessions";
import { openDatabase } from "../src/db/open";
import { writeJournal } from "../src/journal/journal";
import { startServer } from "../src/server";
import { Client, newCouple, outcome, pair } from "./support/client";
import { isPostgres, serverForTest } from "./support/server";

test.each(["the same", "another"])(
  "what %s server does to an account holds for the very next request",
  async (which) => {
    const server = await serverForTest();
    const other = which === "another" ? await startServer(server.config) : server;
    if (other !== server) onTestFinished(() => other.close());
    const [ana, ben] = await newCouple(server);
    const there = (user) => new Client(other, user.token);
    const search = async () => outcome(await ana.get("/places/nearby?lat=1&lon=1"));

    expect(await search()).toBe("200");
    await there(ben).post("/pair/leave");
    expect(await search()).toBe("403 not_paired");
    await pair(there(ana), there(ben));
    expect(await search()).toBe("200");
    await there(ana).post("/auth/signout");
    expect(await search()).toBe("401 unauthorized");
  },
);

async function knownSession() {
  const server = await serverForTest();
  const [ana] = await newCouple(server);
  const db = await openDatabase(server.config);
  onTestFinished(() => db.close());
  const sessions = new KnownSessions(db);
  expect(await sessions.find(ana.token)).toMatchObject({ userId: ana.id });
  return { ana, db, find: () => sessions.find(ana.token) };
}

test("a sign-out that shares its commit with writes of records is not missed", async () => {
  const { ana, db, find } = await knownSession();
  const writeRecords = () => writeJournal(db, ana, async () => {});
  const signOut = () => db.write((tx) => revokeSessions(tx, { userId: ana.id }));
  await Promise.all([writeRecords(), signOut(), writeRecords()]);
  expect(await find()).toBeNull();
});

if (!isPostgres) {
  test("writes of records leave a session known", async () => {
    const { ana, db, find } = await knownSession();
    await writeJournal(db, ana, async () => {});
    expect(find()).toMatchObject({ userId: ana.id });
  });
}
