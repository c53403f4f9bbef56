import { randomUUID } from "node:crypto";
import { request } from "node:http";

import { SYNC_LIMITS } from "@date-record/core/limits";

import { change, type Client } from "./client";

/** 500 of the longest memories, padded to exactly the longest request. */
export function longestPush({ coupleId }: Client, placeId: string) {
  const fields = { placeId, visitDate: "2027-01-05", text: "💌".repeat(2000) };
  const changes = Array.from({ length: SYNC_LIMITS.changes }, () =>
    change("put", "memory", randomUUID(), fields),
  );
  const json = JSON.stringify({ coupleId, sentAt: new Date(), changes });
  return Buffer.alloc(SYNC_LIMITS.bytes, " ").fill(json, 0, Buffer.byteLength(json));
}

/** Starts a push whose body the caller writes. Without a length it goes in chunks. */
export function beginPush(client: Client, length?: number) {
  const sending = request(`${client.server.url}/sync`, {
    method: "POST",
    agent: false,
    headers: {
      authorization: `Bearer ${client.token}`,
      connection: "keep-alive",
      "content-type": "application/json",
      ...(length && { "content-length": length }),
    },
  });
  const reply = new Promise<any>((resolve) => {
    sending.on("response", async (response) => {
      resolve(JSON.parse(String(Buffer.concat(await response.toArray()))));
      sending.destroy();
    });
    sending.on("error", () => resolve("cut off"));
  });
  return { sending, reply };
}

export function pushBytes(client: Client, body: Buffer) {
  const { sending, reply } = beginPush(client, body.length);
  sending.end(body);
  return reply;
}
