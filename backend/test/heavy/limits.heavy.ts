import { setTimeout as pause } from "node:timers/promises";

import { PHOTO_LIMITS, SYNC_LIMITS } from "@date-record/core/limits";
import { expect, test } from "vitest";

import { newCouple, outcome } from "../support/client";
import { photoFiles, upload } from "../support/photos";
import { spawnServer } from "../support/process";
import { createMemory } from "../support/samples";
import { storageForTest } from "../support/server";
import { heic, jpeg, padded, png, webp } from "./largePhotos";
import { watchMemory } from "./memory";

const CAP_MB = 1000;

async function watchedServer() {
  const storage = await storageForTest();
  const server = await spawnServer(storage.settings);
  const memory = watchMemory(server.pid);
  const [ana] = await newCouple(server);
  const send = async (bytes) =>
    upload(ana, { memoryId: (await createMemory(ana)).memoryId, position: 0 }, bytes);
  function expectWithinCap(remark = "") {
    const name = expect.getState().currentTestName;
    console.log(`${name}: peak ${memory.peakMB()} MB. ${remark}`);
    expect(memory.peakMB()).toBeLessThan(CAP_MB);
  }
  return { storage, memory, ana, send, expectWithinCap };
}

/** The largest of each kind that is taken. */
const JUST_UNDER = {
  "210 MP JPEG, turned": () => jpeg(15_000, 14_000, {}, 6),
  "210 MP progressive JPEG": () => jpeg(15_000, 14_000, { progressive: true }, 6),
  "210 MP PNG, 16 bits": () => png(15_000, 14_000, { bits: 16 }),
  "136 MP interlaced PNG": () => png(11_680, 11_680, { isInterlaced: true }),
  "PNG 79,000 pixels wide": () => png(79_000, 2600),
  "159 MP WebP": () => webp(12_640, 12_640),
  "51 MP HEIC": () => heic("51-megapixels"),
  "48 MP HEIC, 10 bits": () => heic("48-megapixels-10-bit"),
};
const made = new Map<string, Promise<Buffer>>();
const largest = (name) => made.get(name) ?? made.set(name, JUST_UNDER[name]()).get(name)!;

test.each(Object.keys(JUST_UNDER))("a 50 MB %s is taken", async (name) => {
  const { memory, send, expectWithinCap } = await watchedServer();
  const [bytes, before] = [padded(await largest(name)), memory.nowMB()];
  expect(outcome(await send(bytes))).toBe("200");
  await pause(1000);
  expectWithinCap(`${memory.nowMB() - before} MB held afterwards.`);
});

test("six large uploads at once, beside searches and writes", async () => {
  const { memory, ana, send, expectWithinCap } = await watchedServer();
  const costliest = ["210 MP progressive JPEG", "136 MP interlaced PNG", "48 MP HEIC, 10 bits"];
  const ordinary = [heic("turned-p3"), jpeg(4000, 3000), jpeg(4000, 3000)];
  const photos = await Promise.all([...ordinary, ...costliest.map(largest)]);
  const before = memory.nowMB();

  let isUploading = true;
  const uploads = Promise.all(photos.map((bytes) => send(padded(bytes))));
  async function keepBusy() {
    for (; isUploading; await pause(1000)) {
      expect((await ana.get("/places/search?q=porto")).body.places).not.toEqual([]);
      await createMemory(ana);
    }
  }
  const [replies] = await Promise.all([uploads.finally(() => (isUploading = false)), keepBusy()]);
  expect(replies.map(outcome)).toEqual(Array(6).fill("200"));
  expectWithinCap(`${memory.nowMB() - before} MB held afterwards.`);
});

test("what is far over a limit is refused, naming it", async () => {
  const { storage, ana, send, expectWithinCap } = await watchedServer();
  const sync = (changes) => () => ana.post("/sync", { changes });
  const photo = (bytes) => () => send(bytes);
  const attempts = [
    ["50 MB", photo(Buffer.concat([await jpeg(8, 8)], 10 * PHOTO_LIMITS.bytes))],
    ["210 megapixels", photo(await png(32_000, 32_000))],
    ["51 megapixels", photo(await heic("52-megapixels"))],
    ["600 MB", photo(padded(await heic("51-megapixels-deep")))],
    ["pixels wide", photo(await png(50_000_000, 1))],
    ["pixels wide", photo(await png(15_000, 14_000, { bits: 16, isInterlaced: true }))],
    ["160 megapixels", photo(await webp(16_000, 12_500))],
    ["500 changes", sync(Array(2_000_000).fill({}))],
    ["8388608 bytes", sync("x".repeat(10 * SYNC_LIMITS.bytes))],
  ] as const;
  const times: string[] = [];
  for (const [limit, attempt] of attempts) {
    const began = performance.now();
    const { body } = await attempt();
    times.push(`${limit}: ${Math.round(performance.now() - began)} ms`);
    expect(body.error).toEqual({ code: "too_large", message: expect.stringContaining(limit) });
  }
  expect(await photoFiles(storage)).toEqual([]);
  expectWithinCap(times.join(", "));
});
