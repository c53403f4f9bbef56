import { hash } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";

import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from "jose";
import { afterAll, expect, test } from "vitest";

import { Client, outcome, signUp } from "./support/client";
import { serverForTest, startTestServer } from "./support/server";

const keys = await generateKeyPair("RS256");
const keySet = JSON.stringify({ keys: [{ ...(await exportJWK(keys.publicKey)), kid: "one" }] });
const keyServer = createServer((request, response) => {
  response.writeHead(request.url === "/keys" ? 200 : 503).end(keySet);
}).listen(0, "127.0.0.1");
await once(keyServer, "listening");

const providersAt = (path) => {
  const keysUrl = `http://127.0.0.1:${(keyServer.address() as any).port}${path}`;
  return {
    apple: { clientIds: ["app.ios"], keysUrl },
    google: { clientIds: ["app.web"], keysUrl },
  };
};
const server = await startTestServer({}, { providers: providersAt("/keys") });
afterAll(async () => {
  await server.close();
  keyServer.close();
});

const now = Math.floor(Date.now() / 1000);
const APPLE = {
  iss: "https://appleid.apple.com",
  aud: "app.ios",
  sub: "s1",
  iat: now,
  exp: now + 3600,
};
const GOOGLE = { ...APPLE, iss: "accounts.google.com", aud: "app.web" };
const sign = (claims, key = keys.privateKey) =>
  new SignJWT(claims).setProtectedHeader({ alg: "RS256", kid: "one" }).sign(key);
const signIn = async (provider, idToken, nonce?) =>
  new Client(server).post("/auth/signin", { provider, idToken: await idToken, nonce });

test("an account is keyed on provider and subject, never on e-mail", async () => {
  const { id, email } = await signUp(server);
  const { user } = (await signIn("apple", sign({ ...APPLE, email }))).body;
  expect(user).toMatchObject({ provider: "apple", email: null });
  expect(user.id).not.toBe(id);
  expect((await signIn("apple", sign(APPLE))).body.user.id).toBe(user.id);
  const viaGoogle = (await signIn("google", sign(GOOGLE))).body.user.id;
  expect(viaGoogle).not.toBe(user.id);
  const otherIssuer = sign({ ...GOOGLE, iss: "https://accounts.google.com" });
  expect((await signIn("google", otherIssuer)).body.user.id).toBe(viaGoogle);
});

test.each([
  ["audience", () => sign({ ...APPLE, aud: "app.web" })],
  ["issuer", () => sign({ ...APPLE, iss: GOOGLE.iss })],
  ["expiry", () => sign({ ...APPLE, exp: now - 60 })],
  ["lack of an expiry", () => sign({ ...APPLE, exp: undefined })],
  ["signature", async () => sign(APPLE, (await generateKeyPair("RS256")).privateKey)],
  ["lack of a signature", () => new UnsecuredJWT(APPLE).encode()],
  ["form", () => "not.a.token"],
])("a token is refused for its %s", async (_, token) => {
  expect(outcome(await signIn("apple", token()))).toBe("401 unauthorized");
});

test("a token holds the hash of its nonce, and is no use without the nonce itself", async () => {
  const withNonce = async (nonce) =>
    outcome(await signIn("apple", sign({ ...APPLE, nonce }), "n1"));
  expect(await withNonce("n1")).toBe("401 unauthorized");
  expect(await withNonce(hash("sha256", "n1"))).toBe("200");
  expect(await withNonce("n2")).toBe("401 unauthorized");
  expect(await withNonce(undefined)).toBe("401 unauthorized");
  const copied = sign({ ...APPLE, nonce: hash("sha256", "n1") });
  expect(outcome(await signIn("apple", copied))).toBe("401 unauthorized");
  expect(outcome(await signIn("google", sign({ ...GOOGLE, nonce: "Google's own" })))).toBe("200");
});

test("deleting the account takes a fresh token for that same account", async () => {
  const claims = { ...APPLE, sub: "leaver" };
  const user = new Client(server, (await signIn("apple", sign(claims))).body.token);
  const remove = async (changed) =>
    outcome(
      await user.call("DELETE", "/me", {
        provider: "apple",
        idToken: await sign({ ...claims, ...changed }),
      }),
    );
  expect(await remove({ sub: "s1" })).toBe("403 wrong_password");
  expect(await remove({ iat: now - 1800 })).toBe("403 wrong_password");
  expect(outcome(await user.call("DELETE", "/me", { password: "anything" }))).toBe(
    "403 wrong_password",
  );
  expect(await remove({})).toBe("200");
});

test("only providers with client ids are offered or accepted", async () => {
  const client = new Client(await serverForTest({ GOOGLE_CLIENT_IDS: "a, b" }));
  expect((await client.get("/health")).body.providers).toEqual(["google"]);
  const reply = await client.post("/auth/signin", {
    provider: "apple",
    idToken: await sign(APPLE),
  });
  expect(outcome(reply)).toBe("401 unauthorized");
});

test("a key server that is down is the server's failure, and the token is not logged", async () => {
  const broken = await serverForTest({}, { providers: providersAt("/down") });
  const idToken = await sign(APPLE);
  const reply = await new Client(broken).post("/auth/signin", { provider: "apple", idToken });
  expect(outcome(reply)).toBe("500 server_error");
  expect(broken.logLines).toHaveLength(1);
  expect(broken.logLines[0]).not.toContain(idToken);
});
