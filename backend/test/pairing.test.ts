import { expect, test, vi } from "vitest";

import { newCouple, outcome, signUp } from "./support/client";
import { listen } from "./support/live";
import { DAY } from "./support/samples";
import { serverForFile, setClock } from "./support/server";

const server = serverForFile();
const people = (count) => Promise.all(Array.from({ length: count }, () => signUp(server)));
const codeOf = async (user, profile = {}) => (await user.post("/pair/code", profile)).body.code;
const join = async (user, code) => outcome(await user.post("/pair/join", { code }));

test("joining a code pairs the two, and hints the inviter who was waiting", async () => {
  const [ana, ben] = await people(2);
  const live = await listen(ana);
  const code = await codeOf(ana, { nickname: " Ana " });
  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  expect((await ana.get("/me")).body.couple).toBeNull();
  expect(outcome(await ana.get("/sync"))).toBe("403 not_paired");

  const typed = ` ${code.slice(0, 3)} - ${code.slice(3)}`.toLowerCase();
  const { couple } = (await ben.post("/pair/join", { code: typed, nickname: "Ben" })).body;
  expect(couple).toMatchObject({ status: "active", memberIds: [ana.id, ben.id], startDate: null });
  await vi.waitFor(() => expect(live.messages).toEqual(['{"changed":true}']), 10_000);

  const me = (await ana.get("/me")).body;
  expect(me.user).toMatchObject({ nickname: "Ana", coupleId: couple.id });
  expect(me.partner).toEqual({ type: "user", id: ben.id, nickname: "Ben", birthday: null });
  expect((await ana.pull()).records).toEqual([me.user, me.partner, couple]);
  expect((await ben.post("/pair/join", { code })).body.couple).toEqual(couple);
});

test.each([
  ["2020-01-01", "2021-02-02", "2020-01-01"],
  [undefined, "2021-02-02", "2021-02-02"],
])("start dates %s and %s give %s", async (inviters, joiners, expected) => {
  const [ana, ben] = await people(2);
  const code = await codeOf(ana, { startDate: inviters });
  const { body } = await ben.post("/pair/join", { code, startDate: joiners });
  expect(body.couple.startDate).toBe(expected);
});

test("a user has one live code, and joining discards the joiner's own", async () => {
  const [ana, ben, cy] = await people(3);
  const [code, bens] = [await codeOf(ana), await codeOf(ben)];
  expect(await codeOf(ana)).toBe(code);
  expect(await join(ben, code)).toBe("200");
  expect(await join(cy, bens)).toBe("404 code_unknown");
  expect(outcome(await ana.post("/pair/code"))).toBe("409 already_paired");
});

test("refusals come in the documented order", async () => {
  const start = setClock(Date.now());
  const [ana, ben, cy, di] = await people(4);
  const [used, unused] = [await codeOf(ana), await codeOf(cy)];
  await join(ben, used);
  setClock(start + DAY + 1);

  expect(await join(ben, used)).toBe("200");
  expect(await join(ben, "000000")).toBe("409 already_paired");
  expect(await join(ana, used)).toBe("409 already_paired");
  expect(await join(di, "000000")).toBe("404 code_unknown");
  expect(await join(cy, unused)).toBe("400 own_code");
  expect(await join(di, used)).toBe("409 space_full");
  expect(await join(di, unused)).toBe("410 code_expired");
  expect(await codeOf(cy)).not.toBe(unused);
  setClock(start + 31 * DAY);
  expect(await join(di, unused)).toBe("410 code_expired");
  setClock(start + 31 * DAY + 1);
  expect(await join(di, unused)).toBe("404 code_unknown");
});

test("a code works until its last moment", async () => {
  const start = setClock(Date.now());
  const [ana, ben] = await people(2);
  const { code, expiresAt } = (await ana.post("/pair/code")).body;
  expect(setClock(Date.parse(expiresAt))).toBe(start + DAY);
  expect(await join(ben, code)).toBe("200");
});

test("a used code does not pair the two again after they part", async () => {
  const [ana, ben] = await people(2);
  const code = await codeOf(ana);
  await join(ben, code);
  await ana.post("/pair/leave");
  expect(await join(ben, code)).toBe("409 space_full");
});

test("simultaneous joins never put anyone in two couples", async () => {
  const [ana, ben, cy] = await people(3);
  for (let round = 0; round < 25; round++) {
    const [anas, bens] = [await codeOf(ana), await codeOf(ben)];
    const outcomes = await Promise.all([join(ben, anas), join(ana, bens), join(cy, anas)]);
    expect(outcomes.filter((result) => result === "200")).toHaveLength(1);
    expect(outcome(await ana.post("/pair/leave"))).toBe("200");
  }
});

test("unpairing hints both partners", async () => {
  const [ana, ben] = await newCouple(server);
  const sockets = [await listen(ana), await listen(ben)];
  await ana.post("/pair/leave");
  await vi.waitFor(() => expect(sockets.every((live) => live.messages.length)).toBe(true), 10_000);
  expect(outcome(await ben.post("/pair/leave"))).toBe("403 not_paired");
});
