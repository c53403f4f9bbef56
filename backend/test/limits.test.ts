import { randomUUID } from "node:crypto";

import { beforeAll, expect, test } from "vitest";

import { newCouple, outcome, PASSWORD, signUp, verdict } from "./support/client";
import { longestPush, pushBytes } from "./support/longPushes";
import { CAFE, createMemory, DINNER, NOTE, QUESTION, SPECIAL_DAY } from "./support/samples";
import { serverForFile, serverForTest, setClock } from "./support/server";

const server = serverForFile();
let ana, valid;
beforeAll(async () => {
  [ana] = await newCouple(server);
  const { placeId, memoryId } = await createMemory(ana);
  valid = {
    place: { ...CAFE, lat: 0 },
    memory: { placeId, visitDate: "2027-01-05" },
    answer: { memoryId, ...QUESTION, answer: "" },
    note: NOTE,
    entry: DINNER,
    comment: { entryId: await ana.create("entry", DINNER) },
    specialDay: SPECIAL_DAY,
  };
});

/** One code point, two UTF-16 units and four bytes each. */
const letters = (count) => "💌".repeat(count);

test.each([
  ["user", "nickname", 20],
  ["place", "name", 80],
  ["place", "sourceRef", 100],
  ["memory", "text", 2000],
  ["answer", "questionKey", 100],
  ["answer", "questionText", 500],
  ["answer", "answer", 500],
  ["note", "title", 40],
  ["note", "body", 1000],
  ["entry", "title", 60],
  ["comment", "text", 500],
  ["specialDay", "title", 100],
])("%s %s holds %i characters, and more are refused by that number", async (type, name, max) => {
  const put = (text) =>
    ana.put(type, type === "user" ? ana.id : randomUUID(), { ...valid[type], [name]: text });
  expect((await ana.record((await put(letters(max))).id))[name]).toBe(letters(max));
  for (const text of [letters(max + 1), "x".repeat(7_000_000)]) {
    const { error } = await put(text);
    expect(error.code).toBe("invalid");
    expect(error.message).toMatch(new RegExp(`^.{1,60} at most ${max} characters.$`));
  }
});

const signUpWith = (fields) =>
  ana.post("/auth/signup", { email: `${randomUUID()}@example.com`, password: PASSWORD, ...fields });

test.each([
  ["password", 256, (length) => signUpWith({ password: letters(length) })],
  ["e-mail address", 254, (length) => signUpWith({ email: `${letters(length - 2)}@x` })],
  ["search", 200, (length) => ana.get(`/places/search?q=${"x".repeat(length)}`)],
])("the %s can have %i characters and no more", async (_, max, attempt) => {
  expect(outcome(await attempt(max))).toBe("200");
  for (const length of [max + 1, 15_000]) {
    expect((await attempt(length)).body.error).toEqual({
      code: "invalid",
      message: expect.stringContaining(`at most ${max} characters`),
    });
  }
});

test("a password needs 8 characters", async () => {
  expect(outcome(await signUpWith({ password: letters(8) }))).toBe("200");
  expect((await signUpWith({ password: letters(7) })).body.error.message).toMatch("at least 8");
});

test("a request of exactly 8 MB, with 500 of the longest memories, is taken and pulled in parts", async () => {
  const { cursor } = await ana.pull();
  const body = longestPush(ana, valid.memory.placeId);
  expect(body).toHaveLength(8 * 2 ** 20);
  const { results } = await pushBytes(ana, body);
  expect(results.map(verdict)).toEqual(Array(500).fill("applied"));

  expect((await ana.get(`/sync?since=${cursor}`)).body.more).toBe(true);
  const pulled = (await ana.pull(cursor)).records.map(({ id, text }) => [id, text]);
  expect(pulled).toEqual(results.map(({ id }) => [id, letters(2000)]));
});

test("an address gets 100 failed sign-ins and 100 failed codes, whatever the accounts", async () => {
  const limited = await serverForTest({ RATE_LIMIT_SCALE: "1" });
  setClock(Date.now());
  const users = await Promise.all(Array.from({ length: 11 }, () => signUp(limited)));
  const guesses = {
    "401 unauthorized": (user) => user.post("/auth/signin", { email: user.email, password: "no" }),
    "404 code_unknown": (user) => user.post("/pair/join", { code: "000000" }),
  };
  for (const [refusal, guess] of Object.entries(guesses)) {
    for (let n = 0; n < 100; n += 1) expect(outcome(await guess(users[n % 10]))).toBe(refusal);
    expect((await guess(users[10])).body.error).toEqual({
      code: "rate_limited",
      message: expect.stringContaining("(100 in 15 min)"),
    });
  }
});
