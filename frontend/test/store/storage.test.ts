import { describe, expect, it } from "vitest";

import { amendment } from "@/store/edits";

import { pairUsers, signUpUser } from "../support/apiUser";
import { dinner, standIn, tinyJpeg } from "./phones";

const backend = standIn();

async function phoneWithUnsentMemory() {
  const scene = await backend.couple();
  await scene.ben.put("entry", dinner({ title: "Cached dinner" }));
  await scene.phone.settle();
  scene.phone.switches.offline = true;
  await scene.phone.recordMemory("Unsent words", [await tinyJpeg()]);
  scene.phone.space().keepDraft("note", { body: "Draft words" });
  await scene.phone.settle();
  return scene;
}

async function expectDelivery({ phone, ben }) {
  phone.switches.offline = false;
  await phone.settle();
  expect(await ben.records("memory")).toMatchObject([{ text: "Unsent words" }]);
  expect(await ben.records("photo")).toHaveLength(1);
  expect(phone.state().work.drafts).toEqual({ note: { body: "Draft words" } });
}

describe("unreadable storage", () => {
  it.each([
    ["the queue", (key) => key.startsWith("work/")],
    ["the account", (key) => key === "account"],
  ])("stops and writes nothing when %s can't be read", async (_, isUnreadable) => {
    const scene = await phoneWithUnsentMemory();
    const { phone } = scene;
    const before = new Map(phone.values);
    phone.faults.read = isUnreadable;
    await phone.restart();
    expect(phone.state().session).toEqual({ phase: "blocked", obstacle: "storage" });
    expect(phone.values).toEqual(before);

    phone.faults.read = () => false;
    await phone.journal.start();
    await expectDelivery(scene);
  });

  it("works from the server, and leaves the cache alone, when the cache can't be read", async () => {
    const scene = await phoneWithUnsentMemory();
    const { phone } = scene;
    const cacheOnDisk = () => [...phone.values].filter(([key]) => key.startsWith("cache/"));
    const before = cacheOnDisk();
    phone.faults.read = (key) => key.startsWith("cache/");
    await phone.restart();
    await expectDelivery(scene);
    expect(phone.all("entry")).toHaveLength(1);
    expect(cacheOnDisk()).toEqual(before);
  });

  it("replaces a damaged cache and keeps the queue", async () => {
    const scene = await phoneWithUnsentMemory();
    const { phone } = scene;
    phone.values.set("cache/page/0", '[{"type":"pla');
    await phone.restart();
    await expectDelivery(scene);
    phone.switches.offline = true;
    await phone.restart();
    expect(phone.all("entry")).toMatchObject([{ title: "Cached dinner" }]);
  });

  it("never writes over a damaged batch", async () => {
    const { phone } = await phoneWithUnsentMemory();
    const key = [...phone.values.keys()].find((each) => each.includes("/batch/"));
    const damaged = phone.values.get(key).slice(0, -5);
    phone.values.set(key, damaged);
    await phone.restart();
    await phone.recordMemory("Later");
    expect(phone.values.get(key)).toBe(damaged);
    expect(phone.files.size).toBe(1);
  });
});

describe("the cache", () => {
  it("writes a page that failed before the cursor moves past it", async () => {
    const { phone, ben } = await backend.couple();
    const ids = [];
    for (let index = 0; index < 60; index++) ids.push(await ben.put("entry", dinner()));
    await phone.settle();
    phone.faults.write = (key) => key.startsWith("cache/page/");
    await ben.remove("entry", ids[0]);
    await phone.settle();
    phone.faults.write = () => false;
    await ben.remove("entry", ids[59]);
    await phone.settle();

    phone.switches.offline = true;
    await phone.restart();
    expect(phone.all("entry")).toHaveLength(58);
  });

  it("rewrites little for one edit, and reads back whole", async () => {
    const { phone, ben } = await backend.couple();
    const ids = [];
    for (let index = 0; index < 300; index++) ids.push(await ben.put("entry", dinner()));
    await phone.settle();
    const wholeSize = phone.stored().length;
    phone.seen.bytesWritten = 0;
    await phone
      .space()
      .save({ edits: [amendment(phone.all("entry")[7], { title: "寿".repeat(60) })] });
    await phone.settle();
    expect(phone.seen.bytesWritten).toBeLessThan(wholeSize / 4);

    await ben.remove("entry", ids[200]);
    await phone.settle();
    const { tables } = phone.state().cache;
    phone.switches.offline = true;
    await phone.restart();
    expect(phone.state().cache.tables.entry.size).toBe(299);
    expect(phone.state().cache.tables).toEqual(tables);
  });
});

describe("whose work it is", () => {
  it("hides it from another account after a sign-out, and gives it back to its owner", async () => {
    const scene = await phoneWithUnsentMemory();
    const { phone, ana, ben } = scene;
    await phone.journal.signOut();
    expect(phone.stored()).not.toContain("Cached dinner");

    phone.switches.offline = false;
    await phone.signIn(ben);
    expect(phone.all("memory")).toEqual([]);
    expect(phone.state().work.drafts).toEqual({});
    expect(await ben.records("memory")).toEqual([]);

    await phone.journal.signOut();
    await phone.signIn(ana);
    await expectDelivery(scene);
  });

  it("keeps it through a 401", async () => {
    const scene = await phoneWithUnsentMemory();
    const { phone, ana } = scene;
    const secret = JSON.parse(await phone.device.vault.read());
    await phone.device.vault.write(JSON.stringify({ ...secret, token: "revoked" }));
    phone.switches.offline = false;
    await phone.restart();
    await expect
      .poll(() => phone.state().session)
      .toEqual({ phase: "signedOut", wasRevoked: true });
    await phone.signIn(ana);
    await expectDelivery(scene);
  });

  it("ignores a token that outlived an uninstall", async () => {
    const { phone } = await backend.couple();
    await phone.journal.stop();
    phone.values.clear();
    await phone.restart();
    expect(phone.state().session.phase).toBe("signedOut");
  });

  it("shelves it on unpairing, away from a new partner, until the same two pair again", async () => {
    const scene = await phoneWithUnsentMemory();
    const { phone, ana, ben } = scene;
    await ben.call("POST", "/pair/leave", {});
    const cleo = await signUpUser(backend.url(), "Cleo");
    await pairUsers(ana, cleo);
    phone.switches.offline = false;
    await phone.settle();
    expect(phone.state().session).toMatchObject({ phase: "paired", coupleId: cleo.coupleId });
    expect([...phone.all("memory"), ...phone.all("entry")]).toEqual([]);
    expect(phone.stored()).not.toContain("Cached dinner");
    expect(await cleo.records("memory")).toEqual([]);

    await phone.journal.unpair();
    expect(phone.state().session.phase).toBe("unpaired");
    await pairUsers(ana, ben);
    await expectDelivery(scene);
  });

  it("erases it on hearing that the journal is gone for good", async () => {
    const { phone, ben } = await phoneWithUnsentMemory();
    await ben.call("DELETE", "/me", { password: ben.password });
    phone.switches.offline = false;
    await phone.settle();
    expect([...phone.values.keys(), ...phone.files.keys()]).toEqual(["account"]);
  });

  it("erases it with the account", async () => {
    const { phone, ana } = await phoneWithUnsentMemory();
    Object.assign(phone.switches, { only: ({ path }) => path !== "/me" });
    await phone.journal.deleteAccount({ password: ana.password });
    expect([...phone.values.keys(), ...phone.files.keys()]).toEqual([]);
  });
});
