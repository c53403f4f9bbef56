import { once } from "node:events";

import WebSocket from "ws";

import type { Client } from "./client";

export async function connectLive(server: { url: string }) {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/live`);
  const messages: string[] = [];
  socket.on("message", (message) => messages.push(String(message)));
  const closed = once(socket, "close").then(([code]) => code as number);
  await once(socket, "open");
  return { socket, messages, closed };
}

/** A live connection that the server is known to be hinting. */
export async function listen(client: Client) {
  const live = await connectLive(client.server);
  live.socket.send(JSON.stringify({ token: client.token, catchUp: true }));
  await once(live.socket, "message");
  live.messages.length = 0;
  return live;
}
