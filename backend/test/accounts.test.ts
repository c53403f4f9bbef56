import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { resetPassword } from "../src/accounts/passwords";
import { openDatabase } from "../src/db/open";
import { Client, newCouple, outcome, PASSWORD, signUp } from "./support/client";
import { listen } from "./support/live";
import { MINUTE, NOTE, SPOT } from "./support/samples";
import { serverForFile, serverForTest, setClock } from "./support/server";

const server = serverForFile();
const stranger = new Client(server);

describe("signing up and in", () => {
  test("a new account has a nickname, every toggle on and no couple", async () => {
    const { body } = await (await signUp(server)).get("/me");
    expect(body).toMatchObject({ couple: null, partner: null, restorable: [] });
    expect(body.user).toMatchObject({ nickname: "Sweetheart", coupleId: null, birthday: null });
    expect(Object.values(body.user.notifPrefs)).toEqual([true, true, true, true, true]);
    expect(Math.abs(Date.parse(body.serverTime) - Date.now())).toBeLessThan(MINUTE);
  });

  test("case, spaces and Unicode form do not make another address or password", async () => {
    const typed = { email: "  Zoe\u0308@Example.com ", password: "cafe\u0301 com leite" };
    const clean = { email: "zoë@example.com", password: "café com leite" };
    const first = await stranger.post("/auth/signup", typed);
    expect(outcome(await stranger.post("/auth/signup", clean))).toBe("409 email_taken");
    expect((await stranger.post("/auth/signin", clean)).body.user).toEqual(first.body.user);
  });

  test("of simultaneous sign-ups with one address, one succeeds", async () => {
    const account = { email: "twice@example.com", password: PASSWORD };
    const replies = await Promise.all([1, 2, 3].map(() => stranger.post("/auth/signup", account)));
    expect(replies.map(outcome).sort()).toEqual(["200", "409 email_taken", "409 email_taken"]);
  });

  test.each([
    [7, "400 invalid"],
    [8, "200"],
    [256, "200"],
    [257, "400 invalid"],
  ])("a password of %i characters gives %s", async (length, expected) => {
    const account = { email: `${length}@example.com`, password: "🔑".repeat(length) };
    expect(outcome(await stranger.post("/auth/signup", account))).toBe(expected);
  });

  test("a wrong password and an unknown address get the same refusal", async () => {
    const { email } = await signUp(server);
    const wrong = await stranger.post("/auth/signin", { email, password: "not the one" });
    const unknown = await stranger.post("/auth/signin", { email: "no@one", password: PASSWORD });
    expect(outcome(wrong)).toBe("401 unauthorized");
    expect(unknown.body.error).toEqual(wrong.body.error);
  });

  test("neither tokens nor passwords are stored", async () => {
    const { token, email } = await signUp(server);
    const dump = await server.dump();
    expect(dump).toContain(email);
    expect(dump).not.toContain(token);
    expect(dump).not.toContain(PASSWORD);
  });
});

describe("revoking", () => {
  test("signing out ends that session and its socket, and no other", async () => {
    const phone = await signUp(server);
    const tablet = await phone.signInAgain();
    const [phoneLive, tabletLive] = [await listen(phone), await listen(tablet)];
    expect(outcome(await phone.post("/auth/signout"))).toBe("200");
    expect(await phoneLive.closed).toBe(1008);
    expect(outcome(await phone.get("/me"))).toBe("401 unauthorized");
    expect(outcome(await tablet.get("/me"))).toBe("200");
    expect(tabletLive.socket.readyState).toBe(tabletLive.socket.OPEN);
  });

  test("a reset through another connection signs the user out everywhere", async () => {
    const user = await signUp(server);
    const live = await listen(user);
    const db = await openDatabase(server.config);
    const password = await resetPassword(db, ` ${user.email.toUpperCase()}`);
    expect(await resetPassword(db, "nobody@example.com")).toBeNull();
    await db.close();

    expect(await live.closed).toBe(1008);
    expect(outcome(await user.get("/me"))).toBe("401 unauthorized");
    const signIn = (password) => stranger.post("/auth/signin", { email: user.email, password });
    expect(outcome(await signIn(PASSWORD))).toBe("401 unauthorized");
    expect(outcome(await signIn(password))).toBe("200");
  });
});

describe("rate limits", () => {
  test("an account gets ten failed sign-ins in 15 minutes, even in one burst", async () => {
    const limited = await serverForTest({ RATE_LIMIT_SCALE: "1" });
    const [user, other] = [await signUp(limited), await signUp(limited)];
    const start = setClock(Date.now());
    const signIn = (email, password) => user.post("/auth/signin", { email, password });
    const many = async (count, password) =>
      (await Promise.all(Array.from({ length: count }, () => signIn(user.email, password)))).map(
        outcome,
      );

    expect(await many(12, PASSWORD)).toEqual(Array(12).fill("200"));
    expect((await many(14, "a wrong guess")).sort()).toEqual([
      ...Array(10).fill("401 unauthorized"),
      ...Array(4).fill("429 rate_limited"),
    ]);
    const refused = await signIn(user.email.toUpperCase(), PASSWORD);
    expect(outcome(refused)).toBe("429 rate_limited");
    expect(refused.headers.get("retry-after")).toBe("900");
    expect(outcome(await signIn(other.email, PASSWORD))).toBe("200");
    setClock(start + 15 * MINUTE);
    expect(outcome(await signIn(user.email, PASSWORD))).toBe("200");
  });

  test.each([
    ["127.0.0.1", "401 unauthorized"],
    ["", "429 rate_limited"],
  ])("with TRUST_PROXY=%j a forwarded client then gets %s", async (proxy, expected) => {
    const client = new Client(
      await serverForTest({ RATE_LIMIT_SCALE: "0.05", TRUST_PROXY: proxy }),
    );
    const guessFrom = async (address) => {
      const guess = { email: `${randomUUID()}@example.com`, password: PASSWORD };
      return outcome(
        await client.call("POST", "/auth/signin", guess, { "x-forwarded-for": address }),
      );
    };
    for (let i = 0; i < 5; i++) expect(await guessFrom("192.0.2.1")).toBe("401 unauthorized");
    expect(await guessFrom("192.0.2.1")).toBe("429 rate_limited");
    expect(await guessFrom("192.0.2.2")).toBe(expected);
  });

  test("sign-ups, pairing codes and tries at notes each stop at their limit", async () => {
    const limited = await serverForTest({ RATE_LIMIT_SCALE: "1" });
    setClock(Date.now());
    const [ana, ben] = await newCouple(limited);
    const single = await signUp(limited);
    const allowed = async (attempt) => {
      let count = 0;
      while ((await attempt()).status !== 429 && count < 200) count += 1;
      return count;
    };
    const noteId = await ana.create("note", NOTE);
    const account = () => ({ email: `${randomUUID()}@example.com`, password: PASSWORD });

    expect(await allowed(() => single.post("/pair/join", { code: "000000" }))).toBe(10);
    expect(await allowed(() => ben.openNote(noteId, { ...SPOT, lat: 0 }))).toBe(120);
    expect(await allowed(() => single.post("/auth/signup", account()))).toBe(60 - 3);
  });
});
