import { describe, expect, it } from "vitest";

import { amendment, deletion } from "@/store/edits";
import { selectCouple } from "@/store/view/people";
import { selectIsPending, selectUpload, selectUploadState } from "@/store/view/queue";

import { standIn, tinyJpeg } from "./phones";

const backend = standIn();
const isUpload = ({ path }) => path === "/photos";
const unsentFiles = (phone) => [...phone.files.keys()].filter((path) => path.startsWith("work/"));

describe("uploads", () => {
  it("backs off, fails after five tries, and goes up on retry", async () => {
    const { phone, ben } = await backend.couple();
    Object.assign(phone.switches, { refuseWith: 503, only: isUpload });
    const { memoryId, photoIds } = await phone.recordMemory("", [await tinyJpeg()]);
    const triesAfter = async (ms) => {
      phone.advance(ms);
      await phone.settle();
      return phone.requests.filter(isUpload).length;
    };
    const tries = [];
    for (const ms of [0, 0, 2000, 4000, 8000, 16_000, 600_000]) tries.push(await triesAfter(ms));
    expect(tries).toEqual([1, 1, 2, 3, 4, 5, 5]);

    await phone.restart();
    expect(selectUploadState(phone.state(), photoIds[0])).toBe("failed");
    expect(selectIsPending(phone.state(), memoryId)).toBe(true);

    phone.switches.refuseWith = null;
    await phone.space().retryUpload(photoIds[0]);
    await phone.settle();
    expect(await ben.records("photo")).toMatchObject([{ id: photoIds[0], memoryId }]);
    expect(selectIsPending(phone.state(), memoryId)).toBe(false);
    expect(unsentFiles(phone)).toEqual([]);

    phone.switches.only = () => true;
    phone.switches.offline = true;
    await expect(phone.space().photos.uri(photoIds[0], "thumb")).resolves.toContain(photoIds[0]);
  });

  it("uses no tries while offline", async () => {
    const { phone } = await backend.couple();
    const afterTheMemory = ({ path }) => path !== "/sync";
    Object.assign(phone.switches, { offline: true, only: afterTheMemory });
    const { photoIds } = await phone.recordMemory("", [await tinyJpeg()]);
    for (let round = 0; round < 8; round++) {
      phone.advance(60_000);
      await phone.settle();
    }
    expect(selectUpload(phone.state(), photoIds[0]).tries).toBe(0);
  });

  it("stops at once on a file that is no image, says why, and keeps the rest", async () => {
    const { phone, ben } = await backend.couple();
    const { photoIds } = await phone.recordMemory("Kept", [Buffer.from("%PDF"), await tinyJpeg()]);
    await phone.settle();
    expect(selectUpload(phone.state(), photoIds[0])).toMatchObject({
      tries: 1,
      failure: expect.stringMatching(/JPEG/),
    });
    expect(await ben.records("memory")).toMatchObject([{ text: "Kept" }]);
    expect(await ben.records("photo")).toMatchObject([{ id: photoIds[1] }]);
  });

  it("drops a photo whose memory was deleted, here or on another device", async () => {
    const { phone, ana } = await backend.couple();
    Object.assign(phone.switches, { offline: true, only: ({ path }) => path !== "/sync" });
    const here = await phone.recordMemory("", [await tinyJpeg()]);
    const elsewhere = await phone.recordMemory("", [await tinyJpeg()]);
    await phone.settle();
    await phone.space().save({ edits: [deletion({ type: "memory", id: here.memoryId })] });
    await ana.remove("memory", elsewhere.memoryId);
    phone.switches.offline = false;
    await phone.settle();
    expect([phone.queue(), unsentFiles(phone), await ana.records("photo")]).toEqual([[], [], []]);
  });

  it("sends a replacement after the delete that makes room for it", async () => {
    const { phone, ben } = await backend.couple();
    const image = await tinyJpeg();
    const { memoryId, photoIds } = await phone.recordMemory("", Array(10).fill(image));
    await phone.settle();
    const space = phone.space();
    const photo = { ...phone.all("photo")[0], id: space.newId() };
    await space.photos.keep(photo.id, { uri: "", file: new Blob([image]) });
    await space.save({
      edits: [deletion({ type: "photo", id: photoIds[3] })],
      photos: [{ photo, home: { memoryId, position: 3 } }],
    });
    await phone.settle();
    const stored = (await ben.records("photo")).map(({ id }) => id);
    expect(stored.sort()).toEqual(photoIds.with(3, photo.id).sort());
  });

  it("holds a new cover until its photo is up", async () => {
    const { phone, ben } = await backend.couple();
    phone.switches.offline = true;
    const [albumCoverPhotoId] = (await phone.recordMemory("", [await tinyJpeg()])).photoIds;
    await phone
      .space()
      .save({ edits: [amendment(selectCouple(phone.state()), { albumCoverPhotoId })] });
    phone.switches.offline = false;
    await phone.settle();
    expect(await ben.records("couple")).toMatchObject([{ albumCoverPhotoId }]);
  });
});
