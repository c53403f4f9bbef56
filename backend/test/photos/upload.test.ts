import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import { Client, newCouple, outcome, signUp } from "../support/client";
import { beginUpload, filesOf, photoFiles, photoForm, picture, upload } from "../support/photos";
import { createMemory, NOTE, SPOT } from "../support/samples";
import { startTestServer } from "../support/server";

let server, ana, ben, memoryId, slot, filesBefore;
const jpeg = await picture().jpeg().toBuffer();
const newFiles = async () =>
  (await photoFiles(server)).filter((name) => !filesBefore.includes(name));
const original = (id) =>
  readFile(path.join(server.dataDir, "photos", ana.coupleId, `${id}.original`));
const uploadHasBegun = () => expect.poll(newFiles, { timeout: 20_000 }).toContain("original");

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  [ana, ben] = await newCouple(server);
  ({ memoryId } = await createMemory(ana));
  slot = { id: randomUUID(), memoryId, position: 0 };
  filesBefore = await photoFiles(server);
});

describe("a memory's photo", () => {
  test("syncs to the partner, who gets JPEG copies of both sizes", async () => {
    const png = await picture(3000, 1500).png().toBuffer();
    const { photo } = (await upload(ana, { ...slot, position: 3 }, png)).body;
    expect(photo).toEqual({
      type: "photo",
      ...slot,
      position: 3,
      width: 3000,
      height: 1500,
      takenAt: null,
      lat: null,
      lon: null,
    });
    expect(await ben.record(slot.id)).toEqual(photo);
    expect((await original(slot.id)).equals(png)).toBe(true);
    for (const [size, width] of [
      ["thumb", 480],
      ["full", 2560],
    ]) {
      const reply = await ben.get(`/photos/${slot.id}?size=${size}`);
      expect(reply.headers.get("content-type")).toBe("image/jpeg");
      expect(reply.headers.get("cache-control")).toBe("no-store");
      expect(await sharp(reply.bytes).metadata()).toMatchObject({ format: "jpeg", width });
    }
  });

  test("keeps the time and position that are sent, but no wiped position", async () => {
    const sent = { takenAt: "2027-03-31T22:30:00", lat: -34.6, lon: -58.38 };
    expect((await upload(ana, { ...slot, ...sent })).body.photo).toMatchObject(sent);
    const wiped = await upload(ana, { memoryId, position: 1, lat: 0, lon: 0 });
    expect(wiped.body.photo).toMatchObject({ lat: null, lon: null });
  });

  test("is not replaced by a repeat, which gets the first reply", async () => {
    const first = await upload(ana, slot, jpeg);
    const { cursor } = await ben.pull();
    const again = await upload(ana, { ...slot, position: 5 }, await picture(9, 9).png().toBuffer());
    expect(again.body.photo).toEqual(first.body.photo);
    expect(await original(slot.id)).toEqual(jpeg);
    expect((await ben.pull(cursor)).records).toEqual([]);
  });

  test("sent six times at once is stored once, with copies of the same bytes", async () => {
    const files = await Promise.all([1, 2, 3, 4, 5, 6].map((n) => picture(n, n).png().toBuffer()));
    const replies = await Promise.all(files.map((file) => upload(ana, slot, file)));
    const [{ width }] = await ben.all("photo");
    expect(replies.map(({ body }) => body.photo.width)).toEqual(Array(6).fill(width));
    expect(await original(slot.id)).toEqual(files[width - 1]);
    expect((await sharp((await ben.get(`/photos/${slot.id}`)).bytes).metadata()).width).toBe(width);
    expect(await newFiles()).toEqual(filesOf(slot.id));
  });

  test("is refused as the eleventh, even in a race, until one is deleted", async () => {
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => upload(ana, { memoryId, position: 0 })),
    );
    expect(replies.map(outcome).sort()).toEqual([
      ...Array(10).fill("200"),
      "409 conflict",
      "409 conflict",
    ]);
    expect(await newFiles()).toHaveLength(30);
    const [{ id }] = await ana.all("photo");
    expect(outcome(await upload(ana, { ...slot, id }))).toBe("200");
    await ana.remove("photo", id);
    expect(outcome(await upload(ana, { ...slot, id }))).toBe("404 not_found");
    expect(outcome(await upload(ana, slot))).toBe("200");
  });

  test("goes with its memory", async () => {
    await upload(ana, slot);
    await ana.remove("memory", memoryId);
    expect(outcome(await ana.get(`/photos/${slot.id}`))).toBe("404 not_found");
    await expect.poll(newFiles).toEqual([]);
  });

  test("is the author's to add, under an unused id", async () => {
    const [stranger] = await newCouple(server);
    const theirs = { ...(await createMemory(stranger)), placeId: undefined, position: 0 };
    const other = await createMemory(ana);
    await upload(ana, slot);
    expect(outcome(await upload(ben, { memoryId, position: 1 }))).toBe("403 forbidden");
    expect(outcome(await upload(await signUp(server), slot))).toBe("403 not_paired");
    for (const [client, fields] of [
      [stranger, slot],
      [stranger, { ...theirs, id: slot.id }],
      [ana, { ...slot, memoryId: other.memoryId }],
      [ana, { ...slot, memoryId: other.placeId, id: randomUUID() }],
      [ana, { ...slot, id: memoryId }],
      [ana, { noteId: memoryId }],
    ]) {
      expect(outcome(await upload(client, fields))).toBe("404 not_found");
    }
    expect(await newFiles()).toEqual(filesOf(slot.id));
  });

  test("is shown only to the couple, while they are one", async () => {
    await upload(ana, slot);
    const seenBy = async (client) => outcome(await client.get(`/photos/${slot.id}?size=thumb`));
    expect(await seenBy((await newCouple(server))[0])).toBe("404 not_found");
    expect(await seenBy(await signUp(server))).toBe("404 not_found");
    expect(await seenBy(new Client(server))).toBe("401 unauthorized");
    expect(outcome(await ana.get(`/photos/${slot.id}?size=original`))).toBe("400 invalid");
    expect(outcome(await ana.get(`/photos/${memoryId}`))).toBe("404 not_found");
    expect(outcome(await ana.get("/photos/no-id"))).toBe("404 not_found");
    await ben.post("/pair/leave");
    expect([await seenBy(ana), await seenBy(ben)]).toEqual(["404 not_found", "404 not_found"]);
  });
});

