import { randomUUID } from "node:crypto";

import { DESCRIPTIONS } from "@date-record/core/records/descriptions";
import { beforeEach, describe, expect, test } from "vitest";

import { change, newCouple, outcome, verdict } from "./support/client";
import { upload } from "./support/photos";
import { CAFE, createMemory, DINNER, QUESTION, SPECIAL_DAY } from "./support/samples";
import { filesNamed, serverForFile } from "./support/server";

const server = serverForFile();
let ana, ben;
beforeEach(async () => void ([ana, ben] = await newCouple(server)));

describe("pushing", () => {
  test("a memory reaches the partner with what the server adds", async () => {
    const { placeId, memoryId } = await createMemory(ana, " Window seat \ud83d\n");
    expect(await ben.record(memoryId)).toEqual({
      type: "memory",
      id: memoryId,
      coupleId: ana.coupleId,
      authorId: ana.id,
      placeId,
      visitDate: "2027-01-05",
      text: " Window seat \ud83d\n",
      createdAt: expect.stringMatching(/Z$/),
      updatedAt: expect.stringMatching(/Z$/),
    });
  });

  test("a refused change does not block the rest, and a replay repeats every result", async () => {
    const placeId = randomUUID();
    const memory = { placeId, visitDate: "2027-01-05" };
    const changes = [
      change("put", "memory", randomUUID(), memory),
      change("put", "place", placeId, CAFE),
      change("put", "memory", randomUUID(), { ...memory, visitDate: "2027-02-30" }),
      change("put", "memory", randomUUID(), memory),
    ];
    const results = await ana.push(...changes);
    expect(results.map(verdict)).toEqual(["not_found", "applied", "invalid", "applied"]);
    expect(results[1]).toEqual({ changeId: changes[1].changeId, status: "applied", id: placeId });
    expect(results[2].error.message).toMatch(/^visitDate: /);

    const before = await server.dump();
    expect(await ana.push(...changes)).toEqual(results);
    expect(await server.dump()).toBe(before);
  });

  test("500 changes are taken and 501 refused", async () => {
    const changes = Array.from({ length: 501 }, () => change("put", "entry", randomUUID(), DINNER));
    const push = { coupleId: ana.coupleId, sentAt: new Date().toISOString(), changes };
    expect(outcome(await ana.post("/sync", push))).toBe("413 too_large");
    expect(await ana.all("entry")).toEqual([]);
    expect((await ana.push(...changes.slice(1))).map(verdict)).toEqual(Array(500).fill("applied"));
  });

  test("only the author writes a memory, answer, rating, comment or profile", async () => {
    const { placeId, memoryId } = await createMemory(ana);
    const entryId = await ana.create("entry", DINNER);
    const own = [
      ["memory", memoryId, { text: "Mine" }],
      [
        "answer",
        await ana.create("answer", { memoryId, ...QUESTION, answer: "" }),
        { answer: "x" },
      ],
      ["rating", await ana.create("rating", { placeId, stars: 5 }), { stars: 1 }],
      ["comment", await ana.create("comment", { entryId, text: "Yes" }), { text: "No" }],
      ["user", ana.id, { nickname: "Boss" }],
    ];
    for (const [type, id, fields] of own) {
      expect(verdict(await ben.put(type, id, fields)), type).toBe("forbidden");
      expect(verdict(await ben.remove(type, id)), type).toBe("forbidden");
      expect(verdict(await ana.put(type, id, fields))).toBe(
        type === "comment" ? "invalid" : "applied",
      );
    }
  });

  test("either partner writes places, entries, special days and the couple", async () => {
    const shared = [
      ["place", await ana.create("place", CAFE), { category: "bar" }],
      [
        "entry",
        await ana.create("entry", { ...DINNER, reminderLeadMin: 10 }),
        { reminderLeadMin: null },
      ],
      ["specialDay", await ana.create("specialDay", SPECIAL_DAY), { repeatsYearly: false }],
      ["couple", ana.coupleId, { startDate: "2020-02-29" }],
    ];
    for (const [type, id, fields] of shared) {
      expect(verdict(await ben.put(type, id, fields))).toBe("applied");
      expect(await ana.record(id)).toMatchObject(fields);
      expect(verdict(await ben.remove(type, id))).toBe(type === "couple" ? "invalid" : "applied");
    }
  });

  test("a rating cannot be moved to another place", async () => {
    const [placeId, other] = [
      await ana.create("place", CAFE),
      await ana.create("place", { ...CAFE, lat: 1 }),
    ];
    const id = await ana.create("rating", { placeId, stars: 4 });
    expect(verdict(await ana.put("rating", id, { placeId: other }))).toBe("invalid");
    expect(verdict(await ana.put("rating", id, { placeId, stars: 2 }))).toBe("applied");
  });

  test("no record type has a second reference, which the store could not index", () => {
    const counts = Object.values(DESCRIPTIONS).map(
      (type) => Object.keys(type.references ?? {}).length,
    );
    expect(Math.max(...counts)).toBe(1);
  });
});

