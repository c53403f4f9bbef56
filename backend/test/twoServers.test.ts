import { randomUUID } from "node:crypto";

import { expect, test, vi } from "vitest";

import { Client, newCouple, outcome } from "./support/client";
import { listen } from "./support/live";
import { beginUpload, filesOf, photoFiles, picture, upload } from "./support/photos";
import { spawnServer } from "./support/process";
import { createMemory } from "./support/samples";
import { storageForTest } from "./support/server";

const through = (server, user) => Object.assign(new Client(server), user, { server });

test("two processes that start at once on empty storage serve one couple", async () => {
  const storage = await storageForTest();
  const [east, west] = await Promise.all([1, 2].map(() => spawnServer(storage.settings)));
  const [ana, partner] = await newCouple(east);
  const ben = through(west, partner);
  const [anasHints, bensHints] = [await listen(ana), await listen(ben)];

  for (const [author, reader, live] of [
    [ana, ben, bensHints],
    [ben, ana, anasHints],
  ] as const) {
    live.messages.length = 0;
    const { memoryId } = await createMemory(author);
    await vi.waitFor(() => expect(live.messages).not.toEqual([]), 10_000);
    const path = `/photos/${(await upload(author, { memoryId, position: 0 })).body.photo.id}`;
    const copy = await reader.get(path);
    expect([copy.status, copy.bytes]).toEqual([200, (await author.get(path)).bytes]);
    await through(reader.server, author).remove("memory", memoryId);
    expect(outcome(await author.get(path))).toBe("404 not_found");
  }

  const slot = { id: randomUUID(), memoryId: (await createMemory(ana)).memoryId, position: 0 };
  const repeats = [east, west, east, west].map((server) => upload(through(server, ana), slot));
  expect((await Promise.all(repeats)).map(outcome)).toEqual(Array(4).fill("200"));
  expect(await photoFiles(storage)).toEqual(filesOf(slot.id));

  await through(east, ben).post("/auth/signout");
  expect(await bensHints.closed).toBe(1008);
});

test("a process that starts leaves the other's upload alone", async () => {
  const storage = await storageForTest();
  const [ana] = await newCouple(await spawnServer(storage.settings));
  const slot = { id: randomUUID(), memoryId: (await createMemory(ana)).memoryId, position: 0 };
  const sending = await beginUpload(ana, slot, await picture().jpeg().toBuffer());
  await vi.waitFor(async () => expect(await photoFiles(storage)).toContain("original"), 10_000);

  const second = await spawnServer(storage.settings);
  expect(await sending.finish()).toBe(200);
  expect(outcome(await through(second, ana).get(`/photos/${slot.id}`))).toBe("200");
});
