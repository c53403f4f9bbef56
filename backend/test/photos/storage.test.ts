import { randomUUID } from "node:crypto";
import * as files from "node:fs/promises";
import { IncomingMessage } from "node:http";
import path from "node:path";
import { setTimeout as pause } from "node:timers/promises";

import { afterEach, expect, onTestFinished, test, vi } from "vitest";

import { newCouple, outcome } from "../support/client";
import { beginUpload, filesOf, photoFiles, picture, upload } from "../support/photos";
import { createMemory, MINUTE } from "../support/samples";
import { startTestServer } from "../support/server";

vi.mock("node:fs/promises", async (actual) => {
  const real = await actual<typeof files>();
  return {
    ...real,
    writeFile: vi.fn(real.writeFile),
    rename: vi.fn(real.rename),
    rm: vi.fn(real.rm),
  };
});
const real = await vi.importActual<typeof files>("node:fs/promises");
const diskFull = () =>
  Promise.reject(Object.assign(new Error("No space left"), { code: "ENOSPC" }));

let server;
afterEach(() => (vi.resetAllMocks(), vi.useRealTimers(), server.close()));

async function setUp(env = {}) {
  server = await startTestServer(env);
  const [ana] = await newCouple(server);
  return {
    ana,
    slot: { id: randomUUID(), memoryId: (await createMemory(ana)).memoryId, position: 0 },
  };
}

/** Lets `skipped` calls through, then has `instead` answer the next one. */
function onCall(name, skipped, instead) {
  for (let n = 0; n < skipped; n += 1) vi.mocked(files[name]).mockImplementationOnce(real[name]);
  vi.mocked(files[name]).mockImplementationOnce(instead);
}

test("a full disk at any step gives a 5xx and leaves nothing, and the photo can be sent again", async () => {
  const { ana, slot } = await setUp();
  for (const step of ["writeFile", "rename"]) {
    for (const skipped of [0, 1, 2]) {
      onCall(step, skipped, diskFull);
      expect((await upload(ana, slot)).status).toBe(500);
      expect([await photoFiles(server), await ana.all("photo")]).toEqual([[], []]);
    }
  }
  expect(outcome(await upload(ana, slot))).toBe("200");
});

const useFakeIntervals = () =>
  vi.useFakeTimers({ toFake: ["Date", "setInterval", "clearInterval"] });

/** Uploads, then restarts with the files as they lay at one call, as if killed there. */
async function killedAt(name, skipped, carryOn) {
  const { ana, slot } = await setUp();
  const [photos, snapshot] = ["photos", "snapshot"].map((dir) => path.join(server.dataDir, dir));
  onCall(name, skipped, async (...args) => {
    await real.cp(photos, snapshot, { recursive: true });
    return carryOn(...args);
  });
  await upload(ana, slot);
  await server.restart(async () => {
    await real.rm(photos, { recursive: true });
    await real.rename(snapshot, photos);
    expect(await photoFiles(server)).toContain(`${slot.id}.original`);
    useFakeIntervals();
  });
  return { ana, slot };
}

async function expectAfterAQuarterHour(names) {
  vi.advanceTimersByTime(15 * MINUTE);
  await vi.waitFor(async () => expect(await photoFiles(server)).toEqual(names), 10_000);
}

test("a kill before the row commits leaves no half photo, and soon no file", async () => {
  const { ana, slot } = await killedAt("rename", 2, diskFull);
  expect(await photoFiles(server)).not.toContain(`${slot.id}.original`);
  expect(await ana.all("photo")).toEqual([]);
  await expectAfterAQuarterHour([]);
  expect(outcome(await upload(ana, slot))).toBe("200");
});

test("a kill just after the row commits leaves the whole photo", async () => {
  const { ana, slot } = await killedAt("rm", 0, real.rm);
  await expectAfterAQuarterHour(filesOf(slot.id));
  expect(outcome(await ana.get(`/photos/${slot.id}`))).toBe("200");
});

test("an upload that takes an hour is not taken for an abandoned one", async () => {
  useFakeIntervals();
  const { ana, slot } = await setUp();
  const sending = await beginUpload(ana, slot, await picture().jpeg().toBuffer());
  await vi.waitFor(async () => expect(await photoFiles(server)).toContain("original"), 10_000);
  for (let minute = 0; minute < 60; minute += 1) {
    vi.advanceTimersByTime(MINUTE);
    await ana.get("/me");
  }
  expect(await sending.finish()).toBe(200);
});

test("a silent sender is cut off, but not one who is waiting for the server", async () => {
  const { ana, slot } = await setUp();
  const patience = vi.spyOn(IncomingMessage.prototype, "setTimeout");
  onTestFinished(() => patience.mockRestore());
  patience.mockImplementation(function (ms) {
    this.socket.setTimeout(Math.min(ms, 1500));
    return this;
  });
  const silent = await beginUpload(ana, slot, await picture().jpeg().toBuffer());
  expect(await silent.status).toBe("cut off");

  onCall("rename", 0, (...args) => pause(2000).then(() => real.rename(...args)));
  expect(outcome(await upload(ana, slot))).toBe("200");
});

test("the quota is each couple's own, holds in a race, spares repeats and frees up", async () => {
  const { ana, slot } = await setUp({ PHOTO_QUOTA_GB: String(250_000 / 1024 ** 3) });
  const photo = Buffer.concat([await picture().jpeg().toBuffer()], 100_000);
  const send = (fields = {}) => upload(ana, { ...slot, id: randomUUID(), ...fields }, photo);

  const replies = await Promise.all([send(), send(), send(), send()]);
  expect(replies.map(outcome).sort()).toEqual(["200", "200", "413 too_large", "413 too_large"]);
  expect((await send()).body.error.message).toContain("photo storage");
  expect(await photoFiles(server)).toHaveLength(6);

  const [other] = await newCouple(server);
  const { memoryId } = await createMemory(other);
  expect(outcome(await upload(other, { memoryId, position: 0 }, photo))).toBe("200");

  const [{ id }] = await ana.all("photo");
  expect(outcome(await send({ id }))).toBe("200");
  await ana.remove("photo", id);
  expect(outcome(await send())).toBe("200");
});
