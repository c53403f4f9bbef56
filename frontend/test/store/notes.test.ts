import { describe, expect, it } from "vitest";

import { deleteNote, hideNote } from "@/store/actions/notes";
import { selectNoteStage } from "@/store/view/notes";

import { addCafe, openOnSite, SPOT, WORDS } from "../support/noteScene";
import { standIn, tinyJpeg } from "./phones";

const backend = standIn();
const HOUR = 3_600_000;

async function hideWithPhoto(phone, placeId = null) {
  const space = phone.space();
  const photo = { id: space.newId(), width: 8, height: 8, takenAt: null, lat: null, lon: null };
  await space.photos.keep(photo.id, { uri: "", file: new Blob([await tinyJpeg()]) });
  const id = await hideNote(space, { ...WORDS, placeId, photo }, { here: SPOT, draftKey: "note:" });
  return { id, photoId: photo.id };
}

const stages = (phone) => phone.all("note").map((note) => selectNoteStage(phone.state(), note));

describe("a note's author", () => {
  it("sees it as hidden, on any device, only once the partner can find it", async () => {
    const { phone, ana, ben } = await backend.couple();
    Object.assign(phone.switches, { offline: true, only: ({ path }) => path !== "/sync" });
    await hideWithPhoto(phone);
    await phone.settle();
    const tablet = await backend.phoneOf(ana);
    expect(await ben.records("note")).toEqual([]);
    expect([stages(phone), stages(tablet)]).toEqual([["unsent"], ["photoElsewhere"]]);

    const seen = new Set();
    phone.journal.store.subscribe(() => seen.add(stages(phone)[0]));
    phone.switches.offline = false;
    await phone.settle();
    await tablet.settle();
    expect(await ben.records("note")).toHaveLength(1);
    expect([[...seen], stages(tablet)]).toEqual([["unsent", "hidden"], ["hidden"]]);
  });

  it("sees the server's time on an unsent note, though the phone's clock is wrong", async () => {
    const { phone } = await backend.couple();
    phone.advance(5 * HOUR);
    await phone.settle();
    phone.switches.offline = true;
    await hideWithPhoto(phone);
    expect(Math.abs(Date.parse(phone.all("note")[0].createdAt) - Date.now())).toBeLessThan(HOUR);
  });
});

describe("a note hidden offline at a place that the partner deletes", () => {
  async function hideAtDoomedPlace() {
    const { phone, ben } = await backend.couple();
    const placeId = await addCafe(ben);
    await phone.settle();
    phone.switches.offline = true;
    const note = await hideWithPhoto(phone, placeId);
    await ben.remove("place", placeId);
    return { phone, ben, ...note };
  }

  it("is hidden at the same pin, with its words and photo", async () => {
    const { phone, ben, id, photoId } = await hideAtDoomedPlace();
    phone.switches.offline = false;
    await phone.settle();

    expect([stages(phone), phone.queue()]).toEqual([["hidden"], []]);
    const { note } = await openOnSite(ben, id);
    expect(note).toMatchObject({ ...WORDS, ...SPOT, photoId, placeName: "A hidden spot" });
  });

  it("stays deleted if its author took it back meanwhile", async () => {
    const { phone, ben } = await hideAtDoomedPlace();
    await deleteNote(phone.space(), phone.all("note")[0]);
    phone.switches.offline = false;
    await phone.settle();
    expect([phone.all("note"), phone.queue(), await ben.records("note")]).toEqual([[], [], []]);
  });
});
