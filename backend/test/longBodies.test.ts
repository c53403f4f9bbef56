import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";

import { SYNC_LIMITS } from "@date-record/core/limits";
import { beforeAll, expect, test } from "vitest";

import { LONG_BODIES_AT_ONCE, SHORT_BODY_BYTES } from "../src/http/longBodies";
import { ROOM_BYTES, whenThereIsRoom } from "../src/turns";
import { change, newCouple, verdict } from "./support/client";
import { beginPush, pushBytes } from "./support/longPushes";
import { SPECIAL_DAY } from "./support/samples";
import { serverForFile } from "./support/server";

const LONG = 2 * SHORT_BODY_BYTES;
const server = serverForFile();
let ana;
beforeAll(async () => void ([ana] = await newCouple(server)));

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

test("stalled senders make way for one that waits", async () => {
  const bodies = Array.from({ length: LONG_BODIES_AT_ONCE }, () => pushOfLength(LONG));
  const stalled = bodies.map(() => beginPush(ana, LONG));
  for (const { sending } of stalled) sending.write(" ");
  await pause(100);
  expect(await verdictOf(pushBytes(ana, pushOfLength(LONG)))).toBe("applied");

  stalled.forEach(({ sending }, index) => sending.end(bodies[index].subarray(1)));
  const replies = await Promise.all(stalled.map(({ reply }) => reply));
  expect(replies).toContain("cut off");
  for (const reply of replies.filter((reply) => reply !== "cut off")) {
    expect(await verdictOf(reply)).toBe("applied");
  }
});

test.each([
  [1000, "applied"],
  [SYNC_LIMITS.bytes, "applied"],
  [SYNC_LIMITS.bytes + 1, "too_large"],
])("%i bytes sent without a length: %s", async (length, expected) => {
  const { sending, reply } = beginPush(ana);
  sending.write(pushOfLength(length));
  sending.end();
  expect(await verdictOf(reply)).toBe(expected);
});

test("bodies that are refused or given up at any stage give their turns back", async () => {
  for (let round = 0; round <= LONG_BODIES_AT_ONCE; round += 1) {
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
