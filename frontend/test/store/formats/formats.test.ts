import { readdirSync } from "node:fs";
import { cp, readFile } from "node:fs/promises";
import { join } from "node:path";

import Sqlite from "better-sqlite3";
import { describe, expect, onTestFinished, test } from "vitest";

import { Client, outcome, verdict } from "../../../../backend/test/support/client";
import { DAY, SPOT } from "../../../../backend/test/support/samples";
import { serverForTest, setClock } from "../../../../backend/test/support/server";
import { memoryDevice } from "../../support/memoryDevice";
import { startPhone } from "../phones";
import { digest, phoneView, serverView } from "./observe";

const FORMATS = readdirSync(import.meta.dirname).filter((name) => /^\d+$/.test(name));

function tablesOf({ dataDir }) {
  const db = new Sqlite(join(dataDir, "journal.sqlite"), { readonly: true });
  const statements = db.prepare("select sql from sqlite_schema order by name").pluck().all();
  db.close();
  return statements;
}

describe.each(FORMATS)("format %s", (format) => {
  const pathOf = (name) => join(import.meta.dirname, format, name);
  const read = async (name) => JSON.parse(await readFile(pathOf(name), "utf8"));

  /** Today's backend on a copy of the fixture, the day after that was made. */
  async function openServer() {
    const expected = await read("expected.json");
    setClock(Date.parse(expected.madeAt) + DAY);
    const server = await serverForTest({ DATABASE_URL: "" });
    const newTables = tablesOf(server);
    await server.restart(() => cp(pathOf("server"), server.dataDir, { recursive: true }));
    const [ana, ben] = expected.users.map((user) => Object.assign(new Client(server), user));
    return { expected, server, newTables, ana, ben };
  }

  async function openPhone(url) {
    const { values, vault, files } = await read("phone.json");
    const hardware = memoryDevice(url);
    hardware.switches.offline = true;
    await hardware.device.storage.write(Object.entries(values));
    await hardware.device.vault.write(vault);
    for (const [path, base64] of Object.entries<string>(files)) {
      hardware.files.set(path, new Blob([Buffer.from(base64, "base64")]));
    }
    const phone = await startPhone(url, hardware);
    onTestFinished(() => phone.journal.stop());
    return { phone, filePaths: Object.keys(files) };
  }

  test("the server has every record, photo, password and note lock", async () => {
    const { expected, server, newTables, ana, ben } = await openServer();
    expect(tablesOf(server), "A migration was edited instead of added").toEqual(newTables);
    expect(verdict((await ana.push(expected.replayed))[0])).toBe("applied");
    for (const user of [ana, ben]) {
      expect(await serverView(user, expected.photoIds)).toEqual(user.sees);
      expect(await serverView(await user.signInAgain(), expected.photoIds)).toEqual(user.sees);
    }

    const { title, body, photoId } = ana.sees.records[expected.lockedNote];
    expect(await ben.record(expected.lockedNote)).not.toHaveProperty("body");
    expect(outcome(await ben.get(`/photos/${photoId}`))).toBe("404 not_found");
    const tryFrom = (spot) => ben.openNote(expected.lockedNote, spot);
    expect(outcome(await tryFrom({ ...SPOT, lat: 37.56 }))).toBe("403 too_far");
    expect((await tryFrom(SPOT)).body.note).toMatchObject({ title, body });
    expect(outcome(await ben.get(`/photos/${photoId}`))).toBe("200");
  });

  test("the phone opens whole while offline, then sends what it had queued", async () => {
    const { expected, server, ana, ben } = await openServer();
    const { phone, filePaths } = await openPhone(server.url);
    expect(phoneView(phone)).toEqual(expected.phone);
    expect([...phone.files.keys()]).toEqual(filePaths);
    const { cursor } = phone.state().cache;
    expect((await ben.get(`/sync?since=${cursor}`)).body).toMatchObject({
      records: [],
      reset: false,
    });

    phone.switches.offline = false;
    await phone.settle();
    const { memoryId, photoId } = expected.unsent;
    const { text, visitDate } = expected.phone.records[memoryId];
    expect(await ana.record(memoryId)).toMatchObject({ text, visitDate });
    const original = join(server.dataDir, "photos", ana.coupleId, `${photoId}.original`);
    expect(digest(await readFile(original))).toBe(expected.unsent.digest);
    const { refused, drafts } = expected.phone;
    expect(phoneView(phone)).toMatchObject({ pending: [], uploads: [], refused, drafts });
    expect(phone.seen.notifications).toEqual([]);
  });
});
