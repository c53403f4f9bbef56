import { randomUUID } from "node:crypto";

import { beforeAll, expect, test } from "vitest";

import { change, Client, newCouple, outcome, PASSWORD, signUp, verdict } from "./support/client";
import { CAFE, DINNER, fillJournal, NOTE, QUESTION, SPECIAL_DAY, SPOT } from "./support/samples";
import { serverForFile } from "./support/server";

const server = serverForFile();
/** Wrong for every field of every request. */
const NONSENSE = [{ $ne: 1 }, [[]], "a\0b", "x".repeat(9000)];
const BROKEN_BODIES = [
  "",
  "{",
  "[]",
  '"text"',
  "7",
  '{"__proto__":{"admin":true}}',
  "[".repeat(20_000),
];
let ana, ben, ids, routes;

beforeAll(async () => {
  [ana, ben] = await newCouple(server);
  ({ ids } = await fillJournal(ana, "Words"));
  const [stranger, single] = [new Client(server), await signUp(server)];
  const profile = { nickname: "Cy", startDate: "2020-01-01" };
  const platform = { provider: "apple", idToken: "token", nonce: "nonce" };
  routes = [
    [
      stranger,
      "POST",
      "/auth/signup",
      { email: "cy@example.com", password: PASSWORD, nickname: "Cy" },
    ],
    [stranger, "POST", "/auth/signin", { email: ana.email, password: PASSWORD }],
    [stranger, "POST", "/auth/signin", platform],
    [ana, "POST", "/auth/signout", {}],
    [ana, "DELETE", "/me", { password: PASSWORD }],
    [ana, "DELETE", "/me", platform],
    [single, "POST", "/pair/code", profile],
    [single, "POST", "/pair/join", { code: "ABCDEF", ...profile }],
    [ana, "POST", "/pair/leave", {}],
    [
      ana,
      "POST",
      "/sync",
      { coupleId: ana.coupleId, sentAt: new Date().toISOString(), changes: [] },
    ],
    [ben, "POST", `/notes/${ids.note}/open`, { ...SPOT, accuracy: 5, fixAt: Date.now() }],
  ];
});

test("a malformed body gets a 400 that names the cause, and changes nothing", async () => {
  const before = await server.dump();
  for (const [user, method, path, valid] of routes) {
    const expectRefused = async (body, cause, headers?) => {
      const reply = await user.call(method, path, body, headers);
      expect(reply.body, `${path} ${JSON.stringify(body).slice(0, 100)}`).toEqual({
        error: { code: "invalid", message: expect.stringMatching(cause) },
        serverTime: expect.any(String),
      });
      expect(reply.status).toBe(400);
    };
    for (const body of BROKEN_BODIES) await expectRefused(body, /JSON|empty|object/);
    await expectRefused("<a/>", /media type/i, { "content-type": "application/xml" });
    for (const field of Object.keys(valid)) {
      for (const value of NONSENSE) await expectRefused({ ...valid, [field]: value }, field);
    }
  }
  expect(await server.dump()).toBe(before);
  expect(server.logLines).toEqual([]);
});

test("an oversized body gets a 413 that names the limit", async () => {
  const signUpReply = await ana.post("/auth/signup", { email: "x".repeat(70_000) });
  const syncReply = await ana.post("/sync", { changes: "x".repeat(8 * 1024 * 1024) });
  expect([signUpReply, syncReply].map(({ status, body }) => [status, body.error])).toEqual([
    [413, { code: "too_large", message: "The request can be at most 65536 bytes." }],
    [413, { code: "too_large", message: "The request can be at most 8388608 bytes." }],
  ]);
});

test("a missing or bad token gets a 401 on every route that needs one", async () => {
  const calls = [
    ...routes.filter(([user]) => user.token).map(([, method, path]) => [method, path]),
    ["POST", "/photos"],
    ...["/me", "/sync", `/photos/${ids.photo}`, "/places/nearby", "/places/search"].map((path) => [
      "GET",
      path,
    ]),
  ];
  for (const authorization of ["", "Bearer", "Bearer nope", `Basic ${ana.token}`, ana.token]) {
    for (const [method, path] of calls) {
      const reply = await new Client(server).call(method, path, undefined, { authorization });
      expect(outcome(reply), path).toBe("401 unauthorized");
    }
  }
});

test("a malformed address gets a 4xx in the usual shape", async () => {
  for (const [method, path] of [
    ["GET", "/sync?since=a&since=b"],
    ["GET", "/%E0%A4%A"],
    ["GET", "/%00"],
    ["GET", "/..%2f..%2fjournal.sqlite"],
    ["GET", `/${"x".repeat(5000)}`],
    ["POST", "/notes/%00/open"],
    ["POST", `/notes/${"x".repeat(500)}/open`],
    ["PUT", "/me"],
  ]) {
    const reply = await ben.call(method, path);
    expect(["400 invalid", "404 not_found"], path).toContain(outcome(reply));
    expect(reply.body.serverTime).toBeDefined();
  }
});

test("a malformed change is rejected by name, and changes nothing", async () => {
  const before = await ana.pull();
  const creations = {
    place: { ...CAFE, sourceRef: "node/1" },
    memory: { placeId: ids.place, visitDate: "2027-01-05", text: "" },
    answer: { memoryId: ids.memory, ...QUESTION, answer: "" },
    rating: { placeId: ids.place, stars: 1 },
    note: { ...NOTE, photoId: randomUUID() },
    entry: { ...DINNER, placeId: ids.place, isAppointment: true, reminderLeadMin: 10 },
    comment: { entryId: ids.entry, text: "Hi" },
    specialDay: SPECIAL_DAY,
  };
  const puts = [
    ...Object.entries(creations).map(([type, fields]) => [type, randomUUID(), fields]),
    ["user", ana.id, { nickname: "A", birthday: null, notifPrefs: {} }],
    ["couple", ana.coupleId, { startDate: null, albumCoverPhotoId: null }],
    ["photo", ids.photo, { position: 1 }],
  ];
  for (const [type, id, fields] of puts) {
    const valid = () => change("put", type, id, fields);
    const faults = [...NONSENSE, -1e9].flatMap((value) => [
      ...[...Object.keys(fields), "authorId"].map((name) => [
        name,
        { ...valid(), fields: { ...fields, [name]: value } },
      ]),
      ...["op", "type", "id", "editedAt"].map((name) => [name, { ...valid(), [name]: value }]),
    ]);
    for (const value of [undefined, null, [], "text"])
      faults.push(["fields", { ...valid(), fields: value }]);
    faults.push(["type", { ...valid(), type: "constructor" }]);
    const results = await ana.push(...faults.map(([, faulty]) => faulty));
    faults.forEach(([name], i) => {
      expect(verdict(results[i]), `${type}.${name}`).toBe("invalid");
      expect(results[i].error.message).toMatch(name);
    });
  }
  expect(await ana.pull()).toEqual(before);
});

test("edit times at the ends of the calendar are taken in stride", async () => {
  const [first, last] = ["0000-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"];
  for (const [sentAt, editedAt] of [
    [first, last],
    [last, first],
  ]) {
    const changes = [{ ...change("put", "specialDay", randomUUID(), SPECIAL_DAY), editedAt }];
    const { body } = await ana.post("/sync", { coupleId: ana.coupleId, sentAt, changes });
    const { createdAt } = await ana.record(body.results[0].id);
    expect(Date.parse(createdAt)).toBeGreaterThanOrEqual(0);
    expect(Date.parse(createdAt)).toBeLessThanOrEqual(Date.now());
  }
});
