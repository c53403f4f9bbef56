import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import {
  link,
  mkdir,
  mkdtemp,
  open,
  readdir,
  readFile,
  rm,
  stat,
  writeFile,
} from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { beforeEach, describe, expect, onTestFinished, test } from "vitest";

import { openDatabase } from "../src/db/open";
import { importPlaces } from "../src/places/importPlaces";
import { admin } from "./support/admin";
import { Client, newCouple, outcome, PASSWORD } from "./support/client";
import { listen } from "./support/live";
import { cafeNode, writeExtract } from "./support/osmExtract";
import { filesOf, photoFiles, upload } from "./support/photos";
import { createMemory, fillJournal } from "./support/samples";
import { isPostgres, runOnPostgres, serverForTest } from "./support/server";

let server, ana, ben, scratch, target;

beforeEach(async () => {
  server = await serverForTest();
  [ana, ben] = await newCouple(server);
  scratch = await mkdtemp(path.join(tmpdir(), "date-record-admin-"));
  target = path.join(scratch, "backup");
  onTestFinished(() => rm(scratch, { recursive: true, force: true }));
});

const failure = (words) => ({ status: 1, stdout: "", stderr: expect.stringContaining(words) });
const success = { status: 0, stderr: "" };
const backUp = (dir = target) => admin(server.settings, "backup", dir);
const runFrom = (dir) => serverForTest({ DATA_DIR: dir, DATABASE_URL: "" });

const storedFile = (name) => path.join(server.dataDir, "photos", ana.coupleId, name);
const untilCopied = (name) =>
  expect
    .poll(() => existsSync(path.join(target, "unfinished-backup/photos", ana.coupleId, name)), {
      timeout: 30_000,
    })
    .toBe(true);

/** Turns a photo's file into a pipe, at which a backup waits until the result is called. */
async function holdAt(name) {
  const pipe = path.join(scratch, name);
  execFileSync("mkfifo", [pipe]);
  await rm(storedFile(name));
  await link(pipe, storedFile(name));
  return async () => {
    const writer = await open(pipe, "r+");
    onTestFinished(() => writer.close());
  };
}

describe("reset-password", () => {
  test("gives a working password, and signs that user out of a running server", async () => {
    const live = await listen(ana);
    const typed = ` ${ana.email.toUpperCase()}`;
    const { status, stdout } = await admin(server.settings, "reset-password", typed);
    const signIn = (password) => ben.post("/auth/signin", { email: ana.email, password });

    expect([status, await live.closed]).toEqual([0, 1008]);
    expect(outcome(await ana.get("/me"))).toBe("401 unauthorized");
    expect(outcome(await ben.get("/me"))).toBe("200");
    expect(outcome(await signIn(PASSWORD))).toBe("401 unauthorized");
    expect((await signIn(stdout.trim())).body.user.id).toBe(ana.id);
  });

  test("an unknown address is named, and changes nothing", async () => {
    const before = await server.dump();
    const result = await admin(server.settings, "reset-password", "nobody@example.com");
    expect(result).toMatchObject(failure("nobody@example.com"));
    expect(await server.dump()).toBe(before);
  });
});

test.each(["reset-password", "backup"])("%s creates nothing after a typo", async (command) => {
  const argument = command === "backup" ? target : ana.email;
  const run = (typo) => admin({ ...server.settings, ...typo }, command, argument);
  const refused = failure("There is no journal");
  expect(await run({ DATA_DIR: path.join(scratch, "dtaa") })).toMatchObject(refused);
  expect(await run({ DATA_DIR: scratch, DATABASE_URL: "" })).toMatchObject(refused);
  if (isPostgres) {
    await runOnPostgres(`create database ${server.databaseName}_x`);
    onTestFinished(() => runOnPostgres(`drop database ${server.databaseName}_x with (force)`));
    const otherDatabase = server.settings.DATABASE_URL.replace(server.databaseName, "$&_x");
    expect(await run({ DATABASE_URL: otherDatabase })).toMatchObject(refused);
  }
  expect(await readdir(scratch)).toEqual([]);
});

