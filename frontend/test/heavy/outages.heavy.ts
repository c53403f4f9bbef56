import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { connect, createServer, type Socket } from "node:net";
import { join } from "node:path";

import { expect, onTestFinished, test, vi } from "vitest";

import { selectUploads } from "@/store/view/queue";

import { photoFiles } from "../../../backend/test/support/photos";
import { spawnServer } from "../../../backend/test/support/process";
import { isPostgres, storageForTest } from "../../../backend/test/support/server";
import { dinner, startPhone, tinyJpeg } from "../store/phones";
import { signUpCouple } from "../support/apiUser";

async function coupleOn(settings) {
  const server = await spawnServer(settings);
  const { ana, ben } = await signUpCouple(server.url);
  const phone = await startPhone(server.url);
  onTestFinished(() => phone.journal.stop());
  await phone.signIn(ana);
  return { server, phone, ana, ben };
}

/** Only lets the phone's time pass: nobody taps, and nothing is restarted. */
async function expectQueueToDrain(phone) {
  const drain = () => (phone.advance(5000), expect(phone.queue()).toEqual([]));
  await vi.waitFor(drain, { timeout: 60_000, interval: 200 });
}

async function expectKept(phone, text) {
  await phone.journal.sync();
  expect(phone.state().link).toBe("serverError");
  expect(phone.stored()).toContain(text);
  expect(phone.all("memory")).toContainEqual(expect.objectContaining({ text }));
}

/** Mounts a small disk at `dir`. `npm run test:heavy` gives the tests mounts of their own. */
async function smallDisk(dir) {
  await mkdir(dir, { recursive: true });
  execFileSync("mount", ["-t", "tmpfs", "-o", "size=4m", "tmpfs", dir]);
  onTestFinished(() => void execFileSync("umount", ["--lazy", dir]));
  const filler = join(dir, "filler");
  return {
    fill: () => expect(writeFile(filler, Buffer.alloc(5e6))).rejects.toThrow("ENOSPC"),
    free: () => rm(filler),
  };
}

test("with the database's disk full, the phone keeps a memory until there is room", async () => {
  const storage = await storageForTest({ DATABASE_URL: "" });
  const disk = await smallDisk(storage.dataDir);
  const { server, phone, ana, ben } = await coupleOn(storage.settings);
  const earlier = await ana.put("entry", dinner());

  await disk.fill();
  await expect(ana.put("entry", dinner())).rejects.toThrow(/: 500 /);
  const { photoIds } = await phone.recordMemory("No room", [await tinyJpeg()]);
  await expectKept(phone, "No room");
  expect(await ben.records("memory")).toEqual([]);

  await disk.free();
  await expectQueueToDrain(phone);
  expect(await ben.records("memory")).toMatchObject([{ text: "No room" }]);
  expect(await ben.records("photo")).toMatchObject([{ id: photoIds[0] }]);

  await disk.fill();
  await server.kill();
  const restarted = await startPhone((await spawnServer(storage.settings)).url);
  onTestFinished(() => restarted.journal.stop());
  await disk.free();
  await restarted.signIn(ben);
  expect(restarted.all("entry")).toMatchObject([{ id: earlier }]);
});

test("with the photos' disk full, the phone keeps a photo until there is room", async () => {
  const storage = await storageForTest();
  const disk = await smallDisk(join(storage.dataDir, "photos"));
  const { phone, ana, ben } = await coupleOn(storage.settings);
  const bytes = Buffer.concat([await tinyJpeg(), randomBytes(1e6)]);

  await disk.fill();
  const { memoryId, photoIds } = await phone.recordMemory("Words first", [bytes]);
  await phone.settle();
  await expect(ana.upload({ memoryId, position: 1 }, bytes)).rejects.toThrow(/: 500 /);
  expect(selectUploads(phone.state())).toMatchObject([{ tries: 1, failure: undefined }]);
  expect(await ben.records("memory")).toMatchObject([{ text: "Words first" }]);
  expect([await ben.records("photo"), await photoFiles(storage)]).toEqual([[], []]);

  await disk.free();
  await expectQueueToDrain(phone);
  expect(await ben.records("photo")).toMatchObject([{ id: photoIds[0] }]);
});

/** A way to PostgreSQL that can break. What broke stays broken: only new connections work again. */
async function faultyWayTo(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const ignore = (socket: Socket) => void socket.unpipe().resume();
  const faults = { closes: (socket: Socket) => void socket.destroy(), "goes silent": ignore };
  let fault = null;
  let awaited = null;

  const proxy = createServer((near) => {
    sockets.add(near.on("error", () => {}));
    if (fault) return fault(near);
    const far = connect(Number(port || 5432), hostname).on("error", () => {});
    sockets.add(far);
    near.pipe(far).pipe(near);
    near.on("data", (bytes) => awaited && bytes.includes(awaited.words) && awaited.begin());
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => (sockets.forEach(faults.closes), void proxy.close()));

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    /** Breaks once the server has sent `words`, and so in the middle of a transaction. */
    breakAfter(words, kind) {
      const begin = () => ((awaited = null), sockets.forEach((fault = faults[kind])));
      awaited = { words, begin };
    },
    mend: () => (fault = null),
  };
}

if (isPostgres) {
  test.each(["closes", "goes silent"])(
    "when the database %s during a write, the phone keeps a memory until it is back",
    { timeout: 120_000 },
    async (kind) => {
      const storage = await storageForTest();
      const way = await faultyWayTo(storage.settings.DATABASE_URL);
      const { phone, ana, ben } = await coupleOn({ ...storage.settings, DATABASE_URL: way.url });

      way.breakAfter("Cut short", kind);
      const { photoIds } = await phone.recordMemory("Cut short", [await tinyJpeg()]);
      await expectKept(phone, "Cut short");
      await expect(ana.records()).rejects.toThrow(/: 500 /);

      way.mend();
      await expectQueueToDrain(phone);
      expect(await ben.records("memory")).toMatchObject([{ text: "Cut short" }]);
      expect(await ben.records("photo")).toMatchObject([{ id: photoIds[0] }]);
    },
  );
} else {
  console.log("Database outages are left out: TEST_DATABASE_URL is not set.");
}
