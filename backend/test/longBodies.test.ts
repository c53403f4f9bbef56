import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { setTimeout as pause } from "node:timers/promises";

import { SYNC_LIMITS } from "@date-record/core/limits";
import { beforeAll, expect, test } from "vitest";

import { SHORT_BODY_BYTES } from "../src/http/longBodies";
import { ROOM_BYTES, whenThereIsRoom } from "../src/turns";
import { change, newCouple, verdict } from "./support/client";
import { beginPush, pushBytes } from "./support/longPushes";
import { SPECIAL_DAY } from "./support/samples";
import { serverForFile } from "./support/server";

const LONG = 2 * SHORT_BODY_BYTES;
const server = serverForFile();
let ana, ben;
beforeAll(async () => void ([ana, ben] = await newCouple(server)));

function pushOfLength(length: number, id = randomUUID()) {
  const changes = [change("put", "specialDay", id, SPECIAL_DAY)];
  const json = JSON.stringify({ coupleId: ana.coupleId, sentAt: new Date(), changes });
  return Buffer.from(json.padStart(length));
}
const verdictOf = async (reply) => {
  const { results, error } = await reply;
  return results ? verdict(results[0]) : error?.code;
};
const wholeRoomIsFree = () => whenThereIsRoom(ROOM_BYTES, async () => {});

test("a long push waits for a large photo, and a short one does not", async () => {
  let endPhoto;
  void whenThereIsRoom(ROOM_BYTES, () => new Promise((resolve) => (endPhoto = resolve)));
  const id = randomUUID();
  const long = pushBytes(ana, pushOfLength(LONG, id));
  await pause(100);
  expect(await verdictOf(pushBytes(ana, pushOfLength(SHORT_BODY_BYTES)))).toBe("applied");
  expect(await ana.record(id)).toBeUndefined();
  endPhoto();
  expect(await verdictOf(long)).toBe("applied");
  expect(await ana.record(id)).toMatchObject(SPECIAL_DAY);
});

test("an edit that waited for its turn still loses to one made meanwhile", async () => {
  const id = randomUUID();
  await pushBytes(ana, pushOfLength(0, id));
  let waiting;
  await whenThereIsRoom(ROOM_BYTES, async () => {
    waiting = pushBytes(ana, pushOfLength(LONG, id));
    await pause(300);
    await ben.put("specialDay", id, { title: "Later" });
    await pause(300);
  });
  expect(await verdictOf(waiting)).toBe("applied");
  expect(await ana.record(id)).toMatchObject({ title: "Later" });
});

test("slow senders hold up nobody, are heard out, and show no file meanwhile", async () => {
  const before = await readdir(server.dataDir);
  const slow = Array.from({ length: 4 }, () => beginPush(ana, LONG));
  for (const { sending } of slow) sending.write(" ");
  await pause(100);
  expect(await verdictOf(pushBytes(ben, pushOfLength(LONG)))).toBe("applied");
  expect(await readdir(server.dataDir)).toEqual(before);

  for (const { sending, reply } of slow) {
    sending.end(pushOfLength(LONG).subarray(1));
    expect(await verdictOf(reply)).toBe("applied");
  }
});

test("a short push sent without its length does not wait for a large photo", async () => {
  await whenThereIsRoom(ROOM_BYTES, async () => {
    const { sending, reply } = beginPush(ana);
    sending.write(pushOfLength(1000));
    sending.end();
    expect(await verdictOf(reply)).toBe("applied");
  });
});

test.each([
  [SYNC_LIMITS.bytes, "applied"],
  [SYNC_LIMITS.bytes + 1, "too_large"],
])("%i bytes sent without a length: %s", async (length, expected) => {
  const { sending, reply } = beginPush(ana);
  sending.write(pushOfLength(length));
  sending.end();
  expect(await verdictOf(reply)).toBe(expected);
});

test("bodies that are refused or given up at any stage give their turns back", async () => {
  for (let round = 0; round < 3; round += 1) {
    expect(await verdictOf(pushBytes(ana, Buffer.alloc(LONG, "{")))).toBe("invalid");
    const [halfSent, unheard] = [beginPush(ana, LONG), beginPush(ana, LONG)];
    await whenThereIsRoom(ROOM_BYTES, async () => {
      halfSent.sending.write(" ");
      unheard.sending.end(pushOfLength(LONG));
      await pause(30);
      for (const { sending } of [halfSent, unheard]) sending.destroy();
      await pause(10);
    });
  }
  expect(await verdictOf(pushBytes(ana, pushOfLength(LONG)))).toBe("applied");
  await wholeRoomIsFree();
  expect(server.logLines).toEqual([]);
});
