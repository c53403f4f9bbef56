import { randomUUID } from "node:crypto";

import { beforeAll, expect, test } from "vitest";

import { change, newCouple, outcome, signUp, verdict } from "./support/client";
import { upload } from "./support/photos";
import { CAFE, DINNER, fillJournal, NOTE, QUESTION, SPOT } from "./support/samples";
import { serverForFile } from "./support/server";

const server = serverForFile();
let ana, cy, ids, notePhoto, before;

beforeAll(async () => {
  [[ana], [cy]] = [await newCouple(server), await newCouple(server)];
  ({ ids, notePhoto } = await fillJournal(ana, "Ours alone"));
  before = await ana.pull();
});

const expectUntouched = async () => expect(await ana.pull()).toEqual(before);

test("another couple's record cannot be written or deleted, deleted or not", async () => {
  const [di] = await newCouple(server);
  const deleted = await di.create("place", CAFE);
  await di.remove("place", deleted);
  const targets = [
    ...Object.entries(ids),
    ["user", ana.id],
    ["couple", ana.coupleId],
    ["place", deleted],
  ];
  for (const [type, id] of targets) {
    const unknown = await cy.remove(type, randomUUID());
    expect(verdict(unknown)).toBe("not_found");
    expect((await cy.remove(type, id)).error, type).toEqual(unknown.error);
    expect((await cy.put(type, id, {})).error, type).toEqual(unknown.error);
    expect(verdict(await cy.put("place", id, CAFE)), type).toBe("not_found");
  }
  await expectUntouched();
});

test("another couple's record cannot be referred to", async () => {
  const placeId = ids.place;
  const results = await cy.push(
    change("put", "memory", randomUUID(), { placeId, visitDate: "2027-01-05" }),
    change("put", "rating", randomUUID(), { placeId, stars: 1 }),
    change("put", "entry", randomUUID(), { ...DINNER, placeId }),
    change("put", "note", randomUUID(), { title: "Hi", body: "", placeId }),
    change("put", "note", randomUUID(), { ...NOTE, photoId: ids.photo }),
    change("put", "note", randomUUID(), { ...NOTE, photoId: notePhoto }),
    change("put", "answer", randomUUID(), { memoryId: ids.memory, ...QUESTION, answer: "" }),
    change("put", "comment", randomUUID(), { entryId: ids.entry, text: "Hi" }),
    change("put", "couple", cy.coupleId, { albumCoverPhotoId: ids.photo }),
  );
  expect(results.map(verdict)).toEqual(Array(9).fill("not_found"));
  await expectUntouched();
});

test("another couple's journal, notes and photos cannot be reached", async () => {
  const push = { coupleId: ana.coupleId, sentAt: new Date().toISOString(), changes: [] };
  for (const user of [cy, await signUp(server)]) {
    expect(outcome(await user.post("/sync", push))).toBe("403 not_paired");
    for (const id of [ids.photo, notePhoto]) {
      expect(outcome(await user.get(`/photos/${id}?size=thumb`))).toBe("404 not_found");
    }
  }
  expect(outcome(await cy.openNote(ids.note, SPOT))).toBe("404 not_found");
  const intruder = { id: randomUUID(), memoryId: ids.memory, position: 1 };
  expect(outcome(await upload(cy, intruder))).toBe("404 not_found");
  expect(String((await cy.get(`/sync?since=${before.cursor}`)).bytes)).not.toContain("Ours alone");
  await expectUntouched();
});

test("places do not merge across couples, nor do change ids repeat across them", async () => {
  const [di] = await newCouple(server);
  const first = change("put", "place", randomUUID(), { ...CAFE, sourceRef: "node/1" });
  const second = { ...first, id: randomUUID() };
  await cy.push(first);
  expect(await di.push(second)).toMatchObject([{ status: "applied", id: second.id }]);
});

test("when two couples claim one id at once, one has it and the other is refused", async () => {
  const [[di], [ed]] = [await newCouple(server), await newCouple(server)];
  for (let round = 0; round < 30; round++) {
    const id = randomUUID();
    const results = await Promise.all([di, ed].map((user) => user.put("entry", id, DINNER)));
    expect(results.map(verdict).sort()).toEqual(["applied", "not_found"]);
  }
});