describe("merging", () => {
  test.each([
    ["the same name within 50 m", { name: " CAFE\u0301  BRISA", lat: 37.55044 }, true],
    ["the same name at 51 m", { lat: 37.55046, sourceRef: null }, false],
    ["another name", { name: "Café Lua", sourceRef: null }, false],
    ["the same map object", { name: "Brisa", lat: 38, sourceRef: "node/1" }, true],
  ])("%s", async (_, second, isMerged) => {
    const first = await ana.create("place", { ...CAFE, sourceRef: "node/1" });
    expect((await ben.create("place", { ...CAFE, ...second })) === first).toBe(isMerged);
    expect(await ana.all("place")).toHaveLength(isMerged ? 1 : 2);
  });

  test("a merged id keeps standing for the place", async () => {
    const [placeId, alias] = [await ana.create("place", CAFE), randomUUID()];
    await ben.put("place", alias, CAFE);
    const memoryId = await ben.create("memory", { placeId: alias, visitDate: "2027-01-05" });
    expect((await ana.record(memoryId)).placeId).toBe(placeId);
    expect((await ben.put("place", alias, { category: "bar" })).id).toBe(placeId);
    expect((await ana.record(placeId)).category).toBe("bar");
    expect(await ana.record(alias)).toBeUndefined();
  });

  test("each partner has one rating for a place and one answer to a question", async () => {
    const { placeId, memoryId } = await createMemory(ana);
    const tablet = await ana.signInAgain();
    for (const [type, key, field, [early, late, partners]] of [
      ["rating", { placeId }, "stars", [5, 4, 3]],
      ["answer", { memoryId, ...QUESTION }, "answer", ["Tea", "Mocha", "Cake"]],
    ] as any) {
      const id = await ana.create(type, { ...key, [field]: early });
      expect(await tablet.create(type, { ...key, [field]: late })).toBe(id);
      await ben.create(type, { ...key, [field]: partners });
      expect((await ben.all(type)).map((record) => [record.userId, record[field]])).toEqual([
        [ana.id, late],
        [ben.id, partners],
      ]);
    }
  });
});

describe("deleting", () => {
  test("a memory takes its answers, and an entry its comments, whoever wrote them", async () => {
    const { memoryId } = await createMemory(ana);
    const entryId = await ana.create("entry", DINNER);
    const answerId = await ben.create("answer", { memoryId, ...QUESTION, answer: "Pastel" });
    const commentId = await ben.create("comment", { entryId, text: "Bring wine" });
    const { cursor } = await ben.pull();
    await ana.push(change("delete", "memory", memoryId), change("delete", "entry", entryId));

    expect((await ben.pull(cursor)).records).toEqual([
      { type: "answer", id: answerId, deleted: true },
      { type: "memory", id: memoryId, deleted: true },
      { type: "comment", id: commentId, deleted: true },
      { type: "entry", id: entryId, deleted: true },
    ]);
    expect(await server.dump()).not.toMatch(/Pastel|Bring wine/);
    expect(verdict(await ben.put("entry", entryId, DINNER))).toBe("gone");
    expect(verdict(await ben.put("comment", randomUUID(), { entryId, text: "Hm" }))).toBe("gone");
  });

  test("a memory takes its photos, and the cover with them", async () => {
    const { memoryId } = await createMemory(ana);
    const { id } = (await upload(ana, { memoryId, position: 0 })).body.photo;
    expect(verdict(await ben.put("couple", ben.coupleId, { albumCoverPhotoId: id }))).toBe(
      "applied",
    );
    await ana.remove("memory", memoryId);
    expect(await ben.record(id)).toEqual({ type: "photo", id, deleted: true });
    expect((await ben.record(ben.coupleId)).albumCoverPhotoId).toBeNull();
    expect(await filesNamed(server, id)).toEqual([]);
  });

  test("a place goes only without memories, taking its ratings and leaving its entries", async () => {
    const { placeId, memoryId } = await createMemory(ana);
    await ana.create("rating", { placeId, stars: 5 });
    const entryId = await ana.create("entry", { ...DINNER, placeId });
    expect(verdict(await ben.remove("place", placeId))).toBe("conflict");
    expect(await ben.all("rating")).toHaveLength(1);

    await ana.remove("memory", memoryId);
    expect(verdict(await ben.remove("place", placeId))).toBe("applied");
    expect(await ben.all("rating")).toEqual([]);
    expect(await ben.record(entryId)).toMatchObject({ title: "Dinner", placeId: null });
  });

  test("only a valid memory brings a deleted place back", async () => {
    const placeId = await ana.create("place", CAFE);
    await ana.remove("place", placeId);
    expect(verdict(await ben.put("rating", randomUUID(), { placeId, stars: 3 }))).toBe("gone");
    expect(verdict(await ben.put("memory", randomUUID(), { placeId }))).toBe("invalid");
    expect(await ana.all("place")).toEqual([]);
    await ben.create("memory", { placeId, visitDate: "2027-01-05" });
    expect(await ana.record(placeId)).toMatchObject(CAFE);
  });

  test("a deleted place that was since saved anew does not come back as a double", async () => {
    const old = await ana.create("place", CAFE);
    await ana.remove("place", old);
    const placeId = await ana.create("place", CAFE);
    await ben.create("memory", { placeId: old, visitDate: "2027-01-05" });
    await ben.create("rating", { placeId: old, stars: 4 });
    expect(await ana.all("place")).toMatchObject([{ id: placeId }]);
    expect([...(await ana.all("memory")), ...(await ana.all("rating"))]).toMatchObject([
      { placeId },
      { placeId },
    ]);
  });
});
