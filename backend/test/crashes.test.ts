import { randomBytes, randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { setTimeout as pause } from "node:timers/promises";

import sharp from "sharp";
import { expect, onTestFinished, test, vi } from "vitest";

import { readConfig, startServer } from "../src/server";
import { change, newCouple, type Client } from "./support/client";
import { filesOf, photoFiles, picture, upload } from "./support/photos";
import { bundledServer, spawnServer } from "./support/process";
import { CAFE, HOUR, NOTE, SPOT } from "./support/samples";
import { isPostgres, setClock, storageForTest } from "./support/server";

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? (isPostgres ? 3 : 30));
const LONGEST_LIFE_MS = 150;

/** Two partners who keep writing, and what the server has told them that it holds. */
async function busyCouple(ana: Client, ben: Client) {
  const placeId = await ana.create("place", CAFE);
  const jpeg = await picture(320, 240).jpeg().toBuffer();
  const acknowledged = new Map<string, object>();
  const originals = new Map<string, Buffer>();
  /** Each can be sent again as it was. */
  const unanswered = new Set<() => Promise<void>>();

  /** `expected` is what the record is once the request is answered. */
  async function send(id: string, expected: object, request: () => Promise<unknown>) {
    const attempt = async () => {
      acknowledged.delete(id);
      unanswered.add(attempt);
      await request();
      unanswered.delete(attempt);
      acknowledged.set(id, expected);
    };
    await attempt();
    return id;
  }

  function put(type: string, fields: object, id: string = randomUUID()) {
    const sent = change("put", type, id, fields);
    return send(id, fields, async () => expect((await ana.push(sent))[0].status).toBe("applied"));
  }

  const addMemory = () => put("memory", { placeId, visitDate: "2027-01-05", text: randomUUID() });

  async function addPhoto() {
    const [id, home] = [randomUUID(), { memoryId: await addMemory(), position: 0 }];
    // Bytes after the picture make each file its own, and long enough to be cut off.
    const bytes = Buffer.concat([jpeg, randomBytes(100_000)]);
    originals.set(id, bytes);
    return send(id, home, async () => {
      expect((await upload(ana, { id, ...home }, bytes)).status).toBe(200);
    });
  }

  const chores = [
    addPhoto,
    addPhoto,
    async () => put("memory", { text: randomUUID() }, await addMemory()),
    async function deletePhoto() {
      const sent = change("delete", "photo", await addPhoto());
      await send(sent.id, { deleted: true }, () => ana.push(sent));
    },
    async function openNote() {
      const id = await put("note", NOTE);
      await send(id, { ...NOTE, status: "opened" }, async () => {
        expect((await ben.openNote(id, SPOT)).status).toBe(200);
      });
    },
  ];
  return { chores, acknowledged, originals, unanswered };
}

test(
  `${ROUNDS} kills lose nothing acknowledged and leave no half photo`,
  { timeout: 30_000 + ROUNDS * 15_000 },
  async () => {
    const storage = await storageForTest();
    const program = await bundledServer();
    let server = await spawnServer(storage.settings, program);
    const [ana, ben] = await newCouple(server);
    const { chores, acknowledged, originals, unanswered } = await busyCouple(ana, ben);
    const seenWhole = new Set<string>();
    let cutOff = 0;

    async function expectNothingLost() {
      const records = new Map((await ana.pull()).records.map((record) => [record.id, record]));
      for (const [id, expected] of acknowledged) expect(records.get(id)).toMatchObject(expected);

      const ids = (await ana.all("photo")).map(({ id }) => id);
      const lasting = (await photoFiles(storage)).filter((name) => /^[^.]+\.\w+$/.test(name));
      expect(lasting).toEqual(ids.flatMap(filesOf).sort());
      for (const id of ids.filter((id) => !seenWhole.has(id))) {
        const original = path.join(storage.dataDir, "photos", ana.coupleId, `${id}.original`);
        expect((await readFile(original)).equals(originals.get(id)!)).toBe(true);
        for (const size of ["thumb", "full"]) {
          const { bytes } = await ben.get(`/photos/${id}?size=${size}`);
          expect(await sharp(bytes).raw().toBuffer()).toHaveLength(320 * 240 * 3);
        }
        seenWhole.add(id);
      }
      return lasting;
    }

    for (let round = 0; round < ROUNDS; round += 1) {
      let isKilled = false;
      const firstTurns = chores.map((chore) => chore());
      const working = chores.map(async (chore, index) => {
        try {
          for (await firstTurns[index]; ;) await chore();
        } catch (error) {
          // What fetch throws when it gets no answer.
          if (!isKilled || !(error instanceof TypeError)) throw error;
        }
      });
      await firstTurns[0];
      await pause((round / ROUNDS) * LONGEST_LIFE_MS);
      isKilled = true;
      await Promise.all([server.kill(), ...working]);

      ana.server = ben.server = server = await spawnServer(storage.settings, program);
      await expectNothingLost();
      cutOff += unanswered.size;
      await Promise.all([...unanswered].map((again) => again()));
    }
    await server.kill();

    // By now nothing can still be working on what the kills left in the folder for uploads.
    setClock(Date.now() + HOUR);
    const later = await startServer(readConfig(storage.settings));
    onTestFinished(() => (vi.useRealTimers(), later.close()));
    ana.server = ben.server = later;
    seenWhole.clear();
    expect(await expectNothingLost()).toEqual(await photoFiles(storage));
    const opened = (await ana.all("note")).filter(({ status }) => status === "opened");
    expect((await ana.all("notification")).map(({ subjectId }) => subjectId).sort()).toEqual(
      opened.map(({ id }) => id).sort(),
    );
    console.log(
      `${acknowledged.size} records, ${originals.size} uploads, ${cutOff} requests cut off`,
    );
  },
);