describe("a note's photo", () => {
  let noteId, id;
  beforeEach(async () => {
    id = randomUUID();
    noteId = await ana.create("note", { ...NOTE, photoId: id });
  });

  test("releases the note, and reaches the recipient only once that is opened", async () => {
    expect(await ben.record(noteId)).toBeUndefined();
    expect(outcome(await ana.get(`/photos/${id}`))).toBe("404 not_found");
    const { photo } = (await upload(ana, { id, noteId })).body;
    expect(photo).toMatchObject({ id, noteId, width: 64 });
    expect((await upload(ana, { id, noteId })).body.photo).toEqual(photo);

    expect(await ben.record(noteId)).toMatchObject({ status: "hidden" });
    expect(JSON.stringify(await ben.pull())).not.toContain(id);
    expect(await ana.all("photo")).toEqual([]);
    expect(outcome(await ana.get(`/photos/${id}`))).toBe("200");
    expect(outcome(await ben.get(`/photos/${id}`))).toBe("404 not_found");
    await ben.openNote(noteId, SPOT);
    expect(outcome(await ben.get(`/photos/${id}`))).toBe("200");
    expect(outcome(await (await newCouple(server))[0].get(`/photos/${id}`))).toBe("404 not_found");
  });

  test("has only the id that its note declared, and only for that note", async () => {
    expect(outcome(await upload(ana, { noteId }))).toBe("404 not_found");
    expect(outcome(await upload(ana, { ...slot, id }))).toBe("404 not_found");
    expect(outcome(await upload(ben, { id, noteId }))).toBe("404 not_found");
    await upload(ana, { id, noteId });
    expect(outcome(await upload(ben, { id, noteId }))).toBe("403 forbidden");
  });

  test("is dropped if the note is deleted while it arrives", async () => {
    const sending = await beginUpload(ana, { id, noteId }, jpeg);
    await uploadHasBegun();
    await ana.remove("note", noteId);
    expect(await sending.finish()).toBe(404);
    expect([await newFiles(), await ben.all("note")]).toEqual([[], []]);
  });
});

