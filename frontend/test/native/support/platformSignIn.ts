import { fork } from "node:child_process";
import { generateKeyPairSync, sign } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

export const CLIENT_IDS = { apple: "app.daterecord.couple", google: "web.googleusercontent.test" };
const ISSUERS = { apple: "https://appleid.apple.com", google: "https://accounts.google.com" };

const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });

/** An identity token as the platform would issue it now. */
export function identityToken(provider, claims) {
  const iat = Math.floor(Date.now() / 1000);
  const payload = { iss: ISSUERS[provider], iat, exp: iat + 600, ...claims };
  const signed = [{ alg: "RS256", kid: "one" }, payload]
    .map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
    .join(".");
  return `${signed}.${sign("sha256", Buffer.from(signed), privateKey).toString("base64url")}`;
}

/** The real backend with one platform sign-in turned on, trusting a key server on loopback. */
export async function startBackendFor(provider) {
  const keySet = JSON.stringify({ keys: [{ ...publicKey.export({ format: "jwk" }), kid: "one" }] });
  const keyServer = createServer((_, response) => response.end(keySet)).listen(0, "127.0.0.1");
  await once(keyServer, "listening");
  const keysUrl = `http://127.0.0.1:${(keyServer.address() as AddressInfo).port}`;
  const providers = {
    apple: { clientIds: [], keysUrl },
    google: { clientIds: [], keysUrl },
    [provider]: { clientIds: [CLIENT_IDS[provider]], keysUrl },
  };
  const backend = fork(
    require.resolve("../../support/standInProcess.ts"),
    [JSON.stringify({ providers })],
    { execArgv: ["--import", "tsx"] },
  );
  const [url] = await once(backend, "message");
  return {
    url,
    stop() {
      backend.disconnect();
      keyServer.close();
    },
  };
}
