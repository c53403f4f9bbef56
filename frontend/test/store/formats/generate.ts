// Makes a fixture of today's stored formats: `FORMAT=2 npm run fixture`.
import { randomUUID } from "node:crypto";
import { cp, mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { blankDraft } from "@/store/actions/memoryDraft";

import { change, newCouple, PASSWORD } from "../../../../backend/test/support/client";
import { picture, upload } from "../../../../backend/test/support/photos";
import { DINNER, fillJournal, NOTE, SPOT } from "../../../../backend/test/support/samples";
import { serverForTest } from "../../../../backend/test/support/server";
import { CAFE, startPhone } from "../phones";
import { digest, phoneView, serverView } from "./observe";

const jpeg = (colour) => picture(48, 32, colour).jpeg().toBuffer();

/** Each type of record from each partner, a locked and an opened note, and some deletions. */
async function writeJournal(ana, ben) {
  const hers = await fillJournal(ana, "Pastéis à chuva 💌");
  const his = await fillJournal(ben, "한강 산책");
  const openedPhoto = randomUUID();
  const opened = await ana.create("note", { ...NOTE, photoId: openedPhoto });
  await upload(ana, { id: openedPhoto, noteId: opened }, await jpeg("gold"));
  expect((await ben.openNote(opened, SPOT)).status).toBe(200);

  await ana.put("couple", ana.coupleId, {
    startDate: "2024-02-29",
    albumCoverPhotoId: hers.ids.photo,
  });
  await ben.put("user", ben.id, { birthday: "1996-02-29", notifPrefs: { reminders: false } });
  await ben.remove("specialDay", his.ids.specialDay);
  // Enough text for a second cache page.
  for (const word of ["sun ", "sea ", "fog "]) {
    const text = word.repeat(500);
    await ana.create("memory", { placeId: hers.ids.place, visitDate: "2026-08-01", text });
  }
  await ana.create("place", CAFE);
  const replayed = change("put", "entry", hers.ids.entry, { title: "Ramen" });
  await ana.push(replayed);
  await ben.put("entry", hers.ids.entry, { title: "Ramen at eight" });

  return {
    lockedNote: hers.ids.note,
    photoIds: [hers.ids.photo, hers.notePhoto, his.ids.photo, his.notePhoto, openedPhoto],
    replayed,
  };
}

/** A merged place, a refused comment, a draft with a photo, and an unsent memory with another. */
async function usePhone(phone, ana) {
  const entryId = await ana.create("entry", DINNER);
  await phone.settle();
  await phone.create("place", CAFE);
  await ana.remove("entry", entryId);
  await phone.create("comment", { entryId, text: "Too late, but yes." });
  await phone.settle();
  const space = phone.space();
  await space.photos.fetchNotePhotos();
  for (const { id } of phone.all("photo")) await space.photos.uri(id, "thumb");

  phone.switches.offline = true;
  const drafted = { id: randomUUID(), width: 48, height: 32, takenAt: null, lat: null, lon: null };
  await space.photos.keep(drafted.id, { uri: "", file: new Blob([await jpeg("plum")]) });
  space.keepDraft("memory/new", { ...blankDraft("2027-01-06"), photos: [drafted], text: "We w" });
  const bytes = await jpeg("teal");
  const { memoryId, photoIds } = await phone.recordMemory("Written on the train.", [bytes]);
  return { memoryId, photoId: photoIds[0], digest: digest(bytes) };
}

test("makes the fixture", async () => {
  expect(process.env.FORMAT, "Set FORMAT to the format's number").toMatch(/^\d+$/);
  const folder = join(import.meta.dirname, process.env.FORMAT);
  // Fails if it is there: a format that was released keeps its fixture for good.
  await mkdir(folder);
  const save = (name, value) => writeFile(join(folder, name), JSON.stringify(value, null, 2));

  const server = await serverForTest({ DATABASE_URL: "" });
  const [ana, ben] = await newCouple(server);
  const phone = await startPhone(server.url);
  onTestFinished(() => phone.journal.stop());
  await phone.signIn({ email: ben.email, password: PASSWORD });
  const journal = await writeJournal(ana, ben);
  const unsent = await usePhone(phone, ana);

  const users = [];
  for (const client of [ana, ben]) {
    const { id, email, token, coupleId } = client;
    users.push({ id, email, token, coupleId, sees: await serverView(client, journal.photoIds) });
  }
  const madeAt = new Date();
  await save("expected.json", { madeAt, ...journal, unsent, users, phone: phoneView(phone) });

  await phone.journal.stop();
  const files = {};
  for (const [path, blob] of phone.files) {
    files[path] = Buffer.from(await blob.arrayBuffer()).toString("base64");
  }
  const vault = await phone.device.vault.read();
  await save("phone.json", { values: Object.fromEntries(phone.values), vault, files });
  await server.restart(() => cp(server.dataDir, join(folder, "server"), { recursive: true }));
});
