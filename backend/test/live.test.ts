import { expect, test, vi } from "vitest";

import { newCouple, outcome } from "./support/client";
import { connectLive, listen } from "./support/live";
import { CAFE } from "./support/samples";
import { serverForFile } from "./support/server";

const server = serverForFile();

test("a change hints both partners, without content, and no outsider", async () => {
  const [[ana, ben], [cy]] = [await newCouple(server), await newCouple(server)];
  const [anas, bens, cys] = await Promise.all([ana, ben, cy].map(listen));
  await ana.create("place", CAFE);
  const hint = ['{"changed":true}'];
  await vi.waitFor(() => expect([anas.messages, bens.messages]).toEqual([hint, hint]), 10_000);
  await cy.post("/auth/signout");
  await cys.closed;
  expect(cys.messages).toEqual([]);
});

test.each([
  ['{"token":"wrong"}', 1008],
  ['{"token":5}', 1008],
  ["null", 1008],
  ["not json", 1008],
  ["x".repeat(5000), 1009],
])("first message %# closes the socket", async (message, code) => {
  const live = await connectLive(server);
  live.socket.send(message);
  expect(await live.closed).toBe(code);
});

test("a socket that says nothing is closed", async () => {
  expect(await (await connectLive(server)).closed).toBe(1008);
});

test("a plain request is told to use a WebSocket", async () => {
  const [ana] = await newCouple(server);
  expect(outcome(await ana.get("/live"))).toBe("400 invalid");
});
