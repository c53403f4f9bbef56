import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { Client, outcome } from "../../backend/test/support/client";
import manifest from "../../package.json";
import { ROOT } from "../run";
import { startPrinting } from "./support/running";

test("the demo's printed sign-ins and position work, and it leaves nothing behind", async () => {
  const temporary = await mkdtemp(join(tmpdir(), "date-record-test-"));
  onTestFinished(() => rm(temporary, { recursive: true, force: true }));
  const folders = async () => (await readdir(temporary)).filter((name) => !/^tsx-/.test(name));
  // The server would refuse this DATABASE_URL and this PORT, if it read them.
  const settings = { DATA_DIR: join(temporary, "real"), DATABASE_URL: "unusable", PORT: "none" };
  const options = { cwd: ROOT, env: { ...process.env, ...settings, TMPDIR: temporary } };
  const [, ...args] = manifest.scripts.demo.split(" ");
  const demo = await startPrinting(process.execPath, args, options, /Ctrl\+C/);
  onTestFinished(() => demo.stop());

  const [ana, ben] = await Promise.all(
    [...demo.output.matchAll(/(\S+@\S+) +(\S+)/g)].map(async ([, email, password]) => {
      const { body } = await new Client(demo).post("/auth/signin", { email, password });
      return new Client(demo, body.token);
    }),
  );
  expect((await ben.get("/me")).body.partner.nickname).toBe("Ana");
  for (const type of ["place", "memory", "answer", "rating", "entry", "comment", "specialDay"]) {
    expect((await ben.all(type)).length, type).toBeGreaterThan(1);
  }
  const photos = await ben.all("photo");
  for (const { id } of await ben.all("memory")) {
    const photo = photos.find(({ memoryId }) => memoryId === id);
    expect(outcome(await ben.get(`/photos/${photo.id}?size=thumb`))).toBe("200");
  }

  const notes = await ana.all("note");
  expect(notes.filter(({ status }) => status === "opened")).toHaveLength(1);
  const [, placeName, lat, lon] =
    /envelope at (.+) and allow[^]+latitude (\S+), longitude (\S+),/.exec(demo.output);
  const locked = notes.find((note) => note.placeName === placeName);
  expect(locked).not.toHaveProperty("body");
  const { body } = await ana.openNote(locked.id, { lat: Number(lat), lon: Number(lon) });
  expect(body.note).toMatchObject({ status: "opened", title: "Order two" });

  expect(await folders()).toEqual([expect.stringMatching(/^date-record-demo-/)]);
  expect(await demo.stop("SIGINT")).toBe(0);
  expect(await folders()).toEqual([]);
});
