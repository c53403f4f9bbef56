import { expect } from "vitest";

/** What the app said it had saved, and so what the server must hold in the end. */
export function createLedger() {
  const written = new Map();
  const stars = new Map();
  const deleted = new Set();
  const opened = new Set();

  function note(userId, { edits, photos = [] }) {
    for (const { op, type, id, fields } of edits.filter(Boolean)) {
      if (op === "delete") deleted.add(id);
      else if (type === "rating") stars.set(Symbol(), { userId, ...fields });
      // Steps are a minute apart, so the later write wins whatever the phones' clocks say.
      else written.set(id, { type, ...written.get(id), ...fields });
    }
    for (const { photo, home } of photos) {
      if (home.memoryId) written.set(photo.id, { type: "photo", ...home });
    }
  }

  /** `records` is the server's journal with every note readable. */
  function check(records, lastingId) {
    const byId = new Map<string, any>(records.map((record) => [record.id, record]));
    const deletedPlaces = new Set([...deleted].map(lastingId));

    for (const [id, { placeId, photoId, ...fields }] of written) {
      if (fields.type === "place") continue;
      const record = byId.get(id);
      const wasDeleted = [id, fields.memoryId, fields.entryId].some((each) => deleted.has(each));
      if (opened.has(id)) expect(record?.status, `opened note ${id}`).toBe("opened");
      if (wasDeleted && record?.status !== "opened") {
        expect(record, `deleted ${fields.type}`).toBeUndefined();
        continue;
      }
      expect(record, `saved ${fields.type}`).toMatchObject(fields);
      if (placeId) expect(byId.get(record.placeId), "a memory's place").toBeDefined();
      if (photoId) expect(record.photoId).toBe(photoId);
    }

    const lastStars = new Map();
    for (const rating of stars.values()) {
      const placeId = lastingId(rating.placeId);
      if (!deletedPlaces.has(placeId))
        lastStars.set(rating.userId + placeId, { ...rating, placeId });
    }
    for (const rating of lastStars.values()) {
      expect(records).toContainEqual(expect.objectContaining({ type: "rating", ...rating }));
    }
  }

  return { note, check, opened };
}
