import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";

import { expect, onTestFinished, test } from "vitest";

import { readConfig } from "../src/server";
import { Client, newCouple, outcome } from "./support/client";
import { CAFE } from "./support/samples";
import { serverForTest } from "./support/server";

const MAIN = ["--import", "tsx", path.join(import.meta.dirname, "../src/main.ts")];
const BUNDLE = `entry-${"a".repeat(32)}.js`;

test("the API works without the web app, which is served once it is there", async () => {
  const server = await serverForTest();
  const browser = new Client(server);
  expect(outcome(await browser.get("/health"))).toBe("200");
  expect((await browser.get("/")).body.error.message).toMatch(/not built/);

  await mkdir(server.config.webDir);
  await writeFile(path.join(server.config.webDir, "index.html"), "<p>App</p>");
  await writeFile(path.join(server.config.webDir, BUNDLE), "run();".repeat(1000));
  for (const page of ["/", "/sign-in", "/notes", "/note/1?from=a.b", "/place/1", "/memory/new"]) {
    const { bytes, headers } = await browser.get(page);
    expect([String(bytes), headers.get("cache-control")], page).toEqual(["<p>App</p>", "no-cache"]);
  }
  for (const missing of ["/auth/nope", "/notes/1/open", "/places/x", "/tiles/1/2/3.png"]) {
    expect(outcome(await browser.get(missing)), missing).toBe("404 not_found");
  }
  expect(outcome(await browser.post("/album"))).toBe("404 not_found");

  const { headers } = await browser.get(`/${BUNDLE}`);
  expect(headers.get("cache-control")).toContain("immutable");
  expect(headers.get("content-encoding")).toBeTruthy();
  const policy = (await browser.get("/")).headers.get("content-security-policy");
  expect(policy).toMatch(/img-src 'self' blob: data:/);
  expect(policy).toMatch(/script-src 'self';/);
  expect(policy).not.toContain("upgrade-insecure-requests");
});

test("a write's reply can be neither sniffed, framed nor run", async () => {
  const { headers } = await new Client(await serverForTest()).post("/sync");
  expect(Object.fromEntries(headers)).toMatchObject({
    "content-security-policy": "default-src 'none';frame-ancestors 'none'",
    "cross-origin-resource-policy": "same-origin",
    "strict-transport-security": expect.stringContaining("max-age="),
    "x-content-type-options": "nosniff",
  });
});

test("an in-memory server writes no database file", async () => {
  const server = await serverForTest({}, { inMemory: true });
  const [ana, ben] = await newCouple(server);
  expect(await ben.record(await ana.create("place", CAFE))).toMatchObject(CAFE);
  expect((await readdir(server.dataDir)).join()).not.toContain("journal");
});

test("settings have their defaults, and a bad one is named", () => {
  expect(readConfig({ PORT: "" })).toMatchObject({
    host: "127.0.0.1",
    port: 8080,
    dataDir: path.resolve("data"),
    rateLimitScale: 1,
    photoQuotaBytes: 100 * 1024 ** 3,
  });
  for (const name of ["PORT", "RATE_LIMIT_SCALE", "PHOTO_QUOTA_GB", "DATABASE_URL"]) {
    expect(() => readConfig({ [name]: "plenty" })).toThrow(name);
  }
});

test("the command prints its address, and what it acknowledged survives a kill", async () => {
  const server = await serverForTest();
  const env = { PATH: process.env.PATH, ...server.settings };
  const child = spawn(process.execPath, MAIN, { env });
  onTestFinished(() => void child.kill());
  const [url] = /http:\S+/.exec(String(await once(child.stdout, "data")))!;
  const [ana] = await newCouple({ url });
  const id = await ana.create("place", CAFE);
  child.kill("SIGKILL");
  await once(child, "exit");
  ana.server = server;
  expect(await ana.record(id)).toMatchObject(CAFE);

  const taken = { env: { ...env, PORT: new URL(server.url).port } };
  await expect(promisify(execFile)(process.execPath, MAIN, taken)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("Set PORT to a free port"),
  });
});
