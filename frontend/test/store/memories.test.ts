import { describe, expect, it } from "vitest";

import { recordMemory, reviseMemory } from "@/store/actions/memories";
import { blankDraft, withPhotos, withPlace } from "@/store/actions/memoryDraft";
import { takeInPhotos } from "@/store/actions/photos";
import { selectAlbumRows, selectCover, selectCoverChoices } from "@/store/view/album";
import { selectPhotosOf } from "@/store/view/memories";
import { selectPlaces } from "@/store/view/places";

import { sampleMemory } from "../support/sampleMemory";
import { CAFE, standIn, tinyJpeg } from "./phones";

const backend = standIn();
const TODAY = "2027-01-06";
const NO_CHANGES = { answers: {}, removedPhotoIds: [], addedPhotos: [] };

const draftAt = (phone, place, more = {}) => ({
  ...withPlace(blankDraft(TODAY), phone.state(), place),
  ...more,
});
const record = (phone, draft) => recordMemory(phone.space(), draft, "memory/new");

const picked = (bytes, more = {}) => ({
  source: { uri: "", file: new Blob([bytes]) },
  name: null,
  bytes: bytes.length,
  mimeType: null,
  readMetadata: async () => ({ takenAt: null, lat: null, lon: null }),
  ...more,
});

async function keptPhotos(phone, count) {
  const selection = Array(count).fill(picked(await tinyJpeg()));
  return (await takeInPhotos(phone.space(), selection, count)).photos;
}

describe("recording a memory", () => {
  it("reuses a place of the same name within 50 m, offline too, and asks it new questions", async () => {
    const { phone, ben } = await backend.couple();
    phone.switches.offline = true;
    await record(phone, draftAt(phone, CAFE));
    await record(phone, draftAt(phone, { ...CAFE, name: "CAFÉ  brisa", lat: CAFE.lat + 0.0004 }));
    expect(phone.all("place")).toHaveLength(1);
    expect(new Set(phone.all("answer").map((answer) => answer.questionKey)).size).toBe(6);

    await record(phone, draftAt(phone, { ...CAFE, lat: CAFE.lat + 0.0005 }));
    expect(phone.queue()).toHaveLength(3);
    phone.switches.offline = false;
    await phone.settle();
    expect(await ben.records("place")).toHaveLength(2);
    expect(await ben.records("answer")).toHaveLength(9);
  });

  it("writes the rating only when the stars changed", async () => {
    const { phone } = await backend.couple();
    phone.switches.offline = true;
    const written = [];
    for (const stars of [null, 4, null, 4, 2]) {
      await record(phone, draftAt(phone, CAFE, { stars }));
      const { changes } = phone.queue().at(-1);
      written.push(changes.find(({ type }) => type === "rating")?.fields.stars);
    }
    expect(written).toEqual([undefined, 4, undefined, undefined, 2]);
    expect(phone.all("rating")).toMatchObject([{ stars: 2 }]);
  });

  it("saves a chosen place again if it was deleted meanwhile", async () => {
    const { phone, ben } = await backend.couple();
    const placeId = await ben.put("place", CAFE);
    await phone.settle();
    const draft = draftAt(phone, CAFE);
    await ben.remove("place", placeId);
    await phone.settle();

    await record(phone, draft);
    await phone.settle();
    const [[place], [memory]] = [await ben.records("place"), await ben.records("memory")];
    expect(memory.placeId).toBe(place.id);
  });

  it("keeps answers but not stars when the place changes, and a date set by hand", async () => {
    const { phone } = await backend.couple();
    const before = draftAt(phone, CAFE, { stars: 5, visitDate: "2026-02-02", isDateChosen: true });
    const { questionKey } = before.questions[2];
    before.answers = { [questionKey]: "Two espressos" };

    const after = withPlace(before, phone.state(), { ...CAFE, name: "The Park", category: "park" });
    expect(after.questions.map((question) => question.questionKey)).toContain(questionKey);
    expect(after.stars).toBeNull();
    const photo = { id: "", width: 1, height: 1, lat: 1, lon: 1, takenAt: "2020-01-01T10:00:00" };
    expect(withPhotos(after, [photo], TODAY).visitDate).toBe("2026-02-02");
  });

  it("takes in what fits, in order, and says what it left out", async () => {
    const { phone } = await backend.couple();
    const sized = (width) => picked("x", { size: { width, height: 1 } });
    const unreadable = picked("x", { readMetadata: () => Promise.reject(new Error("Gone")) });
    const selection = [sized(1), unreadable, sized(2), sized(3), sized(4)];

    const { photos, problems } = await takeInPhotos(phone.space(), selection, 2);
    expect(photos.map((photo) => photo.width)).toEqual([1, 2]);
    expect(problems).toEqual([
      "Photo 2 couldn't be read or stored on this device, so it was left out.",
      "Only 2 more photos fit, so the last 2 were left out.",
    ]);
  });
});

describe("editing a memory", () => {
  it.each([
    ["uploaded", false],
    ["still unsent", true],
  ])("puts a new photo last when one of ten %s photos makes room", async (_, offline) => {
    const { phone, ben } = await backend.couple();
    phone.switches.offline = offline;
    const photos = await keptPhotos(phone, 10);
    const memoryId = await record(phone, draftAt(phone, CAFE, { photos }));
    await phone.settle();

    const addedPhotos = await keptPhotos(phone, 1);
    const changes = { ...NO_CHANGES, addedPhotos, removedPhotoIds: [photos[0].id] };
    await reviseMemory(phone.space(), phone.all("memory")[0], changes);
    const wanted = [...photos.slice(1), ...addedPhotos].map(({ id }) => id);
    expect(selectPhotosOf(phone.state(), memoryId).map(({ id }) => id)).toEqual(wanted);

    phone.switches.offline = false;
    await phone.settle();
    await phone.settle();
    const served = (await ben.records("photo")).sort((a, b) => a.position - b.position);
    expect(served.map(({ id }) => id)).toEqual(wanted);
    expect(phone.queue()).toEqual([]);
  });
});

describe("the album", () => {
  it("orders by visit, then by when it was recorded, two to a row under each month", async () => {
    const { phone } = await backend.couple();
    for (const [text, visitDate] of [
      ["c", "2026-11-01"],
      ["d", "2025-11-30"],
      ["b", "2026-11-30"],
      ["a", "2026-11-30"],
    ]) {
      phone.advance(1000);
      await record(phone, draftAt(phone, CAFE, { text, visitDate }));
    }
    const shown = selectAlbumRows(phone.state()).map((row) =>
      row.kind === "month" ? row.key : row.memories.map(({ text }) => text).join(""),
    );
    expect(shown).toEqual(["2026-11", "ab", "c", "2025-11", "d"]);
  });

  it("recomputes nothing for a keystroke in a draft", async () => {
    const { phone, ben } = await backend.couple();
    await sampleMemory(ben, { photos: [await tinyJpeg()] });
    await phone.settle();
    const selectors = [selectAlbumRows, selectCover, selectCoverChoices, selectPlaces];
    const before = selectors.map((select) => select(phone.state()));

    phone.space().keepDraft("memory/new", { text: "a" });
    selectors.forEach((select, index) => expect(select(phone.state())).toBe(before[index]));
  });
});
