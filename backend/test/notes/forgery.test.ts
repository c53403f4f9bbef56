import { randomUUID } from "node:crypto";

import { afterEach, beforeEach, expect, test } from "vitest";

import { newCouple, outcome, verdict } from "../support/client";
import { upload } from "../support/photos";
import { CAFE, createMemory, NOTE } from "../support/samples";
import { serverForFile } from "../support/server";

const server = serverForFile();
let ana, ben, placeId, id, photoId, original;
const bothViews = async () => [await ana.record(id), await ben.record(id)];

beforeEach(async () => {
  [ana, ben] = await newCouple(server);
  placeId = await ana.create("place", { ...CAFE, name: "The bench" });
  photoId = randomUUID();
  id = await ana.create("note", { title: "Mine", body: "Secret", placeId, photoId });
  await upload(ana, { id: photoId, noteId: id });
  original = await bothViews();
});

// Whatever a test tried, the note must be as it was.
afterEach(async () => {
  expect(await bothViews()).toEqual(original);
  expect(outcome(await ben.get(`/photos/${photoId}`))).toBe("404 not_found");
  expect(outcome(await ana.get(`/photos/${photoId}`))).toBe("200");
});

const serversFields = () => [
  { status: "opened" },
  { openedAt: new Date().toISOString() },
  { radiusM: 1e7 },
  { recipientId: ana.id },
  { authorId: ben.id },
  { coupleId: randomUUID() },
  { placeName: "Elsewhere" },
];

test("no put changes a note", async () => {
  for (const fields of [...serversFields(), NOTE, { lat: 0, lon: 0 }, { photoId: null }, {}]) {
    expect(verdict(await ana.put("note", id, fields))).toBe("invalid");
    expect(verdict(await ben.put("note", id, fields))).toBe("forbidden");
  }
  expect(verdict(await ben.remove("note", id))).toBe("forbidden");
});

test("a new note cannot carry what the server sets", async () => {
  for (const fields of serversFields()) {
    expect(verdict(await ben.put("note", randomUUID(), { ...NOTE, ...fields }))).toBe("invalid");
  }
  expect(await ben.all("note")).toHaveLength(1);
});

test("moving, renaming or deleting its place leaves the note where it was", async () => {
  expect(verdict(await ben.put("place", placeId, { name: "Home", lat: 1, lon: 1 }))).toBe(
    "applied",
  );
  expect(outcome(await ben.openNote(id, { lat: 1, lon: 1 }))).toBe("403 too_far");
  expect(verdict(await ben.remove("place", placeId))).toBe("applied");
});

test("neither its id nor its photo's can be used as another type's", async () => {
  for (const user of [ana, ben]) {
    for (const target of [id, photoId]) {
      expect(verdict(await user.put("place", target, CAFE))).toBe("not_found");
      expect(verdict(await user.put("photo", target, { position: 0 }))).toBe("not_found");
      expect(verdict(await user.remove("photo", target))).toBe("not_found");
      expect(verdict(await user.remove("notePhoto", target))).toBe("invalid");
    }
  }
});

test("its photo cannot become the cover, an album photo or another note's", async () => {
  for (const user of [ana, ben]) {
    const { memoryId } = await createMemory(user);
    const cover = { albumCoverPhotoId: photoId };
    expect(verdict(await user.put("couple", user.coupleId, cover))).toBe("not_found");
    expect(verdict(await user.put("note", randomUUID(), { ...NOTE, photoId }))).toBe("invalid");
    expect(outcome(await upload(user, { id: photoId, memoryId, position: 0 }))).toBe(
      "404 not_found",
    );
    const noteId = await user.create("note", NOTE);
    expect(outcome(await upload(user, { id: photoId, noteId }))).toBe("404 not_found");
    expect(await user.all("photo")).toEqual([]);
  }
});

test("no upload replaces its photo or adds one", async () => {
  expect(outcome(await upload(ben, { id: photoId, noteId: id }))).toBe("403 forbidden");
  expect(outcome(await upload(ana, { id: randomUUID(), noteId: id }))).toBe("404 not_found");
});