describe("backup", () => {
  test("a server runs from the copy, with every row, photo and place, and no upload in progress", async () => {
    const { ids } = await fillJournal(ana, "Our own words");
    const extract = writeExtract(path.join(scratch, "city.osm.pbf"), [cafeNode(1, "Lume", 1, 2)]);
    await importPlaces(server.dataDir, extract);
    const db = await openDatabase(server.config);
    const morePagesThanOne = Array.from({ length: 2500 }, (_, index) => ({
      token_hash: `token ${index}`,
      user_id: ben.id,
    }));
    await db.write((tx) => tx.sql.insertInto("sessions").values(morePagesThanOne).execute());
    await db.close();
    await writeFile(path.join(server.dataDir, "photos/incoming/half"), "half a photo");
    const { cursor } = await ben.pull();

    expect(await backUp()).toMatchObject(success);
    expect(await readdir(target)).toEqual(["journal.sqlite", "photos", "places.sqlite"]);
    expect(await readdir(path.join(target, "photos"))).toEqual([ana.coupleId]);
    expect((await stat(path.join(target, "journal.sqlite"))).mode & 0o077).toBe(0);

    const copy = await runFrom(target);
    const visitor = new Client(copy, ben.token);
    expect(await copy.dump()).toBe(await server.dump());
    expect((await visitor.get(`/sync?since=${cursor}`)).body.reset).toBe(false);
    const photo = `/photos/${ids.photo}?size=full`;
    expect((await visitor.get(photo)).bytes).toEqual((await ben.get(photo)).bytes);
    expect((await visitor.get("/places/nearby?lat=1&lon=2")).body.places).toMatchObject([
      { name: "Lume" },
    ]);
  });

  test("while photos come and go, each copy holds exactly those that its database names", async () => {
    let isLoaded = true;
    let deleted = 0;
    async function churn(author) {
      const { memoryId } = await createMemory(author);
      const kept = [];
      while (isLoaded) {
        const id = randomUUID();
        expect(outcome(await upload(author, { id, memoryId, position: 0 }))).toBe("200");
        if (kept.push(id) < 5) continue;
        await author.remove("photo", kept.splice(deleted++ % 5, 1)[0]);
      }
    }
    const load = Promise.all([ana, ben, ana].map(churn));
    await expect.poll(() => deleted, { timeout: 30_000 }).toBeGreaterThan(0);
    const dirs = ["one", "two", "three"].map((name) => path.join(scratch, name));
    const deletedBefore = deleted;
    const results = [];
    for (const dir of dirs) results.push(await backUp(dir));
    isLoaded = false;
    await load;

    expect(results).toMatchObject([success, success, success]);
    expect(deleted).toBeGreaterThan(deletedBefore);
    for (const dataDir of dirs) {
      const files = await photoFiles({ dataDir });
      const visitor = new Client(await runFrom(dataDir), ana.token);
      const photos = await visitor.all("photo");
      expect(photos).not.toEqual([]);
      expect(files).toEqual(photos.flatMap(({ id }) => filesOf(id)).sort());
      for (const { id } of photos) expect(outcome(await visitor.get(`/photos/${id}`))).toBe("200");
    }
  });

  test("a photo erased after the snapshot that names it brings on a newer snapshot", async () => {
    const { memoryId } = await createMemory(ana);
    const add = async () => (await upload(ana, { memoryId, position: 0 })).body.photo.id;
    const first = await add();
    const releaseFirst = await holdAt(`${first}.thumb`);
    const running = backUp();
    onTestFinished(() => void running.kill());
    await untilCopied(`${first}.original`);

    const second = await add();
    await rm(storedFile(`${second}.full`));
    const releaseSecond = await holdAt(`${second}.thumb`);
    await releaseFirst();
    await untilCopied(`${second}.original`);
    for (const id of [first, second]) await ana.remove("photo", id);
    const third = await add();
    await releaseSecond();

    expect(await running).toMatchObject(success);
    expect(await photoFiles({ dataDir: target })).toEqual(filesOf(third));
    expect(await (await runFrom(target)).dump()).toBe(await server.dump());
  });

  test("an empty folder is filled, and one with anything in it is left alone", async () => {
    await mkdir(target);
    expect(await backUp()).toMatchObject(success);
    const journal = () => readFile(path.join(target, "journal.sqlite"), "base64");
    const first = await journal();
    await createMemory(ana);
    expect(await backUp()).toMatchObject(failure("is not empty"));
    expect(await journal()).toBe(first);
  });

  test("a lost photo file is named, and nothing is left of that backup", async () => {
    const { ids } = await fillJournal(ana, "Our own words");
    await rm(storedFile(`${ids.photo}.full`));
    expect(await backUp()).toMatchObject(failure(`${ids.photo}.full`));
    expect(existsSync(target)).toBe(false);
  });

  test("one that is killed leaves nothing that a server could run from", async () => {
    const { ids } = await fillJournal(ana, "Our own words");
    await holdAt(`${ids.photo}.full`);
    const running = backUp();
    await untilCopied(`${ids.photo}.original`);
    running.kill();
    await running;
    expect(await readdir(target)).toEqual(["unfinished-backup"]);
    expect(await readdir(path.join(target, "unfinished-backup"))).not.toContain("journal.sqlite");
  });
});
