import { describe, expect, it } from "vitest";

import { amendment, creation, deletion } from "@/store/edits";
import { selectIsPending, selectRefusedChanges, typedText } from "@/store/view/queue";
import { selectRecord } from "@/store/view/tables";

import { CAFE, dinner, standIn, tinyJpeg } from "./phones";

const backend = standIn();

describe("the queue", () => {
  it("shows an offline save as pending, keeps it over a restart, then sends it", async () => {
    const { phone, ben } = await backend.couple();
    phone.switches.offline = true;
    const { memoryId } = await phone.recordMemory("Window seat.");
    await phone.restart();
    await phone.settle();

    expect(phone.state().link).toBe("offline");
    expect(phone.all("memory")).toMatchObject([{ id: memoryId, text: "Window seat." }]);
    expect(selectIsPending(phone.state(), memoryId)).toBe(true);

    phone.switches.offline = false;
    await phone.settle();
    expect(selectIsPending(phone.state(), memoryId)).toBe(false);
    expect(await ben.records("memory")).toMatchObject([{ id: memoryId, text: "Window seat." }]);
    expect([...phone.values.keys()].filter((key) => key.includes("/batch/"))).toEqual([]);
  });

  it("keeps a change through server errors and a proxy's own refusals", async () => {
    const { phone, ben } = await backend.couple();
    for (const status of [500, 503, 401, 404]) {
      phone.switches.refuseWith = status;
      await phone.create("entry", dinner({ title: `During ${status}` }));
      await phone.settle();
      expect(phone.state().link).toBe("serverError");
    }
    phone.switches.refuseWith = null;
    phone.advance(30_000);
    await expect.poll(() => ben.records("entry")).toHaveLength(4);
  });

  it("never lets a record blink out between its push and its pull", async () => {
    const { phone } = await backend.couple();
    phone.switches.delayMs = 5;
    await phone.recordMemory("Steady.");
    const counts = new Set();
    phone.journal.store.subscribe(() => counts.add(phone.all("memory").length));
    await phone.settle();
    expect([...counts]).toEqual([1]);
  });

  it("reports a failed write, and then shows nothing as saved", async () => {
    const { phone } = await backend.couple();
    phone.space().keepDraft("memory", { text: "Half a thought" });
    phone.faults.write = (key) => key.includes("/batch/");
    const edits = [creation("place", phone.space().newId(), CAFE)];
    await expect(phone.space().save({ edits, draft: "memory" })).rejects.toThrow(/Couldn't save/);
    expect(phone.all("place")).toEqual([]);
    await phone.restart();
    expect(phone.state().work.drafts).toEqual({ memory: { text: "Half a thought" } });
  });

  it.each(["/batch/", "/draft/"])("undoes a save of which only %s was written", async (part) => {
    const { phone } = await backend.couple();
    const { storage } = phone.device;
    const { write } = storage;
    phone.switches.offline = true;
    phone.space().keepDraft("memory", { text: "Half a thought" });
    // As AsyncStorage does on iOS: it goes on past an entry that fails.
    storage.write = async (entries) => {
      if (!entries.some(([key]) => key.includes("/batch/"))) return write(entries);
      await write(entries.filter(([key]) => key.includes(part)));
      throw new Error("Disk full");
    };
    const edits = [creation("place", phone.space().newId(), CAFE)];
    await expect(phone.space().save({ edits, draft: "memory" })).rejects.toThrow(/Couldn't save/);
    await phone.restart();
    expect(phone.queue()).toEqual([]);
    expect(phone.state().work.drafts).toEqual({ memory: { text: "Half a thought" } });
  });

  it("drops a draft together with the save that replaces it", async () => {
    const { phone } = await backend.couple();
    phone.space().keepDraft("memory", { text: "Half a thought" });
    const edits = [creation("place", phone.space().newId(), CAFE)];
    await phone.space().save({ edits, draft: "memory" });
    await phone.restart();
    expect(phone.state().work.drafts).toEqual({});
  });

  it("makes one of everything when every reply is lost", async () => {
    const { phone, ben } = await backend.couple();
    const entryId = await ben.put("entry", dinner());
    await phone.settle();
    const loseRepliesTo = async (path) => {
      Object.assign(phone.switches, {
        loseReplies: true,
        only: (request) => request.path === path,
      });
      await phone.settle();
    };
    await loseRepliesTo("/sync");
    await phone.recordMemory("Once.", [await tinyJpeg(), await tinyJpeg()]);
    await phone.create("comment", { entryId, text: "Yes please" });
    await phone.settle();
    await loseRepliesTo("/photos");
    phone.switches.loseReplies = false;
    await phone.restart();
    await phone.settle();

    const kinds = (await ben.records()).map((record) => record.kind ?? record.type);
    const count = (kind) => kinds.filter((each) => each === kind).length;
    // "comment" counts the comment and its notification.
    expect([count("memory"), count("photo"), count("comment")]).toEqual([1, 2, 2]);
    expect(phone.queue()).toEqual([]);
  });

  it("keeps both partners' offline edits to different fields, in either order", async () => {
    for (const anaFirst of [true, false]) {
      const { phone, ben } = await backend.couple();
      const id = await ben.put("entry", dinner());
      const bens = await backend.phoneOf(ben);
      await phone.settle();
      phone.switches.offline = bens.switches.offline = true;
      const [entry] = phone.all("entry");
      await phone.space().save({ edits: [amendment(entry, dinner({ title: "Ramen" }))] });
      await bens.space().save({ edits: [amendment(entry, dinner({ reminderLeadMin: 10 }))] });
      for (const each of anaFirst ? [phone, bens, phone] : [bens, phone, bens]) {
        each.switches.offline = false;
        await each.settle();
      }
      for (const each of [phone, bens]) {
        expect(each.all("entry")).toMatchObject([{ id, title: "Ramen", reminderLeadMin: 10 }]);
      }
    }
  });

  it("lets the partner's delete beat an offline edit, with a toast and an empty queue", async () => {
    const { phone, ben } = await backend.couple();
    const id = await ben.put("entry", dinner());
    await phone.settle();
    phone.switches.offline = true;
    await phone.space().save({ edits: [amendment(phone.all("entry")[0], { title: "Ramen" })] });
    await ben.remove("entry", id);
    phone.switches.offline = false;
    await phone.settle();

    expect(phone.all("entry")).toEqual([]);
    expect(phone.queue()).toEqual([]);
    expect(phone.seen.toasts).toEqual(["“Dinner” was deleted."]);
  });

  it("shows no toast for the user's own delete", async () => {
    const { phone, ben } = await backend.couple();
    const id = await ben.put("entry", dinner());
    await phone.settle();
    await phone.space().save({ edits: [deletion({ type: "entry", id })] });
    await phone.settle();
    expect(await ben.records("entry")).toEqual([]);
    expect(phone.seen.toasts).toEqual([]);
  });

  it("sets a refused change aside with its text, and sends the rest", async () => {
    const { phone, ben } = await backend.couple();
    const entryId = await ben.put("entry", dinner());
    await phone.settle();
    phone.switches.offline = true;
    await phone.create("comment", { entryId, text: "I'll bring flowers" });
    await phone.recordMemory("Behind the refusal.");
    await ben.remove("entry", entryId);
    phone.switches.offline = false;
    await phone.settle();
    await phone.restart();

    expect(await ben.records("memory")).toHaveLength(1);
    const refused = selectRefusedChanges(phone.state());
    expect(refused.map(typedText)).toEqual(["I'll bring flowers"]);
    await phone.space().discardRefused(refused[0].changeId);
    expect(phone.queue()).toEqual([]);
  });

  it("follows a place that the server merged with the partner's", async () => {
    const { phone, ben } = await backend.couple();
    phone.switches.offline = true;
    const { placeId } = await phone.recordMemory("Same cafe.");
    const bensPlaceId = await ben.put("place", { ...CAFE, name: "CAFÉ BRISA" });
    phone.switches.offline = false;
    await phone.settle();
    await phone.restart();

    expect(phone.all("place")).toMatchObject([{ id: bensPlaceId }]);
    expect(phone.all("memory")).toMatchObject([{ placeId: bensPlaceId }]);
    expect(selectRecord(phone.state(), "place", placeId).id).toBe(bensPlaceId);
  });
});

describe("notifications", () => {
  it("shows none from a first pull, and each later one once", async () => {
    const { ana, ben, phone } = await backend.couple();
    const subjectId = await ben.put("entry", dinner());
    // With the cache unsaved, a restart pulls the same notification again.
    phone.faults.write = (key) => key.startsWith("cache/");
    await phone.settle();
    await phone.restart();
    await phone.settle();
    expect(phone.seen.notifications).toMatchObject([{ kind: "entry_added", subjectId }]);
    expect((await backend.phoneOf(ana)).seen.notifications).toEqual([]);
  });

  it("arrives by itself on a live hint", async () => {
    const { ben, phone } = await backend.couple();
    phone.switches.hints = true;
    await phone.restart();
    await phone.settle();
    await ben.put("entry", dinner());
    await expect.poll(() => phone.seen.notifications, { timeout: 10_000 }).toHaveLength(1);
  });
});