describe("an upload under way", () => {
  test.each([
    ["its memory is deleted", () => ana.remove("memory", memoryId), 404],
    ["the couple parts", () => ben.post("/pair/leave"), 403],
  ])("leaves nothing when %s", async (_, interrupt, status) => {
    const sending = await beginUpload(ana, slot, jpeg);
    await uploadHasBegun();
    await interrupt();
    expect(await sending.finish()).toBe(status);
    expect(await newFiles()).toEqual([]);
  });

  test("leaves nothing when the connection drops, and can be sent again", async () => {
    const sending = await beginUpload(ana, slot, jpeg);
    await uploadHasBegun();
    sending.abort();
    await expect.poll(newFiles, { timeout: 20_000 }).toEqual([]);
    expect(outcome(await upload(ana, slot))).toBe("200");
  });

  test("is refused as soon as it passes 50 MB, with or without a declared length", async () => {
    const tooMuch = Buffer.concat([jpeg], 51 * 1024 * 1024);
    const sending = await beginUpload(ana, slot, tooMuch);
    expect(await sending.status).toBe(413);
    sending.abort();
    expect((await upload(ana, slot, tooMuch)).body.error.message).toContain("50 MB");
    expect(await newFiles()).toEqual([]);
    expect(outcome(await upload(ana, slot, tooMuch.subarray(0, 50 * 1024 * 1024)))).toBe("200");
  });
});

describe("a malformed upload", () => {
  test("names the field at fault", async () => {
    for (const [fields, named] of [
      [{ id: "../x" }, "id"],
      [{ id: undefined }, "id"],
      [{ memoryId: undefined }, "memoryId"],
      [{ noteId: randomUUID() }, "noteId"],
      ...[undefined, "", 10, -1, 1.5, "0x1"].map((position) => [{ position }, "position"]),
      ...["2027-02-30T10:00:00", "2027-02-03T10:00:00Z", "now"].map((takenAt) => [
        { takenAt },
        "takenAt",
      ]),
      [{ lat: 91, lon: 0 }, "lat"],
      [{ lat: "NaN", lon: 0 }, "lat"],
      [{ lat: 1 }, "lon"],
    ]) {
      const { error } = (await upload(ana, { ...slot, ...fields }, jpeg)).body;
      expect(error, JSON.stringify(fields)).toEqual({
        code: "invalid",
        message: expect.stringContaining(named),
      });
    }
    expect(await newFiles()).toEqual([]);
  });

  test("is refused whatever is wrong with the form", async () => {
    const edited = (edit) => {
      const form = photoForm(slot, jpeg);
      edit(form);
      return ana.post("/photos", form);
    };
    const raw = (type, body) => ana.call("POST", "/photos", body, { "content-type": type });
    const whole = new Response(photoForm(slot, Buffer.from("text")));
    const text = await whole.text();
    const cuts = [
      0,
      30,
      120,
      text.indexOf("filename"),
      text.lastIndexOf("text") + 2,
      text.length - 20,
    ];
    const replies = await Promise.all([
      edited((form) => form.delete("file")),
      edited((form) => form.set("file", "text")),
      edited((form) => form.append("lat", "1")),
      edited((form) => form.append("file", new Blob([jpeg]))),
      edited((form) => form.set("id", new Blob([jpeg]))),
      ana.post("/photos", slot),
      ana.call("POST", "/photos"),
      raw("image/jpeg", "bytes"),
      raw("multipart/form-data", text),
      ...cuts.map((length) => raw(whole.headers.get("content-type"), text.slice(0, length))),
    ]);
    expect(replies.map(outcome)).toEqual(replies.map(() => "400 invalid"));
    expect([await newFiles(), await ana.all("photo")]).toEqual([[], []]);
  });
});
