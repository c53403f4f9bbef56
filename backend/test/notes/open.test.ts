import { randomUUID } from "node:crypto";

import geodesic from "geographiclib-geodesic";
import { beforeEach, describe, expect, test } from "vitest";

import { newCouple, outcome, signUp, verdict } from "../support/client";
import { upload } from "../support/photos";
import { CAFE, DAY, NOTE, SPOT } from "../support/samples";
import { filesHolding, filesNamed, serverForFile, setClock } from "../support/server";

const { Geodesic } = geodesic;
const SPHERE = new Geodesic.Geodesic(6_371_000, 0);
const away = (from, bearing, metres, earth = SPHERE) => {
  const { lat2, lon2 } = earth.Direct(from.lat, from.lon, bearing, metres);
  return { lat: lat2, lon: lon2 };
};

const server = serverForFile();
let ana, ben, now;
beforeEach(async () => {
  now = setClock(Date.now());
  [ana, ben] = await newCouple(server);
});

describe("hiding", () => {
  test("the recipient gets exactly the locked fields, and the author the rest", async () => {
    const placeId = await ana.create("place", CAFE);
    const id = await ana.create("note", { title: "Look up", body: "Hi", placeId });
    const locked = {
      type: "note",
      id,
      coupleId: ana.coupleId,
      authorId: ana.id,
      recipientId: ben.id,
      placeId,
      placeName: "Café Brisa",
      ...SPOT,
      radiusM: 100,
      status: "hidden",
      createdAt: new Date(now).toISOString(),
    };
    expect(await ben.record(id)).toEqual(locked);
    expect(await ana.record(id)).toEqual({
      ...locked,
      title: "Look up",
      body: "Hi",
      photoId: null,
      openedAt: null,
    });
  });

  test("a note with a photo does not exist for its recipient until the photo is stored", async () => {
    const { cursor } = await ben.pull();
    const photoId = randomUUID();
    const id = await ana.create("note", { ...NOTE, photoId });
    const meanwhile = await ben.pull(cursor);
    expect(meanwhile.records).toEqual([]);
    expect(outcome(await ben.openNote(id, SPOT))).toBe("404 not_found");
    expect(verdict(await ben.remove("note", id))).toBe("not_found");

    await upload(ana, { id: photoId, noteId: id });
    expect((await ben.pull(meanwhile.cursor)).records).toMatchObject([
      { id, placeName: "A hidden spot" },
    ]);
    expect(outcome(await ben.get(`/photos/${photoId}`))).toBe("404 not_found");
    expect((await ben.openNote(id, SPOT)).body.note.photoId).toBe(photoId);
    expect(outcome(await ben.get(`/photos/${photoId}`))).toBe("200");
  });

  test("deleting a hidden note erases its words and its files", async () => {
    const [photoId, body] = [randomUUID(), `Regretted ${randomUUID()}`];
    const id = await ana.create("note", { ...NOTE, body, photoId });
    await upload(ana, { id: photoId, noteId: id });
    expect(await filesNamed(server, photoId)).toHaveLength(3);

    expect(verdict(await ana.remove("note", id))).toBe("applied");
    expect(await filesNamed(server, photoId)).toEqual([]);
    expect(await filesHolding(server, body)).toEqual([]);
    expect(await server.dump()).not.toContain(body);
    expect(outcome(await ben.openNote(id, SPOT))).toBe("404 not_found");
    expect(outcome(await upload(ana, { id: photoId, noteId: id }))).toBe("404 not_found");
  });
});

