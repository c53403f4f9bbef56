import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";

import { PHOTO_LIMITS, SYNC_LIMITS } from "@date-record/core/limits";
import { expect, test } from "vitest";

import { SHORT_BODY_BYTES } from "../../src/http/longBodies";
import { change, newCouple, outcome, verdict } from "../support/client";
import { longestPush, pushBytes } from "../support/longPushes";
import { photoFiles, upload } from "../support/photos";
import { createMemory } from "../support/samples";
import { storageForTest } from "../support/server";
import { heic, jpeg, padded, png, webp } from "./largePhotos";
import { CAP_MB, cappedServer } from "./memory";

async function watchedServer() {
  const storage = await storageForTest();
  const server = await cappedServer(storage.settings);
  const [ana] = await newCouple(server);
  const send = async (bytes) =>
    upload(ana, { memoryId: (await createMemory(ana)).memoryId, position: 0 }, bytes);
  function expectWithinCap(remark = "") {
    const name = expect.getState().currentTestName;
    console.log(`${name}: peak ${server.peakMB()} MB (${server.shares()}). ${remark}`);
    expect(server.peakMB()).toBeLessThanOrEqual(CAP_MB);
  }
  return { storage, server, ana, send, expectWithinCap };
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
  const { server, send, expectWithinCap } = await watchedServer();
  const [bytes, before] = [padded(await largest(name)), server.nowMB()];
  expect(outcome(await send(bytes))).toBe("200");
  await pause(1000);
  expectWithinCap(`${server.nowMB() - before} MB held afterwards.`);
});

/** The costliest JSON of its length: every two bytes are an array of their own. */
function nestedPush({ coupleId }, bytes: number) {
  const depth = bytes / 2 - 200;
  const changes = [change("put", "memory", randomUUID(), "NESTED")];
  const json = JSON.stringify({ coupleId, sentAt: new Date(), changes });
  return Buffer.from(json.replace('"NESTED"', "[".repeat(depth) + "]".repeat(depth)));
}

test("32 of the longest syncs at once, then 32 pulls of them", async () => {
  const { ana, expectWithinCap } = await watchedServer();
  const { placeId } = await createMemory(ana);
  const bodies = Array.from({ length: 32 }, () => longestPush(ana, placeId));
  const replies = await Promise.all(bodies.map((body) => pushBytes(ana, body)));
  expect(replies.flatMap(({ results }) => results.map(verdict))).toEqual(
    Array(32 * 500).fill("applied"),
  );
  const pages = await Promise.all(bodies.map(() => ana.get("/sync")));
  expect(pages.map(({ body }) => body.more)).toEqual(Array(32).fill(true));
  expectWithinCap();
});

test.each([
  [4, SYNC_LIMITS.bytes],
  [64, SHORT_BODY_BYTES],
])("%i syncs at once of %i bytes that unpack the most", async (count, bytes) => {
  const { ana, expectWithinCap } = await watchedServer();
  const bodies = Array.from({ length: count }, () => nestedPush(ana, bytes));
  const replies = await Promise.all(bodies.map((body) => pushBytes(ana, body)));
  expect(replies.map(({ results }) => verdict(results[0]))).toEqual(Array(count).fill("invalid"));
  expectWithinCap();
});

test("nine large uploads at once, beside searches, writes, pulls and the longest syncs", async () => {
  const { server, ana, send, expectWithinCap } = await watchedServer();
  const costliest = ["210 MP progressive JPEG", "136 MP interlaced PNG", "48 MP HEIC, 10 bits"];
  // The largest that still go two at a time.
  const halves = [1, 2, 3].map(() => jpeg(9120, 9120, { progressive: true }, 6));
  const ordinary = [heic("turned-p3"), jpeg(4000, 3000), jpeg(4000, 3000)];
  const photos = await Promise.all([...ordinary, ...halves, ...costliest.map(largest)]);
  const { placeId } = await createMemory(ana);
  const nested = nestedPush(ana, SYNC_LIMITS.bytes);
  const before = server.nowMB();

  let isUploading = true;
  async function keepBusy(step: () => Promise<unknown>) {
    for (; isUploading; await pause(200)) await step();
  }
  async function searchAndWrite() {
    expect((await ana.get("/places/search?q=porto")).body.places).not.toEqual([]);
    await createMemory(ana);
  }
  const pull = async () => expect(outcome(await ana.get("/sync"))).toBe("200");
  const pushing = (bodyOf) => async () =>
    expect(await pushBytes(ana, bodyOf())).toHaveProperty("results");
  const [replies] = await Promise.all([
    Promise.all(photos.map((bytes) => send(padded(bytes)))).finally(() => (isUploading = false)),
    keepBusy(searchAndWrite),
    keepBusy(pushing(() => nested)),
    ...Array.from({ length: 4 }, () => keepBusy(pull)),
    ...Array.from({ length: 7 }, () => keepBusy(pushing(() => longestPush(ana, placeId)))),
  ]);
  expect(replies.map(outcome)).toEqual(photos.map(() => "200"));
  expectWithinCap(`${server.nowMB() - before} MB held afterwards.`);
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