describe("opening", () => {
  test("it is stamped by the server, tells the author once and cannot be undone", async () => {
    const id = await ana.create("note", NOTE);
    const openedAt = new Date(setClock(now + DAY)).toISOString();
    const { note } = (await ben.openNote(id, { ...away(SPOT, 0, 40), fixAt: now + DAY - 9000 }))
      .body;
    expect(note).toMatchObject({ ...NOTE, status: "opened", openedAt });

    setClock(now + 2 * DAY);
    expect((await ben.openNote(id, { lat: 0, lon: 0, accuracy: 999, fixAt: 0 })).body.note).toEqual(
      note,
    );
    expect([await ana.record(id), await (await ben.signInAgain()).record(id)]).toEqual([
      note,
      note,
    ]);
    expect(await ana.all("notification")).toMatchObject([
      { kind: "note_opened", subjectId: id, text: "Ben found your note" },
    ]);
    expect(verdict(await ana.remove("note", id))).toBe("conflict");
  });

  test("no position is kept, and a failed try changes nothing", async () => {
    const id = await ana.create("note", NOTE);
    const before = await server.dump();
    expect(outcome(await ben.openNote(id, { lat: 37.5612345, lon: 127 }))).toBe("403 too_far");
    expect(await server.dump()).toBe(before);
    expect(outcome(await ben.openNote(id, { lat: 37.5501234, lon: 127 }))).toBe("200");
    expect((await server.dump()) + server.logLines.join()).not.toMatch(/5612345|5501234/);
  });

  test("refusals come in the documented order", async () => {
    const id = await ana.create("note", NOTE);
    const [[outsider], single] = [await newCouple(server), await signUp(server)];
    const hopeless = { lat: 0, lon: 0, accuracy: 99, fixAt: 0 };
    const tries = [
      [single, id, { lat: null }, "403 not_paired"],
      [outsider, id, { lat: null }, "404 not_found"],
      [ben, "not-an-id", { lat: null }, "404 not_found"],
      [ben, ben.id, { lat: null }, "404 not_found"],
      [ana, id, { lat: null }, "403 not_recipient"],
      [ben, id, { ...hopeless, accuracy: -1 }, "400 invalid"],
      [ben, id, hopeless, "422 fix_stale"],
      [ben, id, { ...hopeless, fixAt: now }, "422 fix_inaccurate"],
      [ben, id, { lat: 0, lon: 0 }, "403 too_far"],
      [ben, id.toUpperCase(), SPOT, "200"],
      [ben, id, { lat: null }, "400 invalid"],
    ];
    for (const [user, noteId, fix, expected] of tries) {
      expect(outcome(await user.openNote(noteId, fix))).toBe(expected);
    }
  });

  test("time and accuracy are inclusive and unrounded", async () => {
    const iso = (time) => new Date(time).toISOString();
    for (const [fix, expected] of [
      [{ fixAt: now - 30_000 }, "200"],
      [{ fixAt: iso(now - 30_000) }, "200"],
      [{ fixAt: now - 30_000.5 }, "422 fix_stale"],
      [{ fixAt: iso(now - 30_001) }, "422 fix_stale"],
      [{ fixAt: now + 5_000 }, "200"],
      [{ fixAt: now + 5_001 }, "422 fix_stale"],
      [{ fixAt: 1e300 }, "422 fix_stale"],
      [{ accuracy: 0 }, "200"],
      [{ accuracy: 50 }, "200"],
      [{ accuracy: 50.0001 }, "422 fix_inaccurate"],
      [{ lat: 37.55107 }, "200"],
      [{ lat: 37.55109 }, "403 too_far"],
    ] as const) {
      const reply = await ben.openNote(await ana.create("note", NOTE), { ...SPOT, ...fix });
      expect(outcome(reply), JSON.stringify(fix)).toBe(expected);
    }
  });

  test("what is not a finite number is refused by name", async () => {
    const id = await ana.create("note", NOTE);
    for (const field of ["lat", "lon", "accuracy", "fixAt"]) {
      for (const value of ["null", "1e999", "-1e999", '"NaN"', '"20"', "[20]", "true"]) {
        const body = JSON.stringify({ ...SPOT, accuracy: 20, fixAt: now, [field]: "?" }).replace(
          '"?"',
          value,
        );
        const { error } = (await ben.post(`/notes/${id}/open`, body)).body;
        expect(error, body).toEqual({ code: "invalid", message: expect.stringContaining(field) });
      }
    }
  });

  test.each([
    ["in Seoul", SPOT, 45],
    ["across the 180th meridian", { lat: -16.8, lon: 179.9999 }, 90],
    ["over the pole", { lat: 89.9999, lon: 10 }, 0],
  ])("radius plus accuracy is the edge %s", async (_, spot, bearing) => {
    const id = await ana.create("note", { ...NOTE, ...spot });
    const far = await ben.openNote(id, away(spot, bearing, 800, Geodesic.WGS84));
    expect(Math.abs(far.body.error.distanceM / 800 - 1)).toBeLessThan(0.006);

    const fix = away(spot, bearing, 120.001);
    const { distanceM } = (await ben.openNote(id, fix)).body.error;
    expect(distanceM).toBeCloseTo(120.001, 4);
    expect(outcome(await ben.openNote(id, { ...fix, accuracy: distanceM - 100 - 1e-9 }))).toBe(
      "403 too_far",
    );
    expect(outcome(await ben.openNote(id, { ...fix, accuracy: distanceM - 100 }))).toBe("200");
  });
});
